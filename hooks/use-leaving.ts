import { useNavigation } from "expo-router";
import { useEffect } from "react";

import type { OpenDraft } from "@/lib/notes/drafts";
import { leaveNote } from "@/runtime/note-engine";
import { showFailure } from "@/runtime/toast";

/**
 * Settles the note when the user leaves its screen by Save or any kind of Back, but not when another screen covers it.
 * Returns whether Save may go now: the journal already has every word, so it waits only on a write known to be failing.
 */
export function useLeaving(draft: OpenDraft | undefined): () => Promise<boolean> {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("beforeRemove", () => void (draft && leaveNote(draft).catch(showFailure))),
    [navigation, draft],
  );
  return async () => {
    if (draft?.store.getState().failure) await draft.flush();
    return navigation.isFocused();
  };
}
