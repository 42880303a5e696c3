import { createCache } from "../cache";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Clocks change only on a quarter of an hour, so one look-up serves all of it. */
const QUARTER_HOUR = 15 * MINUTE;

const formats = createCache<Intl.DateTimeFormat>();
const offsets = createCache<number>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const digits = "numeric";
  return formats(
    timeZone,
    () =>
      new Intl.DateTimeFormat("en-US", {
        timeZone,
        hour12: false,
        year: digits,
        month: digits,
        day: digits,
        hour: digits,
        minute: digits,
      }),
  );
}

function offsetAt(instant: number, zone: string | undefined): number {
  if (!zone) return -new Date(instant).getTimezoneOffset() * MINUTE;
  const quarter = Math.floor(instant / QUARTER_HOUR) * QUARTER_HOUR;
  return offsets(`${zone} ${quarter}`, () => {
    const parts = formatFor(zone).formatToParts(quarter);
    const part = (type: string) => Number(parts.find((candidate) => candidate.type === type)?.value);
    return Date.UTC(part("year"), part("month") - 1, part("day"), part("hour") % 24, part("minute")) - quarter;
  });
}

/** What a clock in the zone shows at an instant, counted as if it were UTC. No zone means the device's. */
export function toWallClock(instant: number, zone: string | undefined): number {
  return instant + offsetAt(instant, zone);
}

/** A time that the clocks skip moves forward, and one that they repeat is its first occurrence. */
export function fromWallClock(wall: number, zone: string | undefined): number {
  const midnight = Math.floor(wall / DAY) * DAY;
  const before = offsetAt(midnight - DAY, zone);
  const after = offsetAt(midnight + 2 * DAY, zone);
  if (before === after || offsetAt(wall - before, zone) === before) return wall - before;
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}
