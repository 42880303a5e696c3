import { Chrono, configuration } from "chrono-node/en";
import { createCache } from "../cache";
import { MONTH_FIRST_REGIONS } from "../lexicon/calendar";
import { DAY } from "./wall-clock";

// A day is a count of days since 1970, so that no clock change can disturb the arithmetic.

export const MONDAY = 1;
export const WEDNESDAY = 3;
export const FRIDAY = 5;
export const SATURDAY = 6;

const weekdayOf = (day: number) => (((day + 4) % 7) + 7) % 7;

function partsOf(day: number) {
  const date = new Date(day * DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth(), date: date.getUTCDate() };
}

const dayFrom = (year: number, month: number, date: number) => Date.UTC(year, month, date) / DAY;

export function onOrAfter(day: number, weekday: number): number {
  return day + ((weekday - weekdayOf(day) + 7) % 7);
}

/** Weeks run from Monday to Sunday. */
export function inNextWeek(today: number, weekday: number): number {
  return onOrAfter(onOrAfter(today + 1, MONDAY), weekday);
}

export function addWorkingDays(today: number, count: number): number {
  let day = today;
  for (let left = count; left > 0;) if (weekdayOf(++day) % SATURDAY !== 0) left--;
  return day;
}

/** A date past the end of that month becomes its last day. */
export function inMonthAhead(today: number, months: number, date = partsOf(today).date): number {
  const { year, month } = partsOf(today);
  return Math.min(dayFrom(year, month + months, date), dayFrom(year, month + months + 1, 0));
}

export function monthsUntil(today: number, month: number): number {
  return (month - partsOf(today).month + 12) % 12;
}

function firstValid(today: number, date: number, candidates: number[]): number | null {
  return candidates.find((day) => day >= today && partsOf(day).date === date) ?? null;
}

export function nextDateOfMonth(today: number, date: number): number | null {
  const { year, month } = partsOf(today);
  return firstValid(
    today + 1,
    date,
    [0, 1, 2].map((ahead) => dayFrom(year, month + ahead, date)),
  );
}

const readers = createCache<Chrono>();
const dates = createCache<{ year: number | null; month: number; date: number } | null>();
/** In a leap year, so that 29 February is read. */
const REFERENCE = new Date(2028, 5, 30);

function readDate(text: string, dayFirst: boolean) {
  // Chrono's refiners join phrases, and it is handed only one.
  const reader = readers(
    String(dayFirst),
    () => new Chrono({ ...configuration.createConfiguration(false, dayFirst), refiners: [] }),
  );
  const found = reader
    .parse(text, REFERENCE)
    .find((result) => result.start.isCertain("day") && result.text.trim() === text)?.start;
  if (!found) return null;
  return {
    year: found.isCertain("year") ? found.get("year") : null,
    month: (found.get("month") ?? 1) - 1,
    date: found.get("day") ?? 1,
  };
}

/** The day that "3 march", "march 3 2028", "3/2" or "2028-03-02" means. With no year, it is the next one. */
export function writtenDate(text: string, today: number, locale: string): number | null {
  const region = /[-_]([a-z]{2})(?![a-z])/i.exec(locale)?.[1]?.toUpperCase() ?? (locale === "en" ? "US" : "");
  const dayFirst = !MONTH_FIRST_REGIONS.has(region);
  const found = dates(`${dayFirst} ${text}`, () => readDate(text, dayFirst));
  if (!found) return null;
  const { year } = partsOf(today);
  const years = found.year ? [found.year] : [year, year + 1];
  return firstValid(
    today,
    found.date,
    years.map((candidate) => dayFrom(candidate, found.month, found.date)),
  );
}
