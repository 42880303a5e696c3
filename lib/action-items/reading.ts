import { createCache } from "./cache";
import { readCommand } from "./intent/command";
import { readCommitment } from "./intent/commitment";
import { readImplied } from "./intent/implied";
import type { Carry, Intent, Phrase } from "./intent/types";
import {
  ADVERBS,
  CONDITIONS,
  CORRECTIONS,
  DETERMINERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OPENERS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  TIME_PADDING,
  WRITER,
} from "./lexicon/grammar";
import { PURPOSE_VERBS, STATEMENT_VERBS } from "./lexicon/verbs";
import { isPastForm, isStatementVerb, lineOf, plainAt } from "./text/word-classes";
import { readWords, TICK, type Word } from "./text/words";
import { chooseDue, groupMentions, saysWhen, type DueWords, type TimePhrase } from "./time/choose";
import { findMentions } from "./time/mentions";
import { writeTitle } from "./title";
import type { ActionKind, ActionOwner } from "./types";

export interface Action {
  kind: ActionKind;
  owner: ActionOwner;
  title: string;
  implied: boolean;
  faint: boolean;
  /** The words that say what it concerns. "Send it over" has none. */
  topic: string[];
  /** After "call Jo and", it would say what the call is for. */
  mayBePurpose: boolean;
  /** It would do so after a comma too: "call the office, ask for Jo". */
  isPurpose: boolean;
  /** Its object is "it" or "me", so after "and" it finishes the action before. */
  isSequel: boolean;
  /** It only stands for the action before: "do it today". */
  standsIn: boolean;
  /** It is due "then", at a time that the clause before gave. */
  looksBack: boolean;
}

/** What a clause with no action does for its neighbours. */
export type Role = "time" | "correction" | "condition" | "withdrawal" | "fragment" | "statement";

/** All that can be told from a clause's words alone, so it can be cached. */
export interface Reading {
  action: Action | null;
  role: Role;
  /** It could close a list that the clause before began: "fittings and flux by Friday". */
  isListEnd: boolean;
  due: Pick<DueWords, "when" | "offset"> | null;
  /** What it lends to a piece joined on by "and", and to one that follows a pause. */
  lends: { and: Carry; pause: Carry };
}

const WITHDRAWAL =
  /^(?:(?:actually|no|oh|ok|wait|,) )*(?:done|sorted|already done|now done|all done|did it|scratch that|never mind|nvm|cancel that|forget (?:it|that)|no need|not needed|do not bother|no longer needed|✓) $/;
const WAITING = /^(?:(?:i|we) )?(?:will )?(?:(?:give|leave) (?:it|him|her|them)|wait|hold off)(?: until)? $/;
const PREAMBLE =
  /^(?:in the meantime|first of all|after that|by the way|as well|at some point|to do :|action (?:items? )?:|one more thing|1 more thing|note to self|if (?:so|not|needed)|double(?= check )) /;

function leadOf(words: Word[]): number {
  let lead = 0;
  for (;;) {
    const plain = plainAt(words, lead);
    const skipped =
      OPENERS.has(plain) || ADVERBS.has(plain)
        ? 1
        : (PREAMBLE.exec(lineOf(words, lead, lead + 4))?.[0].split(" ").length ?? 1) - 1;
    if (skipped === 0) return lead;
    lead += skipped;
  }
}

function without(words: Word[], phrases: TimePhrase[]): Word[] {
  return words.filter((_, at) => !phrases.some((phrase) => at >= phrase.from && at < phrase.to));
}

function roleOf({ words, lead }: Phrase, hasTime: boolean): Role {
  if (WITHDRAWAL.test(lineOf(words)) && !hasTime) return "withdrawal";
  const isPadding = (word: Word) => TIME_PADDING.has(word.plain) || CORRECTIONS.has(word.plain);
  if (
    words.some((word) => CORRECTIONS.has(word.plain)) &&
    words.every((word) => isPadding(word) || /^[\d:.]+$/.test(word.plain))
  )
    return "correction";
  if (hasTime && (words.every(isPadding) || WAITING.test(lineOf(words, lead, lead + 6)))) return "time";
  if (CONDITIONS.has(plainAt(words, lead)) || /^(?:as soon as|in case) /.test(lineOf(words, lead, lead + 3)))
    return "condition";
  return words.some(({ plain }) => isStatementVerb(plain) || SUBJECT_PRONOUNS.has(plain) || NEGATIONS.has(plain))
    ? "statement"
    : "fragment";
}

function lendingOf({ words, lead }: Phrase, intent: Intent | null): Reading["lends"] {
  if (intent)
    return intent.owner === "them" && !intent.implied
      ? { and: "their promise", pause: "their subject" }
      : { and: "nothing", pause: "nothing" };
  const line = lineOf(words, lead, lead + 8);
  const first = plainAt(words, lead);
  if (/(?:^| )(?:told|advised|asked|showed) (?:\S+ ){0,2}to /.test(line)) return { and: "statement", pause: "nothing" };
  if (isPastForm(first) || (WRITER.has(first) && isPastForm(plainAt(words, lead + 1))))
    return { and: "past", pause: "past" };
  const isAboutThem = /^(?:he|she|they) /.test(line);
  const governsVerbs =
    /(?:^| )(?:to|will|would|can|do not|might|usually|always) \w+ /.test(line) &&
    !/^(?:spoke|talk)/.test(line) &&
    !/(?:went|gone|straight) to /.test(line);
  const isThinking =
    /(?:checking|thinking|talking|speaking|looking|discussing|needs to|has to|wants to (?:think|check|talk|discuss)|says|said|reckons) /.test(
      line,
    );
  return {
    and:
      governsVerbs || /^(?:they|we) (?!are|have)\w+ /.test(line)
        ? "statement"
        : isAboutThem || STATEMENT_VERBS.has(plainAt(words, lead + 1))
          ? "their subject"
          : "nothing",
    pause: isThinking && !WRITER.has(first) ? "their subject" : "nothing",
  };
}

function actionOf(text: string, { words }: Phrase, intent: Intent, titleWords: Word[]): Action {
  const verb = plainAt(words, intent.verb);
  const rest = words.slice(intent.implied ? intent.titleFrom : intent.verb + 1);
  const condition = rest.findIndex((word) => CONDITIONS.has(word.plain));
  const object = condition < 0 ? rest : rest.slice(0, condition);
  const isSmall = (plain: string) =>
    [DETERMINERS, OBJECT_PRONOUNS, PARTICLES, PREPOSITIONS, ADVERBS].some((list) => list.has(plain));
  const title = writeTitle(text, titleWords, intent.titleLead);
  return {
    kind: intent.kind,
    owner: intent.owner,
    title: /^(?:(?:Try|Call|Ring|Phone)(?: after(?: that|wards)?| that day| at that time| me(?: back)?)?|)$/.test(title)
      ? "Call back"
      : title,
    implied: intent.implied ?? false,
    faint: intent.faint ?? false,
    topic: object
      .map((word) => word.plain)
      .filter((plain) => plain !== verb || intent.implied)
      .filter((plain) => !isSmall(plain)),
    mayBePurpose: PURPOSE_VERBS.has(verb),
    isPurpose: /^ask (?:for|about|if|whether) /.test(lineOf(words, intent.verb, intent.verb + 2)),
    isSequel:
      (!/^(?:head|go|come)$/.test(verb) &&
        object.every((word) => isSmall(word.plain) && !/^(?:him|her)$/.test(word.plain))) ||
      /^(?:\S+ (?:back to )?(?:it|me|us)|(?:send|post|email|drop|get|return) them) /.test(
        lineOf(words, intent.verb, intent.verb + 4),
      ),
    standsIn: /^(?:do|action) (?:it|this|that) $/.test(lineOf(words, intent.verb, intent.verb + 3)),
    looksBack:
      /(?:^| )(?:then|that day|after that|(?:call|ring|phone|try|back|him|her) after|at that time) (?:$|to |about |and |for )/.test(
        lineOf(words, intent.verb),
      ),
  };
}

function read(text: string, carry: Carry): Reading {
  const all = readWords(text);
  const phrases = groupMentions(all, findMentions(all));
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
  const role = roleOf(phrase, phrase.timed);
  const mayAct = (role === "statement" || role === "fragment") && !all.some((word) => word.plain === TICK);
  const intent = mayAct ? (readCommand(phrase) ?? readCommitment(phrase) ?? readImplied(phrase)) : null;
  const verb = intent && words[intent.verb];
  const due = chooseDue(all, phrases, verb ? all.indexOf(verb) : all.length);
  const isListEnd = phrase.hasDeadline || words.some((word) => word.plain === "and");
  if (!intent) return { action: null, role, isListEnd, due, lends: lendingOf(phrase, null) };

  const firstInTitle = words[intent.titleFrom];
  const dropped = times.filter((time) => due?.phrases.includes(time) || !saysWhen(time.when));
  const kept = without(all, dropped);
  const titleWords = firstInTitle ? kept.slice(kept.indexOf(firstInTitle)) : [];
  return { action: actionOf(text, phrase, intent, titleWords), role, isListEnd, due, lends: lendingOf(phrase, intent) };
}

const readings = createCache<Reading>();

/** Takes text that has been through `foldCharacters`. */
export function readClause(text: string, carry: Carry): Reading {
  return readings(`${carry}:${text}`, () => read(text, carry));
}
