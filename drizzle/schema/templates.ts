import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { synced } from "./columns";

/** The user's own templates, and any standard one that they have changed or moved. */
export const templates = sqliteTable("templates", {
  ...synced(),
  name: text().notNull(),
  nextStep: text().notNull(),
  delayDays: integer().notNull(),
  order: integer().notNull(),
});
