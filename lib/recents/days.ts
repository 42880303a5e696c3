import { startOfDay } from "date-fns/startOfDay";

/** Puts the start of each local day before that day's calls, which come newest first. */
export function withDayHeadings<Call extends { startedAt: Date }>(calls: Call[]): (Date | Call)[] {
  const rows: (Date | Call)[] = [];
  let dayStart = Infinity;
  for (const call of calls) {
    if (call.startedAt.getTime() < dayStart) {
      const day = startOfDay(call.startedAt);
      dayStart = day.getTime();
      rows.push(day);
    }
    rows.push(call);
  }
  return rows;
}
