import { sql } from "drizzle-orm";

import { RECEIPT_KEY } from "@/lib/billing/billing.local";
import type { EngineContext } from "@/lib/context";
import { ALL_TABLES } from "@/lib/database/tables";
import { Refusal } from "@/lib/failure";
import { createQueue } from "@/lib/queue";
import type { Secrets } from "@/lib/secrets/types";
import { SETTINGS_KEY, type SettingsStorage, type SettingsStore } from "@/lib/settings/store";

const UNFINISHED_KEY = "erase";
const KEPT_KEYS = [UNFINISHED_KEY, SETTINGS_KEY, RECEIPT_KEY];
const INCOMPLETE = "Not everything could be erased. Try again, or the app will finish when it next starts.";

type Steps = Record<string, () => unknown>;

interface Unfinished {
  at: number;
  done: string[];
}

interface EraseOptions extends Pick<EngineContext, "db" | "now"> {
  settings: SettingsStore;
  secrets: Secrets;
  storage: SettingsStorage & { removeItem(key: string): unknown };
  /** Every key that the app has in `storage`. */
  storedKeys: () => Promise<readonly string[]>;
  /** Each stops or empties something that could write a record back. */
  writers: Steps;
  /** Each clears something that was made from the records. */
  copies: Steps;
}

export function createEraseEngine({ db, now, settings, secrets, storage, storedKeys, writers, copies }: EraseOptions) {
  const enqueue = createQueue();

  const resetSettings = (at: number) => settings.reset({ historyStartsAt: at, contactsHidden: true, onboarded: true });

  const stepsOf = (at: number): Steps => ({
    // First, since it ends consent and sync, and keeps the call log and the address book from filling the tables again.
    settings: () => resetSettings(at),
    ...writers,
    tables: () =>
      db.atomically(async (tx) => {
        for (const table of ALL_TABLES) await tx.delete(table);
      }),
    ...copies,
    secrets: secrets.removeAll,
    async storage() {
      for (const key of await storedKeys()) if (!KEPT_KEYS.includes(key)) await storage.removeItem(key);
    },
    // Again, for whatever a writer stored as it was being stopped.
    lateSettings: () => resetSettings(at),
    async compact() {
      await db.run(sql`vacuum`);
      await db.run(sql`pragma wal_checkpoint(truncate)`);
    },
  });

  /** A full disk must not stop the one thing that frees it. */
  async function remember(unfinished: Unfinished): Promise<void> {
    try {
      await storage.setItem(UNFINISHED_KEY, JSON.stringify(unfinished));
    } catch {}
  }

  /** Each step is ticked off, so that finishing later never takes what the user has written since. */
  async function carryOut({ at, done }: Unfinished): Promise<void> {
    let complete = true;
    await remember({ at, done });
    for (const [name, step] of Object.entries(stepsOf(at))) {
      if (done.includes(name)) continue;
      try {
        await step();
        done.push(name);
        await remember({ at, done });
      } catch {
        complete = false;
      }
    }
    if (!complete) throw new Refusal(INCOMPLETE);
    await storage.removeItem(UNFINISHED_KEY);
  }

  return {
    eraseAll: () => enqueue(() => carryOut({ at: now().getTime(), done: [] })),
    /** Finishes an erase that was cut short, if there is one. */
    finish: () =>
      enqueue(async () => {
        const unfinished = await storage.getItem(UNFINISHED_KEY);
        if (unfinished) await carryOut(JSON.parse(unfinished));
      }),
  };
}
