import { and, desc, eq, ne, or, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { calls, contacts, notes, summaries, tasks } from "@/drizzle/schema";
import { presentIdentity } from "@/lib/contacts/party";
import { placeholders, prepared } from "@/lib/database/prepared";
import type { Queries } from "@/lib/database/types";
import { noteLine, notePath } from "@/lib/notes/types";
import { selectListedCalls } from "@/lib/recents/queries";
import { selectNamedTasks } from "@/lib/tasks/queries";

import type { SearchTerms } from "./terms";

const GROUP_LIMIT = 20;

/** A note or a summary. */
export interface Writing {
  kind: "note" | "summary";
  path: string;
  words: string;
  name: string | null;
  number: string | null;
  createdAt: Date;
}

const TEXT = sql.placeholder("text");

/** What changes a query's SQL: how many fragments of a number it has, and whether it looks for digits or contacts. */
type Shape = [fragments: number, hasDigits: boolean, named: boolean];

/** `instr` has no wildcards, so `%`, `_` and quotes are only text. */
const holds = (column: SQLiteColumn | SQL, parts: Placeholder[]) =>
  or(...parts.map((part) => sql`instr(${column}, ${part})`));

/** A number written among words, with any spaces, brackets, dots or dashes. GLOB first spares most rows the rewriting. */
function mentionsNumber(column: SQLiteColumn) {
  const bare = [..." ().-"].reduce((text, mark) => sql`replace(${text}, ${mark}, '')`, sql`${column}`);
  return and(sql`${column} glob ${sql.placeholder("spreadDigits")}`, holds(bare, [sql.placeholder("digits")]));
}

function inWords(column: SQLiteColumn, [, hasDigits]: Shape) {
  return or(holds(column, [TEXT]), hasDigits ? mentionsNumber(column) : undefined);
}

/** By the number, or by the contact's present name. The name that they had then is among the row's own words. */
function inParty(table: typeof calls | typeof notes | typeof tasks, [fragments, , named]: Shape) {
  const namedContacts = sql`select named.id from ${contacts} as named where instr(named.searchText, ${TEXT})`;
  // The plus keeps SQLite on the index by time, where it can stop at the twentieth match.
  const byName = named ? sql`+${table.contactId} in (${namedContacts})` : undefined;
  return or(holds(table.numberKey, placeholders(fragments)), byName);
}

const matchingContacts = prepared((db, fragments: number) => {
  const { id, name, company, phones, photoUri, searchText } = contacts;
  return db
    .select({ id, name, company, phones, photoUri, searchText })
    .from(contacts)
    .where(or(holds(searchText, [TEXT]), holds(contacts.numberForms, placeholders(fragments))))
    .orderBy(contacts.sortKey)
    .limit(GROUP_LIMIT);
});

const matchingCalls = prepared((db, ...shape: Shape) =>
  selectListedCalls(db, or(holds(calls.searchText, [TEXT]), inParty(calls, shape)), GROUP_LIMIT),
);

const matchingTasks = (type: SQL) =>
  prepared((db, ...shape: Shape) =>
    selectNamedTasks(db)
      .where(and(type, or(inWords(tasks.searchText, shape), inParty(tasks, shape))))
      .orderBy(desc(tasks.createdAt))
      .limit(GROUP_LIMIT),
  );
const matchingCallbacks = matchingTasks(eq(tasks.type, "callback"));
const matchingOtherTasks = matchingTasks(ne(tasks.type, "callback"));

const matchingNotes = prepared((db, ...shape: Shape) => {
  const { id, callId, text, templates, emoji, number, createdAt } = notes;
  return db
    .select({ id, callId, text, templates, emoji, number, createdAt, name: presentIdentity(notes).name })
    .from(notes)
    .leftJoin(contacts, eq(contacts.id, notes.contactId))
    .where(or(inWords(notes.searchText, shape), inParty(notes, shape)))
    .orderBy(desc(createdAt))
    .limit(GROUP_LIMIT);
});

const matchingSummaries = prepared((db, ...shape: Shape) => {
  const { callId, summary, takeaways, actionItems, createdAt } = summaries;
  return db
    .select({
      callId,
      summary,
      takeaways,
      actionItems,
      createdAt,
      number: calls.number,
      name: presentIdentity(calls).name,
    })
    .from(summaries)
    .innerJoin(calls, eq(calls.id, callId))
    .leftJoin(contacts, eq(contacts.id, calls.contactId))
    .where(inWords(summaries.searchText, shape))
    .orderBy(desc(createdAt))
    .limit(GROUP_LIMIT);
});

/** A call whose note and summary both match is listed once, in the user's own words. */
async function findWritings(db: Queries, shape: Shape, values: Record<string, unknown>): Promise<Writing[]> {
  const listed = (await matchingNotes(db, ...shape).all(values))
    .map((note): Writing => ({ ...note, kind: "note", path: notePath(note), words: noteLine(note) }))
    .filter(({ words }) => words !== "");
  const summarised = (await matchingSummaries(db, ...shape).all(values)).map((row): Writing => ({
    ...row,
    kind: "summary",
    path: `/calls/${row.callId}`,
    words: [row.summary, ...row.takeaways, ...row.actionItems.map(({ title }) => title)].join(" · "),
  }));
  return [...listed, ...summarised.filter(({ path }) => !listed.some((note) => note.path === path))]
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime())
    .slice(0, GROUP_LIMIT);
}

/** Twenty to a group, newest first. Reminders are the callbacks, and Tasks the rest. */
export async function searchEverything(db: Queries, terms: SearchTerms) {
  const { text, fragments, digits } = terms;
  const values = { ...fragments, text, digits, spreadDigits: `*${[...(digits ?? "")].join("*")}*` };
  const found = await matchingContacts(db, fragments.length).all(values);
  const named = found.length === GROUP_LIMIT || found.some(({ searchText }) => searchText.includes(text));
  const shape: Shape = [fragments.length, digits !== null, named];
  return {
    terms,
    contacts: found,
    calls: await matchingCalls(db, ...shape).all(values),
    tasks: await matchingOtherTasks(db, ...shape).all(values),
    reminders: await matchingCallbacks(db, ...shape).all(values),
    writings: await findWritings(db, shape, values),
  };
}

export type SearchResults = Awaited<ReturnType<typeof searchEverything>>;
