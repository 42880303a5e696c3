import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { instant } from "./columns";

/** A deleted row's words are gone. Its marker stays, so that a sync does not bring it back. */
export const deletions = sqliteTable(
  "deletions",
  { tableName: text().notNull(), rowId: text().notNull(), deletedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.tableName, table.rowId] })],
);
