import { gt, inArray } from "drizzle-orm";

import { contactNumbers, contacts, type Contact } from "@/drizzle/schema";
import type { EngineContext } from "@/lib/context";
import type { Queries } from "@/lib/database/types";
import { pause } from "@/lib/pause";

import { fingerprintOf, toMirrorRow } from "./mirror-row";
import { relinkContacts } from "./relink";
import type { AddressBookEntry } from "./types";

/** Sized so that each slice takes about a frame or two on Hermes. Parsing a number is the slow part. */
const COMPARED_AT_ONCE = 500;
const WRITTEN_AT_ONCE = 40;

type Mirrored = [id: string, lookupKey: string, fingerprint: string];

async function inSlices<Item>(items: Item[], size: number, work: (slice: Item[]) => unknown) {
  for (let start = 0; start < items.length; start += size) {
    await pause();
    await work(items.slice(start, start + size));
  }
}

async function readMirrored(db: Queries): Promise<Map<string, Mirrored>> {
  const byLookupKey = new Map<string, Mirrored>();
  for (let after: string | undefined = ""; after !== undefined; await pause()) {
    const page = (await db
      .select({ id: contacts.id, lookupKey: contacts.lookupKey, fingerprint: contacts.fingerprint })
      .from(contacts)
      .where(gt(contacts.id, after))
      .orderBy(contacts.id)
      .limit(COMPARED_AT_ONCE)
      .values()) as Mirrored[];
    for (const row of page) byLookupKey.set(row[1], row);
    after = page[COMPARED_AT_ONCE - 1]?.[0];
  }
  return byLookupKey;
}

/** Takes out the contacts with these ids, puts in `rows`, and mends the links that this affects. */
async function replaceRows(tx: Queries, contactIds: string[], rows: Contact[]) {
  const numbers = rows.flatMap(({ id, phones }) => phones.map(({ numberKey }) => ({ numberKey, contactId: id })));
  await tx.delete(contactNumbers).where(inArray(contactNumbers.contactId, contactIds));
  await tx.delete(contacts).where(inArray(contacts.id, contactIds));
  if (rows.length > 0) await tx.insert(contacts).values(rows);
  if (numbers.length > 0) await tx.insert(contactNumbers).values(numbers).onConflictDoNothing();
  await relinkContacts(tx, { contactIds, numberKeys: numbers.map(({ numberKey }) => numberKey) });
}

/** A merge or a sync can change a lookup key. A contact that has just gone and held the same number is the same one. */
async function inheritId(db: Queries, { phones }: Pick<Contact, "phones">, departed: Set<string>) {
  if (departed.size === 0) return undefined;
  const keys = phones.map(({ numberKey }) => numberKey);
  const holders = await db.select().from(contactNumbers).where(inArray(contactNumbers.numberKey, keys));
  return holders.find(({ contactId }) => departed.delete(contactId))?.contactId;
}

/**
 * Brings the mirror into line with `entries`, parsing and writing only what changed. Each slice is a transaction that
 * leaves every link right, and none is written once `isWanted` turns false.
 */
export async function updateMirror(
  { db, newId, region }: Omit<EngineContext, "now">,
  entries: AddressBookEntry[],
  isWanted: () => boolean,
): Promise<void> {
  const home = region();
  const unseen = await readMirrored(db);
  const seen = new Set<string>();
  const changed: { entry: AddressBookEntry; id: string | undefined }[] = [];
  await inSlices(entries, COMPARED_AT_ONCE, (slice) => {
    for (const entry of slice) {
      if (seen.has(entry.lookupKey)) continue;
      seen.add(entry.lookupKey);
      const known = unseen.get(entry.lookupKey);
      unseen.delete(entry.lookupKey);
      if (known?.[2] !== fingerprintOf(entry, home)) changed.push({ entry, id: known?.[0] });
    }
  });

  const departed = new Set([...unseen.values()].map(([id]) => id));
  await inSlices(changed, WRITTEN_AT_ONCE, async (slice) => {
    if (!isWanted()) return;
    const rows: Contact[] = [];
    for (const { entry, id } of slice) {
      const row = toMirrorRow(entry, home);
      rows.push({ ...row, id: id ?? (await inheritId(db, row, departed)) ?? newId() });
    }
    const ids = rows.map(({ id }) => id);
    await pause();
    await db.atomically(async (tx) => isWanted() && replaceRows(tx, ids, rows));
  });
  await inSlices([...departed], COMPARED_AT_ONCE, (ids) => db.atomically((tx) => replaceRows(tx, ids, [])));
}
