import { pause } from "@/lib/pause";

import { watchCalls } from "./call-watch";
import { startContacts } from "./contacts";
import { watchNotes } from "./note-engine";
import { startDailySync } from "./daily-sync";
import { finishErase } from "./erase";
import { startReminders } from "./reminders";
import { startSummaries } from "./summary";
import { showFailure } from "./toast";

/** Each feature's start-up work, in order. One that fails does not hold up the rest. */
const STEPS: (() => unknown)[] = [
  finishErase,
  startReminders,
  startContacts,
  watchCalls,
  watchNotes,
  startDailySync,
  startSummaries,
];

let started = false;

/** Runs once the app has drawn and the settings have loaded, so that the keypad waits for none of it. */
export async function startApp(): Promise<void> {
  if (started) return;
  started = true;
  for (const step of STEPS) {
    try {
      await step();
    } catch (error) {
      showFailure(error);
    }
    await pause();
  }
}
