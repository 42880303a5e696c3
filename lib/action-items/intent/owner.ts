import { ADVERBS, DETERMINERS, OTHER_PEOPLE, WRITER } from "../lexicon/grammar";
import { OWNER, PROMISE } from "../lexicon/promises";
import { lineOf, plainAt, type Word } from "../text/words";
import { kindAt } from "./kind";
import type { Intent, Marked, Phrase } from "./types";

export const THEIRS = { kind: "followup", owner: "them" } as const;

/** Looks back past "is", "also" and the like. */
export function subjectBefore(words: Word[], verb: number): number {
  let at = verb - 1;
  while (ADVERBS.has(plainAt(words, at)) || PROMISE.auxiliaries.has(plainAt(words, at))) at--;
  return at;
}

export function mine(words: Word[], verb: number): Intent {
  return { kind: kindAt(words, verb), owner: "me", verb, titleFrom: verb };
}

export function theirs({ words, lead }: Phrase, verb: number, subject: number): Intent {
  if (subject < lead) return { ...THEIRS, verb, titleFrom: lead, titleLead: "They" };
  // Dictation can put a long preamble before the subject.
  const isFar = subject - lead > 4;
  return { ...THEIRS, verb, titleFrom: isFar ? subject - Number(DETERMINERS.has(plainAt(words, subject - 1))) : lead };
}

/** With no subject, "will call back" is the writer's unless the words around it say otherwise. */
export function isWriters({ words, carry }: Phrase, { force, marker, verb, subjectAt, subject }: Marked): boolean {
  if (WRITER.has(subject) || (force === "assignment" && subject === "me")) return true;
  if (subject && !OWNER.noSubject.has(subject)) return false;
  if (force === "duty")
    return !plainAt(words, marker).endsWith("s") && !OWNER.expected.test(lineOf(words, marker, marker + 2));
  const line = lineOf(words, verb);
  if (OWNER.forWriter.test(line) || OWNER.theirs.test(line)) return false;
  const kind = kindAt(words, verb);
  const isPerson = ({ plain }: Word) => OTHER_PEOPLE.has(plain) && (plain !== "them" || kind === "callback");
  if (kind === "followup" || plainAt(words, verb) === "try" || words.slice(verb + 1, verb + 4).some(isPerson))
    return true;
  return !carry.startsWith("their") && carry !== "statement" && plainAt(words, subjectAt) !== "says";
}
