export type Round = "first" | "second";

const PREFIX = "reminder:";
const TASK_ALERT = /^reminder:(?:first|second):(-?\d+):(.+)$/;

export const TEST_ID = `${PREFIX}test`;
export const BACKLOG_ID = `${PREFIX}backlog`;
export const moreDueId = (at: Date) => `${PREFIX}more:${at.getTime()}`;

/** The app's other notifications, such as a live call's, are not ours to clear. */
export const isReminderId = (id: string) => id.startsWith(PREFIX);

/** It holds the due time, so a press on a notification from before a snooze or an edit matches nothing. */
export const alertId = (task: { id: string; dueAt: Date }, round: Round) =>
  `${PREFIX}${round}:${task.dueAt.getTime()}:${task.id}`;

export function parseAlertId(id: string): { taskId: string; dueAt: Date } | null {
  const [, dueAt, taskId] = TASK_ALERT.exec(id) ?? [];
  return taskId ? { taskId, dueAt: new Date(Number(dueAt)) } : null;
}
