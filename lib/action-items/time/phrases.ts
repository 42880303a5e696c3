import { CORRECTIONS, DETERMINERS } from "../lexicon/grammar";
import { APPOINTMENTS } from "../lexicon/nouns";
import { DUE } from "../lexicon/time-cues";
import { VISITING } from "../lexicon/verbs";
import { countWords, hasAny, lineOf, plainAt, type Word } from "../text/words";
import { inNextWeek } from "./calendar";
import { findMentions } from "./mentions";
import type { Mention, When } from "./types";

/** Neighbouring time phrases with the small words that lead into them, such as "by Friday at 3". */
export interface TimePhrase extends Mention {
  /** The phrase is what the action is about, as in "call about Friday", and not when it is due. */
  isTopic: boolean;
  isDeadline: boolean;
  /** The word whose moment of writing the phrase counts from. */
  anchor: number;
}

const LONGEST_GAP = 8;

/** Adds what `next` says and `first` does not. */
export function complete(first: When, next: When): When {
  const merged = { ...next, ...first };
  if (next.dated && !first.dated) return { ...merged, day: next.day };
  const { weekday } = merged;
  return merged.nextWeek && weekday !== undefined && !merged.dated
    ? { ...merged, day: (today) => inNextWeek(today, weekday) }
    : merged;
}

function isTopic(words: Word[], { from, to, when }: Mention, leadFrom: number): boolean {
  const before = plainAt(words, leadFrom - 1);
  const lead = lineOf(words, leadFrom, from);
  if (when.past) return true;
  if (DUE.deadline.test(lead)) return false;
  if (DUE.topicLeads.has(before) && lead !== "at ") return true;
  if (before === "from" || before === "about") return !when.clock || APPOINTMENTS.has(plainAt(words, to));
  if (before === "to") return hasAny(words.slice(0, leadFrom), DUE.rescheduling);
  return lead.endsWith("the ") || (lead === "" && DETERMINERS.has(before) && !DUE.alsoPronouns.has(before));
}

/** Adds a mention to the phrase before it, if it completes or corrects that phrase. */
function extend(words: Word[], last: TimePhrase, { from, when }: Mention): boolean {
  const between = words.slice(last.to, from);
  if (between.length >= LONGEST_GAP) return false;
  const gap = lineOf(between);
  // In "Tuesday not Monday", the time ruled out belongs to the phrase and says nothing.
  if (!last.isTopic && DUE.ruledOut.test(gap)) return true;
  const corrects = hasAny(between, CORRECTIONS) && DUE.correction.test(gap);
  const opensDeadline = Boolean(last.when.day && when.day) && DUE.deadline.test(gap);
  const isBridged = between.every(({ plain }) => DUE.bridges.has(plain)) && !opensDeadline && !(last.isTopic && gap);
  if (!corrects && !isBridged && gap !== "or ") return false;
  if (when.day && (corrects || !last.when.day)) last.anchor = from;
  last.when = corrects ? { ...last.when, ...when } : complete(last.when, when);
  return true;
}

function begin(words: Word[], mention: Mention, earliest: number): TimePhrase {
  const lead = DUE.leadIn.exec(lineOf(words, Math.max(earliest, mention.from - 5), mention.from))?.[0].trimStart();
  const leadFrom = mention.from - countWords(lead);
  const from = lead?.startsWith("by ") && VISITING.has(plainAt(words, leadFrom - 1)) ? leadFrom + 1 : leadFrom;
  const opening = lineOf(words, from, mention.from + 1);
  const isDeadline = DUE.deadline.test(opening) || opening.includes("due ");
  return { ...mention, from, anchor: mention.from, isTopic: isTopic(words, mention, from), isDeadline };
}

export function findTimePhrases(words: Word[]): TimePhrase[] {
  const phrases: TimePhrase[] = [];
  for (const mention of findMentions(words)) {
    const last = phrases[phrases.length - 1];
    const to = mention.to + countWords(DUE.trailer.exec(lineOf(words, mention.to, mention.to + 3))?.[0]);
    if (last && extend(words, last, mention)) last.to = to;
    else phrases.push({ ...begin(words, mention, last?.to ?? 0), to });
  }
  for (const phrase of phrases) {
    if (!phrase.isTopic && /^not \d{1,2} $/.test(lineOf(words, phrase.to, phrase.to + 2))) phrase.to += 2;
  }
  return phrases;
}

export function without(words: Word[], phrases: Mention[]): Word[] {
  return words.filter((_, at) => !phrases.some(({ from, to }) => at >= from && at < to));
}
