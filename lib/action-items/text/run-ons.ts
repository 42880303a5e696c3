import { CUT } from "../lexicon/cuts";
import {
  ADVERBS,
  ARTICLES,
  CONDITIONS,
  DESCRIBERS,
  DETERMINERS,
  HELPING_VERBS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OTHER_PEOPLE,
  PARTICLES,
  PREPOSITIONS,
  STATES,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from "../lexicon/grammar";
import { DELIVERABLES } from "../lexicon/nouns";
import { CALL_OR_RING, STATEMENT_TAKERS, STATEMENT_VERBS } from "../lexicon/verbs";
import { isPastForm, isPause, looksLikeTime, verbClassOf } from "./word-classes";
import { isNamed, lineOf, plainAt, TICK, type Word } from "./words";

/** The word before, looking past adverbs, so that "will also send" stays whole. */
function wordBefore(words: Word[], at: number, from: number): number {
  let before = at - 1;
  while (before >= from && ADVERBS.has(plainAt(words, before))) before--;
  return before;
}

/** Whether a verb after the word at `at` belongs to it. Fewer words can hold on to a `sure` command. */
function governsVerb(words: Word[], at: number, sure: boolean): boolean {
  const plain = plainAt(words, at);
  const before = plainAt(words, at - 1);
  if (OBJECT_PRONOUNS.has(plain)) return plain === "you" || CUT.governorsOfPronoun.has(before);
  if (PARTICLES.has(plain)) return !sure && (PREPOSITIONS.has(plain) || (plain === "back" && before === "on"));
  if (!sure && ARTICLES.has(before) && verbClassOf(plain)) return true;
  if (plain === "am") return !looksLikeTime(before);
  if (plain === TICK) return words[at]?.shown !== "✅";
  return CUT.governors.has(plain) || plain.endsWith("'s") || (DESCRIBERS.has(plain) && !(sure && STATES.has(plain)));
}

/** A verb that opens its piece, or follows "to" or "will", and so takes the next word for its own. */
export function isLeadingVerb(words: Word[], at: number, from: number): boolean {
  const before = plainAt(words, at - 1);
  return verbClassOf(plainAt(words, at)) !== null && (at === from || before === "to" || HELPING_VERBS.has(before));
}

/** For a verb that is no sure command, the words on either side decide. */
function readsAsNewCommand(words: Word[], at: number, beforeAt: number, from: number): boolean {
  const verb = plainAt(words, at);
  const next = plainAt(words, at + 1);
  if (!next || CUT.notAfterCommand.has(next) || isPause(words, at + 1)) return false;
  const verbClass = verbClassOf(verb);
  const before = plainAt(words, beforeAt);
  const earlier = plainAt(words, beforeAt - 1);
  const hasObject = (DETERMINERS.has(next) && !CUT.weakDeterminers.has(next)) || OBJECT_PRONOUNS.has(next);
  const afterTime = looksLikeTime(before) && !/^\d+$/.test(before) && (earlier === "this" || !DETERMINERS.has(earlier));
  if (verbClass === "rare") return hasObject && afterTime;
  const afterThought = afterTime || isPastForm(before) || STATES.has(before) || CUT.failedCall.has(before);
  if (at - from < 3 && !afterThought) return false;
  if (hasObject || (afterTime && verbClass === "plain")) return true;
  if (PREPOSITIONS.has(next) && !PARTICLES.has(next) && !CALL_OR_RING.has(verb)) return false;
  if (afterTime) return true;
  if (CALL_OR_RING.has(verb)) return !CUT.afterCallAsNoun.has(next) && !isPastForm(next);
  const opensWithVerb = verbClassOf(plainAt(words, from)) !== null;
  if (verbClass === "two-way")
    return CUT.usuallyVerbs.has(verb) && !isPastForm(next) && (!opensWithVerb || isNamed(words, at + 1));
  const hasPluralSubject = /[^s]s$/.test(before) && STATEMENT_TAKERS.has(earlier);
  return (!opensWithVerb && !hasPluralSubject) || DELIVERABLES.has(next) || DELIVERABLES.has(before);
}

/** A command that begins with no punctuation before it, as in "bad signal call him back". */
export function startsCommand(words: Word[], at: number, from: number): boolean {
  const verb = plainAt(words, at);
  if (!verbClassOf(verb)) return false;
  const beforeAt = wordBefore(words, at, from);
  const before = plainAt(words, beforeAt);
  const next = plainAt(words, at + 1);
  const ahead = lineOf(words, at, at + 3);
  const sure = CUT.sureCommands.test(ahead);
  if (beforeAt < from || governsVerb(words, beforeAt, sure) || CUT.correction.test(ahead)) return false;
  if (isNamed(words, at) && !OTHER_PEOPLE.has(next) && !DETERMINERS.has(next) && next !== "back") return false;
  if (isLeadingVerb(words, beforeAt, from) && !PARTICLES.has(before) && !isPastForm(before) && before !== "answer")
    return false;
  if (!sure) return readsAsNewCommand(words, at, beforeAt, from);
  if (verb !== "follow") return true;
  // In "book knee follow up" and "a routine follow up" it is a noun.
  const isObject = at - from < 4 && verbClassOf(plainAt(words, from)) && !looksLikeTime(before);
  return !isObject && !ARTICLES.has(plainAt(words, beforeAt - 1));
}

/** "Need to", "will ring" and the like, with no subject. */
function startsOwnPlan(words: Word[], at: number, from: number): boolean {
  const beforeAt = wordBefore(words, at, from);
  if (beforeAt < from || governsVerb(words, beforeAt, true)) return false;
  const plain = plainAt(words, at);
  const before = plainAt(words, at - 1);
  const ahead = lineOf(words, at, at + 3);
  if (plain === "will") return CUT.ownWill.test(ahead) && (looksLikeTime(before) || CUT.failedCall.has(before));
  return CUT.obligations.test(ahead) && (plain !== "must" || looksLikeTime(before) || at - from > 2);
}

/** A statement that begins with no punctuation before it, as in "send it today she will sign". */
export function startsStatement(words: Word[], at: number, from: number): boolean {
  const plain = plainAt(words, at);
  const before = plainAt(words, at - 1);
  const next = plainAt(words, at + 1);
  const isEmbedded = () =>
    STATEMENT_TAKERS.has(before) || SUBORDINATORS.has(before) || CUT.telling.has(plainAt(words, at - 2));
  if (SUBJECT_PRONOUNS.has(plain) || (plain === "it" && next === "is"))
    return !isEmbedded() && !HELPING_VERBS.has(before) && next !== "mean";
  if (DETERMINERS.has(plain) && CUT.newSubject.test(lineOf(words, at, at + 5))) {
    const isObject = governsVerb(words, at - 1, false) || verbClassOf(before) || OBJECT_PRONOUNS.has(before);
    return at - from > 2 && !isObject && !isEmbedded();
  }
  if (CUT.opensOwnPlan.has(plain)) return startsOwnPlan(words, at, from);
  if (!looksLikeTime(before)) return false;
  if (plain === "if" && NEGATIONS.has(next))
    return words.slice(at + 2, at + 9).some((word) => verbClassOf(word.plain) === "plain");
  const mayBeSubject =
    !looksLikeTime(plain) &&
    ![PREPOSITIONS, SUBORDINATORS, CONDITIONS, STATEMENT_VERBS].some((list) => list.has(plain));
  return mayBeSubject && !/^\d+$/.test(before) && at - from > 1 && CUT.nameAndWill.test(lineOf(words, at, at + 5));
}
