import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { and, gte, lt, sql } from "drizzle-orm";

import { calls, type CallRecord } from "@/drizzle/schema";
import type { Queries } from "@/lib/database/types";

export interface DayTotals {
  day: Date;
  calls: number;
  byDirection: Record<CallRecord["direction"], number>;
  talkSec: number;
}

const DAYS_SHOWN = 7;

/** Totals for the seven local days that end with `today`, oldest first. A call counts on the day that it started. */
export async function weekOfCalls(db: Queries, today: Date): Promise<DayTotals[]> {
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => startOfDay(addDays(today, index + 1 - DAYS_SHOWN)));
  const week = days.map((day) => ({
    day,
    calls: 0,
    byDirection: { in: 0, out: 0, missed: 0, rejected: 0 },
    talkSec: 0,
  }));

  // Days differ in length across a clock change, so SQLite is given each midnight and does no date arithmetic.
  const dayIndex = sql<number>`${sql.join(
    days.slice(1).map((midnight) => sql`(${gte(calls.startedAt, midnight)})`),
    sql` + `,
  )}`.as("day_index");
  const groups = await db
    .select({
      dayIndex,
      direction: calls.direction,
      count: sql<number>`count(*)`,
      talkSec: sql<number>`sum(${calls.durationSec})`,
    })
    .from(calls)
    .where(
      and(
        gte(calls.startedAt, startOfDay(addDays(today, 1 - DAYS_SHOWN))),
        lt(calls.startedAt, startOfDay(addDays(today, 1))),
      ),
    )
    .groupBy(sql`day_index`, calls.direction);

  for (const group of groups) {
    const totals = week[group.dayIndex];
    if (!totals) continue;
    totals.calls += group.count;
    totals.byDirection[group.direction] = group.count;
    totals.talkSec += group.talkSec;
  }
  return week;
}
