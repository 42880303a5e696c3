import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { instant } from "./columns";

/** How far each task's reminder has got on this phone. It never syncs, and a missing row means "waiting". */
export const reminders = sqliteTable("reminders", {
  taskId: text().primaryKey(),
  /** The row counts only while its task is still due at this time. */
  dueAt: instant().notNull(),
  /** "handed-over" means that Android has the first alert, as an alarm or in the shade. */
  stage: text({ enum: ["waiting", "handed-over", "answered"] }).notNull(),
  /** The time of the first alert: the due time, or later if it had to be made up for. */
  alertAt: instant().notNull(),
});

export type Reminder = typeof reminders.$inferSelect;
