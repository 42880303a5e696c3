import { CONDITIONS, SMALL_WORDS } from "../lexicon/grammar";
import { LINK, TITLE } from "../lexicon/links";
import { PURPOSE_VERBS } from "../lexicon/verbs";
import { lineOf, plainAt, type Word } from "../text/words";
import type { ActionKind, ActionOwner } from "../types";
import type { Intent } from "./types";

export interface Action {
  kind: ActionKind;
  owner: ActionOwner;
  title: string;
  implied: boolean;
  faint: boolean;
  /** The words that say what it concerns. "Send it over" has none. */
  topic: string[];
  /** After "call Jo and", it would say what the call is for. */
  mayBePurpose: boolean;
  /** It would do so after a comma too: "call the office, ask for Jo". */
  isPurpose: boolean;
  /** Its object is "it" or "me", so after "and" it finishes the action before. */
  isSequel: boolean;
  /** It only stands for the action before: "do it today". */
  standsIn: boolean;
  /** It is due by a time that the clause before gave. */
  looksBack: "then" | "day before" | null;
  /** It could name the call just made: "catch up with Jo". */
  mayBeRecord: boolean;
}

export function actionOf(words: Word[], intent: Intent, title: string): Action {
  const { kind, owner, implied = false, faint = false } = intent;
  const verb = plainAt(words, intent.verb);
  const line = lineOf(words, intent.verb);
  const rest = words.slice(implied ? intent.titleFrom : intent.verb + 1).map(({ plain }) => plain);
  const condition = rest.findIndex((plain) => CONDITIONS.has(plain));
  const object = condition < 0 ? rest : rest.slice(0, condition);
  const namesNothing = object.every((plain) => SMALL_WORDS.has(plain) && plain !== "him" && plain !== "her");
  return {
    kind,
    owner,
    title: !title || TITLE.bareCall.test(`${title.toLowerCase()} `) ? "Call back" : title,
    implied,
    faint,
    topic: object.filter((plain) => (plain !== verb || implied) && !SMALL_WORDS.has(plain)),
    mayBePurpose: PURPOSE_VERBS.has(verb),
    isPurpose: LINK.purpose.test(line),
    isSequel: (namesNothing && !LINK.moving.has(verb)) || LINK.sequel.test(line),
    standsIn: LINK.standIn.test(line),
    looksBack: LINK.dayBefore.test(line) ? "day before" : LINK.looksBack.test(line) ? "then" : null,
    mayBeRecord: intent.titleFrom === 0 && LINK.records.test(line),
  };
}
