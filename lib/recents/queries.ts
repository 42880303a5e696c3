import { and, desc, eq, sql, type SQL } from "drizzle-orm";

import { calls, contacts, notes, tasks } from "@/drizzle/schema";
import { presentIdentity, SOMEONE } from "@/lib/contacts/party";
import { placeholders, prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { noteIdOfCall } from "@/lib/notes/conference";
import { unfinished } from "@/lib/tasks/queries";

const PAGE_SIZE = 30;
const NOTE_PREVIEW_LENGTH = 160;

/** A callback marks the call that it came from, and the latest call with that number. */
const hasOpenCallback = sql<boolean>`exists (
  select 1 from ${tasks} indexed by tasks_by_number
  where ${tasks.numberKey} = ${calls.numberKey} and ${tasks.type} = 'callback' and ${unfinished()}
  and (${tasks.callId} = ${noteIdOfCall} or not exists (
    select 1 from ${calls} as later where later.numberKey = ${calls.numberKey} and later.startedAt > ${calls.startedAt})))`;

/** Calls as their rows show them, newest first. */
export function selectListedCalls(db: Queries, where: SQL | undefined, limit: number) {
  const { id, number, direction, simSlot, startedAt, durationSec, connected, isConference, labelIds } = calls;
  return db
    .select({
      ...{ id, number, direction, simSlot, startedAt, durationSec, connected, isConference, labelIds },
      ...presentIdentity(calls),
      noteText: sql<string | null>`substr(${notes.text}, 1, ${NOTE_PREVIEW_LENGTH})`,
      templates: notes.templates,
      emoji: notes.emoji,
      hasOpenCallback: hasOpenCallback.mapWith(Boolean),
    })
    .from(calls)
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .leftJoin(notes, eq(notes.id, noteIdOfCall))
    .where(where)
    .orderBy(desc(calls.startedAt), desc(calls.id))
    .limit(limit);
}

export type ListedCall = Awaited<ReturnType<typeof selectListedCalls>>[number];
export type CallCursor = Pick<ListedCall, "startedAt" | "id">;

/** A person's calls are those linked to them, and those with any of their numbers. */
export interface Caller {
  contactId: string | null;
  numberKeys: string[];
}

/** One page from each index is merged, so that a page costs the same however many calls they have. */
function pageWith(numberCount: number, older: SQL | undefined): SQL {
  const byNumber = placeholders(numberCount).map((key) => eq(calls.numberKey, key));
  const pages = [eq(calls.contactId, SOMEONE.contactId), ...byNumber].map(
    (test) => sql`select id from (
      select id from ${calls} where ${and(test, older)} order by startedAt desc, id desc limit ${PAGE_SIZE})`,
  );
  return sql`${calls.id} in (${sql.join(pages, sql` union all `)})`;
}

const pageOfCalls = prepared((db, hasCursor: boolean, numberCount: number | "everyone") => {
  const older = hasCursor
    ? sql`(${calls.startedAt}, ${calls.id}) < (${sql.placeholder("startedAt")}, ${sql.placeholder("id")})`
    : undefined;
  return selectListedCalls(db, numberCount === "everyone" ? older : pageWith(numberCount, older), PAGE_SIZE);
});

/** The page after `cursor`, of every call or of one caller's. */
export function readRecents(db: Queries, cursor: CallCursor | null, caller?: Caller): Promise<ListedCall[]> {
  return pageOfCalls(db, cursor !== null, caller?.numberKeys.length ?? "everyone").all({
    ...caller?.numberKeys,
    contactId: caller?.contactId,
    startedAt: cursor?.startedAt.getTime(),
    id: cursor?.id,
  });
}

export function nextCursor(page: ListedCall[]): CallCursor | null {
  const last = page[PAGE_SIZE - 1];
  return last ? { startedAt: last.startedAt, id: last.id } : null;
}
