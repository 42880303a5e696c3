import { useState } from "react";
import { View } from "react-native";

import { ScheduleSheet } from "@/components/reminders/schedule-sheet";
import { Card } from "@/components/ui/card";
import { Chip, ChipWrap } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Task } from "@/drizzle/schema";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useDateWords } from "@/hooks/use-time";

interface EarlierCallbackProps {
  task: Task;
  /** The time of the second callback, once there is one. */
  newTime: Date | null;
  onMove: (at: Date) => void;
  onKeep: () => void;
}

/** Voicemail also connects, so a call never closes its callback without asking. */
export function EarlierCallback({ task, newTime, onMove, onKeep }: EarlierCallbackProps) {
  const { now, moment } = useDateWords();
  const [picking, setPicking] = useState(false);
  const { setDone } = useTaskActions();
  function pick(at: Date) {
    setPicking(false);
    onMove(at);
  }

  return (
    <Card className="rounded-[14px] border-warning/40 bg-warning/10 px-3.5 pb-0.5 pt-2.5">
      <View className="flex-row items-center gap-3">
        <Icon name="phone-callback" tone="warning" size={20} />
        <View className="flex-1">
          <Text numberOfLines={1} className="font-semibold">
            {task.title}
          </Text>
          <Text variant="detail" className="text-ink">
            Already open{task.dueAt && ` · ${moment(task.dueAt)}`}
          </Text>
        </View>
      </View>
      <ChipWrap>
        <Chip label="Mark done" onPress={() => setDone(task.id, true)} />
        <Chip label="Move it" onPress={() => (newTime && newTime > now ? onMove(newTime) : setPicking(true))} />
        {newTime && <Chip label="Keep both" onPress={onKeep} />}
      </ChipWrap>
      {picking && (
        <ScheduleSheet title="Move the callback" initial={task.dueAt} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </Card>
  );
}
