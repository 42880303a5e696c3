import Sqlite from "libsql";

import { tasks as taskTable } from "@/drizzle/schema";
import { createDatabase } from "@/lib/database/engine";
import { createReminderEngine } from "@/lib/reminders/engine";
import { listenForReminders } from "@/lib/reminders/listen.device";
import { createReminderPhone } from "@/lib/reminders/notifications.device";
import { createSettings } from "@/lib/settings/store";
import { createTaskEngine } from "@/lib/tasks/engine";
import { createSimulatedReminders } from "@/preview/reminders";
import { createSimulatedTelecom } from "@/preview/telecom";
import { libsqlConnection, testContext } from "@/tests/support/database";
import { memoryStorage, testHandset } from "@/tests/support/handset";

export const MINUTE = 60_000;
export const NUMBER = "+1 202 555 0143";

export class Killed extends Error {}

/** The real engines and the real adapter on one simulated phone. The database outlives each run of the app. */
export async function reminderRig({ start = undefined, sqlite = new Sqlite(":memory:"), access = true } = {}) {
  const handset = testHandset({ start });
  const android = createSimulatedReminders(handset);
  const telephony = createSimulatedTelecom(handset);
  const storage = memoryStorage();
  const connection = libsqlConnection(sqlite);
  const db = createDatabase(async () => connection);
  const log = { rings: [], screens: [], calls: [], requests: [], failures: [] };
  const onFailure = (error) => void (error instanceof Killed || log.failures.push(error));
  let app = null;
  /** How many more calls to Android or the database the app survives. */
  let fuse = Infinity;

  android.onRing(({ id, title }, silent) => log.rings.push({ id, title, silent, at: handset.now() }));

  async function launch() {
    if (app) return;
    const run = { alive: true, stop: () => {} };
    function step(name) {
      log.requests.push(name);
      if (run.alive && fuse-- <= 0) {
        fuse = Infinity;
        void handset.killApp();
      }
      if (!run.alive) throw new Killed();
    }
    const mortal = (api, names = Object.keys(api)) =>
      Object.assign(
        Object.create(api),
        Object.fromEntries(names.map((name) => [name, (...args) => (step(name), api[name](...args))])),
      );
    const asyncNames = Object.keys(android.notifications).filter((name) => name.endsWith("Async"));
    const context = testContext(handset, mortal(db, ["select", "insert", "atomically"]));
    const telecom = telephony.connect();
    const settings = createSettings(storage);
    const tasks = createTaskEngine(context);
    const engine = createReminderEngine({
      ...context,
      settings,
      tasks,
      phone: createReminderPhone(mortal(android.notifications, asyncNames), mortal(android.alarms)),
      inCall: () => telecom.getSnapshot().calls.length > 0,
      openScreen: (path) => log.screens.push(path),
      async placeCall(request) {
        log.calls.push(request);
        return (await telecom.placeCall(request.number, request.simSlot, [])) !== "failed";
      },
    });
    app = Object.assign(run, { tasks, engine, settings, telecom, stop: engine.watch(onFailure) });
    await listenForReminders({ ...android, telecom, now: context.now, loadEngine: async () => engine, onFailure });
  }

  handset.onPower((event) => {
    if (event !== "kill" || !app) return;
    app.alive = false;
    app.stop();
    app = null;
  });
  android.onLaunch(launch);
  handset.onResume(() => app?.engine.reconcile().catch(onFailure));

  const rig = {
    handset,
    android,
    telephony,
    db,
    log,
    get app() {
      return app;
    },
    async open() {
      await launch();
      await handset.openApp();
    },
    /** Android starts the call screen alone, with none of the app's start-up work. */
    async takeCall(number = NUMBER) {
      await telephony.controls.ring({ number });
      await launch();
      android.setInFront(true);
      await app.telecom.answer(telephony.controls.calls().at(-1).id);
    },
    dieAfter: (steps) => void (fuse = steps),
    settle: () => app?.engine.reconcile().catch(onFailure),
    in: (minutes) => new Date(handset.now() + minutes * MINUTE),
    async promise(minutes, more = {}) {
      const fields = { title: "Send the quote", type: "callback", number: NUMBER, dueAt: rig.in(minutes) };
      const task = await app.tasks.create({ ...fields, ...more });
      await rig.settle();
      return task;
    },
    /** A minute at a time, so that each ring has its own time. */
    async wait(minutes) {
      for (let passed = 0; passed < minutes; passed++) await handset.advance(MINUTE);
    },
    shade: () => handset.shade.entries(),
    alarms: android.controls.alarms,
    press: (label) => handset.shade.press(rig.shade()[0].id, label),
    rows: () => db.select().from(taskTable),
  };

  await rig.open();
  await app.telecom.requestRole();
  if (access) await app.engine.requestAccess();
  return rig;
}
