import { Theme } from "@/components/ui/theme";
import { useFormats, useNow } from "@/hooks/use-time";
import { simulator } from "@/preview/simulator";

import { NotificationCard } from "./notification-card";
import { PanelButton } from "./panel-parts";
import { useShade } from "./use-phone";

export function LockScreen() {
  const now = useNow();
  const formats = useFormats();
  const shade = useShade();
  return (
    <Theme scheme="dark">
      <div className="flex min-h-0 flex-1 flex-col items-center gap-2 px-3 pb-10 pt-20 text-ink">
        <p className="text-[52px] font-light leading-none">{formats.time(now)}</p>
        <p className="mb-6 text-muted">{formats.fullDate(now)}</p>
        <div className="flex w-full flex-1 flex-col gap-2 overflow-y-auto">
          {shade.map((entry) => (
            <NotificationCard key={entry.id} entry={entry} />
          ))}
        </div>
        <PanelButton label="Unlock" icon="lock-open" onClick={() => simulator.setLocked(false)} />
      </div>
    </Theme>
  );
}
