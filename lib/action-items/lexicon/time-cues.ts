import { DOUBTFUL_MONTHS, DOUBTFUL_WEEKDAYS, PLACES, ZONES } from "./calendar";
import {
  ADVERBS,
  CONNECTORS,
  CORRECTIONS,
  DETERMINERS,
  OTHER_PEOPLE,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from "./grammar";
import { APPOINTMENTS } from "./nouns";
import { CALL_OR_RING, STATEMENT_VERBS } from "./verbs";
import { holding, opening, wordSet } from "./word-list";

const LIMITS = wordSet("by before after around until than");

/** Words that a time may follow with no preposition: "call back 3pm". */
const CALL_WORDS = wordSet("back again up try retry", CALL_OR_RING, OTHER_PEOPLE);

/** Cues for whether a number or a word is a time. */
export const TIME = {
  /** A quick test for where a time phrase may start, besides at a time word or a number. */
  firstWords: wordSet(
    `in within at on between from this next last end early mid middle late start beginning half quarter a an the close
    w/c wc th tu give couple few coming right straight as month-end`,
    LIMITS,
    DOUBTFUL_MONTHS,
  ),
  dayLeads: wordSet("on due for from next this", LIMITS),
  sureClockLeads: wordSet("at", LIMITS),
  clockLeads: wordSet("at about between from for approx", LIMITS),
  rangeLeads: wordSet("between back at"),
  partLeads: wordSet("by at before around until"),
  callWords: CALL_WORDS,
  offsetLeads: wordSet("chase recheck review recall", CALL_WORDS),
  dateLeads: wordSet("in chase appointment", CALL_WORDS, APPOINTMENTS),
  /** Any offset in a clause that opens with one of these is its due time: "chase Jo 2 wks". */
  offsetVerbs: wordSet("follow chase", CALL_OR_RING),
  /** A number after one of these is its label: "call flat 4 tomorrow". */
  numbered: wordSet(
    "flat unit room ward apt suite ext extension line option no number site plot bay branch store table",
  ),
  /** They may stand between two parts of one time. */
  gaps: wordSet(", - about say approx"),
  dayAfterClock: wordSet("tomorrow tonight this sharp", DOUBTFUL_WEEKDAYS),
  partAfterClock: opening("in the (morning|afternoon|evening)"),
  sureClock: holding("(back|again|\\S*day|tomorrow|tonight) (at|by|after|before|around) $"),
  /** A number before one of these counts something. */
  units: wordSet("per of each a an day days week weeks month months hour hours minutes year"),
  /** A number before one of these counts nothing. */
  afterLoneNumber: wordSet(
    ", : - or ish next not latest instead ok thanks local new either",
    ...[PREPOSITIONS, CONNECTORS, SUBORDINATORS, SUBJECT_PRONOUNS, ADVERBS, CORRECTIONS, DETERMINERS],
    ...[STATEMENT_VERBS, CALL_OR_RING, ZONES.keys(), PLACES.keys()],
  ),
  /** A clause that opens with one of these sets no price. */
  notPricing: wordSet("send email get", CALL_OR_RING),
  beforeSize: wordSet("of x size"),
  afterFraction: wordSet("inch in mm pipe hour day tank ply"),
  monthsLikeNames: wordSet("may march april june august", DOUBTFUL_MONTHS),
  partsLikeWords: wordSet("am pm lunch breakfast night cop cob"),
  partsLikeDescribers: wordSet("morning afternoon evening"),
  /** Before "time", these name the writer's zone, and these none. */
  ownZone: wordSet("my our local"),
  notZones: wordSet("this that next on in any the no about good best for if with"),
};

/** Cues for joining time phrases, and for picking the one that is due. */
export const DUE = {
  leadIn: holding(`
    ((no later than|not before|not until|on or before|some ?time|any ?time|due|by|on|at|before|after|around|approx|until|between|for|over(?= (the )?$)|early|late|just|ideally|maybe|say|w/?c|week of|at about|the) )+$
  `),
  trailer: opening("sharp, at the latest, latest, or so, ish, on the dot, onwards, instead"),
  bridges: wordSet(", - at on by around about before after between from the of say early just sometime anytime"),
  correction: holding("(no|wait|actually|sorry|mean|it|that|rather|correction|to) ([,])? (at|on|by)? $"),
  ruledOut: opening("not (on|at)? $"),
  deadline: holding("by, before, than"),
  /** A time after one of these is what the action is about. */
  topicLeads: wordSet("since of not every last dated was"),
  rescheduling: wordSet("move push change reschedule rebook switch shift extend bring postpone moved"),
  /** "Ring her Friday" is due Friday, where "the Friday slot" is not. */
  alsoPronouns: wordSet("her this that all both"),
  statementVerbs: wordSet("is are was were has had because starts expires ends opens closes leaves arrives sent since"),
  conditions: wordSet("when once after if how where whether"),
  purposes: wordSet("to if about and"),
  eveningHours: holding("(after|until) [789]"),
};
