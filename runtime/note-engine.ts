import type { Region } from "@/lib/action-items/types";
import type { OpenDraft } from "@/lib/notes/drafts";
import { partyTitle } from "@/lib/contacts/party";
import { createNoteEngine } from "@/lib/notes/engine";

import { callEngine } from "./calls";
import { context } from "./context";
import { onInterruption } from "./interruptions";
import { liveCalls } from "./live-calls";
import { locale } from "./locale";
import { drafts } from "./notes";
import { taskEngine } from "./tasks";
import { showFailure, showToast } from "./toast";

const reading = (): Region => ({ locale: locale.getState().tag });

export const noteEngine = createNoteEngine({ ...context, drafts, taskEngine, reading });

/** Save or Back: stores the note, sets the callbacks written in it, and says so. */
export async function leaveNote(draft: OpenDraft): Promise<void> {
  const [first, ...others] = await noteEngine.leave(draft);
  const { callId } = draft.get();
  if (callId && (await noteEngine.hasWriteUp(draft))) await callEngine.finishWriteUp(callId);
  if (!first?.dueAt) return;
  const when = locale.getState().formats.moment(first.dueAt, context.now());
  showToast({
    message:
      others.length > 0
        ? `${others.length + 1} callbacks set`
        : `Callback set for ${when} · ${partyTitle(first, context.region())}`,
  });
}

async function settleOpenNotes() {
  const unsettled = await drafts.unsettled();
  if (unsettled.length === 0) return;
  // A callback takes its SIM from the call's record, which exists only once the call has ended.
  await callEngine.drainJournal();
  for (const subject of unsettled) {
    if (liveCalls.getState().calls.every(({ id }) => id !== subject.callId)) await noteEngine.interrupt(subject);
  }
}

/** Sets the callbacks of notes that were never left: at start-up, after a kill, and at each interruption. */
export function watchNotes(): void {
  const settle = () => void settleOpenNotes().catch(showFailure);
  onInterruption(settle);
  settle();
}
