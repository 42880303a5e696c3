export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}

/** Turns `{ tomorrow: "tmrw tmr" }` into a look-up from each spelling to its meaning. */
export function meaningsOf(spellings: Record<string, string>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(spellings).flatMap(([meaning, list]) => list.split(" ").map((word) => [word, meaning] as const)),
  );
}
