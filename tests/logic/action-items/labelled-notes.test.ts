import { expect, test } from "vitest";

import { linesOf, NOTE_SETS, scoreNotes } from "./score";

// The rules were tuned on these notes, so this guards against slips and says nothing of unseen notes.
test.each(NOTE_SETS.filter((set) => !set.includes("no-action")))("%s meets the targets", (set) => {
  const { f1, dues, kinds, invented } = scoreNotes(linesOf(set));
  expect(f1).toBeGreaterThanOrEqual(0.92);
  expect(dues).toBeGreaterThanOrEqual(0.9);
  expect(kinds).toBeGreaterThanOrEqual(0.9);
  expect(invented).toBeLessThanOrEqual(0.08);
});

test("only the known notes are misread", async () => {
  const { misread } = scoreNotes(NOTE_SETS.flatMap(linesOf));
  await expect(misread.map(({ text }) => `${JSON.stringify(text)}\n`).join("")).toMatchFileSnapshot("misread.txt");
});
