import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";

import { notes, tasks } from "@/drizzle/schema";

import { bundleForNode } from "../support/bundle.mjs";
import { testDatabase } from "../support/database";
import { temporaryFolder } from "../support/temporary-folder";

/** Resolves with the writes that were confirmed before the kill. */
async function writeUntilKilled(script, file, run, afterMs) {
  const writer = spawn(process.execPath, [script, file, run], { stdio: ["ignore", "pipe", "inherit"] });
  let output = "";
  writer.stdout.on("data", (chunk) => (output += chunk));
  const closed = once(writer, "close");
  await once(writer.stdout, "data");
  await sleep(afterMs);
  writer.kill("SIGKILL");
  expect((await closed)[1]).toBe("SIGKILL");
  return output.split("\n").slice(1, -1);
}

test("after a kill at any point the database opens, and holds every confirmed write whole", async () => {
  const script = await bundleForNode("tests/support/writer-to-kill.ts", ".cache/writer-to-kill.mjs");
  const folder = temporaryFolder();
  // The first few kills land in and around the migration of a new file.
  const kills = [0, 2, 5, 10, 20].map((ms) => [`new-${ms}.db`, ms]);
  kills.push(...fc.sample(fc.integer({ min: 10, max: 250 }), { seed: 8, numRuns: 15 }).map((ms) => ["used.db", ms]));
  const confirmedIn = {};

  for (const [run, [name, afterMs]] of kills.entries()) {
    const file = join(folder, name);
    (confirmedIn[name] ??= []).push(...(await writeUntilKilled(script, file, `run${run}`, afterMs)));

    const db = testDatabase(file);
    const storedNotes = await db.select().from(notes);
    const stored = new Set([
      ...storedNotes.map(({ id }) => `note ${id}`),
      ...(await db.select().from(tasks)).map(({ id }) => `task ${id}`),
    ]);
    expect(confirmedIn[name].filter((write) => !stored.has(write))).toEqual([]);
    expect(storedNotes.filter(({ id, text }) => text !== `${id} `.repeat(500))).toEqual([]);
    expect(db.sqlite.prepare("PRAGMA integrity_check").raw().all()).toEqual([["ok"]]);
    db.sqlite.close();
  }
  expect(confirmedIn["used.db"].length).toBeGreaterThan(0);
}, 180_000);
