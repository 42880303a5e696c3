import { PREPOSITIONS, SUBJECT_PRONOUNS, WRITER } from "../lexicon/grammar";
import { HINT, VERBLESS } from "../lexicon/hints";
import { APPOINTMENTS, DELIVERABLES, MONEY } from "../lexicon/nouns";
import { CALL_OR_RING } from "../lexicon/verbs";
import { isStatementVerb } from "../text/word-classes";
import { countWords, hasAny, lineOf, plainAt } from "../text/words";
import { kindOfForms } from "./kind";
import { THEIRS } from "./owner";
import { hasPredicate } from "./predicate";
import type { Intent, Phrase } from "./types";

const TODO = { kind: "todo", owner: "me" } as const;

/** How many words of the line there are up to the end of the match. */
function wordsThrough(pattern: RegExp, line: string): number | null {
  const match = pattern.exec(line);
  return match && countWords(line.slice(0, match.index + match[0].length));
}

/** "Wants a call back", "callback requested", "best time to ring is 4". */
function readCallRequest({ words, lead, timed }: Phrase, line: string): Intent | null {
  const after = wordsThrough(HINT.wantsCall, line);
  if ((after === null && !HINT.callNoted.test(line)) || HINT.expectsOthersCall.test(line))
    return timed && HINT.goodTime.test(line)
      ? { kind: "callback", owner: "me", verb: words.length - 1, titleFrom: words.length, implied: true }
      : null;
  const verb = lead + (after ?? 0);
  const request = HINT.request.exec(lineOf(words, verb))?.[0] ?? "";
  const afterRequest = verb + countWords(request);
  const titleFrom = plainAt(words, afterRequest) === "from" ? words.length : afterRequest;
  return /follow|chas/.test(request)
    ? { kind: "followup", owner: "me", verb, titleFrom, titleLead: "Follow up" }
    : { kind: "callback", owner: "me", verb, titleFrom, titleLead: "Call back" };
}

/** "The skip needs booking", "I owe her a call", "waiting on the plans", "promised it by Friday". */
function readOwed({ words, lead, timed }: Phrase, line: string): Intent | null {
  const own = { ...TODO, verb: lead, titleFrom: lead };
  const awaited = { ...own, ...THEIRS };
  const last = words.length - 1;
  const isWriter = WRITER.has(plainAt(words, lead));
  if (HINT.needsDoing.test(line)) return { ...own, verb: last, kind: kindOfForms(line), implied: !timed };
  if (HINT.owing.test(line)) return { ...own, kind: hasAny(words, CALL_OR_RING) ? "callback" : "todo" };
  if (HINT.opensWaiting.test(line) && HINT.waiting.test(line)) return { ...awaited, implied: true };
  if (timed && !isWriter && HINT.saidToBeComing.test(line)) return { ...awaited, verb: last };
  if (!isPromise(line)) return null;
  if (isWriter) return own;
  if (line.includes(" owes ") && hasAny(words, DELIVERABLES)) return { ...awaited, implied: true };
  return timed ? { ...awaited, verb: words.findIndex(({ plain }) => /^(?:promise|owes)/.test(plain)) } : null;
}

const isPromise = (line: string) => HINT.promised.test(line) && !HINT.promisedThem.test(line);

/** "Wants a quote", "needs the drawings by Friday". */
function readWantedThing({ words, lead, hasDeadline }: Phrase, line: string): Intent | null {
  const after = wordsThrough(HINT.wantsThing, line);
  if (after === null || (` ${line}`.includes(" after ") && !HINT.isAfter.test(line))) return null;
  const at = lead + after;
  const thing = words.slice(at, at + 4);
  const end = thing.findIndex((word) => PREPOSITIONS.has(word.plain));
  const isDeliverable = hasAny(end < 0 ? thing : thing.slice(0, end), DELIVERABLES);
  if (!(isDeliverable || hasDeadline) || HINT.haggling.test(line)) return null;
  const isOwnNeed = HINT.ownNeed.test(line);
  const item = { ...TODO, verb: at, titleFrom: at, implied: true };
  if (isOwnNeed && HINT.fromThem.test(line)) return { ...item, ...THEIRS, verb: lead, titleLead: "Get" };
  if (HINT.wantedSent.test(line)) return { ...item, titleFrom: lead };
  if (!isDeliverable && !isOwnNeed) return { ...item, titleFrom: lead, faint: true };
  return { ...item, titleLead: isOwnNeed ? "Get" : "Send" };
}

/** "Quote to Jo by Friday", "site visit Tuesday 10am". */
function readVerbless({ words, lead, timed, hasDeadline, isDue, carry }: Phrase, line: string): Intent | null {
  const rest = words.slice(lead);
  const first = plainAt(words, lead);
  if (!timed || !first || VERBLESS.notFirst.has(first)) return null;
  const isDescribed = VERBLESS.describingForms.has(first) && hasAny(rest.slice(1, 3), DELIVERABLES);
  if ((isStatementVerb(first) && !isDescribed) || hasPredicate(words, lead) || hasAny(rest, SUBJECT_PRONOUNS))
    return null;
  const item = { ...TODO, verb: lead, titleFrom: lead, implied: true };
  if (VERBLESS.plannedCall.test(line)) return { ...item, kind: "callback" };
  if (VERBLESS.retry.test(line)) return { ...item, kind: "callback", titleLead: "Call" };
  const isDeliverable = hasAny(rest, DELIVERABLES);
  if (isDue) return isDeliverable && !hasAny(rest, MONEY) ? { ...item, faint: true } : null;
  const isTheirAnswer = carry === "their subject" && VERBLESS.answers.has(first);
  if (isTheirAnswer || (isDeliverable && VERBLESS.incoming.test(line))) return { ...item, ...THEIRS };
  if (isDeliverable && (hasDeadline || VERBLESS.outgoing.test(line))) return item;
  if (hasDeadline && rest.length <= 6 && !VERBLESS.whereabouts.test(line)) return item;
  const isAppointment = hasAny(rest.slice(0, 2), APPOINTMENTS) && !VERBLESS.notBeforeAppointment.has(first);
  return isAppointment ? { ...item, faint: true } : null;
}

/** An action that the note points to without a command or a "will". */
export function readImplied(phrase: Phrase): Intent | null {
  if (hasAny(phrase.words, HINT.ruledOut)) return null;
  const line = lineOf(phrase.words, phrase.lead);
  const stated = readCallRequest(phrase, line) ?? readOwed(phrase, line);
  return stated || isPromise(line) ? stated : (readWantedThing(phrase, line) ?? readVerbless(phrase, line));
}
