import { and, desc, eq, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { calls, contacts, notes, summaries, tasks } from "@/drizzle/schema";
import { presentIdentity } from "@/lib/contacts/party";
import type { Queries } from "@/lib/database/types";
import { noteLine, notePath } from "@/lib/notes/types";
import { selectListedCalls } from "@/lib/recents/queries";
import { selectNamedTasks } from "@/lib/tasks/queries";

import type { SearchTerms } from "./terms";

export const GROUP_LIMIT = 20;

/** A note or a summary. */
export interface Writing {
  kind: "note" | "summary";
  path: string;
  words: string;
  name: string | null;
  number: string | null;
  createdAt: Date;
}

/** `instr` has no wildcards, so `%`, `_` and quotes are only text. */
const holds = (column: SQLiteColumn | SQL, parts: string[]) =>
  or(...parts.map((part) => sql`instr(${column}, ${part}) > 0`));

/** A number written among words, with any spaces, brackets, dots or dashes. GLOB first spares most rows the rewriting. */
function mentionsNumber(column: SQLiteColumn, { digits }: SearchTerms) {
  if (!digits) return undefined;
  const bare = [..." ().-"].reduce((text, mark) => sql`replace(${text}, ${mark}, '')`, sql`${column}`);
  return and(sql`${column} glob ${`*${[...digits].join("*")}*`}`, holds(bare, [digits]));
}

function inWords(column: SQLiteColumn, terms: SearchTerms) {
  return or(holds(column, [terms.text]), mentionsNumber(column, terms));
}

/** By the number, or by the contact's present name. The name that they had then is among the row's own words. */
function inParty(table: typeof calls | typeof notes | typeof tasks, { text, fragments }: SearchTerms, named: boolean) {
  const namedContacts = sql`select named.id from ${contacts} as named where instr(named.searchText, ${text}) > 0`;
  // The plus keeps SQLite on the index by time, where it can stop at the twentieth match.
  return or(holds(table.numberKey, fragments), named ? sql`+${table.contactId} in (${namedContacts})` : undefined);
}

function findContacts(db: Queries, { text, fragments }: SearchTerms) {
  const { id, name, company, phones, photoUri } = contacts;
  return db
    .select({ id, name, company, phones, photoUri })
    .from(contacts)
    .where(or(holds(contacts.searchText, [text]), holds(contacts.numberForms, fragments)))
    .orderBy(contacts.sortKey)
    .limit(GROUP_LIMIT);
}

function findTasks(db: Queries, type: SQL, terms: SearchTerms, named: boolean) {
  return selectNamedTasks(db)
    .where(and(type, or(inWords(tasks.searchText, terms), inParty(tasks, terms, named))))
    .orderBy(desc(tasks.createdAt))
    .limit(GROUP_LIMIT);
}

async function findNotes(db: Queries, terms: SearchTerms, named: boolean): Promise<Writing[]> {
  const { id, callId, text, templates, emoji, number, createdAt } = notes;
  const found = await db
    .select({ id, callId, text, templates, emoji, number, createdAt, name: presentIdentity(notes).name })
    .from(notes)
    .leftJoin(contacts, eq(contacts.id, notes.contactId))
    .where(or(inWords(notes.searchText, terms), inParty(notes, terms, named)))
    .orderBy(desc(createdAt))
    .limit(GROUP_LIMIT);
  return found.map((note) => ({ ...note, kind: "note", path: notePath(note), words: noteLine(note) }));
}

async function findSummaries(db: Queries, terms: SearchTerms): Promise<Writing[]> {
  const { callId, summary, takeaways, actionItems, createdAt } = summaries;
  const found = await db
    .select({ callId, summary, takeaways, actionItems, createdAt, number: calls.number, ...presentIdentity(calls) })
    .from(summaries)
    .innerJoin(calls, eq(calls.id, callId))
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .where(inWords(summaries.searchText, terms))
    .orderBy(desc(createdAt))
    .limit(GROUP_LIMIT);
  return found.map((row) => ({
    ...row,
    kind: "summary",
    path: `/calls/${row.callId}`,
    words: [row.summary, ...row.takeaways, ...row.actionItems.map(({ title }) => title)].join(" · "),
  }));
}

/** A call whose note and summary both match is listed once, in the user's own words. */
function mergeWritings(foundNotes: Writing[], foundSummaries: Writing[]): Writing[] {
  const listed = foundNotes.filter(({ words }) => words !== "");
  return [...listed, ...foundSummaries.filter(({ path }) => !listed.some((note) => note.path === path))]
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime())
    .slice(0, GROUP_LIMIT);
}

/** Twenty to a group, newest first. Reminders are the callbacks, and Tasks the rest. */
export async function searchEverything(db: Queries, terms: SearchTerms) {
  const foundContacts = await findContacts(db, terms);
  const named = foundContacts.length > 0;
  const inCall = or(holds(calls.searchText, [terms.text]), inParty(calls, terms, named));
  return {
    terms,
    contacts: foundContacts,
    calls: await selectListedCalls(db, inCall, GROUP_LIMIT),
    tasks: await findTasks(db, sql`${tasks.type} <> 'callback'`, terms, named),
    reminders: await findTasks(db, eq(tasks.type, "callback"), terms, named),
    writings: mergeWritings(await findNotes(db, terms, named), await findSummaries(db, terms)),
  };
}

export type SearchResults = Awaited<ReturnType<typeof searchEverything>>;
