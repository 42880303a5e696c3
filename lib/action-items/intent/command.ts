import { COMMAND } from "../lexicon/commands";
import { CUT } from "../lexicon/cuts";
import {
  DETERMINERS,
  OBJECT_PRONOUNS,
  OTHER_PEOPLE,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
  WRITER_AS_OBJECT,
} from "../lexicon/grammar";
import { DELIVERABLES, NOUN_FOLLOWERS, ROLES } from "../lexicon/nouns";
import { ARRANGEMENT } from "../lexicon/promises";
import { STATEMENT_TAKERS, STATEMENT_VERBS, UNCHANGING_VERBS } from "../lexicon/verbs";
import { isPastForm, mayBeVerb, verbClassOf } from "../text/word-classes";
import { isNamed, lineOf, plainAt } from "../text/words";
import { mine, THEIRS } from "./owner";
import { hasPredicate } from "./predicate";
import type { Intent, Phrase } from "./types";

const isObject = (plain: string) => DETERMINERS.has(plain) || OBJECT_PRONOUNS.has(plain);

/** "Regrout the shower": no list has the verb, so its object must be plain to see. */
function unknownVerbCommands({ words, lead, timed }: Phrase, verb: string, next: string): boolean {
  const hasObject = COMMAND.sureObjects.has(next) || (timed && (isObject(next) || next === "up" || next === "out"));
  if (!hasObject || !mayBeVerb(verb) || DELIVERABLES.has(verb)) return false;
  if (isNamed(words, lead) && ROLES.has(plainAt(words, lead + 2))) return false;
  return words.length > lead + (OBJECT_PRONOUNS.has(next) ? 1 : 2) && !hasPredicate(words, lead + 1);
}

/** Signs that a known verb is a noun here: "order is late", "check for $50". */
function isNoun({ words, lead, timed }: Phrase, verb: string, next: string): boolean {
  const line = lineOf(words, lead, lead + 7);
  if (COMMAND.compounds.test(line) || (DELIVERABLES.has(verb) && ARRANGEMENT.arriving.has(next))) return true;
  const takesOutcome = isObject(next) || STATEMENT_TAKERS.has(verb) || COMMAND.takePastForm.has(verb);
  if (!timed && !takesOutcome && COMMAND.outcome.test(line) && !CUT.sureCommands.test(line)) return true;
  if (STATEMENT_VERBS.has(next) && !isNamed(words, lead + 1)) return true;
  if (isPastForm(next) && !COMMAND.takePastForm.has(verb) && hasPredicate(words.slice(0, lead + 3), lead)) return true;
  if (verb === "check")
    return (
      COMMAND.afterCheque.test(lineOf(words, lead + 1, lead + 4)) || (/^#?\d+$/.test(next) && hasPredicate(words, lead))
    );
  if (isObject(next) || STATEMENT_TAKERS.has(verb) || SUBORDINATORS.has(next)) return false;
  const third = plainAt(words, lead + 2);
  return COMMAND.verbsOfNoun.has(third) && (PARTICLES.has(next) || !isPastForm(third));
}

/** A verb that is a noun too needs an object, a time, or nothing said about it. */
function doubtfulVerbCommands({ words, lead, timed, mentionsPast }: Phrase, verb: string, next: string): boolean {
  const isRare = verbClassOf(verb) === "rare";
  if (isObject(next) && !COMMAND.weakObjects.has(next)) return !(isRare && hasPredicate(words, lead + 1));
  if (hasPredicate(words, lead) || (mentionsPast && !timed)) return false;
  if (NOUN_FOLLOWERS.has(next) && !(timed && COMMAND.fetching.has(verb))) return false;
  if (next === "and" && !verbClassOf(plainAt(words, lead + 2))) return false;
  if (isRare) {
    const hasTimedObject = timed && next !== "" && !PREPOSITIONS.has(next) && !/^[\d£$€]/.test(next);
    return hasTimedObject || COMMAND.verbEndings.has(next) || (isNamed(words, lead + 1) && !isNamed(words, lead));
  }
  if (timed) return true;
  if (!next) return COMMAND.completeAlone.has(verb) || plainAt(words, lead - 1) === "please";
  const rest = lineOf(words, lead + 1);
  if ((COMMAND.contactNouns.has(verb) ? COMMAND.afterContactNoun : COMMAND.labelledNumber).test(rest)) return false;
  return COMMAND.takeAmount.has(verb) || !COMMAND.bareAmount.test(rest);
}

/** "Put him through" and "set it up earlier" have happened. */
function isUnchangedPast({ words, lead, timed, mentionsPast, carry }: Phrase): boolean {
  return mentionsPast || (!timed && (carry === "past" || COMMAND.pastSigns.test(lineOf(words, lead))));
}

function readsAsCommand(phrase: Phrase): boolean {
  const { words, lead, timed, carry } = phrase;
  const verb = plainAt(words, lead);
  const next = plainAt(words, lead + 1);
  const verbClass = verbClassOf(verb);
  const line = lineOf(words, lead, lead + 5);
  if (carry === "their promise" && verbClass && WRITER_AS_OBJECT.has(next)) return true;
  if (COMMAND.sure.test(line)) return true;
  if (carry === "statement" || (COMMAND.idioms.test(line) && !(timed && verb === "drop"))) return false;
  if (UNCHANGING_VERBS.has(verb) && isUnchangedPast(phrase)) return false;
  if (COMMAND.anotherTry.test(line)) return timed;
  if (verb === "have") {
    const isPerson = OTHER_PEOPLE.has(next) || isNamed(words, lead + 1);
    return COMMAND.haveAGo.test(line) || (isPerson && verbClassOf(plainAt(words, lead + 2)) !== null);
  }
  if (!verbClass) return unknownVerbCommands(phrase, verb, next);
  if (verbClass !== "plain" && !isObject(next) && !timed && COMMAND.howItWent.test(lineOf(words, lead + 1)))
    return false;
  if (isNoun(phrase, verb, next)) return false;
  if (verbClass === "plain" || STATEMENT_TAKERS.has(verb)) return next !== "" || timed || !COMMAND.emptyAlone.has(verb);
  return doubtfulVerbCommands(phrase, verb, next);
}

/** A clause that opens with its verb: "send the quote". */
export function readCommand(phrase: Phrase): Intent | null {
  if (!readsAsCommand(phrase)) return null;
  const { words, lead, carry } = phrase;
  const implied = DELIVERABLES.has(plainAt(words, lead)) && /^(?:for|$)/.test(plainAt(words, lead + 1));
  const intent = { ...mine(words, lead), implied };
  return carry === "their promise" ? { ...intent, ...THEIRS, titleLead: "They will" } : intent;
}
