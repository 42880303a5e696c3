import { useEffect } from "react";

import { Tag } from "@/components/ui/tag";
import { useSims } from "@/hooks/use-phone-access";
import { simName } from "@/lib/calls/sims";
import { refreshPhoneAccess } from "@/runtime/phone-access";
import { showFailure } from "@/runtime/toast";

/** Which line a call is on, for a phone that has two. */
export function SimTag({ slot }: { slot: number | null }) {
  const sims = useSims();
  const unread = sims.length === 0;
  // A call can start the app with only this root running.
  useEffect(() => void (unread && refreshPhoneAccess().catch(showFailure)), [unread]);
  if (slot === null || sims.length < 2) return null;
  const carrier = sims.find((sim) => sim.slot === slot)?.label;
  return <Tag icon="sim-card" label={[simName(slot), carrier].filter(Boolean).join(" · ")} />;
}
