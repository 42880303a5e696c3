import { eq } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Queries } from "./types";

type OrderedTable = SQLiteTable & { id: SQLiteColumn; order: SQLiteColumn; updatedAt: SQLiteColumn };

/** Moves a row one place in a list that the user orders. Renumbering them all mends ties left by a sync. */
export async function moveRow(tx: Queries, table: OrderedTable, id: string, step: -1 | 1, updatedAt: Date) {
  const rows = await tx.select({ id: table.id, order: table.order }).from(table).orderBy(table.order, table.id);
  const from = rows.findIndex((row) => row.id === id);
  if (from < 0 || !rows[from + step]) return;
  rows.splice(from + step, 0, ...rows.splice(from, 1));
  for (const [order, row] of rows.entries()) {
    if (row.order !== order) await tx.update(table).set({ order, updatedAt }).where(eq(table.id, row.id));
  }
}
