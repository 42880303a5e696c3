import { Pressable, View } from "react-native";

import { useTone } from "@/hooks/use-theme";

import { cn } from "./cn";
import { Icon } from "./icon";

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  const { onFill } = useTone("primary");
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="h-12 w-12 items-center justify-center active:opacity-60"
    >
      <View
        className={cn(
          "h-[22px] w-[22px] items-center justify-center rounded-[7px] border-2",
          checked ? "border-primary bg-primary" : "border-muted",
        )}
      >
        {checked && <Icon name="check" size={16} color={onFill} />}
      </View>
    </Pressable>
  );
}
