import { meaningsOf, wordSet } from "./word-list";

export const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];

export const MONTHS = "january february march april may june july august september october november december".split(
  " ",
);

/** Short forms that are also names or ordinary words. */
export const DOUBTFUL_WEEKDAYS = ["sun", "sat", "wed"];
export const DOUBTFUL_MONTHS = ["jan", "mar", "jun"];

/** The hour that is proposed for a vague part of a day. */
export const PART_HOURS = meaningsOf({
  8: "breakfast",
  9: "1st_thing morning am",
  10: "mid_morning",
  11: "late_morning before_lunch",
  12: "lunchtime lunch_time lunch",
  14: "after_lunch afternoon pm",
  15: "mid_afternoon",
  16: "late_afternoon after_school",
  17: "eod eob cob cop end_of_day end_of_the_day end_of_play end_of_business close_of_play close_of_business last_thing",
  18: "after_work teatime evening",
  19: "after_dinner after_tea tonight night",
});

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

/** These name a zone only before "time". */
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

/** Time words besides numbers, days, months and parts of a day. */
export const OTHER_TIME_WORDS = wordSet(`
  today tomorrow yesterday noon midnight eow eom eoy eoq week weeks weekend month months year day days hour hours
  minutes min fortnight asap later soon oclock sharp
`);
