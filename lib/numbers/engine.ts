import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from "libphonenumber-js/min";

function parse(number: string, region: string | undefined) {
  const country = region?.toUpperCase();
  const parsed = parsePhoneNumberFromString(number, country && isSupportedCountry(country) ? country : undefined);
  return parsed?.isPossible() ? parsed : undefined;
}

/** What the keypad would hold for a typed, pasted or stored number: digits, `+`, `*`, `#`, pauses and waits. */
export function toDialString(input: string): string {
  return [...input.normalize("NFKC")].map((char) => (/[+*#,;]/.test(char) ? char : parseDigits(char))).join("");
}

/** The same for every way of writing one number. A short code is its own digits, so it matches only itself. */
export function numberKeyOf(number: string | null, region: string | undefined): string | null {
  const [dialled] = toDialString(number ?? "").split(/[,;]/);
  if (!dialled) return null;
  return /[*#]/.test(dialled) ? dialled : (parse(dialled, region)?.number ?? dialled);
}

/** National form at home, international form abroad, and as written when it is neither. */
export function formatNumber(number: string, region: string | undefined): string {
  const parsed = /[*#,;]/.test(number) ? undefined : parse(number, region);
  if (!parsed) return number;
  return parsed.country === region?.toUpperCase() ? parsed.formatNational() : parsed.formatInternational();
}
