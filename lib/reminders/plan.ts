import { addMinutes } from "date-fns/addMinutes";

import type { Reminder } from "@/drizzle/schema";

import { alarmFor, alertFor, moreDueAlarm, notice, type Alarm, type DueTask } from "./alerts";
import { alertId, BACKLOG_ID, TEST_ID } from "./ids";
import type { Alert, Problem } from "./types";

export const REPEAT_MINUTES = 10;
/** Two alarms each, against Android's limit of 500. */
const ARMED_TASKS = 200;
/** The newest overdue reminders keep a notification of their own, and one more stands for the rest. */
const SHOWN_TASKS = 10;
/** With the app closed, this many more can ring before the shade's limit of about 50 is near. */
const ROOM_IN_SHADE = 24;

export interface Situation {
  now: Date;
  /** Soonest first. */
  tasks: DueTask[];
  progress: Map<string, Reminder>;
  listed: Set<string>;
  shown: Set<string>;
  problems: Problem[];
  repeat: boolean;
  region: string | undefined;
  /** An alert at this time may never have reached the shade, or was wiped from it. */
  mayBeLost: (at: Date) => boolean;
  /** An alert at this time fell in the call that has just ended. */
  fellInCall: (at: Date) => boolean;
}

export interface Plan {
  /** Every alarm that should exist. */
  alarms: Alarm[];
  showNow: Alert[];
  /** What may stay in the shade. */
  keep: Set<string>;
  progress: Reminder[];
}

export function isBlocked(priority: DueTask["priority"], problems: Problem[]): boolean {
  return problems.includes("permission") || problems.includes(`${priority}-channel`);
}

function progressOf(task: DueTask, { progress, now }: Situation): Reminder {
  const known = progress.get(task.id);
  if (known?.dueAt.getTime() !== task.dueAt.getTime()) {
    return { taskId: task.id, dueAt: task.dueAt, stage: "waiting", alertAt: task.dueAt };
  }
  const editedSinceAlert = known.stage === "handed-over" && known.alertAt <= now && task.updatedAt > known.alertAt;
  return { ...known, stage: editedSinceAlert ? "answered" : known.stage };
}

function isOwed(task: DueTask, { stage, alertAt }: Reminder, { listed, shown, mayBeLost, fellInCall }: Situation) {
  if (fellInCall(alertAt)) return true;
  if (shown.has(alertId(task, "first")) || shown.has(alertId(task, "second"))) return false;
  return stage === "waiting" || listed.has(alertId(task, "first")) || mayBeLost(alertAt);
}

/** Decides, with no I/O, what Android should hold for these tasks. */
export function planReminders(situation: Situation): Plan {
  const { now, shown, problems, region } = situation;
  const plan: Plan = { alarms: [], showNow: [], keep: new Set([TEST_ID]), progress: [] };
  const all = situation.tasks.map((task) => ({ task, reminder: progressOf(task, situation) }));
  const unanswered = all.filter(({ reminder }) => reminder.stage !== "answered");
  const overdue = unanswered.filter(({ task }) => task.dueAt.getTime() <= now.getTime()).reverse();
  const upcoming = unanswered.slice(overdue.length);
  const repeats = (task: DueTask) => situation.repeat && task.priority === "high";

  function armSecond(task: DueTask, { alertAt }: Reminder) {
    const at = addMinutes(alertAt, REPEAT_MINUTES);
    if (repeats(task) && at > now) plan.alarms.push(alarmFor(task, "second", at, region));
  }

  let backlogGrew = false;
  overdue.forEach(({ task, reminder }, rank) => {
    const owed = isOwed(task, reminder, situation);
    if (owed && isBlocked(task.priority, problems)) {
      reminder.stage = "waiting";
      return;
    }
    reminder.stage = "handed-over";
    if (owed) reminder.alertAt = task.updatedAt > now ? task.updatedAt : now;
    const [first, second] = [alertId(task, "first"), alertId(task, "second")];
    if (rank >= SHOWN_TASKS) {
      backlogGrew ||= owed || shown.has(first) || shown.has(second);
      return;
    }
    const secondOwed = !owed && repeats(task) && situation.fellInCall(addMinutes(reminder.alertAt, REPEAT_MINUTES));
    if (owed || secondOwed) plan.showNow.push(alertFor(task, owed ? "first" : "second", region));
    plan.keep.add(!owed && (secondOwed || shown.has(second)) ? second : first);
    armSecond(task, reminder);
  });
  plan.showNow.reverse();

  if (overdue.length > SHOWN_TASKS) plan.keep.add(BACKLOG_ID);
  if (backlogGrew && !shown.has(BACKLOG_ID)) {
    plan.showNow.unshift(notice(BACKLOG_ID, "Callbacks overdue", "There are more than fit here. Tap to see them all."));
  }

  upcoming.forEach(({ task, reminder }, rank) => {
    const armed = rank < ARMED_TASKS;
    // A blocked one is armed too, in case it is allowed before its time, but it is not trusted to have rung.
    reminder.stage = armed && !isBlocked(task.priority, problems) ? "handed-over" : "waiting";
    reminder.alertAt = task.dueAt;
    if (rank === ROOM_IN_SHADE || rank === ARMED_TASKS) plan.alarms.push(moreDueAlarm(task.dueAt));
    if (!armed) return;
    plan.alarms.push(alarmFor(task, "first", task.dueAt, region));
    armSecond(task, reminder);
  });

  plan.progress = all.map(({ reminder }) => reminder);
  return plan;
}
