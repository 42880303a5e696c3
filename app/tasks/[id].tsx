import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { TaskForm } from "@/components/tasks/task-form";
import { Page } from "@/components/ui/screen";
import { EmptyState, Loaded } from "@/components/ui/states";
import type { Task } from "@/drizzle/schema";
import { useTask } from "@/hooks/use-tasks";

export default function EditTaskPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  // The form keeps the task that it opened with, so that a change elsewhere does not take away what is being typed.
  const [opened, setOpened] = useState<Task | null>(null);
  if (query.data && !query.isStale && query.data.id !== opened?.id) setOpened(query.data);

  if (opened) return <TaskForm key={opened.id} task={opened} party={opened} />;
  return (
    <Page title="Task">
      <Loaded query={query}>
        {(task) =>
          !task && (
            <EmptyState icon="task-alt" title="This task has gone" message="It was deleted. Go back to see the rest." />
          )
        }
      </Loaded>
    </Page>
  );
}
