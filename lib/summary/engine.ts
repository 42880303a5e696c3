import { addSeconds } from "date-fns/addSeconds";
import { and, eq, min } from "drizzle-orm";

import { summaries, type Note, type Summary } from "@/drizzle/schema";
import type { EngineContext } from "@/lib/context";
import { forgetDeletion } from "@/lib/database/deletions";
import type { Queries } from "@/lib/database/types";
import { describeFailure, Refusal } from "@/lib/failure";
import { createQueue } from "@/lib/queue";
import type { SettingsStore } from "@/lib/settings/store";
import { foldText } from "@/lib/text/fold";

import { faithfulPart } from "./faithful";
import { noteOfCall, readRequest } from "./request";
import { hasConsent, originOf } from "./server";
import { writeSummary } from "./summary.local";
import { supportedItems } from "./support";
import { Unreachable, type SummaryReply, type SummaryRequest, type SummaryServer, type SummaryService } from "./types";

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

/** What is stored of a reply. If none of a model's summary is true to the note, the phone's own stands in. */
function resultOf(
  reply: SummaryReply,
  request: SummaryRequest,
  note: Note,
  server: SummaryServer | null,
): Partial<Summary> {
  const checked = server ? faithfulPart(reply, request) : reply;
  const { summary, takeaways } = checked.summary ? checked : writeSummary(request);
  return {
    status: "done",
    summary,
    takeaways,
    actionItems: supportedItems(reply.actionItems, note, request.contactName),
    searchText: foldText([summary, ...takeaways].join(" ")),
    model: server && checked.summary ? server.model : null,
    cause: null,
  };
}

export async function readSummary(db: Queries, callId: string): Promise<Summary | null> {
  return (await db.select().from(summaries).where(eq(summaries.callId, callId)).get()) ?? null;
}

/** The queue is the pending rows, so it outlives the app. */
export function createSummaryEngine({ db, now, settings, server, serviceFor, isOnline }: SummaryNeeds) {
  const enqueue = createQueue();
  const inFlight = new Map<string, { stop: AbortController; ended: Promise<unknown> }>();
  let running = new AbortController();
  let pauses = 0;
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
      (reply) => resultOf(reply, request, note, target),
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

  const maySend = () => pauses === 0 && consented() && (!server() || isOnline());

  /** A call has one request at a time, and a newer one takes its place. */
  function send(row: Summary) {
    inFlight.get(row.callId)?.stop.abort();
    const stop = new AbortController();
    const ended = attempt(row, stop.signal).finally(() => {
      if (inFlight.get(row.callId)?.stop === stop) inFlight.delete(row.callId);
    });
    inFlight.set(row.callId, { stop, ended });
    return ended;
  }

  /** `early` also sends what is waiting out its back-off, for when the network may have come back. */
  function runQueue({ early = false } = {}) {
    const { signal } = running;
    return enqueue(async () => {
      for (const { callId } of await db.select().from(summaries).where(isPending()).orderBy(summaries.createdAt)) {
        await inFlight.get(callId)?.ended;
        const row = await readSummary(db, callId);
        if (signal.aborted || !maySend()) return;
        const isDue = row?.status === "pending" && (early || !row.retryAt || row.retryAt <= now());
        if (isDue && !inFlight.has(callId)) await send(row);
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
    const isNew = await db.atomically(async (tx) => {
      const read = await readRequest(tx, callId);
      const noteRevision = read?.note.revision ?? 0;
      const before = await readSummary(tx, callId);
      if (before?.noteRevision === noteRevision && !again) return false;
      if (read && !(consentedAtFirst && consented())) throw new Refusal(NEEDS_CONSENT);
      const state = read ? { status: "pending" as const } : { status: "skipped" as const, ...NO_RESULT };
      const set = { ...state, noteRevision, cause: null, attempts: 0, retryAt: null, updatedAt: now() };
      const id = before?.id ?? callId;
      await forgetDeletion(tx, summaries, id);
      await tx
        .insert(summaries)
        .values({ id, callId, createdAt: now(), ...set })
        .onConflictDoUpdate({ target: summaries.callId, set });
      return true;
    });
    // It goes ahead of older rows. If its row cannot be updated it stays pending, and the next run takes it up.
    const row = await readSummary(db, callId);
    if (isNew && row?.status === "pending" && maySend()) send(row).catch(() => {});
  }

  /** Drops whatever is in flight, so that a late reply writes nothing. */
  function abort() {
    running.abort();
    inFlight.forEach(({ stop }) => stop.abort());
    running = new AbortController();
  }

  async function emptyQueue() {
    abort();
    await db.update(summaries).set({ status: "failed", cause: STOPPED, updatedAt: now() }).where(isPending());
  }

  return {
    runQueue,
    abort,

    /** For work that replaces the notes, which no reply from before it may land on. */
    async pausedFor(work: () => Promise<unknown>) {
      pauses++;
      abort();
      try {
        await work();
      } finally {
        pauses--;
        runQueue().catch(() => {});
      }
    },

    summarise: (callId: string, noteStored?: Promise<void>) => ask(callId, noteStored, { again: true }),

    /** The automatic run, for a pause in typing and for leaving the note. */
    async noteSettled(callId: string, noteStored?: Promise<void>) {
      const automatic = settings.get().autoSummary && settings.get().premium;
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
