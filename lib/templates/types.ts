import { z } from "zod/v3";

import { foldText } from "@/lib/text/fold";
import { lineRule } from "@/lib/text/line-rule";

const NAME_LIMIT = 24;
const NEXT_STEP_LIMIT = 80;
const LONGEST_DELAY_DAYS = 365;

export interface Template {
  id: string;
  name: string;
  nextStep: string;
  delayDays: number;
  order: number;
}

export const STANDARD_TEMPLATES: Template[] = [
  { id: "follow-up", name: "Follow up", nextStep: "Get back in touch", delayDays: 2, order: 0 },
  { id: "quote-sent", name: "Quote sent", nextStep: "Chase the quote", delayDays: 3, order: 1 },
  { id: "meeting-confirmed", name: "Meeting confirmed", nextStep: "Prepare for the meeting", delayDays: 1, order: 2 },
  { id: "left-voicemail", name: "Left voicemail", nextStep: "Call again", delayDays: 1, order: 3 },
];

const DELAY_FAULT = `Enter a whole number of days, from 1 to ${LONGEST_DELAY_DAYS}.`;

/** The rules of a template, for the engine and for the form's resolver. The delay arrives as it was typed. */
export function templateRules(others: Pick<Template, "name">[]) {
  const isFree = (name: string) => others.every((other) => foldText(other.name) !== foldText(name));
  const readDays = (typed: string | number) =>
    Number(/^(\d+)(?: ?d(?:ays?)?)?$/.exec(foldText(String(typed)))?.[1] ?? 0);
  return z.object({
    name: lineRule("template", "name", NAME_LIMIT).refine(isFree, "Another template has that name."),
    nextStep: lineRule("template", "next step", NEXT_STEP_LIMIT),
    delayDays: z
      .union([z.string(), z.number()])
      .transform(readDays)
      .refine((days) => days >= 1 && days <= LONGEST_DELAY_DAYS, DELAY_FAULT),
  });
}

export type TemplateFields = z.input<ReturnType<typeof templateRules>>;
