import type { AudioRoute } from "@/modules/telecom/types";

import type { Dialling } from "./dialling";
import type { Exchange } from "./exchange";
import type { Line } from "./state";

/** What the network has been sent. It is kept in memory only, since keyed digits are often PINs. */
export function createOutbox() {
  const tones: string[] = [];
  const texts: { number: string; message: string }[] = [];

  /** Sends the digits of a dial string up to its next wait. */
  function sendPostDial(line: Line) {
    const [digits = ""] = line.postDial.split(";");
    tones.push(...digits.replaceAll(",", ""));
    line.postDial = line.postDial.slice(digits.length);
  }

  return { tones, texts, sendPostDial };
}

export type Outbox = ReturnType<typeof createOutbox>;

/** The module's commands on live calls. */
export function createCommands(exchange: Exchange, dialling: Dialling, outbox: Outbox) {
  const { change, onLine, end, holdActive } = exchange;
  const shown = (callId: string) => exchange.snapshot().calls.find(({ id }) => id === callId);

  const setHeld = (callId: string, held: boolean) =>
    onLine(callId, (line, state) => {
      if (held && line.state === "active" && shown(callId)?.canHold) line.state = "held";
      if (held || line.state !== "held" || state.lines.some((other) => other.state === "dialling")) return;
      holdActive(state);
      line.state = "active";
    });

  return {
    setHeld,
    answer: (callId: string) =>
      onLine(callId, (line, state) => {
        if (line.state !== "ringing") return;
        const others = state.lines.filter((other) => other !== line);
        const inTheWay = others.filter(({ state }) => state !== "active" && (state !== "held" || others.length > 1));
        for (const other of inTheWay) end(state, other, "user");
        exchange.connect(state, line);
        state.callScreenShowing = true;
      }),
    decline: (callId: string, message: string | null) =>
      onLine(callId, (line, state) => {
        if (line.state !== "ringing") return;
        const [{ number }] = line.parties;
        if (number !== null && message?.trim()) outbox.texts.push({ number, message });
        end(state, line, "user");
      }),
    hangUp: (callId: string) => onLine(callId, (line, state) => end(state, line, "user")),
    dropParticipant: (personId: string) =>
      change((state) => {
        for (const line of state.lines) {
          const participant = line.parties.find(({ id }) => id === personId);
          if (participant && line.parties.length > 1) end(state, line, "user", participant);
        }
      }),
    async swap(callId: string) {
      const held = exchange.snapshot().calls.find(({ state }) => state === "held");
      if (held && shown(callId)?.canSwap) await setHeld(held.id, false);
    },
    merge: (callId: string) =>
      onLine(callId, (line, state) => {
        const held = state.lines.find((other) => other.state === "held");
        if (!held || !shown(callId)?.canMerge) return;
        const [older, newer] = state.lines.indexOf(held) < state.lines.indexOf(line) ? [held, line] : [line, held];
        const conferenceId = older.parties[0].conferenceId ?? older.parties[0].id;
        older.parties.push(...newer.parties);
        for (const party of older.parties) party.conferenceId ??= conferenceId;
        older.state = "active";
        state.lines = state.lines.filter((other) => other !== newer);
        exchange.vibrate(state, "conference");
      }),
    async sendTone(callId: string, key: string) {
      const state = shown(callId)?.state;
      if ((state === "active" || state === "dialling") && /^[\d*#]$/.test(key)) outbox.tones.push(key);
    },
    chooseSim: (callId: string, accountId: string) =>
      onLine(callId, (line, state) => {
        const sim = dialling.sims().find((candidate) => candidate.accountId === accountId);
        if (line.state !== "choosing-sim" || !sim) return;
        holdActive(state);
        line.state = "dialling";
        line.parties[0].simSlot = sim.slot;
      }),
    continuePostDial: (callId: string, proceed: boolean) =>
      onLine(callId, (line) => {
        const waiting = shown(callId)?.postDialWait ?? null;
        if (waiting === null) return;
        line.postDial = proceed ? waiting : "";
        outbox.sendPostDial(line);
      }),
    setMuted: (muted: boolean) =>
      change((state) => {
        if (state.lines.length > 0) state.muted = muted;
      }),
    setRoute: (route: AudioRoute) =>
      change((state) => {
        if (state.lines.length > 0 && exchange.snapshot().routes.includes(route)) state.route = route;
      }),
  };
}
