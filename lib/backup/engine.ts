import { sql } from "drizzle-orm";

import type { Queries } from "@/lib/database/types";

import { packBody, packFrame, type Backup, type Manifest } from "./body";
import { createMergePlan, type Checkpoint } from "./merge";
import { toPages } from "./pages";
import { countRows, deleteAllRows, forEachBatch, giveWay, insertRows } from "./rows";
import { COPIED_TABLES } from "./tables";
import type { Bytes, Row } from "./types";

/** This phone's records as a backup's body, as they would stand after `plan`. The app stays usable meanwhile. */
export async function exportRecords(
  db: Queries,
  now: Date,
  checkpoint: Checkpoint,
  plan = createMergePlan(),
): Promise<Bytes> {
  const manifest: Manifest = { createdAt: now.getTime(), tables: [] };
  const frames: Bytes[] = [];
  const expected = await countRows(db, COPIED_TABLES);
  let written = 0;

  for (const table of COPIED_TABLES) {
    const listed = { name: table.name, columns: table.columns, rows: 0, pages: 0 };
    const write = async (rows: Iterable<Row>) => {
      for (const { json, count } of toPages(table, rows)) {
        frames.push(packFrame(json));
        listed.rows += count;
        listed.pages += 1;
        written += count;
        checkpoint(written / Math.max(expected, written));
        await giveWay(db);
      }
    };
    await forEachBatch(db, table, (rows) => write(rows.filter((row) => plan.keeps(table, row))));
    await write(plan.incomingRows(table));
    manifest.tables.push(listed);
  }
  return packBody(manifest, frames);
}

/** Call it inside `atomically`, so that a failure leaves the old records. */
export async function replaceRecords(tx: Queries, backup: Backup, checkpoint: Checkpoint): Promise<void> {
  for (const table of COPIED_TABLES) await deleteAllRows(tx, table);
  for (const { table, rows, done } of backup.pages()) {
    checkpoint(done);
    // A record that was deleted and put back during the export can be in the file twice.
    await insertRows(tx, table, rows, sql`on conflict do nothing`);
  }
}
