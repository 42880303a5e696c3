import { readdirSync, readFileSync } from "node:fs";
import { extractRecord } from "@/scripts/extract-record";

const FOLDER = "tests/fixtures/notes";

export const NOTE_SETS = readdirSync(FOLDER).filter((name) => name.endsWith(".jsonl"));

export const linesOf = (set) => readFileSync(`${FOLDER}/${set}`, "utf8").trim().split("\n");

/** An item answers a label when its source holds that label's cue and no other. */
function pairUp(labels, items) {
  const cuesIn = (item) => labels.filter(({ cue }) => item.source.toLowerCase().includes(cue));
  return labels.map((label) => ({
    label,
    item: items.find((item) => cuesIn(item).length === 1 && cuesIn(item)[0] === label),
  }));
}

const sameSort = ({ label, item }) => item?.kind === label.kind && item?.owner === label.owner;
const sameDue = ({ label, item }) => item?.due === label.due;
const shareOf = (list, test) => list.filter(test).length / list.length;

export function scoreNotes(lines) {
  const notes = lines.map((line) => {
    const { text, items: labels } = JSON.parse(line);
    const { items } = extractRecord(line);
    return { text, labels, items, pairs: pairUp(labels, items) };
  });
  const pairs = notes.flatMap((note) => note.pairs);
  const found = pairs.filter(({ item }) => item);
  const dated = pairs.filter(({ label }) => label.due);
  const quiet = notes.filter(({ labels }) => labels.length === 0);
  return {
    f1: (2 * found.length) / (pairs.length + notes.flatMap((note) => note.items).length),
    dues: shareOf(dated, sameDue),
    kinds: shareOf(found, sameSort),
    invented: shareOf(quiet, ({ items }) => items.length > 0),
    misread: notes.filter(
      (note) =>
        note.items.length !== note.labels.length || !note.pairs.every((pair) => sameSort(pair) && sameDue(pair)),
    ),
  };
}
