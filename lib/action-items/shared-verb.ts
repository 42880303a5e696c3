import type { Action } from "./intent/action";
import { DETERMINERS, NEVER_VERBS, PARTICLES, PREPOSITIONS, SMALL_WORDS } from "./lexicon/grammar";
import { LINK } from "./lexicon/links";
import type { Joint } from "./text/pieces";
import { verbClassOf } from "./text/word-classes";
import { hasAny, isNamed, plainAt, readWords, type Word } from "./text/words";
import { findTimePhrases, without } from "./time/phrases";
import { writeTitle } from "./title";

/** The words of a piece that names only a person or a thing, and perhaps what about: "Sam at 4 re the roof". */
function bareObject(piece: string): Word[] | null {
  const all = readWords(piece);
  const words = without(all, findTimePhrases(all));
  const topic = words.findIndex(({ plain }) => plain === "about");
  const object = topic < 0 ? words : words.slice(0, topic);
  const nouns = object.filter(({ plain, named }) => !named && !SMALL_WORDS.has(plain));
  const isShort = object.length > 0 && nouns.length <= (hasAny(object, DETERMINERS) ? 2 : 1);
  return isShort && !hasAny(all, LINK.notObjects) ? words : null;
}

/** Which words of a title the new object stands in for. */
function slotFor(title: Word[], object: Word[], isTheirs: boolean): [from: number, to: number] | null {
  const first = plainAt(object, 0);
  const end = title.length;
  if (first === "again") return [end, end];
  const repeated = title.findIndex(({ plain }) => plain === first && PREPOSITIONS.has(plain));
  if (PREPOSITIONS.has(first)) return repeated > 0 ? [repeated, end] : null;
  const isName = (word: Word, at: number) => word.named && (at > 0 || (isTheirs && !NEVER_VERBS.has(word.plain)));
  const name = isNamed(object, 0) ? title.findIndex(isName) : -1;
  if (name >= 0) {
    let to = name;
    while (isNamed(title, to)) to++;
    // "Give Jo a ring" keeps its end, but "call Jo about the roof" does not.
    return [name, object.every(({ named }) => named) && !PREPOSITIONS.has(plainAt(title, to)) ? to : end];
  }
  let from = 1 + (isTheirs ? title.findIndex(({ plain }) => verbClassOf(plain)) : 0);
  while (PARTICLES.has(plainAt(title, from)) || PREPOSITIONS.has(plainAt(title, from))) from++;
  return from > 0 && from < end ? [from, end] : null;
}

/** The second title in "call Jo at 3 and Sam at 4". After a mere comma, only a name may follow a name. */
export function withSharedVerb({ title, kind, owner }: Action, piece: string, joint: Joint): string | null {
  const object = bareObject(piece);
  if (!object || (kind === "callback" && hasAny(object.slice(0, 2), LINK.notCalled))) return null;
  const words = readWords(title);
  const slot = slotFor(words, object, owner === "them");
  if (!slot) return null;
  const [from, to] = slot;
  const isParallel = plainAt(object, 0) === "again" || (isNamed(words, from) && isNamed(object, 0));
  if (joint !== "and" && !isParallel) return null;
  const start = writeTitle(piece, object, title.slice(0, words[from]?.start).trim());
  return writeTitle(title, words.slice(to), start);
}
