import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { cn } from "@/components/ui/cn";
import { IconTile } from "@/components/ui/icon";
import { OptionGroup, OptionInfo, OptionSwitch } from "@/components/ui/options";
import { ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useRoomy } from "@/hooks/use-roomy";
import { changeSettings, useSetting } from "@/hooks/use-settings";
import { showFailure } from "@/runtime/toast";

import { STEPS, type Step } from "./steps";

function LockScreenChoice() {
  const on = useSetting("notesOnLockScreen");
  return (
    <OptionSwitch
      label="Show notes on the lock screen"
      hint="Anyone holding your ringing phone could read them."
      on={on}
      onChange={(notesOnLockScreen) => changeSettings({ notesOnLockScreen })}
    />
  );
}

function StepBody({ step }: { step: Step }) {
  const roomy = useRoomy();
  return (
    <ScrollBody className={cn("justify-center px-5", !roomy && "gap-4 py-2")}>
      <View className={cn("items-center gap-2", roomy && "mb-2")}>
        <IconTile name={step.icon} tone={step.tone} size={roomy ? 96 : 64} round />
        <Text role="heading" variant={roomy ? "display" : "title"} className={cn("text-center", roomy && "mt-4")}>
          {step.title}
        </Text>
        <Text className="text-center text-[15px] leading-[22px] text-muted">{step.lead}</Text>
      </View>
      <OptionGroup>
        {step.points.map(({ icon, title, detail }) => (
          <OptionInfo key={title} icon={icon} tone={step.tone} label={title} hint={detail} />
        ))}
        {step.offersLockScreenNotes && <LockScreenChoice />}
      </OptionGroup>
    </ScrollBody>
  );
}

/** Stands in for the tabs until it has been seen through. */
export function Onboarding() {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? STEPS[0];

  const leave = useAction(async (asking: boolean) => {
    for (const request of (asking && step.requests) || []) await request().catch(showFailure);
    if (index < STEPS.length - 1) setIndex(index + 1);
    else await changeSettings({ onboarded: true });
  });

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="h-14 flex-row items-center justify-between pl-5 pr-1">
        <View role="img" aria-label={`Step ${index + 1} of ${STEPS.length}`} className="flex-row gap-1.5">
          {STEPS.map(({ title }, at) => (
            <View key={title} className={cn("h-1.5 w-6 rounded-full", at <= index ? "bg-primary" : "bg-line")} />
          ))}
        </View>
        {step.requests && (
          <Button label="Not now" look="plain" tone="slate" disabled={leave.pending} onPress={() => leave.run(false)} />
        )}
      </View>
      <StepBody key={step.title} step={step} />
      <Button
        label="Continue"
        busy={leave.pending}
        onPress={() => leave.run(true)}
        className="mx-5 mb-5 mt-2 min-h-[52px]"
      />
    </View>
  );
}
