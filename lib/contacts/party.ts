import { eq, or, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { contactNumbers, contacts, type Contact } from "@/drizzle/schema";
import { prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { formatNumber, numberKeyOf } from "@/lib/numbers/engine";

/** Who a call, note or task is about: a contact, a bare number, or nobody known. */
export interface Party {
  number: string | null;
  numberKey: string | null;
  contactId: string | null;
  name: string | null;
}

export type Someone = Pick<Party, "contactId" | "numberKey">;

type PartyTable = Record<keyof Party, SQLiteColumn>;

export const NOBODY: Party = { number: null, numberKey: null, contactId: null, name: null };

/** Stands in a prepared query for whoever it is run with. */
export const SOMEONE = { contactId: sql.placeholder("contactId"), numberKey: sql.placeholder("numberKey") };

/** Copies just the party out of a row, to write it to another. */
export function partyOf({ number, numberKey, contactId, name }: Party): Party {
  return { number, numberKey, contactId, name };
}

/** A contact on the number that is preferred, for as long as they hold it, and otherwise on their first. */
export function partyOfContact(
  { id, name, phones }: Pick<Contact, "id" | "name" | "phones">,
  preferred?: Pick<Party, "number" | "numberKey">,
): Party {
  const phone =
    phones.find(({ number }) => number === preferred?.number) ??
    phones.find(({ numberKey }) => numberKey === preferred?.numberKey) ??
    phones[0];
  return { number: phone?.number ?? null, numberKey: phone?.numberKey ?? null, contactId: id, name };
}

const holderOfNumber = prepared((db) =>
  db
    .select({ id: contacts.id, name: contacts.name })
    .from(contactNumbers)
    .innerJoin(contacts, eq(contacts.id, contactNumbers.contactId))
    .where(eq(contactNumbers.numberKey, SOMEONE.numberKey))
    .orderBy(contacts.sortKey),
);

export async function identifyParty(db: Queries, number: string | null, region: string | undefined): Promise<Party> {
  const numberKey = numberKeyOf(number, region);
  if (!numberKey) return NOBODY;
  const contact = await holderOfNumber(db).get({ numberKey });
  return { number, numberKey, contactId: contact?.id ?? null, name: contact?.name ?? null };
}

/** Rows about the same person, on any of their numbers. It matches nothing for a withheld caller. */
export function isAbout(
  table: PartyTable,
  { contactId, numberKey }: Record<keyof Someone, string | null | Placeholder>,
): SQL {
  return (
    or(
      contactId ? eq(table.contactId, contactId) : undefined,
      numberKey ? eq(table.numberKey, numberKey) : undefined,
    ) ?? sql`0`
  );
}

/** Columns to select beside a left join of `contacts` on the row's `contactId`. */
export function presentIdentity(table: PartyTable) {
  return {
    name: sql<string | null>`coalesce(${contacts.name}, ${table.name})`,
    photoUri: contacts.photoUri,
  };
}

/** The contact page, which also opens for a bare number. A withheld caller has none. */
export function partyPath({ contactId, numberKey }: Someone): string | null {
  if (contactId) return `/contacts/${contactId}`;
  return numberKey ? `/contacts/number?number=${encodeURIComponent(numberKey)}` : null;
}

/** How a list names someone: by name, else by number. */
export function partyTitle({ name, number }: Pick<Party, "name" | "number">, region: string | undefined): string {
  return name ?? (number ? formatNumber(number, region) : "Number withheld");
}
