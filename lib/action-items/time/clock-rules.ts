import { PLACES, ZONES } from "../lexicon/calendar";
import { CORRECTIONS } from "../lexicon/grammar";
import { looksLikeTime, plainAt } from "../text/word-classes";
import { countOf } from "./day-rules";
import { concernsPrice, standsAlone } from "./guards";
import type { Surroundings, TimeRule, When } from "./types";

const HOUR = "[01]?\\d|2[0-3]";
const MINUTES = "[0-5]\\d";
const HALF_DAY = "[ap]m";
const CLOCK_LEAD = /^(?:at|by|before|after|around|about|until|than|between|from|for|approx)$/;
const SURE_LEAD = /^(?:at|by|before|after|around|until|than)$/;
const CALL_WORD = /^(?:back|again|call|ring|him|her|them|up)$/;

function clockAt(hourText: string, minute: number, halfDay?: string): When | null {
  const hour = Number(hourText);
  if (!halfDay || hour > 12) return { clock: { hour, minute, certain: hour >= 12 || hourText.startsWith("0") } };
  return { clock: { hour: (hour % 12) + (halfDay.startsWith("p") ? 12 : 0), minute, certain: true } };
}

function isCorrection({ words, from, clockSeen }: Surroundings): boolean {
  return clockSeen && words.slice(Math.max(0, from - 2), from).some((word) => CORRECTIONS.has(word.plain));
}

/** A number with no am, pm or colon needs something around it to be a time. */
function isBareTime(around: Surroundings, isShapedLikeTime: boolean): boolean {
  if (!standsAlone(around) || concernsPrice(around)) return false;
  const beforeDay = /day$|^(?:tomorrow|tonight|this|sharp|sat|sun|wed)$/.test(around.after);
  if (around.followsTime || SURE_LEAD.test(around.before) || isCorrection(around)) return true;
  if (isShapedLikeTime) return beforeDay || CALL_WORD.test(around.before);
  return (
    (CALL_WORD.test(around.before) && (beforeDay || around.before === "back")) ||
    (around.before === "about" && CALL_WORD.test(plainAt(around.words, around.from - 2)))
  );
}

/** A range is due at its start, which takes its half of the day from the end: "2-4pm", "11-1pm". */
function range([hour = "", minute, halfDay, endHour, endHalfDay]: (string | undefined)[], around: Surroundings) {
  if (
    !halfDay &&
    !endHalfDay &&
    !(standsAlone(around) && (around.followsTime || /^(?:between|back|at)$/.test(around.before)))
  )
    return null;
  const crossesNoon = Number(hour) % 12 > Number(endHour) % 12;
  return clockAt(hour, Number(minute ?? 0), halfDay ?? (crossesNoon ? undefined : endHalfDay));
}

function minutesToOrPast([amount = "", direction, hour = "", halfDay]: (string | undefined)[], around: Surroundings) {
  const minutes = amount === "half" ? 30 : amount.endsWith("quarter") ? 15 : Number(amount);
  if (!direction && amount !== "half") return null;
  if (/^\d/.test(amount) && direction !== "past" && !SURE_LEAD.test(around.before)) return null;
  if (!halfDay && !standsAlone(around)) return null;
  const when = clockAt(hour, 0, halfDay);
  return when?.clock ? { clock: { ...when.clock, minute: direction === "to" ? -minutes : minutes } } : null;
}

function zoneAfterTime([name = "", saysTime]: (string | undefined)[], { clockSeen, followsTime }: Surroundings) {
  if (!clockSeen || !followsTime) return null;
  const zone = ZONES.get(name) ?? (saysTime ? PLACES.get(name.replace(" ", "_")) : undefined);
  if (zone) return { zone };
  if (!saysTime || name.includes(" ")) return null;
  if (/^(?:my|our|local)$/.test(name)) return {};
  return /^(?:this|that|next|on|in|any|the|no|about|good|best|for|if|with)$/.test(name) ? null : { zone: null };
}

export const CLOCK_RULES: TimeRule[] = [
  {
    pattern: "(?:in|within) (?:about )?(?:a )?(?:half (?:an )?hour|1/2 (?:an )?hour)",
    read: () => ({ minutesAhead: 30 }),
  },
  { pattern: "(?:in|within) (?:a )?quarter of an hour", read: () => ({ minutesAhead: 15 }) },
  { pattern: "within the (?:next )?hour", read: () => ({ minutesAhead: 60 }) },
  {
    pattern: `(in |within |after |give (?:it|him|her|them) )?(?:about |around |another |like |the next )?(\\d{1,3}(?:\\.\\d)?|an?|(?:a )?couple(?: of)?|(?:a )?few)(?:(?:-| - | or | to )\\d+)?( and a half)? ?(hours?|hrs?|h|minutes?|mins?|m)( and a half| ?(?:and )?\\d\\d(?: ?m(?:in(?:ute)?s?)?)?)?( time| from now| or so)?`,
    read: ([lead, count, half, unit = "", rest, tail], around) => {
      if (!lead && !tail?.includes("now") && !(CALL_WORD.test(around.before) && standsAlone(around))) return null;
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
      const saysPart = /^in the (?:morning|afternoon|evening)/.test(
        [0, 1, 2].map((step) => plainAt(around.words, around.to + step)).join(" "),
      );
      return hour !== "0" && ((saysPart && CLOCK_LEAD.test(around.before)) || isBareTime(around, false))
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
