import { router } from "expo-router";

import { OptionGroup, OptionInfo, OptionLink, OptionSwitch } from "@/components/ui/options";
import { Segmented } from "@/components/ui/segmented";
import { useSims } from "@/hooks/use-phone-access";
import { changeSettings, useSetting } from "@/hooks/use-settings";

const SIM_CHOICES = [
  { value: 0, label: "SIM 1" },
  { value: 1, label: "SIM 2" },
  { value: "ask", label: "Ask each time" },
] as const;

export function CallOptions() {
  const sims = useSims();
  const defaultSim = useSetting("defaultSim");
  const notesOnLockScreen = useSetting("notesOnLockScreen");
  return (
    <OptionGroup title="Calls">
      {sims.length > 1 && (
        <OptionInfo icon="sim-card" tone="success" label="Default SIM">
          <Segmented
            label="Default SIM"
            choices={SIM_CHOICES}
            value={defaultSim}
            onChange={(value) => changeSettings({ defaultSim: value })}
          />
        </OptionInfo>
      )}
      <OptionSwitch
        icon="screen-lock-portrait"
        tone="violet"
        label="Show notes on the lock screen"
        hint="Anyone holding the phone can read a caller's last note."
        on={notesOnLockScreen}
        onChange={(on) => changeSettings({ notesOnLockScreen: on })}
      />
      <OptionLink
        icon="label"
        tone="pink"
        label="Labels"
        hint="Tag calls by kind."
        onPress={() => router.navigate("/settings/labels")}
      />
      <OptionLink
        icon="bar-chart"
        label="Analytics"
        hint="Today and the last seven days."
        onPress={() => router.navigate("/analytics")}
      />
    </OptionGroup>
  );
}
