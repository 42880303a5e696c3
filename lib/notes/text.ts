import type { Stretch } from "@/drizzle/schema";
import { wordsIn } from "@/lib/text/words";

import type { NoteContent } from "./types";

type Written = Pick<NoteContent, "text" | "stretches">;

const MINUTE_MS = 60_000;
const isWordPart = (char = "") => wordsIn(char).length > 0;

/** Counted as a reader would, near enough: an emoji is one character, not two. */
export function lengthOf(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

/** When the words at this offset were written, or undefined if that is not known. */
export function writtenAt(stretches: Stretch[], offset: number): number | undefined {
  return stretches.filter(({ start }) => start <= offset).at(-1)?.at;
}

function changedRange(before: string, after: string) {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let tail = 0;
  while (tail < shorter - start && before[before.length - 1 - tail] === after[after.length - 1 - tail]) tail++;
  // A word changed in any letter is a new word: yesterday's "t" does not date the "today" typed over "tmrw".
  if (isWordPart(before[start]) || isWordPart(after[start])) while (isWordPart(after[start - 1])) start--;
  return { start, endBefore: before.length - tail, endAfter: after.length - tail };
}

/** Gives the changed words the time of the edit, and leaves every other word the time that it had. */
export function rewrite(before: Written, text: string, now: Date): Written {
  const { start, endBefore, endAfter } = changedRange(before.text, text);
  const at = Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS;
  const stretches = [
    ...before.stretches.filter((stretch) => stretch.start < start),
    ...(endAfter > start ? [{ start, at }] : []),
    { start: endAfter, at: writtenAt(before.stretches, endBefore) ?? at },
    ...before.stretches
      .filter((stretch) => stretch.start > endBefore)
      .map((stretch) => ({ ...stretch, start: stretch.start + endAfter - endBefore })),
  ];
  return {
    text,
    stretches: stretches.filter(
      (stretch, index) => stretch.start < text.length && stretch.at !== stretches[index - 1]?.at,
    ),
  };
}
