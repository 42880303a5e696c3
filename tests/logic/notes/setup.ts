import { calls, notes, tasks } from "@/drizzle/schema";
import { createDrafts } from "@/lib/notes/drafts";
import { createNoteEngine } from "@/lib/notes/engine";
import { writtenItems } from "@/lib/notes/items";
import { planNote } from "@/lib/notes/plan";
import { tasksOfNote } from "@/lib/notes/queries";
import { createNoteRows } from "@/lib/notes/rows";
import { createTaskEngine } from "@/lib/tasks/engine";
import { applyTemplate, toggleTemplate } from "@/lib/templates/applied";
import { STANDARD_TEMPLATES } from "@/lib/templates/types";

import { testContext } from "../../support/database";
import { memoryStorage, testHandset } from "../../support/handset";

export const NUMBER = "+12025550143";
export const DAY = 86_400_000;
/** A local time in the week of Monday 1 March 2027, when the handset's clock starts at 10:00. */
export const march = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute);

const reading = () => ({ locale: "en-US" });

/** The note engines on real SQLite. `launch` starts another app on the same phone, as after a kill. */
export function notePhone() {
  const handset = testHandset();
  const context = testContext(handset);
  const { db, now } = context;
  const storage = memoryStorage();
  const taskEngine = createTaskEngine(context);

  function launch(rows = createNoteRows(context)) {
    const drafts = createDrafts({ rows, storage, now });
    const engine = createNoteEngine({ db, now, drafts, taskEngine, reading });
    return { drafts, engine, open: (id) => drafts.hold({ id, callId: id }).opening };
  }

  const app = launch();
  const shown = (draft) => writtenItems(draft.get(), reading(), now());
  return {
    ...app,
    handset,
    context,
    db,
    storage,
    taskEngine,
    launch,
    shown,
    async endCall(id, fields = {}) {
      const party = { number: NUMBER, numberKey: NUMBER };
      const facts = { direction: "in", connected: true, simSlot: 1, startedAt: now(), durationSec: 60 };
      await db.insert(calls).values({ id, updatedAt: now(), ...party, ...facts, ...fields });
      return app.open(id);
    },
    tap(draft, id) {
      const template = STANDARD_TEMPLATES.find((standard) => standard.id === id);
      draft.change({ templates: toggleTemplate(draft.get().templates, applyTemplate(template, now())) });
    },
    plan: async (draft) => planNote(draft.get(), shown(draft), await tasksOfNote(db, draft.get()), now()),
    async addAll(draft) {
      const keys = (await this.plan(draft)).items.map(({ item }) => item.key);
      await app.engine.addItems(draft, shown(draft), keys);
    },
    tasks: async () => db.select().from(tasks),
    notes: async () => db.select().from(notes),
  };
}
