import { useStore } from "zustand";

import { useFormats, useNow } from "@/hooks/use-time";
import { DRIVE_MODES } from "@/lib/drive/types";
import { SUMMARY_MODES } from "@/lib/summary/types";
import { PERMISSION_NAMES, type PermissionName } from "@/preview/permissions";
import { handset, simulatedDrive, simulatedReminders, summaryService } from "@/preview/phone";
import { SAMPLE_CALLERS } from "@/preview/sample-contacts";
import { simulator } from "@/preview/simulator";

import { PanelButton, PanelRow, PanelSection, PanelSelect, PanelToggle } from "./panel-parts";
import { useCallReading } from "./use-phone";

const MINUTE = 60_000;
const JUMPS = { "+1 min": MINUTE, "+10 min": 10 * MINUTE, "+1 hour": 60 * MINUTE, "+1 day": 24 * 60 * MINUTE };

const PERMISSION_LABELS: Record<PermissionName, string> = {
  dialerRole: "Default phone app",
  phone: "Phone",
  callLog: "Phone log",
  contacts: "Address book",
  notifications: "Notifications",
  exactAlarms: "Exact alarms",
  fullScreenIntent: "Full screen",
  microphone: "Microphone",
};

export function CallControls() {
  const dialling = useCallReading(({ calls }) => calls.some(({ state }) => state === "dialling"));
  const live = useCallReading(({ calls }) => calls.length > 0);
  const lastSlot = useStore(handset.store, (state) => state.simCount - 1);
  return (
    <PanelSection title="The other side">
      <PanelRow>
        <PanelButton
          icon="phone-in-talk"
          label="They pick up"
          solid={dialling}
          disabled={!dialling}
          onClick={simulator.remoteAnswer}
        />
        <PanelButton icon="call-end" label="They hang up" disabled={!live} onClick={simulator.remoteHangUp} />
      </PanelRow>
      <PanelRow>
        <PanelButton
          icon="ring-volume"
          label="A stranger rings"
          onClick={() => simulator.ring({ number: SAMPLE_CALLERS.stranger, simSlot: lastSlot })}
        />
        <PanelButton
          icon="visibility-off"
          label="A withheld number rings"
          onClick={() => simulator.ring({ number: null })}
        />
      </PanelRow>
    </PanelSection>
  );
}

export function ClockControls() {
  const now = useNow(5000);
  const formats = useFormats();
  return (
    <PanelSection title={`Clock · ${formats.weekday(now)} ${formats.time(now)}`}>
      <PanelRow>
        {Object.entries(JUMPS).map(([label, ms]) => (
          <PanelButton key={label} label={label} onClick={() => simulator.advance(ms)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}

async function switchOffForTwoHours() {
  await handset.reboot({ offForMs: 120 * MINUTE });
  location.reload();
}

export function PhoneControls() {
  const { online, locked, simCount } = useStore(handset.store);
  return (
    <PanelSection title="Phone">
      <PanelRow>
        <PanelToggle label="Online" on={online} onChange={simulator.setOnline} />
        <PanelToggle label="Locked" on={locked} onChange={simulator.setLocked} />
        <PanelToggle label="Two SIMs" on={simCount > 1} onChange={(two) => simulator.setSimCount(two ? 2 : 1)} />
      </PanelRow>
      <PanelRow>
        <PanelButton icon="refresh" label="Kill the app" onClick={() => location.reload()} />
        <PanelButton icon="power-settings-new" label="Switch off for 2 hours" onClick={switchOffForTwoHours} />
      </PanelRow>
    </PanelSection>
  );
}

export function ServiceControls() {
  const summaryMode = useStore(summaryService, (state) => state.mode);
  const driveMode = useStore(simulatedDrive.store, (state) => state.mode);
  return (
    <PanelSection title="The local services">
      <PanelRow>
        <PanelSelect
          label="Summary service"
          value={summaryMode}
          choices={SUMMARY_MODES}
          onChange={simulator.setSummaryService}
        />
        <PanelSelect label="Drive" value={driveMode} choices={DRIVE_MODES} onChange={simulator.setDrive} />
      </PanelRow>
    </PanelSection>
  );
}

export function PermissionControls() {
  const statuses = useStore(handset.permissions.store);
  const channelBlocked = useStore(simulatedReminders.store, (state) => state.blockedChannels.length > 0);
  const restricted = useStore(simulatedReminders.store, (state) => state.restricted);
  return (
    <PanelSection title="Permissions that the phone allows">
      <PanelRow>
        {PERMISSION_NAMES.map((name) => (
          <PanelToggle
            key={name}
            label={PERMISSION_LABELS[name]}
            on={statuses[name] !== "denied"}
            onChange={(on) => simulator.setPermission(name, on)}
          />
        ))}
        <PanelToggle
          label="Callback channel"
          on={!channelBlocked}
          onChange={(on) => simulator.setChannelBlocked(!on)}
        />
        <PanelToggle
          label="Running in the background"
          on={!restricted}
          onChange={(on) => simulator.setBackgroundRestricted(!on)}
        />
      </PanelRow>
    </PanelSection>
  );
}
