import {
  ADVERBS,
  CONNECTORS,
  DESCRIBERS,
  DETERMINERS,
  HABITS,
  HELPING_VERBS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OTHER_PEOPLE,
  PARTICLES,
  PREPOSITIONS,
  SMALL_TALK,
  STATES,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from "../lexicon/grammar";
import { DELIVERABLES, NOUN_FOLLOWERS, ROLES } from "../lexicon/nouns";
import { STATEMENT_TAKERS, STATEMENT_VERBS, UNCHANGING_VERBS } from "../lexicon/verbs";
import { isPastForm, isStatementVerb, lineOf, looksLikeTime, plainAt, verbClassOf } from "../text/word-classes";
import type { Word } from "../text/words";
import { kindAt } from "./kind";
import type { Intent, Phrase } from "./types";

const FUNCTION_WORDS = [
  ADVERBS,
  CONNECTORS,
  DESCRIBERS,
  DETERMINERS,
  HABITS,
  HELPING_VERBS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SMALL_TALK,
  STATES,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
];

/** Sayings that look like commands. */
const IDIOM =
  /^(?:do not|remind (?:me|myself) |let (?:me|us) (?!know)|make sure (?:to|i|we) |set a reminder to|do (?:you|they|we|i) |thank (?:you (?!note|card|email|letter|gift)|god|goodness)|see (?:above|below|notes?|previous|email|attached|you|what happens)|go figure|look(?:s| like)|(?:leave|drop) (?:it|him|her|them)(?: alone| for now| there| be| with \w+)? $|let (?:it go|it be|us see)|keep (?:as is|in mind|it as)|take care $|make (?:it|that) |note (?:that|to|he|she|they)|hold (?:off|fire|music|time)|stop (?:calling|ringing|chasing)|close to|open (?:to|until|late|from|on|\d|\w+days|weekends|$)|cut (?:off|out) (?:$|mid|half|after)|update on |read (?:him|her|them) |clear (?:that|on|about)|call (?:me|us) |come to think|mind you|hang on|get this|give or take|back (?:to|in|on|at|from|$)|work (?:is|from)|run (?:of|down)|check engine light |\S+ (?:kept|stopped|started) \w+ing |(?:drop|cut|change) in (?:\S+ ){1,2}since |chase (?:bank|card|account|mortgage))/;

/** "Phone interview with Jo went well" reports on a thing. */
const HOW_IT_WENT = /^(?:(?!if |how |whether |that |to |about )\S+ )+went (?:fine|well|ok|okay|great|badly) $/;

/** Whether a word can be a verb that no list knows, such as "regrout". */
export function mayBeVerb(plain: string): boolean {
  if (!/^[a-z][a-z-]{2,}$/.test(plain) || /(?:ing|ly|[^s]s|tion|ment|ness)$/.test(plain)) return false;
  return !isStatementVerb(plain) && !looksLikeTime(plain) && !FUNCTION_WORDS.some((list) => list.has(plain));
}

/** Whether the words from `subject` go on to say something about it, as in "order 4432 arrived". */
export function hasPredicate(words: Word[], subject: number): boolean {
  for (let at = subject + 1; at < words.length; at++) {
    const plain = plainAt(words, at);
    const before = plainAt(words, at - 1);
    const next = plainAt(words, at + 1);
    if (
      SUBORDINATORS.has(plain) ||
      SUBJECT_PRONOUNS.has(plain) ||
      STATEMENT_TAKERS.has(before) ||
      /^(?:and|about|,)$/.test(plain)
    )
      return false;
    if (plain === "going" && next === "to") return true;
    if (plain === "to" && verbClassOf(next)) return false;
    // Past an object, what follows a preposition describes something else: "update file with details given".
    if (
      PREPOSITIONS.has(plain) &&
      at > subject + 1 &&
      !/\d/.test(before) &&
      !PREPOSITIONS.has(plainAt(words, subject + 1)) &&
      !STATES.has(plain)
    )
      return false;
    if (words[at]?.named || DETERMINERS.has(before) || PREPOSITIONS.has(before)) continue;
    if (STATEMENT_VERBS.has(plain) && !(/^(?:will|costs|works)$/.test(plain) && (!next || PREPOSITIONS.has(next))))
      return true;
    const endsThere =
      !next ||
      /^[\d£$€]/.test(next) ||
      [PREPOSITIONS, PARTICLES, DETERMINERS, STATES, ADVERBS, OBJECT_PRONOUNS, CONNECTORS].some((list) =>
        list.has(next),
      ) ||
      looksLikeTime(next) ||
      /^(?:well|twice|badly)$/.test(next);
    if (isPastForm(plain) && endsThere && !/^(?:needed|required|requested|discussed|promised)$/.test(plain))
      return true;
    if (
      STATES.has(plain) &&
      (at - subject <= 2 || /^(?:days|weeks|months)$/.test(before)) &&
      endsThere &&
      !/^(?:now|all|only)$/.test(plain)
    )
      return true;
    if (plain === "too" || (plain === "not" && (at === subject + 1 || PARTICLES.has(before))))
      return next !== "" && !looksLikeTime(next);
  }
  return false;
}

function readsAsCommand({ words, lead, timed, mentionsPast, carry }: Phrase): boolean {
  const verb = plainAt(words, lead);
  const next = plainAt(words, lead + 1);
  const verbClass = verbClassOf(verb);
  const hasObject = DETERMINERS.has(next) || OBJECT_PRONOUNS.has(next);
  if (carry === "their promise" && verbClass && /^(?:me|us)$/.test(next)) return true;
  if (/^(?:call|ring|phone) (?:right|straight) back /.test(lineOf(words, lead, lead + 3))) return true;
  if (carry === "statement" || (IDIOM.test(lineOf(words, lead, lead + 5)) && !(timed && verb === "drop"))) return false;
  if (
    UNCHANGING_VERBS.has(verb) &&
    (mentionsPast ||
      (!timed && (carry === "past" || / (?:already|while|earlier|on hold|through) /.test(lineOf(words, lead)))))
  )
    return false;
  if (/^(?:(?:1|another) (?:more |last )?|last |final )(?:try|attempt) /.test(lineOf(words, lead, lead + 3)))
    return timed;
  if (verb === "have")
    return (
      /^have (?:another (?:go|try)|a (?:look|word|chat|go)) /.test(lineOf(words, lead, lead + 3)) ||
      ((OTHER_PEOPLE.has(next) || words[lead + 1]?.named === true) && verbClassOf(plainAt(words, lead + 2)) !== null)
    );
  if (!verbClass) {
    const isSureObject =
      /^(?:the|him|them|it|his|their|our|my)$/.test(next) || (timed && (hasObject || /^(?:up|out)$/.test(next)));
    return (
      isSureObject &&
      !(words[lead]?.named && ROLES.has(plainAt(words, lead + 2))) &&
      mayBeVerb(verb) &&
      !DELIVERABLES.has(verb) &&
      !hasPredicate(words, lead + 1) &&
      words.length > lead + (OBJECT_PRONOUNS.has(next) ? 1 : 2)
    );
  }
  if (verbClass !== "plain" && !hasObject && !timed && HOW_IT_WENT.test(lineOf(words, lead + 1))) return false;
  if (STATEMENT_VERBS.has(next) && !words[lead + 1]?.named) return false;
  if (isPastForm(next) && !/^(?:get|keep|make)$/.test(verb) && hasPredicate(words.slice(0, lead + 3), lead))
    return false;
  if (
    !hasObject &&
    !STATEMENT_TAKERS.has(verb) &&
    !SUBORDINATORS.has(next) &&
    /^(?:is|was|went|requested|needed|required|booked)$/.test(plainAt(words, lead + 2)) &&
    (PARTICLES.has(next) || !isPastForm(plainAt(words, lead + 2)))
  )
    return false;
  if (
    verb === "check" &&
    (/^(?:for [£$€]|no \d|from |\S+ed (?:$|\d|on |to |last|yesterday)|sent |came |in the mail)/.test(
      lineOf(words, lead + 1, lead + 4),
    ) ||
      (/^#?\d+$/.test(next) && hasPredicate(words, lead)))
  )
    return false;
  if (verbClass === "plain" || STATEMENT_TAKERS.has(verb))
    return next !== "" || timed || !/^(?:go|see|look|get|take|make|agree)$/.test(verb);
  if (hasObject && !/^(?:all|this|that)$/.test(next)) return !(verbClass === "rare" && hasPredicate(words, lead + 1));
  if (hasPredicate(words, lead) || (mentionsPast && !timed)) return false;
  if (NOUN_FOLLOWERS.has(next) && !(timed && /^(?:order|request|hire|source|download)$/.test(verb))) return false;
  if (next === "and" && !verbClassOf(plainAt(words, lead + 2))) return false;
  if (verbClass === "rare")
    return (
      (timed && next !== "" && !PREPOSITIONS.has(next) && !/^[\d£$€]/.test(next)) ||
      /^(?:up|out|as)$/.test(next) ||
      (words[lead + 1]?.named === true && !words[lead]?.named)
    );
  if (timed) return true;
  const rest = lineOf(words, lead + 1);
  if (
    /^(?:call|phone|email|text|message|query|visit|request|update) $/.test(`${verb} `) &&
    /^(?:with|about|off $|only|\d+ min)/.test(rest)
  )
    return false;
  return rest
    ? !/^[£$€#]?[\d.,]+k? (?:$|plus|and|inc|ex|per|for|a )/.test(rest) ||
        /^(?:call|ring|refund|transfer|charge|invoice)$/.test(verb)
    : /^(?:call|ring|invoice|reply|rebook|check)$/.test(verb);
}

/** A clause that opens with its verb: "send the quote". */
export function readCommand(phrase: Phrase): Intent | null {
  if (!readsAsCommand(phrase)) return null;
  const { words, lead, carry } = phrase;
  const isTheirs = carry === "their promise";
  const kind = isTheirs ? "followup" : kindAt(words, lead);
  const isNoun = DELIVERABLES.has(plainAt(words, lead)) && /^(?:for|$)/.test(plainAt(words, lead + 1));
  return {
    kind,
    owner: isTheirs ? "them" : "me",
    verb: lead,
    titleFrom: lead,
    titleLead: isTheirs ? "They will" : undefined,
    implied: isNoun,
  };
}
