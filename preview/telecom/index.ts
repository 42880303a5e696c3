import type { PermissionState, TelecomModule, TelecomPermission } from "@/modules/telecom/types";

import type { Handset } from "../handset";
import { createCommands, createOutbox } from "./commands";
import { createControls } from "./controls";
import { createDialling } from "./dialling";
import { createExchange, type CallerLookup } from "./exchange";
import { NOTICE_OWNER } from "./notices";
import { BLANK_STATE, logRowOf, recordOf } from "./state";

/** Stands in for modules/telecom and for the Android beneath it. Each `connect()` is one run of the app. */
export function createSimulatedTelecom(handset: Handset, lookUp: CallerLookup = () => null) {
  const { permissions } = handset;
  const exchange = createExchange(handset, lookUp);
  const { store, change, notices } = exchange;
  const outbox = createOutbox();
  const dialling = createDialling(handset, exchange);
  const commands = createCommands(exchange, dialling, outbox);
  const subscriptions = new Set<() => void>();

  const showCallScreen = () => change((state) => void (state.callScreenShowing ||= state.lines.length > 0));
  const closeCallScreen = () => change((state) => void (state.callScreenShowing = false));

  async function openApp(path: string) {
    await closeCallScreen();
    await handset.openApp(path);
    return true;
  }

  const permissionState = (name: TelecomPermission): PermissionState => ({
    granted: permissions.has(name),
    canAskAgain: permissions.status(name) !== "denied",
  });

  function grantWithRole() {
    permissions.request("phone");
    permissions.request("callLog");
  }

  handset.store.subscribe((state, before) => state.locked !== before.locked && exchange.events.emit("onSnapshot"));

  handset.onTick(async () => {
    if (handset.now() >= (store.getState().endedScreen?.until ?? Infinity)) await closeCallScreen();
  });

  handset.onPower((event) => {
    if (event === "kill") subscriptions.forEach((remove) => remove());
    if (event !== "off") return;
    const { lines, systemLog } = store.getState();
    const cutOff = lines.flatMap((line) => line.parties).map((party) => logRowOf(recordOf(party, handset.now())));
    const { muted, route, writeUps, endedScreen, callScreenShowing, handedOff } = BLANK_STATE;
    store.setState({ muted, route, writeUps, endedScreen, callScreenShowing, handedOff });
    store.setState({ lines: [], systemLog: [...systemLog, ...cutOff] });
  });

  handset.shade.onPress(NOTICE_OWNER, async ({ id }, action) => {
    const [kind, callId = ""] = id.split(":");
    if (kind === "handed-off") return dialling.endHandedOffCall();
    if (kind === "note") return openApp(`/post-call/${callId}`);
    if (kind === "live") {
      if (action === "Answer") return commands.answer(callId);
      return action ? commands.hangUp(callId) : showCallScreen();
    }
    handset.shade.remove(id);
    if (action !== "Call back") return openApp(`/calls/${callId}${action ? "?remind=1" : ""}`);
    const missed = store.getState().systemLog.find((call) => call.id === callId);
    await handset.setLocked(false);
    // A phone asks in a dialog of Android's. Here the call screen does.
    if (missed?.number) await dialling.dial(missed.number, store.getState().asksForSim ? null : missed.simSlot, {});
  });

  const connect = (): TelecomModule => ({
    ...commands,
    addListener(name, listener) {
      const remove = exchange.events.add((event) => {
        if (event === name) return event === "onSnapshot" ? listener(exchange.snapshot()) : (listener as () => void)();
      });
      subscriptions.add(remove);
      return { remove };
    },

    getAccess: async () => ({
      roleHeld: permissions.has("dialerRole"),
      fullScreenAllowed: permissions.has("fullScreenIntent"),
      phone: permissionState("phone"),
      callLog: permissionState("callLog"),
    }),
    async requestRole() {
      if (permissions.request("dialerRole")) grantWithRole();
      return permissions.has("dialerRole");
    },
    async requestPermission(name) {
      if (name === "phone" || permissions.has("dialerRole")) permissions.request(name);
      return permissionState(name);
    },
    openSystemSettings(page) {
      if (page === "full-screen") return handset.grantInSystemSettings("fullScreenIntent");
      if (page === "app") return handset.grantInSystemSettings("phone", "callLog");
      return handset.grantInSystemSettings("dialerRole", "phone", "callLog");
    },

    getSims: async () => (permissions.has("phone") ? dialling.sims() : []),
    setAsksForSim: async (asksForSim) => store.setState({ asksForSim }),
    placeCall: (dialString, simSlot, labelIds) => dialling.dial(dialString, simSlot, { labelIds }),
    callVoicemail: (simSlot) => dialling.dial("", simSlot, { kind: "voicemail", name: "Voicemail" }),
    isEmergencyNumber: async (dialString) => dialling.isEmergency(dialString),
    takeDialIntent() {
      const { dialIntent } = store.getState();
      if (dialIntent !== null) store.setState({ dialIntent: null });
      return dialIntent;
    },

    getSnapshot: exchange.snapshot,
    callScreenDrawn: async () => {},
    showCallScreen,
    closeCallScreen,
    openApp,

    readJournal: async () => store.getState().journal,
    acknowledgeJournal: async (ids) =>
      store.setState(({ journal }) => ({ journal: journal.filter(({ id }) => !ids.includes(id)) })),
    async readCallLog(since) {
      if (!permissions.has("dialerRole") || !permissions.has("callLog")) return [];
      const { systemLog, journal } = store.getState();
      return systemLog
        .filter((row) => row.startedAt > since && !journal.some(({ id }) => id === row.id))
        .sort((a, b) => a.startedAt - b.startedAt);
    },

    setHapticPreferences: async (haptics) => store.setState({ haptics }),
    clearMissedCalls: async () => notices.clear("missed"),
    clearNotePrompt: async (callId) => notices.clear("note", callId),
    erase: () =>
      change((state) => {
        const { haptics, asksForSim } = BLANK_STATE;
        Object.assign(state, { journal: [], writeUps: [], dialIntent: null, haptics, asksForSim });
        for (const party of state.lines.flatMap((line) => line.parties)) party.labelIds = [];
        if (state.endedScreen) state.callScreenShowing = false;
        notices.clear("missed");
        notices.clear("note");
      }),
  });

  return { connect, controls: createControls(handset, exchange, dialling, outbox) };
}
