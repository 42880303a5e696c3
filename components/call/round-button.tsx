import { Pressable, View } from "react-native";

import { cn } from "@/components/ui/cn";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { toggleState } from "@/components/ui/toggle-state";
import type { Tone } from "@/constants/palette";
import { useNeutrals, useTone } from "@/hooks/use-theme";

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** A solid disc. Without it the disc is faint, or white while `on`. */
  tone?: Tone;
  on?: boolean;
  size?: number;
  disabled?: boolean;
}

/** A call screen's control: a disc with its caption below. */
export function RoundButton({ label, icon, onPress, tone, on, size = 72, disabled }: RoundButtonProps) {
  const { fill, onFill } = useTone(tone ?? "slate");
  const { ink, page } = useNeutrals();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...toggleState(on)}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn("w-24 items-center gap-1.5 active:opacity-70", disabled && !tone && "opacity-40")}
    >
      <View
        className={cn("items-center justify-center rounded-full", on ? "bg-ink" : "bg-ink/10")}
        style={{ width: size, height: size, ...(tone && { backgroundColor: fill }) }}
      >
        <Icon name={icon} size={Math.round(size * 0.42)} color={tone ? onFill : on ? page : ink} />
      </View>
      <Text variant="detail" maxFontSizeMultiplier={1.3} className="text-center font-medium text-ink">
        {label}
      </Text>
    </Pressable>
  );
}
