import { createStore } from "zustand/vanilla";

import { Refusal } from "@/lib/failure";
import { INTERNET_ADDRESS, toDialString } from "@/lib/numbers/engine";
import type { SettingsStore } from "@/lib/settings/store";
import type { DialResult, TelecomModule } from "@/modules/telecom/types";

import { slotToDial, slottedSims, type SlottedSim } from "./sims";

/** Android takes a moment to show a call, and a second tap in that moment would place another. */
const DOUBLE_TAP_MS = 1000;
const SERVICE_CODE = /^[*#].*#\*?$/;

export interface CallRequest {
  /** Null, for a withheld caller, is refused. */
  number: string | null;
  /** The SIM of the call being returned. "Ask each time" still asks. */
  simSlot?: number | null;
}

export interface SimQuestion {
  sims: SlottedSim[];
  /** Null calls it off. */
  answer: (slot: number | null) => void;
}

interface PlacerNeeds {
  now: () => Date;
  settings: SettingsStore;
  telecom: Pick<TelecomModule, "placeCall" | "callVoicemail" | "isEmergencyNumber" | "getSims">;
}

/** Places calls. It has no database, so a broken one cannot stop a call. */
export function createCallPlacer({ now, settings, telecom }: PlacerNeeds) {
  const store = createStore(() => ({ nextLabelIds: [] as string[], simQuestion: null as SimQuestion | null }));
  let latest: { target: string; until: number } | null = null;
  const hasJustDialled = () => latest !== null && now().getTime() < latest.until;

  function askForSim(sims: SlottedSim[]) {
    store.getState().simQuestion?.answer(null);
    return new Promise<number | null>((resolve) => {
      const answer = (slot: number | null) => {
        store.setState({ simQuestion: null });
        resolve(slot);
      };
      store.setState({ simQuestion: { sims, answer } });
    });
  }

  async function onChosenSim(wanted: CallRequest["simSlot"], dial: (slot: number | null) => Promise<DialResult>) {
    const sims = slottedSims(await telecom.getSims());
    const slot = slotToDial(sims, settings.get().defaultSim, wanted);
    if (slot !== "ask") return dial(slot);
    const chosen = await askForSim(sims);
    return chosen === null ? null : dial(chosen);
  }

  /** Resolves with whether the call went out. */
  async function once(target: string, dial: () => Promise<DialResult | null>): Promise<boolean> {
    if (latest?.target === target && hasJustDialled()) return false;
    const attempt = { target, until: Infinity };
    latest = attempt;
    let result: DialResult | null = null;
    try {
      result = await dial();
    } finally {
      attempt.until = result === "placed" || result === "handed-off" ? now().getTime() + DOUBLE_TAP_MS : 0;
    }
    if (result === "failed") throw new Refusal("This phone could not place the call. Check its SIM and phone app.");
    return result !== null;
  }

  async function dialPerson(dialString: string, slot: number | null) {
    const result = await telecom.placeCall(dialString, slot, store.getState().nextLabelIds);
    if (result !== "failed") store.setState({ nextLabelIds: [] });
    // What follows a pause is often a PIN. The call has gone out, whether or not the offer of a note can be stored.
    const [handedOffNumber] = dialString.split(/[,;]/);
    if (result === "handed-off") await settings.update({ handedOffNumber }).catch(() => {});
    return result;
  }

  return {
    store,
    hasJustDialled,

    async place({ number, simSlot }: CallRequest): Promise<boolean> {
      if (INTERNET_ADDRESS.test(number ?? ""))
        throw new Refusal("That is an internet address, which a SIM cannot call.");
      const dialString = toDialString(number ?? "");
      if (!/^[^,;]*\d/.test(dialString)) throw new Refusal("There is no number to call.");
      return once(dialString, async () => {
        if (await telecom.isEmergencyNumber(dialString)) {
          store.getState().simQuestion?.answer(null);
          return telecom.placeCall(dialString, null, []);
        }
        return onChosenSim(simSlot, (slot) =>
          SERVICE_CODE.test(dialString) ? telecom.placeCall(dialString, slot, []) : dialPerson(dialString, slot),
        );
      });
    },

    callVoicemail: () => once("voicemail", () => onChosenSim(null, (slot) => telecom.callVoicemail(slot))),

    /** Once the lines are clear, the same number again is a redial. */
    allowRedial() {
      latest = null;
    },
  };
}
