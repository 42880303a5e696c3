import { MARKERS } from "../lexicon/promises";
import type { Word } from "../text/words";
import type { ActionKind, ActionOwner } from "../types";

/** What the piece before lends to this one. */
export type Carry =
  | "nothing"
  /** "He'll sign and post it": a bare verb is part of their promise. */
  | "their promise"
  /** "She's away, will ring us": a missing subject may be them. */
  | "their subject"
  /** "They buy and sell vans": a bare verb is part of a statement. */
  | "statement"
  /** "Advised: rest, take aspirin": a command is for someone else. */
  | "quotation"
  /** "Rang and set it up": a verb that could be in the past is. */
  | "past";

/** A clause with its due time taken out. */
export interface Phrase {
  words: Word[];
  /** The first word after any openers. */
  lead: number;
  timed: boolean;
  hasDeadline: boolean;
  /** Its time was introduced by "due". */
  isDue: boolean;
  mentionsPast: boolean;
  carry: Carry;
}

export interface Intent {
  kind: ActionKind;
  owner: ActionOwner;
  /** The index of the word that names the action. */
  verb: number;
  /** The index at which the title starts, and words to put before it. */
  titleFrom: number;
  titleLead?: string;
  /** Only hinted at, so it gives way to an action that is spelt out. */
  implied?: boolean;
  /** So faintly hinted at that it gives way even when it has a time. */
  faint?: boolean;
}

/** A verb after a marker such as "will" or "need to". The numbers are indexes of words. */
export interface Marked {
  force: keyof typeof MARKERS;
  marker: number;
  afterMarker: number;
  verb: number;
  subjectAt: number;
  /** Empty when there is none. */
  subject: string;
}
