import { CONDITIONS, CONNECTORS, PREPOSITIONS, THEM } from "./grammar";
import { CALL } from "./verbs";
import { anyOf, holding, opening, wordSet } from "./word-list";

/** Cues for what a clause does for its neighbours. */
export const LINK = {
  preambles: opening(`
    in the meantime, first of all, after that, by the way, as well, at some point, to do :, action (items?)? :
    1 more thing, note to self, if (so|not|needed), double =(check)
  `),
  withdrawal: opening(`
    ((actually|no|oh|ok|wait|[,]) )*(done|sorted|(already|now|all) done|did it|(scratch|cancel) that|never mind|nvm|forget (it|that)|no need|(not|no longer) needed|do not bother|✓) $
  `),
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
    checking, thinking, talking, speaking, looking, discussing, (needs|has) to, wants to (think|check|talk|discuss)
    says, said, reckons
  `),
  purpose: opening("ask (for|about|if|whether)"),
  sequel: opening("_ (back to)? (it|me|us), (send|post|email|drop|get|return) them"),
  moving: wordSet("head go come"),
  standIn: opening("(do|action) (it|this|that) $"),
  looksBack: holding(`
    (then|that day|after that|at that time|(${CALL}|try|back|him|her) after)(?= $| (to|about|and|for) )
  `),
};

/** Cues for writing a title. */
export const TITLE = {
  looseEnds: wordSet(", : - please thanks or the ok too though urgent urgently", CONNECTORS, PREPOSITIONS),
  keptAtEnd: wordSet("in on off over through around before after"),
  reportedEnd: opening("[,-] (he|she|they) (said|says?|reckons?) $"),
  /** Titles that say no more than "Call back". */
  bareCall: opening(`(try|${CALL}) (after|after that|afterwards|that day|at that time|me|me back)? $`),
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
  refusals: wordSet("no not never nothing cancelled canceled"),
  /** Past tenses that leave the thing itself still to be done. */
  stillOpen: wordSet("said asked agreed promised requested wanted needed decided offered mentioned suggested expected"),
};
