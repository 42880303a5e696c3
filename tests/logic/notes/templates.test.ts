import { expect, test } from "vitest";

import { templates } from "@/drizzle/schema";
import { createTemplateEngine, listTemplates } from "@/lib/templates/engine";

import { march, notePhone } from "./setup";

function setUp() {
  const phone = notePhone();
  const names = async () => (await listTemplates(phone.db)).map(({ name }) => name);
  return { phone, names, engine: createTemplateEngine(phone.context) };
}

test("a fresh database has no rows and shows the four", async () => {
  const { phone, names } = setUp();
  expect(await names()).toEqual(["Follow up", "Quote sent", "Meeting confirmed", "Left voicemail"]);
  expect(await phone.db.select().from(templates)).toEqual([]);
});

test("templates are added, moved and removed", async () => {
  const { names, engine } = setUp();
  await engine.save({ name: " Deposit  taken", nextStep: "Book the job in", delayDays: "2 days" }, "own");
  await engine.move("own", -1);
  await engine.move("follow-up", -1);
  await engine.remove("quote-sent");
  expect(await names()).toEqual(["Follow up", "Meeting confirmed", "Deposit taken", "Left voicemail"]);
});

test.each([
  [{ name: "QUOTE SENT" }, "Another template"],
  [{ name: " " }, "a name"],
  [{ nextStep: "x".repeat(81) }, "80 characters"],
  [{ delayDays: "1.5" }, "whole number"],
  [{ delayDays: 366 }, "whole number"],
])("%j is refused", async (fault, message) => {
  await expect(setUp().engine.save({ name: "Won", nextStep: "Invoice", delayDays: 1, ...fault })).rejects.toThrow(
    message,
  );
});

test("an old note keeps its meaning when its template changes", async () => {
  const { phone, engine } = setUp();
  const draft = await phone.endCall("1");
  phone.tap(draft, "quote-sent");
  await draft.flush();
  await engine.save({ name: "Bid in", nextStep: "Ask who won", delayDays: 30 }, "quote-sent");
  const { items } = await phone.plan(await phone.launch().open("1"));
  expect(items).toMatchObject([{ title: "Chase the quote", dueAt: march(4, 9), item: { source: "Quote sent" } }]);
});
