import { DOUBTFUL_WEEKDAYS, MONTHS, OTHER_TIME_WORDS, PART_HOURS, WEEKDAYS } from "../lexicon/calendar";
import { CUT } from "../lexicon/cuts";
import { CORRECTIONS, NEVER_VERBS } from "../lexicon/grammar";
import { IRREGULAR_PAST, NOT_PAST, PLAIN_VERBS, RARE_VERBS, STATEMENT_VERBS, TWO_WAY_VERBS } from "../lexicon/verbs";
import { wordSet } from "../lexicon/word-list";
import { PAUSE, plainAt, type Word } from "./words";

const TIME_WORDS = wordSet("", WEEKDAYS, DOUBTFUL_WEEKDAYS, MONTHS, OTHER_TIME_WORDS, PART_HOURS.keys());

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

/** Whether a word can be a verb that no list knows, such as "regrout". */
export function mayBeVerb(plain: string): boolean {
  if (!/^[a-z][a-z-]{2,}$/.test(plain) || /(?:ing|ly|[^s]s|tion|ment|ness)$/.test(plain)) return false;
  return !isStatementVerb(plain) && !looksLikeTime(plain) && !NEVER_VERBS.has(plain);
}

export function isPause(words: Word[], at: number): boolean {
  const plain = plainAt(words, at);
  if (plain !== "-" && plain !== PAUSE && plain !== ":") return false;
  const before = plainAt(words, at - 1);
  const next = plainAt(words, at + 1);
  // A range, "2 - 4", and a correction, "no, 4", stay whole.
  if (plain === "-") return !(/^\d/.test(next) && /^[\d:.]+(?:[ap]m)?$/.test(before));
  if (CORRECTIONS.has(before) && /^\d[\d:.]*$/.test(next)) return false;
  return plain === PAUSE || !CUT.beforeColon.has(before);
}
