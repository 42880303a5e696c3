import { PREDICATE } from "../lexicon/commands";
import { DETERMINERS, PARTICLES, PREPOSITIONS, STATES } from "../lexicon/grammar";
import { STATEMENT_TAKERS, STATEMENT_VERBS } from "../lexicon/verbs";
import { isPastForm, looksLikeTime, verbClassOf } from "../text/word-classes";
import { isNamed, plainAt, type Word } from "../text/words";

/** Whether the word at `at` is a verb or a state that finishes a statement. */
function isPredicate(words: Word[], at: number, subject: number): boolean {
  const plain = plainAt(words, at);
  const next = plainAt(words, at + 1);
  if (STATEMENT_VERBS.has(plain)) return !(PREDICATE.alsoNouns.has(plain) && (!next || PREPOSITIONS.has(next)));
  const isNear = at - subject <= 2 || PREDICATE.durations.has(plainAt(words, at - 1));
  const isOutcome = isPastForm(plain)
    ? !PREDICATE.stillOpen.has(plain)
    : isNear && STATES.has(plain) && !PREDICATE.weakStates.has(plain);
  return isOutcome && (!next || /^[\d£$€]/.test(next) || PREDICATE.followers.has(next) || looksLikeTime(next));
}

/** Whether the words from `subject` go on to say something about it, as in "order 4432 arrived". */
export function hasPredicate(words: Word[], subject: number): boolean {
  for (let at = subject + 1; at < words.length; at++) {
    const plain = plainAt(words, at);
    const before = plainAt(words, at - 1);
    const next = plainAt(words, at + 1);
    if (PREDICATE.ends.has(plain) || STATEMENT_TAKERS.has(before) || (plain === "to" && verbClassOf(next)))
      return false;
    if (plain === "going" && next === "to") return true;
    // Past an object, what follows a preposition describes something else: "update file with details given".
    if (PREPOSITIONS.has(plain) && !/\d/.test(before) && !PREPOSITIONS.has(plainAt(words, subject + 1))) return false;
    if (isNamed(words, at) || DETERMINERS.has(before) || PREPOSITIONS.has(before)) continue;
    if (isPredicate(words, at, subject)) return true;
    if (plain === "too" || ((plain === "not" || plain === "still") && (at === subject + 1 || PARTICLES.has(before))))
      return next !== "" && !looksLikeTime(next);
  }
  return false;
}
