import { createStore } from "zustand/vanilla";

import { createQueue } from "@/lib/queue";

import { settingsSchema, type Settings } from "./types";

export const SETTINGS_KEY = "settings";

export interface SettingsStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
}

export function createSettings(storage: SettingsStorage) {
  const store = createStore<Settings>(() => settingsSchema.parse({}));
  const enqueue = createQueue();

  /** Never rejects: with unreadable settings the defaults serve, so that calls still work. */
  const loaded = enqueue(async () => {
    store.setState(settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? "{}")));
  }).catch(() => {});

  /** Shows the change at once, and takes it back if it cannot be stored. */
  const save = (next: (current: Settings) => Settings) =>
    enqueue(async () => {
      const before = store.getState();
      store.setState(next(before), true);
      try {
        await storage.setItem(SETTINGS_KEY, JSON.stringify(store.getState()));
      } catch (error) {
        store.setState(before, true);
        throw error;
      }
    });

  return {
    store,
    loaded,
    get: store.getState,
    update: (change: Partial<Settings>) => save((current) => ({ ...current, ...change })),
    /** Goes back to the defaults, apart from `kept`. */
    reset: (kept: Partial<Settings>) => save(() => settingsSchema.parse(kept)),
  };
}

export type SettingsStore = ReturnType<typeof createSettings>;
