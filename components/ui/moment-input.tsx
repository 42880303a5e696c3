import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Pressable } from "react-native";

import { useLocale, useNow } from "@/hooks/use-time";

import { cn } from "./cn";
import { FIELD_BOX } from "./field";
import { Text } from "./text";

export interface MomentInputProps {
  label: string;
  /** The part of `value` that it shows and changes. */
  part: "date" | "time";
  value: Date;
  onChange: (value: Date) => void;
}

/** Opens Android's own date or time picker. */
export function MomentInput({ label, part, value, onChange }: MomentInputProps) {
  const { formats, uses24HourClock } = useLocale();
  const now = useNow();
  const shown = part === "date" ? formats.day(value, now) : formats.time(value);
  const open = () =>
    DateTimePickerAndroid.open({
      mode: part,
      value,
      is24Hour: uses24HourClock ?? undefined,
      onChange: (event, picked) => event.type === "set" && picked && onChange(picked),
    });
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      onPress={open}
      className={cn(FIELD_BOX, "justify-center active:opacity-70")}
    >
      <Text variant="label">{shown}</Text>
    </Pressable>
  );
}
