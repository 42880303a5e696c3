import { NEGATIONS, PREPOSITIONS, STATES, SUBJECT_PRONOUNS, THEM } from "./grammar";
import { CALL, PHONING_FORMS } from "./verbs";
import { holding, opening, wordSet } from "./word-list";

const WANTS = `(wants?|would like|needs?|(asked|asks|asking) for|requested|requests|requesting|expects|expecting|after|(owe|promised) ${THEM})`;
const CALLED = `(call|ring|${[...PHONING_FORMS].join("|")}|follow up|following up|chasing|to be called|to be rung|to be phoned|to be contacted)`;
const NOTED = "(requested|needed|required|wanted|due|set|booked|scheduled|arranged|agreed)";
const NEEDS_DOING =
  "(needs?|wants?|requires?) _{0,3} !(\\w*thing|pricing|funding|parking|training|building|morning|evening|ceiling|wedding) \\w{2,}ing";
const MUST =
  "((needs?|has|have|got) to|must|^(!(ask\\w*|want\\w*|like\\w*|prefer\\w*|happy|glad|used|seem\\w*) _ ){0,4}to)";

/** Cues for an action that a note points to without a command or a "will". */
export const HINT = {
  ruledOut: wordSet("was were already might wanted", NEGATIONS),
  wantsCall: holding(`${WANTS} (an?|another)? (quick|phone|urgent|return)? =${CALLED}`),
  callNoted: opening(`(next)? (call back|call|follow up) (is)? ${NOTED}`),
  expectsOthersCall: holding("expect\\w+ _* from !(me|us)"),
  /** The words of a request, which its title leaves out. */
  request: opening(`_*? (call|ring|phon|follow|chas|rung|contacted)\\S* (back|up)? (is)? ${NOTED}?`),
  goodTime: holding(`(best|good|better) (time)? to (${CALL}|reach), (free|available) for a call`),
  wantsThing: holding(`${WANTS} !(to)`),
  isAfter: holding("(is|are) after"),
  haggling: holding("_ (better|lower|cheaper|best)"),
  ownNeed: opening("(i|we)? (still)? need"),
  fromThem: holding("_ (from|off)"),
  wantedSent: holding("_ (emailed|sent|resent|posted|mailed|faxed|sending|resending)"),
  needsDoing: holding(`
    ${NEEDS_DOING} $, ${NEEDS_DOING} (up|out|off|over|back|in|into|to|for|before|and|at|on|with|again)
    ${MUST} be (\\w+ed|sent|done|paid|made|in|out|back|put|set|written), ${MUST} go (out|in|off|to|back), ${MUST} go $
    _ (still)? (to do|outstanding to send) $
  `),
  owing: opening("(i|we)? (still)? owe"),
  waiting: holding(`
    waiting (on|for|to hear), awaiting, should hear
    (expect|expecting) (a|an|the|his|her|their|to hear|\\w+ from|payment|delivery)
  `),
  opensWaiting: opening("i, we, (wait|await|expect)\\w*, should"),
  saidToBeComing: holding("_ (says|said|swears|reckons) !(he|she) _{1,3} (goes out|ships|lands|arrives) $"),
  promised: holding("promised, promises, owes (me|us)"),
  promisedThem: holding(`promised ${THEM}`),
};

/** Cues for an action with no verb. */
export const VERBLESS = {
  notFirst: wordSet("", SUBJECT_PRONOUNS, STATES, PREPOSITIONS),
  /** "Revised quote" is a thing. */
  describingForms: wordSet("revised updated signed amended written completed"),
  plannedCall: opening("!(missed|good|great|nice|long|spam|cold) _{1,2} call(?= $| with )"),
  /** "Mobile after 5" and "again tomorrow" are calls to make. */
  retry: opening("(his|her|their)? (mobile|landline|cell) (instead)? $, again $"),
  /** After news of the other party, these are what they owe. */
  answers: wordSet("answer decision response"),
  incoming: holding("_ (from|coming|to follow|to me|to us)"),
  outgoing: holding("_ (to|for|out|over)"),
  /** "Home by 6" says where someone is. */
  whereabouts: opening("home, back, out, there, here, free, open, shut, closing, leaving, usually, \\d\\S*"),
  notBeforeAppointment: wordSet("good great nice his her their in next"),
};
