import type { EndedCall } from "@/modules/telecom/types";

/**
 * One table for the Kotlin and the simulated phone. Both get each step's `event`. The Kotlin must then ask Android for
 * `asks`, and is told `android` in return, which the simulated phone works out for itself. Both must end the step with
 * the same snapshot, showing `calls`, and have produced just these `records`, `vibrations` and `notices`.
 */
export interface Step {
  event: [verb: string, ...args: unknown[]];
  asks?: string[];
  android?: unknown[][];
  /** Unchanged from the step before when left out. */
  calls?: string[];
  /** More that the snapshot must hold. */
  snapshot?: object;
  records?: Partial<EndedCall>[];
  vibrations?: string[];
  notices?: string[];
}

export const START = 1_800_000_000_000;
const [ANN, BEN, CAT] = ["+12025550101", "+12025550102", "+12025550103"];
export const CONTACTS = { [ANN]: "Ann", [BEN]: "Ben", [CAT]: "Cat" };

/** The id of the call that began this many seconds in. */
const at = (seconds: number) => `${START + seconds * 1000}`;
const [A, B, C] = [at(0), at(10), at(20)];

const line = (key: number, changes: object) => [["line", key, ...Object.entries(changes).flat()]];
const rings = (key: number, address: string | null, simSlot = 0) =>
  line(key, { state: "RINGING", incoming: true, canText: true, address, simSlot });
const dials = (key: number, address: string | null, simSlot = 0) => line(key, { state: "DIALLING", address, simSlot });
const up = (key: number, more = {}) => line(key, { state: "ACTIVE", canHold: true, ...more });
const held = (key: number) => line(key, { state: "HELD" });
const ends = (key: number, cause = "ANY_OTHER") => [...line(key, { state: "ENDING", cause }), ["removed", key]];
const conference = up(9, { isConference: true, simSlot: 0 });

const wait = (seconds: number): Step => ({ event: ["wait", seconds] });
const annRings: Step = { event: ["ring", { number: ANN }], android: rings(1, ANN), calls: ["Ann ringing"] };
const annIsDialled: Step = { event: ["placeCall", ANN, 0, []], android: dials(1, ANN), calls: ["Ann dialling"] };
const connects = { android: up(1), calls: ["Ann active"], vibrations: ["answer 2"] };
const withAnn: Step[] = [annRings, { event: ["answer", A], asks: ["1 Answer"], ...connects }];
const withBenToo: Step[] = [
  ...withAnn,
  wait(10),
  { event: ["placeCall", BEN, 0, []], android: [...held(1), ...dials(2, BEN)], calls: ["Ann held", "Ben dialling"] },
  {
    event: ["remoteAnswer"],
    android: up(2, { mergeableKey: 1 }),
    calls: ["Ann held", "Ben active"],
    vibrations: ["answer 2"],
  },
  wait(10),
];
const merge = (android: unknown[][]): Step => ({
  event: ["merge", B],
  asks: ["2 ConferenceWith(otherKey=1)"],
  android: [...conference, ...android],
  calls: ["Ann+Ben active"],
  snapshot: { calls: [{ id: A, number: null, connectedAt: START }] },
  vibrations: ["conference 2"],
});
const joined = [...up(1, { parentKey: 9 }), ...up(2, { parentKey: 9, mergeableKey: null })];
const conferenceEnds = (android: unknown[][]): Step => ({
  event: ["hangUp", A],
  asks: ["9 Disconnect"],
  android,
  calls: [],
  records: [
    { id: A, direction: "in", durationSec: 50, conferenceId: A, wantsWriteUp: true },
    { id: B, direction: "out", durationSec: 40, conferenceId: A, wantsWriteUp: false },
  ],
});
const legsEnd = [...ends(1, "UNSTATED"), ...ends(2, "UNSTATED")];
const hangsUp = (record: Partial<EndedCall>): Step => ({
  event: ["hangUp", A],
  asks: ["1 Disconnect"],
  android: ends(1),
  calls: [],
  records: [record],
});

export const SCENARIOS: Record<string, Step[]> = {
  "a labelled call on SIM 2, which the other side ends": [
    { event: ["placeCall", ANN, 1, ["lead", "vip"]], android: dials(1, ANN, 1), calls: ["Ann dialling"] },
    wait(5),
    { event: ["remoteAnswer"], ...connects, snapshot: { calls: [{ connectedAt: START + 5000 }] } },
    { event: ["sendTone", A, "5"], asks: ["1 Tone(digit=5)"] },
    { event: ["sendTone", A, "x"] },
    { event: ["setMuted", true], android: [["audio", true, "EARPIECE"]], snapshot: { muted: true } },
    { event: ["setRoute", "speaker"], android: [["audio", true, "SPEAKER"]], snapshot: { route: "speaker" } },
    wait(90),
    {
      event: ["remoteHangUp"],
      android: ends(1, "REMOTE"),
      calls: [],
      snapshot: { callScreenShowing: false, muted: false, route: "earpiece" },
      records: [
        { id: A, direction: "out", simSlot: 1, durationSec: 90, labelIds: ["lead", "vip"], wantsWriteUp: true },
      ],
      vibrations: ["hangup 2"],
    },
  ],
  "an outgoing call that nobody answers": [
    annIsDialled,
    wait(20),
    {
      event: ["remoteHangUp"],
      android: ends(1, "REMOTE"),
      calls: [],
      records: [{ direction: "out", connected: false, durationSec: 0, wantsWriteUp: true }],
    },
  ],
  "a call over the lock screen": [
    { event: ["lock", true] },
    ...withAnn,
    { event: ["answer", A] },
    wait(30),
    {
      ...hangsUp({ direction: "in", durationSec: 30 }),
      snapshot: { locked: true, callScreenShowing: true, ended: { id: A } },
      notices: ["Add a note: Ann"],
    },
    { event: ["hangUp", A] },
    { ...wait(8), snapshot: { callScreenShowing: false, ended: null } },
  ],
  "a call that ends behind another screen": [
    ...withAnn,
    { event: ["closeCallScreen"], snapshot: { callScreenShowing: false } },
    { event: ["showCallScreen"], snapshot: { callScreenShowing: true } },
    { event: ["closeCallScreen"] },
    { ...hangsUp({ wantsWriteUp: true }), notices: ["Add a note: Ann"] },
    { event: ["showCallScreen"], snapshot: { callScreenShowing: false } },
  ],
  "a missed call, and a withheld one in the same millisecond": [
    annRings,
    {
      event: ["remoteHangUp"],
      android: ends(1),
      calls: [],
      records: [{ id: A, direction: "missed", wantsWriteUp: false }],
      notices: ["Missed call: Ann, with buttons"],
    },
    {
      event: ["ring", { number: null, simSlot: 1 }],
      android: rings(2, null, 1),
      calls: ["null ringing"],
      snapshot: { calls: [{ canDeclineWithMessage: false }] },
    },
    {
      event: ["decline", `${A}-2`, "Later"],
      asks: ["2 Reject(message=null)"],
      android: ends(2, "DECLINED"),
      calls: [],
      records: [{ id: `${A}-2`, number: null, direction: "rejected", simSlot: 1 }],
      notices: ["Declined call: Number withheld"],
    },
  ],
  "declining with a message": [
    annRings,
    {
      event: ["decline", A, "In a meeting"],
      asks: ["1 Reject(message=In a meeting)"],
      android: ends(1),
      calls: [],
      records: [{ direction: "rejected", connected: false }],
      notices: ["Declined call: Ann, with buttons"],
    },
  ],
  "hold, swap, and a third call while one is active and one held": [
    ...withBenToo,
    {
      event: ["swap", B],
      asks: ["1 Unhold"],
      android: [...held(2), ...up(1, { mergeableKey: 2 })],
      calls: ["Ann active", "Ben held"],
    },
    { event: ["swap", B] },
    { event: ["ring", { number: CAT }], android: rings(3, CAT), calls: ["Ann active", "Ben held", "Cat ringing"] },
    {
      event: ["answer", C],
      asks: ["3 Answer"],
      android: [...ends(2), ...held(1), ...up(3, { mergeableKey: 1 })],
      calls: ["Ann held", "Cat active"],
      records: [{ id: B, durationSec: 10 }],
      vibrations: ["answer 2"],
    },
    {
      event: ["hangUp", C],
      asks: ["3 Disconnect"],
      android: [...ends(3), ...up(1, { mergeableKey: null })],
      calls: ["Ann active"],
      records: [{ id: C }],
    },
    { event: ["setHeld", A, true], asks: ["1 Hold"], android: held(1), calls: ["Ann held"] },
    { event: ["sendTone", A, "1"] },
    { event: ["setHeld", A, false], asks: ["1 Unhold"], android: up(1), calls: ["Ann active"] },
  ],
  "a conference whose calls become its children": [
    ...withBenToo,
    merge(joined),
    wait(30),
    conferenceEnds([...ends(1), ...ends(2), ...ends(9)]),
  ],
  "a VoLTE conference with new children": [
    ...withBenToo,
    merge([...legsEnd, ...up(3, { parentKey: 9, address: "2025550101" }), ...up(4, { parentKey: 9, address: BEN })]),
    wait(30),
    conferenceEnds([...ends(9), ...ends(3), ...ends(4)]),
  ],
  "a VoLTE conference with no children": [...withBenToo, merge(legsEnd), wait(30), conferenceEnds(ends(9))],
  "the first person leaves a conference": [
    ...withBenToo,
    merge(joined),
    {
      event: ["remoteHangUp", ANN],
      android: [...ends(1, "REMOTE"), ...line(2, { parentKey: null }), ...ends(9)],
      calls: ["Ben active"],
      records: [{ id: A, conferenceId: A, wantsWriteUp: true }],
      vibrations: ["hangup 2"],
    },
    {
      event: ["hangUp", B],
      asks: ["2 Disconnect"],
      android: ends(2),
      calls: [],
      records: [{ conferenceId: A, wantsWriteUp: false }],
    },
  ],
  "the first person is dropped alone, and a second tap does nothing": [
    ...withBenToo,
    merge(joined),
    {
      event: ["dropParticipant", A],
      asks: ["1 Disconnect"],
      android: [...ends(1), ...line(2, { parentKey: null }), ...ends(9)],
      calls: ["Ben active"],
      records: [{ id: A, conferenceId: A, wantsWriteUp: true }],
    },
    { event: ["dropParticipant", A] },
    { event: ["dropParticipant", B] },
  ],
  "a call from a car that needs a SIM": [
    {
      event: ["placeCall", ANN, null, []],
      android: line(1, { state: "CHOOSING_SIM", address: ANN }),
      calls: ["Ann choosing-sim"],
    },
    {
      event: ["chooseSim", A, "sim-1"],
      asks: ["1 UseAccount(accountId=sim-1)"],
      android: dials(1, ANN, 1),
      calls: ["Ann dialling"],
    },
    hangsUp({ simSlot: 1 }),
  ],
  "a SIM choice that is cancelled": [
    {
      event: ["placeCall", ANN, null, []],
      android: line(1, { state: "CHOOSING_SIM", address: ANN }),
      calls: ["Ann choosing-sim"],
    },
    { ...hangsUp({}), records: [] },
  ],
  "pauses and waits, which are dialled and never stored": [
    { event: ["placeCall", `${ANN},12;34#`, 0, []], android: dials(1, `${ANN},12;34#`), calls: ["Ann dialling"] },
    {
      event: ["remoteAnswer"],
      ...connects,
      android: [...up(1), ["postDialWait", 1, "34#"]],
      snapshot: { calls: [{ postDialWait: "34#" }] },
    },
    {
      event: ["continuePostDial", A, true],
      asks: ["1 PostDial(proceed=true)"],
      snapshot: { calls: [{ postDialWait: null }] },
    },
    { event: ["continuePostDial", A, true] },
    hangsUp({ number: ANN }),
  ],
  "an emergency call takes no label and no write-up": [
    {
      event: ["placeCall", "112", 1, ["lead"]],
      android: line(1, { address: "112", simSlot: 0, isEmergency: true }),
      calls: ["112 dialling"],
    },
    hangsUp({ labelIds: [], wantsWriteUp: false }),
  ],
  "voicemail takes no write-up": [
    { event: ["callVoicemail", 0], android: line(1, { isVoicemail: true, simSlot: 0 }), calls: ["Voicemail dialling"] },
    hangsUp({ number: null, wantsWriteUp: false }),
  ],
  "vibration follows the settings": [
    { event: ["haptics", 3, false] },
    annIsDialled,
    { event: ["remoteAnswer"], ...connects, vibrations: [] },
    { event: ["remoteHangUp"], android: ends(1, "REMOTE"), calls: [], records: [{}], vibrations: ["hangup 3"] },
    { event: ["haptics", 0, true] },
    { event: ["placeCall", ANN, 0, []], android: dials(2, ANN), calls: ["Ann dialling"] },
    { event: ["remoteAnswer"], android: up(2), calls: ["Ann active"] },
  ],
  "erasing leaves a live call, without its labels": [
    { ...annIsDialled, event: ["placeCall", ANN, 0, ["lead"]] },
    { event: ["erase"] },
    hangsUp({ labelIds: [] }),
  ],
};
