import {
  CONNECTORS,
  DETERMINERS,
  HABITS,
  HELPING_VERBS,
  NEGATIONS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  THEM,
} from "./grammar";
import { NOUN_FOLLOWERS } from "./nouns";
import { CALL, STATEMENT_VERBS } from "./verbs";
import { opening, wordSet } from "./word-list";

/** Cues for telling a word from its lookalike. */
export const WORD = {
  /** "Will to send it" and "ask Will" are about a person. */
  namesLikeVerbs: wordSet("will chase"),
  afterName: wordSet("to will is was has said says from needs wants called rang"),
  beforeName: wordSet("to with for from ask call ring tell email text"),
  /** After an initial, these start a sentence and are no surname. */
  notSurnames: wordSet("he she they we the it need no not if also"),
  /** Typed hard against a time, as in "at3" and "mid-morning". */
  gluedToTime: wordSet("mid at by half"),
  offset: opening("\\d\\d? ?(d|days?|h|hrs?|hours?|w|wks?|weeks?|mins?|minutes|months?)"),
  beforeHour: wordSet("a an half the next per"),
  beforeEvening: wordSet("this tomorrow"),
};

/** Cues for where one thought ends and the next begins. */
export const CUT = {
  sureCommands: opening(`
    ${CALL} (back|right back|straight back|again|${THEM}), follow up, chase, send, resend, touch base, circle back
    check (in|back), try (again|later|in|at|after|tomorrow|\\w+day|${THEM}), (give|let) ${THEM}, make sure
  `),
  obligations: opening("(need|remember|got) to, remind me, do not, must, please, no need"),
  ownWill: opening(`will (${CALL}|try|send|email|text|chase|follow|check|get|let)`),
  /** The first words of `obligations` and `ownWill`. */
  opensOwnPlan: wordSet("need remember got remind do must please no will"),
  promiseAhead: opening("_{1,3} (will|going to|promised|said|says|needs|wants|(is|are) going to|is \\w+ing)"),
  newSubject: opening("(the|his|her|their|my|our) !(and) _ (!(and) _ |)(will|needs|(is|are) \\w+ing)"),
  nameAndWill: opening("_{1,2} (will|is going to)"),
  correction: opening("(make|change|scratch) (it|that) !(sure)"),
  /** "And" and "then" carry an action on. Other connectors only pause. */
  sequence: wordSet("and then"),
  /** A colon after one of these is no pause: "don't forget: stamps". */
  beforeColon: wordSet("about forget remember"),
  /** A verb after one of these belongs to it. */
  governors: wordSet(
    "more forget or who need needs want wants requested requests requesting promised expects expecting awaiting like said says",
    ...[DETERMINERS, PREPOSITIONS, HELPING_VERBS, NEGATIONS, SUBJECT_PRONOUNS, HABITS, CONNECTORS],
  ),
  /** As does one after these and a pronoun: "have him call". */
  governorsOfPronoun: wordSet("have had let help make return missed"),
  /** No command goes on with one of these. */
  notAfterCommand: wordSet("", NEGATIONS, SUBJECT_PRONOUNS, STATEMENT_VERBS, NOUN_FOLLOWERS),
  /** Determiners that open a time as often as an object: "this week". */
  weakDeterminers: wordSet("this that all every each"),
  afterCallAsNoun: wordSet("with about to for and out on"),
  usuallyVerbs: wordSet("email text book order phone check update pick drop post"),
  /** How a call that failed is noted. */
  failedCall: wordSet("voicemail answer reply message busy engaged"),
  /** A statement may follow their object: "tell her it is ready". */
  telling: wordSet("told tell remind let promised assure assured"),
};
