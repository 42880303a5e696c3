import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { locale } from "@/runtime/locale";
import { clock } from "@/runtime/phone/clock";
import { onForeground } from "@/runtime/phone/foreground";

/** The app's time, renewed every `everyMs`. Never read the clock during a render: the result would be memoised. */
export function useNow(everyMs = 20_000): Date {
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const renew = () => setNow(clock.now());
    // A screen that was drawn ahead starts its effects long after it read the time.
    setNow((shown) => (clock.now().getTime() - shown.getTime() > everyMs ? clock.now() : shown));
    const timer = setInterval(renew, everyMs);
    const stops = [clock.onJump(renew), onForeground(renew), () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, [everyMs]);
  return now;
}

export const useLocale = () => useStore(locale);
export const useFormats = () => useStore(locale, (state) => state.formats);

/** Words for a date as seen from now, such as "Tomorrow, 3:00 PM". They are renewed as time passes. */
export function useDateWords() {
  const formats = useFormats();
  const now = useNow();
  return { now, day: (date: Date) => formats.day(date, now), moment: (date: Date) => formats.moment(date, now) };
}
