import { formatNumber } from "@/lib/numbers/engine";
import { PLAIN_CALLBACK, type TaskPriority, type TaskType } from "@/lib/tasks/types";

import { alertId, moreDueId, type Round } from "./ids";
import type { Alert } from "./types";

/** An unfinished task with a time, under its contact's present name. */
export interface DueTask {
  id: string;
  title: string;
  type: TaskType;
  priority: TaskPriority;
  dueAt: Date;
  updatedAt: Date;
  name: string | null;
  number: string | null;
  notificationId: string | null;
}

const HEADINGS: Record<TaskType, { alone: string; withName: string }> = {
  callback: { alone: "Callback", withName: "Call back" },
  followup: { alone: "Follow-up", withName: "Follow up with" },
  todo: { alone: "To-do", withName: "To-do for" },
};

/** Says who and what was promised. Never the note: this can show on the lock screen. */
export function alertFor(task: DueTask, round: Round, region: string | undefined): Alert {
  const who = task.name ?? (task.number && formatNumber(task.number, region));
  const heading = who ? `${HEADINGS[task.type].withName} ${who}` : HEADINGS[task.type].alone;
  const repeatsHeading = task.type === "callback" && task.title === PLAIN_CALLBACK;
  return {
    id: alertId(task, round),
    title: round === "second" ? `Still due: ${heading}` : heading,
    body: repeatsHeading ? "" : task.title,
    priority: task.priority,
    buttons: task.number ? "call" : "task",
  };
}

/** An alarm that should exist. Its words wait until it has to be set, because formatting a number is slow. */
export interface Alarm {
  id: string;
  at: Date;
  /** Differs whenever the time or the words would. */
  version: string;
  words: () => Alert;
}

export function alarmFor(task: DueTask, round: Round, at: Date, region: string | undefined): Alarm {
  const { type, priority, number, name, title } = task;
  const version = [at.getTime(), region, type, priority, number, name, title].join("\n");
  return { id: alertId(task, round), at, version, words: () => alertFor(task, round, region) };
}

/** Rings when the reminders that were set ahead run out, or are about to fill the shade. */
export function moreDueAlarm(at: Date): Alarm {
  const id = moreDueId(at);
  const words = () => notice(id, "More reminders are due", "Tap to see them, and to set the next ones.");
  return { id, at, version: "", words };
}

export function notice(id: string, title: string, body: string): Alert {
  return { id, title, body, priority: "high", buttons: "none" };
}
