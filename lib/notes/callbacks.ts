import { addMinutes } from "date-fns/addMinutes";
import { eq } from "drizzle-orm";

import { calls, type CallRecord, type FollowedTask, type Task } from "@/drizzle/schema";
import { Refusal } from "@/lib/failure";
import { PAST_TIME, PLAIN_CALLBACK } from "@/lib/tasks/types";

import { openDesk, wordingOf, type Desk, type DeskNeeds } from "./desk";
import type { OpenDraft } from "./drafts";
import { isOpen, isOwnCall, withChoice } from "./plan";

export type Undo = () => Promise<void>;

export const wentUnanswered = ({ direction, connected }: Pick<CallRecord, "direction" | "connected">) =>
  direction === "out" && !connected;

/** The rules of a note's callback. The engine runs them one at a time. */
export function createCallbackRules(needs: DeskNeeds) {
  const { db, now, taskEngine } = needs;

  /** The callback that an unanswered call was trying to keep. A new time is for it, not for a second one. */
  async function unkeptCallback({ note }: Desk): Promise<Task | undefined> {
    const call = note.callId ? await db.select().from(calls).where(eq(calls.id, note.callId)).get() : undefined;
    return call && wentUnanswered(call) ? (await taskEngine.openCallbacksTo(note.party))[0] : undefined;
  }

  function setFollowed(draft: OpenDraft, id: string, fields: Omit<FollowedTask, "id"> | null) {
    const others = draft.get().followed.filter((followed) => followed.id !== id);
    draft.change({ followed: fields ? [...others, { id, ...fields }] : others });
  }

  async function move(draft: OpenDraft, task: Task, dueAt: Date): Promise<Undo> {
    const { id, callId, followed, movedTaskId } = draft.get();
    await taskEngine.update(task.id, { dueAt, type: "callback" });
    const followedTitle = followed.find((entry) => entry.id === task.id)?.title;
    setFollowed(draft, task.id, followedTitle ? { title: followedTitle, dueAt: null } : null);
    if (task.noteId !== id && (!callId || task.callId !== callId)) draft.change({ movedTaskId: task.id });
    return async () => {
      await taskEngine.revert(task);
      draft.change({ followed, movedTaskId });
    };
  }

  async function set(draft: OpenDraft, at: Date): Promise<Undo> {
    if (at <= now()) throw new Refusal(PAST_TIME);
    const desk = await openDesk(needs, draft);
    const existing = desk.plan.callback ?? (await unkeptCallback(desk));
    if (existing) return move(draft, existing, at);
    const task = await desk.createTask(desk.plan.promise, at, "callback");
    setFollowed(draft, task.id, { title: task.title, dueAt: null });
    return async () => {
      await taskEngine.remove(task.id);
      setFollowed(draft, task.id, null);
    };
  }

  /** Gives an earlier callback the new time, in place of the one made from this note. */
  async function moveEarlier(draft: OpenDraft, earlier: Task, at: Date): Promise<Undo> {
    const { callback } = (await openDesk(needs, draft)).plan;
    const undoMove = await move(draft, earlier, at);
    if (!callback || callback.id === earlier.id) return undoMove;
    if (earlier.title === PLAIN_CALLBACK) await taskEngine.update(earlier.id, { title: callback.title });
    await taskEngine.remove(callback.id);
    return async () => {
      await taskEngine.restore(callback);
      await undoMove();
    };
  }

  async function followOne(draft: OpenDraft, { note, plan }: Desk, followed: FollowedTask, task: Task) {
    const ownsTitle = followed.title === task.title;
    const ownsTime = followed.dueAt !== null && followed.dueAt === task.dueAt?.getTime();
    const planned = followed.dueAt === null ? plan.promise : plan.items.find((entry) => entry.task === task);
    const written = planned?.item.kind === "callback" ? planned.item.dueAt : null;

    if (ownsTime && ownsTitle && written === null && task.noteId === note.id) {
      await taskEngine.remove(task.id);
      draft.change({ choices: draft.get().choices.filter(({ item }) => item.dueAt !== followed.dueAt) });
      return setFollowed(draft, task.id, null);
    }

    const wording = wordingOf(planned);
    const reworded = ownsTitle && (planned || followed.dueAt === null);
    const retitled = reworded && (wording.title !== task.title || wording.context !== task.context);
    const newTime = ownsTime && written !== null && written !== followed.dueAt && written > now().getTime();
    if (!retitled && !newTime) return;
    const next = await taskEngine.update(task.id, {
      ...(retitled && wording),
      ...(newTime && { dueAt: new Date(written) }),
    });
    setFollowed(draft, task.id, { title: ownsTitle ? next.title : null, dueAt: newTime ? written : followed.dueAt });
  }

  /** Brings the callbacks that still follow the note into line with it. */
  async function follow(draft: OpenDraft) {
    if (draft.get().followed.length === 0) return;
    const desk = await openDesk(needs, draft);
    for (const followed of desk.note.followed) {
      const task = desk.tasks.find(({ id }) => id === followed.id);
      if (task && isOpen(task)) await followOne(draft, desk, followed, task);
    }
  }

  /**
   * Sets each callback that was written with a time, and resolves with them. After an interruption they go on following
   * the note, since "3" may be on its way to "3:30pm". Once the user has left it, no edit changes them.
   */
  async function settle(draft: OpenDraft, how: "left" | "interrupted"): Promise<Task[]> {
    const stranded = draft.strandedTime();
    // A time that passed while the app was dead rings late, not never.
    if (stranded)
      await draft.whilePicking(stranded, () => set(draft, stranded > now() ? stranded : addMinutes(now(), 1)));
    await follow(draft);
    const desk = await openDesk(needs, draft);
    const made: Task[] = [];
    for (const planned of desk.plan.items) {
      if (draft.isDiscarded()) return [];
      if (planned.armed && planned.dueAt) {
        const unkept = isOwnCall(planned) && !draft.get().movedTaskId ? await unkeptCallback(desk) : undefined;
        const moved = unkept && unkept.noteId !== desk.note.id ? unkept : undefined;
        if (moved) await move(draft, moved, planned.dueAt);
        const task = moved ? { ...moved, dueAt: planned.dueAt } : await desk.createTask(planned, planned.dueAt);
        const inOwnWords = !planned.choice?.dueAt;
        if (inOwnWords) setFollowed(draft, task.id, { title: moved ? null : task.title, dueAt: planned.item.dueAt });
        made.push(task);
      }
      // Or a callback that the user later deletes would be set again from the same words.
      if ((planned.armed || planned.task) && planned.item.kind === "callback" && !planned.choice?.decided) {
        draft.change({ choices: withChoice(draft.get().choices, planned, { decided: true }) });
      }
    }
    if (how === "left" && draft.get().followed.length > 0) draft.change({ followed: [] });
    await draft.markSettled(desk.note.text);
    return made;
  }

  return { set, moveEarlier, follow, settle };
}
