import { subDays } from "date-fns/subDays";
import { and, eq, isNotNull, isNull, or } from "drizzle-orm";

import { contacts, reminders, tasks, type Reminder } from "@/drizzle/schema";
import { presentIdentity } from "@/lib/contacts/party";
import { prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { unfinished } from "@/lib/tasks/queries";
import type { TaskPriority, TaskType } from "@/lib/tasks/types";

import type { DueTask } from "./alerts";
import { alertId } from "./ids";

/** A finished task's reminder is remembered for this long, so that Undo or a replayed press does not revive it. */
const REMEMBERED_DAYS = 7;

type DueRow = [string, string, TaskType, TaskPriority, number, number, string | null, string | null, string | null];
type ProgressRow = [string, number, Reminder["stage"], number];

const dueTasks = prepared((db) => {
  const { id, title, type, priority, dueAt, updatedAt, number, notificationId } = tasks;
  return db
    .select({ id, title, type, priority, dueAt, updatedAt, number, notificationId, name: presentIdentity(tasks).name })
    .from(tasks)
    .leftJoin(contacts, eq(contacts.id, tasks.contactId))
    .where(and(unfinished(), isNotNull(dueAt)))
    .orderBy(dueAt, id);
});

const allProgress = prepared((db) => {
  const { taskId, dueAt, stage, alertAt } = reminders;
  return db.select({ taskId, dueAt, stage, alertAt }).from(reminders);
});

// These two run after every change to a task, and drizzle's own mapping of the rows would be a third of that time.
export async function readDueTasks(db: Queries): Promise<DueTask[]> {
  const rows = await dueTasks(db).values();
  return (rows as DueRow[]).map(([id, title, type, priority, due, updated, number, notificationId, name]) => {
    const [dueAt, updatedAt] = [new Date(due), new Date(updated)];
    return { id, title, type, priority, dueAt, updatedAt, number, notificationId, name };
  });
}

export async function readProgress(db: Queries): Promise<Map<string, Reminder>> {
  const rows = await allProgress(db).values();
  return new Map(
    (rows as ProgressRow[]).map(([taskId, due, stage, alert]) => [
      taskId,
      { taskId, dueAt: new Date(due), stage, alertAt: new Date(alert) },
    ]),
  );
}

export async function writeProgress(db: Queries, row: Reminder): Promise<void> {
  await db.insert(reminders).values(row).onConflictDoUpdate({ target: reminders.taskId, set: row });
}

export async function isAnswered(db: Queries, taskId: string, dueAt: Date): Promise<boolean> {
  const row = await db.select().from(reminders).where(eq(reminders.taskId, taskId)).get();
  return row?.stage === "answered" && row.dueAt.getTime() === dueAt.getTime();
}

/** A missing row means "waiting". */
function isSameProgress(row: Reminder, saved: Reminder | undefined): boolean {
  if (row.stage !== (saved?.stage ?? "waiting")) return false;
  if (row.stage === "waiting") return true;
  return row.dueAt.getTime() === saved?.dueAt.getTime() && row.alertAt.getTime() === saved.alertAt.getTime();
}

interface Pass {
  due: DueTask[];
  before: Map<string, Reminder>;
  after: Reminder[];
  now: Date;
}

export type Write = (tx: Queries) => Promise<unknown>;

/** Only what differs, since each write to a task makes the screens read again. */
export async function progressWrites(db: Queries, { due, before, after, now }: Pass): Promise<Write[]> {
  const next = new Map(after.map((row) => [row.taskId, row]));
  const rememberedSince = subDays(now, REMEMBERED_DAYS);
  const writes: Write[] = [];
  const setNotificationId = (id: string, notificationId: string | null) =>
    writes.push((tx) => tx.update(tasks).set({ notificationId }).where(eq(tasks.id, id)));

  for (const row of after) {
    if (!isSameProgress(row, before.get(row.taskId))) writes.push((tx) => writeProgress(tx, row));
  }
  for (const row of before.values()) {
    if (next.has(row.taskId)) continue;
    const remembered = row.dueAt <= now && row.alertAt > rememberedSince;
    if (!remembered) writes.push((tx) => tx.delete(reminders).where(eq(reminders.taskId, row.taskId)));
    else if (row.stage !== "answered") writes.push((tx) => writeProgress(tx, { ...row, stage: "answered" }));
  }
  for (const task of due) {
    const notificationId = next.get(task.id)?.stage === "handed-over" ? alertId(task, "first") : null;
    if (notificationId !== task.notificationId) setNotificationId(task.id, notificationId);
  }
  const finished = and(isNotNull(tasks.notificationId), or(eq(tasks.status, "done"), isNull(tasks.dueAt)));
  for (const { id } of await db.select({ id: tasks.id }).from(tasks).where(finished)) setNotificationId(id, null);
  return writes;
}
