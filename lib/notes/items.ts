import type { AppliedTemplate, ItemTrace } from "@/drizzle/schema";
import { findActionItems } from "@/lib/action-items/engine";
import type { ActionItem, Region } from "@/lib/action-items/types";

import { writtenAt } from "./text";
import type { NoteContent } from "./types";

const TEMPLATE_KEY = "template:";

/** An action item from the note's words, from a template or from the model. */
export interface NoteItem extends ItemTrace {
  owner: ActionItem["owner"];
  /** Only the model found it, so it always waits for a tap. */
  suggested?: boolean;
}

export const isTemplateKey = (key: string | null) => key?.startsWith(TEMPLATE_KEY) ?? false;

function toNoteItem({ key, kind, owner, title, source, due }: ActionItem): NoteItem {
  return { key, kind, owner, title, source, dueAt: due?.at.getTime() ?? null };
}

/** Each time is read against when its own words were written. */
export function noteContext({ stretches }: Pick<NoteContent, "stretches">, region: Region, now: Date) {
  return { ...region, writtenAt: (offset: number) => new Date(writtenAt(stretches, offset) ?? now) };
}

export function writtenItems(note: Pick<NoteContent, "text" | "stretches">, region: Region, now: Date): NoteItem[] {
  return note.text === "" ? [] : findActionItems(note.text, noteContext(note, region, now)).map(toNoteItem);
}

export function templateItem({ key, name, nextStep, dueAt }: AppliedTemplate): NoteItem {
  const kind = /^(?:call|ring|phone)\b/i.test(nextStep) ? "callback" : "followup";
  return { key: TEMPLATE_KEY + key, kind, owner: "me", title: nextStep, source: name, dueAt };
}
