import { createReminderEngine } from "@/lib/reminders/engine";
import { createReminderPhone } from "@/lib/reminders/notifications.device";

import { placeCall } from "./calls";
import { context } from "./context";
import { requestScreen } from "./navigation";
import { alarms, notifications } from "./phone/notifications";
import { telecom } from "./phone/telecom";
import { afterEachResume } from "./resume";
import { settings } from "./settings";
import { taskEngine } from "./tasks";
import { showFailure } from "./toast";

export const reminderEngine = createReminderEngine({
  ...context,
  settings,
  phone: createReminderPhone(notifications, alarms),
  tasks: taskEngine,
  inCall: () => telecom.getSnapshot().calls.length > 0,
  openScreen: (path) => requestScreen(path),
  placeCall: (request) => placeCall(request),
});

export function startReminders(): void {
  const reconcile = () => reminderEngine.reconcile().catch(showFailure);
  reminderEngine.watch(showFailure);
  afterEachResume(reconcile);
  settings.store.subscribe((now, before) => now.repeatReminders !== before.repeatReminders && reconcile());
  void reconcile();
}

export const requestReminderAccess = () => reminderEngine.requestAccess();
export const eraseReminders = () => reminderEngine.erase();
