import type { EndedCall } from "@/modules/telecom/types";

import type { Handset } from "../handset";
import type { Outbox } from "./commands";
import type { Dialling } from "./dialling";
import type { Exchange } from "./exchange";
import { foremost, idOf, logRowOf, recordOf } from "./state";

interface Caller {
  /** Null is withheld. */
  number: string | null;
  simSlot?: number | null;
}

interface LoggedCall extends Caller, Partial<Pick<EndedCall, "direction" | "startedAt" | "durationSec">> {}

/** What the network, the other side and other apps can do to the simulated phone. */
export function createControls(handset: Handset, exchange: Exchange, dialling: Dialling, outbox: Outbox) {
  const { change, newParty, store } = exchange;

  /** A call that another dialer handled, which reaches only the system call log. */
  const logCall = ({ number, simSlot = 0, direction = "in", durationSec = 0, startedAt = handset.now() }: LoggedCall) =>
    change((state) => {
      const party = newParty(state, { number, simSlot, startedAt, incoming: direction !== "out" });
      state.systemLog.push(logRowOf({ ...recordOf(party, startedAt), direction, durationSec }));
    });

  return {
    logCall,
    /** Without the dialer role another app rings, and the call is missed there. */
    async ring({ number, simSlot = 0 }: Caller) {
      if (!handset.permissions.has("dialerRole")) return logCall({ number, simSlot, direction: "missed" });
      await change((state) => {
        const party = newParty(state, { number, simSlot, incoming: true });
        const busy = state.lines.some((line) => line.state === "ringing");
        if (busy) return exchange.file(state, recordOf(party, handset.now()));
        state.lines.push({ state: "ringing", parties: [party], postDial: "" });
        state.callScreenShowing ||= !handset.store.getState().locked || handset.permissions.has("fullScreenIntent");
      });
    },
    remoteAnswer: () =>
      change((state) => {
        const line = state.lines.find((candidate) => candidate.state === "dialling");
        if (state.handedOff) state.handedOff.connectedAt ??= handset.now();
        if (!line) return;
        exchange.connect(state, line);
        outbox.sendPostDial(line);
      }),
    /** `who` is a call's id or a person's number. Without it the ringing, else the foremost, call ends. */
    async remoteHangUp(who?: string) {
      if (store.getState().handedOff) return dialling.endHandedOffCall();
      await change((state) => {
        for (const line of state.lines) {
          const party = line.parties.find(({ id, number }) => id === who || number === who);
          const whole = who === undefined ? line === foremost(state.lines) : idOf(line) === who;
          if (whole || party) return exchange.end(state, line, "remote", whole ? undefined : party);
        }
      });
    },
    /** The journal and the shade get the call, and the app hears nothing until it next reads the journal. */
    missCallWhileDead: ({ number, simSlot = 0 }: Caller) =>
      change(
        (state) => exchange.file(state, recordOf(newParty(state, { number, simSlot, incoming: true }), handset.now())),
        { appRunning: false },
      ),
    /** With two SIMs the call waits for a choice. */
    dialFromCar: (number: string) => dialling.dial(number, null, {}),
    /** A tel: link in another app, given without its "tel:". */
    async openTelLink(dialString: string) {
      store.setState({ dialIntent: dialString });
      await exchange.events.emit("onDialIntent");
      await handset.openApp();
    },
    setBluetooth: (connected: boolean) =>
      change((state) => {
        state.bluetooth = connected;
        if (!connected && state.route === "bluetooth") state.route = "earpiece";
      }),
    calls: () => exchange.snapshot().calls,
    /** The number that the phone's own dialer was handed, while it has the call. */
    handedOffNumber: () => store.getState().handedOff?.number ?? null,
    tones: () => [...outbox.tones],
    /** The messages sent by declining. */
    texts: () => [...outbox.texts],
  };
}
