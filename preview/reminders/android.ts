import { shallow } from "zustand/vanilla/shallow";

import type { Handset } from "../handset";

const ALARM_LIMIT = 500;
const SHADE_LIMIT = 50;
const HOUR_MS = 3_600_000;

export interface SavedRequest {
  id: string;
  title: string;
  body: string;
  category: string | null;
  channelId: string;
  at: number;
}

export interface SimulatedButton {
  id: string;
  label: string;
  opensApp: boolean;
}

const without = <Value>(record: Record<string, Value>, id: string) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => key !== id));

/** Android's alarms and channels, and the library's saved requests. The two lists can disagree, as on a phone. */
export function createAlarmClock(handset: Handset) {
  const { permissions, shade } = handset;
  const store = handset.keep("reminders", {
    requests: {} as Record<string, SavedRequest>,
    alarms: {} as Record<string, { ringsAt: number; exact: boolean }>,
    channels: {} as Record<string, "high" | "normal">,
    blockedChannels: [] as string[],
    categories: {} as Record<string, SimulatedButton[]>,
    restricted: false,
  });

  function remove(id: string) {
    store.setState(({ requests, alarms }) => ({ requests: without(requests, id), alarms: without(alarms, id) }));
  }

  function schedule(request: SavedRequest) {
    const lead = request.at - handset.now();
    if (lead < 0) return remove(request.id);
    const { requests, alarms } = store.getState();
    // Each start of the app sets every alarm again, and each change here is a write to the browser's storage.
    if (alarms[request.id]?.exact && shallow(requests[request.id], request)) return;
    const full = !alarms[request.id] && Object.keys(alarms).length >= ALARM_LIMIT;
    const exact = permissions.has("exactAlarms");
    const alarm = { ringsAt: request.at + (exact ? 0 : Math.min(HOUR_MS, lead * 0.75)), exact };
    store.setState({
      requests: { ...requests, [request.id]: request },
      alarms: full ? alarms : { ...alarms, [request.id]: alarm },
    });
    if (full) throw new Error("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
  }

  /** Whatever cannot be shown is dropped without a word. */
  function post({ id, title, body, category, channelId }: Omit<SavedRequest, "at">, owner: string, silent = false) {
    const { channels, blockedChannels, categories } = store.getState();
    const full = shade.entries().filter((entry) => entry.id !== id).length >= SHADE_LIMIT;
    if (full || !permissions.has("notifications") || blockedChannels.includes(channelId)) return false;
    const actions = (categories[category ?? ""] ?? []).map(({ label }) => label);
    shade.post({ id, title, body, actions, owner, priority: silent ? "normal" : (channels[channelId] ?? "high") });
    return true;
  }

  function takeDue(): SavedRequest[] {
    const { alarms, requests, restricted } = store.getState();
    const due = Object.entries(alarms)
      .filter(([, { ringsAt }]) => !restricted && ringsAt <= handset.now())
      .sort(([, one], [, other]) => one.ringsAt - other.ringsAt);
    for (const [id] of due) remove(id);
    return due.flatMap(([id]) => requests[id] ?? []);
  }

  permissions.store.subscribe((state, before) => {
    if (before.exactAlarms !== "granted" || state.exactAlarms === "granted") return;
    const inexact = Object.entries(store.getState().alarms).filter(([, { exact }]) => !exact);
    store.setState({ alarms: Object.fromEntries(inexact) });
  });
  handset.onPower((event) => (event === "off" || event === "force-stop") && store.setState({ alarms: {} }));

  return { store, schedule, remove, post, takeDue };
}

export type AlarmClock = ReturnType<typeof createAlarmClock>;
