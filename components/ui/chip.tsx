import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useNeutrals, useTone } from "@/hooks/use-theme";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { toggleState } from "./toggle-state";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts and does not toggle. */
  on?: boolean;
  /** The accessible name, where the label alone is ambiguous. It starts with the label. */
  name?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** For the drawn pill. */
  className?: string;
}

/** Drawn 36 high inside a target of 48, so rows of chips need no gap between them. */
export function Chip({ label, name, onPress, on, icon, tone = "primary", disabled, className }: ChipProps) {
  const { fill, onFill, ink } = useTone(tone);
  const neutrals = useNeutrals();
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      {...toggleState(on)}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn("min-h-12 min-w-12 max-w-full justify-center active:opacity-70", disabled && "opacity-40")}
    >
      <View
        className={cn("min-h-9 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5", className)}
        style={{ backgroundColor: on ? fill : neutrals.surface, borderColor: on ? fill : neutrals.line }}
      >
        {icon && <Icon name={icon} size={16} color={on ? onFill : ink} />}
        <Text
          variant="detail"
          numberOfLines={1}
          className="shrink font-medium"
          style={{ color: on ? onFill : neutrals.ink }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function ChipWrap({ children, className }: { children: ReactNode; className?: string }) {
  return <View className={cn("flex-row flex-wrap gap-x-2", className)}>{children}</View>;
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipStrip({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={cn("items-center gap-2 px-4", className)}
    >
      {children}
    </ScrollView>
  );
}
