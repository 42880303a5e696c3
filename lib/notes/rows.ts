import { eq } from "drizzle-orm";

import { calls, contacts, notes, summaries, type Note } from "@/drizzle/schema";
import { identifyParty, partyOf, type Party } from "@/lib/contacts/party";
import type { EngineContext } from "@/lib/context";
import { deleteWithMarker, forgetDeletion } from "@/lib/database/deletions";
import type { Queries } from "@/lib/database/types";
import { foldText } from "@/lib/text/fold";

import { isEmptyNote, NO_CONTENT, type Draft, type NoteContent, type NoteSubject } from "./types";

const findNote = (db: Queries, id: string) => db.select().from(notes).where(eq(notes.id, id)).get();
const findCall = (db: Queries, id: string | null) =>
  id ? db.select().from(calls).where(eq(calls.id, id)).get() : undefined;

function contentOf({ text, templates, emoji, stretches, choices, followed, movedTaskId }: NoteContent): NoteContent {
  return { text, templates, emoji, stretches, choices, followed, movedTaskId };
}

const wordsOf = ({ text, templates }: NoteContent) => [...templates.map(({ name }) => name), text].join("\n");

/** Reads and writes the row behind a draft. */
export function createNoteRows({ db, now, region }: Pick<EngineContext, "db" | "now" | "region">) {
  async function identify({ number = null, contactId }: NoteSubject): Promise<Party> {
    const contact = contactId ? await db.select().from(contacts).where(eq(contacts.id, contactId)).get() : undefined;
    const party = await identifyParty(db, number ?? contact?.phones[0]?.number ?? null, region());
    return contact ? { ...party, contactId: contact.id, name: contact.name } : party;
  }

  async function remove(tx: Queries, note: Note) {
    await deleteWithMarker(tx, notes, note.id, now());
    if (!note.callId) return;
    const summary = await tx
      .select({ id: summaries.id })
      .from(summaries)
      .where(eq(summaries.callId, note.callId))
      .get();
    if (summary) await deleteWithMarker(tx, summaries, summary.id, now());
  }

  return {
    async read(subject: NoteSubject): Promise<Draft> {
      const [note, call] = await Promise.all([findNote(db, subject.id), findCall(db, subject.callId)]);
      const party = partyOf(call ?? note ?? (await identify(subject)));
      return { id: subject.id, callId: note?.callId ?? subject.callId, party, ...contentOf(note ?? NO_CONTENT) };
    },

    /** A draft with nothing in it takes its row and its summary away, and leaves its tasks. */
    write: (draft: Draft) =>
      db.atomically(async (tx) => {
        const before = await findNote(tx, draft.id);
        if (isEmptyNote(draft) && !draft.emoji) return before && remove(tx, before);

        const party = partyOf((await findCall(tx, draft.callId)) ?? before ?? draft.party);
        const content = { ...contentOf(draft), text: draft.text.trim() === "" ? "" : draft.text };
        const reworded = !before || wordsOf(before) !== wordsOf(content);
        const row: Note = {
          id: draft.id,
          callId: draft.callId,
          ...party,
          ...content,
          // Counted from the clock, so that a note deleted and written again never repeats a revision.
          revision: reworded ? Math.max((before?.revision ?? 0) + 1, now().getTime()) : before.revision,
          createdAt: before?.createdAt ?? now(),
          updatedAt: new Date(Math.max(now().getTime(), (before?.updatedAt.getTime() ?? 0) + 1)),
          searchText: foldText(`${wordsOf(content)} ${party.name ?? ""}`),
        };
        if (!before) await forgetDeletion(tx, notes, draft.id);
        await tx.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row });
      }),
  };
}

export type NoteRows = ReturnType<typeof createNoteRows>;
