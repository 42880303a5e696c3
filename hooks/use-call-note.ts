import { useState } from "react";

import { drafts } from "@/runtime/notes";

import { useCall } from "./use-calls";
import { useDraft } from "./use-draft";

/** A call with its note's draft, shaped like a query for `Loaded`. Its data is null when there is no such call. */
export function useCallNote(callId: string) {
  const found = useCall(callId);
  const [wasOpen] = useState(() => drafts.peek(callId) !== undefined);
  // The draft is read beside the call, not after it. Only a conference's later people turn out to share another's.
  const id = found.data?.noteId ?? callId;
  const opened = useDraft({ id, callId: id });
  const call = found.data;
  const draft = opened.data;
  return {
    data: call && draft && { call, draft },
    /** The draft of a call that has only just ended, which is open before its record is stored, or if it cannot be. */
    earlyDraft: wasOpen && call === undefined ? draft : undefined,
    error: found.error ?? opened.error,
    refetch: () => [found.refetch(), opened.refetch()],
  };
}
