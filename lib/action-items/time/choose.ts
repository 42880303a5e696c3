import { EVENING_WORDS } from "../lexicon/nouns";
import { DUE } from "../lexicon/time-cues";
import { hasAny, lineOf, plainAt, type Word } from "../text/words";
import { complete, type TimePhrase } from "./phrases";
import type { When } from "./types";

export const saysWhen = ({ day, clock, partHour, minutesAhead }: When): boolean =>
  Boolean(day ?? clock) || partHour !== undefined || minutesAhead !== undefined;

export interface DueWords {
  when: When;
  /** The offset of the word that the time counts from. */
  offset: number;
  phrases: TimePhrase[];
}

/** "Tell her the van is due Monday" has no due time, but "ring when she is back Monday" has. */
const isInsideStatement = (lead: Word[]) => hasAny(lead, DUE.statementVerbs) && !hasAny(lead, DUE.conditions);

/** Picks the phrases that say when the action at `verb` is due. A time that belongs to something else is left. */
export function chooseDue(words: Word[], phrases: TimePhrase[], verb: number): DueWords | null {
  const usable = phrases.filter(
    ({ isTopic, isDeadline, when, from }) =>
      !isTopic && saysWhen(when) && (isDeadline || !isInsideStatement(words.slice(verb + 1, from))),
  );
  const own = usable.filter(({ to }) => to > verb);
  const candidates = own.length > 0 ? own : usable;
  const [first] = candidates;
  if (!first) return null;
  const isForEvent = ({ from }: TimePhrase) => plainAt(words, from) === "for";
  const isInPurpose = ({ from }: TimePhrase) => hasAny(words.slice(first.to, from), DUE.purposes);
  const main =
    candidates.find((phrase) => phrase.isDeadline && (isForEvent(first) || !isInPurpose(phrase))) ??
    candidates.find((phrase) => !isForEvent(phrase)) ??
    first;
  // A day and a clock time may stand apart: "tomorrow ring Jo at 3".
  const completesMain = (phrase: TimePhrase) =>
    main.when.day
      ? !phrase.when.day && !main.when.clock && !isInPurpose(phrase)
      : !phrase.when.clock && !words.slice(main.to, phrase.from).some(({ plain }) => plain === "to");
  const others = main.when.minutesAhead === undefined ? usable.filter((phrase) => phrase !== main) : [];
  const rest = others.find((phrase) => !isForEvent(phrase) && completesMain(phrase));
  const when = rest ? complete(main.when, rest.when) : main.when;
  const evening =
    hasAny(words, EVENING_WORDS) || (!when.day && DUE.eveningHours.test(lineOf(words, main.from, main.to)));
  return {
    when: { ...when, evening },
    offset: words[(rest?.when.day ? rest : main).anchor]?.start ?? 0,
    phrases: rest ? [main, rest] : [main],
  };
}
