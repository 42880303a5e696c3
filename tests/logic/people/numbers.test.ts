import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { formatNumber, numberKeyOf, toDialString } from "@/lib/numbers/engine";

describe("a typed, pasted or stored number", () => {
  test.each([
    ["(202) 555-0143", "2025550143"],
    ["+1 202.555.0143", "+12025550143"],
    ["\u202a+1 (202) 555\u20110143\u202c", "+12025550143"],
    ["202\u00a0555\u200b0143", "2025550143"],
    ["202 - 555 - 0143", "2025550143"],
    ["٢٠٢٥٥٥٠١٤٣", "2025550143"],
    ["२०२ ५५५ ०१४३", "2025550143"],
    ["๒๐๒๕๕๕๐๑๔๓", "2025550143"],
    ["＋１（２０２）５５５－０１４３", "+12025550143"],
    ["+44 (0)20 7946 0958", "+442079460958"],
    ["0044 (0) 20 7946 0958", "00442079460958"],
    ["(+44) 20 7946 0958", "+442079460958"],
    ["030 / 123 456 78", "03012345678"],
    ["030/12345678", "03012345678"],
    ["tel:+1-202-555-0143", "+12025550143"],
    ["tel:%2B1%20202%205550143", "+12025550143"],
    ["tel:2025550143;phone-context=+1", "2025550143"],
    ["tel:+12025550143;ext=12", "+12025550143,12"],
    ["202-555-0143 ext. 12", "2025550143,12"],
    ["202-555-0143, Extension 12", "2025550143,12"],
    ["2025550143x12", "2025550143,12"],
    ["202 555 0143 #12", "2025550143,12"],
    ["202 555 0143,,4821#", "2025550143,,4821#"],
    ["202 555 0143;4821", "2025550143;4821"],
    ["1-800-FLOWERS", "18003569377"],
    ["1-800-flowers", "18003569377"],
    ["1 (800) GO FEDEX", "18004633339"],
    ["1-800-MATTRESS", "18006288737"],
    ["1-800-PETMEDS today", "18007386337"],
    ["1-800-XFINITY", "18009346489"],
    ["800-555-HELP", "8005554357"],
    ["Call me on 202 555 0143, thanks!", "2025550143"],
    ["Mobile: 202-555-0143 (WORK)", "2025550143"],
    ["202 555 0143 MOBILE", "2025550143"],
    ["Room 12, call 202 555 0143 before 5", "2025550143"],
    ["ring 202 555 0143 3pm", "2025550143"],
    ["202 555 0143 10:30", "2025550143"],
    ["202 555 0143, 24 hours", "2025550143"],
    ["202-555-0143 (24 hours)", "2025550143"],
    ["202-555-0143 / 202-555-0144", "2025550143"],
    ["202-555-0143\n202-555-0144", "2025550143"],
    ["+1 202 555 0143 +1 202 555 0144", "+12025550143"],
    ["911 NOW", "911"],
    ["*#06#", "*#06#"],
    ["**21*+44 20 7946 0958#", "**21*+442079460958#"],
    ["*67 202 555 0143", "*672025550143"],
    ["no number here", ""],
  ])("%j is dialled as %j", (written, dialled) => {
    expect(toDialString(written)).toBe(dialled);
  });

  test.each([
    ["020 7946 0958", "GB", "+442079460958"],
    ["+44 020 7946 0958", "US", "+442079460958"],
    ["011 44 20 7946 0958", "US", "+442079460958"],
    ["00 44 20 7946 0958", "US", "+442079460958"],
    ["011 1 202 555 0143", "GB", "+12025550143"],
    ["0114 496 0123", "GB", "+441144960123"],
    ["1 202 555 0143 x12", "us", "+12025550143"],
    ["*67 202 555 0143", "US", "+12025550143"],
    ["06 1234 5678", "IT", "+390612345678"],
    ["202 555 0143", undefined, "2025550143"],
    ["11833", "DE", "11833"],
    ["555 0143", "US", "5550143"],
    ["*#06#", "US", "*#06#"],
    ["Desk7@pbx.example", "US", "desk7@pbx.example"],
    ["Private", "US", null],
    [null, "US", null],
  ])("%j in %s is keyed as %j", (written, region, key) => {
    expect(numberKeyOf(written, region)).toBe(key);
  });

  test.each([
    ["+12025550143", "US", "(202) 555-0143"],
    ["+12025550143", "GB", "+1 202 555 0143"],
    ["+442079460958", "GB", "020 7946 0958"],
    ["2025550143,12", "US", "(202) 555-0143 ext. 12"],
    ["2025550143,,4821#", "US", "2025550143,,4821#"],
    ["611", "US", "611"],
  ])("%j in %s is shown as %j", (written, region, shown) => {
    expect(formatNumber(written, region)).toBe(shown);
  });
});

describe("number matching", () => {
  const holds = (...args) => fc.assert(fc.property(...args), { seed: 6, numRuns: 500 });
  const digits = (length) => fc.stringMatching(new RegExp(`^[2-9][0-9]{${length - 1}}$`));
  const lineIn = (region, code, trunk, exit, start, length) =>
    digits(length).map((rest) => ({ region, code, trunk, exit, national: start + rest }));
  const line = fc.oneof(
    lineIn("US", "1", "1", "011", "202", 7),
    lineIn("GB", "44", "0", "00", "207", 7),
    lineIn("FR", "33", "0", "00", "61", 7),
    lineIn("IN", "91", "0", "00", "98", 8),
    lineIn("AU", "61", "0", "0011", "41", 7),
  );
  const keyOf = ({ code, national }) => `+${code}${national}`;
  const style = fc.record({
    form: fc.nat(3),
    gaps: fc.array(fc.constantFrom("", "", " ", "-", ".", "\u00a0", "\u2011", "\u200e"), {
      minLength: 20,
      maxLength: 20,
    }),
    zero: fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0xff10),
    before: fc.constantFrom("", " ", "tel:", "Call me on ", "\u202a", "Mob. "),
    after: fc.constantFrom("", "\n", " ext. 204", " (work)", ", thanks", "\u202c", ",,99#"),
  });

  function write({ code, trunk, exit, national }, { form, gaps, zero, before, after }) {
    const start = [trunk, `+${code}`, exit + code, trunk === "0" ? `+${code} (0)` : ""][form];
    const spaced = start + [...national].map((digit, index) => gaps[index] + digit).join("");
    return before + spaced.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit))) + after;
  }

  test("one number is one key however it is written", () => {
    holds(line, style, (number, way) => {
      expect(numberKeyOf(write(number, way), number.region)).toBe(keyOf(number));
    });
  });

  test("a fragment of a number never has its key", () => {
    holds(line, fc.nat(8), fc.nat(8), (number, fromStart, fromEnd) => {
      fc.pre(fromStart + fromEnd > 0);
      const fragment = number.national.slice(fromStart, number.national.length - fromEnd);
      expect(numberKeyOf(fragment, number.region)).not.toBe(keyOf(number));
    });
  });

  test("a number keeps its key when it is shown in any country", () => {
    holds(line, line, (number, { region }) => {
      expect(numberKeyOf(formatNumber(keyOf(number), region), region)).toBe(keyOf(number));
    });
  });

  test("a short code is its own key in every country", () => {
    holds(fc.stringMatching(/^[0-9]{1,6}$/), fc.constantFrom("US", "GB", "DE", "IT", "AT"), (code, region) => {
      expect(numberKeyOf(code, region)).toBe(code);
    });
  });

  test("any text gives only keypad marks, which a second reading leaves alone", () => {
    const marks = fc.string({ unit: fc.constantFrom(..."0123456789+*#,; ()-./xXpAZ%"), maxLength: 30 });
    holds(fc.oneof(marks, fc.string({ unit: "binary" })), (text) => {
      const dialled = toDialString(text);
      expect(dialled).toMatch(/^[\d+*#,;]*$/);
      expect(toDialString(dialled)).toBe(dialled);
    });
  });
});
