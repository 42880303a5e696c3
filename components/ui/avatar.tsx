import { Image } from "expo-image";
import { View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useTone } from "@/hooks/use-theme";
import { firstLetterOf } from "@/lib/text/words";

import { IconTile } from "./icon";
import { Text } from "./text";

const NAME_TONES: Tone[] = ["primary", "violet", "teal", "success", "pink", "warning"];

/** A person keeps their colour from screen to screen. */
function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, char) => total + char.charCodeAt(0), 0);
  return NAME_TONES[sum % NAME_TONES.length] ?? "primary";
}

interface AvatarProps {
  name: string | null;
  photoUri?: string | null;
  size?: number;
}

export function Avatar({ name, photoUri, size = 44 }: AvatarProps) {
  const { tint, ink } = useTone(toneOf(name ?? ""));
  const initial = firstLetterOf(name ?? "")?.toUpperCase();
  const disc = { width: size, height: size, borderRadius: size / 2 };

  if (photoUri) return <Image source={photoUri} style={disc} cachePolicy="memory" recyclingKey={photoUri} alt="" />;
  if (!initial) return <IconTile name="person" tone="slate" size={size} round />;
  return (
    <View aria-hidden className="items-center justify-center" style={{ ...disc, backgroundColor: tint }}>
      <Text
        allowFontScaling={false}
        className="font-semibold"
        style={{ color: ink, fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial}
      </Text>
    </View>
  );
}
