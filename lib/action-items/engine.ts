import { casual, GB } from "chrono-node/en";
import { splitClauses } from "./clauses";
import type { ActionItem, ActionKind, Due, NoteContext, Region } from "./types";

const KINDS: [ActionKind, RegExp][] = [
  ["callback", /^(call|ring|phone|cb|c\/b)\b/i],
  ["followup", /^(follow up|chase|f\/u|check in)\b/i],
  ["todo", /^(send|email|book|order|prepare|draft|pay|update)\b/i],
];
const kinds = new Map<string, ActionKind | undefined>();

export function forgetCachedClauses(): void {
  kinds.clear();
}

export function findDue(clause: string, { at, locale }: Region & { at: Date }): Due | null {
  const words = clause.slice(0, 120).replace(/\btmrw\b/i, "tomorrow");
  const [found] = (locale === "en-US" ? casual : GB).parse(words, at, { forwardDate: true });
  return found ? { at: found.start.date(), hasTime: found.start.isCertain("hour") } : null;
}

export function findActionItems(text: string, { writtenAt, ...region }: NoteContext): ActionItem[] {
  if (kinds.size > 1000) kinds.clear();
  return splitClauses(text).flatMap(({ text: source, start }, index) => {
    if (!kinds.has(source)) kinds.set(source, KINDS.find(([, opening]) => opening.test(source))?.[0]);
    const kind = kinds.get(source);
    if (!kind) return [];
    const title = kind === "callback" ? "Call back" : source.charAt(0).toUpperCase() + source.slice(1, 120);
    const due = findDue(source, { ...region, at: writtenAt(start) });
    return [{ key: `${kind}:${index}`, kind, owner: "me" as const, title, source, start, due }];
  });
}
