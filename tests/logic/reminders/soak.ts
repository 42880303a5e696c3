import fc from "fast-check";
import Sqlite from "libsql";

import { parseAlertId } from "@/lib/reminders/ids";
import { REPEAT_MINUTES } from "@/lib/reminders/plan";
import { NOTICE_OWNER } from "@/preview/telecom/notices";

import { Killed, MINUTE, NUMBER, reminderRig } from "./rig";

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
    often(step("takeCall")),
    often(step("hangUp", { fuse, minutes, outcome: fc.constantFrom("left open", "done", "moved") })),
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
  const reminders = () => rig.shade().filter(({ owner }) => owner !== NOTICE_OWNER);
  const nth = (list, index) => list[index % list.length];
  let open = new Map();
  let heard = 0;
  /** The app died between a write and the next pass. Android cannot know of the change until it runs again. */
  let interrupted = false;
  /** Something has stopped Android from ringing on time, since the app last ran. */
  let hindered = false;
  /** Only with a screen in front is the app asked whether an alert may sound. */
  let inFront = true;
  /** Alerts that came silently during a call, and must sound when it ends. */
  const muffled = new Set();
  const inCall = () => rig.telephony.controls.calls().length > 0;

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
    async takeCall() {
      if (!inCall()) await rig.takeCall();
    },
    /** The post-call screen then asks whether the call settled the callback. */
    async hangUp({ fuse, minutes, outcome }) {
      if (!inCall()) return;
      // What sounded during the call, with no screen in front, sounds again after it.
      const callStart = parseInt(rig.telephony.controls.calls()[0].id, 10);
      for (const promise of promises.values()) if (promise.soundedAt >= callStart) promise.excuses++;
      if (!rig.app) muffled.clear();
      rig.dieAfter(fuse);
      await rig.telephony.controls.remoteHangUp();
      const { app } = rig;
      if (!app) return;
      await observe();
      await rig.open();
      const [callback] = await app.tasks.openCallbacksTo({ contactId: null, numberKey: NUMBER.replaceAll(" ", "") });
      if (callback && outcome === "done") await app.tasks.complete(callback.id);
      if (callback && outcome === "moved") await app.tasks.update(callback.id, { dueAt: rig.in(minutes + 0.25) });
      await rig.settle();
    },
    kill: () => handset.killApp(),
    forceStop: () => ((hindered = true), handset.forceStop()),
    swipe: ({ pick }) => handset.shade.remove(nth(reminders(), pick)?.id),
    async reboot({ minutes }) {
      excuseAll();
      await handset.reboot({ offForMs: minutes * MINUTE });
      hindered = expectNotice() || hindered;
    },
    async permission({ name, granted }) {
      excuseAll();
      hindered = true;
      if (!granted) await handset.killApp();
      // An alert in the very millisecond that a lapse ends would count as after it.
      await handset.advance(1);
      const regained = granted && !handset.permissions.has(name);
      handset.permissions.set(name, granted ? "granted" : "denied");
      if (regained) expectNotice();
    },
    async press({ pick, button, fuse }) {
      const entry = nth(
        reminders().filter(({ actions }) => actions.length > 0),
        pick,
      );
      if (!entry) return;
      rig.dieAfter(fuse);
      const { taskId, dueAt } = parseAlertId(entry.id);
      muffled.delete(keyOf(taskId, dueAt));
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

  const rang = (task) => promiseOf(keyOf(task.id, task.dueAt)).shown;

  /** After a lapse, the shade must tell of what was missed with no help from the app. */
  function expectNotice() {
    const missed = [...open.values()].some((task) => task.dueAt <= rig.in(0) && !rang(task));
    if (missed && !interrupted && handset.permissions.has("notifications") && reminders().length === 0) faults.lost++;
    return missed;
  }

  async function observe(overCall = false) {
    const before = open;
    const rows = (await rig.rows()).filter(({ status }) => status !== "done");
    open = new Map(rows.map((task) => [keyOf(task.id, task.dueAt), task]));
    for (const { id, at, silent } of log.rings.slice(heard)) {
      const alert = parseAlertId(id);
      if (!alert) continue;
      const key = keyOf(alert.taskId, alert.dueAt);
      const round = id.includes(":second:") ? "second" : "first";
      const earliest = alert.dueAt.getTime() + (round === "second" ? REPEAT_MINUTES * MINUTE : 0);
      if (at < earliest || (!before.has(key) && !open.has(key) && !interrupted)) faults.ghost++;
      const promise = Object.assign(promiseOf(key), { shown: true });
      if (silent) {
        muffled.add(key);
        continue;
      }
      muffled.delete(key);
      promise.soundedAt = at;
      if (overCall) faults.ghost++;
      if (++promise[round] > 1 + promise.excuses) faults.duplicate++;
    }
    heard = log.rings.length;
    const able = handset.permissions.has("notifications") && handset.permissions.has("exactAlarms");
    const owed = (task, key) => task.dueAt <= rig.in(0) && (!rang(task) || (!inCall() && muffled.has(key)));
    if (able && !hindered && !interrupted) faults.lost += [...open].filter(([key, task]) => owed(task, key)).length;
  }

  async function perform(given) {
    await Promise.resolve(actions[given.kind](given)).catch((error) => {
      if (!(error instanceof Killed)) throw error;
    });
    rig.dieAfter(Infinity);
    const usesApp = ["create", "edit", "snooze", "done", "delete", "open"].includes(given.kind);
    const cutShort = (usesApp || ["press", "hangUp"].includes(given.kind)) && given.fuse !== Infinity && !rig.app;
    if (cutShort) interrupted = true;
    else if (usesApp) [interrupted, hindered] = [false, false];
    if (cutShort || given.kind === "reboot") muffled.clear();
    inFront = !!rig.app && (inFront || usesApp || given.kind === "takeCall");
    // A death between showing an alert and recording it errs towards showing it again.
    for (const row of cutShort ? await rig.rows() : []) promiseOf(keyOf(row.id, row.dueAt)).excuses++;
    await observe(given.kind === "wait" && inFront && inCall());
  }

  const ending = [
    { kind: "hangUp", fuse: Infinity },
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
