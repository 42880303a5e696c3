import {
  ADVERBS,
  CONDITIONS,
  CONNECTORS,
  CORRECTIONS,
  DESCRIBERS,
  DETERMINERS,
  HABITS,
  HELPING_VERBS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OPENERS,
  OTHER_PEOPLE,
  PARTICLES,
  PREPOSITIONS,
  STATES,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from "../lexicon/grammar";
import { DELIVERABLES, NOUN_FOLLOWERS } from "../lexicon/nouns";
import { STATEMENT_TAKERS, STATEMENT_VERBS } from "../lexicon/verbs";
import { isPastForm, isStatementVerb, lineOf, looksLikeTime, plainAt, verbClassOf } from "./word-classes";
import { PAUSE, TICK, type Word } from "./words";

/** What stands between a piece and the one before it. */
export type Joint = "stop" | "pause" | "and" | "none";

export interface Piece {
  start: number;
  end: number;
  joint: Joint;
}

/** Dictation can run on for ever; this bounds the work on one piece. */
const MOST_WORDS = 60;

const SURE_COMMAND =
  /^(?:(?:call|ring|phone) (?:back|right back|straight back|him|her|them|again)|follow up|chase|send|resend|touch base|circle back|check (?:in|back)|try (?:again|him|her|them|later|in|at|after|tomorrow|\w+day)|(?:give|let) (?:him|her|them)|make sure) /;
const OBLIGATION = /^(?:(?:need|remember|got) to|remind me|do not forget|must|please|no need|do not) /;
const OWN_WILL = /^will (?:call|ring|phone|try|send|email|text|chase|follow|check|get|let) /;
const PROMISE_AHEAD = /^(?:\S+ ){1,3}?(?:will|(?:is |are )?going to|promised|said|says|needs|wants|is \w+ing) /;
const NEW_SUBJECT = /^(?:the|his|her|their|my|our) (?:(?!and )\S+ ){1,2}(?:will|needs|(?:is|are) \w+ing) /;
const CORRECTION = /^(?:make|change|scratch) (?:it|that) (?!sure)/;

function isPause(words: Word[], at: number): boolean {
  const plain = plainAt(words, at);
  if (plain === "-") return !(/^\d/.test(plainAt(words, at + 1)) && /^[\d:.]+(?:[ap]m)?$/.test(plainAt(words, at - 1)));
  if (CORRECTIONS.has(plainAt(words, at - 1)) && /^\d[\d:.]*$/.test(plainAt(words, at + 1))) return false;
  return plain === PAUSE || (plain === ":" && !/^(?:about|forget|remember)$/.test(plainAt(words, at - 1)));
}

/** The word before, looking past adverbs, so that "will also send" stays whole. */
function wordBefore(words: Word[], at: number, from: number): number {
  let before = at - 1;
  while (before >= from && ADVERBS.has(plainAt(words, before))) before--;
  return before;
}

function governsVerb(words: Word[], at: number, sure: boolean): boolean {
  const plain = plainAt(words, at);
  if (OBJECT_PRONOUNS.has(plain))
    return plain === "you" || /^(?:have|had|let|help|make|return|missed)$/.test(plainAt(words, at - 1));
  if (PARTICLES.has(plain)) return !sure && PREPOSITIONS.has(plain);
  if (verbClassOf(plain) && /^an?$/.test(plainAt(words, at - 1)) && !sure) return true;
  if (plain === "more" || plain === "forget") return true;
  if (plain === "am") return !looksLikeTime(plainAt(words, at - 1));
  return (
    DETERMINERS.has(plain) ||
    PREPOSITIONS.has(plain) ||
    HELPING_VERBS.has(plain) ||
    NEGATIONS.has(plain) ||
    SUBJECT_PRONOUNS.has(plain) ||
    HABITS.has(plain) ||
    (DESCRIBERS.has(plain) && !(sure && STATES.has(plain))) ||
    (plain === TICK && words[at]?.shown !== "✅") ||
    CONNECTORS.has(plain) ||
    plain.endsWith("'s") ||
    /^(?:or|who|needs?|wants?|requested|requests|requesting|promised|expects|expecting|awaiting|like|said|says)$/.test(
      plain,
    )
  );
}

/** A command that begins with no punctuation before it, as in "bad signal call him back". */
function startsRunOnCommand(words: Word[], at: number, from: number): boolean {
  const verb = plainAt(words, at);
  const verbClass = verbClassOf(verb);
  if (!verbClass) return false;
  const beforeAt = wordBefore(words, at, from);
  const before = plainAt(words, beforeAt);
  const next = plainAt(words, at + 1);
  const ahead = lineOf(words, at, at + 3);
  const sure = SURE_COMMAND.test(ahead);
  if (beforeAt < from || governsVerb(words, beforeAt, sure) || CORRECTION.test(ahead)) return false;
  if (words[at]?.named && !OTHER_PEOPLE.has(next) && !DETERMINERS.has(next) && next !== "back") return false;
  if (
    verbClassOf(before) &&
    !PARTICLES.has(before) &&
    !isPastForm(before) &&
    (beforeAt === from || plainAt(words, beforeAt - 1) === "to" || HELPING_VERBS.has(plainAt(words, beforeAt - 1)))
  ) {
    if (before !== "answer") return false;
  }
  if (sure)
    return (
      (!(verb === "follow" && at - from < 4 && verbClassOf(plainAt(words, from)) && !looksLikeTime(before)) &&
        !DETERMINERS.has(plainAt(words, beforeAt - 1).replace(/^(?!an?$).*/, ""))) ||
      verb !== "follow"
    );
  if (
    !next ||
    NEGATIONS.has(next) ||
    SUBJECT_PRONOUNS.has(next) ||
    STATEMENT_VERBS.has(next) ||
    NOUN_FOLLOWERS.has(next) ||
    isPause(words, at + 1)
  )
    return false;
  const hasObject =
    (DETERMINERS.has(next) && !/^(?:this|that|all|every|each)$/.test(next)) || OBJECT_PRONOUNS.has(next);
  const afterTime =
    looksLikeTime(before) &&
    !/^\d+$/.test(before) &&
    !DETERMINERS.has(plainAt(words, beforeAt - 1).replace("this", ""));
  if (verbClass === "rare") return hasObject && afterTime;
  if (
    at - from < 3 &&
    !afterTime &&
    !isPastForm(before) &&
    !STATES.has(before) &&
    !/^(?:voicemail|answer|reply)$/.test(before)
  )
    return false;
  if (hasObject) return true;
  if (afterTime && verbClass === "plain") return true;
  if (PREPOSITIONS.has(next) && !PARTICLES.has(next) && !/^(?:call|ring)$/.test(verb)) return false;
  if (afterTime) return true;
  if (/^(?:call|ring)$/.test(verb)) return !/^(?:with|about|to|for|and|out|on)$/.test(next) && !isPastForm(next);
  const opensWithVerb = verbClassOf(plainAt(words, from)) !== null;
  const hasPluralSubject = /[^s]s$/.test(before) && STATEMENT_TAKERS.has(plainAt(words, beforeAt - 1));
  if (verbClass === "plain")
    return (!opensWithVerb && !hasPluralSubject) || DELIVERABLES.has(next) || DELIVERABLES.has(before);
  return (
    /^(?:email|text|book|order|phone|check|update|pick|drop|post)$/.test(verb) &&
    !isPastForm(next) &&
    (!opensWithVerb || words[at + 1]?.named === true)
  );
}

function startsRunOnStatement(words: Word[], at: number, from: number): boolean {
  const plain = plainAt(words, at);
  const before = plainAt(words, at - 1);
  if (SUBJECT_PRONOUNS.has(plain) || (plain === "it" && plainAt(words, at + 1) === "is")) {
    const reported =
      STATEMENT_TAKERS.has(before) || /^(?:told|tell|remind|promised|assured?)$/.test(plainAt(words, at - 2));
    return !reported && !SUBORDINATORS.has(before) && !HELPING_VERBS.has(before) && plainAt(words, at + 1) !== "mean";
  }
  if (CONDITIONS.has(plain))
    return (
      plain === "if" &&
      /^if (?:no|not|nothing) /.test(lineOf(words, at, at + 2)) &&
      looksLikeTime(before) &&
      words.slice(at + 2, at + 9).some((word) => verbClassOf(word.plain) === "plain")
    );
  if (DETERMINERS.has(plain) && NEW_SUBJECT.test(lineOf(words, at, at + 5))) {
    return (
      !governsVerb(words, at - 1, false) &&
      !verbClassOf(before) &&
      !STATEMENT_TAKERS.has(before) &&
      !SUBORDINATORS.has(before) &&
      !OBJECT_PRONOUNS.has(before) &&
      at - from > 2 &&
      !/^(?:tell|remind|let)$/.test(plainAt(words, at - 2))
    );
  }
  const afterTime = looksLikeTime(before);
  if (/^(?:need|remember|got|remind|do|must|please|no|will)$/.test(plain)) {
    const beforeAt = wordBefore(words, at, from);
    if (beforeAt < from || governsVerb(words, beforeAt, true)) return false;
    const ahead = lineOf(words, at, at + 3);
    if (plain === "will")
      return OWN_WILL.test(ahead) && (afterTime || /^(?:voicemail|answer|message|busy|engaged)$/.test(before));
    return OBLIGATION.test(ahead) && (afterTime || at - from > 2 || plain !== "must");
  }
  const opensSubject = afterTime
    ? !looksLikeTime(plain) && !PREPOSITIONS.has(plain) && !SUBORDINATORS.has(plain) && !/^\d+$/.test(before)
    : false;
  return (
    opensSubject &&
    at - from > 1 &&
    !STATEMENT_VERBS.has(plain) &&
    /^(?:\S+ ){1,2}(?:will|is going to) /.test(lineOf(words, at, at + 5))
  );
}

/** Whether "and" or the like joins two clauses, and not two nouns or two verbs that share an object. */
function joinsClauses(words: Word[], at: number, from: number): boolean {
  let next = at + 1;
  while (ADVERBS.has(plainAt(words, next)) || OPENERS.has(plainAt(words, next))) next++;
  const plain = plainAt(words, next);
  const before = plainAt(words, at - 1);
  if (!plain || (plain === "a" && plainAt(words, next + 1) === "half")) return false;
  if (plainAt(words, at) === "but" || SUBJECT_PRONOUNS.has(plain) || CONDITIONS.has(plain)) return true;
  const ahead = lineOf(words, next, next + 6);
  if (OBLIGATION.test(ahead) || STATEMENT_VERBS.has(plain) || /^in the meantime /.test(ahead)) return true;
  const verbClass = verbClassOf(plain);
  if (!verbClass) {
    if (looksLikeTime(plain)) return !/^\d/.test(plain) && verbClassOf(plainAt(words, next + 1)) !== null;
    const follower = plainAt(words, next + 1);
    if (at - from < 2) return false;
    return (
      looksLikeTime(before) ||
      PROMISE_AHEAD.test(ahead) ||
      (follower === "the" && !words[next]?.named) ||
      (isPastForm(plain) && !DELIVERABLES.has(follower))
    );
  }
  const leadIn = plainAt(words, at - 2);
  const sharesObject =
    verbClassOf(before) !== null && (at - 1 === from || leadIn === "to" || HELPING_VERBS.has(leadIn));
  if (sharesObject) return false;
  if (verbClass === "plain" || looksLikeTime(before) || SURE_COMMAND.test(ahead)) return true;
  const follower = plainAt(words, next + 1);
  if (
    DETERMINERS.has(follower) ||
    OBJECT_PRONOUNS.has(follower) ||
    PARTICLES.has(follower) ||
    /^(?:call|ring)$/.test(plain)
  )
    return true;
  return (
    verbClass === "two-way" &&
    follower !== "" &&
    !PREPOSITIONS.has(follower) &&
    !NOUN_FOLLOWERS.has(follower) &&
    !isStatementVerb(follower.replace(/ed$/, "")) &&
    !(DELIVERABLES.has(plain) && DELIVERABLES.has(before) && looksLikeTime(follower))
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
    if (
      CONNECTORS.has(word.plain) &&
      !HELPING_VERBS.has(plainAt(words, at - 1).replace(/^am$/, "")) &&
      !SUBJECT_PRONOUNS.has(plainAt(words, at - 1))
    ) {
      if (at === from || joinsClauses(words, at, from))
        cut(at, at + 1, /^(?:and|then)$/.test(word.plain) ? "and" : "pause");
      return;
    }
    if (at === from || word.start === words[at - 1]?.start) return;
    if (at - from >= MOST_WORDS || startsRunOnCommand(words, at, from) || startsRunOnStatement(words, at, from))
      cut(at, at, "none");
  });
  cut(words.length, words.length, "stop");
  return pieces;
}
