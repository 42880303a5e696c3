import { Chip, ChipStrip } from "@/components/ui/chip";
import { Segmented } from "@/components/ui/segmented";
import type { TaskFilter } from "@/lib/tasks/agenda";

import { TYPE_CHOICES } from "./task-types";

const STATUSES = [
  { value: "open", label: "Open" },
  { value: "snoozed", label: "Snoozed" },
  { value: "done", label: "Done" },
] as const;

export function TaskFilters({ filter, onChange }: { filter: TaskFilter; onChange: (filter: TaskFilter) => void }) {
  return (
    <>
      <Segmented
        label="Status"
        choices={STATUSES}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
        className="mx-4 mt-2"
      />
      <ChipStrip>
        <Chip label="All" on={filter.type === null} onPress={() => onChange({ ...filter, type: null })} />
        {TYPE_CHOICES.map(({ value, label }) => (
          <Chip
            key={value}
            label={`${label}s`}
            on={filter.type === value}
            onPress={() => onChange({ ...filter, type: value })}
          />
        ))}
      </ChipStrip>
    </>
  );
}
