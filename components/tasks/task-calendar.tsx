import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";

import { section, SectionedList } from "@/components/ui/sectioned-list";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useTaskCounts, useTasksOn } from "@/hooks/use-agenda";
import { useFormats } from "@/hooks/use-time";
import type { TaskFilter } from "@/lib/tasks/agenda";
import { clock } from "@/runtime/phone/clock";

import { MonthGrid } from "./month-grid";
import { TaskRow } from "./task-row";

export function TaskCalendar({ filter }: { filter: TaskFilter }) {
  const [day, setDay] = useState(() => startOfDay(clock.now()));
  const counts = useTaskCounts(filter, day);
  const title = useFormats().fullDate(day);
  return (
    <Loaded query={useTasksOn(filter, day)}>
      {(due) => (
        <SectionedList
          rows={section(title, due, (task) => (
            <TaskRow task={task} />
          ))}
          ListHeaderComponent={<MonthGrid selected={day} onSelect={setDay} counts={counts} />}
          ListEmptyComponent={<Text className="p-6 text-center text-muted">Nothing is due on {title}.</Text>}
        />
      )}
    </Loaded>
  );
}
