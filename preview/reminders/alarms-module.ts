import type { AlarmsModule } from "@/modules/alarms/types";

import type { Handset } from "../handset";
import type { AlarmClock } from "./android";

const NOTICE = "alarms:overdue";

/** Stands in for modules/alarms, and for the library's own receiver, which sets the saved alarms again. */
export function createSimulatedAlarms(handset: Handset, { store, schedule, post }: AlarmClock): AlarmsModule {
  const { permissions, shade } = handset;
  const safetyNet = handset.keep("safety-net", { dueTimes: [] as number[], noticeChannel: "", lastRearm: 0 });

  function rearm() {
    const { dueTimes, noticeChannel } = safetyNet.getState();
    Object.values(store.getState().requests).forEach(schedule);
    safetyNet.setState({ lastRearm: handset.now() });
    const overdue = dueTimes.filter((at) => at <= handset.now()).length;
    if (overdue === 0) return;
    const body = overdue === 1 ? "1 reminder is waiting." : `${overdue} reminders are waiting.`;
    post({ id: NOTICE, title: "Callbacks overdue", body, category: null, channelId: noticeChannel }, NOTICE);
  }

  handset.onPower((event) => event === "boot" && rearm());
  permissions.store.subscribe((now, was) => now.exactAlarms === "granted" && was.exactAlarms !== "granted" && rearm());
  shade.onPress(NOTICE, () => handset.openApp("/tasks"));

  return {
    getAccess: async () => ({ exact: permissions.has("exactAlarms"), restricted: store.getState().restricted }),
    async openSystemSettings(page, channelId) {
      if (page === "notifications") permissions.set("notifications", "granted");
      if (page === "exact-alarms") permissions.set("exactAlarms", "granted");
      if (page === "app") store.setState({ restricted: false });
      store.setState(({ blockedChannels }) => ({ blockedChannels: blockedChannels.filter((id) => id !== channelId) }));
      await handset.resume();
    },
    getLastRearm: async () => safetyNet.getState().lastRearm,
    setDueTimes: async (dueTimes, noticeChannel) => safetyNet.setState({ dueTimes, noticeChannel }),
    clearOverdueNotice: async () => shade.remove(NOTICE),
    async erase() {
      safetyNet.setState({ dueTimes: [], lastRearm: 0 });
      shade.remove(NOTICE);
    },
  };
}
