import { sql, type SQL } from "drizzle-orm";

import type { Queries } from "@/lib/database/types";

import { toPages, toRow } from "./pages";
import type { CopiedTable } from "./tables";
import type { Row } from "./types";

const ROWS_PER_READ = 500;

const nameOf = ({ name }: CopiedTable) => sql.identifier(name);
const eachColumn = ({ columns }: CopiedTable, write: (column: string, index: number) => string) =>
  sql.raw(columns.map((column, index) => write(`"${column}"`, index)).join(", "));
const columnsOf = (table: CopiedTable) => eachColumn(table, (column) => column);

/** Lets taps and frames through. A timer would not do: Android pauses those while the app is in the background. */
export const giveWay = (db: Queries) => db.run(sql`select 1`);

export async function countRows(db: Queries, tables: CopiedTable[]): Promise<number> {
  const counts = tables.map((table) => sql`(select count(*) from ${nameOf(table)})`);
  const [total] = await db.get<[number]>(sql`select ${sql.join(counts, sql` + `)}`);
  return total;
}

/** Plain `rowid` would name the markers' own column, since SQL ignores case. */
async function selectRows(db: Queries, table: CopiedTable, condition: SQL) {
  const found = await db.values<Row[string][]>(
    sql`select ${columnsOf(table)}, _rowid_ from ${nameOf(table)} ${condition}`,
  );
  const rows = found.map((values) => table.portable(toRow(table.columns, values)));
  return { rows, lastRowId: found.at(-1)?.at(-1) };
}

/** Reads a whole table in batches, holding the database for one batch at a time. */
export async function forEachBatch(db: Queries, table: CopiedTable, visit: (rows: Row[]) => unknown): Promise<void> {
  for (let after: Row[string] | undefined = 0; after !== undefined;) {
    const batch = await selectRows(db, table, sql`where _rowid_ > ${after} order by _rowid_ limit ${ROWS_PER_READ}`);
    await visit(batch.rows);
    after = batch.lastRowId;
  }
}

/** This phone's versions of the given records, by key. */
export async function findVersions(db: Queries, table: CopiedTable, rows: Row[]): Promise<Map<Row[string], Row>> {
  const keys = JSON.stringify(rows.map((row) => row[table.key]));
  const found = await selectRows(
    db,
    table,
    sql`where ${sql.identifier(table.key)} in (select value from json_each(${keys}))`,
  );
  return new Map(found.rows.map((row) => [row[table.key] ?? null, row]));
}

/** A page is bound as one JSON value and unpacked by SQLite, off the JavaScript thread. */
export async function insertRows(
  tx: Queries,
  table: CopiedTable,
  rows: Iterable<Row>,
  onConflict = sql``,
): Promise<void> {
  const values = eachColumn(table, (_, index) => `value ->> ${index}`);
  for (const { json } of toPages(table, rows)) {
    await tx.run(
      sql`insert into ${nameOf(table)} (${columnsOf(table)}) select ${values} from json_each(${json}) where true ${onConflict}`,
    );
  }
}

/** Replaces a row only with a later one, and leaves the columns that hold on this phone alone. */
export function upsertLater(tx: Queries, table: CopiedTable, rows: Iterable<Row>, timeColumn: string): Promise<void> {
  const time = sql.identifier(timeColumn);
  const changes = eachColumn(table, (column) => `${column} = excluded.${column}`);
  return insertRows(tx, table, rows, sql`on conflict do update set ${changes} where excluded.${time} > ${time}`);
}

export const deleteAllRows = (tx: Queries, table: CopiedTable) => tx.run(sql`delete from ${nameOf(table)}`);

export function deleteMarkedRows(tx: Queries, table: CopiedTable) {
  return tx.run(sql`delete from ${nameOf(table)} where id in (
    select id from deletions join ${nameOf(table)} on id = deletions."rowId"
    where tableName = ${table.name} and deletedAt >= updatedAt)`);
}
