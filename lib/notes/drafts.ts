import { createStore } from "zustand/vanilla";

import { describeFailure, Refusal } from "@/lib/failure";
import { createQueue } from "@/lib/queue";

import { createJournal, type Journal, type JournalStorage } from "./journal";
import type { NoteRows } from "./rows";
import { lengthOf, rewrite } from "./text";
import { NOTE_LIMIT, type Draft, type NoteContent, type NoteSubject } from "./types";

/** Each write to SQLite makes the screen read again, so typing waits for a pause. The journal covers the gap. */
const TYPING_PAUSE_MS = 300;

interface DraftsOptions {
  rows: NoteRows;
  storage: JournalStorage;
  now: () => Date;
}

interface DraftState {
  draft: Draft;
  /** Why the last write failed, until one succeeds. */
  failure: string | null;
}

function openDraft(first: Draft, journal: Journal, { rows, now }: DraftsOptions) {
  const { id, callId } = first;
  const store = createStore<DraftState>(() => ({ draft: first, failure: null }));
  const get = () => store.getState().draft;
  const enqueue = createQueue();
  let stored = journal.get(id)?.unstored ? null : first;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let discarded = false;
  let pickedTime = journal.get(id)?.pickedTime;
  let strandedTime = pickedTime;

  /** SQLite is the store of record and reports its own failure, so the journal's is not shown as well. */
  const record = (unstored: Draft | null) => journal.put({ id, callId, unstored, pickedTime }).catch(() => {});

  async function write() {
    const draft = get();
    if (discarded || draft === stored) return;
    try {
      await rows.write(draft);
    } catch (error) {
      store.setState({ failure: describeFailure(error) });
      throw error;
    }
    stored = draft;
    store.setState({ failure: null });
    if (!discarded && draft === get()) await record(null);
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    return enqueue(write);
  }

  function change(content: Partial<NoteContent>, afterMs = 0) {
    if (discarded) return;
    store.setState({ draft: { ...get(), ...content } });
    void record(get());
    clearTimeout(timer);
    timer = setTimeout(() => flush().catch(() => {}), afterMs);
  }

  return {
    store,
    get,
    change,
    flush,
    /** Past the limit it refuses the whole edit, so that no text is ever cut. */
    setText(text: string) {
      const excess = lengthOf(text) - NOTE_LIMIT;
      if (excess > 0)
        throw new Refusal(`A note holds 5,000 characters. That would be ${excess} over, so it was not added.`);
      if (text !== get().text) change(rewrite(get(), text, now()), TYPING_PAUSE_MS);
    },
    /** Keeps a tapped time in the journal while `setting` turns it into a callback. */
    async whilePicking<Result>(at: Date, setting: () => Promise<Result>): Promise<Result> {
      const keep = (time?: number) => {
        pickedTime = time;
        if (!discarded) void record(get() === stored ? null : get());
      };
      strandedTime = undefined;
      keep(at.getTime());
      return setting().finally(() => pickedTime === at.getTime() && keep());
    },
    /** The time that was tapped just before the app was killed, if its callback is still to be set. */
    strandedTime: () => (strandedTime === undefined ? null : new Date(strandedTime)),
    /** Says that the callbacks in this text have been set. Words typed since then stay in the journal. */
    async markSettled(text: string) {
      await flush();
      if (get() === stored && get().text === text && pickedTime === undefined) await journal.remove(id);
    },
    isStored: () => get() === stored,
    isDiscarded: () => discarded,
    /** Stops every later write, and resolves when none is under way. */
    discard() {
      discarded = true;
      return flush();
    },
  };
}

export type OpenDraft = ReturnType<typeof openDraft>;

/** One draft for each note in use, shared by every screen that shows it. */
export function createDrafts(options: DraftsOptions) {
  const journal = createJournal(options.storage);
  const held = new Map<string, { holders: number; opening: Promise<OpenDraft>; draft?: OpenDraft }>();

  async function load(subject: NoteSubject) {
    await journal.loaded;
    const first = journal.get(subject.id)?.unstored ?? (await options.rows.read(subject));
    return openDraft(first, journal, options);
  }

  /** Call `release` once, when done. The last release stores the draft, and keeps it in memory if that fails. */
  function hold(subject: NoteSubject) {
    const entry = held.get(subject.id) ?? { holders: 0, opening: load(subject) };
    held.set(subject.id, entry);
    entry.holders++;
    entry.opening.then(
      (draft) => (entry.draft = draft),
      () => held.get(subject.id) === entry && held.delete(subject.id),
    );

    async function release() {
      const draft = await entry.opening.catch(() => null);
      await draft?.flush().catch(() => {});
      entry.holders--;
      const finished = entry.holders === 0 && (draft?.isStored() ?? true);
      if (finished && held.get(subject.id) === entry) held.delete(subject.id);
    }

    return { opening: entry.opening, release };
  }

  return {
    hold,
    /** The draft, if someone already holds it open. */
    peek: (id: string) => held.get(id)?.draft,
    /** The notes changed since their callbacks were last set, including by an app that was then killed. */
    async unsettled(): Promise<NoteSubject[]> {
      await journal.loaded;
      return journal.all().map(({ id, callId }) => ({ id, callId }));
    },
    /** Forgets every draft, so that none is written after an erase or a restore. */
    async erase() {
      const openings = [...held.values()].map(({ opening }) => opening.catch(() => null));
      held.clear();
      for (const draft of await Promise.all(openings)) await draft?.discard();
      await journal.loaded;
      await journal.clear();
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
