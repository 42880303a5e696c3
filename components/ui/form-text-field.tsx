import type { ComponentProps } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField } from "./field";

type FormTextFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof TextField> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A text field that holds one of a form's values, and shows its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField {...input} value={String(field.value)} onChangeText={field.onChange} error={fieldState.error?.message} />
  );
}
