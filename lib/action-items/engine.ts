import { readClauses } from "./clauses";
import { resolveDue } from "./time/resolve";
import type { ActionItem, Clause, Due, NoteContext, Region } from "./types";

/** What is still to be done, in the order of the note. It is cheap enough to call on every keystroke. */
export function findActionItems(text: string, context: NoteContext): ActionItem[] {
  const clauses = readClauses(text);
  const hasStatedAction = clauses.some(({ action }) => action && !action.implied);
  const uses = new Map<string, number>();
  return clauses.flatMap(({ action, due, start, end }) => {
    // Beside a stated action, an undated "wants a quote" is only its background.
    if (!action || (action.implied && (!due || action.faint) && hasStatedAction)) return [];
    const { kind, owner, title } = action;
    const name = `${owner}:${title.toLowerCase()}`;
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    return {
      key: `${use}:${name}`,
      kind,
      owner,
      title,
      source: text.slice(start, end),
      start,
      due: due && resolveDue(due.when, context.writtenAt(due.offset), context),
    };
  });
}

/** When a clause written at `at` is due, whether or not it reads as an action. */
export function findDue(clause: string, { at, ...region }: Region & { at: Date }): Due | null {
  const dated = readClauses(clause).filter(({ due }) => due);
  const due = (dated.find(({ action }) => action) ?? dated[0])?.due;
  return due ? resolveDue(due.when, at, region) : null;
}

/** The note's clauses, exactly as written. Every action item's source is one of them. */
export function splitClauses(text: string): Clause[] {
  return readClauses(text).map(({ start, end }) => ({ text: text.slice(start, end), start }));
}
