import type { Contact } from "@/drizzle/schema";
import { keyFragments } from "@/lib/numbers/engine";
import { toKeys } from "@/lib/numbers/letters";
import { foldText } from "@/lib/text/fold";

import type { Party } from "./party";

export type KeypadEntry = Pick<Contact, "id" | "name" | "photoUri" | "phones" | "nameKeys" | "numberForms">;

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
  const keysOfParts = (separator: RegExp) => folded.split(separator).map(toKeys).filter(Boolean).slice(0, MAX_WORDS);
  const words = keysOfParts(/[^a-z\d]+/);
  const initials = [words, keysOfParts(/ /)].map((parts) => parts.map((part) => part[0]).join(""));
  const spellings = new Set([...words.map((_, index) => words.slice(index).join("")), ...initials]);
  return [...spellings].map((keys) => ` ${keys}`).join("");
}

/** The whole number first, then names that start with the keys, other words and initials, and parts of numbers. */
export function matchKeypad(index: readonly KeypadEntry[], digits: string, region?: string): KeypadMatch[] {
  if (!/^\+?\d+$/.test(digits)) return [];
  const wordStart = ` ${digits}`;
  const fragments = keyFragments(digits, region);
  const [byFirstWord, byOtherWord]: [KeypadEntry[], KeypadEntry[]] = [[], []];
  for (const entry of index) {
    const at = entry.nameKeys.indexOf(wordStart);
    if (at === 0 && byFirstWord.push(entry) === MAX_MATCHES) break;
    if (at > 0 && byOtherWord.length < MAX_MATCHES) byOtherWord.push(entry);
  }
  const byNumber = new Set<KeypadEntry>();
  for (const fragment of fragments) {
    for (const entry of index) {
      if (entry.numberForms.includes(fragment) && byNumber.add(entry).size >= MAX_MATCHES) break;
    }
  }

  const isWhole = ({ numberForms }: KeypadEntry) => fragments.some((part) => `${numberForms} `.includes(` ${part} `));
  const ranked = new Set([...[...byNumber].filter(isWhole), ...byFirstWord, ...byOtherWord, ...byNumber]);
  return [...ranked].slice(0, MAX_MATCHES).flatMap((entry) => {
    const byDigits = isWhole(entry) || !entry.nameKeys.includes(wordStart);
    const phone = (byDigits && phoneHolding(entry, fragments)) || entry.phones[0];
    if (!phone) return [];
    const { id: contactId, name, photoUri } = entry;
    return { ...phone, contactId, name, photoUri };
  });
}

export function phoneHolding({ phones }: Pick<Contact, "phones">, fragments: string[]) {
  return phones.find(({ number, numberKey }) => fragments.some((part) => `${number} ${numberKey}`.includes(part)));
}
