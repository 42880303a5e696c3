import { expect, test } from "vitest";

import { contacts } from "@/drizzle/schema";
import { indexForKeypad, matchKeypad } from "@/lib/contacts/t9";

import { MARA, phoneWith } from "./phone";

const OLGA = { givenName: "Ольга", familyName: "Йовкова", phones: ["415 555 0133"] };
const VOICEMAIL = { givenName: "Work voicemail", phones: ["78"] };
const indexOf = async (phone) => indexForKeypad(await phone.directory());

const directory = await indexOf(
  await phoneWith([
    MARA,
    { givenName: "Émile", familyName: "O'Neil", phones: ["415 555 0111", "+44 20 7946 0958"] },
    { givenName: "Quentin", familyName: "Zimmer", phones: ["415 555 0122"] },
    OLGA,
    { givenName: "Νίκος", familyName: "Ψαράς", phones: ["415 555 0144"] },
    VOICEMAIL,
    { givenName: "Mara", familyName: "Numberless" },
  ]),
);

test.each([
  ["6272", ["Mara Quill"]],
  ["78455", ["Mara Quill"]],
  ["627278", ["Mara Quill"]],
  ["67", ["Mara Quill"]],
  ["36453", ["Émile O'Neil"]],
  ["66345", ["Émile O'Neil"]],
  ["6345", ["Émile O'Neil"]],
  ["54922", ["Ольга Йовкова"]],
  ["4524522", ["Ольга Йовкова"]],
  ["64567", ["Νίκος Ψαράς"]],
  ["92727", ["Νίκος Ψαράς"]],
  ["0133", ["Ольга Йовкова"]],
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

test("a whole number comes first however many other numbers hold its digits", async () => {
  const others = Array.from({ length: 25 }, (_, index) => ({ givenName: "Abe", phones: [`415 555 78${10 + index}`] }));
  const matches = matchKeypad(await indexOf(await phoneWith([...others, VOICEMAIL])), "78", "US");
  expect(matches.map(({ name }) => name)).toEqual(["Work voicemail", ...Array(19).fill("Abe")]);
});

test("keys stored by an earlier version are made again at the next refresh", async () => {
  const phone = await phoneWith([OLGA]);
  const [{ id, fingerprint }] = await phone.db.select().from(contacts);
  await phone.db.update(contacts).set({ nameKeys: "", fingerprint: JSON.stringify(JSON.parse(fingerprint).slice(1)) });
  await phone.engine.refresh();
  expect(matchKeypad(await indexOf(phone), "54922", "US")).toMatchObject([{ contactId: id }]);
});
