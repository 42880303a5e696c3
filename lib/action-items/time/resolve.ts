import type { Due, Region } from "../types";
import type { Clock, When } from "./types";
import { DAY, fromWallClock, HOUR, MINUTE, toWallClock } from "./wall-clock";

const USUAL_HOUR = 9;
const NOON = 12 * HOUR;
/** "At 7", written at half past five, means this evening. */
const NEAR_EVENING = 3 * HOUR;

/** Milliseconds after midnight. `elapsed` is how much of that day has gone, if it may be today. */
function timeOfDay({ hour, minute, certain }: Clock, when: When, elapsed: number | null): number {
  const time = hour * HOUR + minute * MINUTE;
  if (certain) return hour === 12 && when.partHour === 19 ? time + NOON : time;
  if (when.partHour !== undefined)
    return when.partHour >= 12 && !(when.partHour === 12 && hour > 9) ? time + NOON : time;
  if (hour <= 6) return time + NOON;
  if (elapsed === null || time > elapsed) return time;
  const stillToCome = time + NOON - elapsed;
  const meansEvening = when.day !== undefined || when.evening || stillToCome <= NEAR_EVENING;
  return meansEvening && stillToCome > 0 ? time + NOON : time;
}

/** The usual hour or, if that has gone, a round time later that day. */
function proposeTime(day: number, hour: number, now: number): number {
  const usual = day * DAY + hour * HOUR;
  if (usual > now) return usual;
  const lastMinute = (day + 1) * DAY - MINUTE;
  return Math.min(lastMinute, Math.ceil((now + HOUR / 2) / HOUR) * HOUR);
}

export function resolveDue(when: When, writtenAt: Date, { zone, locale }: Region): Due | null {
  const instant = writtenAt.getTime();
  if (when.minutesAhead !== undefined && !when.day)
    return { at: new Date(instant + when.minutesAhead * MINUTE), hasTime: true };

  const now = toWallClock(instant, zone);
  const today = Math.floor(now / DAY);
  const day = when.day ? when.day(today, locale) : today;
  if (day === null) return null;

  if (when.clock && when.zone !== null) {
    const clockZone = when.zone ?? zone;
    const clockNow = toWallClock(instant, clockZone);
    const clockDay = when.day ? day : Math.floor(clockNow / DAY);
    const wall = clockDay * DAY + timeOfDay(when.clock, when, day === today ? clockNow - clockDay * DAY : null);
    return { at: new Date(fromWallClock(!when.day && wall <= clockNow ? wall + DAY : wall, clockZone)), hasTime: true };
  }

  if (!when.day && when.partHour === undefined) return null;
  const hour = when.partHour ?? USUAL_HOUR;
  // "First thing" or "in the morning", with no day, looks ahead once the morning has begun.
  const hasGone = hour < 12 ? now - today * DAY >= hour * HOUR : hour < 14 && now - today * DAY >= 14 * HOUR;
  const wall = proposeTime(!when.day && hasGone ? day + 1 : day, hour, now);
  return { at: new Date(fromWallClock(wall, zone)), hasTime: false };
}
