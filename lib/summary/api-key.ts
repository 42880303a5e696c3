import type { Secrets } from "@/lib/secrets/types";
import { INVISIBLES } from "@/lib/text/fold";

import { originOf } from "./server";
import type { SummaryServer } from "./types";

/** The key is stored behind the origin that it was typed for, and is given to no other. */
export async function keyFor(secrets: Secrets, server: SummaryServer): Promise<string | null> {
  const [origin, key] = (await secrets.get("summaryApiKey"))?.split(" ") ?? [];
  return origin === originOf(server) ? (key ?? null) : null;
}

/** A key is pasted with stray spaces and line breaks, or with the header's "Bearer" still on it. */
export const cleanKey = (typed: string) =>
  typed
    .replace(INVISIBLES, "")
    .replace(/^\s*Bearer\s+/i, "")
    .replace(/\s/g, "");

export function storeKey(secrets: Secrets, server: SummaryServer, typed: string): Promise<void> {
  return secrets.set("summaryApiKey", `${originOf(server)} ${cleanKey(typed)}`);
}
