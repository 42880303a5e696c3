import { describe, expect, test } from "vitest";

import { STANDARD_TEMPLATES } from "@/lib/templates/types";

import { DAY, march, notePhone } from "./setup";

const SUBJECT = { id: "1", callId: "1" };

async function afterCall(text = "", fields = {}) {
  const phone = notePhone();
  const draft = await phone.endCall("1", fields);
  draft.setText(text);
  return { phone, draft, engine: phone.engine };
}

describe("a time chip", () => {
  test("moves one callback however fast the taps come", async () => {
    const { phone, draft, engine } = await afterCall();
    await Promise.all([engine.setCallback(draft, march(1, 11)), engine.setCallback(draft, march(2, 9))]);
    expect(await phone.tasks()).toMatchObject([{ title: "Call back", dueAt: march(2, 9), priority: "high" }]);
  });

  test("says what was promised, until the user edits the title", async () => {
    const { phone, draft, engine } = await afterCall();
    await engine.setCallback(draft, march(2, 9));
    phone.tap(draft, "quote-sent");
    await engine.follow(draft);
    await phone.addAll(draft);
    expect(await phone.tasks()).toMatchObject([{ title: "Chase the quote", context: "Quote sent" }]);

    draft.setText("call back about the deposit");
    await engine.follow(draft);
    const [task] = await phone.tasks();
    expect(task.title).toBe("Call back about the deposit");
    await phone.taskEngine.update(task.id, { title: "Ask for 10%" });
    draft.setText("call back about the price");
    await engine.leave(draft);
    expect(await phone.tasks()).toMatchObject([{ title: "Ask for 10%", dueAt: march(2, 9) }]);
  });

  test("is not doubled by a callback written then or later", async () => {
    const { phone, draft, engine } = await afterCall();
    phone.tap(draft, "quote-sent");
    await engine.setCallback(draft, march(1, 18));
    await engine.leave(draft);
    draft.setText("cb tmrw 3pm");
    await engine.leave(draft);
    expect(await phone.tasks()).toMatchObject([{ title: "Chase the quote", dueAt: march(1, 18) }]);
  });

  test("does not swallow a call to someone else", async () => {
    const { phone, draft, engine } = await afterCall("ring the supplier friday 10am");
    await engine.setCallback(draft, march(1, 18));
    await engine.leave(draft);
    expect((await phone.tasks()).map(({ title }) => title).sort()).toEqual(["Call back", "Ring the supplier"]);
  });
});

describe("a callback written with a time", () => {
  test("follows the note after an interruption, and stops once the note is left", async () => {
    const { phone, draft, engine } = await afterCall("cb tmrw 3");
    await engine.interrupt(SUBJECT);
    draft.setText("cb tmrw 3:30pm");
    await engine.leave(draft);
    draft.setText("cb friday 5pm re the valve");
    await engine.leave(draft);
    expect(await phone.tasks()).toMatchObject([{ title: "Call back", dueAt: march(2, 15, 30) }]);
  });

  test("goes if its words are taken back after an interruption", async () => {
    const { phone, draft, engine } = await afterCall("cb tmrw 3pm");
    await engine.interrupt(SUBJECT);
    draft.setText("No need now");
    await engine.leave(draft);
    expect(await phone.tasks()).toEqual([]);
  });

  test("stays off when switched off, while the clause is typed on", async () => {
    const { phone, draft, engine } = await afterCall("cb tmrw 3pm");
    await engine.dropItem(draft, phone.shown(draft), phone.shown(draft)[0].key);
    draft.setText("cb tmrw 3pm re the valve");
    await engine.leave(draft);
    expect(await phone.tasks()).toEqual([]);
  });

  test("does not come back after its task is deleted", async () => {
    const { phone, draft, engine } = await afterCall("cb tmrw 3pm");
    const [task] = await engine.leave(draft);
    await phone.taskEngine.remove(task.id);
    draft.setText("cb tmrw 3pm. Nice people.");
    expect(await engine.leave(draft)).toEqual([]);
  });

  test.each([
    ["a withheld number", "cb tmrw 3pm", { number: null, numberKey: null }],
    ["their promise", "she will call back tomorrow at 3pm", {}],
    ["another kind of item", "send the quote tomorrow at 3pm", {}],
    ["no time", "call her back", {}],
  ])("is not set for %s, which waits for a tap", async (_, text, fields) => {
    const { phone, draft, engine } = await afterCall(text, fields);
    expect(await engine.leave(draft)).toEqual([]);
    await phone.addAll(draft);
    expect(await phone.tasks()).toMatchObject([{ context: text, noteId: "1" }]);
  });
});

describe("with a callback already open", () => {
  async function secondCall(fields) {
    const { phone, draft, engine } = await afterCall();
    await engine.setCallback(draft, march(1, 11));
    await engine.leave(draft);
    await phone.handset.advance(DAY);
    const [earlier] = await phone.tasks();
    return { phone, engine, earlier, draft: await phone.endCall("2", fields) };
  }
  const UNANSWERED = { direction: "out", connected: false };

  test("a chip after an unanswered call moves it, and Undo leaves it overdue again", async () => {
    const { phone, engine, earlier, draft } = await secondCall(UNANSWERED);
    const undo = await engine.setCallback(draft, march(3, 9));
    expect(await phone.tasks()).toMatchObject([{ id: earlier.id, dueAt: march(3, 9) }]);
    await undo();
    expect(await phone.tasks()).toMatchObject([{ id: earlier.id, dueAt: march(1, 11) }]);
  });

  test("a time written after an unanswered call moves it", async () => {
    const { phone, engine, earlier, draft } = await secondCall(UNANSWERED);
    draft.setText("cb tmrw 3pm");
    await engine.leave(draft);
    expect(await phone.tasks()).toMatchObject([{ id: earlier.id, dueAt: march(3, 15) }]);
  });

  test("a connected call keeps both until the user moves it, and chips then move that one", async () => {
    const { phone, engine, earlier, draft } = await secondCall({});
    await engine.setCallback(draft, march(3, 9));
    expect(await phone.tasks()).toHaveLength(2);
    await engine.moveEarlier(draft, earlier, march(3, 9));
    await engine.setCallback(draft, march(4, 9));
    expect(await phone.tasks()).toMatchObject([{ id: earlier.id, dueAt: march(4, 9) }]);
  });
});

describe("action items", () => {
  test.each(STANDARD_TEMPLATES)("$name gives its next step, on its day", async ({ id, nextStep, delayDays }) => {
    const { phone, draft } = await afterCall();
    phone.tap(draft, id);
    await phone.addAll(draft);
    expect(await phone.tasks()).toMatchObject([{ title: nextStep, dueAt: march(1 + delayDays, 9) }]);
  });

  test.each([
    ["send the quote", "Nice people. send the quote by friday"],
    ["send the quote", "email her the revised quote"],
    ["send qoute", "send quote"],
    ["send the quote by friday", "post the estimate by friday"],
  ])("rewording %j as %j neither doubles nor changes its task", async (before, after) => {
    const { phone, draft, engine } = await afterCall(before);
    await phone.addAll(draft);
    const made = await phone.tasks();
    draft.setText(after);
    await phone.addAll(draft);
    await engine.leave(draft);
    expect(made).toHaveLength(1);
    expect(await phone.tasks()).toEqual(made);
  });

  test("another job with the same verb is another task", async () => {
    const { phone, draft } = await afterCall("send the quote");
    await phone.addAll(draft);
    draft.setText("send the invoice");
    await phone.addAll(draft);
    expect((await phone.tasks()).map(({ title }) => title)).toEqual(["Send the quote", "Send the invoice"]);
  });

  test("corrections go into the task, and a past time is refused", async () => {
    const { phone, draft, engine } = await afterCall("send the quote by friday");
    const correct = (fix) => engine.correctItem(draft, phone.shown(draft), phone.shown(draft)[0].key, fix);
    await correct({ title: " Send quote  4471" });
    await correct({ dueAt: march(3, 12) });
    await expect(correct({ dueAt: march(1, 9) })).rejects.toThrow("has passed");
    await phone.addAll(draft);
    expect(await phone.tasks()).toMatchObject([
      { title: "Send quote 4471", dueAt: march(3, 12), context: "send the quote by friday" },
    ]);
  });
});
