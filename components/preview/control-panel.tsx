import { cn } from "@/components/ui/cn";

import { FirstMinute } from "./first-minute";
import { NotificationCard } from "./notification-card";
import { PanelSection } from "./panel-parts";
import { CallControls, ClockControls, PermissionControls, PhoneControls, ServiceControls } from "./phone-controls";
import { useShade } from "./use-phone";

interface ControlPanelProps {
  className: string;
  /** Called when something has happened on the phone that the panel would hide. */
  onPhoneNeeded?: () => void;
}

export function ControlPanel({ className, onPhoneNeeded }: ControlPanelProps) {
  const shade = useShade();
  return (
    <aside aria-label="Simulated phone" className={cn("flex flex-col gap-6 overflow-y-auto", className)}>
      <header>
        <h2 className="text-[26px] font-bold leading-8">Call Manager</h2>
        <p className="mt-1 text-[14px] text-muted">
          The real app on a simulated phone. No real call is made, and everything stays in this browser.
        </p>
      </header>
      <div
        className="flex flex-col gap-6"
        onClick={(event) => (event.target as Element).closest("button") && onPhoneNeeded?.()}
      >
        <FirstMinute />
        {shade.length > 0 && (
          <PanelSection title="Notification shade">
            {shade.map((entry) => (
              <NotificationCard key={entry.id} entry={entry} />
            ))}
          </PanelSection>
        )}
        <CallControls />
        <ClockControls />
      </div>
      <PhoneControls />
      <PermissionControls />
      <ServiceControls />
    </aside>
  );
}
