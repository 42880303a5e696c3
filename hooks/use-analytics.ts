import { startOfDay } from "date-fns/startOfDay";

import { calls } from "@/drizzle/schema";
import { weekOfCalls } from "@/lib/analytics/engine";
import { db } from "@/runtime/context";

import { useRecords } from "./use-records";
import { useNow } from "./use-time";

export function useWeekOfCalls() {
  const today = startOfDay(useNow());
  return useRecords(["week-of-calls", today.getTime()], [calls], () => weekOfCalls(db, today));
}
