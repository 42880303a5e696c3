import { DETERMINERS, WRITER } from "../lexicon/grammar";
import { ARRANGING_FORMS, SENDING_FORMS } from "../lexicon/verbs";
import { isPastForm, lineOf, plainAt } from "../text/word-classes";
import { FOR_WRITER, skipAdverbs, theirs } from "./owner";
import type { Intent, Phrase } from "./types";

/** "She's sending it over" and "seeing him Tuesday". */
export function readArrangement(phrase: Phrase, verb: number): Intent | null {
  const { words, lead, timed } = phrase;
  const plain = plainAt(words, verb);
  if (!SENDING_FORMS.has(plain) && !(timed && ARRANGING_FORMS.has(plain))) return null;
  const subjectAt = skipAdverbs(words, verb - 1, -1);
  const head = lineOf(words, lead, verb);
  if (
    /(?:^| )(?:was|were|been|not|no|keeps?|kept|needs?|wants?|requires?|for|about|of|from|by|after|before|without|stop|always|trouble|problems?|likes?|prefers?|the|a) $/.test(
      head,
    )
  )
    return null;
  if (verb - lead > 3 && subjectAt === verb - 1) return null;
  if (
    words.slice(lead, verb).some((word) => isPastForm(word.plain) && word.plain !== "said") ||
    words
      .slice(verb + 1, verb + 3)
      .some((word) => isPastForm(word.plain) || /^(?:is|was|address|list)$/.test(word.plain))
  )
    return null;
  if (
    /^(?:meeting|fitting|booking|filing|shipping|signing|wiring)$/.test(plain) &&
    subjectAt === verb - 1 &&
    !(head === "" ? verb + 1 < words.length : DETERMINERS.has(plainAt(words, verb + 1)))
  )
    return null;
  const isWriter =
    subjectAt < lead
      ? !FOR_WRITER.test(lineOf(words, verb)) &&
        phrase.carry !== "their subject" &&
        !/^(?:coming|arriving)$/.test(plain)
      : WRITER.has(plainAt(words, subjectAt));
  if (!isWriter) return { ...theirs(phrase, verb, subjectAt), titleLead: undefined };
  const kind = /^(?:calling|ringing|phoning|trying)$/.test(plain)
    ? "callback"
    : /^(?:chasing|following)$/.test(plain)
      ? "followup"
      : "todo";
  return { kind, owner: "me", verb, titleFrom: verb };
}
