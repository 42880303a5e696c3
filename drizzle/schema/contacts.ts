import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { flag, list, party, searchText, synced } from "./columns";

export interface SavedPhone {
  /** Ready to dial, with any extension after a pause. */
  number: string;
  numberKey: string;
  label: string | null;
}

/** A mirror of the address book, under our own ids. */
export const contacts = sqliteTable(
  "contacts",
  {
    id: text().primaryKey(),
    lookupKey: text().notNull().default(""),
    /** Everything that the row was made from, so that an unchanged contact is not parsed again. */
    fingerprint: text().notNull().default(""),
    name: text().notNull(),
    company: text(),
    phones: list<SavedPhone>(),
    photoUri: text(),
    /** The address book's own star, which serves until the user makes a choice here. */
    starred: flag(),
    /** Starts with the index letter, in lower case, or with "~" for the rest. */
    sortKey: text().notNull(),
    /** The keys that spell the name from each of its words, and its initials, each after a space. */
    nameKeys: text().notNull().default(""),
    /** Each number as written and as keyed, each after a space. */
    numberForms: text().notNull().default(""),
    searchText: searchText(),
  },
  (table) => [
    // It holds all that a search compares, so that only a match is read from the table.
    index("contacts_by_sort_key").on(table.sortKey, table.id, table.searchText, table.numberForms),
    index("contacts_by_name").on(table.name),
  ],
);

export type Contact = typeof contacts.$inferSelect;

export const contactNumbers = sqliteTable(
  "contact_numbers",
  { numberKey: text().notNull(), contactId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.numberKey, table.contactId] }),
    index("contact_numbers_by_contact").on(table.contactId),
  ],
);

/**
 * Kept apart from the mirror, so that the user's choices outlive it and travel to another phone.
 * A row either fills a speed-dial slot or, with no slot, says whether someone is a favourite.
 */
export const contactChoices = sqliteTable(
  "contact_choices",
  { ...synced(), ...party(), isFavorite: flag(), speedDialSlot: integer() },
  (table) => [index("contact_choices_by_contact").on(table.contactId)],
);
