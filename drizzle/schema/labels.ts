import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Tone } from "@/constants/palette";

import { synced } from "./columns";

export const labels = sqliteTable("labels", {
  ...synced(),
  name: text().notNull(),
  /** A tone's name, so that it reads in both themes. */
  color: text().$type<Tone>().notNull(),
  order: integer().notNull(),
});

export type Label = typeof labels.$inferSelect;
