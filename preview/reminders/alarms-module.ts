import type { AlarmsModule } from "@/modules/alarms/types";

import type { Handset } from "../handset";
import type { AlarmClock } from "./android";

const NOTICE = "alarms:overdue";

/** Stands in for modules/alarms, and for the library's own receiver, which sets the saved alarms again. */
export function createSimulatedAlarms(handset: Handset, clock: AlarmClock, handlerIsSet: () => void): AlarmsModule {
  const { store, schedule, post } = clock;
  const { permissions, shade } = handset;
  const safetyNet = handset.keep("safety-net", { dueTimes: [] as number[], noticeChannel: "", lastLapse: 0 });

  function rearm() {
    Object.values(store.getState().requests).forEach(schedule);
    afterLapse();
  }

  function afterLapse() {
    const { dueTimes, noticeChannel } = safetyNet.getState();
    safetyNet.setState({ lastLapse: handset.now() });
    const overdue = dueTimes.filter((at) => at <= handset.now()).length;
    if (overdue === 0) return;
    const body = overdue === 1 ? "1 reminder is waiting." : `${overdue} reminders are waiting.`;
    post({ id: NOTICE, title: "Callbacks overdue", body, category: null, channelId: noticeChannel }, NOTICE);
  }

  handset.onPower((event) => event === "boot" && rearm());
  permissions.store.subscribe((now, was) => {
    if (now.exactAlarms === "granted" && was.exactAlarms !== "granted") rearm();
    if (now.notifications === "granted" && was.notifications !== "granted") afterLapse();
  });
  store.subscribe((now, was) => now.blockedChannels.length < was.blockedChannels.length && afterLapse());
  shade.onPress(NOTICE, () => handset.openApp("/tasks"));

  return {
    handlerIsSet,
    getAccess: async () => ({ exact: permissions.has("exactAlarms"), restricted: store.getState().restricted }),
    async openSystemSettings(page, channelId) {
      if (page === "notifications") permissions.set("notifications", "granted");
      if (page === "exact-alarms") permissions.set("exactAlarms", "granted");
      if (page === "app") store.setState({ restricted: false });
      store.setState(({ blockedChannels }) => ({ blockedChannels: blockedChannels.filter((id) => id !== channelId) }));
      await handset.resume();
    },
    getLastLapse: async () => safetyNet.getState().lastLapse,
    setDueTimes: async (dueTimes, noticeChannel) => safetyNet.setState({ dueTimes, noticeChannel }),
    clearOverdueNotice: async () => shade.remove(NOTICE),
    async erase() {
      safetyNet.setState({ dueTimes: [], lastLapse: 0 });
      shade.remove(NOTICE);
    },
  };
}
