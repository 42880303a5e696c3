import { View } from "react-native";

import { Field, FieldError } from "./field";
import { MomentInput } from "./moment-input";

interface MomentFieldsProps {
  value: Date;
  onChange: (value: Date) => void;
  error?: string | null;
}

/** A date and a time side by side, which together give one instant. */
export function MomentFields({ value, onChange, error }: MomentFieldsProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Field label="Date" className="flex-[1.15]">
          <MomentInput label="Date" part="date" value={value} onChange={onChange} />
        </Field>
        <Field label="Time" className="flex-1">
          <MomentInput label="Time" part="time" value={value} onChange={onChange} />
        </Field>
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}
