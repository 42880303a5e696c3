import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { instant, list, party, searchText, synced } from "./columns";

/** A template as it stood when it was tapped, so that an old note keeps its meaning. */
export interface AppliedTemplate {
  key: string;
  name: string;
  nextStep: string;
  /** When the next step falls due, in epoch milliseconds. */
  dueAt: number;
}

/** The text from `start` up to the next stretch was written at `at`, in epoch milliseconds. */
export interface Stretch {
  start: number;
  at: number;
}

/** Enough of an action item to know it again after its words are edited. */
export interface ItemTrace {
  key: string;
  kind: "callback" | "followup" | "todo";
  title: string;
  source: string;
  dueAt: number | null;
}

/** What the user changed about an action item before it became a task. */
export interface ItemChoice {
  item: ItemTrace;
  title?: string;
  dueAt?: number;
  /** The item has been set, or switched off, so it is never again set without a tap. */
  decided?: boolean;
}

/** A callback that follows the note until the user leaves it, in each field that still holds the value given here. */
export interface FollowedTask {
  id: string;
  title: string | null;
  dueAt: number | null;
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
    stretches: list<Stretch>(),
    choices: list<ItemChoice>(),
    followed: list<FollowedTask>(),
    /** An earlier callback that was moved from here, and so stands as this note's. */
    movedTaskId: text(),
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
