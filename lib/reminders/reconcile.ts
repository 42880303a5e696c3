import type { EngineContext } from "@/lib/context";
import type { SettingsStore } from "@/lib/settings/store";

import { alertId, TEST_ID } from "./ids";
import { isBlocked, planReminders } from "./plan";
import { progressWrites, readDueTasks, readProgress, type Write } from "./progress";
import type { Problem, ReminderPhone } from "./types";

export interface Period {
  from: Date;
  to: Date;
}

export interface ReconcilerParts extends Pick<EngineContext, "db" | "now" | "region"> {
  phone: ReminderPhone;
  settings: Pick<SettingsStore, "get" | "loaded">;
  inCall: () => boolean;
}

const within = (periods: Period[]) => (at: Date) => periods.some(({ from, to }) => at >= from && at <= to);

/** The one step that brings Android into line with the task rows. It can be cut short anywhere and run again. */
export function createReconciler({ db, now, region, phone, settings, inCall }: ReconcilerParts) {
  /** What this run of the app has armed. Android's own list cannot be trusted, so a new run arms everything. */
  const armed = new Map<string, string>();
  const unheard: Period[] = [];
  const endedCalls: Period[] = [];
  let armedUnder = "";
  let prepared = false;
  let nextCommitIsOurs = false;

  async function save(writes: Write[]) {
    if (writes.length === 0) return;
    try {
      await db.atomically(async (tx) => {
        for (const write of writes) await write(tx);
        nextCommitIsOurs = true;
      });
    } finally {
      nextCommitIsOurs = false;
    }
  }

  async function run(): Promise<Problem[]> {
    await settings.loaded;
    if (!prepared) await phone.prepare();
    prepared = true;

    const [blind, calls] = [[...unheard], inCall() ? [] : [...endedCalls]];
    const startedAt = now();
    const [problems, lastLapse] = [await phone.problems(), await phone.lastLapse()];
    // Whatever else drops an alarm or makes it inexact also ends this run of the app.
    const conditions = `${problems} ${lastLapse.getTime()}`;
    if (conditions !== armedUnder) armed.clear();
    armedUnder = conditions;
    // In this order, an alarm that rings between the two reads is in both, and never in neither.
    const listed = new Set(await phone.listed());
    const shown = new Set(await phone.shown());
    const [due, before] = [await readDueTasks(db), await readProgress(db)];
    // For one that fell due during these reads, they cannot say whether it rang.
    const next = due.find(({ dueAt }) => dueAt > startedAt);
    if (next && next.dueAt <= now()) return run();
    const plan = planReminders({
      now: startedAt,
      tasks: due,
      progress: before,
      listed,
      shown,
      problems,
      repeat: settings.get().repeatReminders,
      region: region(),
      mayBeLost: (at) => (at < lastLapse && lastLapse <= startedAt) || within(blind)(at),
      fellInCall: within(calls),
    });

    const wanted = new Set([TEST_ID, ...plan.alarms.map(({ id }) => id)]);
    const showing = new Set(plan.showNow.map(({ id }) => id));
    for (const id of shown) if (!plan.keep.has(id)) await phone.dismiss(id);
    for (const alert of plan.showNow) {
      if (shown.has(alert.id)) await phone.dismiss(alert.id);
      await phone.show(alert);
    }
    // After the showing: an overdue entry in the list is the only proof that its alarm never rang.
    for (const id of listed) if (!wanted.has(id) || showing.has(id)) await phone.disarm(id);
    for (const id of armed.keys()) if (!wanted.has(id) || !listed.has(id)) armed.delete(id);
    const justArmed = new Set<string>();
    for (const { id, at, version, words } of plan.alarms) {
      if (armed.get(id) === version) continue;
      await phone.arm(words(), at);
      armed.set(id, version);
      if (!shown.has(id)) justArmed.add(id);
    }

    // Android ignores an alarm whose time passed before this step had set it.
    const endedAt = now().getTime();
    const overtaken = plan.progress.filter(
      ({ taskId: id, dueAt }) => dueAt.getTime() <= endedAt && justArmed.has(alertId({ id, dueAt }, "first")),
    );
    for (const row of overtaken) row.stage = "waiting";
    await save(await progressWrites(db, { due, before, after: plan.progress, now: startedAt }));
    await phone.mirror(plan.progress.filter(({ stage }) => stage !== "answered").map(({ dueAt }) => dueAt));
    if (!isBlocked("high", problems)) await phone.clearOverdueNotice();
    unheard.splice(0, blind.length);
    endedCalls.splice(0, calls.length);
    return overtaken.length > 0 ? run() : problems;
  }

  return {
    run,
    /** Reports each change to a task, or to the name of the contact that it shows, except a pass's own. */
    onStale: (listener: () => void) =>
      db.onChange((tables) => {
        if (!nextCommitIsOurs && (tables.has("tasks") || tables.has("contacts"))) listener();
        nextCommitIsOurs = false;
      }),
    noteUnheard: (period: Period) => void unheard.push(period),
    noteEndedCall: (period: Period) => void endedCalls.push(period),
  };
}
