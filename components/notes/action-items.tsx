import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { SectionLabel } from "@/components/ui/card";
import { useAction } from "@/hooks/use-action";
import type { NoteView } from "@/hooks/use-note-plan";
import type { OpenDraft } from "@/lib/notes/drafts";
import { noteEngine } from "@/runtime/note-engine";

import { ActionItemCard } from "./action-item-card";

export function ActionItems({ draft, view: { plan, shown } }: { draft: OpenDraft; view: NoteView }) {
  const waiting = plan.items.filter(({ task }) => !task);
  const addAll = useAction(() =>
    noteEngine.addItems(
      draft,
      shown,
      waiting.map(({ item }) => item.key),
    ),
  );
  const offersAll = plan.items.length > 1 && waiting.some(({ armed }) => !armed);

  return (
    <View className="gap-2">
      <View className="-my-3 min-h-12 flex-row items-center justify-between">
        <SectionLabel>Action items</SectionLabel>
        {offersAll && <Button label="Add all" look="plain" onPress={addAll.run} className="-mr-3" />}
      </View>
      {/* By position, since an item's key changes with each letter of its title as it is typed. */}
      {plan.items.map((planned, index) => (
        <ActionItemCard key={index} draft={draft} shown={shown} planned={planned} />
      ))}
    </View>
  );
}
