import type { EndedCall } from "@/modules/telecom/types";

import type { Handset } from "../handset";
import { createListeners } from "../listeners";
import { createNotices } from "./notices";
import { BLANK_STATE, foremost, idOf, logRowOf, recordOf, snapshotOf } from "./state";
import type { Line, Party, TelecomState } from "./state";

const ENDED_SCREEN_MS = 8_000;

export type CallerLookup = (number: string) => { name: string; photoUri?: string | null } | null | undefined;

/** The live calls, and all that happens when one starts or ends. */
export function createExchange(handset: Handset, lookUp: CallerLookup) {
  const store = handset.keep("telecom", BLANK_STATE);
  const notices = createNotices(handset);
  const events = createListeners<["onSnapshot" | "onJournalAppended" | "onDialIntent"]>();
  const isLocked = () => handset.store.getState().locked;

  /** Applies one step to a copy of the state, then tells the app in the order that Android would. */
  async function change(step: (state: TelecomState) => void, { appRunning = true } = {}) {
    const before = store.getState();
    const state: TelecomState = JSON.parse(JSON.stringify(before));
    step(state);
    const writeUp = state.writeUps.at(-1);
    const finished = before.lines.length > 0 && state.lines.length === 0;
    if (finished) afterLastCall(state);
    if (state.lines.length > 0 || !state.callScreenShowing) state.endedScreen = null;
    store.setState(state);
    // A phone also lists the call while its screen shows. Here that would put two Answer buttons on one page.
    notices.showLive(state.callScreenShowing ? undefined : foremost(state.lines));
    if (!appRunning) return;
    const appended = state.journal.length > before.journal.length;
    const backInApp = before.callScreenShowing && !state.callScreenShowing && !isLocked();
    await Promise.all([
      appended && events.emit("onJournalAppended"),
      events.emit("onSnapshot"),
      backInApp && handset.openApp(finished && writeUp ? `/post-call/${writeUp.id}` : undefined),
    ]);
  }

  function afterLastCall(state: TelecomState) {
    const latest = state.writeUps.at(-1);
    const straightToApp = state.callScreenShowing && !isLocked();
    if (!straightToApp) state.writeUps.forEach(notices.promptForNote);
    if (latest && state.callScreenShowing && isLocked()) {
      state.endedScreen = { call: latest, until: handset.now() + ENDED_SCREEN_MS };
    } else {
      state.callScreenShowing = false;
    }
    Object.assign(state, { writeUps: [], muted: false, route: "earpiece" });
  }

  function newParty(state: TelecomState, details: Pick<Party, "number" | "simSlot" | "incoming"> & Partial<Party>) {
    const startedAt = details.startedAt ?? handset.now();
    const taken = new Set([...state.lines.flatMap((line) => line.parties), ...state.systemLog].map(({ id }) => id));
    let id = `${startedAt}`;
    for (let copy = 2; taken.has(id); copy++) id = `${startedAt}-${copy}`;
    const contact = details.number !== null && handset.permissions.has("contacts") ? lookUp(details.number) : null;
    const party: Party = {
      id,
      startedAt,
      name: contact?.name ?? null,
      photoUri: contact?.photoUri ?? null,
      connectedAt: null,
      conferenceId: null,
      labelIds: [],
      kind: "person",
      ...details,
    };
    return party;
  }

  function vibrate({ haptics }: TelecomState, event: "answer" | "hangup" | "conference") {
    if (haptics[event] && haptics.level > 0) handset.vibrate(event, haptics.level);
  }

  function file(state: TelecomState, call: EndedCall) {
    state.journal.push(call);
    state.systemLog.push(logRowOf(call));
    if (call.direction === "missed" || call.direction === "rejected") notices.unanswered(call);
    if (call.wantsWriteUp) state.writeUps.push(call);
  }

  /** Ends a line, or only the call of one person in its conference. */
  function end(state: TelecomState, line: Line, by: "user" | "remote", only?: Party) {
    const [first, ...others] = line.parties.filter((party) => only && party !== only);
    if (line.state !== "choosing-sim") {
      for (const party of only ? [only] : line.parties) file(state, recordOf(party, handset.now(), by === "user"));
    }
    if (by === "remote" && line.parties[0].connectedAt !== null) vibrate(state, "hangup");
    if (first) line.parties = [first, ...others];
    else state.lines = state.lines.filter((other) => other !== line);
    // Android resumes a held call when the user ends the other one.
    const [remaining, another] = state.lines;
    if (!first && by === "user" && remaining?.state === "held" && !another) remaining.state = "active";
  }

  function holdActive(state: TelecomState) {
    for (const line of state.lines) if (line.state === "active") line.state = "held";
  }

  function connect(state: TelecomState, line: Line) {
    holdActive(state);
    line.state = "active";
    line.parties[0].connectedAt = handset.now();
    vibrate(state, "answer");
  }

  /** Runs a step on the named line, if it is still there. */
  const onLine = (callId: string, step: (line: Line, state: TelecomState) => void) =>
    change((state) => {
      const line = state.lines.find((candidate) => idOf(candidate) === callId);
      if (line) step(line, state);
    });

  const snapshot = () => snapshotOf(store.getState(), isLocked());

  return { store, notices, events, snapshot, change, onLine, newParty, file, end, holdActive, connect, vibrate };
}

export type Exchange = ReturnType<typeof createExchange>;
