import { router } from "expo-router";

import { CallOptions } from "@/components/settings/call-options";
import { EraseOption } from "@/components/settings/erase-option";
import { VibrationOptions } from "@/components/settings/vibration-options";
import { AutomaticSwitch, ConsentSwitch } from "@/components/summary/summary-switches";
import { OptionGroup, OptionLink } from "@/components/ui/options";
import { ScrollBody } from "@/components/ui/screen";
import { TabScreen } from "@/components/ui/tab-screen";
import { useSetting } from "@/hooks/use-settings";

const open = (path: string) => () => router.navigate(path);

export default function SettingsTab() {
  const premium = useSetting("premium");
  const syncEnabled = useSetting("syncEnabled");
  return (
    <TabScreen title="Settings">
      <ScrollBody>
        <OptionGroup title="After a call">
          <OptionLink
            icon="bolt"
            tone="warning"
            label="Templates"
            hint="One-tap notes and their next steps."
            onPress={open("/settings/templates")}
          />
          <OptionLink
            icon="notifications-active"
            tone="error"
            label="Reminders"
            hint="Check that callbacks will ring."
            onPress={open("/settings/reminders")}
          />
        </OptionGroup>
        <OptionGroup title="Summaries">
          <ConsentSwitch />
          <AutomaticSwitch />
          <OptionLink
            icon="dns"
            tone="teal"
            label="Summary model"
            hint="On this phone, or your own server."
            onPress={open("/settings/summaries")}
          />
        </OptionGroup>
        <CallOptions />
        <VibrationOptions />
        <OptionGroup
          title="Your data"
          footnote="No account, no tracking and no call recording. Your data stays on this phone unless you send it."
        >
          <OptionLink icon="verified-user" tone="success" label="Permissions" onPress={open("/settings/permissions")} />
          <OptionLink
            icon="cloud-sync"
            label="Cloud sync and backup"
            value={syncEnabled ? "On" : "Off"}
            onPress={open("/settings/sync")}
          />
          <OptionLink
            icon="workspace-premium"
            tone="violet"
            label="Purchases"
            value={premium ? "Premium" : "Free"}
            onPress={open("/paywall")}
          />
        </OptionGroup>
        <OptionGroup>
          <EraseOption />
        </OptionGroup>
      </ScrollBody>
    </TabScreen>
  );
}
