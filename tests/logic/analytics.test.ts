import { expect, test } from "vitest";

import { calls } from "@/drizzle/schema";
import { weekOfCalls } from "@/lib/analytics/engine";
import { hoursAndMinutes, stopwatch } from "@/lib/time/durations";

import { testDatabase } from "../support/database";

async function weekEnding(today, rows) {
  const db = testDatabase();
  for (const [time, direction, durationSec] of rows) {
    await db
      .insert(calls)
      .values({ id: time, startedAt: new Date(time), direction, durationSec, updatedAt: new Date(time) });
  }
  return weekOfCalls(db, new Date(today));
}

test("counts a day's calls by direction and sums their length", async () => {
  const week = await weekEnding("2027-03-01T18:00", [
    ["2027-03-01T09:00", "out", 90],
    ["2027-03-01T10:00", "in", 30],
    ["2027-03-01T11:00", "missed", 0],
    ["2027-03-01T12:00", "missed", 0],
  ]);
  expect(week.at(-1)).toMatchObject({ calls: 4, talkSec: 120, byDirection: { in: 1, out: 1, missed: 2, rejected: 0 } });
});

test("days are local, also across a clock change", async () => {
  const week = await weekEnding("2027-03-16T00:05", [
    ["2027-03-09T23:59:59", "in", 1],
    ["2027-03-10T00:00", "in", 1],
    ["2027-03-14T00:00", "in", 1],
    ["2027-03-14T23:59:59", "in", 1],
    ["2027-03-15T00:00", "in", 1],
    ["2027-03-17T00:00", "in", 1],
  ]);
  expect(week.map(({ day, calls }) => [day.getDate(), calls])).toEqual([
    [10, 1],
    [11, 0],
    [12, 0],
    [13, 0],
    [14, 2],
    [15, 1],
    [16, 0],
  ]);
});

test("durations read as h:mm in totals, and as a stopwatch for one call", () => {
  expect([0, 120, 3599, 36_600].map(hoursAndMinutes)).toEqual(["0:00", "0:02", "1:00", "10:10"]);
  expect([0, 90, 3599, 3661].map(stopwatch)).toEqual(["0:00", "1:30", "59:59", "1:01:01"]);
});
