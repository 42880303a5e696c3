import { SHORT_NAMES, SPOKEN_TENS } from "../lexicon/spellings";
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
const SYMBOLS: Record<string, string> = {
  ":": ":",
  "-": "-",
  "[x]": TICK,
  "✓": TICK,
  "✔": TICK,
  "✅": TICK,
  "☑": TICK,
};
const IS_WORD = new RegExp(`^[£$€#&+@~${LETTERS}]`);

/** "9am PT" is Pacific time and no patient, "ask HR" names no hour, and "call Eve" no evening. */
function onlyLooksShort(typed: string, before: string): boolean {
  if (/^pt$/i.test(typed)) return /^(?:[\d:.]+(?:[ap]m?)?|[ap]m|noon)$/.test(before);
  if (/^hr$/i.test(typed)) return !/^(?:\d.*|an?|half|the|next|per)$/.test(before);
  return SHORT_NAMES.has(typed) && !/day$|^(?:this|tomorrow)$/.test(before);
}

function addWord(words: Word[], typed: string, start: number): void {
  const lower = typed.toLowerCase();
  const end = start + typed.length;
  const named = lower !== typed && typed !== typed.toUpperCase();
  const spelling = spellingOf(lower);
  if (spelling && !onlyLooksShort(typed, words[words.length - 1]?.plain ?? "")) {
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
  words.push({ plain: IS_WORD.test(lower) ? lower : (SYMBOLS[lower] ?? PAUSE), shown: typed, start, end, named });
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

/** "Will" and "Chase" are people in "Will to send it" and "ask Will". */
function isFirstName(words: Word[], at: number): boolean {
  if (!/^(?:will|chase)$/.test(words[at]?.plain ?? "")) return false;
  return (
    /^(?:to|will|is|was|has|said|says|from|needs|wants|called|rang)$/.test(words[at + 1]?.plain ?? "") ||
    (/^(?:to|with|for|from|ask|call|ring|tell|email|text)$/.test(words[at - 1]?.plain ?? "") &&
      words[at]?.plain === "will")
  );
}

/** Takes text that has been through `foldCharacters`. */
export function readWords(text: string): Word[] {
  const words: Word[] = [];
  TOKEN.lastIndex = 0;
  for (let token = TOKEN.exec(text); token; token = TOKEN.exec(text)) {
    addWord(words, token[0], token.index);
    if ((words[words.length - 1]?.plain ?? "") < ":") joinSpokenNumber(words, text);
  }
  return words.map((word, at) => (word.named && isFirstName(words, at) ? { ...word, plain: "someone" } : word));
}
