import type { NotificationResponse } from "expo-notifications";

import type { TelecomModule } from "@/modules/telecom/types";

import type { ReminderEngine } from "./engine";
import { isReminderId } from "./ids";
import type { NotificationsApi } from "./notifications.device";
import type { PressAction } from "./types";

/** The call screen can be in front this long before JavaScript listens, and the library drops what rings meanwhile. */
const START_UP_MS = 15_000;
const BUTTONS: PressAction[] = ["call", "snooze", "done"];

export type PressHandler = (response: NotificationResponse) => Promise<void>;

interface ListenerParts {
  notifications: NotificationsApi;
  /** Registers the task that Android runs for a press while the app is closed. */
  onBackgroundPress: (handler: PressHandler) => Promise<unknown>;
  telecom: Pick<TelecomModule, "addListener" | "getSnapshot">;
  now: () => Date;
  /** Called only once something happens, so that a ringing call does not wait for the database. */
  loadEngine: () => ReminderEngine;
  onFailure: (error: unknown) => void;
}

/** Runs first in every start of the JavaScript: the app's, the call screen's and a background task's. */
export function listenForReminders(parts: ListenerParts) {
  const { notifications, telecom, now, loadEngine, onFailure } = parts;
  const justNow = () => new Date(now().getTime() - START_UP_MS);
  const inCall = () => telecom.getSnapshot().calls.length > 0;
  let callSince = inCall() ? justNow() : null;

  const onPress: PressHandler = async ({ actionIdentifier, notification }) => {
    const alertId = notification.request.identifier;
    if (!isReminderId(alertId)) return;
    const action = BUTTONS.find((button) => button === actionIdentifier) ?? "open";
    await loadEngine().press({ alertId, action }).then(notifications.clearLastNotificationResponse, onFailure);
  };

  notifications.setNotificationHandler({
    // No I/O here: with no answer in 3 seconds the reminder is dropped. During a call it waits silently in the shade.
    async handleNotification() {
      const loud = !inCall();
      return { shouldShowBanner: loud, shouldPlaySound: loud, shouldShowList: true, shouldSetBadge: false };
    },
    handleError() {
      loadEngine().noteUnheard({ from: justNow(), to: now() });
      loadEngine().reconcile().catch(onFailure);
    },
  });
  notifications.addNotificationResponseReceivedListener(onPress);

  telecom.addListener("onSnapshot", ({ calls }) => {
    const from = callSince;
    callSince = calls.length > 0 ? (from ?? now()) : null;
    if (from && !callSince) return loadEngine().callEnded({ from, to: now() }).catch(onFailure);
  });

  // The tap that started the app came before the listener.
  const waiting = notifications.getLastNotificationResponse();
  return Promise.all([parts.onBackgroundPress(onPress).catch(onFailure), waiting && onPress(waiting)]);
}
