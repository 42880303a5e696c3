import type { Note } from "@/drizzle/schema";
import type { Party } from "@/lib/contacts/party";

export const NOTE_LIMIT = 5000;

/** Names a note, which need not have a row yet. A call's note has the call's id, so no text can reach another's. */
export interface NoteSubject {
  id: string;
  callId: string | null;
  number?: string | null;
  contactId?: string | null;
}

export type NoteContent = Pick<
  Note,
  "text" | "templates" | "emoji" | "stretches" | "choices" | "followed" | "movedTaskId"
>;

/** A note as it stands on screen. It is plain JSON. */
export interface Draft extends NoteContent {
  id: string;
  callId: string | null;
  party: Party;
}

export const NO_CONTENT: NoteContent = {
  text: "",
  templates: [],
  emoji: null,
  stretches: [],
  choices: [],
  followed: [],
  movedTaskId: null,
};

/** An emoji alone says nothing that could be summarised or read back. */
export function isEmptyNote({ text, templates }: Pick<Note, "text" | "templates">): boolean {
  return text.trim() === "" && templates.length === 0;
}

/** The note on one line, with its templates first. */
export function noteLine({ text, templates, emoji }: Pick<Note, "text" | "templates" | "emoji">): string {
  const words = [...templates.map(({ name }) => name), text.replace(/\s+/g, " ").trim()].filter(Boolean).join(" · ");
  return emoji ? `${emoji} ${words}`.trim() : words;
}

export function notePath({ id, callId }: Pick<Note, "id" | "callId">): string {
  return callId ? `/calls/${callId}` : `/notes/${id}`;
}
