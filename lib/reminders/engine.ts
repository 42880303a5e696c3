import { addSeconds } from "date-fns/addSeconds";
import { createStore } from "zustand/vanilla";

import { reminders } from "@/drizzle/schema";
import { partyPath, type Party } from "@/lib/contacts/party";
import { createQueue } from "@/lib/queue";
import type { TaskEngine } from "@/lib/tasks/engine";
import { readTask } from "@/lib/tasks/queries";

import { notice } from "./alerts";
import { parseAlertId, TEST_ID } from "./ids";
import { isBlocked } from "./plan";
import { isAnswered, writeProgress } from "./progress";
import { createReconciler, type Period, type ReconcilerParts } from "./reconcile";
import type { NotificationService, Press, Problem } from "./types";

export const TEST_DELAY_SECONDS = 5;

interface ReminderParts extends ReconcilerParts {
  tasks: Pick<TaskEngine, "update" | "complete" | "snooze">;
  openScreen: (path: string) => void;
  /** Resolves with whether the call went out. */
  placeCall: (request: { number: string; simSlot: number | null }) => Promise<boolean>;
}

function reminderPath(task: Party & { id: string }): string {
  const [page, id] = [partyPath(task), encodeURIComponent(task.id)];
  return page ? `${page}${page.includes("?") ? "&" : "?"}task=${id}` : `/tasks/${id}`;
}

export function createReminderEngine(parts: ReminderParts) {
  const { db, now, phone, tasks, openScreen, placeCall } = parts;
  const reconciler = createReconciler(parts);
  const enqueue = createQueue();
  /** `problems` is null until Android has been asked. */
  const health = createStore<{ problems: Problem[] | null }>(() => ({ problems: null }));
  let nextPass: Promise<Problem[]> | null = null;

  /** Any number of requests share the pass that has not started yet. */
  function reconcile(): Promise<Problem[]> {
    nextPass ??= enqueue(async () => {
      nextPass = null;
      const problems = await reconciler.run();
      if (String(problems) !== String(health.getState().problems)) health.setState({ problems });
      return problems;
    });
    return nextPass;
  }

  /** Answers an alert at most once, and resolves with its task if this was the time. */
  function answer(id: string, change?: (taskId: string, only: { dueAt: Date }) => Promise<unknown>) {
    return enqueue(async () => {
      const alert = parseAlertId(id);
      if (!alert || (await isAnswered(db, alert.taskId, alert.dueAt))) return null;
      const task = await readTask(db, alert.taskId);
      if (!task || task.status === "done" || task.dueAt?.getTime() !== alert.dueAt.getTime()) return null;
      await change?.(task.id, alert);
      await writeProgress(db, { ...alert, stage: "answered", alertAt: now() });
      return task;
    });
  }

  const service: NotificationService = {
    async schedule(taskId, dueAt, priority) {
      await tasks.update(taskId, { dueAt, priority });
      return isBlocked(priority, await reconcile()) ? "denied" : "scheduled";
    },
    async cancel(id) {
      await answer(id);
      await reconcile();
    },
    async snooze(id, minutes) {
      await answer(id, (taskId, only) => tasks.snooze(taskId, minutes, only));
      await reconcile();
    },
  };

  /** Android can deliver one press several times, and again after a restart of the app. */
  async function press({ alertId, action }: Press): Promise<void> {
    if (action === "snooze") return service.snooze(alertId, 10);
    const task = await answer(alertId, action === "done" ? tasks.complete : undefined);
    try {
      if (!parseAlertId(alertId)) openScreen(alertId === TEST_ID ? "/settings/reminders" : "/tasks");
      if (!task || action === "done") return;
      const { number, simSlot } = task;
      if (!(action === "call" && number && (await placeCall({ number, simSlot })))) openScreen(reminderPath(task));
    } finally {
      await reconcile();
    }
  }

  async function resolve(problem: Problem, orSettings = true) {
    await phone.prepare();
    await phone.resolve(problem, orSettings);
    return reconcile();
  }

  return {
    ...service,
    health,
    reconcile,
    press,
    resolve,

    watch: (onFailure: (error: unknown) => void) => reconciler.onStale(() => reconcile().catch(onFailure)),

    noteUnheard: reconciler.noteUnheard,

    callEnded(call: Period) {
      reconciler.noteEndedCall(call);
      return reconcile();
    },

    /** For onboarding. Exact alarms are no use without notifications, so a refusal ends it. */
    async requestAccess() {
      const problems = await resolve("permission", false);
      if (problems.includes("inexact") && !problems.includes("permission")) await resolve("inexact");
    },

    /** Goes through a real alarm, so that it tests what a callback depends on. */
    async sendTest(): Promise<"scheduled" | "denied"> {
      if (isBlocked("high", await reconcile())) return "denied";
      const test = notice(TEST_ID, "Test reminder", "Your callbacks will ring like this.");
      await phone.arm(test, addSeconds(now(), TEST_DELAY_SECONDS));
      return "scheduled";
    },

    erase: () =>
      enqueue(async () => {
        await phone.erase();
        await db.delete(reminders);
      }),
  };
}

export type ReminderEngine = ReturnType<typeof createReminderEngine>;
