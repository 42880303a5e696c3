import { CUT } from "../lexicon/cuts";
import { CORRECTIONS, NEGATIONS, OTHER_PARTY, SUBJECT_PRONOUNS, TIME_PADDING, WRITER } from "../lexicon/grammar";
import { LINK } from "../lexicon/links";
import { STATEMENT_VERBS } from "../lexicon/verbs";
import { isPastForm, isStatementVerb } from "../text/word-classes";
import { hasAny, lineOf, plainAt, type Word } from "../text/words";
import type { ActionKind } from "../types";
import type { Carry, Intent, Phrase } from "./types";

/** What a clause with no action does for its neighbours. */
export type Role = "time" | "correction" | "condition" | "withdrawal" | "report" | "fragment" | "statement";

/** What a clause lends to a piece joined on by "and", and to one that follows a pause. */
export type Lending = Record<"and" | "pause", Carry>;

export function roleOf({ words, lead, timed }: Phrase): Role {
  const opening = timed ? "" : lineOf(words, 0, 9);
  if (LINK.withdrawal.test(opening)) return "withdrawal";
  if (LINK.report.test(opening)) return "report";
  const isPadding = ({ plain }: Word) => TIME_PADDING.has(plain) || CORRECTIONS.has(plain);
  if (hasAny(words, CORRECTIONS) && words.every((word) => isPadding(word) || /^[\d:.]+$/.test(word.plain)))
    return "correction";
  const line = lineOf(words, lead, lead + 6);
  if (timed && (words.every(isPadding) || LINK.waiting.test(line))) return "time";
  if (LINK.conditions.test(line)) return "condition";
  return words.some(({ plain }) => isStatementVerb(plain) || SUBJECT_PRONOUNS.has(plain) || NEGATIONS.has(plain))
    ? "statement"
    : "fragment";
}

/** Advice that was given, or a recording's words, are no orders for the writer. */
export function isQuoted({ words, lead, timed, carry }: Phrase): boolean {
  if (timed) return false;
  const line = lineOf(words, lead, lead + 6);
  return (
    LINK.quotation.test(line) || (carry === "quotation" && !LINK.ownPlan.test(line) && !CUT.sureCommands.test(line))
  );
}

export function lendingOf(phrase: Phrase, intent: Intent | null): Lending {
  const { words, lead } = phrase;
  if (intent?.owner === "them" && !intent.implied) return { and: "their promise", pause: "their subject" };
  if (intent) return { and: "nothing", pause: "nothing" };
  if (isQuoted(phrase)) return { and: "quotation", pause: "quotation" };
  const line = lineOf(words, lead, lead + 8);
  const first = plainAt(words, lead);
  const second = plainAt(words, lead + 1);
  if (LINK.advice.test(line)) return { and: "statement", pause: "nothing" };
  if (isPastForm(WRITER.has(first) ? second : first)) return { and: "past", pause: "past" };
  const pause = !WRITER.has(first) && LINK.thinking.test(line) ? "their subject" : "nothing";
  if ((LINK.governsVerbs.test(line) && !LINK.governsNone.test(line)) || LINK.habit.test(line))
    return { and: "statement", pause };
  return { and: OTHER_PARTY.has(first) || STATEMENT_VERBS.has(second) ? "their subject" : "nothing", pause };
}

/** Takes the words before a clause's day. */
export function dayOfferedBy(lead: Word[]): ActionKind | null {
  const line = lineOf(lead);
  if (LINK.awayUntil.test(line)) return "callback";
  if (lead.some(({ plain }) => NEGATIONS.has(plain) || isPastForm(plain) || plain === "was")) return null;
  if (LINK.reachable.test(line)) return "callback";
  return LINK.fallsDue.test(line) ? "todo" : null;
}
