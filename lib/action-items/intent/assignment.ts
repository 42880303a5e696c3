import { NEGATIONS, SUBJECT_PRONOUNS } from "../lexicon/grammar";
import { DELIVERABLES } from "../lexicon/nouns";
import { ASSIGNMENT } from "../lexicon/promises";
import { STATEMENT_VERBS } from "../lexicon/verbs";
import { isPastForm, mayBeVerb, verbClassOf } from "../text/word-classes";
import { hasAny, isNamed, plainAt, type Word } from "../text/words";
import { hasPredicate } from "./predicate";
import type { Marked, Phrase } from "./types";

/** "40 menus to print" names a job, where "parents to sign" names who is to do one. */
export function namesJob({ words, lead }: Phrase, { marker, verb, subject }: Marked): boolean {
  const head = words.slice(lead, marker);
  const first = plainAt(words, lead);
  const plain = plainAt(words, verb);
  const isThing = DELIVERABLES.has(subject) || (head.length <= 3 && /^\d+$/.test(first));
  if (!isThing || verb !== words.length - 1 || !verbClassOf(plain) || ASSIGNMENT.awaited.has(plain)) return false;
  return !hasPredicate(head, 0) && !isPastForm(first) && !hasAny(head, NEGATIONS);
}

/** "Jo to confirm": a bare subject, then a verb. */
export function isAssignment({ words, lead, timed }: Phrase, { marker, verb, subject }: Marked): boolean {
  const head = words.slice(lead, marker);
  const mayBeSubject = ({ plain, named }: Word) =>
    (named || ASSIGNMENT.subjectWords.has(plain) || /^(?:\w+'?s|\w{2})$/.test(plain) || mayBeVerb(plain)) &&
    (!STATEMENT_VERBS.has(plain) || (ASSIGNMENT.be.has(plain) && SUBJECT_PRONOUNS.has(subject)));
  if (head.length > 4 || !head.every(mayBeSubject) || ASSIGNMENT.notAssignees.has(subject)) return false;
  if (isPastForm(plainAt(words, lead)) || isPastForm(subject) || isNamed(words, verb)) return false;
  const plain = plainAt(words, verb);
  const verbClass = verbClassOf(plain);
  if (!verbClass || (verbClass === "rare" && !timed)) return false;
  return verb < words.length - 1 || verbClass === "plain" || ASSIGNMENT.completeAlone.has(plain);
}
