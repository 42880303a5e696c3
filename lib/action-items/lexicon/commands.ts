import { CONNECTORS, OTHER_PEOPLE, SMALL_WORDS, STATES, SUBJECT_PRONOUNS, SUBORDINATORS, THEM } from "./grammar";
import { CALL, CALL_OR_RING, PHONING_FORMS } from "./verbs";
import { anyOf, holding, opening, wordSet } from "./word-list";

const AMOUNT = "[£$€#]?[\\d.,]+k?";
const ANOTHER_TRY = "(1|another|last|final) (more|last)? (try|attempt|go)";

/** Cues for whether a clause that opens with a verb is a command. */
export const COMMAND = {
  /** Sayings that look like commands, and openings that are read as promises. */
  idioms: opening(`
    do (not|you|they|we|i), remind (me|myself), let (me|us) !(know), make sure (to|i|we), set a reminder to
    thank you !(note|card|email|letter|gift), thank (god|goodness), go figure, look like, take care $, make (it|that)
    see (above|below|notes?|previous|emails?|attached|you|what happens), let it (go|be), keep (as is|in mind|it as)
    (leave|drop) (it|${THEM}) (alone|for now|there|be|with \\w+)? $, note (that|to|he|she|they), update on, close to
    hold (off|fire|music|time), stop (calling|ringing|chasing), open (to|until|late|from|on|\\d\\S*|\\w+days|weekends)
    open $, cut (off|out) $, cut (off|out) (mid\\S*|half\\S*|after), read ${THEM}, clear (that|on|about), call (me|us)
    come to think, mind you, hang on, get this, give or take, back $, back (to|in|on|at|from), work (is|from)
    run (of|down), check engine light, _ (kept|stopped|started) \\w+ing, (drop|cut) in _{1,2} since
    chase (bank|card|account|mortgage), let it slide, see how (it goes|things go) $, take it or leave, (tell|give) me
    _ got, knock off (now)? $, change in, look (good|fine|great), keep up the, get well, _ (through)? only $, _ on (its|the) way, _ under warranty
    _ (up|in|back)? not (needed|necessary|required), _ _{0,2} (kept \\w+ing|not working)
  `),
  /** Nouns that open with a verb. */
  compounds: opening(`
    pay (rise|day|as you go|slip|grade), buy to let, supply and fit (\\d\\S*|[£$€]_)
    make and model, meet and greet, go (ahead|live) (given|went|date), set (menu|price), open day
    return (flight|customer|trip|journey|ticket), print run, close call, clean bill, book (keeper|club), call waiting
    phone line, ring (doorbell|road), take away, record (month|year|week), ask price, show (home|house), check up (all|clear|fine|went)
    (sign|move|check|sell|use|drop|pick|cut) (on|in|out|by|off|up) (date|time|desk|bonus|point|fee)
  `),
  /** An ending that says how a thing turned out. */
  outcome: opening(`
    _{2,4} (agreed|given|passed|included|withdrawn|declined|denied|refused|accepted|resolved|all clear) (\\w+ly)? $, _ _ed \\w+ly $
  `),
  sure: opening(`${CALL} (right|straight) back, block number $`),
  anotherTry: opening(ANOTHER_TRY),
  haveAGo: opening("have another (go|try), have a (look|word|chat|go)"),
  /** They show that "put" or "set" is in the past. */
  pastSigns: holding("_ (already|while|earlier|on hold|through)"),
  /** "Phone interview with Jo went well" reports on a thing. */
  howItWent: /^(?:(?!(?:if|how|whether|that|to|about) )\S+ )+went (?:fine|well|ok|okay|great|badly) $/,
  /** What follows "check" when it is a cheque. */
  afterCheque: opening(`
    for [£$€]_, no \\d\\S*, from, _ed $, _ed (\\d\\S*|on|to|last|yesterday), sent, came, in the mail
  `),
  /** "Call with Jo" and "quote 450 plus VAT" record what happened. */
  contactNouns: wordSet("call phone email text message query visit request update"),
  afterContactNoun: opening("with\\w*, about, off $, only, \\d+ min\\w*"),
  bareAmount: opening(`${AMOUNT} $, ${AMOUNT} (plus|and|inc\\S*|ex\\S*|per|for|a)`),
  labelledNumber: opening("_ (code|number|no|ref|id) (is)? #?\\d\\S*"),
  takeAmount: wordSet("refund transfer charge invoice", CALL_OR_RING),
  /** Commands with nothing after them, and verbs that are none. */
  completeAlone: wordSet("invoice reply rebook check", CALL_OR_RING),
  emptyAlone: wordSet("go see look get take make agree speak talk"),
  /** A past form may follow these: "get signed copy". */
  takePastForm: wordSet("get keep make"),
  /** With a time, these are verbs even before a word such as "log" or "history". */
  fetching: wordSet("order request hire source download"),
  sureObjects: wordSet("the him them it his their our my"),
  weakObjects: wordSet("all this that"),
  /** After these, a rare verb is one. */
  verbEndings: wordSet("up out as"),
  /** As the third word, these make the first two a subject: "pick up requested". */
  verbsOfNoun: wordSet("is was went requested needed required booked"),
};

/** Cues for whether words say something about a subject. */
export const PREDICATE = {
  ends: wordSet("and about ,", SUBORDINATORS, SUBJECT_PRONOUNS),
  alsoNouns: wordSet("will costs works am"),
  /** One of these after a past form shows that it describes no noun. */
  followers: wordSet("well twice badly", SMALL_WORDS, STATES, CONNECTORS),
  stillOpen: wordSet("needed required requested discussed promised"),
  durations: wordSet("days weeks months"),
  weakStates: wordSet("now all only"),
};

/** Cues for the kind of something that the writer is to do. */
export const KIND = {
  calling: opening(`
    (call|ring|phone|telephone|dial|redial|bell|buzz|facetime|re-call) !(off|round|in)
    (call|ring|phone|dial) in (on|\\d\\S*), give _{1,4} (an?|another) _{0,1} (call|ring|bell|buzz|tinkle|shout|try)
    give it (another|1 more) go, (return|make|do|owe) _{0,3} call, (check|recheck|prep|review|update|debrief) call
    retry, try (and|to)? (${CALL}|${anyOf(PHONING_FORMS)}|reach|get hold|catch), have another go, (have)? ${ANOTHER_TRY}
    (get|be|jump|hop) (back)? on (the phone|a call), get (hold of|onto), (bother|disturb) ${THEM}
    get back to ${THEM} $
    (speak|talk) $, (speak|talk) (again|(to|with) ${THEM})
    (follow up|chase|check in) (call|_{0,4} (by phone|with a call|on the phone))
  `),
  chasing: opening(`
    follow _{0,1} up, chase, nudge, ping, touch base, (circle|loop) back, reach (back)? out, reconnect, revisit
    re-?engage, hit _ up, catch up, hassle, prod, poke, bug, remind !(me|myself), give _{1,3} a (nudge|prod|chase)
    check $, check (in|back|up|on|again|progress|status|how), check (if|whether|that)? (he|she|they)
    check _{1,4} (arrived|received|landed|cleared|paid|came|went|got), send _{0,1} an? _{0,1} (reminder|chaser|nudge)
    keep (on top|after|on at|an eye|tabs|chasing|in touch), stay on, see (how|where|if (he|she|they)), get in touch
    get back to(?!.* with ), drop _ a line, get an update, pick (this|it) (back up|up again)
  `),
  /** "Try again" is a call. */
  afterTry: wordSet("again back once 1 if when after before", OTHER_PEOPLE),
  callingForms: holding(`${anyOf(PHONING_FORMS)}, called, rung`),
  chasingForms: holding("chasing, chased, following $, follow\\w+ up"),
};
