import type { Word } from "../text/words";

export interface Clock {
  hour: number;
  minute: number;
  /** False when the hour could be morning or afternoon. */
  certain: boolean;
}

/** A time as written, not yet tied to the moment of writing. */
export interface When {
  day?: (today: number, locale: string) => number | null;
  /** A date outranks the weekday beside it, as in "Fri 15th". */
  dated?: boolean;
  /** Set for a bare weekday, which "next week" may move. */
  weekday?: number;
  nextWeek?: boolean;
  clock?: Clock;
  /** The hour proposed for a vague part of a day. */
  partHour?: number;
  minutesAhead?: number;
  /** An IANA name, or null for one that cannot be known, as in "3pm her time". */
  zone?: string | null;
  /** The clause suggests the evening. */
  evening?: boolean;
  past?: boolean;
}

/** A time phrase in a clause, from one word up to another. */
export interface Mention {
  when: When;
  from: number;
  to: number;
}

export interface Surroundings {
  words: Word[];
  from: number;
  to: number;
  before: string;
  after: string;
  /** The phrase comes straight after another time phrase. */
  followsTime: boolean;
  /** An earlier phrase in the clause gave a clock time. */
  clockSeen: boolean;
}

export type Groups = (string | undefined)[];

export interface TimeRule {
  /** Matched against plain words, from the start of one to the end of another. */
  pattern: string;
  read: (groups: Groups, around: Surroundings) => When | null;
}
