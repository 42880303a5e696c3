import { expect, test } from "vitest";

import { countTasksByDay, groupAgenda, readAgenda, readTasksDue } from "@/lib/tasks/agenda";
import { createTaskEngine } from "@/lib/tasks/engine";
import { weeksOfMonth } from "@/lib/time/month";

import { testContext } from "../support/database";
import { testHandset } from "../support/handset";

const OPEN = { status: "open", type: null };
const at = (time) => new Date(`2027-03-${time}`);
const ids = (tasks) => tasks.map(({ id }) => id);

async function busyWeek() {
  const context = testContext(testHandset());
  const engine = createTaskEngine(context);
  const add = (id, type, time) =>
    engine.create({ id, title: id, type, number: "202 555 0143", dueAt: time && at(time) });
  await add("someday", "todo", null);
  await add("late to-do", "todo", "01T11:00");
  await add("late callback", "callback", "01T12:00");
  await add("tonight", "followup", "01T23:59");
  await add("tomorrow", "callback", "02T00:00");
  await add("finished", "callback", "01T10:30");
  await engine.complete("finished");
  await engine.snooze("tomorrow", 10);
  return context.db;
}

test("overdue callbacks are pinned above everything, then the rest by day", async () => {
  const now = at("01T13:00");
  const db = await busyWeek();
  const groups = groupAgenda(await readAgenda(db, OPEN, now, 40), now);
  expect(groups.map(({ heading, tasks }) => [heading, ...ids(tasks)])).toEqual([
    ["Overdue callbacks", "late callback"],
    ["Overdue", "late to-do"],
    [at("01T00:00"), "tonight"],
    [at("02T00:00"), "tomorrow"],
    ["No time set", "someday"],
  ]);
  expect(ids(await readAgenda(db, OPEN, now, 1))).toEqual(["late callback"]);
});

test.each([
  [{ status: "open", type: "callback" }, ["late callback", "tomorrow"]],
  [{ status: "snoozed", type: null }, ["tomorrow"]],
  [{ status: "done", type: null }, ["finished"]],
  [{ status: "done", type: "todo" }, []],
])("filters by %j", async (filter, expected) => {
  expect(ids(await readAgenda(await busyWeek(), filter, at("01T13:00"), 40))).toEqual(expected);
});

test("the calendar counts and lists by local day", async () => {
  const db = await busyWeek();
  const counts = await countTasksByDay(db, OPEN, { from: at("01T00:00"), until: at("31T00:00") });
  expect(counts).toEqual({ [at("01T00:00").getTime()]: 3, [at("02T00:00").getTime()]: 1 });
  expect(ids(await readTasksDue(db, OPEN, { from: at("02T00:00"), until: at("03T00:00") }))).toEqual(["tomorrow"]);
});

test("a month's weeks start on the locale's first weekday", () => {
  const firsts = (month, weekStartsOn) => weeksOfMonth(new Date(month), weekStartsOn).map(([day]) => day.getDate());
  expect(firsts("2027-02-10T12:00", 1)).toEqual([1, 8, 15, 22]);
  expect(firsts("2027-03-10T12:00", 0)).toEqual([28, 7, 14, 21, 28]);
  expect(firsts("2027-05-10T12:00", 1)).toEqual([26, 3, 10, 17, 24, 31]);
});
