import { useEffect, useState } from "react";

import type { OpenDraft } from "@/lib/notes/drafts";
import type { NoteSubject } from "@/lib/notes/types";
import { drafts } from "@/runtime/notes";

/** Holds a note's draft open while the component is mounted. The result is shaped like a query's, for `Loaded`. */
export function useDraft({ id, callId, number, contactId }: NoteSubject) {
  const [attempt, setAttempt] = useState(0);
  const [opened, setOpened] = useState<{ id: string; data?: OpenDraft; error?: Error }>(() => ({
    id,
    data: drafts.peek(id),
  }));

  useEffect(() => {
    const { opening, release } = drafts.hold({ id, callId, number, contactId });
    let mounted = true;
    opening.then(
      (data) => mounted && setOpened((before) => (before.data === data ? before : { id, data })),
      (error: Error) => mounted && setOpened({ id, error }),
    );
    return () => {
      mounted = false;
      void release();
    };
  }, [id, callId, number, contactId, attempt]);

  const current = opened.id === id ? opened : undefined;
  return { data: current?.data, error: current?.error ?? null, refetch: () => setAttempt(attempt + 1) };
}
