import { createCache } from "./cache";
import { actionOf, type Action } from "./intent/action";
import { readCommand } from "./intent/command";
import { readCommitment } from "./intent/commitment";
import { withoutBan } from "./intent/deferral";
import { readImplied } from "./intent/implied";
import { dayOfferedBy, isQuoted, lendingOf, roleOf, type Lending, type Role } from "./intent/role";
import type { Carry, Phrase } from "./intent/types";
import { ADVERBS, OPENERS } from "./lexicon/grammar";
import { LINK } from "./lexicon/links";
import { countWords, lineOf, plainAt, readWords, TICK, type Word } from "./text/words";
import { chooseDue, saysWhen, type DueWords } from "./time/choose";
import { findTimePhrases, without } from "./time/phrases";
import { writeTitle } from "./title";
import type { ActionKind } from "./types";

export type Timing = Pick<DueWords, "when" | "offset">;

/** All that can be told from a clause's words alone, so it can be cached. */
export interface Reading {
  action: Action | null;
  role: Role;
  /** It could close a list that the clause before began: "fittings and flux by Friday". */
  isListEnd: boolean;
  /** The kind of action that may take its day: a call after "back Monday", or a to-do after "due Monday". */
  offersDayTo: ActionKind | null;
  /** It is worded as a ban: "don't call until Monday". */
  isDeferred: boolean;
  due: Timing | null;
  lends: Lending;
}

function leadOf(words: Word[], at = 0): number {
  const plain = plainAt(words, at);
  const skipped =
    OPENERS.has(plain) || ADVERBS.has(plain) ? 1 : countWords(LINK.preambles.exec(lineOf(words, at, at + 4))?.[0]);
  return skipped ? leadOf(words, at + skipped) : at;
}

function read(text: string, carry: Carry): Reading {
  const typed = readWords(text);
  const all = withoutBan(typed) ?? typed;
  const phrases = findTimePhrases(all);
  const times = phrases.filter((phrase) => !phrase.isTopic);
  const words = without(all, times);
  const phrase: Phrase = {
    words,
    lead: leadOf(words),
    timed: times.some(({ when }) => saysWhen(when)),
    hasDeadline: times.some(({ isDeadline }) => isDeadline),
    isDue: times.some(({ from }) => plainAt(all, from) === "due"),
    mentionsPast: phrases.some(({ when }) => when.past),
    carry,
  };
  const role = roleOf(phrase);
  const mayAct = (role === "statement" || role === "fragment") && !all.some((word) => word.plain === TICK);
  const intent =
    mayAct && !isQuoted(phrase) ? (readCommand(phrase) ?? readCommitment(phrase) ?? readImplied(phrase)) : null;
  const verb = intent && words[intent.verb];
  const due = chooseDue(all, phrases, verb ? all.indexOf(verb) : all.length);
  const isListEnd = phrase.hasDeadline || words.some((word) => word.plain === "and");
  const offersDayTo = due && (!intent || intent.implied) ? dayOfferedBy(all.slice(0, due.phrases[0]?.anchor)) : null;
  const lends = lendingOf(phrase, intent);
  const reading = { action: null, role, isListEnd, offersDayTo, isDeferred: all !== typed, due, lends };
  if (!intent) return reading;

  const firstInTitle = words[intent.titleFrom];
  const dropped = times.filter((time) => due?.phrases.includes(time) || !saysWhen(time.when));
  const kept = without(all, dropped);
  const title = writeTitle(text, firstInTitle ? kept.slice(kept.indexOf(firstInTitle)) : [], intent.titleLead);
  return { ...reading, action: actionOf(words, intent, title) };
}

const readings = createCache<Reading>();

/** Takes text that has been through `foldCharacters`. */
export function readClause(text: string, carry: Carry): Reading {
  return readings(`${carry}:${text}`, () => read(text, carry));
}
