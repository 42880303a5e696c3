import { useEffect, useState } from "react";

import { handset } from "@/preview/phone";

import { NotificationCard } from "./notification-card";
import { useShade } from "./use-phone";

const SHOWN_MS = 5000;

/** A high-priority notification drops over the top of the screen for a few seconds when it is posted. */
export function HeadsUp() {
  const [id, setId] = useState<string | null>(null);
  const entry = useShade().find((shown) => shown.id === id);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return handset.shade.store.subscribe(({ entries: [newest] }, before) => {
      if (newest?.priority !== "high" || before.entries.includes(newest)) return;
      setId(newest.id);
      clearTimeout(timer);
      timer = setTimeout(() => setId(null), SHOWN_MS);
    });
  }, []);

  if (!entry) return null;
  return (
    <div className="absolute inset-x-2 top-2 rounded-2xl shadow-2xl">
      <NotificationCard entry={entry} />
    </div>
  );
}
