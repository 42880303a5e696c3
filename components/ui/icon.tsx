import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import { Text, View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useNeutrals, useTone } from "@/hooks/use-theme";

export type IconName = keyof typeof GLYPHS;

const FACE = { fontFamily: "MaterialIcons", includeFontPadding: false };

interface IconProps {
  name: IconName;
  size?: number;
  /** Muted, unless it has a tone or a colour. */
  tone?: Tone;
  color?: string;
}

/**
 * Decoration only: the control around it carries the name.
 * The font is built in, because the library's own component draws nothing until it has loaded one.
 */
export function Icon({ name, size = 22, tone, color }: IconProps) {
  const { muted } = useNeutrals();
  const { ink } = useTone(tone ?? "slate");
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        ...FACE,
        width: size,
        height: size,
        fontSize: size,
        lineHeight: size,
        color: color ?? (tone ? ink : muted),
      }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

/** The app's signature: a coloured icon on a tint of the same colour. */
export function IconTile({ name, tone = "primary", size = 36, round }: Omit<IconProps, "color"> & { round?: boolean }) {
  const { tint } = useTone(tone);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: round ? size / 2 : size * 0.28, backgroundColor: tint }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * (size > 56 ? 0.45 : 0.55))} />
    </View>
  );
}
