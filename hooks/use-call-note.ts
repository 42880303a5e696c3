import { subjectOfCall } from "@/lib/notes/types";

import { useCall } from "./use-calls";
import { useDraft } from "./use-draft";

/** A call with its note's draft, shaped like a query for `Loaded`. Its data is null when there is no such call. */
export function useCallNote(callId: string) {
  const found = useCall(callId);
  // The draft is read beside the call, not after it. Only a conference's later people turn out to share another's.
  const { id } = subjectOfCall(found.data ?? { id: callId, number: null });
  const opened = useDraft({ id, callId: id });
  const [call, draft] = [found.data, opened.data];
  return {
    data: call && draft && { call, draft },
    error: found.error ?? opened.error,
    refetch: () => [found.refetch(), opened.refetch()],
  };
}
