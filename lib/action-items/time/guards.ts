import { PREPOSITIONS } from "../lexicon/grammar";
import { PRICE_WORDS, STREETS } from "../lexicon/nouns";
import { TIME } from "../lexicon/time-cues";
import { looksLikeTime, verbClassOf } from "../text/word-classes";
import { hasAny, lineOf, plainAt } from "../text/words";
import type { Surroundings } from "./types";

/** A number is a time only if it counts nothing: "at 4 about the roof", but not "at 4 Elm Road" or "at 4 per metre". */
export function standsAlone({ words, from, to, after }: Surroundings): boolean {
  if (TIME.units.has(after) || (!PREPOSITIONS.has(after) && hasAny(words.slice(to, to + 3), STREETS))) return false;
  if (!after || TIME.afterLoneNumber.has(after) || verbClassOf(after) === "plain" || /^\w{3,}ly$/.test(after))
    return true;
  if (looksLikeTime(after) && !/^\d+$/.test(after)) return true;
  return !/^\d|[^s]s$/.test(after) && TIME.sureClock.test(lineOf(words, from - 2, from));
}

/** Nothing after a date shows it to be a count or a name. */
export const endsDate = (around: Surroundings) => standsAlone(around) || looksLikeTime(around.after);

export const isLedLikeDate = ({ before, followsTime }: Surroundings) => followsTime || TIME.dayLeads.has(before);

/** "Reduce the price by 10" and "counter at 450" name no time. */
export function concernsPrice({ words, from, followsTime }: Surroundings): boolean {
  if (followsTime || TIME.notPricing.has(plainAt(words, 0))) return false;
  return words
    .slice(Math.max(0, from - 4), from)
    .some((word) => PRICE_WORDS.has(word.plain) && !(word.plain === "quote" && plainAt(words, from) !== "at"));
}
