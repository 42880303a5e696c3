import { and, eq, getTableName } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { deletions } from "@/drizzle/schema";

import type { Queries } from "./types";

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** The way to delete a row that syncs. Call it inside `atomically`. */
export async function deleteWithMarker(tx: Queries, table: TableWithId, rowId: string, deletedAt: Date) {
  await tx.delete(table).where(eq(table.id, rowId));
  await tx
    .insert(deletions)
    .values({ tableName: getTableName(table), rowId, deletedAt })
    .onConflictDoUpdate({ target: [deletions.tableName, deletions.rowId], set: { deletedAt } });
}

/** For a row that is put back, as by Undo. */
export async function forgetDeletion(tx: Queries, table: TableWithId, rowId: string) {
  await tx.delete(deletions).where(and(eq(deletions.tableName, getTableName(table)), eq(deletions.rowId, rowId)));
}
