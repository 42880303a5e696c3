import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/min";

import { INTERNET_ADDRESS, toDialString } from "./dial-string";

export { INTERNET_ADDRESS, toDialString };

const SHORT_CODE = /^\d{1,6}$/;
/** The usual ways of dialling abroad, which people keep in their contacts after they move. */
const EXIT_CODE = /^(?:00|011)(?=[1-9])/;
/** Hides or shows the caller's own number for one call. The person called is the same. */
const CALLER_ID_PREFIX = /^(?:\*67|\*82|[#*]31#)(?=\+?\d{7,}$)/;

export function countryOf(region: string | undefined): CountryCode | undefined {
  const country = region?.toUpperCase();
  return country && isSupportedCountry(country) ? country : undefined;
}

function homeCallingCode(region: string | undefined): string | undefined {
  const country = countryOf(region);
  return country && getCountryCallingCode(country);
}

function parse(dialled: string, region: string | undefined) {
  if (SHORT_CODE.test(dialled) || !/^\+?\d+$/.test(dialled)) return undefined;
  const atHome = parsePhoneNumberFromString(dialled, countryOf(region));
  if (EXIT_CODE.test(dialled) && !atHome?.isValid()) {
    const abroad = parsePhoneNumberFromString(dialled.replace(EXIT_CODE, "+"));
    if (abroad?.isValid()) return abroad;
  }
  return atHome?.isPossible() ? atHome : undefined;
}

/** The same for every way of writing one number. A short code or a fragment is its own digits, so it matches only itself. */
export function numberKeyOf(number: string | null, region: string | undefined): string | null {
  if (number && INTERNET_ADDRESS.test(number)) return number.toLowerCase();
  const [beforePause = ""] = toDialString(number ?? "").split(/[,;]/);
  const dialled = beforePause.replace(CALLER_ID_PREFIX, "");
  if (!/\d/.test(dialled)) return null;
  return parse(dialled, region)?.number ?? dialled;
}

/** National form at home, international form abroad, and as written when it is neither. */
export function formatNumber(number: string, region: string | undefined): string {
  const [, dialled = "", extension] = /^([^,;]*)(?:,(\d+))?$/.exec(toDialString(number)) ?? [];
  const parsed = parse(dialled, region);
  if (!parsed) return number;
  const isHome = parsed.countryCallingCode === homeCallingCode(region);
  const formatted = isHome ? parsed.formatNational() : parsed.formatInternational();
  return extension ? `${formatted} ext. ${extension}` : formatted;
}

/**
 * What to look for inside number keys, given part of a number: its digits, and its start in international form.
 * These are for suggestions and search. Only `numberKeyOf` says who a number is.
 */
export function keyFragments(partial: string, region: string | undefined): string[] {
  const home = homeCallingCode(region);
  const fragments = [
    partial,
    partial.replace(EXIT_CODE, "+"),
    home ? partial.replace(/^0(?=[1-9])/, `+${home}`) : partial,
    partial.length > 8 ? (numberKeyOf(partial, region) ?? partial) : partial,
  ];
  return [...new Set(fragments)];
}
