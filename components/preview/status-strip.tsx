import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { Theme } from "@/components/ui/theme";
import { CALL_NAVY } from "@/constants/palette";
import { useScheme } from "@/hooks/use-theme";
import { useFormats, useNow } from "@/hooks/use-time";
import { handset } from "@/preview/phone";

import { useCallReading, useLocked, useShade } from "./use-phone";

/** The framed phone's status bar. It shows the simulated clock. */
export function StatusStrip() {
  const time = useFormats().time(useNow(5000));
  const online = useStore(handset.store, (state) => state.online);
  const hasNotifications = useShade().length > 0;
  const inCall = useCallReading((snapshot) => snapshot.callScreenShowing);
  const locked = useLocked();
  const scheme = useScheme();
  return (
    <Theme scheme={inCall || locked ? "dark" : scheme} className="flex-none">
      <div
        aria-hidden
        className="flex h-8 items-center gap-1.5 px-6 pt-1 text-[13px] font-semibold text-ink"
        style={{ background: inCall ? CALL_NAVY : undefined }}
      >
        {time}
        {hasNotifications && <Icon name="notifications" size={15} tone="primary" />}
        <span className="flex-1" />
        <Icon name={online ? "wifi" : "wifi-off"} size={15} />
        <Icon name="signal-cellular-alt" size={15} />
        <Icon name="battery-full" size={15} />
      </div>
    </Theme>
  );
}
