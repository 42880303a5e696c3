import { NEGATIONS } from "../lexicon/grammar";
import { LINK } from "../lexicon/links";
import { countWords, lineOf, plainAt, type Word } from "../text/words";
import { saysWhen } from "../time/choose";
import { findTimePhrases } from "../time/phrases";

/** "Don't call until Monday" is read as "call Monday". A ban that names no end stays one, and gives null. */
export function withoutBan(words: Word[]): Word[] | null {
  const not = words.findIndex(({ plain }) => NEGATIONS.has(plain) || plain === "hold");
  const from = not - Number(plainAt(words, not - 1) === "do");
  const to = not < 0 ? from : from + countWords(LINK.deferral.exec(lineOf(words, from))?.[0]);
  const end =
    to > from && findTimePhrases(words).find((time) => time.from > not && !time.isTopic && saysWhen(time.when));
  if (!end) return null;
  const until = words.findIndex(({ plain }, at) => plain === "until" && at >= to && at <= end.from);
  if (until < 0 && !(end.when.day && plainAt(words, end.from) === "before")) return null;
  return words.flatMap((word, at) => {
    if (at >= from && at < to) return [];
    // "Until she is back Monday" becomes "once she is", and "won't" becomes "will".
    if (at === until && at < end.from) return { ...word, plain: "once", shown: "once" };
    return word.start === words[from]?.start ? { ...word, shown: word.plain } : word;
  });
}
