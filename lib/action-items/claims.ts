import { MONTHS } from "./lexicon/calendar";
import { CLAIM, DAY_NAMES, SCALE_WORDS, SCALES } from "./lexicon/claims";
import { foldCharacters } from "./text/fold";
import { splitSentences } from "./text/sentences";
import { hasAny, lineOf, plainAt, wordsOf, type Word } from "./text/words";
import { clockAt } from "./time/clock-rules";
import { findMentions } from "./time/mentions";
import type { Clock } from "./time/types";
import { isForeign } from "./wording";

/** A number, day or time that a text names. */
export interface Claim {
  /** It and the word after it, such as "2 minutes". */
  words: string;
  /** Every way to read it. Two texts agree if they share one. */
  meanings: string[];
}

const FIGURE = /(\d+(?:,\d{3})*(?:[.:]\d+)?)(?:([ap])m?\b|([km])\b)?/g;

function clockMeanings({ hour, minute, certain }: Clock): string[] {
  const times = certain ? [hour] : [hour % 12, (hour % 12) + 12];
  return times.map((hours) => `clock ${(hours * 60 + minute) % 1440}`);
}

/** "15" may be a count or an hour, "4.5k" is 4500, and the "2" of "3/2" may be February. */
function figureMeanings([, typed = "", half, scale]: RegExpMatchArray, word: string, next: string): string[] {
  const value = Number(typed.replaceAll(",", ""));
  const [, hour, minute = 0] = /^([01]?\d|2[0-4])(?:[:.]?([0-5]\d))?$/.exec(typed) ?? [];
  const halfDay = /^([ap])m$/.exec(next)?.[1] ?? half;
  const clock = hour && clockAt(hour, Number(minute), halfDay)?.clock;
  const times = clock
    ? clockMeanings({ ...clock, certain: clock.certain && (Boolean(halfDay) || clock.hour !== 12) })
    : [];
  if (clock && (typed.includes(":") || (halfDay && word.endsWith("m")) || /^[ap]m$/.test(next))) return times;
  const scaled = value * Number(SCALES.get(scale ?? next) ?? 1);
  const inDate = /\d[/.-]\d/.test(word) ? [MONTHS[value - 1], 2000 + value] : [];
  return [...times, ...[value, scaled, typed, ...inDate].flatMap((meaning) => meaning?.toString() ?? [])];
}

/** The sum of a spoken number such as "2 thousand 5 hundred and 50", from any of its words. */
function spokenSum(words: Word[], at: number): number {
  const isPart = (index: number) => /^(?:\d+|and)$/.test(plainAt(words, index)) || SCALES.has(plainAt(words, index));
  let from = at;
  while (isPart(from - 1) && at - from < 6) from--;
  let [total, group] = [0, 0];
  for (let index = from; isPart(index) && index < at + 7; index++) {
    const scale = Number(SCALES.get(plainAt(words, index)) ?? 0);
    if (scale === 100) group = (group || 1) * scale;
    else if (scale) [total, group] = [total + (group || 1) * scale, 0];
    else group += Number(plainAt(words, index)) || 0;
  }
  return total + group;
}

function claimsOf(words: Word[], isCounted: (word: Word) => boolean): Claim[] {
  const mentions = findMentions(words);
  return words.flatMap((word, at) => {
    const { plain } = word;
    if (!isCounted(word)) return [];
    const line = lineOf(words, at, at + 2);
    const day = DAY_NAMES.get(plain.replace(/'?s$/, ""));
    if (day) return { words: line, meanings: [day] };
    const { clock, minutesAhead } = mentions.find(({ from, to }) => from <= at && at < to)?.when ?? {};
    const read = [...(clock ? clockMeanings(clock) : []), ...(minutesAhead ? [`${minutesAhead}`] : [])];
    if (clock && !/\d/.test(plain)) return /^(?:noon|midnight)$/.test(plain) ? { words: line, meanings: read } : [];
    if (hasAny(words.slice(Math.max(0, at - 2), at + 2), SCALE_WORDS)) read.push(`${spokenSum(words, at)}`);
    const figures = [...plain.matchAll(FIGURE)].map((figure) => figureMeanings(figure, plain, plainAt(words, at + 1)));
    return figures.map((meanings) => ({ words: line, meanings: [...meanings, ...read] }));
  });
}

/** What a sentence surely names. "The blue one", "a second opinion" and "she may" name nothing. */
export function claimsIn(sentence: string): Claim[] {
  const isSure = ({ plain, shown, start }: Word) =>
    !CLAIM.doubtful.has(shown.toLowerCase()) || (MONTHS.includes(plain) && /^[A-Z]/.test(shown) && start > 0);
  return claimsOf(wordsOf(sentence), isSure);
}

/** All that a note could be said to name, read generously. */
export function meaningsGivenBy(note: string): Set<string> {
  const sentences = sentencesOf(note).map(wordsOf);
  const line = lineOf(sentences.flat());
  const named = sentences.flatMap((words) => claimsOf(words, () => true)).flatMap(({ meanings }) => meanings);
  const implied = Object.entries(CLAIM.implied).flatMap(([meanings, cue]) =>
    cue.test(line) ? meanings.split(" ") : [],
  );
  // In "on 42k, wants 48" and "95-105k", the other figure is in thousands too.
  const thousands = /\d(?:k| k| grand| thousand) /.test(line)
    ? named.map((meaning) => `${Number(meaning) * 1000}`)
    : [];
  // The call was today, so only another day's name makes "today" doubtful. Another language's days are not known.
  const days = isForeign(note) ? DAY_NAMES.values() : named.some((meaning) => DAY_NAMES.has(meaning)) ? [] : ["today"];
  return new Set([...named, ...implied, ...thousands, ...days]);
}

/** A text cut at its full stops, with nothing left out. */
export function sentencesOf(text: string): string[] {
  const starts = splitSentences(foldCharacters(text))
    .map(({ start }) => start)
    .filter((start, at) => at > 0 && /[.!?\n。]["')\s]*$/.test(text.slice(Math.max(0, start - 4), start)));
  return [0, ...starts].map((start, at) => text.slice(start, starts[at]));
}
