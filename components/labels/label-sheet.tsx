import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useState } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { Chip, ChipWrap } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/form-text-field";
import { Sheet } from "@/components/ui/sheet";
import type { Label } from "@/drizzle/schema";
import { useLabels } from "@/hooks/use-labels";
import { describeFailure } from "@/lib/failure";
import { LABEL_COLOURS, LABEL_NAME_LIMIT, LABEL_TONES, labelSchema, type LabelInput } from "@/lib/labels/types";
import { context } from "@/runtime/context";
import { labelEngine } from "@/runtime/labels";

interface LabelSheetProps {
  /** Leave it out to add one. */
  label?: Label;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function LabelSheet({ label, onSaved, onClose }: LabelSheetProps) {
  const [id] = useState(() => label?.id ?? context.newId());
  const nextTone = LABEL_TONES[useLabels().length % LABEL_TONES.length];
  const { control, handleSubmit, setError } = useForm<LabelInput>({
    resolver: standardSchemaResolver(labelSchema),
    defaultValues: { name: label?.name ?? "", color: label?.color ?? nextTone },
  });
  const { isSubmitting } = useFormState({ control });

  const submit = handleSubmit((input) =>
    labelEngine.save(id, input).then(
      () => {
        onSaved?.(id);
        onClose();
      },
      (error: unknown) => setError("name", { message: describeFailure(error) }),
    ),
  );

  return (
    <Sheet
      title={label ? "Edit label" : "New label"}
      onClose={onClose}
      footer={<Button label={label ? "Save label" : "Add label"} busy={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={`Up to ${LABEL_NAME_LIMIT} characters, such as Lead or Supplier.`}
        autoFocus={!label}
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <Field label="Colour">
            <ChipWrap>
              {LABEL_TONES.map((tone) => (
                <Chip
                  key={tone}
                  label={LABEL_COLOURS[tone]}
                  icon="circle"
                  tone={tone}
                  on={field.value === tone}
                  onPress={() => field.onChange(tone)}
                />
              ))}
            </ChipWrap>
          </Field>
        )}
      />
    </Sheet>
  );
}
