import { DOUBTFUL_MONTHS, DOUBTFUL_WEEKDAYS, MONTHS, WEEKDAYS } from "./calendar";
import { holding, meaningsOf, wordSet } from "./word-list";

export const SCALES = meaningsOf({ 100: "hundred", 1000: "k thousand grand", 1_000_000: "m mil million" });
export const SCALE_WORDS = wordSet("hundred thousand grand million");

/** Each way to name a day or a month, with its full name. */
export const DAY_NAMES = new Map([
  ...[...WEEKDAYS, ...MONTHS].flatMap((name) => [[name, name] as const, [name.slice(0, 3), name] as const]),
  ...meaningsOf({ today: "today tonight", tomorrow: "tomorrow", yesterday: "yesterday" }),
]);

/** Cues for checking a summary against its note. */
export const CLAIM = {
  doubtful: wordSet("one first second third may march", DOUBTFUL_WEEKDAYS, DOUBTFUL_MONTHS),
  /** What a note's words give without naming it. */
  implied: {
    today: holding(
      "eod, eob, cob, cop, later, this (morning|afternoon|evening), (end|close) of (the)? (day|play|business)",
    ),
    tomorrow: holding("1st thing, in the (morning|am), next (day|morning), overnight"),
    yesterday: holding("last night"),
    friday: holding("eow, end of (the|this|next)? week"),
    "saturday sunday": holding("weekend"),
    2: holding("couple, both, pair, twice"),
    "2 14": holding("fortnight"),
    12: holding("dozen"),
    "30 50": holding("half"),
    "15 25": holding("quarter"),
    "1 7 60": holding("an? (hour|day|week|month|year), once"),
  },
};
