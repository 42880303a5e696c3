import { ADVERBS, DETERMINERS, OTHER_PEOPLE } from "../lexicon/grammar";
import { lineOf, plainAt } from "../text/word-classes";
import type { Word } from "../text/words";
import { kindAt } from "./kind";
import type { Intent, Phrase } from "./types";

export const FOR_WRITER = /^(?:\S+ ){1,4}?(?:me|us) /;

export function skipAdverbs(words: Word[], from: number, step: 1 | -1): number {
  let at = from;
  while (ADVERBS.has(plainAt(words, at)) || (step < 0 && /^(?:is|are|am|have|has|do|will)$/.test(plainAt(words, at))))
    at += step;
  return at;
}

export const mine = (words: Word[], verb: number): Intent => ({
  kind: kindAt(words, verb),
  owner: "me",
  verb,
  titleFrom: verb,
});

export function theirs({ words, lead }: Phrase, verb: number, subject: number): Intent {
  if (subject < lead) return { kind: "followup", owner: "them", verb, titleFrom: lead, titleLead: "They" };
  // Dictation can put a long preamble before the subject.
  const isFar = subject - lead > 4;
  const titleFrom = isFar ? subject - Number(DETERMINERS.has(plainAt(words, subject - 1))) : lead;
  return { kind: "followup", owner: "them", verb, titleFrom };
}

/** With no subject, "will call back" is the writer's unless the words around it say otherwise. */
export function isTheirsUnspoken({ words, carry }: Phrase, verb: number, subject: number): boolean {
  const line = lineOf(words, verb);
  if (
    FOR_WRITER.test(line) ||
    / (?:himself|herself|themselves) /.test(line) ||
    /^(?:(?:pay|settle)(?= $| [£$€]| in full)|revert|come back (?:with|to)|be in touch|speak (?:to|with) (?:his|her|their)) /.test(
      line,
    )
  )
    return true;
  if (
    kindAt(words, verb) === "followup" ||
    plainAt(words, verb) === "try" ||
    words
      .slice(verb + 1, verb + 4)
      .some((word) => OTHER_PEOPLE.has(word.plain) && (word.plain !== "them" || kindAt(words, verb) === "callback"))
  )
    return false;
  return (
    carry === "their subject" ||
    carry === "their promise" ||
    carry === "statement" ||
    plainAt(words, subject) === "says"
  );
}
