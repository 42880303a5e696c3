import { expect, test } from "vitest";

import { deletions } from "@/drizzle/schema";
import { readFavourites, readSpeedDials } from "@/lib/contacts/choices";
import { readPerson } from "@/lib/contacts/person";

import { MARA, phoneWith, TOM } from "./phone";

const favouritesOf = async ({ db }) => (await readFavourites(db)).map(({ name }) => name);
const slotsOf = async ({ db }) => (await readSpeedDials(db)).map(({ slot, name }) => `${slot} ${name}`);

test("the phone's stars are favourites until the user chooses otherwise", async () => {
  const phone = await phoneWith([MARA, { ...TOM, starred: true }]);
  const [tom, mara] = await phone.directory();
  expect(await favouritesOf(phone)).toEqual(["Tom Abara"]);
  await phone.engine.setFavourite(tom.id, false);
  await phone.engine.setFavourite(mara.id, true);
  expect(await favouritesOf(phone)).toEqual(["Mara Quill"]);
});

test("choices outlive the mirror, and go back to the right one of two who share a number", async () => {
  const book = [{ ...TOM, phones: MARA.phones }, MARA];
  const phone = await phoneWith(book);
  const [, mara] = await phone.directory();
  await phone.engine.setFavourite(mara.id, true);
  await phone.engine.setSpeedDial(2, (await readPerson(phone.db, { contactId: mara.id }, "US")).party);
  await phone.setContacts([]);
  await phone.setContacts(book.slice(0, 1));
  await phone.setContacts(book);
  expect(await favouritesOf(phone)).toEqual(["Mara Quill"]);
  expect(await slotsOf(phone)).toEqual(["2 Mara Quill"]);
});

test("a slot holds one contact and a contact one slot, and an emptied slot leaves a marker", async () => {
  const phone = await phoneWith([MARA, TOM]);
  const [mara, tom] = [await phone.partyOf(MARA.phones[0]), await phone.partyOf(TOM.phones[0])];
  await phone.engine.setSpeedDial(2, mara);
  await phone.engine.setSpeedDial(3, mara);
  await phone.engine.setSpeedDial(2, tom);
  expect(await slotsOf(phone)).toEqual(["2 Tom Abara", "3 Mara Quill"]);
  await phone.engine.setSpeedDial(3, tom);
  expect(await slotsOf(phone)).toEqual(["3 Tom Abara"]);
  await phone.engine.setSpeedDial(3, null);
  expect(await phone.engine.speedDialOf(3)).toBeNull();
  expect(await phone.db.select().from(deletions)).toHaveLength(2);
  await expect(phone.engine.setSpeedDial(1, mara)).rejects.toThrow("2 to 9");
});

test("a slot dials the chosen number, and follows its contact to a new one", async () => {
  const phone = await phoneWith([{ ...MARA, phones: ["2025550143", "2025550144"] }]);
  await phone.engine.setSpeedDial(5, await phone.partyOf("2025550144"));
  expect((await phone.engine.speedDialOf(5)).number).toBe("2025550144");
  await phone.setContacts([{ ...MARA, phones: ["2025550100"] }]);
  expect((await phone.engine.speedDialOf(5)).number).toBe("2025550100");
});

test("the page of a reminder dials its number and SIM, even once the contact is gone", async () => {
  const phone = await phoneWith([{ ...MARA, phones: ["2025550143", "2025550144"] }]);
  const task = await phone.addTask("2025550144", "Call back", { type: "callback", simSlot: 1 });
  const open = () => readPerson(phone.db, { contactId: task.contactId, taskId: task.id }, "US");
  const toDial = { number: "2025550144", simSlot: 1 };
  expect(await open()).toMatchObject({ contact: { name: "Mara Quill" }, toDial });
  await phone.setContacts([]);
  expect(await open()).toMatchObject({ contact: null, toDial });
  expect(await readPerson(phone.db, { contactId: task.contactId }, "US")).toBeNull();
});
