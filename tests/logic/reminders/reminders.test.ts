import { describe, expect, test } from "vitest";

import { tasks } from "@/drizzle/schema";
import { countOverdueCallbacks } from "@/lib/tasks/queries";
import { tomorrowMorning } from "@/lib/tasks/quick-times";

import { MINUTE, NUMBER, reminderRig } from "./rig";

const START = new Date("2027-03-01T10:00:00").getTime();
const ringMinutes = (rig) => rig.log.rings.filter(({ silent }) => !silent).map(({ at }) => (at - START) / MINUTE);
const titles = (rig) => rig.shade().map(({ title }) => title);

async function ringing(more = {}) {
  const rig = await reminderRig();
  const task = await rig.promise(2, more);
  await rig.wait(2);
  return { rig, task };
}

describe("ringing", () => {
  test("it says who and what, never the note, and alerts once more after 10 minutes", async () => {
    const { rig } = await ringing({ context: "owes us 4,000" });
    const actions = ["Call", "Snooze 10 min", "Done"];
    expect(rig.shade()).toMatchObject([
      { title: "Call back (202) 555-0143", body: "Send the quote", priority: "high", actions },
    ]);
    await rig.handset.killApp();
    await rig.wait(60);
    expect(titles(rig)).toEqual(["Still due: Call back (202) 555-0143"]);
    await rig.open();
    expect(ringMinutes(rig)).toEqual([2, 12]);
    expect(titles(rig)).toEqual(["Still due: Call back (202) 555-0143"]);
  });

  test("a callback with nothing more to say says Call back once", async () => {
    const { rig } = await ringing({ title: "Call back" });
    expect(rig.shade()).toMatchObject([{ title: "Call back (202) 555-0143", body: "" }]);
  });

  test("a normal priority, or the switch turned off, rings once", async () => {
    const { rig } = await ringing({ type: "todo", number: null });
    expect(rig.shade()).toMatchObject([{ priority: "normal", actions: ["Snooze 10 min", "Done"] }]);
    await rig.app.settings.update({ repeatReminders: false });
    await rig.promise(1);
    await rig.wait(30);
    expect(ringMinutes(rig)).toEqual([2, 3]);
  });

  test("during a call it is silent, and it rings when the call ends", async () => {
    const rig = await reminderRig();
    await rig.promise(2);
    await rig.takeCall();
    await rig.wait(5);
    await rig.settle();
    expect(ringMinutes(rig)).toEqual([]);
    await rig.telephony.controls.remoteHangUp();
    await rig.settle();
    expect(ringMinutes(rig)).toEqual([5]);
  });

  test("it still rings after the call if the app restarted meanwhile", async () => {
    const rig = await reminderRig();
    await rig.promise(2);
    await rig.takeCall();
    await rig.wait(3);
    await rig.handset.killApp();
    await rig.wait(2);
    await rig.open();
    await rig.telephony.controls.remoteHangUp();
    expect(ringMinutes(rig)).toEqual([5]);
  });

  test("one that is found to have been missed during a call is in the shade, even if the app then dies", async () => {
    const rig = await reminderRig();
    await rig.promise(2, { priority: "normal" });
    await rig.handset.forceStop();
    await rig.wait(5);
    await rig.takeCall();
    await rig.settle();
    await rig.handset.killApp();
    expect([titles(rig), ringMinutes(rig)]).toEqual([["Call back (202) 555-0143"], []]);
  });

  test("a time picked across a clock change rings as picked", async () => {
    const rig = await reminderRig({ start: "2027-03-13T21:00:00" });
    await rig.promise(0, { dueAt: tomorrowMorning(rig.in(0)) });
    await rig.wait(11 * 60);
    expect(rig.log.rings.map(({ at }) => new Date(at).toISOString())).toEqual(["2027-03-14T13:00:00.000Z"]);
  });

  test("a flight west does not move it", async () => {
    const rig = await reminderRig();
    await rig.promise(300);
    const home = process.env.TZ;
    process.env.TZ = "America/Los_Angeles";
    try {
      await rig.handset.reboot({ offForMs: 240 * MINUTE });
      await rig.open();
      await rig.wait(65);
    } finally {
      process.env.TZ = home;
    }
    expect(ringMinutes(rig)).toEqual([300]);
  });
});

describe("answering", () => {
  test("snooze, complete, reboot, and nothing rings", async () => {
    const { rig, task } = await ringing();
    await rig.press("Snooze 10 min");
    await rig.app.tasks.complete(task.id);
    await rig.settle();
    await rig.handset.reboot({ offForMs: MINUTE });
    await rig.wait(90);
    expect([ringMinutes(rig), rig.shade(), rig.alarms()]).toEqual([[2], [], []]);
    expect(await rig.rows()).toMatchObject([{ notificationId: null }]);
  });

  test("snoozed by an hour, then edited to an earlier time, it rings once, at the edited time", async () => {
    const { rig, task } = await ringing({ priority: "normal" });
    await rig.app.tasks.snooze(task.id, 60);
    await rig.app.tasks.update(task.id, { dueAt: rig.in(20) });
    await rig.settle();
    await rig.wait(120);
    expect(ringMinutes(rig)).toEqual([2, 22]);
  });

  test("snoozed 40 minutes after it rang, it rings 10 minutes from now", async () => {
    const { rig } = await ringing();
    await rig.wait(40);
    await rig.press("Snooze 10 min");
    expect(rig.shade()).toEqual([]);
    await rig.wait(10);
    expect(ringMinutes(rig)).toEqual([2, 12, 52]);
  });

  test("a snooze works with the app killed, and applies once however often it arrives", async () => {
    const { rig } = await ringing();
    const [{ id }] = rig.shade();
    await rig.handset.killApp();
    await rig.press("Snooze 10 min");
    await rig.handset.killApp();
    await rig.android.deliver(id, "Snooze 10 min");
    await rig.wait(15);
    expect(ringMinutes(rig)).toEqual([2, 12]);
  });

  test("Call dials once, on the task's SIM, and leaves the task open", async () => {
    const { rig } = await ringing({ simSlot: 1 });
    await rig.handset.killApp();
    await rig.press("Call");
    expect([rig.log.calls, rig.shade(), rig.alarms()]).toEqual([[{ number: NUMBER, simSlot: 1 }], [], []]);
    expect(await rig.rows()).toMatchObject([{ status: "open" }]);
  });

  test("one that rings while a pass is under way, and is swiped away, does not ring again", async () => {
    const { rig } = await ringing({ priority: "normal" });
    await rig.press("Snooze 10 min");
    await rig.handset.advance(10 * MINUTE);
    rig.handset.shade.clear();
    await rig.open();
    expect(ringMinutes(rig)).toEqual([2, 12]);
  });

  test("the body opens the person, or the task when it has none", async () => {
    const { rig, task } = await ringing();
    await rig.press();
    const todo = await rig.promise(1, { type: "todo", number: null });
    await rig.wait(1);
    await rig.press();
    expect(rig.log.screens).toEqual([`/contacts/number?number=%2B12025550143&task=${task.id}`, `/tasks/${todo.id}`]);
  });

  test("a replayed Done does not close a task that was reopened", async () => {
    const { rig, task } = await ringing();
    const [{ id }] = rig.shade();
    await rig.press("Done");
    await rig.app.tasks.reopen(task.id);
    await rig.android.deliver(id, "Done");
    expect([(await rig.rows())[0].status, rig.shade()]).toEqual(["open", []]);
  });

  test.each([
    ["delete", (rig, id) => rig.app.tasks.remove(id)],
    ["a new title", (rig, id) => rig.app.tasks.update(id, { title: "Another" })],
    ["erase", (rig) => rig.db.delete(tasks).then(rig.app.engine.erase)],
  ])("%s clears the alarm and the shade", async (_, change) => {
    const { rig, task } = await ringing();
    await rig.wait(1);
    await change(rig, task.id);
    await rig.settle();
    await rig.handset.reboot();
    expect([rig.shade(), rig.alarms()]).toEqual([[], []]);
  });
});

describe("the cost of a pass", () => {
  test("coming back to the app sets no alarm again, and a new task sets only its own, in one pass", async () => {
    const rig = await reminderRig();
    await rig.promise(30);
    rig.log.requests.length = 0;
    await rig.open();
    expect(rig.log.requests).not.toContain("scheduleNotificationAsync");

    rig.log.requests.length = 0;
    await rig.app.tasks.create({ title: "Post it", type: "todo", dueAt: rig.in(40) });
    // Nothing here waits on a timer, so every pass has ended by the next turn of the event loop.
    await new Promise((resolve) => setImmediate(resolve));
    const timesAsked = (name) => rig.log.requests.filter((asked) => asked === name).length;
    expect([timesAsked("scheduleNotificationAsync"), timesAsked("setDueTimes")]).toEqual([1, 1]);
  });

  test("a new title reaches an alarm that is already set", async () => {
    const rig = await reminderRig();
    const { id } = await rig.promise(30);
    await rig.app.tasks.update(id, { title: "Send the new quote" });
    await rig.settle();
    expect(rig.alarms().map(({ body }) => body)).toEqual(["Send the new quote", "Send the new quote"]);
  });
});

describe("Android's faults", () => {
  test("off across the due time: a notice with no JavaScript, then the reminder itself", async () => {
    const rig = await reminderRig();
    await rig.promise(5);
    await rig.handset.reboot({ offForMs: 30 * MINUTE });
    expect([rig.app, titles(rig)]).toEqual([null, ["Callbacks overdue"]]);
    await rig.open();
    await rig.open();
    expect([titles(rig), ringMinutes(rig)]).toEqual([["Call back (202) 555-0143"], [30]]);
  });

  test("after a force stop, opening the app shows what was missed and arms the rest", async () => {
    const rig = await reminderRig();
    for (const minutes of [5, 25]) await rig.promise(minutes, { priority: "normal" });
    await rig.handset.forceStop();
    await rig.wait(20);
    await rig.open();
    await rig.wait(10);
    expect(ringMinutes(rig)).toEqual([20, 25]);
  });

  test("permission denied, then granted", async () => {
    const rig = await reminderRig({ access: false });
    const task = await rig.promise(60);
    expect(await rig.app.engine.schedule(task.id, rig.in(5), "high")).toBe("denied");
    await rig.wait(30);
    await rig.handset.grantInSystemSettings("notifications", "exactAlarms");
    expect([ringMinutes(rig), rig.app.engine.health.getState().problems]).toEqual([[30], []]);
  });

  test("one that falls due with a screen in front and JavaScript still loading is not dropped", async () => {
    const rig = await reminderRig();
    await rig.promise(2);
    await rig.handset.killApp();
    rig.android.setInFront(true);
    await rig.wait(2);
    expect(titles(rig)).toEqual(["Call back (202) 555-0143"]);
  });

  test.each([
    ["notifications", (rig, on) => rig.handset.permissions.set("notifications", on ? "granted" : "denied")],
    ["its channel", (rig, on) => rig.android.controls.setChannelBlocked(!on)],
  ])("%s off across the due time, then on, all with the app closed: a notice, then the reminder", async (_, allow) => {
    const rig = await reminderRig();
    await rig.promise(5);
    await rig.handset.killApp();
    await allow(rig, false);
    await rig.wait(30);
    await allow(rig, true);
    expect([rig.app, titles(rig)]).toEqual([null, ["Callbacks overdue"]]);
    await rig.open();
    expect([titles(rig), ringMinutes(rig)]).toEqual([["Call back (202) 555-0143"], [30]]);
  });

  test("regaining exact alarms sets them again with the app closed", async () => {
    const rig = await reminderRig();
    await rig.promise(40);
    await rig.handset.killApp();
    rig.handset.permissions.set("exactAlarms", "denied");
    expect(rig.alarms()).toEqual([]);
    rig.handset.permissions.set("exactAlarms", "granted");
    await rig.wait(40);
    expect(ringMinutes(rig)).toEqual([40]);
  });

  test("1,000 open callbacks stay inside both limits, and each one rings", { timeout: 300_000 }, async () => {
    const rig = await reminderRig();
    const first = await rig.promise(1);
    const rest = Array.from({ length: 999 }, (_, n) => ({ ...first, id: `task-${n}`, dueAt: rig.in(n + 2) }));
    await rig.db.insert(tasks).values(rest);
    await rig.settle();
    for (let round = 0; round < 84; round++) {
      expect(rig.alarms().length).toBeLessThan(450);
      await rig.handset.advance(12 * MINUTE);
      expect(rig.shade().length).toBeLessThan(50);
      await rig.settle();
    }
    expect(new Set(rig.log.rings.map(({ id }) => id).filter((id) => id.includes(":first:"))).size).toBe(1000);
    expect([await countOverdueCallbacks(rig.db, rig.in(0)), rig.log.failures]).toEqual([1000, []]);
  });

  test("a day of calls on a locked phone leaves room in the shade for its reminders", async () => {
    const rig = await reminderRig();
    for (let n = 1; n <= 24; n++) await rig.promise(n);
    await rig.handset.setLocked(true);
    for (let n = 0; n < 60; n++) {
      await rig.takeCall();
      await rig.telephony.controls.remoteHangUp();
      await rig.telephony.controls.missCallWhileDead({ number: `+1202555${1000 + n}` });
    }
    await rig.handset.killApp();
    await rig.wait(25);
    const shown = (title) => rig.shade().filter((entry) => entry.title.includes(title));
    expect(shown("Call back")).toHaveLength(24);
    expect([shown("Add a note").length, shown("Missed call").length]).toEqual([3, 7]);
    expect(shown("Missed call")[0].body).toBe("+12025551059");
  });

  test("with the app closed, a notice comes before the shade fills", async () => {
    const rig = await reminderRig();
    for (let n = 1; n <= 60; n++) await rig.promise(n);
    await rig.handset.killApp();
    await rig.wait(70);
    expect(titles(rig)).toContain("More reminders are due");
  });
});
