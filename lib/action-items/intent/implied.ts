import { DETERMINERS, NEGATIONS, PREPOSITIONS, STATES, SUBJECT_PRONOUNS, WRITER } from "../lexicon/grammar";
import { APPOINTMENTS, DELIVERABLES, MONEY } from "../lexicon/nouns";
import { isPastForm, isStatementVerb, lineOf, plainAt } from "../text/word-classes";
import { hasPredicate } from "./command";
import type { Intent, Phrase } from "./types";

const WANTS =
  "(?:wants?|would like|needs?|asked for|asks for|asking for|requested|requests|requesting|expects|is expecting|expecting|after|owe (?:him|her|them)|promised (?:him|her|them))";
const WANTS_CALL = new RegExp(
  `(?:^| )${WANTS} (?:an? |another )?(?:quick |phone |urgent |return )?(?=(?:call|ring|calling|ringing|phoning|follow up|following up|chasing|to be (?:called|rung|phoned|contacted)) )`,
);
const WANTS_THING = new RegExp(`(?:^| )${WANTS} (?!to )`);
const CALL_NOTED =
  /^(?:next )?(?:call back|call|follow up) (?:is )?(?:requested|needed|required|wanted|due|set|booked|scheduled|arranged|agreed) /;
const NEEDS_DOING =
  /(?:^| )(?:(?:needs?|wants?|requires?) (?:\S+ ){0,3}?(?!\w*thing|pricing|funding|parking|training|building|morning|evening|ceiling|wedding)\w{2,}ing (?=$|up|out|off|over|back|in|to|for|before|and|at|on|with|again)|(?:(?:needs?|has|have|got) to|must|^(?:(?!ask|want|like|prefer|happy|glad|used|seem)\S+ ){0,4}to) (?:be (?:\w+ed|sent|done|paid|made|in|out|back|put|set|written)|go(?: out| in| off| to| back|(?= $))) |\S+ (?:still )?(?:to do|outstanding to send) $)/;
const GOOD_TIME =
  /(?:^| )(?:(?:best|good|better) (?:time )?to (?:call|ring|phone|reach)|(?:free|available) for a call) /;
const WAITING =
  /(?:^| )(?:waiting (?:on|for|to hear)|awaiting|expect(?:ing)? (?:a|an|the|his|her|their|to hear|\w+ from|payment|delivery)|should hear) /;
const SAID_TO_BE_COMING = / (?:says|said|swears|reckons) (?!he |she )(?:\S+ ){1,3}(?:goes out|ships|lands|arrives) $/;
const PROMISED = /(?:^| )(?:promised|promises|owes (?:me|us)) /;

const wordsIn = (text: string) => text.trim().split(" ").length - Number(text.trim() === "");

function indexAfter(pattern: RegExp, line: string): number | null {
  const match = pattern.exec(line);
  return match && wordsIn(line.slice(0, match.index + match[0].length));
}

/** "Wants a call back", "callback requested". */
function readCallRequest({ words, lead }: Phrase, line: string): Intent | null {
  const after = indexAfter(WANTS_CALL, line);
  if ((after === null && !CALL_NOTED.test(line)) || /expect\w+ .*from (?!me |us )/.test(line)) return null;
  const verb = lead + (after ?? 0);
  const [request = ""] =
    /^(?:\S+ )*?(?:call|ring|phon|follow|chas|rung|contacted)\S* (?:back |up )?(?:is )?(?:requested |needed |required |wanted |due |set |booked |scheduled |arranged |agreed )?/.exec(
      lineOf(words, verb),
    ) ?? [];
  const afterRequest = verb + wordsIn(request);
  const isChase = /follow|chas/.test(request);
  return {
    kind: isChase ? "followup" : "callback",
    owner: "me",
    verb,
    titleFrom: plainAt(words, afterRequest) === "from" ? words.length : afterRequest,
    titleLead: isChase ? "Follow up" : "Call back",
  };
}

/** "Wants a quote", "needs the drawings by Friday". */
function readWantedThing({ words, lead, hasDeadline }: Phrase, line: string): Intent | null {
  const after = indexAfter(WANTS_THING, line);
  if (after === null || (/(?:^| )after /.test(line) && !/(?:is|are) after /.test(line))) return null;
  const thing = words.slice(lead + after, lead + after + 4);
  const end = thing.findIndex((word) => PREPOSITIONS.has(word.plain));
  const isDeliverable = thing.slice(0, end < 0 ? undefined : end).some((word) => DELIVERABLES.has(word.plain));
  if (/ (?:better|lower|cheaper|best) /.test(line) || !(isDeliverable || hasDeadline)) return null;
  const isOwnNeed = /^(?:(?:i|we) )?(?:still )?need /.test(line);
  if (isOwnNeed && / (?:from|off) /.test(line))
    return { kind: "followup", owner: "them", verb: lead, titleFrom: lead + after, titleLead: "Get", implied: true };
  if (/ (?:emailed|sent|resent|posted|mailed|faxed|sending|resending) /.test(line))
    return { kind: "todo", owner: "me", verb: lead + after, titleFrom: lead, implied: true };
  if (!isDeliverable && !isOwnNeed)
    return { kind: "todo", owner: "me", verb: lead + after, titleFrom: lead, implied: true, faint: true };
  return {
    kind: "todo",
    owner: "me",
    verb: lead + after,
    titleFrom: lead + after,
    titleLead: isOwnNeed ? "Get" : "Send",
    implied: true,
  };
}

/** "Quote to Jo by Friday", "site visit Tuesday 10am". */
function readVerbless({ words, lead, timed, hasDeadline, isDue }: Phrase): Intent | null {
  const rest = words.slice(lead);
  const first = plainAt(words, lead);

  if (!timed || rest.length === 0 || SUBJECT_PRONOUNS.has(first) || STATES.has(first) || PREPOSITIONS.has(first))
    return null;
  if (
    isStatementVerb(first) &&
    !(
      isPastForm(first) &&
      rest.slice(1, 3).some((word) => DELIVERABLES.has(word.plain)) &&
      /^(?:revised|updated|signed|amended|written|completed)$/.test(first)
    )
  )
    return null;
  if (hasPredicate(words, lead) || rest.some((word) => SUBJECT_PRONOUNS.has(word.plain))) return null;
  const line = lineOf(words, lead);
  const item = { kind: "todo", owner: "me", verb: lead, titleFrom: lead, implied: true } as const;
  if (/^(?:\S+ ){1,2}call (?:with |$)/.test(line) && !/^(?:missed|good|great|nice|long|spam|cold)/.test(line))
    return { ...item, kind: "callback" };
  const isDeliverable = rest.some((word) => DELIVERABLES.has(word.plain));
  if (isDue) return isDeliverable && !rest.some((word) => MONEY.has(word.plain)) ? { ...item, faint: true } : null;
  if (isDeliverable && / (?:from|coming|to follow|to (?:me|us)) /.test(line))
    return { ...item, kind: "followup", owner: "them" };
  if (isDeliverable && (hasDeadline || / (?:to|for|out|over) /.test(line))) return item;
  if (
    hasDeadline &&
    rest.length <= 6 &&
    !/^(?:home|back|out|there|here|free|open|shut|closing|leaving|usually|\d.*)$/.test(first)
  )
    return item;
  const head = rest.slice(0, 2).filter((word) => !DETERMINERS.has(word.plain));
  return head.some((word) => APPOINTMENTS.has(word.plain)) && !/^(?:good|great|nice|his|her|their|in|next)$/.test(first)
    ? { ...item, faint: true }
    : null;
}

/** An action that the note points to without a command or a "will". */
export function readImplied(phrase: Phrase): Intent | null {
  const { words, lead, timed } = phrase;
  if (words.some((word) => NEGATIONS.has(word.plain) || /^(?:was|were|already|might|wanted)$/.test(word.plain)))
    return null;
  const line = lineOf(words, lead);
  const whole = { verb: lead, titleFrom: lead };
  const request = readCallRequest(phrase, line);
  if (request) return request;
  if (timed && GOOD_TIME.test(line))
    return { kind: "callback", owner: "me", verb: words.length - 1, titleFrom: words.length, implied: true };
  if (NEEDS_DOING.test(line)) {
    const kind = / (?:calling|ringing|phoning|called|rung) /.test(line)
      ? "callback"
      : / (?:chasing|chased|follow\w+ up) /.test(line)
        ? "followup"
        : "todo";
    return { ...whole, verb: words.length - 1, kind, owner: "me", implied: !timed };
  }
  const isOwn = WRITER.has(plainAt(words, lead));
  if (/^(?:(?:i|we) )?(?:still )?owe /.test(line))
    return { ...whole, kind: / (?:call|ring) /.test(line) ? "callback" : "todo", owner: "me" };
  if (WAITING.test(line) && (isOwn || /^(?:wait|await|expect|should)/.test(line)))
    return { ...whole, kind: "followup", owner: "them", implied: true };
  if (timed && !isOwn && SAID_TO_BE_COMING.test(line))
    return { ...whole, verb: words.length - 1, kind: "followup", owner: "them" };
  if (PROMISED.test(line) && !/promised (?:him|her|them) /.test(line)) {
    if (!isOwn && / owes /.test(line) && words.some((word) => DELIVERABLES.has(word.plain)))
      return { ...whole, kind: "followup", owner: "them", implied: true };
    return isOwn
      ? { ...whole, kind: "todo", owner: "me" }
      : timed
        ? {
            ...whole,
            verb: words.findIndex((word) => /^(?:promise|owes)/.test(word.plain)),
            kind: "followup",
            owner: "them",
          }
        : null;
  }
  return readWantedThing(phrase, line) ?? readVerbless(phrase);
}
