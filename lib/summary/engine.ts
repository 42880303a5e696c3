import { addSeconds } from "date-fns/addSeconds";
import { and, eq, isNull, lte, min, or } from "drizzle-orm";

import { summaries, type Summary } from "@/drizzle/schema";
import { hasFeature } from "@/lib/billing/gate";
import type { EngineContext } from "@/lib/context";
import { forgetDeletion } from "@/lib/database/deletions";
import type { Queries } from "@/lib/database/types";
import { describeFailure, Refusal } from "@/lib/failure";
import { createQueue } from "@/lib/queue";
import type { SettingsStore } from "@/lib/settings/store";
import { foldText } from "@/lib/text/fold";

import { noteOfCall, readRequest } from "./request";
import { hasConsent, originOf } from "./server";
import { supportedItems } from "./support";
import { Unreachable, type SummaryServer, type SummaryService } from "./types";

export const NEEDS_CONSENT = "Turn on AI summaries in Settings";
const STOPPED = "AI summaries were turned off or changed before this one was written.";
const FIRST_WAIT_SEC = 15;
const LONGEST_WAIT_SEC = 15 * 60;
const NO_RESULT = { summary: "", takeaways: [], actionItems: [], searchText: "" };

interface SummaryNeeds extends Pick<EngineContext, "db" | "now"> {
  settings: SettingsStore;
  /** Null when summaries are written on this phone. */
  server: () => SummaryServer | null;
  serviceFor: (server: SummaryServer | null) => Promise<SummaryService>;
  isOnline: () => boolean;
}

const isPending = () => eq(summaries.status, "pending");

export async function readSummary(db: Queries, callId: string): Promise<Summary | null> {
  return (await db.select().from(summaries).where(eq(summaries.callId, callId)).get()) ?? null;
}

/** The queue is the pending rows, so it outlives the app. */
export function createSummaryEngine({ db, now, settings, server, serviceFor, isOnline }: SummaryNeeds) {
  const enqueue = createQueue();
  let running = new AbortController();
  const consented = () => hasConsent(settings.get(), server());

  const change = (tx: Queries, callId: string, set: Partial<Summary>) =>
    tx
      .update(summaries)
      .set({ ...set, updatedAt: now() })
      .where(and(eq(summaries.callId, callId), isPending()));

  const tryLater = ({ attempts }: Summary, cause: string | null): Partial<Summary> => ({
    cause,
    attempts: attempts + 1,
    retryAt: addSeconds(now(), Math.min(FIRST_WAIT_SEC * 2 ** attempts, LONGEST_WAIT_SEC)),
  });

  async function attempt(row: Summary, signal: AbortSignal) {
    const target = server();
    const service = await serviceFor(target);
    const read = await readRequest(db, row.callId);
    if (!read) return change(db, row.callId, { status: "skipped", ...NO_RESULT });
    if (signal.aborted || !hasConsent(settings.get(), target)) return;

    const { request, note } = read;
    const outcome = await service.summarise(request, signal).then(
      ({ summary, takeaways, actionItems }): Partial<Summary> => ({
        status: "done",
        summary,
        takeaways,
        actionItems: supportedItems(actionItems, note, request.contactName),
        searchText: foldText([summary, ...takeaways].join(" ")),
        model: target?.model ?? null,
        cause: null,
      }),
      (error: unknown): Partial<Summary> =>
        error instanceof Unreachable
          ? tryLater(row, error.message)
          : { status: "failed", cause: describeFailure(error) },
    );
    await db.atomically(async (tx) => {
      const isCurrent = (await noteOfCall(tx, row.callId))?.revision === note.revision;
      if (signal.aborted) return;
      if (isCurrent) return change(tx, row.callId, { ...outcome, noteRevision: note.revision });
      // The reply is for an older note. A request made since then is already waiting its turn, and keeps it.
      if ((await readSummary(tx, row.callId))?.noteRevision === row.noteRevision)
        await change(tx, row.callId, tryLater(row, null));
    });
  }

  /** `early` also sends what is waiting out its back-off, for when the network may have come back. */
  function runQueue({ early = false } = {}) {
    const { signal } = running;
    return enqueue(async () => {
      const isDue = early ? undefined : or(isNull(summaries.retryAt), lte(summaries.retryAt, now()));
      for (const row of await db.select().from(summaries).where(and(isPending(), isDue)).orderBy(summaries.createdAt)) {
        if (signal.aborted || !consented() || (server() && !isOnline())) return;
        await attempt(row, signal);
      }
    });
  }

  /**
   * Stores the request and returns, so that nobody waits for the reply. `noteStored` is the note's own write. Consent
   * must hold before it as well as after, or consent given while it waited would send an older note.
   */
  async function ask(callId: string, noteStored: Promise<void> | undefined, { again }: { again: boolean }) {
    const consentedAtFirst = consented();
    await noteStored;
    await db.atomically(async (tx) => {
      const read = await readRequest(tx, callId);
      const noteRevision = read?.note.revision ?? 0;
      const before = await readSummary(tx, callId);
      if (before?.noteRevision === noteRevision && !again) return;
      if (read && !(consentedAtFirst && consented())) throw new Refusal(NEEDS_CONSENT);
      const state = read ? { status: "pending" as const } : { status: "skipped" as const, ...NO_RESULT };
      const set = { ...state, noteRevision, cause: null, attempts: 0, retryAt: null, updatedAt: now() };
      const id = before?.id ?? callId;
      await forgetDeletion(tx, summaries, id);
      await tx
        .insert(summaries)
        .values({ id, callId, createdAt: now(), ...set })
        .onConflictDoUpdate({ target: summaries.callId, set });
    });
    // A row that could not be updated stays pending, and the next run takes it up.
    runQueue().catch(() => {});
  }

  /** Drops whatever is in flight, so that a late reply writes nothing. */
  function abort() {
    running.abort();
    running = new AbortController();
  }

  async function emptyQueue() {
    abort();
    await db.update(summaries).set({ status: "failed", cause: STOPPED, updatedAt: now() }).where(isPending());
  }

  return {
    runQueue,
    abort,
    summarise: (callId: string, noteStored?: Promise<void>) => ask(callId, noteStored, { again: true }),

    /** The automatic run, for a pause in typing and for leaving the note. */
    async noteSettled(callId: string, noteStored?: Promise<void>) {
      const automatic = settings.get().autoSummary && hasFeature(settings.get(), "autoSummary");
      await (automatic && consented() ? ask(callId, noteStored, { again: false }) : noteStored);
    },

    /** The queue is emptied first, so that consent never sends an old note. */
    async giveConsent() {
      await emptyQueue();
      await settings.update({ aiConsent: true, consentedOrigin: originOf(server()) });
    },

    async withdrawConsent() {
      await settings.update({ aiConsent: false });
      await emptyQueue();
    },

    async nextRetryAt(): Promise<Date | null> {
      return (
        (
          await db
            .select({ at: min(summaries.retryAt) })
            .from(summaries)
            .where(isPending())
            .get()
        )?.at ?? null
      );
    },
  };
}
