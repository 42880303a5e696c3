import { expect, test } from "vitest";

import { matchKeypad } from "@/lib/contacts/t9";

import { MARA, phoneWith } from "./phone";

const directory = await (
  await phoneWith([
    MARA,
    { givenName: "Émile", familyName: "O'Neil", phones: ["415 555 0111", "+44 20 7946 0958"] },
    { givenName: "Quentin", familyName: "Zimmer", phones: ["415 555 0122"] },
    { givenName: "Ольга", phones: ["415 555 0133"] },
    { givenName: "Work voicemail", phones: ["78"] },
    { givenName: "Mara", familyName: "Numberless" },
  ])
).directory();

test.each([
  ["6272", ["Mara Quill"]],
  ["78455", ["Mara Quill"]],
  ["627278", ["Mara Quill"]],
  ["67", ["Mara Quill"]],
  ["36453", ["Émile O'Neil"]],
  ["66345", ["Émile O'Neil"]],
  ["6345", ["Émile O'Neil"]],
  ["0133", ["Ольга"]],
  ["+1202", ["Mara Quill"]],
  ["8455", []],
  ["*#06#", []],
  ["", []],
])("the keys %j suggest %j", (digits, names) => {
  expect(matchKeypad(directory, digits, "US").map(({ name }) => name)).toEqual(names);
});

test("a whole number comes first, then first words, then other words", () => {
  expect(matchKeypad(directory, "78", "US").map(({ name }) => name)).toEqual([
    "Work voicemail",
    "Quentin Zimmer",
    "Mara Quill",
  ]);
});

test.each([
  ["020794", "GB"],
  ["0044207", "DE"],
  ["01144207", "US"],
])("%s typed in %s offers the number that it starts, not the contact's first", (digits, region) => {
  expect(matchKeypad(directory, digits, region)).toMatchObject([{ number: "+442079460958", label: "work" }]);
});
