import { expect, test } from "vitest";

import { deletions } from "@/drizzle/schema";
import { createLabelEngine } from "@/lib/labels/engine";

import { testContext } from "../support/database";
import { testHandset } from "../support/handset";

async function withLabels(...names) {
  const context = testContext(testHandset());
  const engine = createLabelEngine(context);
  for (const name of names) await engine.save(name, { name, color: "primary" });
  return { ...context, engine, names: async () => (await engine.list()).map(({ name }) => name) };
}

test("renaming and recolouring keep a label's place", async () => {
  const { engine } = await withLabels("Lead", "Supplier");
  await engine.save("Lead", { name: "  Hot\u00a0 lead ", color: "pink" });
  expect(await engine.list()).toMatchObject([{ name: "Hot lead", color: "pink" }, { name: "Supplier" }]);
});

test.each([
  [" \u200b ", /Give the label a name/],
  ["a".repeat(21), /20 characters/],
  ["CAFE", /already have/],
])("refuses the name %j", async (name, message) => {
  const { engine, names } = await withLabels("Café");
  await expect(engine.save("new", { name, color: "primary" })).rejects.toThrow(message);
  expect(await names()).toEqual(["Café"]);
});

test("an emoji counts as one character", async () => {
  const { names } = await withLabels("🔥".repeat(20));
  expect(await names()).toEqual(["🔥".repeat(20)]);
});

test("labels move one place at a time, and stop at the ends", async () => {
  const { engine, names } = await withLabels("A", "B", "C");
  await engine.move("C", -1);
  await engine.move("A", -1);
  expect(await names()).toEqual(["A", "C", "B"]);
  await engine.move("A", 1);
  await engine.move("B", 1);
  expect(await names()).toEqual(["C", "A", "B"]);
});

test("a deleted label leaves a marker for sync", async () => {
  const { engine, names, db } = await withLabels("A", "B");
  await engine.remove("A");
  expect(await names()).toEqual(["B"]);
  expect(await db.select().from(deletions)).toMatchObject([{ tableName: "labels", rowId: "A" }]);
});
