import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { instant, list, searchText, synced } from "./columns";

/** A model's action item, with the clause of the note that supports it. */
export interface SupportedItem {
  title: string;
  source: string;
}

export const summaries = sqliteTable(
  "summaries",
  {
    ...synced(),
    callId: text().notNull().unique(),
    status: text({ enum: ["pending", "done", "failed", "skipped"] }).notNull(),
    summary: text().notNull().default(""),
    takeaways: list<string>(),
    actionItems: list<SupportedItem>(),
    /** The model that wrote it. Null when it was written on this phone. */
    model: text(),
    /** Why it failed, or why it is still pending, in words for the user. */
    cause: text(),
    attempts: integer().notNull().default(0),
    retryAt: instant(),
    noteRevision: integer().notNull(),
    createdAt: instant().notNull(),
    searchText: searchText(),
  },
  (table) => [index("summaries_by_status").on(table.status), index("summaries_by_time").on(table.createdAt)],
);

export type Summary = typeof summaries.$inferSelect;
