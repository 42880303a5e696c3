import { and, eq, or, sql } from "drizzle-orm";

import { calls, tasks, type Task } from "@/drizzle/schema";
import { identifyParty, partyOf, type Party } from "@/lib/contacts/party";
import type { EngineContext } from "@/lib/context";
import { deleteWithMarker, forgetDeletion } from "@/lib/database/deletions";
import type { Queries } from "@/lib/database/types";
import { parseOrRefuse, Refusal } from "@/lib/failure";
import { foldText } from "@/lib/text/fold";

import { openCallbacksTo } from "./queries";
import { snoozeTarget } from "./snooze";
import {
  DEFAULT_PRIORITY,
  taskRules,
  type NewTask,
  type SnoozeMinutes,
  type TaskChange,
  type TaskFields,
} from "./types";

type Revision = Partial<Task> | null;

/** Limits a change to a task that is still unfinished and due at this time, so that a stale press does nothing. */
export interface StillDue {
  dueAt: Date;
}

const sameTime = (one: Date | null, other: Date | null) => one?.getTime() === other?.getTime();
const isPending = (task: Task, only?: StillDue) =>
  task.status !== "done" && (!only || sameTime(task.dueAt, only.dueAt));
const searchTextOf = ({ title, name }: Pick<Task, "title" | "name">) => foldText(`${title} ${name ?? ""}`);
const findTask = (tx: Queries, id: string) => tx.select().from(tasks).where(eq(tasks.id, id)).get();

function findTwin(tx: Queries, { id, noteId, itemKey }: NewTask) {
  const sameItem = noteId && itemKey ? and(eq(tasks.noteId, noteId), eq(tasks.itemKey, itemKey)) : undefined;
  const twin = or(id ? eq(tasks.id, id) : undefined, sameItem) ?? sql`0`;
  return tx.select().from(tasks).where(twin).get();
}

async function simOfCall(tx: Queries, callId: string | null | undefined) {
  if (!callId) return null;
  return (await tx.select({ slot: calls.simSlot }).from(calls).where(eq(calls.id, callId)).get())?.slot ?? null;
}

/** Writes task rows and nothing else. Reminders follow from the rows, so no caller has to schedule or cancel one. */
export function createTaskEngine({ db, now, newId, region }: EngineContext) {
  function checked(fields: TaskFields, savedDueAt: Date | null): Omit<TaskFields, "number"> {
    return parseOrRefuse(taskRules(now, savedDueAt), fields);
  }

  async function resolveParty(tx: Queries, given: Partial<Party>): Promise<Party> {
    const found = await identifyParty(tx, given.number ?? null, region());
    return {
      number: found.number,
      numberKey: (found.number && given.numberKey) || found.numberKey,
      contactId: given.contactId ?? found.contactId,
      name: (given.contactId ? (given.name ?? found.name) : (found.name ?? given.name)) ?? null,
    };
  }

  /** Always later than the last change, so that a merge keeps this one even if the clock was set back. */
  const stampAfter = (task: Task) => new Date(Math.max(now().getTime(), task.updatedAt.getTime() + 1));

  /** Resolves with null if the task has gone or `revise` declines. */
  function revising(id: string, revise: (task: Task, tx: Queries) => Revision | Promise<Revision>) {
    return db.atomically(async (tx): Promise<Task | null> => {
      const task = await findTask(tx, id);
      const revision = task && (await revise(task, tx));
      if (!task || !revision) return null;
      const next = { ...task, ...revision, updatedAt: stampAfter(task) };
      next.searchText = searchTextOf(next);
      await tx.update(tasks).set(next).where(eq(tasks.id, id));
      return next;
    });
  }

  return {
    /** Given an id, or a note and an item, that a task already has, it returns that task unchanged. */
    create: (input: NewTask) =>
      db.atomically(async (tx): Promise<Task> => {
        const twin = await findTwin(tx, input);
        if (twin) return twin;
        const { title, type, dueAt = null, priority = DEFAULT_PRIORITY[type] } = input;
        const party = await resolveParty(tx, input);
        const fields = checked({ title, type, priority, dueAt, number: party.number }, null);
        const task: Task = {
          ...fields,
          ...party,
          id: input.id ?? newId(),
          status: "open",
          callId: input.callId ?? null,
          simSlot: input.simSlot ?? (await simOfCall(tx, input.callId)),
          notificationId: null,
          owner: input.owner ?? "me",
          noteId: input.noteId ?? null,
          itemKey: input.itemKey ?? null,
          context: input.context ?? null,
          createdAt: now(),
          updatedAt: now(),
          searchText: searchTextOf({ title: fields.title, name: party.name }),
        };
        await forgetDeletion(tx, tasks, task.id);
        await tx.insert(tasks).values(task);
        return task;
      }),

    /** Changes only what is given. A new time reopens the task, since nobody picks one and wants no reminder. */
    async update(id: string, change: TaskChange): Promise<Task> {
      const updated = await revising(id, async (task, tx) => {
        const { title = task.title, type = task.type, priority = task.priority, dueAt = task.dueAt } = change;
        const { number = task.number, contactId = task.contactId } = change;
        const sameParty = number === task.number && contactId === task.contactId;
        const party = sameParty ? partyOf(task) : await resolveParty(tx, { ...change, number });
        return {
          ...checked({ title, type, priority, dueAt, number: party.number }, task.dueAt),
          ...party,
          status: sameTime(dueAt, task.dueAt) || (!dueAt && task.status === "done") ? task.status : "open",
          simSlot: party.numberKey === task.numberKey ? task.simSlot : null,
          owner: change.owner ?? task.owner,
          context: change.context === undefined ? task.context : change.context,
          itemKey: change.itemKey ?? task.itemKey,
        };
      });
      if (!updated) throw new Refusal("That task has been deleted.");
      return updated;
    },

    complete: (id: string, only?: StillDue) =>
      revising(id, (task) => (isPending(task, only) ? { status: "done" } : null)),

    /** Undoes `update`, given the task as it was, even if that time has passed. */
    revert: ({ id, title, type, priority, dueAt, status }: Task) =>
      revising(id, () => ({ title, type, priority, dueAt, status })),

    reopen: (id: string) => revising(id, (task) => (task.status === "done" ? { status: "open" } : null)),

    snooze: (id: string, minutes: SnoozeMinutes, only?: StillDue) =>
      revising(id, (task) =>
        isPending(task, only) ? { status: "snoozed", dueAt: snoozeTarget(task.dueAt, minutes, now()) } : null,
      ),

    /** Resolves with the row, for `restore`, or with null if it had already gone. */
    remove: (id: string) =>
      db.atomically(async (tx): Promise<Task | null> => {
        const task = await findTask(tx, id);
        if (task) await deleteWithMarker(tx, tasks, id, stampAfter(task));
        return task ?? null;
      }),

    /** Undoes `remove`, even if the task's time has passed since. */
    restore: (task: Task) =>
      db.atomically(async (tx) => {
        await forgetDeletion(tx, tasks, task.id);
        await tx
          .insert(tasks)
          .values({ ...task, notificationId: null, updatedAt: new Date(stampAfter(task).getTime() + 1) })
          .onConflictDoNothing();
      }),

    openCallbacksTo: (party: Pick<Party, "contactId" | "numberKey">) => openCallbacksTo(db, party),
  };
}

export type TaskEngine = ReturnType<typeof createTaskEngine>;
