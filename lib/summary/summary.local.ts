import { findActionItems } from "@/lib/action-items/engine";
import { Refusal } from "@/lib/failure";
import { STANDARD_TEMPLATES } from "@/lib/templates/types";
import { countOf } from "@/lib/text/count";

import { Unreachable, type SummaryReply, type SummaryRequest, type SummaryService } from "./types";

export const SUMMARY_MODES = ["working", "slow", "unreachable", "refusing"] as const;
export type SummaryMode = (typeof SUMMARY_MODES)[number];

const SLOW_MS = 5000;
const MOST_TAKEAWAYS = 4;
const LONGEST_LINE = 160;
const SENTENCE_END = /\n+|[;•]|(?<!\b(?:mr|mrs|ms|dr|st|no|approx|\p{L}))[.!?。]+(?:\s+|$)/iu;

function asLine(words: string): string {
  const letters = [...words.replace(/^[\s,.:*–-]+|[\s,.:–-]+$/g, "").replace(/\s+/g, " ")];
  const line =
    letters.length > LONGEST_LINE
      ? `${letters.slice(0, LONGEST_LINE).join("").replace(/ \S*$/, "")}…`
      : letters.join("");
  return line.charAt(0).toUpperCase() + line.slice(1);
}

const asSentence = (line: string) => (line.endsWith("…") ? line : `${line}.`);

function opening({ contactName, direction, durationSec }: SummaryRequest): string {
  const length = durationSec < 60 ? countOf(durationSec, "second") : countOf(Math.round(durationSec / 60), "minute");
  if (direction === "missed") return `You missed a call${contactName ? ` from ${contactName}` : ""}.`;
  if (direction === "rejected") return `You declined a call${contactName ? ` from ${contactName}` : ""}.`;
  const who = direction === "out" ? `You called ${contactName ?? "them"}` : `${contactName ?? "They"} called you`;
  return durationSec > 0 ? `${who} (${length}).` : `${who}${direction === "out" ? " and got no answer" : ""}.`;
}

function write(request: SummaryRequest): SummaryReply {
  const { noteText, templateKeys } = request;
  // Only the words of each item are used, so the time that they are read against does not matter.
  const items = findActionItems(noteText, { locale: "en", writtenAt: () => new Date(0) });
  const told = items.reduce((rest, { source }) => rest.replace(source, "\n"), noteText);
  const facts = told
    .split(SENTENCE_END)
    .map((words) => asLine(words.replace(/(?:^|[\s,]+)(?:and|but|so|then|also)[\s,]*$/i, "")))
    .filter((line) => /[\p{L}\p{N}]{2}/u.test(line));
  const nextSteps = STANDARD_TEMPLATES.filter(({ name }) => templateKeys.includes(name)).map(
    ({ nextStep }) => nextStep,
  );
  const actionItems = [...items.map(({ title }) => title), ...nextSteps];
  const outcome = [...templateKeys, ...facts.slice(0, 1)].map(asSentence);
  const next = actionItems[0] ? [`Next: ${asSentence(actionItems[0])}`] : [];
  const takeaways = facts.length > 1 ? facts.slice(1) : [...templateKeys, ...facts];
  return {
    summary: [opening(request), ...outcome, ...next].join(" "),
    takeaways: takeaways.slice(0, MOST_TAKEAWAYS),
    actionItems,
  };
}

/** Writes the same summary for the same note, with no model and no network. Only a simulated phone changes `mode`. */
export function createLocalSummaryService(mode: () => SummaryMode = () => "working"): SummaryService {
  return {
    async summarise(request) {
      if (mode() === "unreachable") throw new Unreachable("The summary service could not be reached.");
      if (mode() === "refusing") throw new Refusal("The summary service refused the request.");
      if (mode() === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      return write(request);
    },
  };
}
