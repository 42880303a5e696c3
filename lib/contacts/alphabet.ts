export const INDEX_LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ#"];

/** Starts the sort key of a name that has no Latin first letter, because it sorts after "z". */
export const UNLETTERED = "~";

export interface Alphabetised<Entry> {
  /** Each letter that has entries, followed by them. */
  rows: (string | Entry)[];
  /** For each of `INDEX_LETTERS`, the row to jump to. */
  starts: number[];
}

/** A letter with no entries jumps to the next that has some, and past the last one to that. */
export function alphabetise<Entry extends { sortKey: string }>(sorted: Entry[]): Alphabetised<Entry> {
  const rows: (string | Entry)[] = [];
  const starts: number[] = [];
  let initial: string | undefined;
  for (const entry of sorted) {
    if (entry.sortKey[0] !== initial) {
      initial = entry.sortKey.charAt(0);
      const letter = initial === UNLETTERED ? "#" : initial.toUpperCase();
      while (starts.length <= INDEX_LETTERS.indexOf(letter)) starts.push(rows.length);
      rows.push(letter);
    }
    rows.push(entry);
  }
  return { rows, starts: INDEX_LETTERS.map((_, position) => starts[position] ?? starts.at(-1) ?? 0) };
}
