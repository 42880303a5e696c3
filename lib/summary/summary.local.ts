import { findActionItems } from "@/lib/action-items/engine";
import { factsOf } from "@/lib/action-items/facts";
import type { ActionItem } from "@/lib/action-items/types";
import { isVerb, speltOut, timeWordsOf } from "@/lib/action-items/wording";
import { Refusal } from "@/lib/failure";
import { STANDARD_TEMPLATES } from "@/lib/templates/types";
import { countOf } from "@/lib/text/count";

import { Unreachable, type SummaryMode, type SummaryReply, type SummaryRequest, type SummaryService } from "./types";

const SLOW_MS = 5000;
const MOST_TAKEAWAYS = 5;
const MOST_STEPS = 2;
const NOT_STOPPED = /[^.!?…。！？]$/;

const asSentence = (line: string) => (NOT_STOPPED.test(line) ? `${line}.` : line);

function opening({ contactName, direction, durationSec }: SummaryRequest): string {
  const length = durationSec < 60 ? countOf(durationSec, "second") : countOf(Math.round(durationSec / 60), "minute");
  if (direction === "missed") return `You missed a call${contactName ? ` from ${contactName}` : ""}.`;
  if (direction === "rejected") return `You declined a call${contactName ? ` from ${contactName}` : ""}.`;
  const who = direction === "out" ? `You called ${contactName ?? "them"}` : `${contactName ?? "They"} called you`;
  return durationSec > 0 ? `${who} (${length}).` : `${who}${direction === "out" ? " and got no answer" : ""}.`;
}

type Step = Pick<ActionItem, "title" | "owner"> & Partial<Pick<ActionItem, "source" | "due">>;

/** A name keeps its capital, and the time is in the note's own words. */
function nextStep({ title, owner, source = "", due }: Step): string {
  const [first = ""] = title.split(" ");
  const isCommon = owner === "me" ? isVerb(first) : /^(?:He|She|They|The|His|Her|Their)\b/.test(title);
  const lower = first.toLowerCase();
  const words = isCommon || speltOut(source).split(" ").includes(lower) ? lower + title.slice(first.length) : title;
  const when = due ? timeWordsOf(source) : "";
  if (words.includes(when)) return words;
  // The time goes before a condition or a purpose, which it would otherwise seem to belong to.
  return words.replace(/ (?:if|once|when|unless|about|re) |$/, (rest) => ` ${when}${rest}`);
}

function nextSteps(items: Step[]): string[] {
  if (items.length === 0) return [];
  const named = items.slice(0, MOST_STEPS).map(nextStep);
  const more = items.length > MOST_STEPS ? [`and ${items.length - MOST_STEPS} more`] : [];
  return [`Next: ${[...named, ...more].join("; ")}`];
}

export function writeSummary(request: SummaryRequest): SummaryReply {
  const { noteText, templateKeys } = request;
  // Only the words of each item are used, so the time that they are read against does not matter.
  const written = findActionItems(noteText, { locale: "en", writtenAt: () => new Date(0) });
  const proposed = STANDARD_TEMPLATES.filter(({ name }) => templateKeys.includes(name)).map(({ nextStep }) => ({
    title: nextStep,
    owner: "me" as const,
  }));
  const items = [...written, ...proposed].filter(
    ({ title }, at, all) => all.findIndex((item) => item.title === title) === at,
  );
  const facts = factsOf(noteText, written).filter((fact) => !templateKeys.includes(fact));
  return {
    summary: [opening(request), ...templateKeys, ...facts.slice(0, 1), ...nextSteps(items)].map(asSentence).join(" "),
    takeaways: facts.slice(1, 1 + MOST_TAKEAWAYS),
    actionItems: items.map(({ title }) => title),
  };
}

/** Writes the same summary for the same note, with no model and no network. Only a simulated phone changes `mode`. */
export function createLocalSummaryService(mode: () => SummaryMode = () => "working"): SummaryService {
  return {
    async summarise(request) {
      if (mode() === "unreachable") throw new Unreachable("The summary service could not be reached.");
      if (mode() === "refusing") throw new Refusal("The summary service refused the request.");
      if (mode() === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
      return writeSummary(request);
    },
  };
}
