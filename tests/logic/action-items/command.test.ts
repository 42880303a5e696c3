import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";

import { LONDON } from "./read";

const record = (fields) => JSON.stringify({ id: "a", text: "cb tmrw 3pm", ...LONDON, ...fields });
const CALLBACK = { kind: "callback", owner: "me", title: "Call back", source: "cb tmrw 3pm", due: "2027-01-07T15:00" };

function extract(input) {
  const run = spawnSync(process.execPath, ["--import", "tsx", "scripts/extract.ts"], { input, encoding: "utf8" });
  const lines = (text) => text.split("\n").filter(Boolean);
  return { status: run.status, rows: lines(run.stdout).map((line) => JSON.parse(line)), errors: lines(run.stderr) };
}

test("reads a file with a byte-order mark, CRLF and blank lines", () => {
  expect(extract(`\ufeff${record({})}\r\n\r\n  \r\n${record({ id: 2, text: "wrong number" })}`)).toEqual({
    status: 0,
    rows: [
      { id: "a", items: [CALLBACK] },
      { id: 2, items: [] },
    ],
    errors: [],
  });
});

test("names each bad line and its fault, and still reads the rest", () => {
  const bad = ["{oops", "[]", record({ text: 5 }), record({ zone: "Mars/Base" }), record({ now: "2027-02-30T10:00" })];
  expect(extract([...bad, record({})].join("\n"))).toEqual({
    status: 1,
    rows: [{ id: "a", items: [CALLBACK] }],
    errors: [
      "Line 1: not valid JSON",
      "Line 2: a record must be a JSON object",
      "Line 3: text must be text",
      "Line 4: zone must be an IANA name such as Europe/London",
      "Line 5: now must be a local time such as 2027-01-06T10:12",
    ],
  });
});
