import type { Settings } from "@/lib/settings/types";

const NEEDS_PREMIUM = { autoSummary: true, sync: true };

export type GatedFeature = keyof typeof NEEDS_PREMIUM;

/** The one gate. It stops new work only, so losing Premium hides no data. A feature's own switch is not checked here. */
export function hasFeature({ premium }: Pick<Settings, "premium">, feature: GatedFeature): boolean {
  return premium || !NEEDS_PREMIUM[feature];
}
