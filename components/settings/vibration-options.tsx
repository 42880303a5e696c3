import { OptionGroup, OptionInfo, OptionSwitch } from "@/components/ui/options";
import { Segmented } from "@/components/ui/segmented";
import { changeSettings, useSetting } from "@/hooks/use-settings";

const LEVELS = [
  { value: 0, label: "Off" },
  { value: 1, label: "Light" },
  { value: 2, label: "Medium" },
  { value: 3, label: "Strong" },
] as const;

const EVENTS = [
  { event: "answer", icon: "phone-in-talk", tone: "success", label: "Vibrate on answer" },
  { event: "hangup", icon: "call-end", tone: "error", label: "Vibrate when they hang up" },
  { event: "conference", icon: "groups", tone: "teal", label: "Vibrate on conference" },
] as const;

export function VibrationOptions() {
  const level = useSetting("hapticLevel");
  const events = useSetting("hapticEvents");
  return (
    <OptionGroup title="Haptics">
      <OptionInfo icon="vibration" tone="warning" label="Haptic strength" hint="For keys and call events.">
        <Segmented
          label="Haptic strength"
          choices={LEVELS}
          value={level}
          onChange={(hapticLevel) => changeSettings({ hapticLevel })}
        />
      </OptionInfo>
      {EVENTS.map(({ event, ...face }) => (
        <OptionSwitch
          key={event}
          {...face}
          on={events[event]}
          onChange={(on) => changeSettings({ hapticEvents: { ...events, [event]: on } })}
        />
      ))}
    </OptionGroup>
  );
}
