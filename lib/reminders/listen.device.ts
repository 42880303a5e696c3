import type { NotificationResponse } from "expo-notifications";

import type { AlarmsModule } from "@/modules/alarms/types";
import type { CallSnapshot, TelecomModule } from "@/modules/telecom/types";

import type { ReminderEngine } from "./engine";
import { isReminderId } from "./ids";
import type { NotificationsApi } from "./notifications.device";
import type { PressAction } from "./types";

/** The library drops an alert after 3 seconds, and JavaScript that is that busy hears of it later still. */
const STALL_MS = 15_000;
const BUTTONS: PressAction[] = ["call", "snooze", "done"];

export type PressHandler = (response: NotificationResponse) => Promise<void>;

interface ListenerParts {
  notifications: NotificationsApi;
  alarms: Pick<AlarmsModule, "handlerIsSet">;
  /** Registers the task that Android runs for a press while the app is closed. */
  onBackgroundPress: (handler: PressHandler) => Promise<unknown>;
  telecom: Pick<TelecomModule, "addListener" | "getSnapshot">;
  now: () => Date;
  /** Called only once something happens, so that a ringing call does not wait for the database. */
  loadEngine: () => Promise<ReminderEngine>;
  onFailure: (error: unknown) => void;
}

/** A call's id begins with its start, which can be long before this run of the app. */
const startOfCalls = ({ calls: [oldest] }: CallSnapshot) => (oldest ? new Date(parseInt(oldest.id, 10)) : null);

/** Runs first in every start of the JavaScript: the app's, the call screen's and a background task's. */
export function listenForReminders(parts: ListenerParts) {
  const { notifications, telecom, now, loadEngine, onFailure } = parts;
  const inCall = () => telecom.getSnapshot().calls.length > 0;
  let callSince = startOfCalls(telecom.getSnapshot());

  const onPress: PressHandler = async ({ actionIdentifier, notification }) => {
    const alertId = notification.request.identifier;
    if (!isReminderId(alertId)) return;
    const action = BUTTONS.find((button) => button === actionIdentifier) ?? "open";
    await (await loadEngine()).press({ alertId, action }).then(notifications.clearLastNotificationResponse, onFailure);
  };

  notifications.setNotificationHandler({
    // No I/O here: with no answer in 3 seconds the reminder is dropped. During a call it waits silently in the shade.
    async handleNotification() {
      const loud = !inCall();
      return { shouldShowBanner: loud, shouldPlaySound: loud, shouldShowList: true, shouldSetBadge: false };
    },
    async handleError() {
      const unheard = { from: new Date(now().getTime() - STALL_MS), to: now() };
      const engine = await loadEngine();
      engine.noteUnheard(unheard);
      await engine.reconcile().catch(onFailure);
    },
  });
  parts.alarms.handlerIsSet();
  notifications.addNotificationResponseReceivedListener(onPress);

  telecom.addListener("onSnapshot", async (snapshot) => {
    const from = callSince;
    callSince = snapshot.calls.length > 0 ? (from ?? startOfCalls(snapshot)) : null;
    if (from && !callSince) await (await loadEngine()).callEnded({ from, to: now() }).catch(onFailure);
  });

  // The tap that started the app came before the listener.
  const waiting = notifications.getLastNotificationResponse();
  return Promise.all([parts.onBackgroundPress(onPress).catch(onFailure), waiting && onPress(waiting)]);
}
