import { expect, test } from "vitest";

import { createTaskEngine } from "@/lib/tasks/engine";
import { quickTimes } from "@/lib/tasks/quick-times";
import { testContext } from "@/tests/support/database";
import { testHandset } from "@/tests/support/handset";

const CALLBACK = {
  title: " Send\nthe quote ",
  type: "callback",
  number: "2025550143",
  dueAt: new Date("2027-03-01T11:00"),
};

function setUp() {
  const handset = testHandset();
  return { handset, engine: createTaskEngine(testContext(handset)) };
}

test.each([
  [{ title: " \u200b" }, "Give the task a title"],
  [{ title: "x".repeat(121) }, "120 characters"],
  [{ dueAt: new Date("2027-03-01T10:00") }, "has passed"],
  [{ dueAt: null }, "needs a time"],
  [{ number: null }, "needs a number"],
])("it refuses %o", async (fault, message) => {
  await expect(setUp().engine.create({ ...CALLBACK, ...fault })).rejects.toThrow(message);
});

test("a double tap makes one task, found however the number is written", async () => {
  const { engine } = setUp();
  await Promise.all([1, 2].map(() => engine.create({ ...CALLBACK, noteId: "note", itemKey: "item" })));
  const found = await engine.openCallbacksTo({ contactId: null, numberKey: "+12025550143" });
  expect(found).toMatchObject([{ title: "Send the quote", priority: "high" }]);
});

test("an overdue task can be renamed, deleted and restored", async () => {
  const { engine, handset } = setUp();
  const task = await engine.create(CALLBACK);
  await handset.advance(7_200_000);
  await engine.update(task.id, { title: "Chase" });
  await engine.restore(await engine.remove(task.id));
  expect(await engine.openCallbacksTo(task)).toMatchObject([{ title: "Chase", dueAt: CALLBACK.dueAt }]);
});

test("late on a Sunday there is no evening, and next Monday is not tomorrow", () => {
  expect(quickTimes(new Date("2027-03-07T17:50:30")).map(({ at }) => at)).toEqual(
    ["2027-03-07T18:50", "2027-03-08T09:00", "2027-03-15T09:00"].map((time) => new Date(time)),
  );
});
