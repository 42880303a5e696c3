import { anyOf, wordSet } from "./word-list";

export const ARTICLES = wordSet("a an");

export const DETERMINERS = wordSet(
  "the my our his her their your its this that these those some any another each every both all",
  ARTICLES,
);

export const WRITER = wordSet("i we");
export const OTHER_PARTY = wordSet("he she they");
export const SUBJECT_PRONOUNS = wordSet("", WRITER, OTHER_PARTY);

export const WRITER_AS_OBJECT = wordSet("me us");
export const OTHER_PEOPLE = wordSet("him her them");
export const THEM = anyOf(OTHER_PEOPLE);
export const OBJECT_PRONOUNS = wordSet("it you everyone everything someone something", WRITER_AS_OBJECT, OTHER_PEOPLE);

export const PARTICLES = wordSet(
  "up out off over back in on down through round across away again along ahead together",
);

export const PREPOSITIONS = wordSet(`
  about after against around as at before between by during for from in into near of off on onto over per since than
  through to under until via with within without
`);

export const CONNECTORS = wordSet("and then also plus but so otherwise");

export const CONDITIONS = wordSet("if once when unless whenever assuming provided");

export const SUBORDINATORS = wordSet(`
  if once when unless whenever that whether because what how where why which who while as before after until since
  though although case
`);

export const NEGATIONS = wordSet("not no never nobody nothing none neither nor");

export const HELPING_VERBS = wordSet(`
  is are am was were be been has have had do does did can could will would shall should may might must
`);

export const ADVERBS = wordSet(`
  also just still really definitely def probably prob maybe hopefully then now actually urgently please quickly only
  personally both all first 1st finally immediately possibly perhaps certainly better defo likely apparently
`);

export const HABITS = wordSet("always usually often normally sometimes never rarely generally typically already");

/** What people say or type before they get to the point. */
export const OPENERS = wordSet(`
  ok okay so right well um uh er erm yeah yes yep oh anyway and but then also plus otherwise else next lastly todo to-do
  urgent important reminder nb ps basically alright asap later meanwhile afterwards , - : best hmm like
`);

/** Words that make a following verb a noun, as in "a quick call". */
export const DESCRIBERS = wordSet(`
  quick good great nice long short brief cold sales conference phone video courtesy intro discovery next last new old
  first 1st 2nd 3rd final initial same other missed revised updated signed scheduled weekly monthly annual friendly
  routine welfare wrong spam scam prank marketing service zoom teams screening holidays engagement wedding key
`);

/** "Price too high" and "phone off" describe a thing. */
export const STATES = wordSet(`
  too ok okay fine good great bad poor dead busy ready high low late overdue due negative positive normal clear complete
  correct wrong right unchanged valid pending outstanding unpaid live full empty faulty not no still already only all
  very now unavailable successful unsuccessful happy keen interested away sick
`);

const SMALL_TALK = wordSet(`
  thanks sorry happy glad hi hello hey lovely nice good great bad what such quite half twice worth same sounds not
  just only about almost nearly even mostly maybe enjoy love like hate want prefer think hope guess wish forget ignore
  mind beware avoid have feel know understand appreciate suspect doubt reckon believe bless unsure sure out near
  damn blow darn screw
  apparently despite except including overall today here there yet behind outside inside above below past unlike
`);

export const CORRECTIONS = wordSet("no wait actually sorry mean make rather scratch correction instead change");

/** Padding around a time or a correction that stands alone. */
export const TIME_PADDING = wordSet(`
  ok okay so and or but then it that i to at by on for the about around maybe ideally preferably please latest sharp
  best is if possible poss due deadline say says said he she they not oh um er sometime anytime any time prefers needed
  should be hopefully probably expected eta reckon reckons , - :
`);

/** They say nothing of what an action concerns. */
export const SMALL_WORDS = wordSet("", DETERMINERS, OBJECT_PRONOUNS, PARTICLES, PREPOSITIONS, ADVERBS);

export const NEVER_VERBS = wordSet(
  "",
  ...[SMALL_WORDS, CONNECTORS, DESCRIBERS, HABITS, HELPING_VERBS, NEGATIONS],
  ...[SMALL_TALK, STATES, SUBJECT_PRONOUNS, SUBORDINATORS],
);
