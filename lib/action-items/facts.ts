import { wordsIn } from "@/lib/text/words";

import { readClauses } from "./clauses";
import type { ReadClause } from "./joining";
import { WORDING } from "./lexicon/links";
import { foldCharacters } from "./text/fold";
import { splitSentences } from "./text/sentences";
import type { ActionItem } from "./types";
import { isForeign, plainTextOf, speltOut } from "./wording";

const LONGEST_LINE = 220;

function asLine(words: string): string {
  const letters = [...words.replace(/^[\s,.:*–-]+|[\s,.:–-]+$/g, "").replace(/\s+/g, " ")];
  const line =
    letters.length > LONGEST_LINE
      ? `${letters.slice(0, LONGEST_LINE).join("").replace(/ \S*$/, "")}…`
      : letters.join("");
  return /^\S*[@A-Z]/.test(line) ? line : line.charAt(0).toUpperCase() + line.slice(1);
}

/** The stretches of a sentence that lie between its actions. */
function runsBetween(clauses: ReadClause[], isAction: (clause: ReadClause) => boolean): ReadClause[][] {
  const runs: ReadClause[][] = [[]];
  for (const clause of clauses) {
    if (isAction(clause)) runs.push([]);
    else runs.at(-1)?.push(clause);
  }
  return runs.filter((run) => run.some(({ role }) => role === "statement" || role === "fragment" || role === "report"));
}

/** What a note says apart from its action items, a line for each fact. Another language's sentences stay as written. */
export function factsOf(note: string, items: ActionItem[]): string[] {
  const clauses = readClauses(note);
  const starts = new Set(items.map(({ start }) => start));
  const isWholeForeign = items.length === 0 && isForeign(note);
  const facts = splitSentences(foldCharacters(note)).flatMap(({ text, start }) => {
    const end = start + text.length;
    const typed = note.slice(start, end) + (/[?。！？]/.exec(note.charAt(end))?.[0] ?? "");
    const own = clauses.filter((clause) => clause.start >= start && clause.start < end);
    if (!own.some((clause) => starts.has(clause.start)))
      return isWholeForeign || isForeign(text) ? typed : speltOut(typed.replace(WORDING.leadingJoints, ""));
    return runsBetween(own, (clause) => starts.has(clause.start))
      .map((run) => speltOut(note.slice(run[0]?.start, run.at(-1)?.end).replace(WORDING.leadingJoints, "")))
      .filter((fact) => fact.includes(" ") && !WORDING.dependent.test(plainTextOf(fact)));
  });
  return [...new Set(facts.map(asLine))].filter((line) => wordsIn(line).some((word) => word.length > 1));
}
