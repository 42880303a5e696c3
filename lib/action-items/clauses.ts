import { createCache } from "./cache";
import { place, readPiece, type ReadClause } from "./joining";
import { FOREIGN_WORDS } from "./lexicon/spellings";
import { foldCharacters } from "./text/fold";
import { splitPieces, type Piece } from "./text/pieces";
import { splitSentences } from "./text/sentences";
import { readWords } from "./text/words";

const sentencePieces = createCache<{ pieces: Piece[]; isEnglish: boolean }>();

function piecesOf(sentence: string) {
  return sentencePieces(sentence, () => {
    const words = readWords(sentence);
    const foreign = words.filter((word) => !word.named && FOREIGN_WORDS.has(word.plain)).length;
    return { pieces: splitPieces(words), isEnglish: foreign < 2 || foreign * 5 < words.length };
  });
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
    const { pieces, isEnglish } = piecesOf(sentence.text);
    for (const { start, end, joint } of pieces) {
      const lends = clauses[clauses.length - 1]?.lends;
      const carry = (joint === "stop" ? undefined : lends?.[joint === "and" ? "and" : "pause"]) ?? "nothing";
      const clause = readPiece(text, { start: sentence.start + start, end: sentence.start + end, joint }, carry);
      if (!isEnglish) clauses.push({ ...clause, action: null, role: "statement" });
      else {
        const [from, placed] = place(text, clauses, clause);
        clauses.length = from;
        clauses.push(placed);
      }
    }
  }
  return dateUnderHeadings(text, clauses);
}
