import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { flag, instant, list, party, searchText, synced } from "./columns";

export const calls = sqliteTable(
  "calls",
  {
    ...synced(),
    ...party(),
    direction: text({ enum: ["in", "out", "missed", "rejected"] }).notNull(),
    /** Null when the phone cannot tell. */
    simSlot: integer(),
    startedAt: instant().notNull(),
    durationSec: integer().notNull(),
    connected: flag(),
    isConference: flag(),
    /** The id of the conference's first call, which holds its one note. */
    conferenceId: text(),
    labelIds: list<string>(),
    /** In the queue of calls not yet written up. */
    awaitsWriteUp: flag(),
    searchText: searchText(),
  },
  (table) => [
    // It holds all that a search compares, so that only a match is read from the table.
    index("calls_by_time").on(table.startedAt, table.searchText, table.numberKey, table.contactId),
    index("calls_by_number").on(table.numberKey, table.startedAt),
    index("calls_by_contact").on(table.contactId, table.startedAt),
    index("calls_by_conference").on(table.conferenceId),
    index("calls_by_write_up").on(table.awaitsWriteUp, table.startedAt),
  ],
);

export type CallRecord = typeof calls.$inferSelect;
