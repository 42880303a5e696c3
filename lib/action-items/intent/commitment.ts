import { DETERMINERS, HABITS, NEGATIONS, SUBJECT_PRONOUNS, WRITER } from "../lexicon/grammar";
import { DELIVERABLES } from "../lexicon/nouns";
import { STATE_VERBS, STATEMENT_VERBS, SUPPLYING_VERBS } from "../lexicon/verbs";
import { isPastForm, lineOf, plainAt, verbClassOf } from "../text/word-classes";
import type { Word } from "../text/words";
import { readArrangement } from "./arrangement";
import { hasPredicate, mayBeVerb } from "./command";
import { isTheirsUnspoken, mine, skipAdverbs, theirs } from "./owner";
import type { Intent, Phrase } from "./types";

/** How words before a verb make it something still to be done. */
type Force = "reminder" | "future" | "reported" | "duty" | "offer" | "assignment" | "asked";

const MARKERS: [Force, RegExp][] = [
  [
    "reminder",
    /^(?:remind (?:me|myself)(?: to| i need to)?|(?:set a )?reminder to|(?:do not|must not|never) (?:let me )?forget(?: to)?|remember to|note to self|(?:make|be) sure (?:to|i|we)|let (?:me|us)(?! know)|(?:can|could) (?:i|we|you)|(?:wants?|needs?|asked|asks|asking|like|told|expects) (?:for )?(?:me|us|someone) to|asked (?:(?:if|whether) (?:i|we) (?:can|could|would)|that (?:i|we))|(?:says|said)(?: to|(?= (?:call|ring|phone|try) ))|(?:next )?(?:steps?|action) (?:is )?to|to do) /,
  ],
  [
    "future",
    /^(?:will|shall|going to|(?:promised|promises|agreed|offered) (?:him |her |them |me )?to|(?:plan|plans|planning|intend|intends|aim|aims|aiming|about) to) /,
  ],
  ["reported", /^would /],
  [
    "duty",
    /^(?:(?:needs?|have|has|got|ought|meant|supposed|due|scheduled|booked|expected|want|hoping|hopes|expects) to|must|should|had better) /,
  ],
  ["offer", /^can /],
  ["asked", /^asked (?:\S+ ){1,2}?to /],
  ["assignment", /^to /],
];
const OPENS_MARKER =
  /^(?:remind|set|reminder|do|must|never|remember|note|make|be|let|can|could|wants?|needs?|ask|like|told|expects|sa|next|step|action|to|will|shall|going|promise|agreed|offered|plan|intend|aim|about|would|ha|got|ought|meant|supposed|due|scheduled|booked|expected|hop|should)/;

const PROMISED_STATE =
  /^be (?:in touch|here|there|on site|onsite|round|over|with (?:me|us)|ready|at |out to|back to (?:me|us)|in (?:$|by|the post|the mail|our|my)|(?!closed|charged|needed|retired|married|tied|finished with|interested|used)\w+(?:ed|ing) |sent|paid|done)/;
const EMPTY_PROMISE =
  /^(?:(?:see|take) (?:how|what|it from)|go (?:with|elsewhere|up|down|ahead $)|take (?:about |around |a few |a while|\d|ages|time)|leave it|pass $|do $|do it (?:him|her|them)sel|have (?:a think|to think|to wait)|not |get (?:worse|better|cold|busy)|be (?:travel|work|mov|stay|leav|us|go|driv|fly)\w*ing|shop around|look elsewhere|start (?:at|from) [£$€]|work (?:from|for|fine|$))/;
const IF_EVER =
  /whenever |at some point |(?:if|when|should) (?:\S+ ){0,2}(?:ever|needs?|needed|anything|interested|ready|changes?|wants?|worse\w*|required|necessary|problems?|issues?) /;
const REPORTING = /(?:^| )(?:said|says|promised|told|agreed|confirmed) /;

function isRealAction(words: Word[], verb: number, isTheirs: boolean, timed: boolean): boolean {
  const plain = plainAt(words, verb);
  const line = lineOf(words, verb);
  if (EMPTY_PROMISE.test(line) || (isTheirs && !timed && IF_EVER.test(line))) return false;
  if (plain === "be") return PROMISED_STATE.test(line) && (timed || /^be (?:in touch|sen|email|post|call)/.test(line));
  if (STATE_VERBS.has(plain))
    return (
      (!isTheirs && verbClassOf(plain) !== null) || (timed && /^know /.test(line)) || / let (?:me|us) know /.test(line)
    );
  return plain === "have"
    ? plainAt(words, verb + 1) !== "been" &&
        !isPastForm(plainAt(words, verb + 1)) &&
        (timed || /^have a (?:look|word|chat)/.test(line))
    : verbClassOf(plain) !== null || mayBeVerb(plain);
}

function readMarked(phrase: Phrase, force: Force, marker: number, afterMarker: number): Intent | null {
  const { words, lead, timed } = phrase;
  let verb = skipAdverbs(words, afterMarker + Number(plainAt(words, afterMarker) === ":"), 1);
  const chained = /^(?:need to|have to|try (?:to|and)|aim to|be able to|remember to|make sure to|go ahead and) /.exec(
    lineOf(words, verb, verb + 4),
  );
  if (chained) verb += chained[0].split(" ").length - 1;
  const subjectAt = skipAdverbs(words, marker - 1, -1);
  const subject = subjectAt < lead ? "" : plainAt(words, subjectAt);
  const plain = plainAt(words, verb);
  if (
    !plain ||
    NEGATIONS.has(subject) ||
    HABITS.has(subject) ||
    /^(?:was|were|had|did|who|that|which|might|may)$/.test(subject)
  )
    return null;
  if (force === "reminder") {
    const isBareThing =
      /^(?:remind|do not (?:forget|let))/.test(lineOf(words, marker, marker + 3)) &&
      !NEGATIONS.has(plain) &&
      !SUBJECT_PRONOUNS.has(plain);
    const followsTo = plainAt(words, afterMarker - 1) === "to";
    if (isBareThing && followsTo) return mine(words, verb);
    if (isRealAction(words, verb, false, timed) && (verbClassOf(plain) || followsTo)) return mine(words, verb);
    return isBareThing && plain !== "that" ? { ...mine(words, verb), titleLead: "Remember" } : null;
  }
  if (force === "asked") return SUPPLYING_VERBS.has(plain) ? { ...theirs(phrase, verb, lead), implied: true } : null;

  const isUnspoken = subject === "" || /^(?:said|says|and)$/.test(subject);
  const isWriter =
    WRITER.has(subject) ||
    (force === "assignment" && subject === "me") ||
    (isUnspoken &&
      (force === "duty"
        ? !plainAt(words, marker).endsWith("s") &&
          !/^should (?:be|have|arrive|hear|know|land) /.test(lineOf(words, marker, marker + 2))
        : !isTheirsUnspoken(phrase, verb, subjectAt)));
  if (
    force === "duty" &&
    /^be \w+(?:ed|t|d|ne|n) /.test(lineOf(words, verb, verb + 2)) &&
    /^(?:needs?|must|has|have|got)$/.test(plainAt(words, marker)) &&
    isPastForm(plainAt(words, verb + 1))
  )
    return null;
  if (!isRealAction(words, verb, !isWriter, timed)) return null;
  const isJourney =
    plainAt(words, marker) === "going" &&
    (words[verb]?.named ||
      (!verbClassOf(plain) && verb === words.length - 1) ||
      /^(?:work|bed|school|court|market)$/.test(plain));
  if (isJourney) return null;
  if (force === "reported" && !REPORTING.test(lineOf(words, 0, marker)) && !(isWriter && subject && timed)) return null;

  if (plainAt(words, marker) === "due" && !(timed && verbClassOf(plain) && !isPastForm(subject))) return null;
  if (force === "offer" && !(timed && (isWriter ? subject !== "" : SUPPLYING_VERBS.has(plain)))) return null;
  if (force === "assignment") {
    const head = words.slice(lead, marker);
    // "40 menus to print" names a job, and "parents to sign" who is to do one.
    const isThing = DELIVERABLES.has(subject) || (head.length <= 3 && /^\d+$/.test(plainAt(words, lead)));
    if (
      isThing &&
      verbClassOf(plain) &&
      verb === words.length - 1 &&
      !/^(?:follow|come|go)$/.test(plain) &&
      !hasPredicate(head, 0) &&
      !isPastForm(plainAt(words, lead)) &&
      !head.some((word) => NEGATIONS.has(word.plain))
    )
      return { ...mine(words, verb), titleFrom: lead };
    const isBareSubject =
      head.length <= 4 &&
      head.every(
        (word) =>
          word.named ||
          DETERMINERS.has(word.plain) ||
          /^(?:i|me|we|he|she|they|and|are|\w+s|\w+'s|\w{2})$/.test(word.plain) ||
          mayBeVerb(word.plain),
      );
    const isAdjective =
      /^(?:ready|able|unable|free|easy|hard|willing|reluctant|need|needs|wants|how|time|calls|nothing|likes|tends|used|refuses|seems|is|has|no|ok|up|prefers|loves|chance|reason|asks|hopes|decides|right|permission|consent|happy|keen)$/.test(
        subject,
      );
    if (
      !isBareSubject ||
      head.some(
        (word) =>
          STATEMENT_VERBS.has(word.plain) && !(/^(?:is|am|are)$/.test(word.plain) && SUBJECT_PRONOUNS.has(subject)),
      ) ||
      isAdjective ||
      isPastForm(plainAt(words, lead)) ||
      isPastForm(subject) ||
      plain === "be" ||
      words[verb]?.named
    )
      return null;
    if (!verbClassOf(plain) || (verbClassOf(plain) === "rare" && !timed)) return null;
    if (
      verb === words.length - 1 &&
      plain !== "follow" &&
      verbClassOf(plain) !== "plain" &&
      !/^(?:call|ring|phone|sign|email)$/.test(plain)
    )
      return null;
  }
  if (isWriter) return mine(words, verb);
  if (force === "duty" && !timed && !SUPPLYING_VERBS.has(plain)) return null;
  if (
    force === "duty" &&
    /^(?:want|needs?|has|have)$/.test(plainAt(words, marker)) &&
    !SUPPLYING_VERBS.has(plain) &&
    !/^(?:call|ring|check|submit)$/.test(plain)
  )
    return null;
  if (/^(?:it|that|this|there)$/.test(subject) && !/^(?:be|arrive|ship|come|go|land)$/.test(plain)) return null;
  return theirs(phrase, verb, subjectAt);
}

/** Something that the writer or the other party says will be done: "I'll ring", "need to send", "Jo to confirm". */
export function readCommitment(phrase: Phrase): Intent | null {
  const { words, lead } = phrase;
  for (let at = lead; at < words.length; at++) {
    const plain = plainAt(words, at);
    if (
      /^(?:if|whether|unless)$/.test(plain) ||
      (NEGATIONS.has(plain) && /^(?:need|point|reason|longer|going|want|have)$/.test(plainAt(words, at + 1)))
    )
      return null;
    const isPlannedNow =
      at === lead &&
      phrase.timed &&
      WRITER.has(plain) &&
      /^(?:send|call|ring|email|phone|chase|follow)$/.test(plainAt(words, at + 1));
    if (isPlannedNow) return mine(words, at + 1);
    if (plain.endsWith("ing")) {
      const arranged = readArrangement(phrase, at);
      if (arranged) return arranged;
    }
    if (!OPENS_MARKER.test(plain) || (plain === "will" && DETERMINERS.has(plainAt(words, at - 1)))) continue;
    const line = lineOf(words, at, at + 6);
    for (const [force, pattern] of MARKERS) {
      const marker = pattern.exec(line)?.[0];
      if (!marker) continue;
      const afterMarker = at + marker.split(" ").length - 1;
      const intent = readMarked(phrase, force, at, afterMarker);
      if (intent) return intent;
      if (force !== "reminder" || plainAt(words, afterMarker - 1) === "to") at = afterMarker - 1;
      break;
    }
  }
  return null;
}
