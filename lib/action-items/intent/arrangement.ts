import { DETERMINERS, WRITER } from "../lexicon/grammar";
import { ARRANGEMENT, OWNER } from "../lexicon/promises";
import { ARRANGING_FORMS, SENDING_FORMS } from "../lexicon/verbs";
import { isPastForm } from "../text/word-classes";
import { lineOf, plainAt } from "../text/words";
import { kindOfForms } from "./kind";
import { subjectBefore, theirs } from "./owner";
import type { Intent, Phrase } from "./types";

/** Whether a word in "-ing" names a thing or a habit: "wants booking", "billing address". */
function isNoun({ words, lead }: Phrase, verb: number, followsSubject: boolean): boolean {
  if (verb > lead && ARRANGEMENT.notBefore.has(plainAt(words, verb - 1))) return true;
  if (words.slice(lead, verb).some(({ plain }) => isPastForm(plain) && plain !== "said")) return true;
  if (words.slice(verb + 1, verb + 3).some(({ plain }) => isPastForm(plain) || ARRANGEMENT.notAfter.has(plain)))
    return true;
  const hasObject = verb === lead ? verb + 1 < words.length : DETERMINERS.has(plainAt(words, verb + 1));
  return followsSubject && (verb - lead > 3 || (ARRANGEMENT.alsoNouns.has(plainAt(words, verb)) && !hasObject));
}

/** "She's sending it over" and "seeing him Tuesday". */
export function readArrangement(phrase: Phrase, verb: number): Intent | null {
  const { words, lead, timed, carry } = phrase;
  const plain = plainAt(words, verb);
  if (!SENDING_FORMS.has(plain) && !(timed && ARRANGING_FORMS.has(plain))) return null;
  const subjectAt = subjectBefore(words, verb);
  if (isNoun(phrase, verb, subjectAt === verb - 1)) return null;
  const isWriter =
    subjectAt < lead
      ? !OWNER.forWriter.test(lineOf(words, verb)) && carry !== "their subject" && !ARRANGEMENT.arriving.has(plain)
      : WRITER.has(plainAt(words, subjectAt));
  if (!isWriter) return { ...theirs(phrase, verb, subjectAt), titleLead: undefined };
  const kind = plain === "trying" ? "callback" : kindOfForms(`${plain} `);
  return { kind, owner: "me", verb, titleFrom: verb };
}
