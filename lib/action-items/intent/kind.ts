import { KIND } from "../lexicon/commands";
import { PHONES } from "../lexicon/nouns";
import { verbClassOf } from "../text/word-classes";
import { lineOf, plainAt, type Word } from "../text/words";
import type { ActionKind } from "../types";

/** "Try her mobile" and "try again" are calls; "try the new part" is not. */
function triesByPhone(words: Word[], verb: number): boolean {
  const object = words[verb + 1];
  if (plainAt(words, verb) !== "try") return false;
  if (!object || object.named || KIND.afterTry.has(object.plain)) return true;
  return (
    words.slice(verb + 1, verb + 4).some((word) => PHONES.has(word.plain) || word.plain === "again") ||
    (words.length === verb + 2 && !verbClassOf(object.plain))
  );
}

/** The kind of something that the writer is to do. */
export function kindAt(words: Word[], verb: number): ActionKind {
  const line = lineOf(words, verb, verb + 9);
  if (triesByPhone(words, verb) || KIND.calling.test(line)) return "callback";
  return KIND.chasing.test(line) ? "followup" : "todo";
}

/** The kind that a form such as "ringing" or "chased" gives to a line. */
export function kindOfForms(line: string): ActionKind {
  if (KIND.callingForms.test(line)) return "callback";
  return KIND.chasingForms.test(line) ? "followup" : "todo";
}
