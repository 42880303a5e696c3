import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { instant, list, party, searchText, synced } from "./columns";

/** A template as it stood when it was tapped, so that an old note keeps its meaning. */
export interface AppliedTemplate {
  key: string;
  name: string;
  nextStep: string;
}

export const notes = sqliteTable(
  "notes",
  {
    ...synced(),
    ...party(),
    /** Null for a note added to a contact. While a call is live, its record does not exist yet. */
    callId: text(),
    text: text().notNull().default(""),
    templates: list<AppliedTemplate>(),
    emoji: text(),
    /** Goes up with each change of text or templates, so that a late summary can be told from a current one. */
    revision: integer().notNull().default(0),
    createdAt: instant().notNull(),
    searchText: searchText(),
  },
  (table) => [
    index("notes_by_call").on(table.callId),
    index("notes_by_number").on(table.numberKey, table.createdAt),
    index("notes_by_contact").on(table.contactId, table.createdAt),
    index("notes_by_time").on(table.createdAt),
  ],
);

export type Note = typeof notes.$inferSelect;
