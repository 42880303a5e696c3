import { z } from "zod/v3";

import type { Task } from "@/drizzle/schema";
import type { Party } from "@/lib/contacts/party";
import { lineRule } from "@/lib/text/line-rule";

export type TaskType = Task["type"];
export type TaskPriority = Task["priority"];

export const TITLE_LIMIT = 120;
export const PLAIN_CALLBACK = "Call back";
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

/** A time that is already saved may have passed, so that an overdue task can still be renamed. */
export function dueAtRule(now: () => Date, savedDueAt: Date | null = null) {
  return z
    .date({ errorMap: () => ({ message: "Pick a date and a time." }) })
    .refine((dueAt) => dueAt > now() || dueAt.getTime() === savedDueAt?.getTime(), PAST_TIME);
}

/** The rules of a task, for the engine and for the form's resolver. */
export function taskRules(now: () => Date, savedDueAt: Date | null = null) {
  return z
    .object({
      title: lineRule("task", "title", TITLE_LIMIT),
      type: z.enum(["callback", "followup", "todo"]),
      priority: z.enum(["normal", "high"]),
      dueAt: dueAtRule(now, savedDueAt).nullable(),
      number: z.string().nullable(),
    })
    .refine((task) => task.type !== "callback" || task.dueAt !== null, {
      path: ["dueAt"],
      message: "A callback needs a time.",
    })
    .refine((task) => task.type !== "callback" || /\p{Nd}/u.test(task.number ?? ""), {
      path: ["number"],
      message: "A callback needs a number to call.",
    });
}
