import { listenForReminders } from "@/lib/reminders/listen.device";

import { clock } from "./phone/clock";
import { alarms, notifications, onBackgroundPress } from "./phone/notifications";
import { telecom } from "./phone/telecom";
import { reminderEngine } from "./reminders";
import { showFailure } from "./toast";

/** Must run at the top of the entry file: a background task has no React root to start it. */
export function receiveReminders(): void {
  void listenForReminders({
    notifications,
    alarms,
    onBackgroundPress,
    telecom,
    now: clock.now,
    loadEngine: () => reminderEngine,
    onFailure: (error) => showFailure(error),
  });
}
