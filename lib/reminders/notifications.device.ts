import type * as Expo from "expo-notifications";

import type { AlarmsModule } from "@/modules/alarms/types";

import { isReminderId } from "./ids";
import { PROBLEMS, type Alert, type Problem, type ReminderPhone } from "./types";

/** The part of expo-notifications that the app uses. */
export type NotificationsApi = Pick<
  typeof Expo,
  | "addNotificationResponseReceivedListener"
  | "cancelAllScheduledNotificationsAsync"
  | "cancelScheduledNotificationAsync"
  | "clearLastNotificationResponse"
  | "dismissNotificationAsync"
  | "getAllScheduledNotificationsAsync"
  | "getLastNotificationResponse"
  | "getNotificationChannelAsync"
  | "getPermissionsAsync"
  | "getPresentedNotificationsAsync"
  | "requestPermissionsAsync"
  | "scheduleNotificationAsync"
  | "setNotificationCategoryAsync"
  | "setNotificationChannelAsync"
  | "setNotificationHandler"
>;

/** The values of the library's enums, which cannot be imported without loading its native modules. */
export const IMPORTANCE = { none: 2, default: 5, high: 6 };
const DATE_TRIGGER = "date" as Expo.SchedulableTriggerInputTypes.DATE;

/** Android never raises a channel's importance, so a change to one needs a new id. */
export const CHANNELS = { high: "reminders-high-1", normal: "reminders-normal-1" };

/** Android shows three buttons. */
const CALL = { identifier: "call", buttonTitle: "Call", options: { opensAppToForeground: true } };
const SNOOZE = { identifier: "snooze", buttonTitle: "Snooze 10 min", options: { opensAppToForeground: false } };
const DONE = { identifier: "done", buttonTitle: "Done", options: { opensAppToForeground: false } };

function requestFor({ id, title, body, buttons }: Alert) {
  const category = buttons === "none" ? {} : { categoryIdentifier: buttons };
  return { identifier: id, content: { title, body, sound: true, ...category } };
}

export function createReminderPhone(notifications: NotificationsApi, alarms: AlarmsModule): ReminderPhone {
  const isOff = async (channel: string) =>
    (await notifications.getNotificationChannelAsync(channel))?.importance === IMPORTANCE.none;

  async function shown() {
    const presented = await notifications.getPresentedNotificationsAsync();
    return presented.map(({ request }) => request.identifier).filter(isReminderId);
  }

  async function askForPermission(orSettings: boolean) {
    const { granted, canAskAgain } = await notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await notifications.requestPermissionsAsync();
    else if (orSettings) await alarms.openSystemSettings("notifications", null);
  }

  return {
    async prepare() {
      await notifications.setNotificationChannelAsync(CHANNELS.high, {
        name: "High-priority reminders",
        importance: IMPORTANCE.high,
        enableVibrate: true,
        vibrationPattern: [0, 400, 200, 400],
      });
      await notifications.setNotificationChannelAsync(CHANNELS.normal, {
        name: "Other reminders",
        importance: IMPORTANCE.default,
      });
      await notifications.setNotificationCategoryAsync("call", [CALL, SNOOZE, DONE]);
      await notifications.setNotificationCategoryAsync("task", [SNOOZE, DONE]);
    },

    async problems() {
      const { exact, restricted } = await alarms.getAccess();
      const found: Record<Problem, boolean> = {
        // Unlike `granted`, `status` also reflects the app-wide switch.
        permission: (await notifications.getPermissionsAsync()).status !== "granted",
        "high-channel": await isOff(CHANNELS.high),
        "normal-channel": await isOff(CHANNELS.normal),
        inexact: !exact,
        restricted,
      };
      return PROBLEMS.filter((problem) => found[problem]);
    },

    resolve(problem, orSettings) {
      if (problem === "permission") return askForPermission(orSettings);
      if (problem === "inexact") return alarms.openSystemSettings("exact-alarms", null);
      if (problem === "restricted") return alarms.openSystemSettings("app", null);
      return alarms.openSystemSettings("channel", problem === "high-channel" ? CHANNELS.high : CHANNELS.normal);
    },

    listed: async () => (await notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    shown,
    lastLapse: async () => new Date(await alarms.getLastLapse()),

    async arm(alert, at) {
      const trigger = { type: DATE_TRIGGER, date: at.getTime(), channelId: CHANNELS[alert.priority] };
      await notifications.scheduleNotificationAsync({ ...requestFor(alert), trigger });
    },
    disarm: (id) => notifications.cancelScheduledNotificationAsync(id),
    async show(alert) {
      const trigger = { channelId: CHANNELS[alert.priority] };
      await notifications.scheduleNotificationAsync({ ...requestFor(alert), trigger });
    },
    dismiss: (id) => notifications.dismissNotificationAsync(id),

    mirror: (dueTimes) => alarms.setDueTimes(dueTimes.map(Number), CHANNELS.high),
    clearOverdueNotice: () => alarms.clearOverdueNotice(),

    async erase() {
      await notifications.cancelAllScheduledNotificationsAsync();
      // Dismissing them all at once would take a live call's notification too.
      for (const id of await shown()) await notifications.dismissNotificationAsync(id);
      notifications.clearLastNotificationResponse();
      await alarms.erase();
    },
  };
}
