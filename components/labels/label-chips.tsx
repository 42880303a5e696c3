import { useState } from "react";

import { Chip, ChipStrip } from "@/components/ui/chip";
import { useLabels } from "@/hooks/use-labels";

import { LabelSheet } from "./label-sheet";

interface LabelChipsProps {
  selected: readonly string[];
  onChange: (ids: string[]) => void;
  /** For the strip's content, which has side padding of its own. */
  className?: string;
}

/** A strip of the user's labels to toggle. One made here starts switched on. */
export function LabelChips({ selected, onChange, className }: LabelChipsProps) {
  const labels = useLabels();
  const [adding, setAdding] = useState(false);
  const toggle = (id: string) =>
    onChange(selected.includes(id) ? selected.filter((on) => on !== id) : [...selected, id]);

  return (
    <>
      <ChipStrip className={className}>
        {labels.map(({ id, name, color }) => (
          <Chip key={id} label={name} icon="label" tone={color} on={selected.includes(id)} onPress={() => toggle(id)} />
        ))}
        <Chip label="New label" icon="add" onPress={() => setAdding(true)} />
      </ChipStrip>
      {adding && <LabelSheet onSaved={toggle} onClose={() => setAdding(false)} />}
    </>
  );
}
