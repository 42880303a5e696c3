import type { ItemChoice, ItemTrace, Task } from "@/drizzle/schema";

import { isTemplateKey, templateItem, type NoteItem } from "./items";
import { callsThemBack, pairUp } from "./pairing";
import type { Draft } from "./types";

/** An action item, with what the user and the task list have made of it. */
export interface PlannedItem {
  item: NoteItem;
  choice: ItemChoice | undefined;
  task: Task | undefined;
  /** The task's once there is one, and until then the item's as the user has corrected it. */
  title: string;
  dueAt: Date | null;
  /** A callback written with a time, which leaving the note will set. */
  armed: boolean;
}

export interface NotePlan {
  items: PlannedItem[];
  /** The one callback that the time chips move. */
  callback: Task | undefined;
  /** What that callback is for, if the note or a template says. */
  promise: PlannedItem | undefined;
  /** The time that the note itself gives for calling back, if it is still to come. */
  writtenTime: Date | null;
}

export const isOpen = (task: Task) => task.status !== "done";
export const isOwnCall = ({ item }: { item: NoteItem }) => item.owner === "me" && callsThemBack(item);

function traceOfTask({ itemKey, type, title, context, dueAt }: Task): ItemTrace {
  return { key: itemKey ?? "", kind: type, title, source: context ?? "", dueAt: dueAt?.getTime() ?? null };
}

const isCallbackTask = (task: Task) => task.owner === "me" && callsThemBack(traceOfTask(task));

/** A template's task belongs to no written item, unless it is the open callback that such an item would double. */
function pairTasks(written: NoteItem[], fromTemplates: NoteItem[], tasks: Task[]): (Task | undefined)[] {
  const candidates = tasks.filter((task) => (isCallbackTask(task) && isOpen(task)) || !isTemplateKey(task.itemKey));
  const openFirst = [...candidates.filter(isOpen), ...candidates.filter((task) => !isOpen(task))];
  const callback = openFirst.find((task) => isOpen(task) && isCallbackTask(task));
  return [
    ...pairUp(written, openFirst, traceOfTask),
    ...fromTemplates.map(
      (item) => tasks.find(({ itemKey }) => itemKey === item.key) ?? (callsThemBack(item) ? callback : undefined),
    ),
  ];
}

function pairChoices(written: NoteItem[], fromTemplates: NoteItem[], choices: ItemChoice[]) {
  const forWords = choices.filter(({ item }) => !isTemplateKey(item.key));
  return [
    ...pairUp(written, forWords, ({ item }) => item),
    ...fromTemplates.map(({ key }) => choices.find(({ item }) => item.key === key)),
  ];
}

/** A new time written in the note outweighs what was chosen for the old one. */
function standingChoice(item: NoteItem, choice: ItemChoice | undefined): ItemChoice | undefined {
  return choice && choice.item.dueAt !== item.dueAt ? { item: choice.item, title: choice.title } : choice;
}

/** Lays the note's action items beside the tasks already made from it. It changes nothing. */
export function planNote(draft: Draft, written: NoteItem[], tasks: Task[], now: Date): NotePlan {
  const fromTemplates = draft.templates.map(templateItem);
  const pairedTasks = pairTasks(written, fromTemplates, tasks);
  const pairedChoices = pairChoices(written, fromTemplates, draft.choices);
  const toCome = (at: number | null | undefined) => (at && at > now.getTime() ? new Date(at) : null);

  const items = [...written, ...fromTemplates].map((item, index): PlannedItem => {
    const task = pairedTasks[index];
    const choice = standingChoice(item, pairedChoices[index]);
    const proposed = choice?.dueAt ?? item.dueAt;
    const inOwnWords = index < written.length && !item.suggested;
    const promised = inOwnWords && item.kind === "callback" && item.owner === "me" && item.dueAt !== null;
    return {
      item,
      choice,
      task,
      title: task?.title ?? choice?.title ?? item.title,
      dueAt: task ? task.dueAt : proposed === null ? null : new Date(proposed),
      armed: promised && !task && !choice?.decided && draft.party.number !== null && toCome(proposed) !== null,
    };
  });

  const callback =
    tasks.find((task) => isOpen(task) && isCallbackTask(task)) ??
    items.find((planned) => isOwnCall(planned) && planned.task && isOpen(planned.task))?.task;
  const candidates = items.filter((planned) => isOwnCall(planned) || isTemplateKey(planned.item.key));
  const timed = items.slice(0, written.length).find((planned) => isOwnCall(planned) && toCome(planned.item.dueAt));
  return {
    items,
    callback,
    promise: candidates.find(({ task }) => !task || task === callback),
    writtenTime: toCome(timed?.item.dueAt),
  };
}

/** The choices with this item's changed. */
export function withChoice(choices: ItemChoice[], { item, choice }: PlannedItem, change: Partial<ItemChoice>) {
  const { key, kind, title, source, dueAt } = item;
  const others = choices.filter((other) => other.item.key !== (choice?.item.key ?? key));
  return [...others, { ...choice, ...change, item: { key, kind, title, source, dueAt } }];
}
