import type { Contact, SavedPhone } from "@/drizzle/schema";
import { formatNumber, numberKeyOf, toDialString } from "@/lib/numbers/engine";
import { foldText } from "@/lib/text/fold";
import { fromFirstWord } from "@/lib/text/words";

import { UNLETTERED } from "./alphabet";
import { nameKeysOf } from "./t9";
import type { AddressBookEntry } from "./types";

const HAS_WORD = /[^\d\s()+.,;*#-]/;
/** Raise it whenever `toMirrorRow` would give another result, and the next refresh makes every stored row again. */
const ROW_VERSION = 2;

export function fingerprintOf(entry: AddressBookEntry, region: string | undefined): string {
  return JSON.stringify([ROW_VERSION, region, ...Object.values(entry)]);
}

/** One number that two accounts both hold is shown once. */
function savedPhones({ phones }: AddressBookEntry, region: string | undefined): SavedPhone[] {
  const saved = new Map<string, SavedPhone>();
  for (const { number: written, label } of phones) {
    const number = toDialString(written);
    const numberKey = numberKeyOf(number, region);
    const line = `${numberKey}${number.replace(/^[^,;]*/, "")}`;
    if (numberKey && !saved.has(line)) saved.set(line, { number, numberKey, label });
  }
  return [...saved.values()];
}

/** Emoji and quotes around a name do not decide its place. */
function sortKeyOf(name: string, familyName: string): string {
  const [family, whole] = [familyName, name].map((part) => fromFirstWord(foldText(part)));
  const key = family ? `${family}\t${whole}` : whole || name;
  return /^[a-z]/.test(key) ? key : UNLETTERED + key;
}

/** Everything that sorting, search and the keypad need is worked out once, here. */
export function toMirrorRow(entry: AddressBookEntry, region: string | undefined): Omit<Contact, "id"> {
  const phones = savedPhones(entry, region);
  const company = entry.company.trim();
  const names = [entry.displayName, `${entry.givenName} ${entry.familyName}`, company].filter(foldText);
  // Android names a nameless contact after its number, written however it was saved.
  const ownName = names.find((name) => HAS_WORD.test(name) || numberKeyOf(name, region) !== phones[0]?.numberKey);
  const name = ownName?.trim().replace(/\s+/g, " ") ?? (phones[0] ? formatNumber(phones[0].number, region) : "No name");
  const firm = company && company !== name ? company : null;
  return {
    lookupKey: entry.lookupKey,
    fingerprint: fingerprintOf(entry, region),
    name,
    company: firm,
    phones,
    photoUri: entry.photoUri,
    starred: entry.starred,
    sortKey: ownName ? sortKeyOf(name, entry.familyName) : UNLETTERED + name,
    nameKeys: ownName && phones.length > 0 ? nameKeysOf(name) : "",
    numberForms: phones.map(({ number, numberKey }) => ` ${number} ${numberKey}`).join(""),
    searchText: [ownName, firm].map((words) => foldText(words ?? "")).join("\n"),
  };
}
