import { and, eq, getTableColumns, getTableName, ne, sql } from "drizzle-orm";

import { calls, deletions, notes, type Note } from "@/drizzle/schema";
import type { Queries } from "@/lib/database/types";

/**
 * To select beside `calls`. A conference's people share the note of its first call, but one written on a person's own
 * line stays theirs. So does its deletion, or clearing the box would send the next words to the shared note.
 */
export const noteIdOfCall = sql<string>`iif(
  ${calls.conferenceId} is null
    or exists (select 1 from ${notes} as own where own.id = ${calls}.id)
    or exists (select 1 from ${deletions} where tableName = ${getTableName(notes)} and "rowId" = ${calls}.id),
  ${calls}.id, ${calls.conferenceId})`;

/** Oldest first. */
export function otherConferenceNotes(db: Queries, conferenceId: string, exceptId: string): Promise<Note[]> {
  return db
    .select(getTableColumns(notes))
    .from(calls)
    .innerJoin(notes, eq(notes.id, calls.id))
    .where(and(eq(calls.conferenceId, conferenceId), ne(notes.id, exceptId)))
    .orderBy(notes.createdAt);
}
