import { and, between, desc, eq, getTableColumns, getTableName, ne, notInArray, sql } from "drizzle-orm";

import { calls, contacts, deletions } from "@/drizzle/schema";
import { identifyParty, presentIdentity } from "@/lib/contacts/party";
import { prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { noteIdOfCall } from "@/lib/notes/conference";
import { numberKeyOf } from "@/lib/numbers/engine";
import { foldText } from "@/lib/text/fold";
import type { EndedCall } from "@/modules/telecom/types";

/** Older calls leave the queue, and can still be written up from Recents. */
export const WRITE_UP_QUEUE_SIZE = 20;
/** Some phones log a call's start this far from the time that Telecom gave. */
const LOG_DRIFT_MS = 2000;

const withIdentity = (db: Queries) =>
  db
    .select({ ...getTableColumns(calls), ...presentIdentity(calls), noteId: noteIdOfCall })
    .from(calls)
    .leftJoin(contacts, eq(contacts.id, calls.contactId));

/** A call record, with its contact's present name and photo, and the id of its note. */
export type ShownCall = Awaited<ReturnType<typeof withIdentity>>[number];

const callById = prepared((db) => withIdentity(db).where(eq(calls.id, sql.placeholder("id"))));

export async function readCall(db: Queries, id: string): Promise<ShownCall | null> {
  return (await callById(db).get({ id })) ?? null;
}

/** Newest first. */
export async function readWriteUpQueue(db: Queries): Promise<ShownCall[]> {
  return withIdentity(db)
    .where(eq(calls.awaitsWriteUp, true))
    .orderBy(desc(calls.startedAt))
    .limit(WRITE_UP_QUEUE_SIZE);
}

/** The labels of the latest call with this number that was given any. */
export async function readLatestLabels(db: Queries, numberKey: string): Promise<string[]> {
  const latest = await db
    .select({ labelIds: calls.labelIds })
    .from(calls)
    .where(and(eq(calls.numberKey, numberKey), ne(calls.labelIds, [])))
    .orderBy(desc(calls.startedAt))
    .limit(1)
    .get();
  return latest?.labelIds ?? [];
}

export async function readLastDialled(db: Queries): Promise<string | null> {
  const latest = await db
    .select({ number: calls.number })
    .from(calls)
    .where(and(eq(calls.direction, "out"), ne(calls.number, "")))
    .orderBy(desc(calls.startedAt))
    .limit(1)
    .get();
  return latest?.number ?? null;
}

/** Storing a call again changes nothing, so a drain that was cut short can be repeated. */
export async function storeCalls(tx: Queries, ended: EndedCall[], region: string | undefined, now: Date) {
  for (const { wantsWriteUp, ...call } of ended) {
    const party = await identifyParty(tx, call.number, region);
    const name = party.name ?? call.name;
    await tx
      .insert(calls)
      .values({
        ...call,
        ...party,
        name,
        startedAt: new Date(call.startedAt),
        isConference: call.conferenceId !== null,
        awaitsWriteUp: wantsWriteUp,
        searchText: foldText(name ?? ""),
        updatedAt: now,
      })
      .onConflictDoNothing();
  }
  const waiting = eq(calls.awaitsWriteUp, true);
  const newest = tx.select({ id: calls.id }).from(calls).where(waiting).orderBy(desc(calls.startedAt));
  await tx
    .update(calls)
    .set({ awaitsWriteUp: false })
    .where(and(waiting, notInArray(calls.id, newest.limit(WRITE_UP_QUEUE_SIZE))));
}

/** The rows of the system log, oldest first, that are neither stored nor deleted. */
export async function findGaps(db: Queries, log: EndedCall[], region: string | undefined): Promise<EndedCall[]> {
  const [first, last] = [log[0], log.at(-1)];
  if (!first || !last) return [];
  const stored = await db
    .select({ id: calls.id, numberKey: calls.numberKey, startedAt: calls.startedAt })
    .from(calls)
    .where(between(calls.startedAt, new Date(first.startedAt - LOG_DRIFT_MS), new Date(last.startedAt + LOG_DRIFT_MS)));
  const storedIds = new Set(stored.map(({ id }) => id));
  const loggedIds = new Set(log.map(({ id }) => id));
  const unclaimed = stored.filter(({ id }) => !loggedIds.has(id));

  const gaps = log.filter((row) => {
    if (storedIds.has(row.id)) return false;
    const twin = unclaimed.findIndex(
      (call) =>
        Math.abs(call.startedAt.getTime() - row.startedAt) <= LOG_DRIFT_MS &&
        call.numberKey === numberKeyOf(row.number, region),
    );
    if (twin >= 0) unclaimed.splice(twin, 1);
    return twin < 0;
  });
  if (gaps.length === 0) return [];

  const deleted = await db
    .select({ id: deletions.rowId })
    .from(deletions)
    .where(eq(deletions.tableName, getTableName(calls)));
  const deletedIds = new Set(deleted.map(({ id }) => id));
  return gaps.filter(({ id }) => !deletedIds.has(id));
}
