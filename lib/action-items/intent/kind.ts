import { PHONES } from "../lexicon/nouns";
import { lineOf, plainAt, verbClassOf } from "../text/word-classes";
import type { Word } from "../text/words";
import type { ActionKind } from "../types";

const CALLING = [
  /^(?:call|ring|phone|telephone|dial|redial|bell|buzz|facetime|re-call) (?!off |round |in (?!on |\d))/,
  /^give (?:\S+ ){1,4}?(?:an? |another )(?:\S+ )?(?:call|ring|bell|buzz|tinkle|shout|try) /,
  /^give it (?:another|1 more) go /,
  /^(?:return|make|do|owe) (?:\S+ ){0,3}?call /,
  /^(?:retry|try (?:and |to )?(?:calling|ringing|phoning|call|ring|phone|reach|get hold|catch)) /,
  /^(?:get|be|jump|hop) (?:back )?on (?:the phone|a call) /,
  /^(?:get hold of|(?:speak|talk) (?:again|(?:to|with) (?:him|her|them))) /,
  /^(?:speak|talk) $/,
  /^(?:have another go|(?:have )?(?:1|another|last|final) (?:more |last )?(?:try|attempt)) /,
  /^(?:check|recheck|prep|review|update|debrief) call /,
  /^get back to (?:him|her|them) $/,
  /^(?:follow up|chase|check in) (?:call |(?:\S+ ){0,4}(?:by phone|with a call|on the phone) )/,
];

const CHASING = [
  /^check $/,
  /^(?:follow (?:\S+ )?up|chase|nudge|ping|touch base|circle back|loop back|reach (?:back )?out|reconnect|revisit|re-?engage|catch up|hassle|prod|poke|bug) /,
  /^check (?:in|back|up|on|again|progress|status|how|(?:if |whether |that )?(?:he|she|they)) /,
  /^check (?:\S+ ){1,4}(?:arrived|received|landed|cleared|paid|came|went|got) /,
  /^(?:keep (?:on top|after|on at|an eye|tabs|chasing|in touch)|stay on|see (?:how|where|if (?:he|she|they))|get in touch|get back to(?!.* with )|drop \S+ a line|get an update|pick (?:this|it) (?:back up|up again)) /,
  /^send (?:\S+ )?an? (?:\S+ )?(?:reminder|chaser|nudge) /,
  /^remind (?!me |myself )/,
  /^give (?:\S+ ){1,3}a (?:nudge|prod|chase) /,
];

/** "Try her mobile" and "try again" are calls; "try the new part" is not. */
function triesByPhone(words: Word[], verb: number): boolean {
  const object = words[verb + 1];
  if (plainAt(words, verb) !== "try") return false;
  if (!object || object.named || /^(?:again|him|her|them|back|once|1|if|when|after|before)$/.test(object.plain))
    return true;
  return (
    words.slice(verb + 1, verb + 4).some((word) => PHONES.has(word.plain) || word.plain === "again") ||
    (words.length === verb + 2 && !verbClassOf(object.plain))
  );
}

/** The kind of something that the writer is to do. */
export function kindAt(words: Word[], verb: number): ActionKind {
  const line = lineOf(words, verb, verb + 9);
  if (triesByPhone(words, verb) || CALLING.some((pattern) => pattern.test(line))) return "callback";
  return CHASING.some((pattern) => pattern.test(line)) ? "followup" : "todo";
}
