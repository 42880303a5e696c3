import { addMinutes } from "date-fns/addMinutes";

import type { SnoozeMinutes } from "./types";

/** Counts from the later of the two, since a reminder seen late would otherwise snooze into the past. */
export function snoozeTarget(dueAt: Date | null, minutes: SnoozeMinutes, now: Date): Date {
  return addMinutes(dueAt && dueAt > now ? dueAt : now, minutes);
}
