import type { SupportedItem } from "@/drizzle/schema";
import { splitClauses } from "@/lib/action-items/clauses";
import { findDue } from "@/lib/action-items/engine";
import type { NoteContext } from "@/lib/action-items/types";
import type { NoteItem } from "@/lib/notes/items";

/** Adds a model's items for the clauses in which the phone found none. Their times are read from the note, never from the model. */
export function withModelItems(
  found: NoteItem[],
  supported: SupportedItem[],
  text: string,
  { writtenAt, ...region }: NoteContext,
): NoteItem[] {
  if (supported.length === 0) return found;
  const added = new Map<string, NoteItem>();
  for (const { text: source, start } of splitClauses(text)) {
    const title = supported.find((item) => item.source === source)?.title;
    if (!title || found.some((item) => item.source === source)) continue;
    const dueAt = findDue(source, { ...region, at: writtenAt(start) })?.at.getTime() ?? null;
    added.set(source, { key: `model:${source}`, kind: "todo", owner: "me", title, source, dueAt, suggested: true });
  }
  return [...found, ...added.values()];
}
