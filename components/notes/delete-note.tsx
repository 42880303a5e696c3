import { useState } from "react";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import type { OpenDraft } from "@/lib/notes/drafts";
import { isEmptyNote } from "@/lib/notes/types";
import { noteEngine } from "@/runtime/note-engine";

export function DeleteNote({ draft, onDeleted }: { draft: OpenDraft; onDeleted?: () => void }) {
  const exists = useStore(draft.store, (state) => !isEmptyNote(state.draft) || state.draft.emoji !== null);
  const [asking, setAsking] = useState(false);
  const remove = useAction(async () => {
    setAsking(false);
    await noteEngine.deleteNote(draft);
    onDeleted?.();
  });

  return (
    <>
      {exists && <IconButton icon="delete-outline" label="Delete note" tone="error" onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmSheet
          title="Delete this note?"
          confirmLabel="Delete"
          destructive
          onConfirm={remove.run}
          onClose={() => setAsking(false)}
        >
          {draft.get().callId ? "Its summary goes too. The call and its tasks stay." : "Tasks made from it stay."}
        </ConfirmSheet>
      )}
    </>
  );
}
