import { expect, test } from "vitest";

import { contactChoices, summaries } from "@/drizzle/schema";
import { BACKUP_NAME } from "@/lib/drive/types";

import { memoryDrive, syncingPhone } from "../../support/sync";

const HOUR = 3_600_000;

async function pairedPhones() {
  const drive = memoryDrive();
  const [one, two] = [await syncingPhone(drive), await syncingPhone(drive)];
  await one.engine.sync();
  await two.engine.sync({ code: await one.engine.recoveryCode() });
  const settle = async () => {
    for (const phone of [one, two, one, two]) await phone.engine.sync();
  };
  return { drive, one, two, settle };
}

test("two phones' own notes, summaries and choices for one call all merge, with no words lost", async () => {
  const { one, two, settle } = await pairedPhones();
  for (const [at, phone] of [
    [10, one],
    [20, two],
  ]) {
    const stamps = { createdAt: new Date(at), updatedAt: new Date(at) };
    await phone.write("call", `words of ${at}`, at, { callId: "call", ...stamps });
    await phone.db
      .insert(summaries)
      .values({ id: `s${at}`, callId: "call", status: "done", noteRevision: 1, ...stamps });
    await phone.db.insert(contactChoices).values({ id: "speed-dial-2", speedDialSlot: 2, number: `${at}`, ...stamps });
  }
  await settle();
  for (const phone of [one, two]) {
    expect(await phone.texts()).toEqual(["words of 10", "words of 20"]);
    expect(await phone.db.select().from(summaries)).toMatchObject([{ id: "s20" }]);
    expect(await phone.db.select().from(contactChoices)).toMatchObject([{ number: "20" }]);
  }
});

test("an edit or a deletion made during the upload stands", async () => {
  const { drive, one, two } = await pairedPhones();
  for (const id of ["a", "b"]) await one.write(id, "theirs", 10);
  await one.engine.sync();
  two.drive = {
    ...drive,
    upload: (bytes) => Promise.all([two.write("a", "mine", 20), two.remove("b", 20), drive.upload(bytes)]),
  };
  await two.engine.sync();
  expect(await two.texts()).toEqual(["mine"]);
});

test.each(["unreachable", "refusing"])(
  "a drive that turns %s after the download changes nothing here",
  async (mode) => {
    const { drive, one, two } = await pairedPhones();
    await one.write("a", "theirs", 10);
    await one.engine.sync();
    const before = two.settings.get();
    two.drive = { ...drive, upload: (bytes) => Object.assign(drive, { mode }).upload(bytes) };
    await two.handset.advance(HOUR);
    await expect(two.engine.sync()).rejects.toThrow(/try again/i);
    expect(await two.texts()).toEqual([]);
    expect(two.settings.get()).toEqual(before);
  },
);

test("a copy that cannot be decrypted is never overwritten, only set aside when asked", async () => {
  const { drive } = await pairedPhones();
  const theirs = drive.files.get(BACKUP_NAME).bytes;
  const stranger = await syncingPhone(drive);
  await expect(stranger.engine.sync()).rejects.toThrow("another recovery code");
  expect(drive.files.get(BACKUP_NAME).bytes).toBe(theirs);
  await stranger.engine.sync({ afresh: true });
  expect([...drive.files.values()].map(({ bytes }) => bytes === theirs)).toEqual([true, false]);
});

test("daily sync waits for its switch, a day and the end of a call", async () => {
  const phone = await syncingPhone();
  async function ranAfter(hours) {
    await phone.handset.advance(hours * HOUR);
    await phone.engine.syncIfDue();
    return phone.settings.get().lastSyncAt === phone.handset.now();
  }
  expect(await ranAfter(1)).toBe(false);
  await phone.settings.update({ syncEnabled: true });
  expect([await ranAfter(1), await ranAfter(23)]).toEqual([true, false]);
  phone.inCall = true;
  expect(await ranAfter(1)).toBe(false);
  await expect(phone.engine.find("drive")).rejects.toThrow("during a call");
  phone.inCall = false;
  expect(await ranAfter(0)).toBe(true);
});

test("without Premium sync is refused and restore still works", async () => {
  const phone = await syncingPhone();
  await phone.write("a", "kept", 1);
  await phone.engine.sync();
  await phone.remove("a", 2);
  await phone.settings.update({ premium: false });
  await expect(phone.engine.sync()).rejects.toThrow("Premium");
  await phone.engine.restore(await phone.engine.open(await phone.engine.find("drive")));
  expect(await phone.texts()).toEqual(["kept"]);
});
