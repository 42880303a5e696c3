import type { SnoozeMinutes, TaskPriority } from "@/lib/tasks/types";

/** One notification. */
export interface Alert {
  id: string;
  title: string;
  body: string;
  priority: TaskPriority;
  buttons: "call" | "task" | "none";
}

export type PressAction = "open" | "call" | "snooze" | "done";

export interface Press {
  alertId: string;
  action: PressAction;
}

/** Worst first. "inexact" makes a reminder late, and the rest can stop it. */
export const PROBLEMS = ["permission", "high-channel", "restricted", "inexact", "normal-channel"] as const;
export type Problem = (typeof PROBLEMS)[number];

/** What the engine needs from Android. */
export interface ReminderPhone {
  /** Makes the channels and buttons. */
  prepare(): Promise<void>;
  problems(): Promise<Problem[]>;
  /** Shows Android's prompt where there is one, and otherwise its settings page if `orSettings` is set. */
  resolve(problem: Problem, orSettings: boolean): Promise<void>;
  /** Alerts that have not rung. Android may have dropped their alarms all the same. */
  listed(): Promise<string[]>;
  shown(): Promise<string[]>;
  /** An alert from before this time may never have reached the shade. */
  lastLapse(): Promise<Date>;
  /** Does nothing, silently, if the time has passed. */
  arm(alert: Alert, at: Date): Promise<void>;
  disarm(id: string): Promise<void>;
  show(alert: Alert): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Feeds the notice that is posted after a lapse with no JavaScript running. */
  mirror(dueTimes: Date[]): Promise<void>;
  clearOverdueNotice(): Promise<void>;
  erase(): Promise<void>;
}

/** An `id` is a task's `notificationId`. Each call changes rows, and the alarms follow from those. */
export interface NotificationService {
  /** The task keeps its new time even when the answer is "denied". */
  schedule(taskId: string, dueAt: Date, priority: TaskPriority): Promise<"scheduled" | "denied">;
  /** Silences the reminder and leaves its task open. */
  cancel(id: string): Promise<void>;
  snooze(id: string, minutes: SnoozeMinutes): Promise<void>;
}
