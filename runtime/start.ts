import { pause } from "@/lib/pause";

import { watchCalls } from "./call-watch";
import { startContacts } from "./contacts";
import { watchNotes } from "./note-engine";
import { startDailySync } from "./daily-sync";
import { finishErase } from "./erase";
import { startReminders } from "./reminders";
import { settings } from "./settings";
import { startSummaries } from "./summary";
import { showFailure } from "./toast";

type Step = () => unknown;

/** Each feature's start-up work, in order. One that fails does not hold up the rest. */
const STEPS: Step[] = [
  finishErase,
  startReminders,
  startContacts,
  watchCalls,
  watchNotes,
  startDailySync,
  startSummaries,
];

const begun = new Map<Step, Promise<unknown>>();

function once(step: Step) {
  if (!begun.has(step)) begun.set(step, settings.loaded.then(step).catch(showFailure));
  return begun.get(step);
}

/** Runs once the app has drawn, so that the keypad waits for none of it. */
export async function startApp(): Promise<void> {
  for (const step of STEPS) {
    await once(step);
    await pause();
  }
}

/** Android can start the call screen without the app. A callback written there must still be set when the call ends. */
export async function startCallbacks(): Promise<void> {
  for (const step of [finishErase, startReminders, watchNotes]) await once(step);
}
