import { getTableColumns, sql } from "drizzle-orm";

import * as schema from "@/drizzle/schema";
import { createAddressBook } from "@/lib/contacts/address-book.device";
import { toMirrorRow } from "@/lib/contacts/mirror-row";
import { foldText } from "@/lib/text/fold";
import { createSimulatedAddressBook } from "@/preview/address-book";

import { testHandset } from "./handset";
import { FAMILY_NAMES, FIRMS, GIVEN_NAMES, LABEL_NAMES, SENTENCES, TASK_TITLES, THINGS, WHENS } from "./seed-words";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const CALLS_A_DAY = 45;
const AREA_CODES = [202, 212, 305, 312, 404, 415, 503, 617, 702, 713, 808, 917];

/** A Lehmer generator: the same seed always gives the same phone. */
function createDice(seed) {
  let state = ((Math.abs(seed) * 7919 + 104_729) % 2_147_483_646) + 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (share) => next() < share,
    pick: (items) => items[below(items.length)],
    /** A few people get most of the calls. */
    favour: (items) => items[Math.floor(next() ** 3 * items.length)],
  };
}

/** Each number is new, and comes with its key, so that nothing has to be parsed. */
function createNumbers(dice) {
  let issued = 0;
  return () => {
    const line = String(2_000_000 + ((++issued * 104_729) % 7_999_993));
    const [area, exchange, last] = [dice.pick(AREA_CODES), line.slice(0, 3), line.slice(3)];
    if (dice.chance(0.08)) return { numberKey: `+44207${line}`, written: `+44 (0)20 7${exchange} ${last}` };
    const forms = [`(${area}) ${exchange}-${last}`, `+1 ${area} ${exchange} ${last}`, `${area}${line}`];
    return { numberKey: `+1${area}${line}`, written: dice.pick(forms) };
  };
}

function makeAddressBook(dice, nextNumber, count) {
  return Array.from({ length: count }, () => {
    const phones = Array.from({ length: dice.pick([1, 1, 1, 1, 1, 2, 2, 3]) }, () => nextNumber().written);
    const company = dice.chance(0.4) ? dice.pick(FIRMS) : undefined;
    if (dice.chance(0.01)) return { phones };
    if (company && dice.chance(0.15)) return { company, phones };
    const familyName = dice.chance(0.93) ? dice.pick(FAMILY_NAMES) : undefined;
    return { givenName: dice.pick(GIVEN_NAMES), familyName, company, phones, starred: dice.chance(10 / count) };
  });
}

/** The rows that a refresh would write, read through the real adapter, so that a refresh finds nothing changed. */
async function mirrorOf(addressBook, region) {
  const handset = testHandset({ region });
  handset.permissions.set("contacts", "granted");
  const book = createSimulatedAddressBook(handset);
  await book.controls.setContacts(addressBook);
  const entries = await createAddressBook(book.api).readAll();
  return entries.map((entry, index) => ({ ...toMirrorRow(entry, region), id: `contact-${index}` }));
}

/** Binds one JSON text for thousands of rows, which is many times faster than drizzle's own insert. */
async function insertAll(tx, table, rows) {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.join(
    columns.map(([, column]) => sql.identifier(column.name)),
    sql`, `,
  );
  const fields = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "));
  const stored = (value, column) => (value === null || value === undefined ? null : column.mapToDriverValue(value));
  for (let start = 0; start < rows.length; start += 5000) {
    const values = rows
      .slice(start, start + 5000)
      .map((row) => columns.map(([key, column]) => stored(row[key] ?? column.default, column)));
    await tx.run(sql`insert into ${table} (${names}) select ${fields} from json_each(${JSON.stringify(values)})`);
  }
}

function makeCalls(dice, count, { saved, strangers, labels, now }) {
  let startedAt = now.getTime();
  return Array.from({ length: count }, (_, index) => {
    startedAt -= 2 * MINUTE + dice.below((2 * DAY) / CALLS_A_DAY - 4 * MINUTE);
    const direction = dice.pick(["out", "out", "out", "out", "in", "in", "in", "missed", "missed", "rejected"]);
    const connected = direction === "in" || (direction === "out" && dice.chance(0.8));
    const withheld = direction !== "out" && dice.chance(0.02);
    const party = withheld ? {} : dice.favour(saved.length > 0 && dice.chance(0.55) ? saved : strangers);
    return {
      ...party,
      id: `call-${index}`,
      direction,
      connected,
      simSlot: dice.chance(0.7) ? 0 : 1,
      startedAt: new Date(startedAt),
      updatedAt: new Date(startedAt),
      durationSec: connected ? 5 + dice.below(dice.chance(0.9) ? 300 : 2400) : 0,
      labelIds: dice.chance(0.25) ? [dice.pick(labels).id] : [],
      searchText: foldText(party.name ?? ""),
    };
  });
}

function fillIn(dice, pattern) {
  const fillers = {
    thing: () => dice.pick(THINGS),
    when: () => dice.pick(WHENS),
    name: () => dice.pick(GIVEN_NAMES),
    firm: () => dice.pick(FIRMS),
    amount: () => 40 + dice.below(9000),
  };
  return pattern.replace(/\{(\w+)\}/g, (_, slot) => fillers[slot]());
}

/** `count` of the calls, spread evenly, each as the columns that a row made from it starts with. */
function fromCalls(calls, count) {
  return Array.from({ length: count }, (_, index) => {
    const { id, number, numberKey, contactId, name, startedAt } = calls[Math.floor((index * calls.length) / count)];
    return { callId: id, number, numberKey, contactId, name, createdAt: startedAt, updatedAt: startedAt };
  });
}

function makeNote(dice, origin) {
  const length = dice.chance(0.01) ? 40 : 1 + dice.below(4);
  const text = Array.from({ length }, () => fillIn(dice, dice.pick(SENTENCES))).join(" ");
  const emoji = dice.chance(0.15) ? dice.pick(["👍", "🔥", "🤔"]) : null;
  return { ...origin, id: origin.callId, text, emoji, searchText: foldText(`${text} ${origin.name ?? ""}`) };
}

function makeSummary({ callId, text, createdAt }) {
  const [summary, ...takeaways] = text.split(/(?<=\.) /, 3);
  const searchText = foldText([summary, ...takeaways].join(" "));
  const times = { createdAt, updatedAt: createdAt };
  return { id: `summary-${callId}`, callId, status: "done", summary, takeaways, noteRevision: 0, searchText, ...times };
}

/** The newest fifth are unfinished, and a tenth of those overdue. */
function makeTask(dice, origin, index, count, now) {
  const type = origin.number ? dice.pick(["callback", "callback", "followup", "todo"]) : "todo";
  const title =
    type === "callback" ? `Call back ${origin.name ?? origin.number}` : fillIn(dice, dice.pick(TASK_TITLES));
  const open = index < count / 5;
  const dueMs = open ? now.getTime() + dice.below(30 * DAY) - 3 * DAY : origin.createdAt.getTime() + DAY;
  return {
    ...origin,
    id: `task-${index}`,
    title,
    type,
    dueAt: type === "todo" && dice.chance(0.5) ? null : new Date(dueMs),
    priority: type === "todo" ? "normal" : "high",
    status: open ? "open" : "done",
    searchText: foldText(`${title} ${origin.name ?? ""}`),
  };
}

/**
 * Fills an empty database with a working life that ends at `now`, on an American phone. A third of the notes have a
 * summary, and notes and tasks never outnumber calls. Returns the matching address book, for `setContacts`.
 */
export async function seedPhone(db, options = {}) {
  const { contacts = 0, calls = 0, notes = 0, tasks = 0, seed = 1, now = new Date("2027-03-01T10:00:00") } = options;
  const dice = createDice(seed);
  const nextNumber = createNumbers(dice);
  const addressBook = makeAddressBook(dice, nextNumber, contacts);
  const contactRows = await mirrorOf(addressBook, "US");
  const saved = contactRows.flatMap(({ id, name, phones }) =>
    phones.map(({ numberKey }) => ({ number: numberKey, numberKey, contactId: id, name })),
  );
  const strangers = Array.from({ length: Math.ceil(calls / 5) }, nextNumber).map(({ numberKey }) => ({
    number: numberKey,
    numberKey,
  }));
  const tones = ["primary", "success", "violet", "pink"];
  const labels = LABEL_NAMES.map((name, order) => ({
    id: `label-${order}`,
    name,
    color: tones[order],
    order,
    updatedAt: now,
  }));
  const callRows = makeCalls(dice, calls, { saved, strangers, labels, now });
  const noteRows = fromCalls(callRows, Math.min(notes, calls)).map((origin) => makeNote(dice, origin));
  const taskRows = fromCalls(callRows, Math.min(tasks, calls)).map((origin, index) =>
    makeTask(dice, origin, index, tasks, now),
  );

  await db.atomically(async (tx) => {
    await insertAll(tx, schema.contacts, contactRows);
    await insertAll(tx, schema.contactNumbers, saved);
    await insertAll(tx, schema.labels, labels);
    // Oldest first, as a phone would have written them.
    await insertAll(tx, schema.calls, callRows.reverse());
    await insertAll(tx, schema.notes, noteRows.reverse());
    await insertAll(tx, schema.summaries, noteRows.filter((_, index) => index % 3 === 0).map(makeSummary));
    await insertAll(tx, schema.tasks, taskRows.reverse());
  });
  return addressBook;
}
