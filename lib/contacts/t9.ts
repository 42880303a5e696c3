import type { Contact } from "@/drizzle/schema";
import { least } from "@/lib/least";
import { keyFragments } from "@/lib/numbers/engine";
import { toKeys } from "@/lib/numbers/letters";
import { foldText } from "@/lib/text/fold";
import { wordsIn } from "@/lib/text/words";

import type { Party } from "./party";
import { phoneHolding } from "./phones";

type KeypadEntry = Pick<Contact, "id" | "name" | "photoUri" | "phones" | "nameKeys" | "numberForms">;

/** A contact, with the number that was matched, or else their first. */
export interface KeypadMatch extends Party {
  number: string;
  contactId: string;
  name: string;
  photoUri: string | null;
  label: string | null;
}

const MAX_MATCHES = 20;
const MAX_WORDS = 8;

/** "Mara Quill" is spelt by MARAQUILL, QUILL and MQ. "O'Neil" is spelt by ONEIL and NEIL. */
export function nameKeysOf(name: string): string {
  const folded = foldText(name);
  const keysOfParts = (parts: string[]) => parts.map(toKeys).filter(Boolean).slice(0, MAX_WORDS);
  const words = keysOfParts(wordsIn(folded));
  const initials = [words, keysOfParts(folded.split(" "))].map((parts) => parts.map((part) => part[0]).join(""));
  const spellings = new Set([...words.map((_, index) => words.slice(index).join("")), ...initials]);
  return [...spellings].map((keys) => ` ${keys}`).join("");
}

/** Gives the first few entries whose line holds a text. One native search of all the lines is far faster than a loop. */
function finderOver(entries: readonly KeypadEntry[], lineOf: (entry: KeypadEntry) => string) {
  const lines = entries.map(lineOf);
  const text = lines.join("");
  let length = 0;
  const ends = lines.map((line) => (length += line.length));
  return (part: string): KeypadEntry[] => {
    const found: KeypadEntry[] = [];
    for (let at = text.indexOf(part); at >= 0 && found.length < MAX_MATCHES;) {
      const line = least(ends.length, (index) => ends[index]! > at);
      found.push(entries[line]!);
      at = text.indexOf(part, ends[line]);
    }
    return found;
  };
}

export function indexForKeypad(directory: readonly KeypadEntry[]) {
  return {
    byName: finderOver(directory, ({ nameKeys }) => `^${nameKeys}`),
    byNumber: finderOver(directory, ({ numberForms }) => `${numberForms} `),
  };
}

/** The whole number first, then names that start with the keys, other words and initials, and parts of numbers. */
export function matchKeypad(index: ReturnType<typeof indexForKeypad>, digits: string, region?: string): KeypadMatch[] {
  if (!/^\+?\d+$/.test(digits)) return [];
  const fragments = keyFragments(digits, region);
  const whole = fragments.flatMap((part) => index.byNumber(` ${part} `));
  const named = [`^ ${digits}`, ` ${digits}`].flatMap(index.byName);
  const ranked = new Set([...whole, ...named, ...fragments.flatMap(index.byNumber)]);
  return [...ranked].slice(0, MAX_MATCHES).flatMap((entry) => {
    const byDigits = whole.includes(entry) || !named.includes(entry);
    const phone = (byDigits && phoneHolding(entry, fragments)) || entry.phones[0];
    if (!phone) return [];
    const { id: contactId, name, photoUri } = entry;
    return { ...phone, contactId, name, photoUri };
  });
}
