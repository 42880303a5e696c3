import { CONDITIONS, CONNECTORS, PREPOSITIONS, STATES, THEM } from "./grammar";
import { APPOINTMENTS, DELIVERABLES } from "./nouns";
import { ARRANGING_FORMS, CALL, PHONING, PHONING_FORMS } from "./verbs";
import { anyOf, holding, opening, wordSet } from "./word-list";

const DEFERRABLE = anyOf(
  wordSet(
    "send resend email text post mail forward sign pay confirm chase follow contact bother disturb try book order invoice submit charge cancel ship",
    PHONING,
  ),
);

/** Cues for what a clause does for its neighbours. */
export const LINK = {
  preambles: opening(`
    in the meantime, first of all, after that, by the way, as well, at some point, to do :, action (items?)? :
    1 more thing, note to self, if (so|not|needed), double =(check), wait to =(call|ring|phone|send|chase)
  `),
  withdrawal: opening(`
    ((actually|no|oh|ok|wait|[,]) )*(done|sorted|(already|now|all) done|did it|(scratch|cancel) that|never mind|nvm|forget (it|that)|no need|(not|no longer) needed|do not bother|✓) $
  `),
  report: opening(`
    (all|everything) (is|was)? (fine|well|good|ok|okay|clear) $, no (issues?|problems?|concerns?|changes?) $
    nothing (new|to report|needed) $, (resolved|answered|nfa) $, no (further)? action (needed|required)? $
  `),
  records: opening("catch up, check in, follow up (call|from), (call|chat) (about|to|with|from)"),
  /** Before "until" and a time, these only put an action off. */
  deferral: opening(`
    (do not|not|no need to) =${DEFERRABLE}, not(?= to ${DEFERRABLE} ), (no point|hold off) (in|on)? =(\\w+ing)
  `),
  reachable: holding("(back|free|available|returns|is in|^in) (on|from)? $"),
  awayUntil: holding("(away|off|out|closed|shut|leave|holiday|not( _){1,2}) until $"),
  fallsDue: holding("due (on|by)? $, due to _{1,3} $"),
  quotation: opening(`
    (i)? (advised|advice|suggested|recommended) (him|her|them|patient)? $
    _{0,2} (recording|robot|robocall|machine|scam|scammer|spam) _{0,2} (said|says|saying|told|telling|asked|asking)
  `),
  ownPlan: opening(`i, we, will, need to, must, he, she, they, block, report, book, order, email, text, ${CALL}`),
  /** A piece with one of these is more than an object for the verb before it. */
  notObjects: wordSet(
    "back off out home free closed shut open until leaving going working driving meets",
    STATES,
    CONDITIONS,
    ARRANGING_FORMS,
  ),
  notCalled: wordSet("lunch dinner delivery", APPOINTMENTS, DELIVERABLES),
  /** With a time, "leave it until" only says when. */
  waiting: opening(`(i|we)? (will)? ((give|leave) (it|${THEM})|wait|hold off) (until)? $`),
  conditions: opening(`${anyOf(CONDITIONS)}, as soon as, in case`),
  /** After these, a bare verb carries a statement on. */
  advice: holding("(told|advised|asked|showed) _{0,2} to"),
  governsVerbs: holding("(to|will|would|can|do not|might|usually|always) \\w+"),
  governsNone: holding("^(spoke|talk)\\w*, (went|gone|straight) to"),
  habit: opening("(they|we) !(are|have\\w*) \\w+"),
  /** After these, a missing subject may be the other party. */
  thinking: holding(`
    checking, thinking, talking, speaking, looking, discussing, deciding, mulling, sleeping on
    (needs|has) to, wants to (think|check|talk|discuss), says, said, reckons
  `),
  purpose: opening("ask (for|about|if|whether)"),
  sequel: opening("_ (back to)? (it|me|us), (send|post|email|drop|get|return) them"),
  moving: wordSet("head go come"),
  standIn: opening("(do|action) (it|this|that) $"),
  dayBefore: holding("(day|night|evening) before $"),
  looksBack: holding(`
    (then|that day|after that|at that time|(${CALL}|try|buzz|bell|shout|back|him|her) after)(?= $| (to|about|and|for) )
  `),
};

/** Cues for writing a title. */
export const TITLE = {
  looseEnds: wordSet(", : - please thanks or the ok too though urgent urgently", CONNECTORS, PREPOSITIONS),
  keptAtEnd: wordSet("in on off over through around before after"),
  reportedEnd: opening("[,-] (he|she|they) (said|says?|reckons?) $"),
  /** Titles that say no more than "Call back". */
  bareCall: opening(
    `(try|${CALL}|${anyOf(PHONING_FORMS)}) (after|back after|after that|afterwards|that day|at that time|me|me back)? $, (bother|disturb) ${THEM} $`,
  ),
};

/** Cues for retelling a note in a summary. */
export const WORDING = {
  leadingJoints: new RegExp(
    `^(?:${anyOf(wordSet("and but so then also plus anyway ok okay um uh er right yeah oh basically"))}\\b[\\s,]+)+`,
    "i",
  ),
  /** A piece that opens so leans on the action beside it, and says nothing alone. */
  dependent: opening(`
    if, once, when, unless, because, as, which, or, otherwise, to, about, with, for, (not)? (before|after|until)
  `),
  /** They lose their capital inside a sentence. */
  timeOpeners: wordSet("today tomorrow tonight next this by on at in after before"),
  theirPart: holding(`
    ^(he|she|they) (will|can|promised|offered|agreed to|(is|are) (on|going to)), (his|her|their) (side|end|job)
  `),
  refusals: wordSet("no not never nothing cancelled canceled"),
  /** Past tenses that leave the thing itself still to be done. */
  stillOpen: wordSet("said asked agreed promised requested wanted needed decided offered mentioned suggested expected"),
};
