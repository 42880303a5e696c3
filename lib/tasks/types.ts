import * as z from "zod/mini";

import type { Task } from "@/drizzle/schema";
import type { Party } from "@/lib/contacts/party";

export type TaskType = Task["type"];
export type TaskPriority = Task["priority"];

export const TITLE_LIMIT = 120;
export const PAST_TIME = "That time has passed. Pick a time in the future.";

export const SNOOZE_MINUTES = [10, 30, 60] as const;
export type SnoozeMinutes = (typeof SNOOZE_MINUTES)[number];

export const DEFAULT_PRIORITY: Record<TaskType, TaskPriority> = { callback: "high", followup: "high", todo: "normal" };

/** What a user can set. The task form holds exactly these. */
export interface TaskFields {
  title: string;
  type: TaskType;
  priority: TaskPriority;
  dueAt: Date | null;
  number: string | null;
}

/** A number alone is enough: its contact is looked up. The SIM is the call's unless one is given. */
export type NewTask = Pick<TaskFields, "title" | "type"> &
  Partial<TaskFields & Party & Pick<Task, "id" | "callId" | "simSlot" | "owner" | "noteId" | "itemKey" | "context">>;

export type TaskChange = Partial<TaskFields & Party & Pick<Task, "owner" | "context" | "itemKey">>;

const titleRule = z.string().check(
  z.overwrite((title) => title.replace(/\s+/g, " ").trim()),
  z.refine((title) => /[^\s\u200b-\u200f\u2060\ufeff]/.test(title), "Give the task a title."),
  z.refine((title) => [...title].length <= TITLE_LIMIT, `Keep the title to ${TITLE_LIMIT} characters.`),
);

/** A time that is already saved may have passed, so that an overdue task can still be renamed. */
export function dueAtRule(now: () => Date, savedDueAt: Date | null = null) {
  return z
    .date("Pick a date and a time.")
    .check(z.refine((dueAt) => dueAt > now() || dueAt.getTime() === savedDueAt?.getTime(), PAST_TIME));
}

/** The rules of a task, for the engine and for the form's resolver. */
export function taskRules(now: () => Date, savedDueAt: Date | null = null) {
  return z
    .object({
      title: titleRule,
      type: z.enum(["callback", "followup", "todo"]),
      priority: z.enum(["normal", "high"]),
      dueAt: z.nullable(dueAtRule(now, savedDueAt)),
      number: z.nullable(z.string()),
    })
    .check(
      z.refine((task) => task.type !== "callback" || task.dueAt !== null, {
        path: ["dueAt"],
        error: "A callback needs a time.",
      }),
      z.refine((task) => task.type !== "callback" || /\p{Nd}/u.test(task.number ?? ""), {
        path: ["number"],
        error: "A callback needs a number to call.",
      }),
    );
}
