import { and, eq } from "drizzle-orm";

import { calls } from "@/drizzle/schema";
import type { EngineContext } from "@/lib/context";
import { createQueue } from "@/lib/queue";
import type { SettingsStore } from "@/lib/settings/store";
import type { EndedCall, TelecomModule } from "@/modules/telecom/types";

import { findGaps, readCall, storeCalls } from "./records";

const HOUR_MS = 3_600_000;
/** After this the user has come to the app for something else, and the call only waits in the queue. */
const POST_CALL_FRESH_MS = HOUR_MS;
/** A row is logged when its call ends, so it can start well before rows that have been read. */
const LOG_OVERLAP_MS = 24 * HOUR_MS;
/** A long gap is stored in parts, so that screens can read in between. */
const ROWS_PER_TRANSACTION = 100;

interface CallEngineNeeds extends Pick<EngineContext, "db" | "now" | "region"> {
  settings: SettingsStore;
  telecom: Pick<TelecomModule, "readJournal" | "acknowledgeJournal" | "readCallLog" | "getSnapshot">;
}

/** Turns ended calls into records, and knows which of them are still to be written up. */
export function createCallEngine({ db, now, region, settings, telecom }: CallEngineNeeds) {
  const enqueue = createQueue();
  const historyStart = () => settings.get().historyStartsAt;
  let logReadTo = 0;

  /** Resolves false, having stored nothing, if the data was erased after `ended` was read. */
  const store = (ended: EndedCall[], startWhenRead: number | null) =>
    db.atomically(async (tx) => {
      if (historyStart() !== startWhenRead) return false;
      await storeCalls(tx, ended, region(), now());
      return true;
    });

  async function notePostCallDue(ended: EndedCall[]) {
    const callId = ended.findLast((call) => call.wantsWriteUp)?.id ?? settings.get().postCallDue?.callId;
    // The rest of a conference can talk on long after its first person has left.
    const last = ended.findLast((call) => call.wantsWriteUp || call.conferenceId !== null);
    if (!callId || !last) return;
    await settings.update({ postCallDue: { callId, endedAt: last.startedAt + last.durationSec * 1000 } });
  }

  async function drain() {
    const start = historyStart();
    const ended = await telecom.readJournal();
    if (ended.length === 0 || !(await store(ended, start))) return;
    await notePostCallDue(ended);
    await telecom.acknowledgeJournal(ended.map(({ id }) => id));
  }

  async function fillGaps() {
    const start = historyStart();
    if (start === null) return settings.update({ historyStartsAt: now().getTime() });
    const log = await telecom.readCallLog(Math.max(start, logReadTo - LOG_OVERLAP_MS));
    const gaps = await findGaps(db, log, region());
    for (let from = 0; from < gaps.length; from += ROWS_PER_TRANSACTION) {
      await store(gaps.slice(from, from + ROWS_PER_TRANSACTION), start);
    }
    logReadTo = Math.min(log.at(-1)?.startedAt ?? logReadTo, now().getTime());
  }

  async function forgetPostCallDue() {
    if (settings.get().postCallDue) await settings.update({ postCallDue: null });
  }

  return {
    drainJournal: () => enqueue(drain),

    /** Null when there is no such call. Only one that has just ended waits for a write, so a full disk hides no other. */
    find: async (id: string) => (await readCall(db, id)) ?? enqueue(drain).then(() => readCall(db, id)),

    /** Adds the calls that only the system log has. The first run marks where history starts. */
    fillFromLog: () =>
      enqueue(async () => {
        await drain();
        await fillGaps();
      }),

    /** The call whose post-call screen should open now, if any. Each is given out once. */
    takePostCall: () =>
      enqueue(async () => {
        await drain();
        const due = settings.get().postCallDue;
        if (!due || telecom.getSnapshot().calls.length > 0) return null;
        await forgetPostCallDue();
        if (due.callId === settings.get().postCallPeeked) return null;
        return now().getTime() - due.endedAt <= POST_CALL_FRESH_MS ? due.callId : null;
      }),

    /** The same for a call that has ended this moment, without waiting for its record to reach the disk. */
    async peekPostCall() {
      const callId = (await telecom.readJournal()).findLast((call) => call.wantsWriteUp)?.id;
      if (!callId || callId === settings.get().postCallPeeked) return null;
      await settings.update({ postCallPeeked: callId });
      return callId;
    },

    /** The user has opened a post-call screen themselves, so no call that has ended by now should cover it. */
    skipPostCall: () =>
      enqueue(async () => {
        await drain();
        await forgetPostCallDue();
      }),

    async setLabels(callId: string, labelIds: string[]) {
      await db.update(calls).set({ labelIds, updatedAt: now() }).where(eq(calls.id, callId));
    },

    /** Takes the call out of the write-up queue. */
    async finishWriteUp(callId: string) {
      await db
        .update(calls)
        .set({ awaitsWriteUp: false, updatedAt: now() })
        .where(and(eq(calls.id, callId), eq(calls.awaitsWriteUp, true)));
    },
  };
}
