import { TITLE } from "./lexicon/links";
import { VISITING } from "./lexicon/verbs";
import { countWords, lineOf, plainAt, type Word } from "./text/words";

const LONGEST_TITLE = 120;

function withoutLooseEnd(words: Word[]): Word[] {
  let end = words.length - countWords(TITLE.reportedEnd.exec(lineOf(words, words.length - 3))?.[0]);
  for (; end > 0; end--) {
    const plain = plainAt(words, end - 1);
    const isVisit = plain === "by" && VISITING.has(plainAt(words, end - 2));
    if (isVisit || TITLE.keptAtEnd.has(plain) || !TITLE.looseEnds.has(plain)) break;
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
