import { addDays } from "date-fns/addDays";
import { startOfMonth } from "date-fns/startOfMonth";

/** The whole weeks that cover a month, each from the locale's first weekday (0 is Sunday). */
export function weeksOfMonth(month: Date, weekStartsOn: number): Date[][] {
  const first = startOfMonth(month);
  const weeks: Date[][] = [];
  let start = addDays(first, -((first.getDay() - weekStartsOn + 7) % 7));
  while (weeks.length === 0 || start.getMonth() === first.getMonth()) {
    const weekStart = start;
    weeks.push(Array.from({ length: 7 }, (_, index) => addDays(weekStart, index)));
    start = addDays(start, 7);
  }
  return weeks;
}
