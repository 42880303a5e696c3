import { expect, test } from "vitest";

import { summaries } from "@/drizzle/schema";
import { searchEverything } from "@/lib/search/engine";
import { snippetOf } from "@/lib/search/snippet";
import { filterContacts, searchTermsOf } from "@/lib/search/terms";

import { MARA, phoneWith, TOM } from "./phone";

const [NUMBER] = MARA.phones;
const search = ({ db, state }, typed) => searchEverything(db, searchTermsOf(typed, state.region));
const wordsFound = async (phone, typed) => (await search(phone, typed)).writings.map(({ words }) => words);

async function counts(phone, typed) {
  const { contacts, calls, tasks, reminders, writings } = await search(phone, typed);
  return [contacts, calls, tasks, reminders, writings].map((group) => group.length);
}

async function withOneOfEach(phone) {
  await phone.addCall(NUMBER);
  await phone.addTask(NUMBER, "Send the plan");
  await phone.addTask(NUMBER, "Ring again", { type: "callback" });
  await phone.addNote(NUMBER, "Likes the blue one");
  await phone.addCall(TOM.phones[0]);
  return phone;
}

test.each([
  ["INVOICE", "Send the invoice"],
  ["cafe ole", "Met at Café  Olé"],
  ["RÉSUMÉ", "Sent a resume"],
  ["soren lukasz strasse", "Søren Łukasz Straße"],
  ["o'neil", "O’Neil rang"],
  ["ПЕТРОВ", "Петрова"],
  ["10%", "Wants 10% off"],
  ["a_b", "Code a_b"],
  ['"; drop table', 'Said "; drop table notes'],
  ["+1 415 555 0199", "Her desk is (415) 555-0199"],
])("%j finds %j and not its neighbours", async (typed, text) => {
  const phone = await phoneWith([]);
  for (const other of ["Wants 100 off", "Code axb", "4 of 15, 55 or 50, 1 in 99"]) await phone.addNote(null, other);
  await phone.addNote(null, text);
  expect(await wordsFound(phone, typed)).toEqual([text.replace(/ +/g, " ")]);
});

test.each(["quill", "ra qui", "2025550143", "+1 (202) 555-0143", "555-0143", "tel:202.555.0143", "٠١٤٣"])(
  "%j finds the person in every group, and in the Contacts tab",
  async (typed) => {
    const phone = await withOneOfEach(await phoneWith([MARA, TOM]));
    expect(await counts(phone, typed)).toEqual([1, 1, 1, 1, 1]);
    expect(filterContacts(await phone.directory(), searchTermsOf(typed, "US"))).toMatchObject([{ name: "Mara Quill" }]);
  },
);

test("records are found by the contact's present name, and by the name that they had", async () => {
  const phone = await withOneOfEach(await phoneWith([MARA]));
  await phone.setContacts([{ ...MARA, familyName: "Stone" }]);
  expect(await counts(phone, "stone")).toEqual([1, 1, 1, 1, 1]);
  expect(await counts(phone, "quill")).toEqual([0, 1, 1, 1, 1]);
});

test("the start of a national number finds its international form", async () => {
  const phone = await phoneWith([]);
  phone.state.region = "GB";
  await phone.addCall("+442079460958");
  await phone.addCall("+12079460000");
  expect(await counts(phone, "020 7946")).toEqual([0, 1, 0, 0, 0]);
});

test("a group holds its newest twenty", async () => {
  const phone = await phoneWith([]);
  for (let count = 1; count <= 25; count++) await phone.addNote(NUMBER, `Invoice ${count}`);
  expect(await wordsFound(phone, "invoice")).toEqual(Array.from({ length: 20 }, (_, index) => `Invoice ${25 - index}`));
});

test("a summary is found by its own words, and gives way to its note when both match", async () => {
  const phone = await phoneWith([MARA]);
  const { id: callId, createdAt, updatedAt } = await phone.addCall(NUMBER);
  await phone.addNote(NUMBER, "boiler pls", { id: callId, callId });
  const words = { summary: "She requested a boiler.", searchText: "she requested a boiler." };
  await phone.db
    .insert(summaries)
    .values({ id: callId, callId, status: "done", noteRevision: 0, createdAt, updatedAt, ...words });
  expect((await search(phone, "requested")).writings).toMatchObject([{ kind: "summary", path: `/calls/${callId}` }]);
  expect(await wordsFound(phone, "boiler")).toEqual(["boiler pls"]);
});

test("spaces and invisible marks alone are no search", () => {
  expect(searchTermsOf(" \u200b ", "US")).toBeNull();
});

test.each([
  ["strasse", "Œuvre at Hauptstraße 5", { before: "Œuvre at Haupt", match: "straße", after: " 5" }],
  ["cafe", "The cafe\u0301 shut", { before: "The ", match: "cafe\u0301", after: " shut" }],
  ["invoice", `${"Long talk. ".repeat(40)}The Invoice is late`, { before: "…talk. Long talk. The ", match: "Invoice" }],
  ["4155550199", "Desk 415-555-0199", { match: "15-555-0199" }],
  ["quill", "Found by her name", { before: "", match: "", after: "Found by her name" }],
])("the snippet for %j shows the match as it was written", (typed, words, snippet) => {
  expect(snippetOf(words, searchTermsOf(typed, "US"))).toMatchObject(snippet);
});
