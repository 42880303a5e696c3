import { startOfDay } from "date-fns/startOfDay";
import { and, desc, eq, gte, lt, lte, sql } from "drizzle-orm";

import { tasks, type Task } from "@/drizzle/schema";
import type { Queries } from "@/lib/database/types";

import { selectNamedTasks, unfinished, type NamedTask } from "./queries";
import type { TaskType } from "./types";

export interface TaskFilter {
  /** "open" takes in snoozed tasks, which are still to be done. */
  status: Task["status"];
  type: TaskType | null;
}

export interface Span {
  from: Date;
  until: Date;
}

/** A day stands for the tasks due on it. */
export type AgendaHeading = "Overdue callbacks" | "Overdue" | "No time set" | "Done" | Date;

const matching = ({ status, type }: TaskFilter) =>
  and(status === "open" ? unfinished() : eq(tasks.status, status), type ? eq(tasks.type, type) : undefined);
const dueIn = ({ from, until }: Span) => and(gte(tasks.dueAt, from), lt(tasks.dueAt, until));

export const isOverdue = ({ status, dueAt }: Pick<Task, "status" | "dueAt">, now: Date) =>
  status !== "done" && dueAt !== null && dueAt <= now;

/** Overdue callbacks come first, however much else is overdue. Finished tasks run from the latest. */
export async function readAgenda(db: Queries, filter: TaskFilter, now: Date, limit: number): Promise<NamedTask[]> {
  const pinned = sql`coalesce(${and(eq(tasks.type, "callback"), lte(tasks.dueAt, now))}, 0)`;
  const order =
    filter.status === "done"
      ? [desc(tasks.updatedAt)]
      : [desc(pinned), sql`${tasks.dueAt} nulls last`, desc(tasks.createdAt)];
  return selectNamedTasks(db)
    .where(matching(filter))
    .orderBy(...order)
    .limit(limit);
}

export async function readTasksDue(db: Queries, filter: TaskFilter, span: Span): Promise<NamedTask[]> {
  return selectNamedTasks(db)
    .where(and(matching(filter), dueIn(span)))
    .orderBy(tasks.dueAt);
}

/** How many tasks fall due on each local day, by the time of its midnight. */
export async function countTasksByDay(db: Queries, filter: TaskFilter, span: Span): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const { dueAt } of await db
    .select({ dueAt: tasks.dueAt })
    .from(tasks)
    .where(and(matching(filter), dueIn(span)))) {
    const day = startOfDay(dueAt ?? 0).getTime();
    counts[day] = (counts[day] ?? 0) + 1;
  }
  return counts;
}

function headingOf(task: Task, now: Date): AgendaHeading {
  if (task.status === "done") return "Done";
  if (isOverdue(task, now)) return task.type === "callback" ? "Overdue callbacks" : "Overdue";
  return task.dueAt ? startOfDay(task.dueAt) : "No time set";
}

export function groupAgenda(agenda: NamedTask[], now: Date): { heading: AgendaHeading; tasks: NamedTask[] }[] {
  const groups = new Map<string | number, { heading: AgendaHeading; tasks: NamedTask[] }>();
  for (const task of agenda) {
    const heading = headingOf(task, now);
    const group = groups.get(heading.valueOf()) ?? { heading, tasks: [] };
    group.tasks.push(task);
    groups.set(heading.valueOf(), group);
  }
  return [...groups.values()];
}
