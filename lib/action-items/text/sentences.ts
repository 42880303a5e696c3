import { WORD } from "../lexicon/cuts";
import { ABBREVIATIONS, SOFT_ABBREVIATIONS, WEB_ENDINGS } from "../lexicon/spellings";
import type { Clause } from "../types";
import { isStatementVerb, verbClassOf } from "./word-classes";

const STOP = /[\n•◦▪●‣·;…]|[.!?]+(?!\w{1,20}=)|(?:^| )\(?\d\)(?= )/g;
const LIST_MARK = /^\s*(?:[-*>–—]+\s*|\(?\d{1,2}[.)]\s*(?=[a-z])|[a-e]\)\s+|\[ ?\]\s*)?/i;

/** Tells "J. Okoro" from "plan B. Send it". */
function isSurname(word: string | undefined): boolean {
  return word !== undefined && !verbClassOf(word) && !isStatementVerb(word) && !WORD.notSurnames.has(word);
}

function endsSentence(text: string, at: number): boolean {
  const before = /[\w.@/]*$/.exec(text.slice(Math.max(0, at - 12), at))?.[0] ?? "";
  const after = text.slice(at + 1, at + 24);
  const word = before.toLowerCase();
  if (ABBREVIATIONS.has(word)) return false;
  if (/^\w/.test(after))
    return (
      /^\w*[a-z]{2}$/.test(word) &&
      /^[a-z]{2,}(?![\w.]*@)/i.test(after) &&
      !WEB_ENDINGS.has(after.toLowerCase().replace(/\W[^]*/, ""))
    );
  if (/^[A-Z]$/.test(before)) return !isSurname(/^ ([A-Z][a-z]+)/.exec(after)?.[1]?.toLowerCase());
  return (
    !SOFT_ABBREVIATIONS.has(word) ||
    !(word.endsWith(".m") ? /^ ?(?:[a-z,]|[A-Z]{2,3}\b|\w+day)/ : /^ ?[\d,]/).test(after)
  );
}

/** Lines, bullets and sentences, without their list marks and closing punctuation. */
export function splitSentences(text: string): Clause[] {
  const sentences: Clause[] = [];
  let from = 0;
  const close = (to: number) => {
    const raw = text.slice(from, to);
    const skipped = LIST_MARK.exec(raw)?.[0].length ?? 0;
    const body = raw.slice(skipped).trimEnd();
    if (body && !/^\d{1,2}$/.test(body)) sentences.push({ text: body, start: from + skipped });
  };
  for (const stop of text.matchAll(STOP)) {
    if (stop[0] === "." && !endsSentence(text, stop.index)) continue;
    close(stop.index);
    from = stop.index + stop[0].length;
  }
  close(text.length);
  return sentences;
}
