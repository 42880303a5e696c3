import { DOUBTFUL_MONTHS, OTHER_TIME_WORDS, WEEKDAYS } from "../lexicon/calendar";
import { WORD } from "../lexicon/cuts";
import { SUBJECT_PRONOUNS } from "../lexicon/grammar";
import {
  CONTRACTED_SUBJECTS,
  CONTRACTIONS,
  OFTEN_MISTYPED,
  SHORTHAND,
  SPOKEN_NUMBERS,
  SPOKEN_ORDINALS,
  SPOKEN_TENS,
  VARIANTS,
} from "../lexicon/spellings";
import { PLAIN_VERBS, TWO_WAY_VERBS } from "../lexicon/verbs";

export interface Spelling {
  /** The plain lower-case words that were meant. */
  words: string[];
  /** Whether a title shows those words in place of what was typed. */
  spellOut: boolean;
}

const SHORTEST_WITH_DROPPED_LETTER = 7;

export function ordinal(number: number): string {
  const teen = number > 10 && number < 14;
  return `${number}${(!teen && ["", "st", "nd", "rd"][number % 10]) || "th"}`;
}

function slipsOf(word: string): string[] {
  return [...word].flatMap((letter, at) => {
    if (at === 0) return [];
    const swapped = word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2);
    const dropped = word.slice(0, at) + word.slice(at + 1);
    const slips = word.length >= SHORTEST_WITH_DROPPED_LETTER ? [swapped, dropped] : [swapped];
    return slips.filter((slip) => slip !== word && slip !== "minute");
  });
}

function buildSpellings(): Map<string, Spelling> {
  const table = new Map<string, Spelling>();
  const add = (typed: string, meant: string, spellOut: boolean) =>
    table.set(typed, { words: meant.split(" "), spellOut });
  for (const word of OFTEN_MISTYPED) for (const slip of slipsOf(word)) add(slip, word, true);
  SHORTHAND.forEach((meant, typed) => add(typed, meant, true));
  VARIANTS.forEach((meant, typed) => add(typed, meant, false));
  SPOKEN_TENS.forEach((meant, typed) => add(typed, meant, false));
  SPOKEN_NUMBERS.forEach((typed, number) => add(typed, String(number), false));
  SPOKEN_ORDINALS.forEach((typed, number) => add(typed, ordinal(number), false));
  add("thirtieth", "30th", false);
  return table;
}

let spellings: Map<string, Spelling> | undefined;

function knownSpelling(typed: string): Spelling | undefined {
  return (spellings ??= buildSpellings()).get(typed);
}

export function spellingOf(typed: string): Spelling | undefined {
  const known = knownSpelling(typed);
  if (known || !typed.includes("'")) return known;
  const [, stem, ending] = /^(.+?)('ll|'d|'re|'ve|n't|'s)$/.exec(typed) ?? [];
  if (!stem || !ending) return undefined;
  if (ending === "'s") return CONTRACTED_SUBJECTS.has(stem) ? { words: [stem, "is"], spellOut: false } : undefined;
  // "DNA'd" and "cc'd" are past tenses.
  const isPast = ending === "'d" && !SUBJECT_PRONOUNS.has(stem) && stem !== "you" && stem !== "it";
  return { words: isPast ? [`${stem}ed`] : [stem, CONTRACTIONS.get(ending) ?? ""], spellOut: false };
}

/** Where to cut words that were typed as one, such as "tmrw3pm", "w/Jo", "Mon/Tue" and "mid-morning". */
export function gluedAt(typed: string): number {
  const head = /^(?:w\/(?=[a-z]{2})|[a-z]+(?=[\d@/:-])|[\d:]+[ap]m(?=[/-][a-z]))/.exec(typed)?.[0];
  if (!head || /@.*\.|:\/\//.test(typed)) return 0;
  const separator = typed.charAt(head.length);
  const isTime =
    OTHER_TIME_WORDS.has(head) ||
    WEEKDAYS.includes(head) ||
    (DOUBTFUL_MONTHS.includes(head) && /\d/.test(separator)) ||
    WORD.gluedToTime.has(head) ||
    /^\d/.test(head) ||
    (head === "in" && separator !== "-");
  const isVerb = separator !== "-" && (PLAIN_VERBS.has(head) || TWO_WAY_VERBS.has(head));
  const isShorthand = (head.length > 2 || head === "cb" || head === "w/") && knownSpelling(head) !== undefined;
  return separator === ":" || isVerb || isShorthand || isTime ? head.length : 0;
}
