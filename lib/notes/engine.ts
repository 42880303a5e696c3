import type { Task } from "@/drizzle/schema";
import { parseOrRefuse } from "@/lib/failure";
import { createQueue } from "@/lib/queue";
import { taskRules } from "@/lib/tasks/types";

import { createCallbackRules } from "./callbacks";
import { openDesk, type DeskNeeds } from "./desk";
import type { Drafts, OpenDraft } from "./drafts";
import type { NoteItem } from "./items";
import { callsThemBack } from "./pairing";
import { withChoice } from "./plan";
import { tasksOfNote } from "./queries";
import { isEmptyNote, NO_CONTENT, type NoteSubject } from "./types";

/** Turns a note's action items into tasks. Each change reads the tasks afresh, in turn, so none is made twice. */
export function createNoteEngine(needs: DeskNeeds & { drafts: Drafts }) {
  const { drafts, now, taskEngine } = needs;
  const callbacks = createCallbackRules(needs);
  const enqueue = createQueue();
  const inTurn =
    <Args extends unknown[], Result>(job: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      enqueue(() => job(...args));

  async function addItems(draft: OpenDraft, shown: NoteItem[], keys: string[]) {
    for (const key of keys) {
      const { plan, createTask } = await openDesk(needs, draft, shown);
      const planned = plan.items.find(({ item }) => item.key === key);
      if (planned && !planned.task) await createTask(planned, planned.dueAt);
    }
  }

  /** Resolves with the task that it deleted, if the item had one. */
  async function dropItem(draft: OpenDraft, shown: NoteItem[], key: string): Promise<Task | null> {
    const planned = (await openDesk(needs, draft, shown)).plan.items.find(({ item }) => item.key === key);
    if (!planned) return null;
    draft.change({ choices: withChoice(draft.get().choices, planned, { decided: true }) });
    return planned.task ? taskEngine.remove(planned.task.id) : null;
  }

  /** Changes the item's task, or keeps the correction until it has one. */
  async function correctItem(draft: OpenDraft, shown: NoteItem[], key: string, fix: { title?: string; dueAt?: Date }) {
    const { plan, typeFor } = await openDesk(needs, draft, shown);
    const planned = plan.items.find(({ item }) => item.key === key);
    if (!planned) return;
    const { item, task } = planned;
    if (task) {
      const becomesCallback = fix.dueAt && callsThemBack(item) && typeFor(item, fix.dueAt) === "callback";
      await taskEngine.update(task.id, { ...fix, ...(becomesCallback && { type: "callback" }) });
      return;
    }
    const fields = { title: planned.title, dueAt: null, ...fix, type: "todo", priority: "normal", number: null };
    const { title } = parseOrRefuse(taskRules(now), fields);
    const change = fix.dueAt ? { dueAt: fix.dueAt.getTime() } : { title };
    draft.change({ choices: withChoice(draft.get().choices, planned, change) });
  }

  const settle = inTurn(callbacks.settle);

  return {
    setCallback: (draft: OpenDraft, at: Date) => draft.whilePicking(at, () => enqueue(() => callbacks.set(draft, at))),
    moveEarlier: inTurn(callbacks.moveEarlier),
    follow: inTurn(callbacks.follow),
    addItems: inTurn(addItems),
    dropItem: inTurn(dropItem),
    correctItem: inTurn(correctItem),

    /** Save or Back. Resolves with the callbacks that it set. */
    leave: (draft: OpenDraft) => settle(draft, "left"),

    /** For a note put aside by a call, the Home button or a killed app. */
    async interrupt(subject: NoteSubject) {
      const { opening, release } = drafts.hold(subject);
      await opening.then((draft) => settle(draft, "interrupted")).finally(release);
    },

    /** True once the note has anything in it or a task of its own. */
    hasWriteUp: async (draft: OpenDraft) =>
      !isEmptyNote(draft.get()) || (await tasksOfNote(needs.db, draft.get())).length > 0,

    /** Its summary goes with it. Its tasks stay. */
    deleteNote: inTurn(async (draft: OpenDraft) => {
      draft.change(NO_CONTENT);
      await draft.markSettled("");
    }),
  };
}
