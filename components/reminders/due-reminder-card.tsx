import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card, SectionLabel } from "@/components/ui/card";
import { Chip, ChipWrap } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useNoteBehind } from "@/hooks/use-reminders";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTask } from "@/hooks/use-tasks";
import { useDateWords } from "@/hooks/use-time";
import type { NamedTask } from "@/lib/tasks/queries";
import { SNOOZE_MINUTES, type SnoozeMinutes } from "@/lib/tasks/types";
import { reminderEngine } from "@/runtime/reminders";
import { taskEngine } from "@/runtime/tasks";

import { ScheduleSheet } from "./schedule-sheet";

function Postpone({ task, dueAt }: { task: NamedTask; dueAt: Date }) {
  const [picking, setPicking] = useState(false);
  const snooze = useAction((minutes: SnoozeMinutes) => taskEngine.snooze(task.id, minutes, { dueAt }));
  const move = useAction(async (at: Date) => {
    await reminderEngine.schedule(task.id, at, task.priority);
    setPicking(false);
  });
  return (
    <View className="-mb-1.5 mt-1">
      <SectionLabel>Snooze</SectionLabel>
      <ChipWrap className="justify-between gap-x-1">
        {SNOOZE_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            name={`Snooze ${minutes} min`}
            className="px-2"
            onPress={() => snooze.run(minutes)}
          />
        ))}
        <Chip label="Another time" className="px-2" onPress={() => setPicking(true)} />
      </ChipWrap>
      {picking && <ScheduleSheet initial={dueAt} onPick={move.run} onClose={() => setPicking(false)} />}
    </View>
  );
}

function PromiseCard({ task, dueAt }: { task: NamedTask; dueAt: Date }) {
  const { now, moment } = useDateWords();
  const placeCall = usePlaceCall();
  const note = useNoteBehind(task).data ?? task.context;
  const { setDone } = useTaskActions();
  const { number, simSlot } = task;
  const isDue = dueAt <= now;
  const lead = !isDue && task.status === "snoozed" ? "Snoozed until" : "Due";

  return (
    <Card className="gap-3 px-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile
          name={isDue ? "notifications-active" : "snooze"}
          tone={isDue ? "warning" : "primary"}
          size={44}
          round
        />
        <View className="flex-1">
          <Text variant="heading">{task.title}</Text>
          <Text role="status" variant="detail">{`${lead} ${moment(dueAt)}`}</Text>
        </View>
      </View>
      {note ? (
        <Card nested>
          <Text numberOfLines={6}>{note}</Text>
        </Card>
      ) : null}
      <View className="flex-row gap-3">
        {number && (
          <Button
            label="Call now"
            icon="call"
            tone="success"
            className="flex-1"
            onPress={() => placeCall({ number, simSlot })}
          />
        )}
        <Button label="Done" icon="check" look="tinted" className="flex-1" onPress={() => setDone(task.id, true)} />
      </View>
      <Postpone task={task} dueAt={dueAt} />
    </Card>
  );
}

/** What a reminder opens: the promise, its note and what to do about it. Nothing once the task is done or gone. */
export function DueReminderCard({ taskId }: { taskId: string }) {
  const task = useTask(taskId).data;
  return task?.dueAt && task.status !== "done" ? <PromiseCard task={task} dueAt={task.dueAt} /> : null;
}
