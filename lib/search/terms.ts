import { keyFragments, toDialString } from "@/lib/numbers/engine";
import { foldText } from "@/lib/text/fold";

export interface SearchTerms {
  /** Folded, and compared as plain text. */
  text: string;
  /** To look for in numbers. Empty unless what was typed is a number or part of one. */
  fragments: string[];
  /** To look for among words, whatever marks group them there. Null for too few to be a phone number. */
  digits: string | null;
}

const PART_OF_NUMBER = /^(?:tel:)?[\d\s()+./*#\u2010-\u2015-]+$/;
/** With this many digits, a number among words or letters is what was meant. */
const WHOLE_NUMBER = /\d{10}/;

/** Null when there is nothing to look for. */
export function searchTermsOf(typed: string, region: string | undefined): SearchTerms | null {
  const text = foldText(typed);
  if (!text) return null;
  const [dialled = ""] = toDialString(typed).split(/[,;]/);
  const isNumber = dialled && (PART_OF_NUMBER.test(text) || WHOLE_NUMBER.test(dialled));
  if (!isNumber) return { text, fragments: [], digits: null };
  // The last nine leave out a country code or trunk prefix, which the writer may have left out too.
  const digits = /\d{5,9}$/.exec(dialled)?.[0] ?? null;
  const forms = keyFragments(dialled, region);
  // A form that holds a shorter one finds nothing more, and each costs a comparison with every row.
  const fragments = forms.filter((form) => !forms.some((other) => other !== form && form.includes(other)));
  return { text, fragments, digits };
}

export function filterContacts<Entry extends { searchText: string; numberForms: string }>(
  directory: Entry[],
  terms: SearchTerms | null,
): Entry[] {
  if (!terms) return directory;
  const { text, fragments } = terms;
  return directory.filter(
    ({ searchText, numberForms }) => searchText.includes(text) || fragments.some((part) => numberForms.includes(part)),
  );
}
