// Times the action-item extractor. `npm run extract:speed` runs it with no JIT, as on Hermes.
import { readdirSync, readFileSync } from "node:fs";
import { findActionItems, forgetCachedClauses } from "../lib/action-items/engine";

const FOLDER = "tests/fixtures/notes";
const LONGEST_NOTE = 5000;
const context = { writtenAt: () => new Date("2027-01-06T10:12Z"), locale: "en-GB" };

const notes: string[] = readdirSync(FOLDER)
  .flatMap((name) => readFileSync(`${FOLDER}/${name}`, "utf8").trim().split("\n"))
  .map((line) => JSON.parse(line).text);

/** Numbered, so that no clause is served from the cache. */
function filled(part: (count: number) => string): string {
  let text = "";
  for (let count = 1; text.length < LONGEST_NOTE; count++) text += part(count);
  return text.slice(0, LONGEST_NOTE);
}

const HOSTILE: ((count: number) => string)[] = [
  ...["1 day ", "a", "1", " ", ".", "a.", "1/", "1-", "w/", "cb ", "will ", "to ", "and ", "at ", "ok ", "😀", "&"].map(
    (part) => () => part,
  ),
  (count) => `${(count * count) % 23} ${count % 7} `,
  (count) => `${count},`,
  (count) => `a ${count % 97} `,
  (count) => `@${count % 23}:${10 + (count % 49)} `,
  (count) => `cb ${1 + (count % 28)}/${1 + (count % 11)}\n`,
  (count) => `cb ${1 + (count % 28)}/${1 + (count % 11)} 3pm ET\n`,
  (count) => `cb ${count},3pm,no,4,mon,no,5,tue,`,
  (count) => (count % 45 === 1 ? `cb ${count} at 3,` : `no ${count % 9},`),
  (count) => `send ${count} and `,
  (count) => `he will ${count} need to `,
  (count) => `needs ${count} wants `,
];

/** The least of a few runs, since other work on the machine only ever adds time. */
function milliseconds(prepare: () => void, text: string): number {
  const runs = [1, 2, 3, 4, 5].map(() => {
    forgetCachedClauses();
    prepare();
    const start = performance.now();
    findActionItems(text, context);
    return performance.now() - start;
  });
  return Math.min(...runs);
}

const fresh = (text: string) => milliseconds(() => {}, text);

function keystroke(text: string): number {
  const middle = text.indexOf(" ", LONGEST_NOTE / 2);
  return milliseconds(() => findActionItems(text, context), `${text.slice(0, middle)}x${text.slice(middle)}`);
}

const firstStart = performance.now();
findActionItems("send the quote by 3 March and cb tmrw 3pm", context);
const first = performance.now() - firstStart;
const usual = notes.map(fresh).sort((a, b) => a - b);
const long = notes.join(". ").slice(0, LONGEST_NOTE);
const dictated = notes
  .join(" ")
  .replace(/[^a-z0-9' ]/gi, "")
  .slice(0, LONGEST_NOTE);

console.table({
  "first note after launch": first.toFixed(1),
  "usual note, median": usual[Math.floor(usual.length / 2)]?.toFixed(2),
  "usual note, 99th percentile": usual[Math.floor(usual.length * 0.99)]?.toFixed(2),
  "keystroke in 5,000 characters": keystroke(long).toFixed(1),
  "keystroke in 5,000 with no punctuation": keystroke(dictated).toFixed(1),
  "5,000 characters pasted": Math.max(fresh(long), fresh(dictated)).toFixed(1),
  "worst hostile 5,000 characters": Math.max(...HOSTILE.map((part) => fresh(filled(part)))).toFixed(1),
});
if (process.env.V)
  for (const part of HOSTILE) console.log(fresh(filled(part)).toFixed(0), JSON.stringify(filled(part).slice(0, 30)));
