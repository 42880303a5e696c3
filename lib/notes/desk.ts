import type { Task } from "@/drizzle/schema";
import type { Region } from "@/lib/action-items/types";
import type { EngineContext } from "@/lib/context";
import type { TaskEngine } from "@/lib/tasks/engine";
import { PLAIN_CALLBACK, type TaskType } from "@/lib/tasks/types";

import type { OpenDraft } from "./drafts";
import { writtenItems, type NoteItem } from "./items";
import { planNote, type PlannedItem } from "./plan";
import { tasksOfNote } from "./queries";

export interface DeskNeeds extends Pick<EngineContext, "db" | "now"> {
  taskEngine: TaskEngine;
  reading: () => Region;
}

/** What a task says of an item: its title as the user has corrected it, and the words that it came from. */
export function wordingOf(planned: PlannedItem | undefined) {
  if (!planned) return { title: PLAIN_CALLBACK, context: null, itemKey: "callback" };
  const { item, choice } = planned;
  return { title: choice?.title ?? item.title, context: item.source, itemKey: item.key };
}

/** One note with its tasks, read afresh for one change. `shown` is the screen's list, which may have the model's items. */
export async function openDesk(needs: DeskNeeds, draft: OpenDraft, shown?: NoteItem[]) {
  const { db, now, reading, taskEngine } = needs;
  const tasks = await tasksOfNote(db, draft.get());
  const note = draft.get();
  const plan = planNote(note, shown ?? writtenItems(note, reading(), now()), tasks, now());
  const keys = new Set(tasks.map(({ itemKey }) => itemKey));

  /** A call with no time, or no number to dial, cannot be a callback. */
  function typeFor({ kind, owner }: Pick<NoteItem, "kind" | "owner">, dueAt: Date | null): TaskType {
    if (kind !== "callback") return kind;
    return owner === "me" && dueAt && note.party.number ? "callback" : "followup";
  }

  /** With no item, it makes a plain callback. */
  function createTask(planned: PlannedItem | undefined, at: Date | null, type?: TaskType): Promise<Task> {
    const dueAt = at && at > now() ? at : null;
    const wording = wordingOf(planned);
    // An older task may hold this key, and the task engine would hand that one back.
    while (keys.has(wording.itemKey)) wording.itemKey += "+";
    keys.add(wording.itemKey);
    return taskEngine.create({
      ...note.party,
      ...wording,
      type: type ?? (planned ? typeFor(planned.item, dueAt) : "callback"),
      owner: planned?.item.owner,
      dueAt,
      noteId: note.id,
      callId: note.callId,
    });
  }

  return { note, tasks, plan, typeFor, createTask };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;
