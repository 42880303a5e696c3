import { addDays } from "date-fns/addDays";

import type { AppliedTemplate } from "@/drizzle/schema";
import { tomorrowMorning } from "@/lib/tasks/quick-times";

import type { Template } from "./types";

export function applyTemplate({ id, name, nextStep, delayDays }: Template, now: Date): AppliedTemplate {
  return { key: id, name, nextStep, dueAt: addDays(tomorrowMorning(now), delayDays - 1).getTime() };
}

export function toggleTemplate(applied: AppliedTemplate[], tapped: AppliedTemplate): AppliedTemplate[] {
  const others = applied.filter(({ key }) => key !== tapped.key);
  return others.length < applied.length ? others : [...applied, tapped];
}
