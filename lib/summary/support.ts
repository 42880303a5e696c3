import type { Note, SupportedItem } from "@/drizzle/schema";
import { findActionItems, splitClauses } from "@/lib/action-items/engine";
import { isClosed, plainTextOf, withoutTime } from "@/lib/action-items/wording";
import { TITLE_LIMIT } from "@/lib/tasks/types";
import { foldText } from "@/lib/text/fold";
import { wordsIn } from "@/lib/text/words";

const FILLER = new Set(
  "a an the to of for on in at by with and or about from is are be will should need needs must i me my we our you your he him his she her they them their it this that please".split(
    " ",
  ),
);
const SEPARATORS = /,(?=\d{3})|\.00\b/g;
/** Enough of a word to know it through its endings. */
const STEM_LENGTH = 5;

function stemsOf(text: string): string[] {
  return wordsIn(foldText(text.replace(SEPARATORS, "")))
    .filter((word) => !FILLER.has(word))
    .map((word) => word.replace(/(?:ing|s)$/, "").slice(0, STEM_LENGTH));
}

const figuresOf = (text: string): string[] =>
  plainTextOf(text)
    .replace(SEPARATORS, "")
    .match(/\d+(?:\.\d+)?/g) ?? [];

/** Each clause and template, with its words. One that the phone reads as an action also has its title's, with shorthand spelt out. */
function groundsOf(note: Pick<Note, "text" | "templates" | "createdAt">) {
  const found = findActionItems(note.text, { locale: "en", writtenAt: () => note.createdAt });
  const clauses = splitClauses(note.text).flatMap(({ text, start }) => {
    const item = found.find((candidate) => candidate.start === start);
    if (!item && isClosed(text)) return [];
    return { source: text, stems: stemsOf(`${text} ${item?.title ?? ""}`), isAction: item !== undefined };
  });
  const templates = note.templates.map(({ name, nextStep }) => ({
    source: name,
    stems: stemsOf(`${name} ${nextStep}`),
    isAction: true,
  }));
  return [...clauses, ...templates];
}

/** Ties each of a model's items to the clause that holds most of its words and all of its figures, and drops one that has none. */
export function supportedItems(
  titles: string[],
  note: Pick<Note, "text" | "templates" | "createdAt">,
  contactName: string | null,
): SupportedItem[] {
  const grounds = groundsOf(note);
  const nameStems = stemsOf(contactName ?? "");
  return titles.flatMap((title) => {
    const figures = figuresOf(withoutTime(title));
    const stems = stemsOf(title).filter((stem) => !nameStems.includes(stem));
    const [best] = grounds
      .filter(({ source }) => figures.every((figure) => figuresOf(source).includes(figure)))
      .map((ground) => ({
        ...ground,
        share: stems.filter((stem) => ground.stems.includes(stem)).length / stems.length,
      }))
      // Half is too little for a plain statement: "likes the quote" does not support "Send the quote".
      .filter(({ share, isAction }) => (isAction ? share >= 0.5 : share > 0.5))
      .sort((a, b) => b.share - a.share);
    return best ? { title: [...title.replace(/[.\s]+$/, "")].slice(0, TITLE_LIMIT).join(""), source: best.source } : [];
  });
}
