import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { cn } from "@/components/ui/cn";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import type { Task } from "@/drizzle/schema";
import { useShownName } from "@/hooks/use-contacts";
import { usePlaceCall } from "@/hooks/use-place-call";
import { useHomeRegion } from "@/hooks/use-region";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useDateWords } from "@/hooks/use-time";
import { partyTitle } from "@/lib/contacts/party";
import { isOverdue } from "@/lib/tasks/agenda";

import { TaskMenu } from "./task-menu";
import { TASK_TYPES } from "./task-types";

function TaskDetail({ task, who }: { task: Task; who: string | null }) {
  const { now, moment } = useDateWords();
  const { word, tone } = TASK_TYPES[task.type];
  return (
    <>
      {who && (
        <Text variant="detail" numberOfLines={1}>
          {who}
        </Text>
      )}
      <View className="mt-0.5 flex-row flex-wrap gap-1">
        {task.dueAt && (
          <Tag
            label={moment(task.dueAt)}
            icon={task.priority === "high" ? "notifications-active" : "schedule"}
            tone={isOverdue(task, now) ? "error" : "slate"}
          />
        )}
        <Tag label={task.owner === "them" ? "Their promise" : word} tone={tone} />
        {task.status === "snoozed" && <Tag label="Snoozed" tone="warning" />}
      </View>
    </>
  );
}

export function TaskRow({ task, className }: { task: Task; className?: string }) {
  const { setDone } = useTaskActions();
  const placeCall = usePlaceCall();
  const region = useHomeRegion();
  // It holds the task, because a list can give this row another one while the menu is open.
  const [menuFor, setMenuFor] = useState<Task | null>(null);
  const done = task.status === "done";
  const name = useShownName()(task);
  const who = name || task.number ? partyTitle({ name, number: task.number }, region) : null;

  return (
    <>
      <ListRow
        title={task.title}
        titleLines={2}
        titleClassName={cn(done && "text-muted line-through")}
        detail={<TaskDetail task={task} who={who} />}
        onPress={() => router.navigate(`/tasks/${encodeURIComponent(task.id)}`)}
        className={className}
        before={
          <Checkbox label={`Done: ${task.title}`} checked={done} onChange={(checked) => setDone(task.id, checked)} />
        }
        after={
          <>
            {task.number && task.type !== "todo" && !done && (
              <IconButton
                icon="call"
                look="tinted"
                tone="success"
                label={`Call ${who}`}
                onPress={() => placeCall(task)}
              />
            )}
            <IconButton
              icon="more-vert"
              tone="slate"
              label={`More for ${task.title}`}
              onPress={() => setMenuFor(task)}
            />
          </>
        }
      />
      {menuFor && <TaskMenu task={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
