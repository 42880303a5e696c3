import { and, desc, eq, inArray, ne, or, sql } from "drizzle-orm";

import { calls, notes, tasks, type Note, type Task } from "@/drizzle/schema";
import { isAbout, SOMEONE, type Someone } from "@/lib/contacts/party";
import { prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";

import type { Draft } from "./types";

const newestNotes = prepared((db) => {
  const [limit, exceptId] = [sql.placeholder("limit"), sql.placeholder("exceptId")];
  // Conferences are few, and one person's calls can be thousands.
  const conferences = sql`(select ${calls.conferenceId} from ${calls} indexed by calls_by_conference
    where ${calls.conferenceId} > '' and ${isAbout(calls, SOMEONE)})`;
  const hasWords = sql`(${notes.text} <> '' or ${notes.templates} <> '[]')`;
  const ways = [
    eq(notes.contactId, SOMEONE.contactId),
    eq(notes.numberKey, SOMEONE.numberKey),
    inArray(notes.id, conferences),
  ];
  // The newest few from each index are merged, so that the cost does not grow with their notes.
  const newest = ways.map(
    (way) => sql`select id from (select id from ${notes}
      where ${and(way, hasWords, ne(notes.id, exceptId))} order by createdAt desc limit ${limit})`,
  );
  return db
    .select()
    .from(notes)
    .where(sql`${notes.id} in (${sql.join(newest, sql` union all `)})`)
    .orderBy(desc(notes.createdAt))
    .limit(limit);
});

/** Newest first. It includes the shared note of each conference that they were in, and no emoji that stands alone. */
export function notesAbout(db: Queries, { contactId, numberKey }: Someone, limit: number, exceptId = "") {
  return newestNotes(db).all({ contactId, numberKey, limit, exceptId });
}

export async function lastNoteAbout(db: Queries, party: Someone, exceptId?: string): Promise<Note | null> {
  return (await notesAbout(db, party, 1, exceptId))[0] ?? null;
}

/** Made from the note or its call, or moved from here. Oldest first. */
export function tasksOfNote(db: Queries, note: Pick<Draft, "id" | "callId" | "movedTaskId">): Promise<Task[]> {
  const { id, callId, movedTaskId } = note;
  return db
    .select()
    .from(tasks)
    .where(
      or(
        eq(tasks.noteId, id),
        callId ? eq(tasks.callId, callId) : undefined,
        movedTaskId ? eq(tasks.id, movedTaskId) : undefined,
      ),
    )
    .orderBy(tasks.createdAt, sql`rowid`);
}
