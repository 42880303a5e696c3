import type * as Expo from "expo-notifications";

import type { PressHandler } from "@/lib/reminders/listen.device";
import { CHANNELS, IMPORTANCE, type NotificationsApi } from "@/lib/reminders/notifications.device";

import type { Handset } from "../handset";
import { createListeners } from "../listeners";
import { createSimulatedAlarms } from "./alarms-module";
import { createAlarmClock, type SavedRequest } from "./android";

const OWNER = "expo-notifications";
const BODY_TAP = "expo.modules.notifications.actions.DEFAULT";
const SECOND_ALERT = "reminder:second:";
const HANDLER_TIMEOUT_MS = 3000;

const asNotification = (identifier: string) => ({ request: { identifier } }) as Expo.Notification;

/** Stands in for expo-notifications and modules/alarms, with the faults that they have on Android. */
export function createSimulatedReminders(handset: Handset) {
  const { permissions, shade } = handset;
  const clock = createAlarmClock(handset);
  const { store } = clock;
  const rings = createListeners<[request: SavedRequest, silent: boolean]>();
  /** Android starts the app's process for a press. In the browser it is always running. */
  const launches = createListeners();

  const newProcess = () => ({
    inFront: false,
    handlerIsSet: false,
    handler: null as Expo.NotificationHandler | null,
    listeners: createListeners<[Expo.NotificationResponse]>(),
    task: null as PressHandler | null,
    lastResponse: null as Expo.NotificationResponse | null,
  });
  let app = newProcess();

  async function receive(request: SavedRequest) {
    let silent = false;
    if (app.inFront && app.handlerIsSet) {
      const { handler } = app;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), HANDLER_TIMEOUT_MS)));
      const behaviour = await Promise.race([handler?.handleNotification(asNotification(request.id)), timeout]);
      clearTimeout(timer);
      if (!behaviour) return handler?.handleError?.(request.id, new Error("ERR_NOTIFICATION_TIMEOUT"));
      silent = !behaviour.shouldPlaySound;
    }
    if (!clock.post(request, OWNER, silent)) return;
    if (request.id.startsWith(SECOND_ALERT)) shade.remove(request.id.replace(SECOND_ALERT, "reminder:first:"));
    await rings.emit(request, silent);
  }

  /** One press comes as the last response, to the listeners, and to the background task as well. */
  async function deliver(id: string, label?: string) {
    const button = store.getState().categories.call?.find((candidate) => candidate.label === label);
    const response = { actionIdentifier: button?.id ?? BODY_TAP, notification: asNotification(id) };
    const started = app;
    app.lastResponse = response;
    await launches.emit();
    await Promise.all([app.listeners.emit(response), button && app.task?.(response)]);
    // A process that has died since has no screen to bring to the front.
    if (app === started && (button?.opensApp ?? true)) await handset.openApp();
  }

  handset.onTick(async () => {
    for (const request of clock.takeDue()) await receive(request);
  });
  handset.onResume(() => (app.inFront = true));
  handset.onPower((event) => event === "kill" && (app = newProcess()));
  shade.onPress(OWNER, ({ id }, label) => deliver(id, label));

  async function getPermissionsAsync() {
    const granted = permissions.has("notifications");
    const canAskAgain = permissions.status("notifications") !== "denied";
    return { granted, canAskAgain, status: granted ? "granted" : "denied" } as Expo.NotificationPermissionsStatus;
  }

  const notifications: NotificationsApi = {
    getPermissionsAsync,
    requestPermissionsAsync() {
      permissions.request("notifications");
      return getPermissionsAsync();
    },
    async setNotificationChannelAsync(id, { importance }) {
      const priority = importance >= IMPORTANCE.high ? "high" : "normal";
      store.setState(({ channels }) => ({ channels: { [id]: priority, ...channels } }));
      return null;
    },
    async getNotificationChannelAsync(id) {
      const { channels, blockedChannels } = store.getState();
      const importance = channels[id] === "high" ? IMPORTANCE.high : IMPORTANCE.default;
      const channel = { id, importance: blockedChannels.includes(id) ? IMPORTANCE.none : importance };
      return channels[id] ? (channel as Expo.NotificationChannel) : null;
    },
    async setNotificationCategoryAsync(identifier, actions) {
      const buttons = actions.map(({ identifier: id, buttonTitle, options }) => ({
        id,
        label: buttonTitle,
        opensApp: options?.opensAppToForeground ?? true,
      }));
      store.setState(({ categories }) => ({ categories: { ...categories, [identifier]: buttons } }));
      return { identifier, actions };
    },

    async scheduleNotificationAsync({ identifier: id = "", content, trigger }) {
      const { date, channelId = "" } = trigger as Partial<Expo.DateTriggerInput>;
      const { title, body, categoryIdentifier: category = null } = content;
      const request = {
        id,
        title: title ?? "",
        body: body ?? "",
        category,
        channelId,
        at: Number(date ?? handset.now()),
      };
      if (date === undefined) await receive(request);
      else clock.schedule(request);
      return id;
    },
    getAllScheduledNotificationsAsync: async () =>
      Object.keys(store.getState().requests).map((id) => asNotification(id).request),
    cancelScheduledNotificationAsync: async (id) => clock.remove(id),
    cancelAllScheduledNotificationsAsync: async () => store.setState({ requests: {}, alarms: {} }),
    getPresentedNotificationsAsync: async () => shade.entries().map(({ id }) => asNotification(id)),
    dismissNotificationAsync: async (id) => shade.remove(id),

    setNotificationHandler: (handler) => void (app.handler = handler),
    addNotificationResponseReceivedListener: (listener) => ({ remove: app.listeners.add(listener) }),
    getLastNotificationResponse: () => app.lastResponse,
    clearLastNotificationResponse: () => void (app.lastResponse = null),
  };

  const controls = {
    /** The alarms that Android really holds, soonest first. */
    alarms() {
      const { alarms, requests, channels } = store.getState();
      return Object.values(requests)
        .flatMap(({ id, title, body, at, channelId }) =>
          alarms[id] ? [{ id, title, body, at, priority: channels[channelId], exact: alarms[id].exact }] : [],
        )
        .sort((one, other) => one.at - other.at);
    },
    async setBackgroundRestricted(restricted: boolean) {
      store.setState({ restricted });
      await handset.resume();
    },
    async setChannelBlocked(blocked: boolean) {
      store.setState({ blockedChannels: blocked ? [CHANNELS.high] : [] });
      await handset.resume();
    },
  };

  return {
    notifications,
    alarms: createSimulatedAlarms(handset, clock, () => void (app.handlerIsSet = true)),
    onBackgroundPress: async (task: PressHandler) => void (app.task = task),
    controls,
    store,
    deliver,
    onLaunch: launches.add,
    onRing: rings.add,
    setInFront: (inFront: boolean) => void (app.inFront = inFront),
  };
}
