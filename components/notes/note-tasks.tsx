import { View } from "react-native";

import { TaskRow } from "@/components/tasks/task-row";
import { Card, SectionLabel } from "@/components/ui/card";
import type { Task } from "@/drizzle/schema";

export function NoteTasks({ title, tasks }: { title: string; tasks: Task[] }) {
  if (tasks.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      <Card role="list" aria-label={title} className="overflow-hidden p-0">
        {tasks.map((task) => (
          <View key={task.id} role="listitem" className="-mb-px">
            <TaskRow task={task} />
          </View>
        ))}
      </Card>
    </View>
  );
}
