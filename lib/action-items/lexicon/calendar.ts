import { meaningsOf, wordSet } from "./word-list";

export const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];

export const MONTHS = "january february march april may june july august september october november december".split(
  " ",
);

/** Short forms that are also names or ordinary words. */
export const DOUBTFUL_WEEKDAYS = ["sun", "sat", "wed"];
export const DOUBTFUL_MONTHS = ["jan", "mar", "jun"];

/** The hour that is proposed for a vague part of a day. */
export const PART_HOURS: Record<string, number> = {
  "1st thing": 9,
  morning: 9,
  am: 9,
  breakfast: 8,
  "mid morning": 10,
  "late morning": 11,
  "before lunch": 11,
  lunchtime: 12,
  "lunch time": 12,
  lunch: 12,
  "after lunch": 14,
  afternoon: 14,
  pm: 14,
  "mid afternoon": 15,
  "late afternoon": 16,
  "after school": 16,
  eod: 17,
  eob: 17,
  cob: 17,
  cop: 17,
  "end of day": 17,
  "end of the day": 17,
  "end of play": 17,
  "end of business": 17,
  "close of play": 17,
  "close of business": 17,
  "last thing": 17,
  "after work": 18,
  teatime: 18,
  evening: 18,
  "after dinner": 19,
  "after tea": 19,
  tonight: 19,
  night: 19,
};

export const ZONES = meaningsOf({
  "America/New_York": "et est edt eastern",
  "America/Chicago": "ct cst cdt central",
  "America/Denver": "mt mst mdt mountain",
  "America/Los_Angeles": "pt pst pdt pacific",
  "America/Anchorage": "akst akdt",
  "America/Halifax": "ast adt atlantic",
  "Pacific/Honolulu": "hst",
  "Europe/London": "gmt bst uk",
  "Europe/Paris": "cet cest",
  "Europe/Athens": "eet eest",
  "Africa/Johannesburg": "sast",
  "Asia/Kolkata": "ist",
  "Asia/Singapore": "sgt",
  "Asia/Hong_Kong": "hkt",
  "Asia/Tokyo": "jst",
  "Australia/Sydney": "aest aedt aet",
  "Australia/Adelaide": "acst acdt",
  "Australia/Perth": "awst",
  "Pacific/Auckland": "nzt nzst nzdt",
  UTC: "utc zulu",
});

/** These name a zone only before "time". Two-word places are joined with an underscore. */
export const PLACES = meaningsOf({
  "America/New_York": "new_york ny nyc east_coast boston miami florida atlanta toronto",
  "America/Chicago": "chicago texas dallas houston",
  "America/Denver": "denver colorado calgary",
  "America/Phoenix": "phoenix arizona az",
  "America/Los_Angeles": "la los_angeles west_coast california seattle sf san_francisco vancouver",
  "America/Anchorage": "alaska",
  "America/Sao_Paulo": "sao_paulo",
  "Pacific/Honolulu": "hawaii",
  "Europe/London": "london british irish dublin lisbon",
  "Europe/Paris": "paris france french berlin germany german madrid spain spanish rome italy amsterdam zurich warsaw",
  "Africa/Lagos": "lagos nigeria",
  "Africa/Nairobi": "nairobi kenya",
  "Asia/Dubai": "dubai uae gulf",
  "Asia/Kolkata": "india indian mumbai delhi bangalore",
  "Asia/Singapore": "singapore manila",
  "Asia/Hong_Kong": "hong_kong hk china beijing shanghai",
  "Asia/Tokyo": "tokyo japan seoul korea",
  "Australia/Sydney": "sydney melbourne canberra",
  "Australia/Brisbane": "brisbane queensland qld",
  "Australia/Adelaide": "adelaide",
  "Australia/Perth": "perth",
  "Pacific/Auckland": "auckland nz new_zealand",
});

/** Regions that write the month before the day. */
export const MONTH_FIRST_REGIONS = wordSet("US CA PH PR GU VI AS MP UM FM MH");

/** A quick test for where a time phrase may start or end. Numbers, days, months and parts of a day come on top. */
export const OTHER_TIME_WORDS = wordSet(`
  today tomorrow yesterday noon midnight eow eom eoy eoq week weeks weekend month months year day days hour hours
  minutes min fortnight asap later soon oclock sharp
`);

export const TIME_LEADS = wordSet(`
  in within at by on before after around until between from this next last end early mid late start beginning half
  quarter a an the close w/c give couple coming
`);
