import { DOUBTFUL_WEEKDAYS, MONTHS, OTHER_TIME_WORDS, PART_HOURS, WEEKDAYS } from "../lexicon/calendar";
import { IRREGULAR_PAST, NOT_PAST, PLAIN_VERBS, RARE_VERBS, STATEMENT_VERBS, TWO_WAY_VERBS } from "../lexicon/verbs";
import type { Word } from "./words";

const TIME_WORDS = new Set([
  ...WEEKDAYS,
  ...DOUBTFUL_WEEKDAYS,
  ...MONTHS,
  ...OTHER_TIME_WORDS,
  ...Object.keys(PART_HOURS),
]);

/** How surely a word is a verb when it opens a clause. */
export type VerbClass = "plain" | "two-way" | "rare";

export function verbClassOf(plain: string): VerbClass | null {
  if (PLAIN_VERBS.has(plain)) return "plain";
  if (TWO_WAY_VERBS.has(plain)) return "two-way";
  if (RARE_VERBS.has(plain)) return "rare";
  if (!plain.startsWith("re") || plain.length < 5) return null;
  const stem = plain.slice(plain.charAt(2) === "-" ? 3 : 2);
  return PLAIN_VERBS.has(stem) || TWO_WAY_VERBS.has(stem) || RARE_VERBS.has(stem) ? "plain" : null;
}

export function isPastForm(plain: string): boolean {
  return IRREGULAR_PAST.has(plain) || (plain.endsWith("ed") && !NOT_PAST.has(plain));
}

export function isStatementVerb(plain: string): boolean {
  return STATEMENT_VERBS.has(plain) || isPastForm(plain);
}

/** A rough test, for use before a clause's times have been read. */
export function looksLikeTime(plain: string): boolean {
  return (
    TIME_WORDS.has(plain) || (plain < ":" && /^\d[\d:./-]{0,9}(?:[ap]m?|ish|st|nd|rd|th|h|mins?|hrs?)?$/.test(plain))
  );
}

/** The word at an index, or "" past either end. */
export function plainAt(words: Word[], index: number): string {
  return words[index]?.plain ?? "";
}

/** A run of words as one line with a space after each, for patterns to match. */
export function lineOf(words: Word[], from = 0, to = words.length): string {
  let line = "";
  for (let at = Math.max(0, from); at < to && at < words.length; at++) line += `${plainAt(words, at)} `;
  return line;
}
