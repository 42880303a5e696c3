import { useStore } from "zustand";

import { notes, type Task } from "@/drizzle/schema";
import { readNoteBehind } from "@/lib/tasks/queries";
import { db } from "@/runtime/context";
import { reminderEngine } from "@/runtime/reminders";

import { useRecords } from "./use-records";

export function useNoteBehind({ noteId, callId }: Task) {
  return useRecords(["note-behind", noteId, callId], [notes], () => readNoteBehind(db, { noteId, callId }));
}

/** What stands in a reminder's way, worst first. Null until Android has been asked. */
export const useReminderProblems = () => useStore(reminderEngine.health, (state) => state.problems);
