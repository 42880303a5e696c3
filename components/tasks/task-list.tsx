import { router } from "expo-router";

import { section, SectionedList } from "@/components/ui/sectioned-list";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useAgenda } from "@/hooks/use-agenda";
import { useDateWords } from "@/hooks/use-time";
import { groupAgenda, type TaskFilter } from "@/lib/tasks/agenda";

import { TaskRow } from "./task-row";

function NoTasks({ filter }: { filter: TaskFilter }) {
  if (filter.status !== "open" || filter.type) {
    return <EmptyState icon="filter-list" title="No tasks like that" message="Try another status or type." />;
  }
  return (
    <EmptyState
      icon="task-alt"
      title="No tasks"
      message="Set a callback after a call, or add a task here, and the phone will remind you."
      action={{ label: "Add a task", onPress: () => router.navigate("/tasks/new") }}
    />
  );
}

export function TaskList({ filter }: { filter: TaskFilter }) {
  const { now, day } = useDateWords();
  const { query, loadMore } = useAgenda(filter, now);
  return (
    <Loaded query={query}>
      {(agenda) => {
        if (agenda.length === 0) return <NoTasks filter={filter} />;
        const rows = groupAgenda(agenda, now).flatMap(({ heading, tasks }) =>
          section(heading instanceof Date ? day(heading) : heading, tasks, (task) => <TaskRow task={task} />),
        );
        return <SectionedList rows={rows} onEndReached={loadMore} />;
      }}
    </Loaded>
  );
}
