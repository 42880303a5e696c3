import { keepPreviousData } from "@tanstack/react-query";
import { useDeferredValue, useEffect } from "react";
import { useStore } from "zustand";

import { tasks } from "@/drizzle/schema";
import type { OpenDraft } from "@/lib/notes/drafts";
import { noteContext, writtenItems } from "@/lib/notes/items";
import { planNote } from "@/lib/notes/plan";
import { tasksOfNote } from "@/lib/notes/queries";
import { withModelItems } from "@/lib/summary/merge";
import { db } from "@/runtime/context";
import { noteEngine } from "@/runtime/note-engine";
import { showFailure } from "@/runtime/toast";

import { useRecords } from "./use-records";
import { useSummary } from "./use-summary";
import { useLocale, useNow } from "./use-time";

const FOLLOW_PAUSE_MS = 500;

/** The note's action items and tasks. They are worked out behind the typing, never in its way. */
export function useNotePlan(draft: OpenDraft) {
  const note = useDeferredValue(useStore(draft.store, (state) => state.draft));
  const { id, callId, movedTaskId, text, templates } = note;
  const now = useNow();
  const region = { locale: useLocale().tag };
  const made = useRecords(
    ["note-tasks", id, callId, movedTaskId],
    [tasks],
    () => tasksOfNote(db, { id, callId, movedTaskId }),
    { placeholderData: keepPreviousData },
  );

  useEffect(() => {
    const timer = setTimeout(() => noteEngine.follow(draft).catch(showFailure), FOLLOW_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, text, templates]);

  const fromModel = useSummary(callId)?.actionItems ?? [];
  const shown = withModelItems(writtenItems(note, region, now), fromModel, text, noteContext(note, region, now));
  return { note, shown, tasks: made.data ?? [], plan: planNote(note, shown, made.data ?? [], now) };
}

export type NoteView = ReturnType<typeof useNotePlan>;
