/** Enough for the clauses of several notes of the greatest length. */
const CAPACITY = 2000;

const caches: Map<string, unknown>[] = [];

/** A bounded memo. When it is full, the oldest entry goes. */
export function createCache<Value>(): (key: string, compute: () => Value) => Value {
  const entries = new Map<string, Value>();
  caches.push(entries);
  return (key, compute) => {
    if (entries.has(key)) return entries.get(key) as Value;
    const value = compute();
    if (entries.size >= CAPACITY) entries.delete(entries.keys().next().value as string);
    entries.set(key, value);
    return value;
  };
}

/** The caches hold note text, so Erase all must empty them. */
export function forgetCachedClauses(): void {
  for (const entries of caches) entries.clear();
}
