import { View } from "react-native";

import type { Tone } from "@/constants/palette";
import { useTone } from "@/hooks/use-theme";

import { Button } from "./button";
import { cn } from "./cn";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BannerProps {
  title?: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** Says what is wrong or waiting, with the one button that deals with it. */
export function Banner({ title, message, icon = "warning-amber", tone = "warning", action, className }: BannerProps) {
  const { tint } = useTone(tone);
  return (
    <View
      role="status"
      className={cn("min-h-12 flex-row items-center gap-3 rounded-[14px] pl-3.5", !action && "pr-3.5", className)}
      style={{ backgroundColor: tint }}
    >
      <Icon name={icon} tone={tone} size={20} />
      <View className="flex-1 py-2.5">
        {title && <Text className="font-semibold">{title}</Text>}
        <Text variant="detail" className="text-ink">
          {message}
        </Text>
      </View>
      {action && <Button look="plain" tone={tone} {...action} className="max-w-[40%] px-3.5" />}
    </View>
  );
}
