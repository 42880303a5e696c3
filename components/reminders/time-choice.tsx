import { Pressable } from "react-native";

import { cn } from "@/components/ui/cn";
import { Text } from "@/components/ui/text";
import { toggleState } from "@/components/ui/toggle-state";

interface TimeChoiceProps {
  label: string;
  /** The time that it stands for. */
  time: string;
  onPress: () => void;
  on?: boolean;
  className?: string;
}

/** A chip of two lines: its words, then the real time, so that nobody has to guess when "evening" is. */
export function TimeChoice({ label, time, onPress, on, className }: TimeChoiceProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${time}`}
      {...toggleState(on)}
      onPress={() => onPress()}
      className={cn(
        "min-h-12 justify-center rounded-[14px] border px-3 py-1 active:opacity-70",
        on ? "border-primary bg-primary" : "border-line bg-surface",
        className,
      )}
    >
      <Text variant="detail" className={cn("font-semibold", on ? "text-on-primary" : "text-ink")}>
        {label}
      </Text>
      <Text variant="hint" className={cn(on && "text-on-primary")}>
        {time}
      </Text>
    </Pressable>
  );
}
