// Babel spells each of these classes out in 12 KB, so they are written only here.
const WORD = /[\p{L}\p{N}]+/gu;
const LETTER = /\p{L}/u;

/** The runs of letters and digits, in any script. */
export const wordsIn = (text: string): string[] => text.match(WORD) ?? [];

/** Without the emoji, quotes and other marks before its first word. */
export function fromFirstWord(text: string): string {
  const start = text.search(WORD);
  return start < 0 ? "" : text.slice(start);
}

export const firstLetterOf = (text: string) => LETTER.exec(text)?.[0];
