import { keepPreviousData } from "@tanstack/react-query";
import { startTransition, useEffect, useState } from "react";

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

const READING_PAUSE_MS = 150;
const FOLLOW_PAUSE_MS = 300;

/** The note as of the last tap, or the last short pause in typing. */
function useRestingNote(draft: OpenDraft) {
  const [note, setNote] = useState(draft.get);
  useEffect(() => {
    const catchUp = () => startTransition(() => setNote(draft.get()));
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draft.store.subscribe((state, before) => {
      clearTimeout(timer);
      timer = setTimeout(catchUp, state.draft.text === before.draft.text ? 0 : READING_PAUSE_MS);
    });
    catchUp();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [draft]);
  return note;
}

/** The note's action items and tasks. They are worked out behind the typing, never in its way. */
export function useNotePlan(draft: OpenDraft) {
  const note = useRestingNote(draft);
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
