import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { instant, party, searchText, synced } from "./columns";

export const tasks = sqliteTable(
  "tasks",
  {
    ...synced(),
    ...party(),
    title: text().notNull(),
    callId: text(),
    /** The SIM of the call that it came from. */
    simSlot: integer(),
    type: text({ enum: ["callback", "followup", "todo"] }).notNull(),
    dueAt: instant(),
    priority: text({ enum: ["normal", "high"] }).notNull(),
    status: text({ enum: ["open", "done", "snoozed"] }).notNull(),
    notificationId: text(),
    /** "them" marks the other party's promise, which the user is to chase. */
    owner: text({ enum: ["me", "them"] })
      .notNull()
      .default("me"),
    /** The note, the action item and the words that it came from. */
    noteId: text(),
    itemKey: text(),
    context: text(),
    createdAt: instant().notNull(),
    searchText: searchText(),
  },
  (table) => [
    index("tasks_by_status").on(table.status, table.dueAt),
    index("tasks_by_change").on(table.status, table.updatedAt),
    index("tasks_by_time").on(table.createdAt),
    index("tasks_by_number").on(table.numberKey),
    index("tasks_by_contact").on(table.contactId),
    index("tasks_by_call").on(table.callId),
    index("tasks_by_note").on(table.noteId),
  ],
);

export type Task = typeof tasks.$inferSelect;
