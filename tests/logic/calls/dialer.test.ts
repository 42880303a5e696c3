import fc from "fast-check";
import { expect, test } from "vitest";

import { routeOfLink } from "@/lib/calls/links";
import { afterEdit, formatEntry, fromPaste, holdOf, withKey } from "@/lib/dialer/entry";

test.each([
  ["2025550143", "US", "(202) 555-0143"],
  ["02079460958", "GB", "020 7946 0958"],
  ["+442079460958,12#", "US", "+44 20 7946 0958,12#"],
  ["*100#", "US", "*100#"],
  ["911", "US", "911"],
  ["2025550143", undefined, "2025550143"],
])("%s in %s is shown as %s", (digits, region, shown) => {
  expect(formatEntry(digits, region)).toBe(shown);
});

test("what is shown is always what will be dialled", () => {
  const keys = fc.stringMatching(/^\+?\d{0,18}[*#,;+\d]{0,4}$/);
  fc.assert(
    fc.property(keys, fc.constantFrom("US", "GB", "AR", "BR", "MX", "IN", "ZZ"), (digits, region) => {
      expect(formatEntry(digits, region).replace(/[^\d+*#,;]/g, "")).toBe(digits);
    }),
  );
});

test.each([
  ["\u202a+1 (202) 555\u20110143\u202c", "+12025550143"],
  ["Ring me on 202.555.0143 ext. 12", "2025550143,12"],
  ["٢٠٢٥٥٥٠١٤٣", "2025550143"],
])("pasting %j gives %s", (text, digits) => {
  expect(fromPaste(text)).toBe(digits);
});

test("a paste with no number, and an entry past the limit, are refused with the reason", () => {
  expect(() => fromPaste("see you soon")).toThrow("no phone number");
  expect(() => fromPaste("1".repeat(100_000))).toThrow("at most 64 digits");
  expect(() => withKey("1".repeat(64), "1")).toThrow("at most 64 digits");
});

test.each([
  ["(202) 555-01", "(202) 555-014", "202555014"],
  ["(202) 555-01", "(202) 555-01,", "20255501,"],
  ["(202) 555-01", "(202) 555-01x", "20255501"],
  ["(202) 555-01", "(202) 555-0", "2025550"],
  ["(202) 555-01", "(212) 555-01", "21255501"],
  ["(202) 555-01", "(202) 555-01+44 20 7946 0958", "+442079460958"],
  ["(202) 555-01", "", ""],
])("a keyboard changing %s to %j leaves %j", (shown, edited, digits) => {
  expect(afterEdit("20255501", shown, edited)).toBe(digits);
});

test.each([
  ["0", "", { type: "+" }],
  ["1", "", "voicemail"],
  ["7", "", { speedDial: 7 }],
  ["1", "20", { type: "1" }],
  ["7", "20", { type: "7" }],
  ["*", "20", { type: "," }],
  ["#", "20", { type: ";" }],
  ["*", "", { type: "*" }],
])("holding %s after %j means %j", (key, digits, meaning) => {
  expect(holdOf(key, digits)).toEqual(meaning);
});

test.each([
  ["callmanager://", "/"],
  ["callmanager://post-call/1803913200000-2", "/post-call/1803913200000-2"],
  ["callmanager://calls/17?remind=1", "/calls/17?remind=1"],
  ["callmanager://tasks", "/tasks"],
  ["tel:+12025550143", null],
  ["tel://post-call/17", null],
  ["callmanager://calls/17/../../settings/sync", null],
  ["callmanager://settings/summaries", null],
  ["callmanager://drive?code=abc", null],
])("the link %s leads to %j", (link, route) => {
  expect(routeOfLink(link)).toBe(route);
});
