import { toLatinDigits } from "./digits";

/** Letters that keep their stroke or ligature when accents are stripped. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
  "’": "'",
  "‘": "'",
  "“": '"',
  "”": '"',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
/** With Hebrew's and Arabic's vowel points, which people leave out when they type. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u0655]/g;
export const INVISIBLES = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;

/** Text as search and sorting compare it: no case, accents, invisible marks or runs of spaces. */
export function foldText(text: string): string {
  return toLatinDigits(text.normalize("NFKD"))
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(INVISIBLES, "")
    .replace(UNPLAIN, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}
