import { CUT } from "../lexicon/cuts";
import {
  ADVERBS,
  CONDITIONS,
  CONNECTORS,
  DETERMINERS,
  HELPING_VERBS,
  OBJECT_PRONOUNS,
  OPENERS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from "../lexicon/grammar";
import { DELIVERABLES, NOUN_FOLLOWERS } from "../lexicon/nouns";
import { CALL_OR_RING, STATEMENT_VERBS } from "../lexicon/verbs";
import { isLeadingVerb, startsCommand, startsStatement } from "./run-ons";
import { isPastForm, isPause, isStatementVerb, looksLikeTime, verbClassOf } from "./word-classes";
import { isNamed, lineOf, plainAt, type Word } from "./words";

/** What stands between a piece and the one before it. */
export type Joint = "stop" | "pause" | "and" | "none";

export interface Piece {
  start: number;
  end: number;
  joint: Joint;
}

/** Dictation can run on for ever; this bounds the work on one piece. */
const MOST_WORDS = 60;

/** Whether a word that is no verb opens a clause after "and". */
function opensClause(words: Word[], at: number, followsTime: boolean): boolean {
  const next = plainAt(words, at + 1);
  return (
    followsTime ||
    CUT.promiseAhead.test(lineOf(words, at, at + 6)) ||
    (next === "the" && !isNamed(words, at)) ||
    (isPastForm(plainAt(words, at)) && !DELIVERABLES.has(next))
  );
}

/** Whether a word that is a noun too, such as "quote", is a verb after "and". */
function actsAsVerb(plain: string, before: string, next: string): boolean {
  if (DETERMINERS.has(next) || OBJECT_PRONOUNS.has(next) || PARTICLES.has(next) || CALL_OR_RING.has(plain)) return true;
  if (verbClassOf(plain) === "rare" || !next || PREPOSITIONS.has(next) || NOUN_FOLLOWERS.has(next)) return false;
  const endsList = DELIVERABLES.has(plain) && DELIVERABLES.has(before) && looksLikeTime(next);
  return !endsList && !isStatementVerb(next.replace(/ed$/, ""));
}

/** Whether "and" or the like joins two clauses, and not two nouns or two verbs that share an object. */
function joinsClauses(words: Word[], connector: number, from: number): boolean {
  let at = connector + 1;
  while (ADVERBS.has(plainAt(words, at)) || OPENERS.has(plainAt(words, at))) at++;
  const plain = plainAt(words, at);
  const next = plainAt(words, at + 1);
  const before = plainAt(words, connector - 1);
  if (!plain || (plain === "a" && next === "half")) return false;
  if (plainAt(words, connector) === "but" || SUBJECT_PRONOUNS.has(plain) || CONDITIONS.has(plain)) return true;
  const ahead = lineOf(words, at, at + 3);
  if (CUT.obligations.test(ahead) || STATEMENT_VERBS.has(plain) || ahead === "in the meantime ") return true;
  const verbClass = verbClassOf(plain);
  if (!verbClass && looksLikeTime(plain)) return !/^\d/.test(plain) && verbClassOf(next) !== null;
  if (!verbClass) return connector - from >= 2 && opensClause(words, at, looksLikeTime(before));
  if (plainAt(words, at - 1) !== "then" && isLeadingVerb(words, connector - 1, from)) return false;
  return (
    verbClass === "plain" || looksLikeTime(before) || CUT.sureCommands.test(ahead) || actsAsVerb(plain, before, next)
  );
}

/** Cuts a sentence wherever a new thought may begin. Cutting too often is safe, since pieces are joined again. */
export function splitPieces(words: Word[]): Piece[] {
  const pieces: Piece[] = [];
  let from = 0;
  let joint: Joint = "stop";
  const cut = (to: number, resume: number, next: Joint) => {
    const first = words[from];
    const last = words[to - 1];
    if (first && last && to > from) {
      pieces.push({ start: first.start, end: last.end, joint });
      joint = next;
    } else if (next === "and" && joint !== "stop") joint = next;
    from = resume;
  };
  words.forEach((word, at) => {
    if (isPause(words, at)) return cut(at, at + 1, "pause");
    const before = plainAt(words, at - 1);
    if (
      CONNECTORS.has(word.plain) &&
      (before === "am" || !HELPING_VERBS.has(before)) &&
      !SUBJECT_PRONOUNS.has(before)
    ) {
      if (at === from || joinsClauses(words, at, from)) cut(at, at + 1, CUT.sequence.has(word.plain) ? "and" : "pause");
      return;
    }
    if (at === from || word.start === words[at - 1]?.start) return;
    if (at - from >= MOST_WORDS || startsCommand(words, at, from) || startsStatement(words, at, from))
      cut(at, at, "none");
  });
  cut(words.length, words.length, "stop");
  return pieces;
}
