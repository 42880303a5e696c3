import { ADVERBS, DETERMINERS, HABITS, NEGATIONS, OTHER_PEOPLE, SUBJECT_PRONOUNS, WRITER } from "../lexicon/grammar";
import { ARRANGING_FORMS, SENDING_FORMS, STATE_VERBS, STATEMENT_VERBS, SUPPLYING_VERBS } from "../lexicon/verbs";
import { isPastForm, lineOf, plainAt, verbClassOf } from "../text/word-classes";
import type { Word } from "../text/words";
import { mayBeVerb } from "./command";
import { kindAt } from "./kind";
import type { Intent, Phrase } from "./types";

/** How words before a verb make it something still to be done. */
type Force = "reminder" | "future" | "reported" | "duty" | "offer" | "assignment" | "asked";

const MARKERS: [Force, RegExp][] = [
  [
    "reminder",
    /^(?:remind (?:me|myself)(?: to| i need to)?|(?:set a )?reminder to|(?:do not|must not|never) (?:let me )?forget(?: to)?|remember to|note to self|(?:make|be) sure (?:to|i|we)|let (?:me|us)(?! know)|(?:can|could) (?:i|we|you)|(?:wants?|needs?|asked|asks|asking|like|told|expects) (?:for )?(?:me|us|someone) to|asked (?:if|whether|that) (?:i|we)(?: can| could| would)?|(?:says|said)(?: to|(?= (?:call|ring|phone|try) ))|(?:next )?(?:steps?|action) (?:is )?to|to do) /,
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
  /(?:if|when|should) (?:\S+ ){0,2}(?:ever|needs?|needed|anything|interested|ready|changes?|wants?|worse\w*|required|necessary|problems?|issues?) /;
const REPORTING = /(?:^| )(?:said|says|promised|told|agreed|confirmed) /;
const FOR_WRITER = /^(?:\S+ ){1,4}?(?:me|us) /;

function skipAdverbs(words: Word[], from: number, step: 1 | -1): number {
  let at = from;
  while (ADVERBS.has(plainAt(words, at)) || (step < 0 && /^(?:is|are|am|have|has|do|will)$/.test(plainAt(words, at))))
    at += step;
  return at;
}

const mine = (words: Word[], verb: number): Intent => ({
  kind: kindAt(words, verb),
  owner: "me",
  verb,
  titleFrom: verb,
});

function theirs({ words, lead }: Phrase, verb: number, subject: number): Intent {
  if (subject < lead) return { kind: "followup", owner: "them", verb, titleFrom: lead, titleLead: "They" };
  // Dictation can put a long preamble before the subject.
  const isFar = subject - lead > 4;
  const titleFrom = isFar ? subject - Number(DETERMINERS.has(plainAt(words, subject - 1))) : lead;
  return { kind: "followup", owner: "them", verb, titleFrom };
}

/** With no subject, "will call back" is the writer's unless the words around it say otherwise. */
function isTheirsUnspoken({ words, carry }: Phrase, verb: number, subject: number): boolean {
  const line = lineOf(words, verb);
  if (
    FOR_WRITER.test(line) ||
    /^(?:revert|come back (?:with|to)|be in touch|speak (?:to|with) (?:his|her|their)) /.test(line)
  )
    return true;
  if (
    kindAt(words, verb) === "followup" ||
    plainAt(words, verb) === "try" ||
    words
      .slice(verb + 1, verb + 4)
      .some((word) => OTHER_PEOPLE.has(word.plain) && (word.plain !== "them" || kindAt(words, verb) === "callback"))
  )
    return false;
  return (
    carry === "their subject" ||
    carry === "their promise" ||
    carry === "statement" ||
    plainAt(words, subject) === "says"
  );
}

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
      /^(?:remind|do not forget)/.test(lineOf(words, marker, marker + 3)) &&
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

/** "She's sending it over" and "seeing him Tuesday". */
function readArrangement(phrase: Phrase, verb: number): Intent | null {
  const { words, lead, timed } = phrase;
  const plain = plainAt(words, verb);
  if (!SENDING_FORMS.has(plain) && !(timed && ARRANGING_FORMS.has(plain))) return null;
  const subjectAt = skipAdverbs(words, verb - 1, -1);
  const head = lineOf(words, lead, verb);
  if (
    /(?:^| )(?:was|were|been|not|no|keeps?|kept|needs?|wants?|requires?|for|about|of|from|by|after|before|without|stop|always|trouble|problems?|likes?|prefers?|the|a) $/.test(
      head,
    )
  )
    return null;
  if (verb - lead > 3 && subjectAt === verb - 1) return null;
  if (
    words.slice(lead, verb).some((word) => isPastForm(word.plain) && word.plain !== "said") ||
    words
      .slice(verb + 1, verb + 3)
      .some((word) => isPastForm(word.plain) || /^(?:is|was|address|list)$/.test(word.plain))
  )
    return null;
  if (
    /^(?:meeting|fitting|booking|filing|shipping|signing|wiring)$/.test(plain) &&
    subjectAt === verb - 1 &&
    !(head === "" ? verb + 1 < words.length : DETERMINERS.has(plainAt(words, verb + 1)))
  )
    return null;
  const isWriter =
    subjectAt < lead
      ? !FOR_WRITER.test(lineOf(words, verb)) &&
        phrase.carry !== "their subject" &&
        !/^(?:coming|arriving)$/.test(plain)
      : WRITER.has(plainAt(words, subjectAt));
  if (!isWriter) return { ...theirs(phrase, verb, subjectAt), titleLead: undefined };
  const kind = /^(?:calling|ringing|phoning|trying)$/.test(plain)
    ? "callback"
    : /^(?:chasing|following)$/.test(plain)
      ? "followup"
      : "todo";
  return { kind, owner: "me", verb, titleFrom: verb };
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
