import { DOUBTFUL_MONTHS, DOUBTFUL_WEEKDAYS, MONTHS, PART_HOURS, WEEKDAYS } from "../lexicon/calendar";
import { DETERMINERS, PREPOSITIONS } from "../lexicon/grammar";
import { TIME } from "../lexicon/time-cues";
import { looksLikeTime } from "../text/word-classes";
import { isNamed, plainAt } from "../text/words";
import {
  addWorkingDays,
  FRIDAY,
  inMonthAhead,
  inNextWeek,
  MONDAY,
  monthsUntil,
  nextDateOfMonth,
  onOrAfter,
  SATURDAY,
  WEDNESDAY,
  writtenDate,
} from "./calendar";
import { endsDate, isLedLikeDate, standsAlone } from "./guards";
import type { Groups, Surroundings, TimeRule, When } from "./types";

const WEEKDAY = [...WEEKDAYS, ...DOUBTFUL_WEEKDAYS].join("|");
const MONTH = [...MONTHS, ...DOUBTFUL_MONTHS].join("|");
const PART = [...PART_HOURS.keys()].sort((a, b) => b.length - a.length).join("|");
const ORDINAL = "[0-3]?\\d(?:st|nd|rd|th)";
const DATE = `${ORDINAL}?`;
const YEAR = "(?: (?:, )?(20[2-9]\\d))?";
export const COUNT = "\\d{1,3}(?:\\.\\d)?|an?|(?:a )?couple(?: of)?|(?:a )?few";
const EDGE = "end|start|beginning|early|mid|middle|late|later";

const indexIn = (names: string[], word = "") => names.findIndex((name) => name.startsWith(word));
const inDays = (days: number): When => ({ day: (today) => today + days });
const onDate = (text: string): When => ({ day: (today, locale) => writtenDate(text, today, locale), dated: true });

export function countOf(text = "1"): number {
  if (text.includes("couple")) return 2;
  return text.includes("few") ? 3 : parseFloat(text) || (/^\d/.test(text) ? 0 : 1);
}

function offsetBy(count: number, unit: string): When {
  if (/^(?:working|business)/.test(unit)) return { day: (today) => addWorkingDays(today, count) };
  if (/^[my]/.test(unit))
    return { day: (today) => inMonthAhead(today, Math.floor(count * (unit.startsWith("y") ? 12 : 1))) };
  return inDays(Math.floor(count * (unit.startsWith("w") ? 7 : unit.startsWith("f") ? 14 : 1)));
}

/** Picks among the start, middle and end of a week or month. */
function atEdge(edge: string | undefined, start: number, middle: number, end: number): number {
  if (edge?.startsWith("mid")) return middle;
  return edge === "end" || edge?.startsWith("late") ? end : start;
}

function namedDate(date: string, month: string, year: string | undefined, around: Surroundings): When | null {
  // "Send May 3 samples" gives May three samples.
  if (TIME.monthsLikeNames.has(month) && /^\d+$/.test(date) && !isLedLikeDate(around) && !endsDate(around)) return null;
  return onDate([parseInt(date, 10), month, year].join(" ").trim());
}

function numericDate(text: string, around: Surroundings): When | null {
  if (TIME.beforeSize.has(around.before) || text === "24/7") return null;
  const isLed = isLedLikeDate(around);
  const isFraction = /^(?:1\/[2348]|3\/[48]|[57]\/8|\d+\/16)$/.test(text);
  if (isFraction && (TIME.afterFraction.has(around.after) || !(isLed || TIME.callWords.has(around.before))))
    return null;
  return isLed || endsDate(around) ? onDate(text) : null;
}

function dayOfMonth([lead, text = "", month]: Groups, around: Surroundings): When | null {
  const isLed = lead !== undefined || isLedLikeDate(around) || TIME.dateLeads.has(around.before);
  if (!isLed || around.after === "thing" || !endsDate(around)) return null;
  // "Call Jo tomorrow first" puts things in order.
  if (!lead && text === "1st" && !/^\d/.test(around.words[around.from]?.shown ?? "")) return null;
  const date = parseInt(text, 10);
  return {
    day: (today) => (month?.includes("next") ? inMonthAhead(today, 1, date) : nextDateOfMonth(today, date)),
    dated: true,
  };
}

function offset([lead, count, unit = "", tail]: Groups, around: Surroundings): When | null {
  const { words, before } = around;
  const isLed =
    TIME.offsetLeads.has(before) ||
    (TIME.offsetVerbs.has(plainAt(words, 0)) && !PREPOSITIONS.has(before) && !DETERMINERS.has(before));
  return lead || tail || (isLed && standsAlone(around)) ? offsetBy(countOf(count), unit) : null;
}

function weekday([lead, name = "", week]: Groups, around: Surroundings): When | null {
  if (DOUBTFUL_WEEKDAYS.includes(name) && !lead) {
    const isName = isNamed(around.words, around.to) && !looksLikeTime(around.after);
    if (isName || DETERMINERS.has(around.before) || !(endsDate(around) || TIME.dayLeads.has(around.before)))
      return null;
  }
  const index = indexIn(WEEKDAYS, name);
  if (week) return { day: (today) => onOrAfter(today + 1, index) + 7 };
  if (lead === "next") return { day: (today) => inNextWeek(today, index) };
  return { day: (today) => onOrAfter(lead === "this" ? today : today + 1, index), weekday: index };
}

function partOfDay([lead, part = ""]: Groups, around: Surroundings): When | null {
  const { before } = around;
  if (lead === undefined && !around.followsTime && !TIME.partLeads.has(before)) {
    const isLed = TIME.callWords.has(before) && (part.endsWith("m") || !around.after);
    if (TIME.partsLikeWords.has(part) && !isLed && !(part.startsWith("co") && looksLikeTime(around.after))) return null;
    if (TIME.partsLikeDescribers.has(part) && (before === "good" || !standsAlone(around))) return null;
  }
  const when = { partHour: Number(PART_HOURS.get(part)) };
  return lead === "this" || part === "tonight" ? { ...when, ...inDays(0) } : when;
}

/** Earlier rules win, so longer phrases come first. */
export const DAY_RULES: TimeRule[] = [
  {
    pattern: `yesterday|last (?:night|week|month|year|${WEEKDAY})|(?:${COUNT}) \\w+ ago`,
    read: () => ({ past: true }),
  },
  { pattern: "(?:the )?day after (?:tomorrow|next)", read: () => inDays(2) },
  {
    pattern: `(?:in )?(?:(${COUNT}) )?(weeks?|fortnight) (?:from |on |after |this |next )?(today|now|tomorrow|${WEEKDAY})`,
    read: ([count, unit, base = ""], { before }) => {
      if (before === "next" || before === "this") return null;
      const days = Math.floor(countOf(count) * (unit === "fortnight" ? 14 : 7));
      const index = indexIn(WEEKDAYS, base);
      return index < 0
        ? inDays(days + Number(base === "tomorrow"))
        : { day: (today) => onOrAfter(today + 1, index) + days };
    },
  },
  { pattern: "(today|tomorrow)( week)?", read: ([day, week]) => inDays(Number(day === "tomorrow") + (week ? 7 : 0)) },
  {
    pattern: `(${WEEKDAY}) after next`,
    read: ([name]) => ({ day: (today) => inNextWeek(today, indexIn(WEEKDAYS, name)) + 7 }),
  },
  { pattern: `(?:(this|next|the coming|this coming) )?(${WEEKDAY})( week(?! after))?`, read: weekday },
  {
    pattern: `before (tomorrow|${WEEKDAY})'s(?: [a-z]+)?`,
    read: ([name], around) => (name === "tomorrow" ? inDays(1) : weekday(["before", name], around)),
  },
  {
    pattern: "(t[hu])(?= \\d| [ap]m | $)",
    read: ([name], around) => (TIME.offsetLeads.has(around.before) ? weekday([undefined, name], around) : null),
  },
  { pattern: "(?:the )?week after next", read: () => inDays(14) },
  {
    pattern: `(?:the )?(${EDGE}) (?:of )?(?:the )?(this |next )?week`,
    read: ([edge, which]) => {
      const index = atEdge(edge, MONDAY, WEDNESDAY, FRIDAY);
      return which === "next "
        ? { day: (today) => inNextWeek(today, index), nextWeek: true }
        : { day: (today) => onOrAfter(today, index) };
    },
  },
  {
    pattern: "eow|this week|(?:by|before) the weekend|later in the week",
    read: () => ({ day: (today) => onOrAfter(today, FRIDAY) }),
  },
  { pattern: "fortnight", read: (_, around) => offset([undefined, "1", "fortnight"], around) },
  { pattern: "next week", read: () => ({ ...inDays(7), nextWeek: true }) },
  { pattern: "after the weekend", read: () => ({ day: (today) => onOrAfter(today + 1, MONDAY) }) },
  {
    pattern: "(?:(this|next|the) )?weekend",
    read: ([which], { before, after }) =>
      which || (TIME.callWords.has(before) && !after)
        ? {
            day: (today) =>
              which === "next" ? inNextWeek(today, SATURDAY) : Math.max(today, onOrAfter(today - 1, SATURDAY)),
          }
        : null,
  },
  {
    pattern: `(?:the )?(${EDGE}) (?:of )?(?:the )?(?:(this |next )?month|(${MONTH})(?! \\d))`,
    read: ([edge, which, month]) => ({
      day: (today) => {
        const ahead = month ? monthsUntil(today, indexIn(MONTHS, month)) : Number(which === "next ");
        const date = atEdge(edge, 1, 15, 31);
        const day = inMonthAhead(today, ahead, date);
        return day >= today ? day : month ? today : inMonthAhead(today, ahead + 1, date);
      },
    }),
  },
  { pattern: "eom|month end|month-end|this month", read: () => ({ day: (today) => inMonthAhead(today, 0, 31) }) },
  {
    pattern: "eoq|(?:the )?end of (?:the )?quarter",
    read: () => ({ day: (today) => inMonthAhead(today, monthsUntil(today, 11) % 3, 31) }),
  },
  { pattern: "eoy|year end|(?:the )?end of (?:the )?year", read: () => onDate("31 december") },
  { pattern: "next (month|year)", read: ([unit = ""]) => offsetBy(1, unit) },
  {
    pattern: `(in |within |after |give it )?(?:about |around |another |the next )?(${COUNT})(?:(?:-| - | or | to )\\d+)? ?((?:working|business) days?|days?|d|weeks?|wks?|w|fortnight|months?|mo|mths?|years?)(?:'s)?( time| from now)?`,
    read: offset,
  },
  {
    pattern: `(?:the )?(${DATE})(?: of |[ -])?(${MONTH}|feb|apr|jul|aug|sept?|oct|nov|dec)${YEAR}`,
    read: ([date = "", month = "", year], around) => namedDate(date, month, year, around),
  },
  {
    pattern: `(${MONTH}) (?:the )?(${DATE})(?! [ap]m )${YEAR}`,
    read: ([month = "", date = "", year], around) => namedDate(date, month, year, around),
  },
  {
    pattern: `(in |next )?(${MONTH})(?! \\d)`,
    read: ([lead, month = ""], around) =>
      standsAlone(around) &&
      (lead || ((around.before === "up" || around.before === "back") && !TIME.monthsLikeNames.has(month)))
        ? { day: (today) => inMonthAhead(today, monthsUntil(today, indexIn(MONTHS, month)) || 12, 1) }
        : null,
  },
  { pattern: "(20\\d\\d-\\d\\d-\\d\\d)", read: ([text = ""]) => onDate(text) },
  { pattern: "(\\d\\d?([/.-])\\d\\d?\\2(?:20)?\\d\\d)", read: ([text = ""]) => onDate(text.replace(/[.-]/g, "/")) },
  { pattern: "(\\d\\d?/\\d\\d?)", read: ([text = ""], around) => numericDate(text, around) },
  {
    pattern: `(the |w/?c )?(${ORDINAL})( of (?:the |this )?month| (?:of )?next month)?`,
    read: dayOfMonth,
  },
  {
    pattern: `(?:(this|in the|early|later this) )?(${PART})`,
    read: ([lead, part], around) => partOfDay([lead?.replace("later ", ""), part], around),
  },
  { pattern: "asap|later(?: on)?(?! than)|soon|right away|straight away|as soon as possible", read: () => ({}) },
];
