import { meaningsOf, wordSet } from "./word-list";

/** Read as the full words, and spelt out in titles. */
export const SHORTHAND = meaningsOf({
  "call back": "cb c/b c.b callback call-back cback clbk callbk tcb",
  "ring back": "ringback ring-back r/b",
  "follow up": "f/u f/up fu fup f-up f.u followup follow-up flwup f/w/u",
  "check in": "check-in checkin",
  "pick up": "p/u",
  "left voicemail": "lvm lmom lmovm lmtcb lmtrc",
  "no answer": "n/a",
  with: "w/ w",
  without: "w/o",
  about: "abt",
  and: "& + n",
  at: "@",
  around: "~",
  back: "bk bck",
  because: "bc b/c cos coz cuz",
  before: "b4 bef",
  by: "nlt",
  through: "thru",
  again: "agn",
  phone: "ph",
  until: "til till 'til untill",
  please: "pls plz pse",
  next: "nxt",
  need: "nd",
  call: "cal cll calll",
  send: "snd",
  follow: "folow follw flw",
  quote: "qte",
  check: "chk chek ck",
  email: "e-mail eml emal",
  text: "txt",
  message: "msg",
  voicemail: "vm v/m",
  appointment: "appt apmt",
  meeting: "mtg",
  forward: "fwd",
  confirm: "cfm cnfm",
  reschedule: "resched r/s",
  schedule: "sched",
  customer: "cust",
  patient: "pt",
  manager: "mgr",
  invoice: "inv",
  payment: "pmt pymt",
  documents: "docs",
  received: "rcvd recd rec'd",
  requested: "req'd reqd",
  should: "shd shld",
  "going to": "gonna",
  "got to": "gotta",
  "want to": "wanna",
  "have to": "hafta",
  "let me": "lemme",
  today: "tdy 2day tday",
  tomorrow:
    "tmrw tmr tmw tmro tmoro tomo tomoz tmoz tomoro tomorow tommorow tommorrow tomorro tomm tomrw tmrow 2moro 2mrw 2morrow 2moz tmz",
  tonight: "tonite 2nite 2night tnite tngt",
  yesterday: "yday yest",
  morning: "morn",
  afternoon: "arvo aft aftn avo",
  evening: "eve evng",
  week: "wk",
  weeks: "wks",
  weekend: "wknd w/e",
  month: "mth mnth",
  months: "mths mos mnths",
  year: "yr",
  years: "yrs",
  hour: "hr",
  hours: "hrs",
  minutes: "mins",
});

/** Read as the full words, and left as typed in titles. */
export const VARIANTS = meaningsOf({
  "i will": "ill",
  "i am": "im i'm",
  "i have": "ive",
  "he is": "hes",
  "she is": "shes",
  "they are": "theyre",
  "they will": "theyll",
  "they would": "theyd",
  "will not": "won't wont",
  "can not": "can't cant cannot",
  "do not": "dont",
  "does not": "doesnt",
  "did not": "didnt",
  "is not": "isnt ain't aint",
  "was not": "wasnt",
  "has not": "hasnt",
  "have not": "havent",
  "would not": "wouldnt",
  "could not": "couldnt",
  "should not": "shouldnt",
  "let us": "let's",
  will: "wil wll",
  them: "em",
  about: "re regarding",
  am: "a.m",
  pm: "p.m",
  oclock: "o'clock",
  noon: "midday mid-day",
  monday: "mon",
  tuesday: "tue tues",
  wednesday: "weds wensday wendsday",
  thursday: "thu thur thurs",
  friday: "fri",
  february: "feb febuary",
  august: "aug",
  september: "sep sept",
  october: "oct",
  november: "nov",
  december: "dec",
  april: "apr",
  july: "jul",
});

/** Outside an action, these are as likely to be a name, a unit or a word of their own. */
export const DOUBTFUL_SHORTHAND = wordSet(`
  n w ph cal eve aft hr cos til till n/a mos nd inv docs bc fu fup f-up flwup followup follow-up checkin check-in callback call-back
`);

/** Typed with this capital, these are people and not shorthand. */
export const SHORT_NAMES = wordSet("Cal Eve Em Tomo");

export const CONTRACTIONS = meaningsOf({ will: "'ll", would: "'d", are: "'re", have: "'ve", not: "n't" });

/** After one of these, "'s" is "is". */
export const CONTRACTED_SUBJECTS = wordSet("he she it that there who what");

/** Also read when two letters are swapped or, in the longer ones, when one is missing. */
export const OFTEN_MISTYPED = wordSet(`
  call back send email follow chase quote invoice confirm check order phone book schedule remind need will
  today tomorrow tonight morning afternoon evening monday tuesday wednesday thursday friday saturday sunday minutes
`);

export const SPOKEN_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);

export const SPOKEN_TENS = meaningsOf({
  20: "twenty",
  30: "thirty",
  40: "forty",
  50: "fifty",
  60: "sixty",
  90: "ninety",
});

export const SPOKEN_ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

/** A full stop after one of these ends no sentence. */
export const ABBREVIATIONS = wordSet("mr mrs ms mx dr prof rev sgt approx vs e.g i.e attn incl ext ref tel");

/** Nor does one after these, unless a capital follows. */
export const SOFT_ABBREVIATIONS = wordSet(`
  a.m p.m st rd ave apt no inc ltd co corp dept etc appt pt inv acct esp mon tue tues wed thu thur thurs fri sat sun
  jan feb mar apr jun jul aug sep sept oct nov dec
`);

/** A full stop before one of these is part of an address or a file name. */
export const WEB_ENDINGS = wordSet(
  "com co org net io gov edu uk au nz ca ie app dev ai pdf doc docx xls xlsx csv jpg jpeg png zip",
);

/** Common words of languages that share English's alphabet, and are not English. */
export const FOREIGN_WORDS = wordSet(`
  el los las una que por para con del mañana llamar enviar hoy cliente está pero y les des une est pour avec demain
  rappeler envoyer il elle pas et du au à le der das und ist nicht mit morgen bitte anrufen ein eine für um uhr zu
  schicken che di domani alle chiamare não amanhã uma ligar às het een niet voor bellen naar och att imorgon się jutro
  nie na ko hai karna kal ke ka yang dan besok ang ng mga bukas
`);
