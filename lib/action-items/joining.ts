import type { Action } from "./intent/action";
import type { Carry } from "./intent/types";
import { readClause, type Reading, type Timing } from "./reading";
import { withSharedVerb } from "./shared-verb";
import type { Piece } from "./text/pieces";

export interface ReadClause extends Piece, Reading {
  carry: Carry;
  /** How many times it has been read again with a piece added. */
  rereads: number;
}

/** Pieces are joined only this far, which bounds how often any word is read again. */
const LONGEST_JOINED = 240;
const MOST_REREADS = 4;

/** The offset of its due is from the start of the note. */
export function readPiece(text: string, { start, end, joint }: Piece, carry: Carry): ReadClause {
  // Spreading the reading would add half to the cost of a keystroke.
  const { action, role, lends, due, isListEnd, offersDayTo, isDeferred } = readClause(text.slice(start, end), carry);
  const placed = due && { when: due.when, offset: due.offset + start };
  return { start, end, joint, carry, rereads: 0, action, role, lends, isListEnd, offersDayTo, isDeferred, due: placed };
}

/** Whether `next` only finishes the open action: its time, a correction, or the rest of a list. */
function continues({ action, due }: ReadClause, next: ReadClause, isAdjacent: boolean): boolean {
  const inSentence = next.joint !== "stop";
  if (next.role === "correction") return due !== null;
  if (next.role === "time") return !due || (isAdjacent && inSentence) || !(due.when.clock || next.due?.when.day);
  if (!inSentence || !action) return false;
  if (next.isDeferred && next.action?.kind === action.kind && next.action.topic.length === 0)
    return !(due?.when.day && next.due?.when.day);
  const mayBeListed = !due && next.role === "fragment";
  if (!next.action) return mayBeListed && next.joint !== "none" && next.due !== null && next.isListEnd;
  if (next.action.implied)
    return mayBeListed && action.kind === "todo" && (!isAdjacent || next.action.topic.includes("and"));
  const isSameHand = next.joint === "and" && isAdjacent && next.action.owner === action.owner;
  if (action.kind === "callback")
    return !next.due && (next.action.isPurpose || (isSameHand && next.action.mayBePurpose));
  return isSameHand && !(due && next.due) && next.action.isSequel && next.action.kind === action.kind;
}

/** Whether two actions are one, said twice: "wants a quote, send it Friday". */
function repeats(first: ReadClause, second: ReadClause): boolean {
  const [a, b] = [first.action, second.action];
  if (!a || !b) return false;
  const namesNothing = b.topic.length === 0;
  if (a.implied && a.owner === "them" && b.kind === "followup" && namesNothing) return true;
  if (a.owner !== b.owner || (first.due && second.due && !a.implied)) return false;
  if (b.standsIn || a.kind !== b.kind) return b.standsIn;
  if (a.implied) return namesNothing || b.isSequel || b.topic.some((word) => a.topic.includes(word));
  return a.kind !== "todo" && namesNothing && (a.owner === "me" || second.joint !== "stop");
}

/** Whether the clause before leads into this action: a time, a condition, or the same action in other words. */
function leadsInto(previous: ReadClause, next: ReadClause): boolean {
  if (previous.action) return repeats(previous, next);
  if (next.action?.looksBack && !next.due && previous.due) return true;
  return (previous.role === "time" || previous.role === "condition") && next.joint !== "stop";
}

/** The action and the time of two clauses that are one. The fuller action gives the title. */
function merge(previous: ReadClause, next: ReadClause, action: Action): Pick<Reading, "action" | "due"> {
  const earlier = previous.action;
  const isFuller =
    earlier?.owner === action.owner && action.topic.length === 0 && (!earlier.implied || action.owner === "them");
  const lead = previous.role === "time" ? previous.due : null;
  return {
    action: isFuller ? { ...earlier, implied: action.implied } : action,
    due:
      lead && next.due
        ? { ...lead, when: { ...lead.when, ...next.due.when } }
        : (next.due ?? lookedBackTo(previous.due, action)),
  };
}

/** A timed piece with no verb of its own repeats the timed action before it, on the same day unless it names one. */
function sharingVerb(text: string, { action, due }: ReadClause, next: ReadClause): ReadClause | null {
  if (!action || action.implied || !due || !next.due || next.role !== "fragment" || next.joint === "stop") return null;
  const title =
    next.action?.implied === false ? null : withSharedVerb(action, text.slice(next.start, next.end), next.joint);
  return title ? { ...next, action: { ...action, title }, due: onDayOf(due, next.due) } : null;
}

/** A time with no day takes the day of another. */
function onDayOf(dated: Timing, due: Timing): Timing {
  const { day } = dated.when;
  return !day || due.when.day || due.when.minutesAhead ? due : { ...dated, when: { ...due.when, day } };
}

/** The time that "then" or "the day before" points back to. */
function lookedBackTo(due: Timing | null, { looksBack }: Action): Timing | null {
  const day = due?.when.day;
  if (looksBack !== "day before") return due;
  return day
    ? { ...due, when: { day: (today, locale) => Math.max(today, (day(today, locale) ?? NaN) - 1) || null } }
    : null;
}

/** The last action, if only a few fragments of its sentence follow it. */
function openActionIndex(clauses: ReadClause[]): number {
  for (let at = clauses.length - 1; at >= 0 && at >= clauses.length - 5; at--) {
    const clause = clauses[at];
    if (clause?.action) return at;
    if (clause?.role !== "fragment" || clause.joint === "stop") break;
  }
  return -1;
}

/** The clauses so far are kept up to `from`, and `clause` takes the place of the rest. */
type Placing = [from: number, clause: ReadClause];

/** Joins a piece to the clauses that it belongs with. */
export function place(text: string, clauses: ReadClause[], next: ReadClause): Placing {
  const last = clauses.length - 1;
  const previous = clauses[last];
  if (!previous) return [0, next];
  const openAt = openActionIndex(clauses);
  const open = clauses[openAt];
  const fits = (first: ReadClause) => next.end - first.start <= LONGEST_JOINED && first.rereads < MOST_REREADS;
  const isHeading = next.role === "time" && next.joint === "stop" && /^\s*:/.test(text.slice(next.end, next.end + 2));
  if (open && fits(open) && !isHeading && continues(open, next, open === previous)) {
    const whole = readPiece(text, { ...open, end: next.end }, open.carry);
    const action = next.isDeferred ? open.action : (whole.action ?? open.action);
    return [openAt, { ...whole, action, rereads: open.rereads + 1 }];
  }
  const shared = sharingVerb(text, previous, next);
  if (shared) return [last + 1, shared];
  const isSameLine = !text.slice(previous.end, next.start).includes("\n");
  const isRecord = next.role === "report" && previous.action?.mayBeRecord && !previous.due;
  if (previous.action && (next.role === "withdrawal" || isRecord) && isSameLine)
    return [last, { ...previous, end: next.end, action: null, role: "statement" }];
  const { action } = next;
  // "Back Monday, ring after 2" is due on Monday.
  if (next.due && previous.due && previous.offersDayTo === action?.kind)
    next = { ...next, due: onDayOf(previous.due, next.due) };
  const { start, joint } = previous;
  if (action && fits(previous)) {
    if (leadsInto(previous, next)) return [last, { ...next, start, joint, ...merge(previous, next, action) }];
    // "Reissue it" means nothing in a task without the words before it.
    if (!previous.action && action.kind === "todo" && action.isSequel && isSameLine)
      return [last, { ...next, start, joint }];
  }
  return [last + 1, action?.looksBack && !next.due ? { ...next, due: lookedBackTo(previous.due, action) } : next];
}
