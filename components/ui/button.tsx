import { ActivityIndicator, Pressable, View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useTone } from "@/hooks/use-theme";

import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Look = "solid" | "tinted" | "plain";

function useLook(look: Look, tone: Tone) {
  const { fill, onFill, ink, tint } = useTone(tone);
  if (look === "solid") return { backgroundColor: fill, color: onFill };
  return { backgroundColor: look === "tinted" ? tint : "transparent", color: ink };
}

interface ControlProps {
  label: string;
  onPress: () => void;
  /** White text fails contrast on the solid red, so a destructive text button is tinted. */
  look?: Look;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

interface ButtonProps extends ControlProps {
  icon?: IconName;
  busy?: boolean;
  /** The accessible name, where the label alone is ambiguous. It starts with the label. */
  name?: string;
}

export function Button(props: ButtonProps) {
  const { label, name, icon, onPress, look = "solid", tone = "primary", disabled, busy, className } = props;
  const { backgroundColor, color } = useLook(look, tone);
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={cn(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-[14px] px-4 active:opacity-70",
        disabled && "opacity-40",
        className,
      )}
      style={{ backgroundColor }}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="name" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}

/** `size` is the disc's. The target is never under 48. */
export function IconButton(props: ControlProps & { icon: IconName; size?: number }) {
  const { label, icon, onPress, look = "plain", tone = "primary", size = 40, disabled, className } = props;
  const { backgroundColor, color } = useLook(look, tone);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        "min-h-12 min-w-12 items-center justify-center active:opacity-60",
        disabled && "opacity-40",
        className,
      )}
    >
      <View className="items-center justify-center rounded-full" style={{ width: size, height: size, backgroundColor }}>
        <Icon name={icon} size={Math.max(22, Math.round(size * 0.44))} color={color} />
      </View>
    </Pressable>
  );
}
