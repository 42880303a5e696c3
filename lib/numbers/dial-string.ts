import { toLatinDigits } from "@/lib/text/digits";
import { INVISIBLES } from "@/lib/text/fold";

import { toKeys } from "./letters";

/** A SIP or email address. Its digits are not a phone number. */
export const INTERNET_ADDRESS = /^[^\s@]+@[^\s@]+$/;

const KEYPAD_ONLY = /^[\d+*#,;]*$/;
/** Digits with the marks that group them. A spaced slash after a long run parts two numbers. */
const RUN = /(?:[*#]+|\+[ (]*)?\d(?:(?:[*#]\+?|[ ().-]{0,4}|\/|(?<!\d[\d ().-]{6}) \/ )\d|[*#])*/g;
const EXTENSION = /^[ ,;(-]*(?:extension|extn?|x|p|w|#)[ .:=#]*(\d+#?)/i;
const PAUSED_DIGITS = /^ ?[,;][ ,;]*[\d*#][\d*#,; -]*(?![\d*#,; :-]*[a-z])/i;
const JOINED_LETTERS = /^[.-]?[a-z][a-z\d]*(?:[.-][a-z\d]+)*/i;
const SPACED_CAPITALS = /^\)?(?:[ .-][A-Z][A-Z\d]*\b)+/;
/** "3pm", "10:30" or "(24 hours)" straight after a number. */
const TRAILING_TIME = / \d{1,2}(?::\d\d|(?:\.\d\d)? ?[ap]m\b)| \(\d{1,2}(?: ?[a-z]|\/\d\))/gi;
const NORTH_AMERICAN_LENGTH = 11;

const keypadMarks = (text: string) => text.replace(/[^\d+*#,;]/g, "");

function tidy(input: string): string {
  return toLatinDigits(input.normalize("NFKC"))
    .replace(INVISIBLES, "")
    .replace(/%(2[0389bc]|3b)/gi, decodeURIComponent)
    .replace(/;(?:phone-context|isub)=[^;\s]*/gi, "")
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, "-")
    .replace(/[^\S\n]+/g, " ")
    .replace(/((?:\+|\b00) ?\d{1,3}\)?[ .-]?)\(0\)/, "$1")
    .replace(/(\d{3}) #(?=\d)/, "$1 x")
    .replace(TRAILING_TIME, "\n");
}

/** Letters are part of a number only where its digits fall short without them, as in 1-800-FLOWERS. */
function withLetters(dialled: string, rest: string): string | undefined {
  const digits = dialled.replace("+", "");
  if (!/^\d{3,7}$/.test(digits)) return undefined;
  const isLocalNumber = digits.length === 7 && !digits.startsWith("1");
  const joined = JOINED_LETTERS.exec(rest)?.[0];
  const letters = joined ?? SPACED_CAPITALS.exec(rest)?.[0];
  if (!letters || isLocalNumber) return undefined;
  const spelt = digits + toKeys(letters);
  if (spelt.length < (joined ? 7 : 10)) return undefined;
  // An American word may run past the number's end, and the network ignores the rest.
  const kept = /^1[2-9]/.test(spelt) ? spelt.slice(0, NORTH_AMERICAN_LENGTH) : spelt;
  return dialled.startsWith("+") ? `+${kept}` : kept;
}

function readRun(run: string, rest: string): { number: string; after: string } {
  const dialled = keypadMarks(run);
  const extension = EXTENSION.exec(rest)?.[1];
  if (extension) return { number: dialled, after: `,${extension}` };
  const spelt = withLetters(dialled, rest);
  if (spelt) return { number: spelt, after: "" };
  return { number: dialled, after: keypadMarks(PAUSED_DIGITS.exec(rest)?.[0] ?? "") };
}

/**
 * What the keypad would hold for a typed, pasted or stored number: digits, `+`, `*`, `#`, pauses and waits.
 * Among words it takes the first full number, or else the longest run of digits. An extension follows a pause.
 */
export function toDialString(input: string): string {
  if (KEYPAD_ONLY.test(input)) return input;
  if (INTERNET_ADDRESS.test(input.trim())) return "";
  const text = tidy(input);
  let best = { number: "", after: "" };
  for (const { 0: run, index } of text.matchAll(RUN)) {
    const found = readRun(run, text.slice(index + run.length, index + run.length + 80));
    if (found.number.length > best.number.length) best = found;
    if (best.number.length >= 10) break;
  }
  return best.number + best.after;
}
