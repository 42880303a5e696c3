import type { ReminderEngine } from "@/lib/reminders/engine";
import { listenForReminders } from "@/lib/reminders/listen.device";

import { clock } from "./phone/clock";
import { alarms, notifications, onBackgroundPress } from "./phone/notifications";
import { telecom } from "./phone/telecom";
import { showFailure } from "./toast";

/** Must run at the top of the entry file: a background task has no React root to start it. */
export function receiveReminders(loadEngine: () => Promise<ReminderEngine>): void {
  void listenForReminders({
    notifications,
    alarms,
    onBackgroundPress,
    telecom,
    now: clock.now,
    loadEngine,
    onFailure: (error) => showFailure(error),
  });
}
