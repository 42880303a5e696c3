import fc from "fast-check";
import { expect, test } from "vitest";

import { forgetCachedClauses } from "@/lib/action-items/cache";
import { splitClauses } from "@/lib/action-items/engine";

import { itemsOf } from "./read";
import { linesOf, NOTE_SETS } from "./score";

const notes = NOTE_SETS.flatMap(linesOf).map((line) => JSON.parse(line).text);
const anyText = fc.string({ unit: "binary" });
const note = fc.constantFrom(...notes);
const word = fc.constantFrom(...new Set(notes.flatMap((text) => text.split(" "))), "constructor", "__proto__");
const gap = fc.constantFrom(" ", " ", " ", ", ", ". ", "\r\n", " and ", ": ", "\u00a0", "");
const halfTyped = fc.tuple(note, fc.nat(80)).map(([text, length]) => text.slice(0, length));
const jumble = fc
  .array(fc.tuple(fc.oneof(word, word, word, note, halfTyped, anyText), gap), { maxLength: 40 })
  .map((parts) => parts.flat().join(""));
const moment = fc.date({ min: new Date("2024-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });
const zone = fc.constantFrom("Europe/London", "America/Los_Angeles", "Australia/Lord_Howe", undefined);
const RUNS = { seed: 7, numRuns: 1500 };

test("any text gives well-formed items", () => {
  const property = fc.property(fc.oneof(anyText, halfTyped, jumble), moment, zone, (text, at, zone) => {
    const items = itemsOf(text, { writtenAt: () => at, zone });
    expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
    for (const { source, start, title, due } of items) {
      expect(source).not.toBe("");
      expect(text.slice(start, start + source.length)).toBe(source);
      expect(splitClauses(text)).toContainEqual({ text: source, start });
      expect(title).toMatch(/^\S.{0,119}$/);
      if (due) expect(Number.isFinite(due.at.getTime())).toBe(true);
    }
  });
  fc.assert(property, RUNS);
});

test("what was read before does not change the result", () => {
  const property = fc.property(jumble, fc.nat(), (text, cut) => {
    forgetCachedClauses();
    const fresh = itemsOf(text);
    forgetCachedClauses();
    itemsOf(text.slice(cut % (text.length + 1)), { locale: "en-US", zone: "Asia/Tokyo" });
    expect(itemsOf(text)).toEqual(fresh);
  });
  fc.assert(property, { ...RUNS, numRuns: 200 });
});
