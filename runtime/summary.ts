import { onlineManager } from "@tanstack/query-core";
import Constants from "expo-constants";

import { Refusal } from "@/lib/failure";
import type { Settings } from "@/lib/settings/types";
import { keyFor } from "@/lib/summary/api-key";
import { summaryServiceAt } from "@/lib/summary/connect.device";
import { createSummaryEngine } from "@/lib/summary/engine";
import { serverRules } from "@/lib/summary/server";
import { createLocalSummaryService } from "@/lib/summary/summary.local";
import type { SummaryServer } from "@/lib/summary/types";

import { context, db } from "./context";
import { clock } from "./phone/clock";
import { summaryMode, watchOnline } from "./phone/network";
import { secrets } from "./phone/secrets";
import { afterEachResume } from "./resume";
import { settings } from "./settings";
import { showFailure } from "./toast";

const configured: Partial<SummaryServer> | undefined = Constants.expoConfig?.extra?.summary;
const configuredServer = configured?.endpoint ? (serverRules.safeParse(configured).data ?? null) : null;

/** The user's own server, else the configured one. Null when summaries are written on this phone. */
export const serverIn = ({ summaryServer }: Settings) => summaryServer ?? configuredServer;

export const summaryEngine = createSummaryEngine({
  ...context,
  settings,
  server: () => serverIn(settings.get()),
  isOnline: () => onlineManager.isOnline(),
  async serviceFor(server) {
    if (server) return summaryServiceAt(server, await keyFor(secrets, server));
    if (!configured?.endpoint) return createLocalSummaryService(summaryMode);
    const fault =
      "This version of the app has a summary server with no HTTPS address or no model. Set one in Settings.";
    return { summarise: () => Promise.reject(new Refusal(fault)) };
  },
});

let retryTimer: ReturnType<typeof setTimeout> | undefined;
const runDue = () => void summaryEngine.runQueue().catch(showFailure);
const runAll = () => void summaryEngine.runQueue({ early: true }).catch(showFailure);

async function waitForNextRetry() {
  const retryAt = await summaryEngine.nextRetryAt();
  clearTimeout(retryTimer);
  if (retryAt) retryTimer = setTimeout(runDue, Math.max(0, retryAt.getTime() - clock.now().getTime()) + 100);
}

export function startSummaries(): void {
  onlineManager.setEventListener(watchOnline);
  onlineManager.subscribe((online) => online && runAll());
  afterEachResume(runAll);
  clock.onJump(runDue);
  db.onChange((tables) => void (tables.has("summaries") && waitForNextRetry().catch(showFailure)));
  runAll();
}
