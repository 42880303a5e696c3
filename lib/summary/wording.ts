import { WEEKDAYS } from "@/lib/action-items/lexicon/calendar";
import { FOREIGN_WORDS } from "@/lib/action-items/lexicon/spellings";
import { foldCharacters } from "@/lib/action-items/text/fold";
import { spellingOf } from "@/lib/action-items/text/spelling";
import { readWords, type Word } from "@/lib/action-items/text/words";
import { groupMentions } from "@/lib/action-items/time/choose";
import { findMentions } from "@/lib/action-items/time/mentions";
import { writeTitle } from "@/lib/action-items/title";

/** Shorthand that is as likely to be a name, a unit or a word of its own outside an action. */
const AMBIGUOUS = /^(?:n|w|cal|eve|aft|hr|cos|till?|n\/a|mos|nd|inv|docs|bc|fu|\w+-?(?:up|in)|call-?back)$/i;

export const wordsOf = (text: string) => readWords(foldCharacters(text));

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
    if (/^(?:do|does|did|is|was|has|have|could|would|ca|wo)nt$/i.test(typed)) return token.replace(/nt\b/i, "n't");
    if (/^pt$/i.test(typed) && /\d\S* $/.test(text.slice(Math.max(0, at - 9), at))) return token;
    const spelling = /[a-z@]/i.test(typed) && !AMBIGUOUS.test(typed) ? spellingOf(typed.toLowerCase()) : undefined;
    const isName = /^[A-Z][a-z]+$/.test(typed) && at > 0;
    return spelling?.spellOut && !isName ? `${before}${spelling.words.join(" ")}${after}` : token;
  });
}

const duePhrases = (words: Word[]) => groupMentions(words, findMentions(words)).filter(({ isTopic }) => !isTopic);

/** A model's title, without the words that say when it is due. */
export function withoutTime(title: string): string {
  const words = wordsOf(title);
  const times = duePhrases(words);
  if (times.length === 0) return title;
  const rest = words.filter((_, at) => !times.some(({ from, to }) => at >= from && at < to));
  return writeTitle(foldCharacters(title), rest) || title;
}

/** The words that say when a clause is due. Empty where it names two times, since one may correct the other. */
export function timeWordsOf(clause: string): string {
  const words = wordsOf(clause);
  const [phrase, ...others] = duePhrases(words);
  if (!phrase || others.length > 0) return "";
  const typed = clause.slice(words[phrase.from]?.start, words[phrase.to - 1]?.end);
  return speltOut(
    typed.replace(/^[A-Z](?=[a-z])/, (letter) =>
      /^(?:To|Next|This|By|On|At|In|After|Before)/.test(typed) ? letter.toLowerCase() : letter,
    ),
  ).replace(/\b[a-z]{3,9}\b/gi, fullWeekday);
}

function fullWeekday(typed: string): string {
  const meant = wordsOf(typed)[0]?.plain ?? "";
  const day = WEEKDAYS.find((name) => name.startsWith(meant));
  return day ? day.charAt(0).toUpperCase() + day.slice(1) : typed;
}
