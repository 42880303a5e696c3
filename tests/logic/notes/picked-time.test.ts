import { expect, test } from "vitest";

import { DAY, march, notePhone } from "./setup";

/** Taps a time in an app that is killed before SQLite hears of it, then starts another after `deadForMs`. */
async function killedAfterTapping(at, deadForMs) {
  const phone = notePhone();
  const draft = await phone.endCall("a");
  void draft.whilePicking(at, () => new Promise(() => {}));
  await phone.handset.advance(deadForMs);
  const { drafts, engine } = phone.launch();
  for (const subject of await drafts.unsettled()) await engine.interrupt(subject);
  expect(await phone.launch().drafts.unsettled()).toEqual([]);
  return phone;
}

test("a time tapped just before a kill becomes its callback at the next start", async () => {
  const phone = await killedAfterTapping(march(2, 9), 0);
  expect(await phone.tasks()).toMatchObject([{ type: "callback", callId: "a", dueAt: march(2, 9) }]);
});

test("one that passed while the app was dead rings a minute after the start", async () => {
  const phone = await killedAfterTapping(march(1, 11), DAY);
  expect(await phone.tasks()).toMatchObject([{ type: "callback", dueAt: march(2, 10, 1) }]);
});

test("a callback that was undone does not come back after a kill", async () => {
  const phone = notePhone();
  const undo = await phone.engine.setCallback(await phone.endCall("a"), march(2, 9));
  await undo();
  await phone.launch().engine.interrupt({ id: "a", callId: "a" });
  expect(await phone.tasks()).toEqual([]);
});
