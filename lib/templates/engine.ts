import { and, eq, getTableName, inArray } from "drizzle-orm";

import { deletions, templates } from "@/drizzle/schema";
import type { EngineContext } from "@/lib/context";
import { deleteWithMarker, forgetDeletion } from "@/lib/database/deletions";
import type { Queries } from "@/lib/database/types";
import { parseOrRefuse } from "@/lib/failure";
import { reorder } from "@/lib/reorder";

import { STANDARD_TEMPLATES, templateRules, type Template, type TemplateFields } from "./types";

const STANDARD_IDS = STANDARD_TEMPLATES.map(({ id }) => id);

/** A standard template needs no row: it shows until a row of its id replaces it, or a deletion marker hides it. */
export async function listTemplates(db: Queries): Promise<Template[]> {
  const [rows, removed] = await Promise.all([
    db.select().from(templates),
    db
      .select({ id: deletions.rowId })
      .from(deletions)
      .where(and(eq(deletions.tableName, getTableName(templates)), inArray(deletions.rowId, STANDARD_IDS))),
  ]);
  const taken = new Set([...rows, ...removed].map(({ id }) => id));
  const untouched = STANDARD_TEMPLATES.filter(({ id }) => !taken.has(id));
  return [...untouched, ...rows].sort((one, other) => one.order - other.order || (one.id < other.id ? -1 : 1));
}

export function createTemplateEngine({ db, now, newId }: Pick<EngineContext, "db" | "now" | "newId">) {
  async function put(tx: Queries, template: Template) {
    const row = { ...template, updatedAt: now() };
    await forgetDeletion(tx, templates, row.id);
    await tx.insert(templates).values(row).onConflictDoUpdate({ target: templates.id, set: row });
  }

  return {
    /** Adds a template, or changes the one with this id. */
    save: (fields: TemplateFields, id = newId()) =>
      db.atomically(async (tx) => {
        const all = await listTemplates(tx);
        const checked = parseOrRefuse(templateRules(all.filter((other) => other.id !== id)), fields);
        const order = all.find((template) => template.id === id)?.order ?? (all.at(-1)?.order ?? -1) + 1;
        await put(tx, { ...checked, id, order });
      }),

    move: (id: string, step: -1 | 1) =>
      db.atomically(async (tx) => {
        for (const template of reorder(await listTemplates(tx), id, step)) await put(tx, template);
      }),

    remove: (id: string) => db.atomically((tx) => deleteWithMarker(tx, templates, id, now())),

    /** Undoes `remove`. */
    restore: (template: Template) => db.atomically((tx) => put(tx, template)),
  };
}
