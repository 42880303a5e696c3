import { least } from "@/lib/least";
import { foldText } from "@/lib/text/fold";

import type { SearchTerms } from "./terms";

const LEAD = 24;
const TAIL = 140;

/** Folding changes a text's length, so the match's place in the original is found by halving. */
function locate(words: string, { text, digits }: SearchTerms): [start: number, end: number] {
  const holdsText = (start: number, end: number) => foldText(words.slice(start, end)).includes(text);
  if (holdsText(0, words.length)) {
    const end = least(words.length, (length) => holdsText(0, length));
    const accents = /^\p{M}*/u.exec(words.slice(end))?.[0] ?? "";
    return [end - least(end, (length) => holdsText(end - length, end)), end + accents.length];
  }
  const number = digits && new RegExp([...digits].join("[ ().-]*")).exec(words);
  return number ? [number.index, number.index + number[0].length] : [0, 0];
}

/** The match as it was written, with a few words before it. With no match in the words, it is their start. */
export function snippetOf(words: string, terms: SearchTerms) {
  const [start, end] = locate(words, terms);
  const lead = words.slice(Math.max(0, start - LEAD), start);
  return {
    before: start > LEAD ? `…${lead.replace(/^\S* |^[\udc00-\udfff]/, "")}` : lead,
    match: words.slice(start, end),
    after: words.slice(end, end + TAIL),
  };
}
