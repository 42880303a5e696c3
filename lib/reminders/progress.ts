import { subDays } from "date-fns/subDays";
import { and, eq, isNotNull, notInArray } from "drizzle-orm";

import { contacts, reminders, tasks, type Reminder } from "@/drizzle/schema";
import { presentIdentity } from "@/lib/contacts/party";
import type { Database, Queries } from "@/lib/database/types";
import { unfinished } from "@/lib/tasks/queries";

import type { DueTask } from "./alerts";
import { alertId } from "./ids";

/** A finished task's reminder is remembered for this long, so that Undo or a replayed press does not revive it. */
const REMEMBERED_DAYS = 7;

const hasReminder = () => and(unfinished(), isNotNull(tasks.dueAt));

export async function readDueTasks(db: Queries): Promise<DueTask[]> {
  const { id, title, type, priority, dueAt, updatedAt, number, notificationId } = tasks;
  const rows = await db
    .select({ id, title, type, priority, dueAt, updatedAt, number, notificationId, name: presentIdentity(tasks).name })
    .from(tasks)
    .leftJoin(contacts, eq(contacts.id, tasks.contactId))
    .where(hasReminder())
    .orderBy(dueAt, id);
  return rows.filter((row): row is DueTask => row.dueAt !== null);
}

export async function readProgress(db: Queries): Promise<Map<string, Reminder>> {
  return new Map((await db.select().from(reminders)).map((row) => [row.taskId, row]));
}

export async function writeProgress(db: Queries, row: Reminder): Promise<void> {
  await db.insert(reminders).values(row).onConflictDoUpdate({ target: reminders.taskId, set: row });
}

export async function isAnswered(db: Queries, taskId: string, dueAt: Date): Promise<boolean> {
  const row = await db.select().from(reminders).where(eq(reminders.taskId, taskId)).get();
  return row?.stage === "answered" && row.dueAt.getTime() === dueAt.getTime();
}

const fingerprint = (row: Reminder | undefined) =>
  !row || row.stage === "waiting" ? "" : `${row.stage} ${row.dueAt.getTime()} ${row.alertAt.getTime()}`;

/** Writes only what differs, since each write to a task starts another pass. */
export async function saveProgress(
  db: Database,
  { due, before, after, now }: { due: DueTask[]; before: Map<string, Reminder>; after: Reminder[]; now: Date },
): Promise<void> {
  const next = new Map(after.map((row) => [row.taskId, row]));
  const ended = [...before.values()].filter(({ taskId }) => !next.has(taskId));
  await db.atomically(async (tx) => {
    for (const row of after) if (fingerprint(row) !== fingerprint(before.get(row.taskId))) await writeProgress(tx, row);
    for (const row of ended) {
      const remembered = row.dueAt <= now && row.alertAt > subDays(now, REMEMBERED_DAYS);
      if (!remembered) await tx.delete(reminders).where(eq(reminders.taskId, row.taskId));
      else if (row.stage !== "answered") await writeProgress(tx, { ...row, stage: "answered" });
    }
    for (const task of due) {
      const notificationId = next.get(task.id)?.stage === "handed-over" ? alertId(task, "first") : null;
      if (notificationId !== task.notificationId) {
        await tx.update(tasks).set({ notificationId }).where(eq(tasks.id, task.id));
      }
    }
    const dueIds = tx.select({ id: tasks.id }).from(tasks).where(hasReminder());
    const stale = and(isNotNull(tasks.notificationId), notInArray(tasks.id, dueIds));
    if (await tx.select({ id: tasks.id }).from(tasks).where(stale).get()) {
      await tx.update(tasks).set({ notificationId: null }).where(stale);
    }
  });
}
