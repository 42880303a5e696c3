/** The words of `list`, with those of any other lists. */
export function wordSet(list: string, ...others: Iterable<string>[]): ReadonlySet<string> {
  return new Set([...(list.match(/\S+/g) ?? []), ...others.flatMap((other) => [...other])]);
}

/** Turns `{ tomorrow: "tmrw tmr" }` into a look-up from each spelling to its meaning. `_` joins words. */
export function meaningsOf(spellings: Record<string, string>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(spellings).flatMap(([meaning, list]) =>
      list.split(" ").map((word) => [word.replaceAll("_", " "), meaning] as const),
    ),
  );
}

/** A list as one choice in a phrase. */
export const anyOf = (list: Iterable<string>) => `(${[...list].join("|")})`;

/**
 * Phrases are separated by commas or lines, and match whole words in the output of `lineOf`. Each is a regular
 * expression, in which `_` is any word, `_{0,2}` is up to two, `(a|b)?` may be left out, `!(a|b)` must not come next,
 * `=(a|b)` must, and `$` is the end. Brackets with `?`, `!` or `=` hold no other brackets.
 */
function patternOf(phrases: string): string {
  return `${phrases.trim().replace(/,\s+|\s*\n\s*/g, " |")} `
    .replace(/(\([^()]*\))\? /g, "($1 )?")
    .replace(/_(\{\d,\d\}\??|\*\??) /g, "(_ )$1")
    .replace(/([!=])(\([^()]*\)) /g, "(?$1$2 )")
    .replace(/\((?!\?)/g, "(?:")
    .replaceAll("$ ", "$$")
    .replaceAll("_", "\\S+");
}

/** Matches a line that opens with one of the phrases. */
export const opening = (phrases: string) => new RegExp(`^(?:${patternOf(phrases)})`);

/** Matches a line that holds one of the phrases. */
export const holding = (phrases: string) => new RegExp(`(?:^| )(?:${patternOf(phrases)})`);
