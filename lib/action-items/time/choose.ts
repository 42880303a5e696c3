import { CORRECTIONS, DETERMINERS } from "../lexicon/grammar";
import { APPOINTMENTS, EVENING_WORDS } from "../lexicon/nouns";
import { VISITING } from "../lexicon/verbs";
import { lineOf, plainAt } from "../text/word-classes";
import type { Word } from "../text/words";
import { inNextWeek } from "./calendar";
import type { Mention, When } from "./types";

/** Neighbouring time phrases with the small words that lead into them, such as "by Friday at 3". */
export interface TimePhrase extends Mention {
  /** The phrase is what the action is about, as in "call about Friday", and not when it is due. */
  isTopic: boolean;
  isDeadline: boolean;
  /** The word whose moment of writing the phrase counts from. */
  anchor: number;
}

const LEAD_IN =
  /(?:^| )((?:(?:no later than|not before|not until|on or before|some ?time|any ?time|due|by|on|at|before|after|around|approx|until|between|for|over(?= (?:the )?$)|early|late|just|ideally|maybe|say|w\/c|week of|at about|the) )+)$/;
const TRAILER = /^(?:sharp|at the latest|latest|or so|ish|on the dot|onwards|instead) /;
const BRIDGE =
  /^(?:(?:[,-]|at|on|by|around|about|before|after|between|from|the|of|say|early|just|sometime|anytime) )*$/;
const EMBEDDED_STATEMENT =
  /(?:^| )(?:is|are|was|were|has|had|because|starts|expires|ends|opens|closes|leaves|arrives|sent|since) /;
const RESCHEDULING = /(?:^| )(?:move|push|change|reschedule|rebook|switch|shift|extend|bring|postpone|moved) /;

/** "Tell her the van is due Monday" has no due time, but "ring when she is back Monday" has. */
const isInsideStatement = (lead: string) =>
  EMBEDDED_STATEMENT.test(lead) && !/(?:^| )(?:when|once|after|if|how|where|whether) /.test(lead);

const countWords = (text = "") => text.split(" ").length - 1;

/** Adds what `next` says and `first` does not. */
function complete(first: When, next: When): When {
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
  const after = plainAt(words, to);
  if (when.past) return true;
  if (/(?:by|before|than) /.test(lead)) return false;
  if (/^(?:since|of|not|every|last|dated|was)$/.test(before) && lead !== "at ") return true;
  if (before === "from" || before === "about") return !when.clock || APPOINTMENTS.has(after);
  if (before === "to") return RESCHEDULING.test(lineOf(words, 0, leadFrom));
  return (
    lead.endsWith("the ") || (lead === "" && DETERMINERS.has(before) && !/^(?:her|this|that|all|both)$/.test(before))
  );
}

export function groupMentions(words: Word[], mentions: Mention[]): TimePhrase[] {
  const phrases: TimePhrase[] = [];
  for (const mention of mentions) {
    const last = phrases[phrases.length - 1];
    const to = mention.to + countWords(TRAILER.exec(lineOf(words, mention.to, mention.to + 3))?.[0]);
    const gap = last && lineOf(words, last.to, mention.from);
    // In "Tuesday not Monday", the time ruled out belongs to the phrase and says nothing.
    if (last && !last.isTopic && /^not (?:on |at )?$/.test(gap ?? "")) {
      last.to = to;
      continue;
    }
    if (last && gap !== undefined) {
      const corrects =
        countWords(gap) < 8 &&
        words.slice(last.to, mention.from).some((word) => CORRECTIONS.has(word.plain)) &&
        /(?:no|wait|actually|sorry|mean|it|that|rather|correction|to) (?:, )?(?:at |on |by )?$/.test(gap);
      const opensDeadline = /by |before /.test(gap) && Boolean(last.when.day && mention.when.day);
      if (corrects || gap === "or " || (BRIDGE.test(gap) && !opensDeadline && !(last.isTopic && gap))) {
        if (mention.when.day && (corrects || !last.when.day)) last.anchor = mention.from;
        last.when = corrects ? { ...last.when, ...mention.when } : complete(last.when, mention.when);
        last.to = to;
        continue;
      }
    }
    const lead = LEAD_IN.exec(lineOf(words, Math.max(last?.to ?? 0, mention.from - 5), mention.from))?.[1];
    const isVisit = lead?.startsWith("by ") && VISITING.test(plainAt(words, mention.from - countWords(lead) - 1));
    const from = mention.from - countWords(lead) + Number(isVisit ?? false);
    phrases.push({
      when: mention.when,
      from,
      to,
      anchor: mention.from,
      isTopic: isTopic(words, mention, from),
      isDeadline: /(?:by|before|than|due) /.test(lineOf(words, from, mention.from + 1)),
    });
  }
  for (const phrase of phrases) {
    if (!phrase.isTopic && /^not \d{1,2} $/.test(lineOf(words, phrase.to, phrase.to + 2))) phrase.to += 2;
  }
  return phrases;
}

export const saysWhen = ({ day, clock, partHour, minutesAhead }: When): boolean =>
  Boolean(day ?? clock) || partHour !== undefined || minutesAhead !== undefined;

export interface DueWords {
  when: When;
  /** The offset of the word that the time counts from. */
  offset: number;
  phrases: TimePhrase[];
}

/** Picks the phrases that say when the action at `verb` is due. A time that belongs to something else is left. */
export function chooseDue(words: Word[], phrases: TimePhrase[], verb: number): DueWords | null {
  const usable = phrases.filter(
    (phrase) =>
      !phrase.isTopic &&
      saysWhen(phrase.when) &&
      (phrase.isDeadline || !isInsideStatement(lineOf(words, verb + 1, phrase.from))),
  );
  const own = usable.filter((phrase) => phrase.to > verb);
  const candidates = own.length > 0 ? own : usable;
  const isForEvent = (phrase: TimePhrase) => plainAt(words, phrase.from) === "for";
  const [first] = candidates;
  const purposeFollows = (phrase: TimePhrase) =>
    first && /(?:^| )(?:to|if|about|and) /.test(lineOf(words, first.to, phrase.from));
  const main =
    candidates.find(
      (phrase) => phrase.isDeadline && (phrase === first || (first && isForEvent(first)) || !purposeFollows(phrase)),
    ) ??
    candidates.find((phrase) => !isForEvent(phrase)) ??
    first;
  if (!main) return null;
  const rest = usable.find(
    (phrase) =>
      phrase !== main &&
      !isForEvent(phrase) &&
      main.when.minutesAhead === undefined &&
      (main.when.day
        ? !phrase.when.day && !main.when.clock && !purposeFollows(phrase)
        : !phrase.when.clock && !(phrase.from > main.from && / to /.test(` ${lineOf(words, main.to, phrase.from)}`))),
  );
  const when = rest ? complete(main.when, rest.when) : main.when;
  const evening =
    words.some((word) => EVENING_WORDS.has(word.plain)) ||
    (/(?:after|until) (?:7|8|9) /.test(lineOf(words, main.from, main.to)) && !when.day);
  return {
    when: { ...when, evening },
    offset: words[(rest?.when.day ? rest : main).anchor]?.start ?? 0,
    phrases: rest ? [main, rest] : [main],
  };
}
