import { copyFileSync, readFileSync } from "node:fs";
import { getTableColumns, getTableName } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { contactNumbers, contacts, reminders, summaries, tasks } from "@/drizzle/schema";
import { packBody } from "@/lib/backup/body";
import { sealEnvelope } from "@/lib/backup/envelope";
import { parseRecoveryCode } from "@/lib/backup/recovery-code";
import { COPIED_TABLES, LOCAL_COLUMNS } from "@/lib/backup/tables";
import { MAX_BACKUP_BYTES } from "@/lib/backup/types";
import { ALL_TABLES } from "@/lib/database/tables";

import { testDatabase } from "../../support/database";
import { cipher, memoryDrive, syncingPhone } from "../../support/sync";
import { temporaryFolder } from "../../support/temporary-folder";

/** Rebuilt on each phone, and never copied. */
const LOCAL_TABLES = [contacts, contactNumbers, reminders];
const copied = ALL_TABLES.filter((table) => !LOCAL_TABLES.includes(table));

async function saved(phone) {
  await phone.engine.saveToFile();
  return { file: phone.file, code: await phone.engine.recoveryCode() };
}

test("every table is either copied or listed as local", () => {
  expect(copied.map((table) => getTableName(table)).sort()).toEqual(COPIED_TABLES.map(({ name }) => name).sort());
});

function anyRows(table) {
  const words = fc.string({ unit: "grapheme", maxLength: 30 });
  const kinds = {
    string: words,
    number: fc.integer(),
    boolean: fc.boolean(),
    date: fc.integer({ min: 0, max: 2 ** 42 }).map((ms) => new Date(ms)),
    json: fc.array(words, { maxLength: 3 }),
  };
  const columns = Object.values(getTableColumns(table)).filter(({ name }) => !LOCAL_COLUMNS.includes(name));
  const fields = columns.map(({ name, dataType, notNull }) => [
    name,
    notNull ? kinds[dataType] : fc.option(kinds[dataType]),
  ]);
  return fc.array(fc.record(Object.fromEntries(fields), { noNullPrototype: true }), { maxLength: 5 });
}

test("export then restore gives the same rows", async () => {
  const contents = (db) => Promise.all(copied.map((table) => db.select().from(table)));
  const property = fc.asyncProperty(fc.tuple(...copied.map(anyRows)), async (rows) => {
    const [from, to] = [await syncingPhone(), await syncingPhone()];
    for (const [index, table] of copied.entries()) {
      for (const row of rows[index]) await from.db.insert(table).values(row).onConflictDoNothing();
    }
    await to.write("old", "replaced", 1);
    const { file, code } = await saved(from);
    await to.restoreFile(file, code);
    expect(await contents(to.db)).toEqual(await contents(from.db));
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test("many long notes cross pages and batches whole, and the file shows none of their words", async () => {
  const [from, to] = [await syncingPhone(), await syncingPhone()];
  for (let id = 0; id < 1100; id++) await from.write(`n${id}`, `${id} ${"marzipan ".repeat(id % 500)}`, 1);
  const { file, code } = await saved(from);
  await to.restoreFile(file, code);
  expect(await to.texts()).toEqual(await from.texts());
  expect(Buffer.from(file).includes("marzipan")).toBe(false);
});

test("what holds on one phone stays behind, and a pending summary waits to be asked for", async () => {
  const [from, to] = [await syncingPhone(), await syncingPhone()];
  const stamps = { id: "1", createdAt: new Date(1), updatedAt: new Date(1) };
  const task = { title: "Ring", type: "todo", priority: "high", status: "open", contactId: "c", notificationId: "n" };
  await from.db.insert(tasks).values({ ...stamps, ...task });
  await from.db.insert(summaries).values({ ...stamps, callId: "1", status: "pending", noteRevision: 1 });
  const { file, code } = await saved(from);
  await to.restoreFile(file, code);
  expect(await to.db.select().from(tasks)).toMatchObject([{ title: "Ring", contactId: null, notificationId: null }]);
  expect(await to.db.select().from(summaries)).toMatchObject([{ status: "failed" }]);
});

test("a recovery code is read however it is typed", () => {
  expect(parseRecoveryCode(" O1AB–cdef 0l23_4567\n89ab.CDEF-ＯI23 4567 ")).toBe("01abcdef0123456789abcdef01234567");
  expect(() => parseRecoveryCode("0123")).toThrow("has 4");
  expect(() => parseRecoveryCode("z".repeat(32))).toThrow("A to F");
});

const withBody = (tables) => (_, key) => sealEnvelope(cipher, key, packBody({ createdAt: 1, tables }, []));

test.each(
  [
    ["not the recovery code", (file) => file, "0".repeat(32)],
    ["not a Call Manager backup", () => new TextEncoder().encode("a shopping list")],
    ["cut off", (file) => file.slice(0, -1)],
    ["cut off", () => new Uint8Array()],
    ["damaged", (file) => file.with(90, file[90] ^ 1)],
    ["damaged", withBody([{ name: "notes", columns: ["id"], rows: 1, pages: 1 }])],
    ["newer version", (file) => file.with(7, 2)],
    ["newer version", withBody([{ name: "notes", columns: ["mood"], rows: 0, pages: 0 }])],
    ["limit of 64 MB", () => new Uint8Array(MAX_BACKUP_BYTES + 1)],
  ].map(([message, spoil, typed]) => ({ message, spoil, typed })),
)("a bad restore says $message, and changes nothing", async ({ message, spoil, typed }) => {
  const phone = await syncingPhone();
  const { file, code } = await saved(phone);
  await phone.write("a", "mine", 1);
  await expect(phone.restoreFile(await spoil(file, parseRecoveryCode(code)), typed)).rejects.toThrow(message);
  expect(await phone.texts()).toEqual(["mine"]);
});

describe("format 1", () => {
  const folder = "tests/fixtures/format-1";
  const { code, rows } = JSON.parse(readFileSync(`${folder}/contents.json`, "utf8"));

  async function expectStoredRows(phone) {
    await phone.texts();
    for (const [table, stored] of Object.entries(rows)) {
      expect(phone.db.sqlite.prepare(`select * from ${table} order by rowid`).all()).toMatchObject(stored);
    }
    expect(await phone.texts()).toEqual(["Zoë wants the invoice by Friday 📎"]);
  }

  test("its database opens", async () => {
    const copy = `${temporaryFolder()}/app.db`;
    copyFileSync(`${folder}/call-manager.db`, copy);
    await expectStoredRows(await syncingPhone(memoryDrive(), testDatabase(copy)));
  });

  test("its export restores", async () => {
    const phone = await syncingPhone();
    await phone.restoreFile(new Uint8Array(readFileSync(`${folder}/call-manager.backup`)), code);
    await expectStoredRows(phone);
  });
});
