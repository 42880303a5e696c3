import { expect, test, vi } from "vitest";

import { SCENARIOS, START } from "../../native/call-events";
import { expectAsInTable, runSimulated, simulatedPhone } from "../../native/support/simulated-run";
import { memoryStorage } from "../../support/handset";

const NUMBER = "+12025550199";

async function defaultDialer(storage = memoryStorage()) {
  const phone = simulatedPhone(storage);
  await phone.telecom.requestRole();
  return phone;
}

test.each(Object.entries(SCENARIOS))("%s", async (_, steps) => {
  expectAsInTable(steps, await runSimulated(steps));
});

test("a live call and the journal survive a reload, and keyed digits do not", async () => {
  const storage = memoryStorage();
  const before = await defaultDialer(storage);
  await before.controls.missCallWhileDead({ number: null });
  await before.telecom.placeCall(NUMBER, 1, []);
  await before.telecom.sendTone(`${START}-2`, "7");
  expect(before.controls.tones()).toEqual(["7"]);

  const { telecom, controls } = simulatedPhone(storage);
  expect(telecom.getSnapshot()).toMatchObject({ callScreenShowing: true, calls: [{ number: NUMBER, simSlot: 1 }] });
  expect(await telecom.readJournal()).toMatchObject([{ direction: "missed" }]);
  expect(controls.tones()).toEqual([]);
});

test("the journal's event comes before the snapshot without the call, and a killed app hears neither", async () => {
  const { telecom, controls, handset } = await defaultDialer();
  await controls.ring({ number: NUMBER });
  const heard = [];
  telecom.addListener("onSnapshot", ({ calls }) => heard.push(calls.length));
  telecom.addListener("onJournalAppended", () => heard.push("journal"));
  await controls.remoteHangUp();
  await handset.killApp();
  await controls.ring({ number: NUMBER });
  expect(heard).toEqual(["journal", 0]);
});

test("without the role a call is handed off, and reaches only the system log", async () => {
  const { telecom, controls, handset } = simulatedPhone();
  const resumed = vi.fn();
  handset.onResume(resumed);
  handset.permissions.set("dialerRole", "denied");
  expect(await telecom.requestRole()).toBe(false);
  expect(await telecom.requestPermission("callLog")).toMatchObject({ granted: false });
  expect(await telecom.placeCall(NUMBER, 0, [])).toBe("handed-off");
  expect(controls.calls()).toEqual([]);
  await controls.remoteHangUp();
  expect(resumed).toHaveBeenCalledOnce();
  expect([await telecom.readJournal(), await telecom.readCallLog(0)]).toEqual([[], []]);

  await telecom.openSystemSettings("default-apps");
  expect(await telecom.readCallLog(0)).toMatchObject([{ number: NUMBER, direction: "out", wantsWriteUp: false }]);
  expect(await telecom.readCallLog(START)).toEqual([]);
});

test("a missed call's buttons call back on its SIM, or open its reminder", async () => {
  const { controls, handset } = await defaultDialer();
  const links = [];
  handset.onLink((path) => links.push(path));
  await controls.missCallWhileDead({ number: NUMBER, simSlot: 1 });
  await controls.missCallWhileDead({ number: NUMBER });
  await handset.shade.press(`missed:${START}-2`, "Remind me");
  await handset.shade.press(`missed:${START}`, "Call back");
  expect(links).toEqual([`/calls/${START}-2?remind=1`]);
  expect(controls.calls()).toMatchObject([{ number: NUMBER, simSlot: 1, state: "dialling" }]);
  expect(handset.shade.entries()).toEqual([]);
});

test("a missed call's Call back asks for the SIM when set to ask each time", async () => {
  const { telecom, controls, handset } = await defaultDialer();
  await telecom.setAsksForSim(true);
  await controls.missCallWhileDead({ number: NUMBER, simSlot: 1 });
  await handset.shade.press(`missed:${START}`, "Call back");
  expect(controls.calls()).toMatchObject([{ number: NUMBER, simSlot: null, state: "choosing-sim" }]);
});

test("with one SIM there is no choice, and a second tap on Call places nothing", async () => {
  const { telecom, controls, handset } = await defaultDialer();
  handset.store.setState({ simCount: 1 });
  await Promise.all([telecom.placeCall(NUMBER, null, []), telecom.placeCall(NUMBER, 1, [])]);
  expect(controls.calls()).toMatchObject([{ state: "dialling", simSlot: 0 }]);
});

test("a tel: link fills in the keypad once and calls no one", async () => {
  const { telecom, controls } = await defaultDialer();
  await controls.openTelLink("*100#");
  expect([telecom.takeDialIntent(), telecom.takeDialIntent(), controls.calls()]).toEqual(["*100#", null, []]);
});
