import { router } from "expo-router";
import { useState } from "react";

import { ReminderWarning } from "@/components/reminders/reminder-warning";
import { TaskCalendar } from "@/components/tasks/task-calendar";
import { TaskFilters } from "@/components/tasks/task-filters";
import { TaskList } from "@/components/tasks/task-list";
import { IconButton } from "@/components/ui/button";
import { TabScreen } from "@/components/ui/tab-screen";
import type { TaskFilter } from "@/lib/tasks/agenda";

export default function TasksTab() {
  const [calendar, setCalendar] = useState(false);
  const [filter, setFilter] = useState<TaskFilter>({ status: "open", type: null });
  const actions = (
    <>
      <IconButton icon="add" look="solid" size={36} label="New task" onPress={() => router.navigate("/tasks/new")} />
      <IconButton
        icon={calendar ? "view-list" : "calendar-month"}
        label={calendar ? "List" : "Calendar"}
        onPress={() => setCalendar(!calendar)}
      />
    </>
  );
  return (
    <TabScreen title="Tasks" actions={actions}>
      <ReminderWarning className="mx-4 mt-3" />
      <TaskFilters filter={filter} onChange={setFilter} />
      {calendar ? (
        <TaskCalendar filter={filter} />
      ) : (
        <TaskList key={`${filter.status} ${filter.type}`} filter={filter} />
      )}
    </TabScreen>
  );
}
