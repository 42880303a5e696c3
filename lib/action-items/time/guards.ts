import { PLACES, ZONES } from "../lexicon/calendar";
import {
  ADVERBS,
  CONNECTORS,
  CORRECTIONS,
  DETERMINERS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from "../lexicon/grammar";
import { PRICE_WORDS, STREETS } from "../lexicon/nouns";
import { STATEMENT_VERBS } from "../lexicon/verbs";
import { lineOf, looksLikeTime, plainAt, verbClassOf } from "../text/word-classes";
import type { Surroundings } from "./types";

const WORD_LISTS = [
  PREPOSITIONS,
  CONNECTORS,
  SUBORDINATORS,
  SUBJECT_PRONOUNS,
  ADVERBS,
  CORRECTIONS,
  DETERMINERS,
  ZONES,
  PLACES,
];

/** A number is a time only if it counts nothing: "at 4 about the roof", but not "at 4 Elm Road" or "at 4 per metre". */
export function standsAlone({ words, from, to, after }: Surroundings): boolean {
  if (!PREPOSITIONS.has(after) && words.slice(to, to + 3).some((word) => STREETS.has(word.plain))) return false;
  if (/^(?:per|of|each|a|an|days?|weeks?|months?|hours?|minutes|year)$/.test(after)) return false;
  const isAfterCall = /(?:back|again|day|tomorrow|tonight) (?:at|by|after|before|around) $/.test(
    lineOf(words, from - 2, from),
  );
  if (isAfterCall && !/^\d|[^s]s$/.test(after)) return true;
  if (verbClassOf(after) === "plain" || STATEMENT_VERBS.has(after) || /^(?:call|ring|either|\w{3,}ly)$/.test(after))
    return true;
  return (
    /^(?:|[,:-]|or|ish|next|not|latest|instead|ok|thanks|local|new)$/.test(after) ||
    (looksLikeTime(after) && !/^\d+$/.test(after)) ||
    WORD_LISTS.some((list) => list.has(after))
  );
}

export function followsTimePreposition({ before }: Surroundings): boolean {
  return /^(?:on|by|before|until|after|due|for|than|from|next|this|around)$/.test(before);
}

/** "Reduce the price by 10" and "counter at 450" name no time. */
export function concernsPrice({ words, from, followsTime }: Surroundings): boolean {
  if (followsTime || /^(?:send|email|call|ring|get)$/.test(plainAt(words, 0))) return false;
  return words
    .slice(Math.max(0, from - 4), from)
    .some((word) => PRICE_WORDS.has(word.plain) && !(word.plain === "quote" && plainAt(words, from) !== "at"));
}
