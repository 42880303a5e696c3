import { expect, test } from "vitest";

import { withDayHeadings } from "@/lib/recents/days";
import { nextCursor, readRecents } from "@/lib/recents/queries";
import { seedPhone } from "@/tests/support/seed";

import { MARA, phoneWith, TOM } from "./phone";

async function readAll(db, caller) {
  const all = [];
  let cursor = null;
  do {
    const page = await readRecents(db, cursor, caller);
    all.push(...page);
    cursor = nextCursor(page);
  } while (cursor);
  return all;
}

test("paging gives every call once, newest first, even when many start at one instant", async () => {
  const phone = await phoneWith([]);
  await seedPhone(phone.db, { contacts: 20, calls: 200, notes: 50, tasks: 10 });
  for (let count = 0; count < 70; count++) await phone.addCall("2025550143", { startedAt: new Date("2027-02-28") });
  const all = await readAll(phone.db);
  const times = all.map(({ startedAt }) => startedAt.getTime());
  expect(new Set(all.map(({ id }) => id)).size).toBe(270);
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test("a person's calls are those on any of their numbers, old or shared", async () => {
  const phone = await phoneWith([MARA, TOM]);
  for (let count = 0; count < 40; count++) await phone.addCall(MARA.phones[0]);
  await phone.addCall(TOM.phones[0]);
  await phone.addCall(null);
  await phone.addCall("2025550100");
  await phone.setContacts([{ ...MARA, phones: TOM.phones }, TOM]);
  const [, mara] = await phone.directory();
  expect(await readAll(phone.db, { contactId: mara.id, numberKeys: ["+12025550177"] })).toHaveLength(41);
});

test("a row has the present name, its conference's note, and a mark while a callback is open", async () => {
  const phone = await phoneWith([MARA]);
  const [number] = MARA.phones;
  const promised = await phone.addCall(number);
  const between = await phone.addCall(number);
  await phone.addCall(number, { conferenceId: between.id });
  await phone.addNote(number, "Agreed the price", { id: between.id, callId: between.id });
  await phone.addTask(number, "Call back", { type: "callback", status: "snoozed", callId: promised.id });
  await phone.addTask(number, "Call back", { type: "callback", status: "done", callId: between.id });
  await phone.setContacts([{ ...MARA, familyName: "Stone" }]);

  expect(await readRecents(phone.db, null)).toMatchObject([
    { name: "Mara Stone", noteText: "Agreed the price", hasOpenCallback: true },
    { name: "Mara Stone", noteText: "Agreed the price", hasOpenCallback: false },
    { name: "Mara Stone", noteText: null, hasOpenCallback: true },
  ]);
});

test("days are local, also across a clock change", () => {
  const starts = ["2027-03-15T00:00", "2027-03-14T23:59", "2027-03-14T00:30", "2027-03-13T23:30"];
  const rows = withDayHeadings(starts.map((start) => ({ startedAt: new Date(start) })));
  expect(rows.map((row) => (row instanceof Date ? row.getDate() : "call")).join(" ")).toBe(
    "15 call 14 call call 13 call",
  );
});
