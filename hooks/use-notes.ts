import { keepPreviousData } from "@tanstack/react-query";

import { calls, notes } from "@/drizzle/schema";
import type { ShownCall } from "@/lib/calls/records";
import type { Someone } from "@/lib/contacts/party";
import { otherConferenceNotes } from "@/lib/notes/conference";
import { lastNoteAbout, notesAbout } from "@/lib/notes/queries";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";

/** Its data is null when there is none, as for a withheld caller. */
export function useLastNote({ contactId, numberKey }: Someone, exceptCallId?: string) {
  return useRecords(["last-note", contactId, numberKey, exceptCallId], [notes, calls], () =>
    lastNoteAbout(db, { contactId, numberKey }, exceptCallId),
  );
}

/** Newest first. */
export function useNotesAbout({ contactId, numberKey }: Someone, limit: number) {
  const read = () => notesAbout(db, { contactId, numberKey }, limit);
  return useRecords(["notes-about", contactId, numberKey, limit], [notes, calls], read, {
    placeholderData: keepPreviousData,
  });
}

export function useOtherConferenceNotes({ conferenceId, noteId }: ShownCall) {
  const read = () => otherConferenceNotes(db, conferenceId ?? "", noteId);
  return useRecords(["conference-notes", conferenceId, noteId], [notes, calls], read, {
    enabled: conferenceId !== null,
  });
}
