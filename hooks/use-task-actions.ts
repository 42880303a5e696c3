import type { SnoozeMinutes } from "@/lib/tasks/types";
import { locale } from "@/runtime/locale";
import { clock } from "@/runtime/phone/clock";
import { taskEngine } from "@/runtime/tasks";
import { showToast, showUndo } from "@/runtime/toast";

import { useAction } from "./use-action";

/** What a tap can do to a task. Each says what it did, since the row may have left the screen. */
export function useTaskActions() {
  return {
    setDone: useAction(async (id: string, done: boolean) => {
      if (!done) await taskEngine.reopen(id);
      else if (await taskEngine.complete(id)) showUndo("Marked as done.", () => taskEngine.reopen(id));
    }).run,
    snooze: useAction(async (id: string, minutes: SnoozeMinutes) => {
      const dueAt = (await taskEngine.snooze(id, minutes))?.dueAt;
      if (dueAt) showToast({ message: `Snoozed. ${locale.getState().formats.moment(dueAt, clock.now())}.` });
    }).run,
    remove: useAction(async (id: string) => {
      const removed = await taskEngine.remove(id);
      if (removed) showUndo("Task deleted.", () => taskEngine.restore(removed));
      return true;
    }).run,
  };
}
