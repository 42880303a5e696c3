import { and, count, eq, getTableColumns, inArray, lte } from "drizzle-orm";

import { contacts, notes, tasks, type Task } from "@/drizzle/schema";
import { isAbout, presentIdentity, type Someone } from "@/lib/contacts/party";
import type { Queries } from "@/lib/database/types";

/** A task with its contact's present name and photo. */
export type NamedTask = Task & { photoUri: string | null };

/** A snoozed task is still to be done. */
export const unfinished = () => inArray(tasks.status, ["open", "snoozed"]);

export function selectNamedTasks(db: Queries) {
  return db
    .select({ ...getTableColumns(tasks), ...presentIdentity(tasks) })
    .from(tasks)
    .leftJoin(contacts, eq(contacts.id, tasks.contactId));
}

export async function readTask(db: Queries, id: string): Promise<NamedTask | null> {
  return (await selectNamedTasks(db).where(eq(tasks.id, id)).get()) ?? null;
}

/** Soonest first. */
export function openCallbacksTo(db: Queries, party: Someone): Promise<NamedTask[]> {
  return selectNamedTasks(db)
    .where(and(unfinished(), eq(tasks.type, "callback"), isAbout(tasks, party)))
    .orderBy(tasks.dueAt);
}

export async function countOverdueCallbacks(db: Queries, now: Date): Promise<number> {
  const overdue = and(unfinished(), eq(tasks.type, "callback"), lte(tasks.dueAt, now));
  return (await db.select({ total: count() }).from(tasks).where(overdue).get())?.total ?? 0;
}

/** The text of the note that a task came from, or of its call's note. */
export async function readNoteBehind(db: Queries, { noteId, callId }: Pick<Task, "noteId" | "callId">) {
  const source = noteId ? eq(notes.id, noteId) : callId && eq(notes.callId, callId);
  if (!source) return null;
  return (await db.select({ text: notes.text }).from(notes).where(source).get())?.text.trim() || null;
}
