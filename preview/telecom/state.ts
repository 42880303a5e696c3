import type {
  AudioRoute,
  CallSnapshot,
  EndedCall,
  HapticPreferences,
  LiveCall,
  LiveCallState,
} from "@/modules/telecom/types";

/** One person's call, which becomes one record. */
export interface Party extends Pick<
  EndedCall,
  "id" | "number" | "name" | "simSlot" | "startedAt" | "conferenceId" | "labelIds"
> {
  photoUri: string | null;
  incoming: boolean;
  connectedAt: number | null;
  kind: "person" | "emergency" | "voicemail";
}

/** A line with several parties is a conference. */
export interface Line {
  state: LiveCallState;
  parties: [Party, ...Party[]];
  /** What is left of the dial string, from its first pause or wait. */
  postDial: string;
}

export interface TelecomState {
  lines: Line[];
  muted: boolean;
  route: AudioRoute;
  bluetooth: boolean;
  callScreenShowing: boolean;
  endedScreen: { call: EndedCall; until: number } | null;
  /** The calls that want a write-up once the last line has ended. */
  writeUps: EndedCall[];
  journal: EndedCall[];
  systemLog: EndedCall[];
  haptics: HapticPreferences;
  asksForSim: boolean;
  dialIntent: string | null;
  /** A call that the phone's own dialer is showing. */
  handedOff: Party | null;
}

export const BLANK_STATE: TelecomState = {
  lines: [],
  muted: false,
  route: "earpiece",
  bluetooth: false,
  callScreenShowing: false,
  endedScreen: null,
  writeUps: [],
  journal: [],
  systemLog: [],
  haptics: { level: 2, answer: true, hangup: true, conference: true },
  asksForSim: false,
  dialIntent: null,
  handedOff: null,
};

export const idOf = ({ parties: [first, second] }: Line) => (second && first.conferenceId) || first.id;

const isUp = (line: Line) => line.state === "active" || line.state === "held";

/** Android takes a second call only while the first is connected. */
export const hasRoomToDial = (lines: Line[]) => lines.length < 2 && lines.every(isUp);

export function foremost(lines: Line[]): Line | undefined {
  const urgency: LiveCallState[] = ["ringing", "choosing-sim", "dialling", "active", "held"];
  return urgency.flatMap((state) => lines.filter((line) => line.state === state))[0];
}

function describe(line: Line, lines: Line[]): LiveCall {
  const [first] = line.parties;
  const alone = line.parties.length === 1;
  const held = line.state === "active" ? lines.find((other) => other.state === "held") : undefined;
  return {
    id: idOf(line),
    number: alone ? first.number : null,
    name: alone ? first.name : null,
    photoUri: alone ? first.photoUri : null,
    state: line.state,
    direction: first.incoming ? "in" : "out",
    simSlot: first.simSlot,
    connectedAt: first.connectedAt,
    labelIds: first.labelIds,
    isEmergency: first.kind === "emergency",
    canHold: isUp(line) && first.kind !== "emergency",
    canSwap: held !== undefined,
    // A network cannot join calls on two SIMs.
    canMerge: held !== undefined && held.parties[0].simSlot === first.simSlot,
    canDeclineWithMessage: line.state === "ringing" && first.number !== null,
    participants: alone ? [] : line.parties.map(({ id, number, name }) => ({ id, number, name })),
    postDialWait: isUp(line) && line.postDial.startsWith(";") ? line.postDial.slice(1) : null,
  };
}

export function snapshotOf(state: TelecomState, locked: boolean): CallSnapshot {
  const { lines, muted, route, callScreenShowing } = state;
  return {
    calls: lines.map((line) => describe(line, lines)),
    muted,
    route,
    routes: state.bluetooth ? ["earpiece", "speaker", "bluetooth"] : ["earpiece", "speaker"],
    canAddCall: lines.length > 0 && hasRoomToDial(lines) && lines[0]?.parties[0].kind !== "emergency",
    locked,
    callScreenShowing,
    ended: state.endedScreen?.call ?? null,
  };
}

export function recordOf(party: Party, now: number, declined = false): EndedCall {
  const { id, number, name, simSlot, startedAt, conferenceId, labelIds, connectedAt, incoming } = party;
  const connected = connectedAt !== null;
  const unanswered = declined ? "rejected" : "missed";
  return {
    id,
    number,
    name,
    direction: !incoming ? "out" : connected ? "in" : unanswered,
    simSlot,
    startedAt,
    durationSec: connected ? Math.max(0, Math.floor((now - connectedAt) / 1000)) : 0,
    connected,
    conferenceId,
    labelIds,
    wantsWriteUp: (connected || !incoming) && party.kind === "person" && (conferenceId ?? id) === id,
  };
}

/** Android's log knows nothing of labels or conferences. */
export const logRowOf = (call: EndedCall): EndedCall => ({
  ...call,
  connected: call.durationSec > 0,
  conferenceId: null,
  labelIds: [],
  wantsWriteUp: false,
});
