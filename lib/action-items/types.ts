export type ActionKind = "callback" | "followup" | "todo";

/** "them" marks a promise by the other party. */
export type ActionOwner = "me" | "them";

export interface Due {
  /** With no clock time in the note, this carries a proposed hour on the day that was named. */
  at: Date;
  hasTime: boolean;
}

export interface ActionItem {
  /** Unique in the note. It survives edits to other clauses and to this clause's time words. */
  key: string;
  kind: ActionKind;
  owner: ActionOwner;
  /** Sentence case, shorthand spelt out and time words removed; 1 to 120 characters. */
  title: string;
  /** The clause, exactly as written. */
  source: string;
  /** The offset of `source` in the note. */
  start: number;
  due: Due | null;
}

export interface Clause {
  text: string;
  start: number;
}

export interface Region {
  /** An IANA name. The default is the device's zone. */
  zone?: string;
  /** Such as "en-GB". It decides whether 3/2 is in February or March. */
  locale: string;
}

export interface NoteContext extends Region {
  /** When the words at this offset were written, so that a note edited later keeps its "tomorrow". */
  writtenAt: (offset: number) => Date;
}
