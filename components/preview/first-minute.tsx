import { Icon } from "@/components/ui/icon";
import { useSetting } from "@/hooks/use-settings";
import { useFormats, useNow } from "@/hooks/use-time";
import { handset } from "@/preview/phone";
import { SAMPLE_CALLERS, SAMPLE_CONTACTS } from "@/preview/sample-contacts";
import { simulator } from "@/preview/simulator";

import { PanelButton, PanelSection } from "./panel-parts";
import { useCallReading, usePhoneReading } from "./use-phone";

/** Walks a visitor through the main job: a call, its note and callback, and the reminder. */
export function FirstMinute() {
  const onboarded = useSetting("onboarded");
  const hasContacts = usePhoneReading(() => simulator.contacts().length > 0);
  const lineState = useCallReading(({ calls }) => calls[0]?.state ?? null);
  const alarmAt = usePhoneReading(() => simulator.alarms()[0]?.at ?? null);
  const now = useNow();
  const formats = useFormats();

  const steps = [
    { text: "Set the app up, on the phone.", done: onboarded },
    {
      text: "Fill the address book.",
      done: hasContacts,
      button: {
        label: "Add sample contacts",
        disabled: hasContacts,
        onClick: () => simulator.setContacts(SAMPLE_CONTACTS),
      },
    },
    {
      text: "Take a call, then hang up.",
      done: alarmAt !== null,
      button: {
        label: "Ring the phone",
        disabled: !onboarded || lineState !== null,
        onClick: () => simulator.ring({ number: SAMPLE_CALLERS.contact }),
      },
    },
    { text: "Tap a template and a time. The note is saved and the callback is set.", done: alarmAt !== null },
    {
      text: alarmAt === null ? "Skip the wait." : `Skip to ${formats.moment(new Date(alarmAt), now)}.`,
      done: false,
      button: {
        label: "Jump to the reminder",
        disabled: alarmAt === null,
        onClick: () => simulator.advance(Math.max(0, (alarmAt ?? 0) - handset.now())),
      },
    },
  ];
  const next = steps.find((step) => !step.done);

  return (
    <PanelSection title="Try it in a minute">
      <ol className="divide-y divide-line rounded-2xl border border-line bg-surface px-4">
        {steps.map((step, index) => (
          <li key={index} className="flex min-h-14 items-center gap-3 py-2 text-[14px]">
            <span
              className={`flex h-6 w-6 shrink-0 items-center justify-center rounded-full text-[12px] font-bold ${step.done ? "bg-success/15" : step === next ? "bg-primary text-on-primary" : "bg-line"}`}
            >
              {step.done ? <Icon name="check" size={16} tone="success" /> : index + 1}
            </span>
            <span className={`flex-1 ${step === next ? "font-semibold" : "text-muted"}`}>{step.text}</span>
            {step.button && <PanelButton {...step.button} solid={step === next} />}
          </li>
        ))}
      </ol>
    </PanelSection>
  );
}
