import type { Draft } from "./types";

const STORAGE_KEY = "note-drafts";

export interface JournalStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

/** A note changed since its callbacks were last set. It holds the draft only while SQLite does not. */
export interface JournalEntry {
  id: string;
  callId: string | null;
  unstored: Draft | null;
  /** A time that was tapped, until its callback is in SQLite. */
  pickedTime?: number;
}

/**
 * A write-ahead copy of the drafts. SQLite answers from another thread and is written only after a pause in typing,
 * so each keystroke goes here first.
 */
export function createJournal(storage: JournalStorage) {
  const entries = new Map<string, JournalEntry>();

  async function load() {
    const stored: JournalEntry[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "[]");
    for (const entry of stored) entries.set(entry.id, entry);
  }

  async function save() {
    if (entries.size === 0) await storage.removeItem(STORAGE_KEY);
    else await storage.setItem(STORAGE_KEY, JSON.stringify([...entries.values()]));
  }

  return {
    /** Never rejects: a journal that cannot be read must not keep the user from their notes. */
    loaded: load().catch(() => {}),
    get: (id: string) => entries.get(id),
    all: () => [...entries.values()],
    put(entry: JournalEntry) {
      entries.set(entry.id, entry);
      return save();
    },
    async remove(id: string) {
      if (entries.delete(id)) await save();
    },
    clear() {
      entries.clear();
      return save();
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;
