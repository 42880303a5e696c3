import { COMMAND } from "../lexicon/commands";
import { ADVERBS, DETERMINERS, NEGATIONS, SUBJECT_PRONOUNS, WRITER } from "../lexicon/grammar";
import { MARKERS, PROMISE } from "../lexicon/promises";
import { STATE_VERBS, SUPPLYING_VERBS } from "../lexicon/verbs";
import { isPastForm, mayBeVerb, verbClassOf } from "../text/word-classes";
import { countWords, isNamed, lineOf, plainAt } from "../text/words";
import { readArrangement } from "./arrangement";
import { isAssignment, namesJob } from "./assignment";
import { isWriters, mine, subjectBefore, theirs } from "./owner";
import type { Intent, Marked, Phrase } from "./types";

const FORCES = Object.keys(MARKERS) as Marked["force"][];

function isRealAction({ words, timed }: Phrase, verb: number, isTheirs: boolean): boolean {
  const plain = plainAt(words, verb);
  const next = plainAt(words, verb + 1);
  const line = lineOf(words, verb);
  if (PROMISE.empty.test(line) || (isTheirs && !timed && PROMISE.ifEver.test(line))) return false;
  if (plain === "be") return PROMISE.timedStates.test(line) && (timed || PROMISE.sureStates.test(line));
  if (STATE_VERBS.has(plain))
    return (!isTheirs && verbClassOf(plain) !== null) || (timed && plain === "know") || PROMISE.letKnow.test(line);
  if (plain === "have") return next !== "been" && !isPastForm(next) && (timed || COMMAND.haveAGo.test(line));
  return verbClassOf(plain) !== null || mayBeVerb(plain);
}

function readReminder(phrase: Phrase, { marker, afterMarker, verb }: Marked): Intent | null {
  const { words } = phrase;
  const plain = plainAt(words, verb);
  const mayBeThing =
    PROMISE.thingReminders.test(lineOf(words, marker, marker + 3)) &&
    !NEGATIONS.has(plain) &&
    !SUBJECT_PRONOUNS.has(plain);
  const followsTo = plainAt(words, afterMarker - 1) === "to";
  if ((mayBeThing && followsTo) || ((verbClassOf(plain) || followsTo) && isRealAction(phrase, verb, false)))
    return mine(words, verb);
  return mayBeThing && plain !== "that" ? { ...mine(words, verb), titleLead: "Remember" } : null;
}

/** Each kind of marker has its own ways of promising nothing. */
function binds(phrase: Phrase, marked: Marked, isWriter: boolean): boolean {
  const { words, timed } = phrase;
  const { force, verb, subject } = marked;
  const marker = plainAt(words, marked.marker);
  const plain = plainAt(words, verb);
  if (force === "assignment") return isAssignment(phrase, marked);
  if (force === "offer") return timed && (isWriter ? subject !== "" : SUPPLYING_VERBS.has(plain));
  if (force === "reported")
    return PROMISE.reporting.test(lineOf(words, 0, marked.marker)) || (isWriter && subject !== "" && timed);
  if (force === "future") {
    const isPlace =
      isNamed(words, verb) || PROMISE.destinations.has(plain) || (!verbClassOf(plain) && !words[verb + 1]);
    return !(marker === "going" && isPlace);
  }
  if (marker === "due" && !(timed && verbClassOf(plain) && !isPastForm(subject))) return false;
  // "Needs to be signed" is read as a hint.
  if (PROMISE.needing.has(marker) && plain === "be" && isPastForm(plainAt(words, verb + 1))) return false;
  if (isWriter || SUPPLYING_VERBS.has(plain)) return true;
  return timed && (!PROMISE.ownWishes.has(marker) || PROMISE.theirDuties.has(plain));
}

function readMarked(phrase: Phrase, marked: Marked): Intent | null {
  const { words, lead } = phrase;
  const { force, verb, subject } = marked;
  const plain = plainAt(words, verb);
  if (!plain || PROMISE.notSubjects.has(subject)) return null;
  if (force === "reminder") return readReminder(phrase, marked);
  if (force === "asked") return SUPPLYING_VERBS.has(plain) ? { ...theirs(phrase, verb, lead), implied: true } : null;
  const isWriter = isWriters(phrase, marked);
  if (!isRealAction(phrase, verb, !isWriter)) return null;
  if (force === "assignment" && namesJob(phrase, marked)) return { ...mine(words, verb), titleFrom: lead };
  if (!binds(phrase, marked, isWriter)) return null;
  if (isWriter) return mine(words, verb);
  return PROMISE.things.has(subject) && !PROMISE.whatThingsDo.has(plain)
    ? null
    : theirs(phrase, verb, marked.subjectAt);
}

function markedAt({ words, lead }: Phrase, marker: number): Marked | null {
  const plain = plainAt(words, marker);
  if (!PROMISE.markerWords.has(plain) || (plain === "will" && DETERMINERS.has(plainAt(words, marker - 1)))) return null;
  const line = lineOf(words, marker, marker + 6);
  const force = FORCES.find((name) => MARKERS[name].test(line));
  if (!force) return null;
  const afterMarker = marker + countWords(MARKERS[force].exec(line)?.[0]);
  let verb = afterMarker + Number(plainAt(words, afterMarker) === ":");
  while (ADVERBS.has(plainAt(words, verb))) verb++;
  verb += countWords(PROMISE.chained.exec(lineOf(words, verb, verb + 4))?.[0]);
  const subjectAt = subjectBefore(words, marker);
  return { force, marker, afterMarker, verb, subjectAt, subject: subjectAt < lead ? "" : plainAt(words, subjectAt) };
}

/** Something that the writer or the other party says will be done: "I'll ring", "need to send", "Jo to confirm". */
export function readCommitment(phrase: Phrase): Intent | null {
  const { words, lead, timed } = phrase;
  if (timed && WRITER.has(plainAt(words, lead)) && PROMISE.plannedInPresent.has(plainAt(words, lead + 1)))
    return mine(words, lead + 1);
  for (let at = lead; at < words.length; at++) {
    const plain = plainAt(words, at);
    if (PROMISE.doubts.has(plain) || (NEGATIONS.has(plain) && PROMISE.afterNegation.has(plainAt(words, at + 1))))
      return null;
    const marked = markedAt(phrase, at);
    const intent = readArrangement(phrase, at) ?? (marked && readMarked(phrase, marked));
    if (intent) return intent;
    if (marked && (marked.force !== "reminder" || plainAt(words, marked.afterMarker - 1) === "to"))
      at = marked.afterMarker - 1;
  }
  return null;
}
