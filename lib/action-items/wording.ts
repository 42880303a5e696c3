import { WEEKDAYS } from "./lexicon/calendar";
import { DETERMINERS } from "./lexicon/grammar";
import { WORDING } from "./lexicon/links";
import { DOUBTFUL_SHORTHAND, FOREIGN_WORDS, VARIANTS } from "./lexicon/spellings";
import { foldCharacters } from "./text/fold";
import { spellingOf } from "./text/spelling";
import { isPastForm, verbClassOf } from "./text/word-classes";
import { lineOf, plainAt, TICK, wordsOf, type Word } from "./text/words";
import { findTimePhrases, without } from "./time/phrases";
import { writeTitle } from "./title";

/** Another script, or enough common words of another language. */
export function isForeign(text: string): boolean {
  const words = wordsOf(text);
  const foreign = words.filter(({ plain }) => FOREIGN_WORDS.has(plain) || /^[\u0370-\u1fff\u3040-\ud7ff]/.test(plain));
  return foreign.length > 0 && foreign.length * 5 >= words.length;
}

/** Leaves addresses, names and everything else as typed. */
export function speltOut(text: string): string {
  return text.replace(/\S+/g, (token, at: number) => {
    const [, before, typed = "", after] = /^([("]?)(.*?)([,.:;!?)"]{0,3})$/.exec(token) ?? [];
    if (/^i(?:['’]\w+)?$/.test(typed)) return token.replace("i", "I");
    if (typed.toLowerCase().endsWith("nt") && VARIANTS.get(typed.toLowerCase())?.endsWith(" not"))
      return token.replace(/nt\b/i, "n't");
    if (/^pt$/i.test(typed) && /\d\S* $/.test(text.slice(Math.max(0, at - 9), at))) return token;
    const isDoubtful = DOUBTFUL_SHORTHAND.has(typed.toLowerCase());
    const spelling = /[a-z@]/i.test(typed) && !isDoubtful ? spellingOf(typed.toLowerCase()) : undefined;
    const isName = /^[A-Z][a-z]+$/.test(typed) && at > 0;
    return spelling?.spellOut && !isName ? `${before}${spelling.words.join(" ")}${after}` : token;
  });
}

const duePhrases = (words: Word[]) => findTimePhrases(words).filter(({ isTopic }) => !isTopic);

/** A model's title, without the words that say when it is due. */
export function withoutTime(title: string): string {
  const words = wordsOf(title);
  const times = duePhrases(words);
  if (times.length === 0) return title;
  return writeTitle(foldCharacters(title), without(words, times)) || title;
}

/** The words that say when a clause is due. Empty where it names two times, since one may correct the other. */
export function timeWordsOf(clause: string): string {
  const words = wordsOf(clause);
  const [phrase, ...others] = duePhrases(words);
  if (!phrase || others.length > 0) return "";
  const typed = clause.slice(words[phrase.from]?.start, words[phrase.to - 1]?.end);
  const inSentence =
    /^[A-Z][a-z]/.test(typed) && WORDING.timeOpeners.has(plainAt(words, phrase.from))
      ? typed.charAt(0).toLowerCase() + typed.slice(1)
      : typed;
  return speltOut(inSentence).replace(/\b[a-z]{3,9}\b/gi, fullWeekday);
}

function fullWeekday(typed: string): string {
  const meant = wordsOf(typed)[0]?.plain ?? "";
  const day = WEEKDAYS.find((name) => name.startsWith(meant));
  return day ? day.charAt(0).toUpperCase() + day.slice(1) : typed;
}

export const isVerb = (word: string) => verbClassOf(word.toLowerCase()) !== null;

/** The text in lower case, with shorthand opened up and spoken numbers as digits. */
export const plainTextOf = (text: string) => lineOf(wordsOf(text));

/** "Sent the revised quote" and "no quote needed" are closed, and "the revised quote" is not. */
export function isClosed(clause: string): boolean {
  return wordsOf(clause).some(
    ({ plain }, at, words) =>
      plain === TICK ||
      WORDING.refusals.has(plain) ||
      (isPastForm(plain) && !WORDING.stillOpen.has(plain) && !DETERMINERS.has(plainAt(words, at - 1))),
  );
}

/** Whether a clause leaves a job with the other party: "the photos are on her side". */
export const isTheirPart = (clause: string) => WORDING.theirPart.test(plainTextOf(clause));
