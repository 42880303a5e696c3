import type { DialResult, Sim } from "@/modules/telecom/types";

import type { Handset } from "../handset";
import type { Exchange } from "./exchange";
import { hasRoomToDial, logRowOf, recordOf, type Party } from "./state";

const CARRIERS = ["Personal", "Work"];
const REGIONAL_EMERGENCY_NUMBERS: Record<string, string> = { GB: "999", IE: "999", AU: "000", NZ: "111" };
const SERVICE_CODE = /^[*#].*#\*?$/;

export function createDialling(handset: Handset, exchange: Exchange) {
  const { permissions, region } = handset;

  const sims = (): Sim[] =>
    CARRIERS.slice(0, handset.store.getState().simCount).map((label, slot) => ({
      slot,
      accountId: `sim-${slot}`,
      label,
      region,
    }));

  const isEmergency = (dialString: string) => ["112", "911", REGIONAL_EMERGENCY_NUMBERS[region]].includes(dialString);

  /** The simulated Android has no default SIM of its own. */
  function slotFor(wanted: number | null) {
    const slots = sims().map(({ slot }) => slot);
    if (slots.includes(wanted)) return wanted;
    return slots.length === 1 ? 0 : null;
  }

  async function dial(dialString: string, simSlot: number | null, details: Partial<Party>): Promise<DialResult> {
    const [dialled = ""] = dialString.split(/[,;]/);
    const number = dialled.replace(/^[*#]31#(?=.)/, "").trim() || null;
    if (number === null && details.kind !== "voicemail") return "failed";
    const emergency = isEmergency(dialString);
    const party = emergency
      ? { number, incoming: false, simSlot: sims()[0]?.slot ?? null, kind: "emergency" as const }
      : { number, incoming: false, simSlot: slotFor(simSlot), ...details };

    if (!permissions.has("dialerRole") || !(emergency || permissions.has("phone"))) {
      await exchange.change((state) => {
        state.handedOff = exchange.newParty(state, party);
        exchange.notices.clear("handed-off");
        exchange.notices.handedOff(state.handedOff.id, `Calling ${number ?? "voicemail"}`);
      });
      return "handed-off";
    }

    // The network answers a service code, and Android refuses the others, with no call to show.
    const goesThrough = !SERVICE_CODE.test(dialled) && sims().length > 0;
    await exchange.change((state) => {
      if (!emergency && !(goesThrough && hasRoomToDial(state.lines))) return;
      const choosing = party.simSlot === null && !emergency;
      if (!choosing) exchange.holdActive(state);
      state.lines.push({
        state: choosing ? "choosing-sim" : "dialling",
        parties: [exchange.newParty(state, party)],
        postDial: dialString.slice(dialled.length),
      });
      state.callScreenShowing = true;
    });
    return "placed";
  }

  /** The user hangs up in the phone's own dialer and comes back to the app. */
  async function endHandedOffCall() {
    await exchange.change((state) => {
      if (state.handedOff) state.systemLog.push(logRowOf(recordOf(state.handedOff, handset.now())));
      state.handedOff = null;
    });
    exchange.notices.clear("handed-off");
    await handset.resume();
  }

  return { sims, isEmergency, dial, endHandedOffCall };
}

export type Dialling = ReturnType<typeof createDialling>;
