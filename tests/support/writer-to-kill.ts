// Writes notes and callbacks to the database file that it is given, naming each once it is confirmed, until killed.
import { writeSync } from "node:fs";

import { ON_PHONE_PRAGMAS } from "@/lib/database/pragmas";
import { createNoteRows } from "@/lib/notes/rows";
import { createTaskEngine } from "@/lib/tasks/engine";

import { testContext, testDatabase } from "./database";
import { testHandset } from "./handset";

const [file, run] = process.argv.slice(2);
const db = testDatabase(file);
db.sqlite.exec(ON_PHONE_PRAGMAS);
const context = testContext(testHandset(), db);
const [notes, tasks] = [createNoteRows(context), createTaskEngine(context)];
const confirm = (line) => writeSync(1, `${line}\n`);

confirm("started");
for (let step = 0; ; step++) {
  const id = `${run}-${step}`;
  const draft = await notes.read({ id, callId: null, number: "202 555 0143" });
  await notes.write({ ...draft, text: `${id} `.repeat(500) });
  confirm(`note ${id}`);
  await tasks.create({ id, title: id, type: "callback", number: "202 555 0143", dueAt: new Date("2030-01-01") });
  confirm(`task ${id}`);
}
