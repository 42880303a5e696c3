import { WORD } from "../lexicon/cuts";
import { PREPOSITIONS } from "../lexicon/grammar";
import { DELIVERABLES } from "../lexicon/nouns";
import { SHORT_NAMES, SPOKEN_TENS } from "../lexicon/spellings";
import { PLAIN_VERBS } from "../lexicon/verbs";
import { meaningsOf } from "../lexicon/word-list";
import { foldCharacters } from "./fold";
import { gluedAt, ordinal, spellingOf } from "./spelling";

export interface Word {
  /** Lower case, with shorthand and contractions opened up and spoken numbers as digits. */
  plain: string;
  /** What a title shows. It is empty for the second half of a contraction. */
  shown: string;
  start: number;
  end: number;
  /** Written like a name: a capital, then lower case. */
  named: boolean;
}

/** Stands for any pause: a comma, a dash, an arrow or an emoji. */
export const PAUSE = ",";
/** Stands for a tick, which marks a thing as done. */
export const TICK = "✓";

const LETTERS = "a-zA-Z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff";
const TOKEN = new RegExp(
  `https?://\\S*[\\w/]|[wW]/(?= )|\\[[xX]\\]|[£$€#]?[${LETTERS}]+(?:(?:['/:.@&_-]|,(?=\\d{3}\\b))[${LETTERS}]+)*%?|[-=]*>|[,:&+@~|—→/-]|[\\u2600-\\u27bf]|[\\ud83c-\\ud83e][\\udc00-\\udfff]`,
  "g",
);
const SYMBOLS = meaningsOf({ ":": ":", "-": "-", [TICK]: "[x] ✓ ✔ ✅ ☑" });
const IS_WORD = new RegExp(`^[£$€#&+@~${LETTERS}]`);

/** The word at an index, or "" past either end. */
export const plainAt = (words: Word[], index: number) => words[index]?.plain ?? "";

export const isNamed = (words: Word[], index: number) => words[index]?.named === true;

/** A run of words as one line with a space after each, for phrases to match. */
export function lineOf(words: Word[], from = 0, to = words.length): string {
  let line = "";
  for (let at = Math.max(0, from); at < to && at < words.length; at++) line += `${plainAt(words, at)} `;
  return line;
}

export const countWords = (line = "") => line.split(" ").length - 1;

export const hasAny = (words: Word[], list: ReadonlySet<string>) => words.some(({ plain }) => list.has(plain));

/** "9am PT" is Pacific time and no patient, "ask HR" names no hour, and "call Eve" no evening. */
function onlyLooksShort(typed: string, before: string): boolean {
  if (/^pt$/i.test(typed)) return /^(?:[\d:.]+(?:[ap]m?)?|[ap]m|noon)$/.test(before);
  if (/^hr$/i.test(typed)) return !/^\d/.test(before) && !WORD.beforeHour.has(before);
  return SHORT_NAMES.has(typed) && !before.endsWith("day") && !WORD.beforeEvening.has(before);
}

function addWord(words: Word[], typed: string, start: number): void {
  const lower = typed.toLowerCase();
  const end = start + typed.length;
  const named = lower !== typed && typed !== typed.toUpperCase();
  const spelling = spellingOf(lower);
  if (spelling && !onlyLooksShort(typed, plainAt(words, words.length - 1))) {
    spelling.words.forEach((plain, at) => {
      words.push({ plain, shown: spelling.spellOut ? plain : at === 0 ? typed : "", start, end, named: false });
    });
    return;
  }
  if (/^[a-z]+$/.test(lower)) return void words.push({ plain: lower, shown: typed, start, end, named });
  const cut = typed.length < 30 ? gluedAt(lower) : 0;
  if (cut) {
    addWord(words, typed.slice(0, cut), start);
    const separator = /^[@/:-]/.exec(typed.slice(cut))?.[0] ?? "";
    if (separator === "@" || separator === ":") addWord(words, separator, start + cut);
    if (separator === "/")
      words.push({ plain: "or", shown: "/", start: start + cut, end: start + cut + 1, named: false });
    return addWord(words, typed.slice(cut + separator.length), start + cut + separator.length);
  }
  words.push({ plain: IS_WORD.test(lower) ? lower : (SYMBOLS.get(lower) ?? PAUSE), shown: typed, start, end, named });
}

/** "Twenty five" and "twenty-first" become one number. */
function joinSpokenNumber(words: Word[], text: string): void {
  const [tens, unit] = words.slice(-2);
  if (!tens || !unit || !SPOKEN_TENS.has(tens.shown.toLowerCase()) || !/^[1-9](?:st|nd|rd|th)?$/.test(unit.plain))
    return;
  const sum = Number(tens.plain) + parseInt(unit.plain, 10);
  const plain = unit.plain.length > 1 ? ordinal(sum) : String(sum);
  words.splice(-2, 2, { ...tens, plain, shown: text.slice(tens.start, unit.end), end: unit.end });
}

/** What a word stands for among its neighbours, if not itself: "ask Will", "Jo 2 confirm", "+2d", "quote -> Jo". */
function meantAs(words: Word[], at: number): string | null {
  const { plain, shown, named, end } = words[at] as Word;
  if (!named && shown !== "2" && plain !== "and" && plain !== PAUSE) return null;
  const before = plainAt(words, at - 1);
  const next = plainAt(words, at + 1);
  if (named && WORD.namesLikeVerbs.has(plain))
    return WORD.afterName.has(next) || (plain === "will" && WORD.beforeName.has(before)) ? "someone" : null;
  if (shown === "2")
    return PLAIN_VERBS.has(next) && before && !PREPOSITIONS.has(before) && !/day$|^to[mn]|^[\d,]/.test(before)
      ? "to"
      : null;
  if (plain === "and")
    return words[at + 1]?.start === end && WORD.offset.test(lineOf(words, at + 1, at + 3)) ? "in" : null;
  if (plain !== PAUSE || !/^(?:-+>|→)$/.test(shown) || !isNamed(words, at + 1)) return null;
  return DELIVERABLES.has(before) || /^[A-Z]{2,4}$/.test(words[at - 1]?.shown ?? "") ? "to" : null;
}

/** Takes text that has been through `foldCharacters`. */
export function readWords(text: string): Word[] {
  const words: Word[] = [];
  TOKEN.lastIndex = 0;
  for (let token = TOKEN.exec(text); token; token = TOKEN.exec(text)) {
    addWord(words, token[0], token.index);
    if (plainAt(words, words.length - 1) < ":") joinSpokenNumber(words, text);
  }
  return words.map((word, at) => {
    const plain = meantAs(words, at);
    return plain ? { ...word, plain, shown: word.named ? word.shown : plain } : word;
  });
}

export const wordsOf = (typed: string) => readWords(foldCharacters(typed));
