import { Tag } from "@/components/ui/tag";
import { useLabels } from "@/hooks/use-labels";

/** A tag for each label, to lay in the caller's own row. */
export function LabelTags({ ids }: { ids: readonly string[] }) {
  return useLabels()
    .filter((label) => ids.includes(label.id))
    .map((label) => <Tag key={label.id} label={label.name} tone={label.color} />);
}
