import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { flag, list, party, searchText, synced } from "./columns";

/** A mirror of the address book, under our own ids. */
export const contacts = sqliteTable(
  "contacts",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    phones: list<string>(),
    photoUri: text(),
    sortKey: text().notNull(),
    searchText: searchText(),
  },
  (table) => [index("contacts_by_sort_key").on(table.sortKey)],
);

export const contactNumbers = sqliteTable(
  "contact_numbers",
  { numberKey: text().notNull(), contactId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.numberKey, table.contactId] }),
    index("contact_numbers_by_contact").on(table.contactId),
  ],
);

/** Kept apart from the mirror, so that the user's choices outlive it and travel to another phone. */
export const contactChoices = sqliteTable("contact_choices", {
  ...synced(),
  ...party(),
  isFavorite: flag(),
  speedDialSlot: integer(),
});
