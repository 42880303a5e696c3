import { Children, Fragment, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SWITCH_THUMB, type Tone } from "@/constants/palette";

import { Card, SectionLabel } from "./card";
import { cn } from "./cn";
import { Icon, IconTile, type IconName } from "./icon";
import { Text } from "./text";

/** A card of settings rows. */
export function OptionGroup({ title, footnote, children }: { title?: string; footnote?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && <SectionLabel className="px-1">{title}</SectionLabel>}
      <Card className="overflow-hidden p-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="ml-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="hint" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface OptionProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
}

const ROW = "min-h-[60px] flex-row items-center gap-3 px-4 py-3";

function OptionFace({ label, hint, icon, tone }: OptionProps) {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint && <Text variant="hint">{hint}</Text>}
      </View>
    </>
  );
}

/** A row that opens or does something. */
export function OptionLink({ value, onPress, ...face }: OptionProps & { value?: string; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={() => onPress()} className={cn(ROW, "active:bg-line/50")}>
      <OptionFace {...face} />
      {value && <Text variant="detail">{value}</Text>}
      <Icon name="chevron-right" />
    </Pressable>
  );
}

/** A row that only tells, with an optional control at its right or below it. */
export function OptionInfo({
  trailing,
  children,
  ...face
}: OptionProps & { trailing?: ReactNode; children?: ReactNode }) {
  return (
    <View>
      <View className={ROW}>
        <OptionFace {...face} />
        {trailing}
      </View>
      {children && <View className="px-4 pb-3">{children}</View>}
    </View>
  );
}

/** The whole row is the switch, so the target is as wide as the card. */
export function OptionSwitch({
  on,
  onChange,
  ...face
}: OptionProps & { on: boolean; onChange: (on: boolean) => void }) {
  return (
    <Pressable
      role="switch"
      aria-label={face.label}
      accessibilityHint={face.hint}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className={cn(ROW, "active:bg-line/50")}
    >
      <OptionFace {...face} />
      <View
        className={cn(
          "h-7 w-12 justify-center rounded-full px-1",
          on ? "items-end bg-primary" : "items-start bg-muted/60",
        )}
      >
        <View className="h-5 w-5 rounded-full" style={{ backgroundColor: SWITCH_THUMB }} />
      </View>
    </Pressable>
  );
}
