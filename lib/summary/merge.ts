import type { SupportedItem } from "@/drizzle/schema";
import { findActionItems, findDue, splitClauses } from "@/lib/action-items/engine";
import type { NoteContext } from "@/lib/action-items/types";
import { isTheirPart, withoutTime } from "@/lib/action-items/wording";
import type { NoteItem } from "@/lib/notes/items";

/** The title is read as a note would be. The clause has the last word on whose job it is, since a model tends to give orders. */
function readTitle(title: string, source: string, context: NoteContext): Pick<NoteItem, "kind" | "owner" | "title"> {
  const [{ kind, owner } = { kind: "todo", owner: "me" } as const] = findActionItems(title, context);
  const isTheirs = owner === "me" && isTheirPart(source);
  return { title: withoutTime(title), kind: isTheirs ? "followup" : kind, owner: isTheirs ? "them" : owner };
}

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
    const read = readTitle(title, source, { ...region, writtenAt: () => writtenAt(start) });
    added.set(source, { key: `model:${source}`, ...read, source, dueAt, suggested: true });
  }
  return [...found, ...added.values()];
}
