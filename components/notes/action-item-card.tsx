import { useState } from "react";
import { Pressable, View } from "react-native";

import { ScheduleSheet } from "@/components/reminders/schedule-sheet";
import { TASK_TYPES } from "@/components/tasks/task-types";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useDateWords } from "@/hooks/use-time";
import type { OpenDraft } from "@/lib/notes/drafts";
import { isTemplateKey, type NoteItem } from "@/lib/notes/items";
import type { PlannedItem } from "@/lib/notes/plan";
import { noteEngine } from "@/runtime/note-engine";
import { taskEngine } from "@/runtime/tasks";
import { showUndo } from "@/runtime/toast";

import { ItemTitle } from "./item-title";

function standingOf({ task, armed }: PlannedItem): string | null {
  if (task) return task.status === "done" ? "Done" : "In Tasks";
  return armed ? "Set when you leave" : null;
}

interface ActionItemCardProps {
  draft: OpenDraft;
  shown: NoteItem[];
  planned: PlannedItem;
}

export function ActionItemCard({ draft, shown, planned }: ActionItemCardProps) {
  const { item, task, title, dueAt, armed } = planned;
  const { now, moment } = useDateWords();
  const [picking, setPicking] = useState(false);
  // The tick shows at once, and gives way when the task list has caught up.
  const [tapped, setTapped] = useState<boolean | null>(null);
  const added = armed || task !== undefined;
  if (tapped === added) setTapped(null);

  const toggle = useAction(async (on: boolean) => {
    const removed = on
      ? await noteEngine.addItems(draft, shown, [item.key])
      : await noteEngine.dropItem(draft, shown, item.key);
    if (removed) showUndo("Task removed", () => taskEngine.restore(removed));
    return true;
  });
  const correct = useAction(async (fix: { title?: string; dueAt?: Date }) => {
    setPicking(false);
    await noteEngine.correctItem(draft, shown, item.key, fix);
    return true;
  });

  async function tick(on: boolean) {
    setTapped(on);
    if (!(await toggle.run(on))) setTapped(null);
  }

  const when = dueAt ? moment(dueAt) + (dueAt <= now && !task ? " (passed)" : "") : "Add a time";
  const standing = standingOf(planned);
  const kind = TASK_TYPES[task?.type ?? item.kind];
  return (
    <Card nested className="flex-row items-start p-0 pr-3">
      <Checkbox label={`Add as task: ${title}`} checked={tapped ?? added} onChange={tick} />
      <View className="flex-1">
        <ItemTitle title={title} onChange={(typed) => correct.run({ title: typed })} />
        <Text variant="hint" numberOfLines={3} pointerEvents="none" className="-mt-2">
          {isTemplateKey(item.key) ? "From the template" : `“${item.source}”`}
        </Text>
        {standing && (
          <Text variant="hint" className="mt-0.5 font-semibold text-success-ink">
            {standing}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Pressable
            role="button"
            aria-label={`Change the time: ${when}`}
            onPress={() => setPicking(true)}
            className="min-h-12 flex-1 flex-row items-center gap-1.5 active:opacity-60"
          >
            <Icon name="schedule" size={16} tone="primary" />
            <Text variant="detail" className="shrink font-medium text-primary-ink">
              {when}
            </Text>
          </Pressable>
          <View>
            {item.owner === "them" ? (
              <Tag label="Their promise" tone="warning" />
            ) : (
              <Tag label={kind.word} tone={kind.tone} />
            )}
          </View>
        </View>
      </View>
      {picking && (
        <ScheduleSheet initial={dueAt} onPick={(at) => correct.run({ dueAt: at })} onClose={() => setPicking(false)} />
      )}
    </Card>
  );
}
