import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { deletions, summaries } from "@/drizzle/schema";
import { ALL_TABLES } from "@/lib/database/tables";

import type { Row } from "./types";

/** These hold on one phone only, in whichever table they appear. */
export const LOCAL_COLUMNS = ["contactId", "notificationId", "awaitsWriteUp", "attempts", "retryAt"];

export interface CopiedTable {
  name: string;
  columns: string[];
  /** For a column that an older backup lacks. */
  defaults: Row;
  /** Rows with the same value here are one record: the table's unique column if it has one, or else the id. */
  key: string;
  /** The row as another phone may have it. */
  portable: (row: Row) => Row;
}

const NOT_WRITTEN = "This summary had not been written when the backup was made.";

/** A pending summary would be sent from the other phone with nobody asking. A failed one waits for Retry. */
const neverPending = (row: Row): Row =>
  row.status === "pending" ? { ...row, status: "failed", cause: NOT_WRITTEN } : row;

function describeTable(table: SQLiteTable): CopiedTable {
  const columns = Object.values(getTableColumns(table)).filter(({ name }) => !LOCAL_COLUMNS.includes(name));
  const defaults = columns.map((column) => [
    column.name,
    column.default === undefined ? null : column.mapToDriverValue(column.default),
  ]);
  return {
    name: getTableName(table),
    columns: columns.map(({ name }) => name),
    defaults: Object.fromEntries(defaults),
    key: columns.find(({ isUnique }) => isUnique)?.name ?? "id",
    portable: table === summaries ? neverPending : (row) => row,
  };
}

export const RECORD_TABLES = ALL_TABLES.filter((table) => "id" in table && "updatedAt" in table).map(describeTable);
export const MARKER_TABLE = describeTable(deletions);

/** In the order of the file. Markers come first, so that a merge knows of each deletion before it meets the row. */
export const COPIED_TABLES = [MARKER_TABLE, ...RECORD_TABLES];
