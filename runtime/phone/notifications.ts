import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import type { PressHandler } from "@/lib/reminders/listen.device";
import type { NotificationsApi } from "@/lib/reminders/notifications.device";

export { default as alarms } from "@/modules/alarms";

const PRESS_TASK = "reminder-press";

export const notifications: NotificationsApi = Notifications;

export function onBackgroundPress(handler: PressHandler): Promise<unknown> {
  // Android ends a background run soon after its task resolves, so the task waits for every write.
  defineTask<Notifications.NotificationTaskPayload>(PRESS_TASK, async ({ data }) => {
    if (data && "actionIdentifier" in data) await handler(data);
  });
  return Notifications.registerTaskAsync(PRESS_TASK);
}
