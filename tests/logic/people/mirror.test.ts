import { expect, test } from "vitest";

import { calls, contactNumbers, notes, tasks } from "@/drizzle/schema";
import { alphabetise, INDEX_LETTERS } from "@/lib/contacts/alphabet";
import { relinkContacts } from "@/lib/contacts/relink";

import { MARA, phoneWith, TOM } from "./phone";

const crowd = (size) =>
  Array.from({ length: size }, (_, index) => ({ givenName: `Person ${index}`, phones: [`415555${1000 + index}`] }));

const linksOf = async (db) =>
  (await Promise.all([calls, notes, tasks].map((table) => db.select().from(table)))).flat().map((row) => row.contactId);

test("an untidy address book is named, sorted and indexed as its owner would expect", async () => {
  const phone = await phoneWith([
    MARA,
    { givenName: "Søren", familyName: "Ørsted" },
    { givenName: "Ana", familyName: "álvarez" },
    { givenName: "❤️ Dad" },
    { company: "Kestrel Roofing" },
    { company: "24/7 Locksmiths" },
    { givenName: "Ольга", familyName: "Петрова" },
    { givenName: "🍕" },
    { phones: ["2025550199"] },
    {},
  ]);
  const { rows } = alphabetise(await phone.directory());
  expect(rows.map((row) => row.name ?? row).join(" | ")).toBe(
    "A | Ana álvarez | D | ❤️ Dad | K | Kestrel Roofing | O | Søren Ørsted | Q | Mara Quill | " +
      "# | (202) 555-0199 | 24/7 Locksmiths | No name | Ольга Петрова | 🍕",
  );
});

test("a letter with no entries jumps to the next, and past the end to the last", async () => {
  const { rows, starts } = alphabetise(await (await phoneWith([MARA, TOM])).directory());
  const landing = (letter) => rows[starts[INDEX_LETTERS.indexOf(letter)]];
  expect(["A", "B", "Q", "Z", "#"].map(landing)).toEqual(["A", "Q", "Q", "Q", "Q"]);
});

test("every number identifies its contact, a repeated one is kept once, and a fragment identifies nobody", async () => {
  const phones = ["202 555 0143", "+12025550143", "202-555-0143 x12", "1-800-FLOWERS", "ask reception"];
  const phone = await phoneWith([{ ...MARA, phones }]);
  const [mara] = await phone.directory();
  expect(mara.phones.map(({ number }) => number)).toEqual(["2025550143", "2025550143,12", "18003569377"]);
  expect((await phone.partyOf("+1 800 356 9377")).name).toBe("Mara Quill");
  for (const fragment of ["0143", "5550143", "12"]) expect((await phone.partyOf(fragment)).contactId).toBeNull();
});

test("a contact keeps its id through a new number, and through a new lookup key", async () => {
  const phone = await phoneWith([MARA, TOM]);
  const ids = async () => (await phone.directory()).map(({ id }) => id);
  const before = await ids();
  await phone.setContacts([
    { ...MARA, phones: ["202 555 0100"] },
    { ...TOM, givenName: "Thomas" },
  ]);
  expect(await phone.names()).toEqual(["Thomas Abara", "Mara Quill"]);
  expect(await ids()).toEqual(before);
  expect((await phone.partyOf(MARA.phones[0])).contactId).toBeNull();
});

test("a refresh writes nothing when nothing changed, and once for one change", async () => {
  const phone = await phoneWith(crowd(1100));
  let commits = 0;
  phone.db.onChange(() => commits++);
  await phone.engine.refresh();
  expect(commits).toBe(0);
  await phone.setContacts([...crowd(1100), MARA]);
  expect(commits).toBe(1);
  expect(new Set(await phone.names()).size).toBe(1101);
});

test("old records link up once their number is saved, and outlive the contact, with no change of updatedAt", async () => {
  const phone = await phoneWith([]);
  const call = await phone.addCall("+12025550143");
  await phone.addNote("202.555.0143", "Wants a quote");
  await phone.addTask("1 202 555 0143", "Send it");
  await phone.handset.advance(60_000);

  await phone.setContacts([MARA]);
  const [{ id }] = await phone.directory();
  expect(await linksOf(phone.db)).toEqual([id, id, id]);

  await phone.setContacts([]);
  expect(await linksOf(phone.db)).toEqual([null, null, null]);
  expect((await phone.db.select().from(calls).get()).updatedAt).toEqual(call.updatedAt);
});

test("when a number moves to another contact its calls follow, and what was written stays", async () => {
  const phone = await phoneWith([MARA, TOM]);
  await phone.addCall(MARA.phones[0]);
  await phone.addNote(MARA.phones[0], "Her birthday");
  await phone.setContacts([
    { ...MARA, phones: [] },
    { ...TOM, phones: MARA.phones },
  ]);
  const [tom, mara] = await phone.directory();
  expect(await linksOf(phone.db)).toEqual([tom.id, mara.id]);
});

test("rows from another phone link by number, by name among those who share one, and by name with no number", async () => {
  const phone = await phoneWith([MARA, { ...TOM, phones: MARA.phones }, { givenName: "Zed" }]);
  const elsewhere = { contactId: "another phone's id" };
  await phone.addCall(MARA.phones[0], { ...elsewhere, name: null });
  await phone.addNote(MARA.phones[0], "Hers", { ...elsewhere, name: "Mara Quill" });
  await phone.addTask(null, "Email", { ...elsewhere, name: "Zed" });
  await phone.db.atomically((tx) => relinkContacts(tx));
  expect(await linksOf(phone.db)).toEqual((await phone.directory()).map(({ id }) => id));
});

test("a change of home region keys national numbers again", async () => {
  const phone = await phoneWith([{ ...MARA, phones: ["020 7946 0958"] }]);
  await phone.addCall("+442079460958");
  phone.state.region = "GB";
  await phone.engine.refresh();
  expect(await linksOf(phone.db)).toEqual([(await phone.directory())[0].id]);
});

test("losing the permission empties the mirror, and regaining it brings back links and watching", async () => {
  const phone = await phoneWith([MARA]);
  await phone.addCall(MARA.phones[0]);
  phone.handset.permissions.set("contacts", "denied");
  await phone.engine.refresh();
  expect(await phone.names()).toEqual([]);
  expect(await phone.engine.requestAccess()).toBe(false);
  expect(phone.engine.status.getState()).toMatchObject({ access: "blocked", error: null });

  phone.handset.permissions.set("contacts", "granted");
  await phone.engine.refresh();
  await phone.setContacts([MARA, TOM]);
  expect(await linksOf(phone.db)).toEqual([(await phone.directory())[1].id]);
});

test("an erase in the middle of a refresh stops it, and nothing comes back until the user asks", async () => {
  const phone = await phoneWith([]);
  const stop = phone.db.onChange(() => {
    phone.state.hidden = true;
    phone.db.sqlite.exec("delete from contacts; delete from contact_numbers");
    stop();
  });
  await phone.setContacts(crowd(200));
  expect(await phone.names()).toEqual([]);
  await phone.engine.refresh();
  expect(await phone.db.select().from(contactNumbers)).toEqual([]);

  phone.state.hidden = false;
  await phone.engine.refresh();
  expect(await phone.names()).toHaveLength(200);
});

test("a refresh that fails keeps the mirror and says so, and the next one mends it", async () => {
  const phone = await phoneWith([MARA]);
  phone.db.sqlite.exec("pragma query_only = on");
  await phone.setContacts([MARA, TOM]);
  expect(phone.engine.status.getState().error).toBeInstanceOf(Error);
  expect(await phone.names()).toEqual(["Mara Quill"]);

  phone.db.sqlite.exec("pragma query_only = off");
  await phone.engine.refresh();
  expect(phone.engine.status.getState().error).toBeNull();
  expect(await phone.names()).toHaveLength(2);
});
