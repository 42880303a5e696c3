const FULL_WIDTH_SHIFT = 0xfee0;

/** Swaps typographic characters for plain ones, one for one, so that offsets still fit the note. */
export function foldCharacters(text: string): string {
  // A missed shift key gives "4;30".
  const typed = text.replace(/\b(\d\d?);(?=[0-5][05](?!\d))/g, "$1:");
  if (!/[^\n -~]/.test(typed)) return typed;
  return typed
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT))
    .replace(/[\u2018\u2019\u02bc\u00b4]/g, "'")
    .replace(/[\u2010-\u2013\u2212]/g, "-")
    .replace(/[\t\u00a0\u2000-\u200b\u200e\u200f\u202a-\u202f\u205f\u2060\u3000\ufeff]/g, " ")
    .replace(/\r\n/g, " \n")
    .replace(/[\r\v\f\u0085\u2028\u2029\u3002]/g, "\n");
}
