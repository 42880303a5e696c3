import { keepPreviousData } from "@tanstack/react-query";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";

import { contacts, tasks } from "@/drizzle/schema";
import { countTasksByDay, readAgenda, readTasksDue, type TaskFilter } from "@/lib/tasks/agenda";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";

const PAGE_SIZE = 40;
const STEADY = { placeholderData: keepPreviousData, gcTime: 0 };

export function useAgenda(filter: TaskFilter, now: Date) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useRecords(
    ["agenda", filter, now, limit],
    [tasks, contacts],
    () => readAgenda(db, filter, now, limit),
    STEADY,
  );
  return { query, loadMore: () => query.data?.length === limit && setLimit(limit * 2) };
}

export function useTasksOn(filter: TaskFilter, day: Date) {
  const span = { from: day, until: addDays(day, 1) };
  return useRecords(["tasks-on", filter, day], [tasks, contacts], () => readTasksDue(db, filter, span), STEADY);
}

export function useTaskCounts(filter: TaskFilter, dayInMonth: Date) {
  const from = startOfMonth(dayInMonth);
  const span = { from, until: addMonths(from, 1) };
  return useRecords(["task-counts", filter, from], [tasks], () => countTasksByDay(db, filter, span), STEADY).data;
}
