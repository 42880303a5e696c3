import type { Settings } from "@/lib/settings/types";

const HOUR_MS = 60 * 60_000;

export const syncsDaily = (settings: Settings) => settings.syncEnabled && settings.premium;

/** A time in the future means that the clock was put back, and must not hold the sync up. */
const hasPassed = (ms: number, since: number | null, now: Date) =>
  since === null || Math.abs(now.getTime() - since) >= ms;

/** After a failure it waits an hour, since the app comes to the front with every call. */
export function isSyncDue(settings: Settings, lastTriedAt: number | null, now: Date): boolean {
  return (
    syncsDaily(settings) && hasPassed(24 * HOUR_MS, settings.lastSyncAt, now) && hasPassed(HOUR_MS, lastTriedAt, now)
  );
}
