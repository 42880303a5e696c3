import { and, eq, inArray, isNotNull, isNull, ne, or, sql } from "drizzle-orm";

import { contactChoices, contacts } from "@/drizzle/schema";
import type { EngineContext } from "@/lib/context";
import { deleteWithMarker, forgetDeletion } from "@/lib/database/deletions";
import { prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { Refusal } from "@/lib/failure";

import { isAbout, partyOf, partyOfContact, type Party } from "./party";

export const SPEED_DIAL_SLOTS = [2, 3, 4, 5, 6, 7, 8, 9];

export interface SpeedDial extends Party {
  slot: number;
  number: string;
}

/** One id for each slot, so that two phones that fill the same slot merge to one row. */
const slotId = (slot: number) => `speed-dial-${slot}`;

/** To select beside `contacts`. After a sync one contact can have two choices, and the newer counts. */
export const isFavourite = sql<boolean>`coalesce((
  select choice.isFavorite from ${contactChoices} as choice
  where choice.contactId = ${contacts}.id and choice.speedDialSlot is null
  order by choice.updatedAt desc limit 1), ${contacts.starred})`.mapWith(Boolean);

export function readFavourites(db: Queries) {
  const { id, name, photoUri, phones } = contacts;
  const chosen = db.select({ id: contactChoices.contactId }).from(contactChoices);
  const mayBe = or(eq(contacts.starred, true), inArray(id, chosen));
  // The plus sorts the few that match. The index would lead SQLite to every contact's row, out of order.
  return db
    .select({ id, name, photoUri, phones })
    .from(contacts)
    .where(and(mayBe, isFavourite))
    .orderBy(sql`+${contacts.sortKey}`);
}

const filledSlots = prepared((db) =>
  db
    .select({ choice: contactChoices, contact: { id: contacts.id, name: contacts.name, phones: contacts.phones } })
    .from(contactChoices)
    .leftJoin(contacts, eq(contacts.id, contactChoices.contactId))
    .where(isNotNull(contactChoices.speedDialSlot))
    .orderBy(contactChoices.speedDialSlot),
);

/** A slot follows its contact to a new name or number. With the contact gone, it still dials what it was given. */
export async function readSpeedDials(db: Queries): Promise<SpeedDial[]> {
  const rows = await filledSlots(db).all();
  return rows.flatMap(({ choice, contact }) => {
    const { number, ...party } = contact?.phones.length ? partyOfContact(contact, choice) : partyOf(choice);
    return number && choice.speedDialSlot ? { ...party, number, slot: choice.speedDialSlot } : [];
  });
}

export function createChoices({ db, now, newId }: Omit<EngineContext, "region">) {
  return {
    speedDialOf: async (slot: number) => (await readSpeedDials(db)).find((held) => held.slot === slot) ?? null,

    /** A slot holds one person, and a person one slot. Null empties the slot. */
    setSpeedDial: (slot: number, party: Party | null) =>
      db.atomically(async (tx) => {
        if (!SPEED_DIAL_SLOTS.includes(slot)) throw new Refusal("Speed dial uses the keys 2 to 9.");
        const id = slotId(slot);
        if (!party) return deleteWithMarker(tx, contactChoices, id, now());
        if (!party.number) throw new Refusal("Speed dial needs a number.");

        const person = party.contactId ? { contactId: party.contactId, numberKey: null } : party;
        const earlier = await tx
          .select({ id: contactChoices.id })
          .from(contactChoices)
          .where(and(isAbout(contactChoices, person), ne(contactChoices.speedDialSlot, slot)));
        for (const held of earlier) await deleteWithMarker(tx, contactChoices, held.id, now());
        await forgetDeletion(tx, contactChoices, id);
        const choice = { ...partyOf(party), speedDialSlot: slot, updatedAt: now() };
        await tx
          .insert(contactChoices)
          .values({ id, ...choice })
          .onConflictDoUpdate({ target: contactChoices.id, set: choice });
      }),

    setFavourite: (contactId: string, isFavorite: boolean) =>
      db.atomically(async (tx) => {
        const contact = await tx.select().from(contacts).where(eq(contacts.id, contactId)).get();
        if (!contact) throw new Refusal("That contact is no longer on this phone.");
        const choice = { ...partyOfContact(contact), isFavorite, updatedAt: now() };
        const updated = await tx
          .update(contactChoices)
          .set(choice)
          .where(and(eq(contactChoices.contactId, contactId), isNull(contactChoices.speedDialSlot)))
          .returning({ id: contactChoices.id });
        if (updated.length === 0) await tx.insert(contactChoices).values({ id: newId(), ...choice });
      }),
  };
}
