import type { Queries } from "@/lib/database/types";

import type { Backup } from "./body";
import { deleteMarkedRows, findVersions, forEachBatch, giveWay, upsertLater } from "./rows";
import { MARKER_TABLE, RECORD_TABLES, type CopiedTable } from "./tables";
import type { Row } from "./types";

/** Reports how far the work has got, from 0 to 1. It throws to stop the work. */
export type Checkpoint = (done: number) => void;

const markerKey = (tableName: unknown, rowId: unknown) => `${tableName}/${rowId}`;
const keyOf = (table: CopiedTable, row: Row) =>
  table === MARKER_TABLE ? markerKey(row.tableName, row.rowId) : row[table.key];
const timeOf = (row: Row) => Number(row.updatedAt ?? row.deletedAt);

/** What a merge would change here. It is kept apart from the database until the merged file is safely uploaded. */
export function createMergePlan() {
  const incoming = new Map<CopiedTable, Map<unknown, Row>>();
  const deletedAt = new Map<unknown, number>();

  const isDeleted = (table: CopiedTable, row: Row) =>
    table !== MARKER_TABLE && (deletedAt.get(markerKey(table.name, row.id)) ?? -Infinity) >= timeOf(row);

  /** Returns whether the marker is news. */
  function noteMarker(marker: Row): boolean {
    const key = keyOf(MARKER_TABLE, marker);
    const isNews = timeOf(marker) > (deletedAt.get(key) ?? -Infinity);
    if (isNews) deletedAt.set(key, timeOf(marker));
    return isNews;
  }

  function take(table: CopiedTable, row: Row): void {
    const rows = incoming.get(table) ?? new Map<unknown, Row>();
    const rival = rows.get(keyOf(table, row));
    if (!rival || timeOf(row) > timeOf(rival)) incoming.set(table, rows.set(keyOf(table, row), row));
  }

  return {
    isDeleted,
    noteMarker,
    take,
    changesNothing: () => incoming.size === 0,
    incomingRows: (table: CopiedTable): Iterable<Row> => incoming.get(table)?.values() ?? [],
    /** Whether one of this phone's rows stands as it is. */
    keeps: (table: CopiedTable, row: Row) => !isDeleted(table, row) && !incoming.get(table)?.has(keyOf(table, row)),
  };
}

export type MergePlan = ReturnType<typeof createMergePlan>;

/**
 * A call's note has the call's id, so two notes begun on two phones look like one. The older is no earlier version of
 * the newer, so it lives on as a note about the same person. Both phones give it the same id.
 */
function displacedNote(winner: Row, loser: Row): Row[] {
  const isOwnNote = winner.createdAt !== loser.createdAt;
  const saysMore =
    !String(winner.text).includes(String(loser.text)) || ![winner.templates, "[]"].includes(loser.templates);
  return isOwnNote && saysMore ? [{ ...loser, id: `${loser.id}-${loser.createdAt}`, callId: null }] : [];
}

async function mergeRecords(db: Queries, plan: MergePlan, table: CopiedTable, rows: Row[]): Promise<void> {
  const versions = await findVersions(db, table, rows);
  const displaced: Row[] = [];
  for (const theirs of rows) {
    if (plan.isDeleted(table, theirs)) continue;
    const ours = versions.get(theirs[table.key] ?? null);
    if (!ours || plan.isDeleted(table, ours)) {
      plan.take(table, theirs);
      continue;
    }
    const [winner, loser] = timeOf(theirs) > timeOf(ours) ? [theirs, ours] : [ours, theirs];
    if (winner === theirs) plan.take(table, theirs);
    if (table.name === "notes") displaced.push(...displacedNote(winner, loser));
  }
  if (displaced.length > 0) await mergeRecords(db, plan, table, displaced);
}

/** Compares a backup with this phone, record by record, and writes nothing. The newer `updatedAt` or deletion wins. */
export async function planMerge(db: Queries, backup: Backup, checkpoint: Checkpoint): Promise<MergePlan> {
  const plan = createMergePlan();
  await forEachBatch(db, MARKER_TABLE, (markers) => markers.forEach(plan.noteMarker));
  for (const { table, rows, done } of backup.pages()) {
    checkpoint(done);
    if (table === MARKER_TABLE) {
      for (const marker of rows.filter(plan.noteMarker)) plan.take(table, marker);
      await giveWay(db);
    } else {
      await mergeRecords(db, plan, table, rows);
    }
  }
  return plan;
}

/** Whatever the user has edited or deleted since the plan was made is newer, and stands. */
export async function applyMerge(tx: Queries, plan: MergePlan, checkpoint: Checkpoint): Promise<void> {
  await upsertLater(tx, MARKER_TABLE, plan.incomingRows(MARKER_TABLE), "deletedAt");
  for (const [index, table] of RECORD_TABLES.entries()) {
    checkpoint(index / RECORD_TABLES.length);
    // Before as well as after, or a deleted row could keep out the one that took over its key.
    await deleteMarkedRows(tx, table);
    await upsertLater(tx, table, plan.incomingRows(table), "updatedAt");
    await deleteMarkedRows(tx, table);
  }
}
