import { View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useTone } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** A small tinted badge that cannot be tapped. */
export function Tag({ label, tone = "slate", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { tint, ink } = useTone(tone);
  return (
    <View className="shrink flex-row items-center gap-1 rounded-md px-1.5 py-0.5" style={{ backgroundColor: tint }}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text numberOfLines={1} className="shrink text-[11px] font-semibold leading-[15px]" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}
