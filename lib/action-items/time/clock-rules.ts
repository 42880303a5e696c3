import { PLACES, ZONES } from "../lexicon/calendar";
import { CORRECTIONS, PREPOSITIONS } from "../lexicon/grammar";
import { TIME } from "../lexicon/time-cues";
import { CALL_OR_RING } from "../lexicon/verbs";
import { looksLikeTime } from "../text/word-classes";
import { hasAny, lineOf, plainAt } from "../text/words";
import { COUNT, countOf } from "./day-rules";
import { concernsPrice, standsAlone } from "./guards";
import type { Groups, Surroundings, TimeRule, When } from "./types";

const HOUR = "[01]?\\d|2[0-3]";
const MINUTES = "[0-5]\\d";
const HALF_DAY = "[ap]m";

export function clockAt(hourText: string, minute: number, halfDay?: string): When | null {
  const hour = Number(hourText);
  if (!halfDay || hour > 12) return { clock: { hour, minute, certain: hour >= 12 || hourText.startsWith("0") } };
  return { clock: { hour: (hour % 12) + (halfDay.startsWith("p") ? 12 : 0), minute, certain: true } };
}

function isCorrection({ words, from, clockSeen }: Surroundings): boolean {
  return clockSeen && hasAny(words.slice(Math.max(0, from - 2), from), CORRECTIONS);
}

/** A number with no am, pm or colon needs something around it to be a time. */
function isBareTime(around: Surroundings, isShapedLikeTime: boolean): boolean {
  if (!standsAlone(around) || concernsPrice(around)) return false;
  const beforeDay = around.after.endsWith("day") || TIME.dayAfterClock.has(around.after);
  if (around.followsTime || TIME.sureClockLeads.has(around.before) || isCorrection(around)) return true;
  // "Text him one tonight" names no hour.
  if (around.words[around.from]?.shown.toLowerCase() === "one" && around.to === around.from + 1) return false;
  const isCall = CALL_OR_RING.has(plainAt(around.words, 0)) && !TIME.numbered.has(around.before);
  if (isCall && (beforeDay || ZONES.has(around.after)) && !PREPOSITIONS.has(around.before)) return true;
  if (isShapedLikeTime) return beforeDay || TIME.callWords.has(around.before);
  return (
    (TIME.callWords.has(around.before) && (beforeDay || around.before === "back")) ||
    (around.before === "about" && TIME.callWords.has(plainAt(around.words, around.from - 2)))
  );
}

/** A range is due at its start, which takes its half of the day from the end: "2-4pm", "11-1pm". */
function range([hour = "", minute, halfDay, endHour, endHalfDay]: Groups, around: Surroundings) {
  const isLed = around.followsTime || TIME.rangeLeads.has(around.before);
  if (!halfDay && !endHalfDay && !(isLed && standsAlone(around))) return null;
  const crossesNoon = Number(hour) % 12 > Number(endHour) % 12;
  return clockAt(hour, Number(minute ?? 0), halfDay ?? (crossesNoon ? undefined : endHalfDay));
}

function minutesToOrPast([amount = "", direction, hour = "", halfDay]: Groups, around: Surroundings) {
  const minutes = amount === "half" ? 30 : amount.endsWith("quarter") ? 15 : Number(amount);
  if (!direction && amount !== "half") return null;
  if (/^\d/.test(amount) && direction !== "past" && !TIME.sureClockLeads.has(around.before)) return null;
  if (!halfDay && !standsAlone(around)) return null;
  const when = clockAt(hour, 0, halfDay);
  return when?.clock ? { clock: { ...when.clock, minute: direction === "to" ? -minutes : minutes } } : null;
}

function zoneAfterTime([name = "", saysTime]: Groups, { clockSeen, followsTime }: Surroundings) {
  if (!clockSeen || !followsTime) return null;
  const zone = ZONES.get(name) ?? (saysTime ? PLACES.get(name) : undefined);
  if (zone) return { zone };
  if (!saysTime || name.includes(" ")) return null;
  if (TIME.ownZone.has(name)) return {};
  return TIME.notZones.has(name) ? null : { zone: null };
}

export const CLOCK_RULES: TimeRule[] = [
  {
    pattern: "(in |within )?(?:about )?(?:a )?(?:half|1/2) (?:an )?hour",
    read: ([lead], around) =>
      lead || (TIME.offsetLeads.has(around.before) && standsAlone(around)) ? { minutesAhead: 30 } : null,
  },
  { pattern: "(?:in|within) (?:a )?quarter of an hour", read: () => ({ minutesAhead: 15 }) },
  { pattern: "within the (?:next )?hour", read: () => ({ minutesAhead: 60 }) },
  {
    pattern: `(in |within |after |give (?:it|him|her|them) )?(?:about |around |another |like |the next )?(${COUNT})(?:(?:-| - | or | to )\\d+)?( and a half)? ?(hours?|hrs?|h|minutes?|mins?|m)( and a half| ?(?:and )?\\d\\d(?: ?m(?:in(?:ute)?s?)?)?)?( time| from now| or so)?`,
    read: ([lead, count, half, unit = "", rest, tail], around) => {
      if (!lead && !tail?.includes("now") && !(TIME.offsetLeads.has(around.before) && standsAlone(around))) return null;
      const extra = half || rest?.includes("half") ? 30 : Number(/\d+/.exec(rest ?? "")?.[0] ?? 0);
      return { minutesAhead: Math.round(countOf(count) * (unit.startsWith("h") ? 60 : 1) + extra) };
    },
  },
  {
    pattern: "in (?:about |around |like )?(\\d\\d?)(?:-\\d\\d)?(?:ish)?",
    read: ([minutes], around) =>
      standsAlone(around) && !looksLikeTime(around.after) && around.before !== "check"
        ? { minutesAhead: Number(minutes) }
        : null,
  },
  { pattern: "(?:12 ?)?(noon|midnight)", read: ([name]) => clockAt(name === "noon" ? "12" : "24", 0) },
  {
    pattern: `(half|(?:a )?quarter|5|10|20|25)(?: (past|after|to))? (1[0-2]|[1-9])(?: ?(${HALF_DAY})|ish)?`,
    read: minutesToOrPast,
  },
  {
    pattern: `(${HOUR})(?:[:.](${MINUTES}))? ?(${HALF_DAY})?(?:-| - | to | and | or )(${HOUR})(?:[:.]${MINUTES})? ?(${HALF_DAY})?`,
    read: range,
  },
  {
    pattern: `(${HOUR})(?:[:. ]?(${MINUTES}))?(?: ?(${HALF_DAY})|([ap]))(?:-?ish)?`,
    read: ([hour = "", minute, halfDay, letter], around) =>
      // "Flat 4a" is an address, and "50p" is money.
      letter && !isBareTime(around, true) ? null : clockAt(hour, Number(minute ?? 0), halfDay ?? letter),
  },
  {
    pattern: `(${HOUR})(?:[:.](${MINUTES}))?(?: oclock|[ -]?ish)`,
    read: ([hour = "", minute]) => clockAt(hour, Number(minute ?? 0)),
  },
  {
    pattern: `(${HOUR})[:h](${MINUTES})(?: ?hours|hrs|h)?`,
    read: ([hour = "", minute]) => clockAt(hour, Number(minute)),
  },
  {
    pattern: `(${HOUR})(?:([. ]?)(${MINUTES})| (?:oh|o) (\\d))( ?hours|hrs|h)?`,
    read: ([hour = "", separator, minute, single, hours], around) => {
      const isRunTogether = separator === "";
      if (isRunTogether && Number(minute) % 5 !== 0) return null;
      return (hours && hour.length === 2) || isBareTime(around, !isRunTogether || hour.length === 2)
        ? clockAt(hour, Number(minute ?? single))
        : null;
    },
  },
  {
    pattern: `(${HOUR})`,
    read: ([hour = ""], around) => {
      const saysPart = TIME.partAfterClock.test(lineOf(around.words, around.to, around.to + 3));
      return hour !== "0" && ((saysPart && TIME.clockLeads.has(around.before)) || isBareTime(around, false))
        ? clockAt(hour, 0)
        : null;
    },
  },
];

/** Tried at any word that follows a time phrase. */
export const ZONE_RULES: TimeRule[] = [
  { pattern: "([a-z]+ [a-z]+)( time)", read: zoneAfterTime },
  { pattern: "([a-z]+)( time)?", read: zoneAfterTime },
];
