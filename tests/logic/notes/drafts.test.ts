import fc from "fast-check";
import { expect, test } from "vitest";

import { summaries } from "@/drizzle/schema";
import { lastNoteAbout } from "@/lib/notes/queries";
import { createNoteRows } from "@/lib/notes/rows";
import { rewrite, writtenAt } from "@/lib/notes/text";

import { DAY, march, notePhone, NUMBER } from "./setup";

test("a kill before SQLite is written loses no word, and sets the written callback once", async () => {
  const phone = notePhone();
  await phone.endCall("1");
  const doomed = phone.launch({ ...createNoteRows(phone.context), write: () => new Promise(() => {}) });
  (await doomed.open("1")).setText("cb tmrw 3pm");

  for (const app of [phone.launch(), phone.launch()]) {
    for (const subject of await app.drafts.unsettled()) await app.engine.interrupt(subject);
  }
  expect(await phone.notes()).toMatchObject([{ callId: "1", text: "cb tmrw 3pm", numberKey: NUMBER }]);
  expect(await phone.tasks()).toMatchObject([{ type: "callback", dueAt: march(2, 15), simSlot: 1 }]);
  expect(phone.storage.items.size).toBe(0);
});

test("a failed write is reported, and the text is stored when writing works again", async () => {
  const phone = notePhone();
  const draft = await phone.endCall("1");
  phone.db.sqlite.exec(
    "create trigger full before insert on notes begin select raise(fail, 'database or disk is full'); end",
  );
  draft.setText("Gate code is 4471");
  await expect(draft.flush()).rejects.toThrow();
  expect(draft.store.getState()).toMatchObject({
    failure: expect.stringContaining("storage is full"),
    draft: { text: "Gate code is 4471" },
  });

  phone.db.sqlite.exec("drop trigger full");
  await draft.flush();
  expect(draft.store.getState().failure).toBeNull();
  expect(await phone.notes()).toMatchObject([{ text: "Gate code is 4471" }]);
});

test("two screens share one call's draft, and another call has its own", async () => {
  const phone = notePhone();
  const [first, second] = [await phone.endCall("1"), await phone.endCall("2")];
  first.setText("Mine");
  expect(await phone.open("1")).toBe(first);
  expect(second.get().text).toBe("");
});

test("the limit counts an emoji as one character, and refuses the whole of a longer edit", async () => {
  const draft = await notePhone().endCall("1");
  draft.setText("👍".repeat(5000));
  expect(() => draft.setText("x".repeat(5003))).toThrow("3 over");
  expect(draft.get().text).toBe("👍".repeat(5000));
});

test("a note emptied of words leaves no row, and a reaction alone is kept but is nobody's last note", async () => {
  const phone = notePhone();
  const draft = await phone.endCall("1");
  draft.setText("Oops");
  await draft.flush();
  draft.setText(" \n");
  await draft.flush();
  expect(await phone.notes()).toEqual([]);

  draft.change({ emoji: "🔥" });
  await draft.flush();
  expect(await phone.notes()).toMatchObject([{ emoji: "🔥", text: "" }]);
  expect(await lastNoteAbout(phone.db, draft.get().party)).toBeNull();
});

test("deleting a note deletes its summary and no task", async () => {
  const phone = notePhone();
  const draft = await phone.endCall("1");
  draft.setText("cb tmrw 3pm");
  await phone.engine.interrupt({ id: "1", callId: "1" });
  const at = march(1, 10);
  await phone.db
    .insert(summaries)
    .values({ id: "s", callId: "1", status: "done", noteRevision: 1, createdAt: at, updatedAt: at });

  await phone.engine.deleteNote(draft);
  await phone.engine.leave(draft);
  expect([await phone.notes(), await phone.db.select().from(summaries)]).toEqual([[], []]);
  expect(await phone.tasks()).toHaveLength(1);
});

test("a conference's note is the last note of each of its people", async () => {
  const phone = notePhone();
  const draft = await phone.endCall("1", { conferenceId: "1" });
  await phone.endCall("2", { conferenceId: "1", number: "+12025550188", numberKey: "+12025550188" });
  draft.setText("All agreed");
  await draft.flush();
  expect(await lastNoteAbout(phone.db, { contactId: null, numberKey: "+12025550188" })).toMatchObject({ id: "1" });
});

test("nothing typed before an erase is written after it", async () => {
  const phone = notePhone();
  const draft = await phone.endCall("1");
  draft.setText("cb tmrw 3pm");
  await phone.drafts.erase();
  await phone.engine.leave(draft);
  expect([await phone.notes(), await phone.tasks(), phone.storage.items.size]).toEqual([[], [], 0]);
});

test("each 'tomorrow' counts from the day that it was written", async () => {
  const phone = notePhone();
  const draft = await phone.endCall("1");
  draft.setText("Send the quote tomorrow.");
  await phone.handset.advance(DAY);
  draft.setText("Order the valve tomorrow. Send the quote tomorrow.");
  expect(phone.shown(draft).map(({ dueAt }) => new Date(dueAt).getDate())).toEqual([3, 2]);
});

test("after any run of edits, every character has a time and the stretches are in order", () => {
  const edit = fc.tuple(fc.nat(40), fc.nat(8), fc.stringMatching(/^[ab ]{0,8}$/));
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      let note = { text: "", stretches: [] };
      edits.forEach(([at, removed, added], minute) => {
        note = rewrite(note, note.text.slice(0, at) + added + note.text.slice(at + removed), march(1, 10, minute));
      });
      const starts = note.stretches.map(({ start }) => start);
      expect(starts).toEqual([...new Set(starts)].sort((one, other) => one - other));
      expect(writtenAt(note.stretches, 0) !== undefined).toBe(note.text !== "");
    }),
    { seed: 3 },
  );
});
