import { TIME } from "../lexicon/time-cues";
import { looksLikeTime } from "../text/word-classes";
import { countWords, lineOf, plainAt, type Word } from "../text/words";
import { CLOCK_RULES, ZONE_RULES } from "./clock-rules";
import { DAY_RULES } from "./day-rules";
import type { Mention, TimeRule } from "./types";

type CompiledRule = TimeRule & { expression: RegExp };

/** No time phrase is longer, and no rule sees more, so no text can make one slow. */
const LONGEST_PHRASE = 9;

const compile = (rules: TimeRule[]): CompiledRule[] =>
  rules.map((rule) => ({ ...rule, expression: new RegExp(`^(?:${rule.pattern}) `) }));

let compiled: Record<"time" | "clock" | "zone", CompiledRule[]> | undefined;

const mayOpenTime = (plain: string) => looksLikeTime(plain) || TIME.firstWords.has(plain) || /^\d/.test(plain);

/** No day rule can match "3pm", "3:30", or a number before a pause or another number, so none is tried. */
const isOnlyClock = (plain: string, next: string) => /^\d+(?:[ap]m |:\d\S* | (?:$|[,\d]))/.test(`${plain} ${next}`);

function mentionAt(words: Word[], from: number, rules: CompiledRule[], earlier: Mention[]): Mention | null {
  const line = lineOf(words, from, from + LONGEST_PHRASE);
  for (const { expression, read } of rules) {
    const match = expression.exec(line);
    if (!match) continue;
    const to = from + countWords(match[0]);
    const lastEnd = earlier[earlier.length - 1]?.to;
    const before = plainAt(words, from - 1);
    const when = read(match.slice(1), {
      words,
      from,
      to,
      before,
      after: plainAt(words, to),
      followsTime: lastEnd === from || (lastEnd === from - 1 && TIME.gaps.has(before)),
      clockSeen: earlier.some((mention) => mention.when.clock),
    });
    if (when) return { when, from, to };
  }
  return null;
}

/** Every time phrase in a clause, in order. */
export function findMentions(words: Word[]): Mention[] {
  compiled ??= {
    time: compile([...DAY_RULES, ...CLOCK_RULES]),
    clock: compile(CLOCK_RULES),
    zone: compile(ZONE_RULES),
  };
  const mentions: Mention[] = [];
  for (let at = 0; at < words.length;) {
    const plain = plainAt(words, at);
    const rules = isOnlyClock(plain, plainAt(words, at + 1)) ? compiled.clock : compiled.time;
    const mention =
      (mayOpenTime(plain) ? mentionAt(words, at, rules, mentions) : null) ??
      (mentions[mentions.length - 1]?.to === at ? mentionAt(words, at, compiled.zone, mentions) : null);
    if (mention) mentions.push(mention);
    at = mention?.to ?? at + 1;
  }
  return mentions;
}
