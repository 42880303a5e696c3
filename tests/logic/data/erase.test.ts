import { readdirSync, readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";

import { calls } from "@/drizzle/schema";
import { ALL_TABLES } from "@/lib/database/tables";
import { createEraseEngine } from "@/lib/erase/engine";
import { SECRET_NAMES } from "@/lib/secrets/types";
import { settingsSchema } from "@/lib/settings/types";
import { createSummaryEngine } from "@/lib/summary/engine";

import { testDatabase } from "../../support/database";
import { memoryDrive, syncingPhone } from "../../support/sync";
import { temporaryFolder } from "../../support/temporary-folder";

const PHRASE = "marzipan-lighthouse";
const never = () => new Promise(() => {});

async function usedPhone() {
  const folder = temporaryFolder();
  const phone = await syncingPhone(memoryDrive(), testDatabase(`${folder}/app.db`));
  phone.db.sqlite.exec("PRAGMA journal_mode = WAL");
  await phone.write("a", PHRASE, 1);
  await phone.engine.saveToFile();
  await phone.secrets.set("summaryApiKey", PHRASE);
  phone.storage.setItem("some-draft", PHRASE);

  const eraser = (changes = {}) =>
    createEraseEngine({
      ...phone,
      storedKeys: async () => [...phone.storage.items.keys()],
      writers: { sync: phone.engine.erase },
      copies: {},
      ...changes,
    });
  const filesWithPhrase = () =>
    readdirSync(folder).filter((name) => readFileSync(`${folder}/${name}`).includes(PHRASE));

  async function expectErased() {
    for (const table of ALL_TABLES) expect(await phone.db.select().from(table)).toEqual([]);
    for (const name of SECRET_NAMES) expect(await phone.secrets.get(name)).toBeNull();
    expect(filesWithPhrase()).toEqual([]);
    expect(phone.file).toBeNull();
    expect([...phone.storage.items.keys()]).toEqual(["settings"]);
    const kept = { historyStartsAt: phone.handset.now(), contactsHidden: true, onboarded: true };
    expect(phone.settings.get()).toEqual(settingsSchema.parse(kept));
  }
  return { phone, eraser, filesWithPhrase, expectErased };
}

test("an erase leaves a note's words in no file or store", async () => {
  const { eraser, filesWithPhrase, expectErased } = await usedPhone();
  expect(filesWithPhrase()).not.toEqual([]);
  await eraser().eraseAll();
  await expectErased();
});

test.each(["download", "upload"])("a sync whose %s ends after the erase brings nothing back", async (call) => {
  const { phone, eraser, expectErased } = await usedPhone();
  const { drive } = phone;
  await phone.engine.sync();
  await phone.settings.update({ lastUpload: null });
  let reply;
  phone.drive = { ...drive, [call]: (given) => new Promise((resolve) => (reply = () => resolve(drive[call](given)))) };
  const outcome = phone.engine.sync().catch((error) => error.message);
  await vi.waitUntil(() => reply, 30_000);
  await eraser().eraseAll();
  reply();
  expect(await outcome).toContain("Stopped");
  await expectErased();
});

test("a summary that arrives after the erase brings nothing back", async () => {
  const { phone, eraser, expectErased } = await usedPhone();
  const at = phone.now();
  await phone.db.insert(calls).values({ id: "call", direction: "in", startedAt: at, durationSec: 9, updatedAt: at });
  await phone.write("call", PHRASE, 1, { callId: "call" });
  let reply;
  const service = { summarise: () => new Promise((resolve) => (reply = resolve)) };
  const summary = createSummaryEngine({
    ...phone,
    server: () => null,
    isOnline: () => true,
    serviceFor: async () => service,
  });
  await summary.giveConsent();
  await summary.summarise("call");
  await vi.waitUntil(() => reply, 30_000);
  await eraser({ writers: { sync: phone.engine.erase, summaries: summary.abort } }).eraseAll();
  reply({ summary: PHRASE, takeaways: [], actionItems: [] });
  await summary.runQueue();
  await expectErased();
});

test.each([1, 2, 3, 4, 5, 6, 7])("an erase killed after %i of its writes finishes at the next start", async (count) => {
  const { phone, eraser, expectErased } = await usedPhone();
  let writes = 0;
  function setItem(key, value) {
    phone.storage.setItem(key, value);
    if (++writes === count) return never();
  }
  void eraser({ storage: { ...phone.storage, setItem } }).eraseAll();
  await vi.waitUntil(() => writes === count, 30_000);
  await eraser().finish();
  await expectErased();
});

test("a step that fails is reported and tried again, without taking notes written since", async () => {
  const { phone, eraser } = await usedPhone();
  const reminders = vi.fn().mockRejectedValueOnce(new Error("busy"));
  await expect(eraser({ copies: { reminders } }).eraseAll()).rejects.toThrow("Not everything");
  await phone.write("b", "written since", 2);
  await eraser({ copies: { reminders } }).finish();
  expect(reminders).toHaveBeenCalledTimes(2);
  expect(await phone.texts()).toEqual(["written since"]);
});
