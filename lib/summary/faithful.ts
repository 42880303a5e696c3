import { claimsIn, meaningsGivenBy, sentencesOf } from "@/lib/action-items/claims";

import type { SummaryReply, SummaryRequest } from "./types";

/** The call's length, as a summary might put it. */
function lengthsOf(seconds: number): RegExp {
  const minutes = [Math.floor(seconds / 60), Math.ceil(seconds / 60)].join("|");
  return new RegExp(`^(?:(?:${minutes}) min|(?:${seconds}|${seconds % 60}) sec)`);
}

/** Leaves out each sentence and takeaway that names a number, day or time that the model was not given. */
export function faithfulPart(reply: SummaryReply, request: SummaryRequest): SummaryReply {
  const { noteText, contactName, templateKeys, durationSec } = request;
  const given = meaningsGivenBy([noteText, contactName, ...templateKeys].join("\n"));
  const length = lengthsOf(durationSec);
  const isFaithful = (sentence: string) =>
    claimsIn(sentence).every(
      ({ words, meanings }) => length.test(words) || meanings.some((meaning) => given.has(meaning)),
    );
  return {
    ...reply,
    summary: sentencesOf(reply.summary).filter(isFaithful).join("").trim(),
    takeaways: reply.takeaways.filter(isFaithful),
  };
}
