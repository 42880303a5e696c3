import type { ItemTrace } from "@/drizzle/schema";
import { foldText } from "@/lib/text/fold";
import { wordsIn } from "@/lib/text/words";

const SMALL_WORDS = /^(?:the|and|for|her|him|his|them|their|our|with|about|from|over|back|new|out|that|this)$/;
/** The share of letter pairs that two titles have in common when one is a misspelling of the other. */
const SAME_SPELLING = 0.65;
const CALLS_SOMEONE_ELSE =
  /^(?:call|ring|phone) (?:(?:the|my|our) (?!client|customer|candidate|patient|tenant|mobile|landline|number)|supplier|bank|insurer|insurance|council|accountant|solicitor|warehouse|head office)/i;

/** "Ring the supplier" is a call to make, but not the one that a time chip sets. */
export const callsThemBack = ({ kind, title }: Pick<ItemTrace, "kind" | "title">) =>
  kind === "callback" && !CALLS_SOMEONE_ELSE.test(title);

const wordsOf = (title: string) =>
  wordsIn(foldText(title)).filter(
    (word, index) => index === 0 || /\d/.test(word) || (word.length > 2 && !SMALL_WORDS.test(word)),
  );

/** The verb is left out, since "send the quote" and "send the invoice" are two jobs. */
function sharesObject(one: string, other: string): boolean {
  const stems = (title: string) =>
    wordsOf(title)
      .slice(1)
      .map((word) => word.slice(0, 5));
  const known = new Set(stems(one));
  return stems(other).some((stem) => known.has(stem));
}

function isSpeltAlike(one: string, other: string): boolean {
  const [first, second] = [one, other].map((title) => {
    const line = wordsOf(title).join(" ");
    return new Set([...line].slice(1).map((char, index) => line[index] + char));
  }) as [Set<string>, Set<string>];
  const shared = [...first].filter((pair) => second.has(pair)).length;
  return (2 * shared) / (first.size + second.size) >= SAME_SPELLING;
}

/** From the surest sign that two are the same item to the weakest. */
const SIGNS: ((item: ItemTrace, known: ItemTrace) => boolean)[] = [
  (item, known) => item.source === known.source && item.key === known.key,
  (item, known) => item.source === known.source,
  (item, known) => item.key === known.key,
  (item, known) => callsThemBack(item) && callsThemBack(known),
  (item, known) => callsThemBack(item) === callsThemBack(known) && isSpeltAlike(item.title, known.title),
  (item, known) => callsThemBack(item) === callsThemBack(known) && sharesObject(item.title, known.title),
  (item, known) => item.kind === known.kind && item.dueAt !== null && item.dueAt === known.dueAt,
];

/** For each item, the record that was made from it, however its words have changed since. None is given twice. */
export function pairUp<Known>(items: ItemTrace[], records: Known[], traceOf: (record: Known) => ItemTrace) {
  const pairs: (Known | undefined)[] = items.map(() => undefined);
  const unpaired = records.map((record) => ({ record, trace: traceOf(record) }));
  for (const sign of SIGNS) {
    items.forEach((item, index) => {
      const found = pairs[index] ? -1 : unpaired.findIndex(({ trace }) => sign(item, trace));
      if (found >= 0) pairs[index] = unpaired.splice(found, 1)[0]?.record;
    });
  }
  return pairs;
}
