import { createCache } from "./cache";
import type { Carry } from "./intent/types";
import { FOREIGN_WORDS } from "./lexicon/spellings";
import { readClause, type Reading } from "./reading";
import { foldCharacters } from "./text/fold";
import { splitPieces, type Piece } from "./text/pieces";
import { splitSentences } from "./text/sentences";
import { readWords } from "./text/words";
import type { Clause } from "./types";

export interface ReadClause extends Piece {
  carry: Carry;
  /** How many times it has been read again with a piece added. */
  rereads: number;
  isListEnd: boolean;
  action: Reading["action"];
  role: Reading["role"];
  lends: Reading["lends"];
  /** Its offset is from the start of the note. */
  due: Reading["due"];
}

/** Pieces are joined only this far, which bounds how often any word is read again. */
const LONGEST_JOINED = 240;
const MOST_REREADS = 4;

const sentencePieces = createCache<{ pieces: Piece[]; isForeign: boolean }>();

function piecesOf(sentence: string) {
  return sentencePieces(sentence, () => {
    const words = readWords(sentence);
    const foreign = words.filter((word) => !word.named && FOREIGN_WORDS.has(word.plain)).length;
    return { pieces: splitPieces(words), isForeign: foreign >= 2 && foreign * 5 >= words.length };
  });
}

function readPiece(text: string, piece: Piece, carry: Carry): ReadClause {
  const { action, role, lends, due, isListEnd } = readClause(text.slice(piece.start, piece.end), carry);
  const { start, end, joint } = piece;
  return {
    start,
    end,
    joint,
    carry,
    rereads: 0,
    action,
    role,
    lends,
    isListEnd,
    due: due && { when: due.when, offset: due.offset + start },
  };
}

/** Whether two actions are one, said twice: "wants a quote, send it Friday". */
function repeats(first: ReadClause, second: ReadClause): boolean {
  const [a, b] = [first.action, second.action];
  if (a?.implied && a.owner === "them" && b?.kind === "followup" && b.topic.length === 0) return true;
  if (!a || !b || a.owner !== b.owner || (first.due && second.due && !a.implied)) return false;
  const sameTopic = b.topic.length === 0 || b.topic.some((word) => a.topic.includes(word));
  if (b.standsIn) return true;
  if (a.implied) return sameTopic && a.kind === b.kind;
  return (
    a.kind === b.kind && a.kind !== "todo" && b.topic.length === 0 && (a.owner === "me" || second.joint !== "stop")
  );
}

/** Whether `next` only finishes the action before it: its time, a correction, or the rest of a list. */
function continues(action: ReadClause, next: ReadClause, isAdjacent: boolean): boolean {
  const inSentence = next.joint !== "stop";
  if (next.role === "correction") return action.due !== null;
  if (next.role === "time")
    return !action.due || (isAdjacent && inSentence) || !(action.due.when.clock || next.due?.when.day);
  if (!inSentence) return false;
  if (!next.action)
    return next.role === "fragment" && next.joint !== "none" && !action.due && next.due !== null && next.isListEnd;
  if (next.action.implied)
    return (
      !action.due &&
      next.role === "fragment" &&
      action.action?.kind === "todo" &&
      (!isAdjacent || next.action.topic.includes("and"))
    );
  if (action.action?.kind === "callback" && next.action.isPurpose && !next.due) return true;
  if (next.joint !== "and" || !isAdjacent || next.action.owner !== action.action?.owner || (action.due && next.due))
    return false;
  if (action.action.kind === "callback") return next.action.mayBePurpose && !next.due;
  return next.action.isSequel && next.action.kind === action.action.kind;
}

function lastActionIndex(clauses: ReadClause[]): number {
  for (let at = clauses.length - 1; at >= 0 && at >= clauses.length - 5; at--) {
    const clause = clauses[at];
    if (clause?.action) return at;
    if (clause?.role !== "fragment" || clause.joint === "stop") break;
  }
  return -1;
}

/** Adds a piece to the clauses so far, joining it to those that it belongs with. */
function append(text: string, clauses: ReadClause[], next: ReadClause): void {
  const previous = clauses[clauses.length - 1];
  const actionAt = lastActionIndex(clauses);
  const open = clauses[actionAt];
  const fits = (first: ReadClause) => next.end - first.start <= LONGEST_JOINED && first.rereads < MOST_REREADS;
  const opensHeading =
    next.role === "time" && next.joint === "stop" && /^\s*:/.test(text.slice(next.end, next.end + 2));

  if (open && fits(open) && !opensHeading && continues(open, next, open === previous)) {
    const whole = readPiece(text, { ...open, end: next.end }, open.carry);
    clauses.splice(actionAt, Infinity, { ...whole, action: whole.action ?? open.action, rereads: open.rereads + 1 });
  } else if (
    open &&
    open === previous &&
    next.role === "withdrawal" &&
    (next.joint !== "stop" || !/\n/.test(text.slice(open.end, next.start)))
  ) {
    clauses.splice(-1, 1, { ...open, end: next.end, action: null, role: "statement" });
  } else if (previous && fits(previous) && next.action && joinsAhead(previous, next)) {
    const action =
      previous.action?.owner === next.action.owner &&
      next.action.topic.length === 0 &&
      (!previous.action.implied || next.action.owner === "them")
        ? { ...previous.action, implied: next.action.implied }
        : next.action;
    const due =
      next.due && previous.role === "time" && previous.due
        ? { ...previous.due, when: { ...previous.due.when, ...next.due.when } }
        : (next.due ?? previous.due);
    clauses.splice(-1, 1, { ...next, start: previous.start, joint: previous.joint, action, due });
  } else if (previous && fits(previous) && explains(text, previous, next)) {
    clauses.splice(-1, 1, { ...next, start: previous.start, joint: previous.joint });
  } else clauses.push(next.action?.looksBack && !next.due ? { ...next, due: previous?.due ?? null } : next);
}

/** Whether the clause before leads into this action: a time, a condition, or the same action in other words. */
function joinsAhead(previous: ReadClause, next: ReadClause): boolean {
  if (previous.action) return repeats(previous, next);
  if (next.action?.looksBack && !next.due && previous.due) return true;
  return (previous.role === "time" || previous.role === "condition") && next.joint !== "stop";
}

/** "Reissue it" means nothing in a task without the words before it. */
function explains(text: string, previous: ReadClause, next: ReadClause): boolean {
  if (previous.action || next.action?.kind !== "todo" || next.action.owner !== "me") return false;
  return next.action.isSequel && !text.slice(previous.end, next.start).includes("\n");
}

/** A line such as "Tomorrow:" dates the actions listed under it, up to a blank line. */
function dateUnderHeadings(text: string, clauses: ReadClause[]): ReadClause[] {
  let heading: ReadClause["due"] = null;
  return clauses.map((clause, at) => {
    const gap = text.slice(clauses[at - 1]?.end, clause.start);
    if (/\n *\n/.test(gap)) heading = null;
    if (clause.role === "time" && text.charAt(clause.end) === ":") heading = clause.due;
    if (!heading || !clause.action || clause.due?.when.day || clause.due?.when.minutesAhead) return clause;
    return { ...clause, due: { ...heading, when: { ...heading.when, ...clause.due?.when } } };
  });
}

/** The note's clauses, each with what it says. */
export function readClauses(note: string): ReadClause[] {
  const text = foldCharacters(note);
  const clauses: ReadClause[] = [];
  for (const sentence of splitSentences(text)) {
    const { pieces, isForeign } = piecesOf(sentence.text);
    for (const { start, end, joint } of pieces) {
      const lends = clauses[clauses.length - 1]?.lends;
      const carry = (joint === "stop" ? undefined : lends?.[joint === "and" ? "and" : "pause"]) ?? "nothing";
      const clause = readPiece(text, { start: sentence.start + start, end: sentence.start + end, joint }, carry);
      if (isForeign) clauses.push({ ...clause, action: null, role: "statement" });
      else append(text, clauses, clause);
    }
  }
  return dateUnderHeadings(text, clauses);
}

/** The note's clauses, exactly as written. Every action item's source is one of them. */
export function splitClauses(text: string): Clause[] {
  return readClauses(text).map(({ start, end }) => ({ text: text.slice(start, end), start }));
}
