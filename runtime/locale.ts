import { getCalendars, getLocales } from "expo-localization";
import { createStore } from "zustand/vanilla";

import { createFormats } from "@/lib/time/formats";

import { afterEachResume } from "./resume";
import { settings } from "./settings";

function readLocale() {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  return {
    tag: languageTag,
    region: regionCode ?? undefined,
    uses24HourClock: uses24hourClock,
    /** 0 is Sunday. */
    weekStartsOn: (firstWeekday ?? 2) - 1,
    timeZone,
  };
}

function withFormats(read: ReturnType<typeof readLocale>) {
  return { ...read, formats: createFormats({ locale: read.tag, uses24HourClock: read.uses24HourClock }) };
}

/** The phone's locale, clock style and zone. A formatter keeps the zone that it was made in, so travel renews them. */
export const locale = createStore(() => withFormats(readLocale()));

afterEachResume(() => {
  const { formats: _formats, ...known } = locale.getState();
  const read = readLocale();
  if (JSON.stringify(read) !== JSON.stringify(known)) locale.setState(withFormats(read));
});

/** The SIM's country, since a phone set to American English may well have a British SIM. */
export const homeRegion = () => settings.get().simRegion ?? locale.getState().region;
