import type { Settings } from "@/lib/settings/types";
import type { Sim } from "@/modules/telecom/types";

export type SlottedSim = Sim & { slot: number };

export const simName = (slot: number) => `SIM ${slot + 1}`;

export const slottedSims = (sims: Sim[]) => sims.filter((sim): sim is SlottedSim => sim.slot !== null);

/** `wanted` is the SIM of the call being returned. Null leaves the choice to Android. */
export function slotToDial(sims: SlottedSim[], defaultSim: Settings["defaultSim"], wanted?: number | null) {
  const slots = sims.map(({ slot }) => slot);
  if (slots.length < 2) return slots[0] ?? null;
  if (defaultSim === "ask") return "ask";
  return [wanted, defaultSim].find((slot): slot is number => typeof slot === "number" && slots.includes(slot)) ?? null;
}
