import { onlineManager } from "@tanstack/react-query";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { notes, summaries } from "@/drizzle/schema";
import type { OpenDraft } from "@/lib/notes/drafts";
import { isEmptyNote } from "@/lib/notes/types";
import { readSummary } from "@/lib/summary/engine";
import { noteOfCall } from "@/lib/summary/request";
import { hasConsent } from "@/lib/summary/server";
import { db } from "@/runtime/context";
import { settings } from "@/runtime/settings";
import { serverIn, summaryEngine } from "@/runtime/summary";
import { showFailure } from "@/runtime/toast";

import { useRecords } from "./use-records";

const TYPING_PAUSE_MS = 2500;

/** Null until one has been asked for. It is `outdated` once the note has changed. */
export function useSummary(callId: string | null) {
  const query = useRecords(["summary", callId], [summaries, notes], async () => {
    const summary = callId ? await readSummary(db, callId) : null;
    return (
      summary && {
        ...summary,
        outdated: summary.noteRevision !== ((await noteOfCall(db, summary.callId))?.revision ?? 0),
      }
    );
  });
  return query.data ?? null;
}

export const useSummaryServer = () => useStore(settings.store, serverIn);
export const useSummaryConsent = () => useStore(settings.store, (state) => hasConsent(state, serverIn(state)));

const onOnlineChange = (listener: () => void) => onlineManager.subscribe(listener);
export const useOnline = () => useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline());

/** Asks for the automatic run at each pause in typing, and on leaving. Only opening an old note never sends it. */
export function useAutomaticSummary(draft: OpenDraft, callId: string, justEnded: boolean): void {
  const touched = useRef(justEnded);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const settle = () => {
      if (!draft.isDiscarded()) summaryEngine.noteSettled(callId, draft.flush()).catch(showFailure);
    };
    const stop = draft.store.subscribe(({ draft: next }, { draft: before }) => {
      if (next.text === before.text && next.templates === before.templates) return;
      touched.current = justEnded || !isEmptyNote(next);
      clearTimeout(timer);
      if (!isEmptyNote(next)) timer = setTimeout(settle, TYPING_PAUSE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
      if (touched.current) settle();
    };
  }, [draft, callId, justEnded]);
}
