import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { deletions, labels } from "@/drizzle/schema";
import { deleteWithMarker, forgetDeletion } from "@/lib/database/deletions";
import { createDatabase } from "@/lib/database/engine";
import { describeFailure } from "@/lib/failure";

import { libsqlConnection, testDatabase } from "../support/database";

const label = (id, name = id) => ({ id, name, color: "primary", order: 0, updatedAt: new Date(1000) });
const ids = async (db) => (await db.select().from(labels)).map(({ id }) => id);

test("a failed transaction undoes its own writes and spares a neighbour's", async () => {
  const db = testDatabase();
  const failing = db.atomically(async (tx) => {
    await tx.insert(labels).values(label("undone"));
    throw new Error("stop");
  });
  await Promise.allSettled([failing, db.insert(labels).values(label("kept"))]);
  expect(await ids(db)).toEqual(["kept"]);
});

test("reports the tables written, once for each commit", async () => {
  const db = testDatabase();
  const reports = [];
  db.onChange((tables) => reports.push([...tables]));
  await db.insert(labels).values(label("a"));
  expect(await db.select().from(labels).where(eq(labels.id, "none")).get()).toBeUndefined();
  await db.atomically((tx) => deleteWithMarker(tx, labels, "a", new Date(2000)));
  expect(reports).toEqual([["labels"], ["labels", "deletions"]]);
});

test("a deletion leaves a marker until the row is put back", async () => {
  const db = testDatabase();
  await db.insert(labels).values(label("a"));
  await db.atomically((tx) => deleteWithMarker(tx, labels, "a", new Date(2000)));
  expect(await db.select().from(deletions)).toEqual([{ tableName: "labels", rowId: "a", deletedAt: new Date(2000) }]);
  await forgetDeletion(db, labels, "a");
  expect(await db.select().from(deletions)).toEqual([]);
});

test("a full disk is named, loses nothing, and shows none of the user's words", async () => {
  const db = testDatabase();
  await db.insert(labels).values(label("kept"));
  db.sqlite.exec("PRAGMA max_page_count = 1");
  const error = await db
    .atomically((tx) => tx.insert(labels).values(label("big", "secret ".repeat(9999))))
    .catch((e) => e);
  expect(describeFailure(error)).toBe("The phone's storage is full. Free some space, then try again.");
  expect(await ids(db)).toEqual(["kept"]);
});

test("a database that will not open says so, and opens on a later try", async () => {
  const { sqlite } = testDatabase();
  let broken = true;
  const db = createDatabase(async () => (broken ? Promise.reject(new Error("I/O")) : libsqlConnection(sqlite)));
  expect(describeFailure(await ids(db).catch((e) => e))).toMatch(/could not be opened.*Calls still work/);
  broken = false;
  expect(await ids(db)).toEqual([]);
});

test("a database from a newer version is refused", async () => {
  const db = testDatabase();
  db.sqlite.exec("PRAGMA user_version = 99");
  expect(describeFailure(await ids(db).catch((e) => e))).toMatch(/newer version/);
});
