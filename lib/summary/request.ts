import { eq } from "drizzle-orm";

import { calls, contacts, notes, type Note } from "@/drizzle/schema";
import { presentIdentity } from "@/lib/contacts/party";
import type { Queries } from "@/lib/database/types";
import { isEmptyNote } from "@/lib/notes/types";
import { toDialString } from "@/lib/numbers/engine";
import { firstLetterOf } from "@/lib/text/words";

import type { SummaryRequest } from "./types";

const WRITTEN_NUMBER = /\+?\(?\p{Nd}(?:[ ().-]{0,2}\p{Nd}){4,}/gu;
/** The subscriber's digits, which stay the same in every way of writing a number. */
const TAIL_LENGTH = 7;

function withoutNumber(text: string, numberKey: string | null): string {
  const tail = numberKey?.slice(-TAIL_LENGTH);
  if (!tail) return text;
  return text.replace(WRITTEN_NUMBER, (written) => (toDialString(written).includes(tail) ? "[their number]" : written));
}

export const noteOfCall = (db: Queries, callId: string) =>
  db.select().from(notes).where(eq(notes.callId, callId)).get();

/** Null when there is nothing to summarise. The number stays out, even where it stands as the name or in the note. */
export async function readRequest(
  db: Queries,
  callId: string,
): Promise<{ request: SummaryRequest; note: Note } | null> {
  const note = await noteOfCall(db, callId);
  const call = await db
    .select({
      name: presentIdentity(calls).name,
      numberKey: calls.numberKey,
      direction: calls.direction,
      durationSec: calls.durationSec,
    })
    .from(calls)
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .where(eq(calls.id, callId))
    .get();
  if (!call || !note || isEmptyNote(note)) return null;

  const name = call.name?.replace(WRITTEN_NUMBER, "").trim() ?? "";
  return {
    note,
    request: {
      contactName: firstLetterOf(name) ? name : null,
      direction: call.direction,
      durationSec: call.durationSec,
      noteText: withoutNumber(note.text, call.numberKey),
      templateKeys: note.templates.map((template) => template.name),
    },
  };
}
