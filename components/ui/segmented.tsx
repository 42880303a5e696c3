import { Pressable, View } from "react-native";

import { cn } from "./cn";
import { Text } from "./text";

interface SegmentedProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** One choice out of a few, all in view. */
export function Segmented<Value>({ label, choices, value, onChange, className }: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className={cn("flex-row px-[3px]", className)}>
      {/* Drawn 40 high inside a target of 48. */}
      <View className="absolute inset-x-0 inset-y-1 rounded-[12px] bg-line/60" />
      {choices.map((choice) => {
        const on = choice.value === value;
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(choice.value)}
            className="min-h-12 min-w-12 shrink grow py-[7px] active:opacity-70"
          >
            <View className={cn("grow items-center justify-center rounded-[9px] px-2.5", on && "bg-primary")}>
              <Text variant="detail" className={cn("text-center font-semibold", on ? "text-on-primary" : "text-ink")}>
                {choice.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
