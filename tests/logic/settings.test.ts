import { expect, test } from "vitest";

import { createSettings } from "@/lib/settings/store";

import { memoryStorage } from "../support/handset";

async function opened(storage) {
  const settings = createSettings(storage);
  await settings.loaded;
  return settings;
}

test("nothing leaves the phone or shows on its lock screen by default", async () => {
  expect((await opened(memoryStorage())).get()).toMatchObject({
    aiConsent: false,
    syncEnabled: false,
    notesOnLockScreen: false,
  });
});

test("a change made before the load keeps the stored values, and survives a restart", async () => {
  const storage = memoryStorage();
  await (await opened(storage)).update({ defaultSim: "ask" });
  await createSettings(storage).update({ hapticLevel: 0 });
  expect((await opened(storage)).get()).toMatchObject({ defaultSim: "ask", hapticLevel: 0 });
});

test("one damaged value falls back alone", async () => {
  const storage = memoryStorage();
  storage.setItem("settings", JSON.stringify({ hapticLevel: 9, defaultSim: 1 }));
  expect((await opened(storage)).get()).toMatchObject({ hapticLevel: 2, defaultSim: 1 });
});

test("a change that cannot be stored is taken back", async () => {
  const settings = await opened({ getItem: () => null, setItem: () => Promise.reject(new Error("ENOSPC")) });
  await expect(settings.update({ aiConsent: true })).rejects.toThrow();
  expect(settings.get().aiConsent).toBe(false);
});
