import { createHandset } from "@/preview/handset";

export function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
  };
}

/** A blank simulated phone whose clock stands at `start` until it is advanced. */
export function testHandset({ start = "2027-03-01T10:00:00", region = "US" } = {}) {
  const startMs = new Date(start).getTime();
  return createHandset({ storage: memoryStorage(), region, realNow: () => startMs });
}
