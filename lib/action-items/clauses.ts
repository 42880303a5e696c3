import type { Clause } from "./types";

export function splitClauses(text: string): Clause[] {
  return [...text.matchAll(/[^\s,;.!?](?:[^\n,;.!?]|[.,](?=\d))*/g)].map((match) => ({
    text: match[0].trimEnd(),
    start: match.index,
  }));
}
