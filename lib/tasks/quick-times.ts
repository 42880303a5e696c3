import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { nextMonday } from "date-fns/nextMonday";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;
/** Nearer than this, the evening has as good as come. */
const EVENING_LEAD_MINUTES = 15;

export interface QuickTime {
  label: "In 1 hour" | "This evening" | "Tomorrow morning" | "Next Monday";
  at: Date;
}

const onTheHour = (day: Date, hour: number) => setHours(startOfDay(day), hour);

export const inOneHour = (now: Date) => startOfMinute(addHours(now, 1));
export const tomorrowMorning = (now: Date) => onTheHour(addDays(now, 1), MORNING_HOUR);

/** Days are counted on the calendar, so 9:00 stays 9:00 across a clock change. */
export function quickTimes(now: Date): QuickTime[] {
  const evening = onTheHour(now, EVENING_HOUR);
  const times: QuickTime[] = [
    { label: "In 1 hour", at: inOneHour(now) },
    { label: "This evening", at: evening },
    { label: "Tomorrow morning", at: tomorrowMorning(now) },
    // Counted from tomorrow, so that on a Sunday it does not repeat the choice before it.
    { label: "Next Monday", at: nextMonday(tomorrowMorning(now)) },
  ];
  return times.filter(({ at }) => at >= addMinutes(now, EVENING_LEAD_MINUTES));
}
