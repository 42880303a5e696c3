import fc from "fast-check";
import Sqlite from "libsql";

import { parseAlertId } from "@/lib/reminders/ids";
import { REPEAT_MINUTES } from "@/lib/reminders/plan";

import { Killed, MINUTE, reminderRig } from "./rig";

const pick = fc.nat(5);
const minutes = fc.constantFrom(1, 2, 5, 10, 11, 30, 90);
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
/** The app dies after this many calls to Android or the database. */
const fuse = fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, { weight: 1, arbitrary: fc.nat(30) });
const often = (arbitrary) => ({ weight: 3, arbitrary });

export const sequences = fc.array(
  fc.oneof(
    often(step("create", { minutes, fuse, priority: fc.constantFrom("high", "normal") })),
    often(step("wait", { minutes })),
    often(step("press", { pick, fuse, button: fc.constantFrom("Snooze 10 min", "Done", "Call", undefined) })),
    step("edit", { pick, minutes, fuse }),
    step("snooze", { pick, fuse, minutes: fc.constantFrom(10, 30, 60) }),
    step("done", { pick, fuse }),
    step("delete", { pick, fuse }),
    step("replay", { pick }),
    step("swipe", { pick }),
    step("open", { fuse }),
    step("kill"),
    step("forceStop"),
    step("reboot", { minutes }),
    step("permission", { name: fc.constantFrom("notifications", "exactAlarms"), granted: fc.boolean() }),
  ),
  { minLength: 4, maxLength: 24, size: "max" },
);

const sqlite = new Sqlite(":memory:");
const statements = new Map();
/** Preparing the same few statements again would be most of the run's time. */
const cached = {
  exec: (sql) => sqlite.exec(sql),
  prepare: (sql) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql),
};
let migrated = false;

/** Plays one sequence, and counts what went wrong by the rules in docs/reminders.md. */
export async function play(steps) {
  if (migrated) sqlite.exec("delete from tasks; delete from reminders; delete from deletions");
  const rig = await reminderRig({ sqlite: cached });
  migrated = true;
  const { handset, log } = rig;
  const faults = { lost: 0, duplicate: 0, ghost: 0 };
  const presses = [];
  /** By task and due time: how often each alert rang, and how many restarts may have wiped it. */
  const promises = new Map();
  const keyOf = (taskId, dueAt) => `${taskId} ${dueAt.getTime()}`;
  const promiseOf = (key) => promises.get(key) ?? promises.set(key, { first: 0, second: 0, excuses: 0 }).get(key);
  const excuseAll = () => promises.forEach((promise) => promise.excuses++);
  const nth = (list, index) => list[index % list.length];
  let open = new Map();
  let heard = 0;
  /** The app died between a write and the next pass. Android cannot know of the change until it runs again. */
  let interrupted = false;
  /** Something has stopped Android from ringing on time, since the app last ran. */
  let hindered = false;
  let blindSpell = false;

  async function inApp(fuse, act = async (_app) => {}) {
    await rig.open();
    rig.dieAfter(fuse);
    await act(rig.app);
    await rig.settle();
  }
  const onTask = ({ pick, fuse }, act) =>
    inApp(fuse, async ({ tasks }) => open.size > 0 && act(tasks, nth([...open.values()], pick).id));

  const actions = {
    create: ({ minutes, priority, fuse }) => inApp(fuse, () => rig.promise(minutes, { priority })),
    edit: (given) => onTask(given, (tasks, id) => tasks.update(id, { dueAt: rig.in(given.minutes + 0.5) })),
    snooze: (given) => onTask(given, (tasks, id) => tasks.snooze(id, given.minutes)),
    done: (given) => onTask(given, (tasks, id) => tasks.complete(id)),
    delete: (given) => onTask(given, (tasks, id) => tasks.remove(id)),
    open: ({ fuse }) => inApp(fuse),
    wait: ({ minutes }) => handset.advance(minutes * MINUTE),
    kill: () => handset.killApp(),
    forceStop: () => ((hindered = true), handset.forceStop()),
    swipe: ({ pick }) => handset.shade.remove(nth(rig.shade(), pick)?.id),
    async reboot({ minutes }) {
      excuseAll();
      await handset.reboot({ offForMs: minutes * MINUTE });
      const missed = [...open.values()].some((task) => task.dueAt <= rig.in(0) && !rang(task));
      if (missed && !interrupted && handset.permissions.has("notifications") && rig.shade().length === 0) faults.lost++;
      hindered ||= missed;
    },
    async permission({ name, granted }) {
      excuseAll();
      hindered = true;
      if (!granted) await handset.killApp();
      blindSpell ||= name === "notifications" && !granted;
      handset.permissions.set(name, granted ? "granted" : "denied");
    },
    async press({ pick, button, fuse }) {
      const entry = nth(
        rig.shade().filter(({ actions }) => actions.length > 0),
        pick,
      );
      if (!entry) return;
      rig.dieAfter(fuse);
      await handset.shade.press(entry.id, button);
      if (rig.app) presses.push([entry.id, button]);
    },
    async replay({ pick }) {
      if (presses.length === 0) return;
      const effects = async () =>
        JSON.stringify([(await rig.rows()).map((row) => row.updatedAt), log.calls, log.screens]);
      const before = await effects();
      await rig.android.deliver(...nth(presses, pick));
      if ((await effects()) !== before) faults.duplicate++;
    },
  };

  function rang(task) {
    const { first, second } = promiseOf(keyOf(task.id, task.dueAt));
    return first + second > 0;
  }

  async function observe() {
    const before = open;
    const rows = (await rig.rows()).filter(({ status }) => status !== "done");
    open = new Map(rows.map((task) => [keyOf(task.id, task.dueAt), task]));
    for (const { id, at } of log.rings.slice(heard)) {
      const alert = parseAlertId(id);
      if (!alert) continue;
      const key = keyOf(alert.taskId, alert.dueAt);
      const round = id.includes(":second:") ? "second" : "first";
      const earliest = alert.dueAt.getTime() + (round === "second" ? REPEAT_MINUTES * MINUTE : 0);
      if (at < earliest || (!before.has(key) && !open.has(key) && !interrupted)) faults.ghost++;
      if (++promiseOf(key)[round] > 1 + promiseOf(key).excuses) faults.duplicate++;
    }
    heard = log.rings.length;
    const able = handset.permissions.has("notifications") && handset.permissions.has("exactAlarms");
    for (const task of open.values()) {
      const promise = promiseOf(keyOf(task.id, task.dueAt));
      // Refused while the app was closed, and allowed again before it next ran: only the Tasks tab can show it.
      promise.unringable ||= blindSpell && task.dueAt <= rig.in(0);
      const owed = task.dueAt <= rig.in(0) && !rang(task) && !promise.unringable;
      if (owed && able && !hindered && !interrupted) faults.lost++;
    }
  }

  async function perform(given) {
    await Promise.resolve(actions[given.kind](given)).catch((error) => {
      if (!(error instanceof Killed)) throw error;
    });
    rig.dieAfter(Infinity);
    const usesApp = ["create", "edit", "snooze", "done", "delete", "open"].includes(given.kind);
    const cutShort = (usesApp || given.kind === "press") && given.fuse !== Infinity && !rig.app;
    if (cutShort) interrupted = true;
    else if (usesApp) [interrupted, hindered, blindSpell] = [false, false, false];
    // A death between showing an alert and recording it errs towards showing it again.
    for (const row of cutShort ? await rig.rows() : []) promiseOf(keyOf(row.id, row.dueAt)).excuses++;
    await observe();
  }

  const ending = [
    { kind: "open", fuse: Infinity },
    { kind: "permission", name: "notifications", granted: true },
    { kind: "permission", name: "exactAlarms", granted: true },
    { kind: "open", fuse: Infinity },
    { kind: "kill" },
    { kind: "wait", minutes: 24 * 60 },
  ];
  for (const given of [...steps, ...ending]) await perform(given);
  if (log.failures.length > 0) throw log.failures[0];
  return { ...faults, rings: log.rings.length };
}
