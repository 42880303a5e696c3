import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDrafts } from "@/lib/notes/drafts";
import { createNoteRows } from "@/lib/notes/rows";
import type { NoteSubject } from "@/lib/notes/types";

import { callEngine } from "./calls";
import { context } from "./context";

const rows = createNoteRows(context);

async function read(subject: NoteSubject) {
  // Only its record says who a call was with, and the post-call screen opens before that is stored.
  if (subject.callId && subject.number === undefined) await callEngine.find(subject.callId);
  return rows.read(subject);
}

export const drafts = createDrafts({ rows: { ...rows, read }, storage: AsyncStorage, now: context.now });

export const eraseDrafts = () => drafts.erase();
