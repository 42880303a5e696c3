import { eq } from "drizzle-orm";

import { labels } from "@/drizzle/schema";
import type { EngineContext } from "@/lib/context";
import { deleteWithMarker } from "@/lib/database/deletions";
import type { Queries } from "@/lib/database/types";
import { parseOrRefuse, Refusal } from "@/lib/failure";
import { reorder } from "@/lib/reorder";
import { foldText } from "@/lib/text/fold";

import { labelSchema, type LabelInput } from "./types";

const inOrder = (db: Queries) => db.select().from(labels).orderBy(labels.order, labels.id);

export function createLabelEngine({ db, now }: Pick<EngineContext, "db" | "now">) {
  return {
    list: async () => inOrder(db),

    /** Adds the label, or changes it if the id is known. */
    save: (id: string, input: LabelInput) =>
      db.atomically(async (tx) => {
        const data = parseOrRefuse(labelSchema, input);
        const all = await inOrder(tx);
        if (all.some((label) => label.id !== id && foldText(label.name) === foldText(data.name))) {
          throw new Refusal("You already have a label with that name.");
        }
        const set = { ...data, updatedAt: now() };
        const order = (all.at(-1)?.order ?? -1) + 1;
        await tx
          .insert(labels)
          .values({ id, order, ...set })
          .onConflictDoUpdate({ target: labels.id, set });
      }),

    move: (id: string, step: -1 | 1) =>
      db.atomically(async (tx) => {
        for (const label of reorder(await inOrder(tx), id, step)) {
          await tx.update(labels).set({ order: label.order, updatedAt: now() }).where(eq(labels.id, label.id));
        }
      }),

    /** Calls keep the id, which then shows as nothing. Rewriting them all would make each win the next merge. */
    remove: (id: string) => db.atomically((tx) => deleteWithMarker(tx, labels, id, now())),
  };
}
