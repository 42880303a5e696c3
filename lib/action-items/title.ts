import { CONNECTORS, PREPOSITIONS } from "./lexicon/grammar";
import { VISITING } from "./lexicon/verbs";
import { lineOf } from "./text/word-classes";
import type { Word } from "./text/words";

const LONGEST_TITLE = 120;
const LOOSE_END = /^(?:[,:-]|please|thanks|or|the|ok|too|though|as well|urgent|urgently|then)$/;
const KEPT_AT_END = /^(?:in|on|off|over|through|around|before|after)$/;
const REPORTED_END = /^[,-] (?:he|she|they) (?:said|says?|reckons?) $/;

function withoutLooseEnd(words: Word[]): Word[] {
  const reported = REPORTED_END.test(lineOf(words, words.length - 3));
  let end = words.length - (reported ? 3 : 0);
  for (; end > 0; end--) {
    const plain = words[end - 1]?.plain ?? "";
    if (plain === "by" && VISITING.test(words[end - 2]?.plain ?? "")) break;
    if (!LOOSE_END.test(plain) && !CONNECTORS.has(plain) && !(PREPOSITIONS.has(plain) && !KEPT_AT_END.test(plain)))
      break;
  }
  return words.slice(0, end);
}

function shorten(title: string): string {
  if (title.length <= LONGEST_TITLE) return title;
  const cut = title.slice(0, LONGEST_TITLE - 1);
  return `${cut.replace(/\s+\S{0,30}$/, "").replace(/[\ud800-\udbff]$/, "")}…`;
}

/** Sets the words out as they were typed in `text`, with shorthand spelt out and no shouting. */
export function writeTitle(text: string, words: Word[], lead = ""): string {
  const isShouted = !/[a-z]/.test(text);
  let title = lead;
  let previous: Word | undefined;
  for (const word of withoutLooseEnd(words)) {
    if (!word.shown || /^[\u2600-\u27bf\ud800-\udfff]/.test(word.shown)) continue;
    const gap = previous && previous.start !== word.start ? text.slice(previous.end, word.start) : " ";
    const wasShorthand = previous !== undefined && previous.end - previous.start !== previous.shown.length;
    const isOnlyPunctuation =
      /^[ ()"“”'.-]{0,3}$/.test(gap) && !(gap === "" && (wasShorthand || word.end - word.start !== word.shown.length));
    const shown = isShouted && !/\d/.test(word.shown) ? word.shown.toLowerCase() : word.shown;
    title += (isOnlyPunctuation ? gap : word.plain === "," ? "" : " ") + (shown === "i" ? "I" : shown);
    previous = word;
  }
  title = title.replace(/\s+/g, " ").trim();
  if (title.lastIndexOf("(") > title.lastIndexOf(")")) title += ")";
  if (title.split('"').length % 2 === 0) title += '"';
  return shorten(title.charAt(0).toUpperCase() + title.slice(1));
}
