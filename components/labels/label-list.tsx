import { useState } from "react";
import { ScrollView } from "react-native";

import { IconButton } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ReorderButtons } from "@/components/ui/reorder-buttons";
import { ConfirmSheet } from "@/components/ui/sheet";
import type { Label } from "@/drizzle/schema";
import { useAction } from "@/hooks/use-action";
import { labelEngine } from "@/runtime/labels";

import { LabelSheet } from "./label-sheet";

export function LabelList({ labels }: { labels: Label[] }) {
  const [editing, setEditing] = useState<Label | null>(null);
  const [deleting, setDeleting] = useState<Label | null>(null);
  const move = useAction(labelEngine.move);
  const remove = useAction((id: string) => labelEngine.remove(id).then(() => setDeleting(null)));

  return (
    <ScrollView>
      {labels.map((label, index) => (
        <ListRow
          key={label.id}
          title={label.name}
          leading={<IconTile name="label" tone={label.color} />}
          onPress={() => setEditing(label)}
          after={
            <>
              <ReorderButtons
                name={label.name}
                index={index}
                count={labels.length}
                onMove={(by) => move.run(label.id, by)}
              />
              <IconButton
                icon="delete-outline"
                tone="error"
                label={`Delete ${label.name}`}
                onPress={() => setDeleting(label)}
              />
            </>
          }
        />
      ))}
      {editing && <LabelSheet label={editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <ConfirmSheet
          title={`Delete ${deleting.name}?`}
          confirmLabel="Delete"
          destructive
          onConfirm={() => remove.run(deleting.id)}
          onClose={() => setDeleting(null)}
        >
          The label comes off every call that has it. The calls and their notes stay.
        </ConfirmSheet>
      )}
    </ScrollView>
  );
}
