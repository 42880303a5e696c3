import { formatIncompletePhoneNumber } from "libphonenumber-js/min";

import { Refusal } from "@/lib/failure";
import { countryOf, toDialString } from "@/lib/numbers/engine";

/** Room for a conference line with its codes. */
const MAX_ENTRY_LENGTH = 64;
/** Only the start of a long paste is searched for a number. */
const PASTE_SEARCHED = 2000;
const TOO_LONG = `A number can have at most ${MAX_ENTRY_LENGTH} digits.`;

const HELD_MARKS: Record<string, string> = { 0: "+", "*": ",", "#": ";" };

function withinLimit(digits: string): string {
  if (digits.length > MAX_ENTRY_LENGTH) throw new Refusal(TOO_LONG);
  return digits;
}

export const withKey = (digits: string, key: string) => withinLimit(digits + key);

export const fromText = (text: string) => withinLimit(toDialString(text.slice(0, PASTE_SEARCHED)));

export function fromPaste(text: string): string {
  const digits = fromText(text);
  if (!/\d/.test(digits)) throw new Refusal("There is no phone number to paste. Copy one first.");
  return digits;
}

/** The entry after a hardware keyboard or the system's own Paste has changed `shown` into `edited`. */
export function afterEdit(digits: string, shown: string, edited: string): string {
  if (edited === shown.slice(0, -1)) return digits.slice(0, -1);
  const added = edited.startsWith(shown) ? edited.slice(shown.length) : null;
  if (added?.length === 1) return withKey(digits, toDialString(added));
  return added ? fromPaste(added) : fromText(edited);
}

export type Hold = { type: string } | { speedDial: number } | "voicemail";

/** Voicemail and speed dial need an empty entry, so that a slow thumb in mid-number calls nobody. */
export function holdOf(key: string, digits: string): Hold {
  const mark = HELD_MARKS[key];
  if (mark) return { type: digits === "" && mark !== "+" ? key : mark };
  if (digits !== "") return { type: key };
  return key === "1" ? "voicemail" : { speedDial: Number(key) };
}

/** Groups the digits as they are typed, and never adds or drops one. */
export function formatEntry(digits: string, region: string | undefined): string {
  const [, number = "", rest = ""] = /^(\+?\d{4,})([,;].*)?$/.exec(digits) ?? [];
  if (number === "") return digits;
  const grouped = formatIncompletePhoneNumber(number, countryOf(region));
  return grouped.replace(/[^\d+]/g, "") === number ? grouped + rest : digits;
}
