import { View } from "react-native";

import { Card, SectionLabel } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { Task } from "@/drizzle/schema";

export function NoteTasks({ title, tasks }: { title: string; tasks: Task[] }) {
  if (tasks.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      <Card role="list" aria-label={title} className="overflow-hidden p-0">
        {tasks.map((task) => (
          <View key={task.id} role="listitem" className="-mb-px">
            <ListRow title={task.title} />
          </View>
        ))}
      </Card>
    </View>
  );
}
