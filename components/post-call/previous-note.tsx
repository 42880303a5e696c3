import { useState } from "react";
import { Pressable } from "react-native";

import { Text } from "@/components/ui/text";
import { useLastNote } from "@/hooks/use-notes";
import { useDateWords } from "@/hooks/use-time";
import type { OpenDraft } from "@/lib/notes/drafts";
import { noteLine } from "@/lib/notes/types";

/** Two lines of the last note about this person. A tap shows the rest. */
export function PreviousNote({ draft }: { draft: OpenDraft }) {
  const { party, id } = draft.get();
  const note = useLastNote(party, id).data;
  const [whole, setWhole] = useState(false);
  const { day } = useDateWords();
  if (!note) return null;
  return (
    <Pressable
      role="button"
      aria-expanded={whole}
      onPress={() => setWhole(!whole)}
      className="min-h-12 justify-center rounded-r-[10px] border-l-[3px] border-violet bg-violet/10 px-3 py-1.5 active:opacity-70"
    >
      <Text variant="detail" numberOfLines={whole ? undefined : 2} className="text-ink">
        <Text variant="detail" className="font-semibold text-violet-ink">
          Last time · {day(note.createdAt)}
          {"  "}
        </Text>
        {noteLine(note)}
      </Text>
    </Pressable>
  );
}
