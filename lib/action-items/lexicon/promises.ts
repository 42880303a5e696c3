import { DETERMINERS, HABITS, NEGATIONS, SUBJECT_PRONOUNS } from "./grammar";
import { CALL_OR_RING, PHONING } from "./verbs";
import { holding, opening, wordSet } from "./word-list";

/** Words before a verb that make it something still to be done. The first kind that matches wins. */
export const MARKERS = {
  reminder: opening(`
    remind (me|myself) (to|i need to)?, (set a)? reminder to, (do not|must not|never) (let me)? forget (to)?
    remember to, note to self, (make|be) sure (to|i|we), let (me|us) !(know), (can|could) (i|we|you)
    (want|wants|need|needs|asked|asks|asking|like|told|expects) (for)? (me|us|someone) to, asked that (i|we)
    asked (if|whether) (i|we) (can|could|would), (says|said) to, (says|said) =(call|ring|phone|try)
    (next)? (step|steps|action) (is)? to, to do
  `),
  future: opening(`
    will, shall, going to, (promised|promises|agreed|offered) (him|her|them|me)? to
    (plan|plans|planning|intend|intends|aim|aims|aiming|about) to
  `),
  reported: opening("would"),
  duty: opening(`
    (need|needs|have|has|got|ought|meant|supposed|due|scheduled|booked|expected|want|hoping|hopes|expects) to
    must, should, had better
  `),
  offer: opening("can"),
  asked: opening("asked _{1,2}? to"),
  assignment: opening("to"),
};

/** Cues for whether a marked verb is a promise, and whose. */
export const PROMISE = {
  /** Every word of the markers, as a quick test for where one may start. */
  markerWords: new Set(Object.values(MARKERS).flatMap(({ source }) => source.match(/[a-z]+/g) ?? [])),
  /** They stand between a marker and its verb: "will try to ring". */
  chained: opening("(need|have|try|aim|be able|remember|make sure) to, (try|go ahead) and"),
  auxiliaries: wordSet("is are am have has do will"),
  /** Nothing after one of these is promised. */
  doubts: wordSet("if whether unless"),
  afterNegation: wordSet("need point reason longer going want have"),
  /** Nor is anything straight after one of these. */
  notSubjects: wordSet("was were had did who that which might may", NEGATIONS, HABITS),
  empty: opening(`
    (see|take) (how|what|it from), go (with|elsewhere|up|down), go ahead $, leave it, pass $, do $, not
    take (about|around|a few|a while|\\d\\S*|ages|time), do it (himself|herself|themselves), have (a think|to think|to wait)
    get (worse|better|cold|busy), be (travel|work|mov|stay|leav|us|go|driv|fly)\\w*ing, shop around, look elsewhere
    start (at|from) [£$€]_, work $, work (from|for|fine)
  `),
  ifEver: holding(`
    whenever, at some point
    (if|when|should) _{0,2} (ever|needs?|needed|anything|interested|ready|changes?|wants?|worse\\w*|required|necessary|problems?|issues?)
  `),
  /** States that are promises when they have a time, and those that are without. */
  timedStates: opening(`
    be (in touch|here|there|on site|onsite|round|over|(with|back to) (me|us)|ready|at|out to|sent|paid|done)
    be in $, be in (by|the post|the mail|our|my)
    be !(closed|charged|needed|retired|married|tied|finished with|interested|used) \\w+(ed|ing)
  `),
  sureStates: opening("be (in touch|(sen|email|post|call)\\w*)"),
  letKnow: holding("_ let (me|us) know"),
  reporting: holding("said, says, promised, told, agreed, confirmed"),
  /** "Remind me" and "don't forget" may name only a thing. */
  thingReminders: opening("remind\\w*, do not (forget|let)"),
  /** With a time, "I ring him Monday" is a plan. */
  plannedInPresent: wordSet("send email chase follow", PHONING),
  needing: wordSet("need needs must has have got"),
  /** After one of these, the other party promises only to supply something, or one of `theirDuties`. */
  ownWishes: wordSet("want need needs has have"),
  theirDuties: wordSet("check submit", CALL_OR_RING),
  destinations: wordSet("work bed school court market"),
  things: wordSet("it that this there"),
  whatThingsDo: wordSet("be arrive ship come go land"),
};

/** Cues for whose promise has no subject. */
export const OWNER = {
  noSubject: wordSet("said says and"),
  forWriter: opening("_{1,4} (me|us)"),
  theirs: opening(`
    _ _* (himself|herself|themselves), (pay|settle) $, (pay|settle) ([£$€]_|in full), revert, come back (with|to)
    be in touch, speak (to|with) (his|her|their)
  `),
  expected: opening("should (be|have|arrive|hear|know|land)"),
};

/** Cues for "Jo to confirm". */
export const ASSIGNMENT = {
  subjectWords: wordSet("me and are", SUBJECT_PRONOUNS, DETERMINERS),
  be: wordSet("is am are"),
  /** "Happy to wait" assigns nothing. */
  notAssignees: wordSet(`
    ready able unable free easy hard willing reluctant need how time calls nothing tends refuses no ok up chance reason
    asks hopes decides right permission consent happy keen buy
  `),
  /** "Quote to follow" is no job to do. */
  awaited: wordSet("follow come go"),
  completeAlone: wordSet("follow sign email", PHONING),
};

/** Cues for "she's sending it over". */
export const ARRANGEMENT = {
  notBefore: wordSet(`
    was were been not no keep keeps kept need needs want wants require requires for about of from by after before without
    stop always trouble problem problems like likes prefer prefers the a
  `),
  notAfter: wordSet("is was address list"),
  alsoNouns: wordSet("meeting fitting booking filing shipping signing wiring"),
  arriving: wordSet("coming arriving"),
};
