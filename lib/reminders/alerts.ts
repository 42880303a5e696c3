import { formatNumber } from "@/lib/numbers/engine";
import type { TaskPriority, TaskType } from "@/lib/tasks/types";

import { alertId, type Round } from "./ids";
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
  return {
    id: alertId(task, round),
    title: round === "second" ? `Still due: ${heading}` : heading,
    body: task.title,
    priority: task.priority,
    buttons: task.number ? "call" : "task",
  };
}

export function notice(id: string, title: string, body: string): Alert {
  return { id, title, body, priority: "high", buttons: "none" };
}
