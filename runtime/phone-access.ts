import { createStore } from "zustand/vanilla";

import { slottedSims, type SlottedSim } from "@/lib/calls/sims";
import type { TelecomAccess, TelecomPermission } from "@/modules/telecom/types";

import { telecom } from "./phone/telecom";
import { settings } from "./settings";
import { showToast } from "./toast";

/** `access` is null until it has been read. */
export const phoneAccess = createStore<{ access: TelecomAccess | null; sims: SlottedSim[] }>(() => ({
  access: null,
  sims: [],
}));

export async function refreshPhoneAccess(): Promise<void> {
  const [access, sims] = await Promise.all([telecom.getAccess(), telecom.getSims()]);
  phoneAccess.setState({ access, sims: slottedSims(sims) });
  const simRegion = sims.find(({ region }) => region)?.region;
  if (simRegion && simRegion !== settings.get().simRegion) await settings.update({ simRegion });
}

/** In the order that Android requires. Resolves with whether this is now the default phone app. */
export async function requestPhoneAccess(): Promise<boolean> {
  const roleHeld = await telecom.requestRole();
  await telecom.requestPermission("phone");
  if (roleHeld) await telecom.requestPermission("callLog");
  await refreshPhoneAccess();
  return roleHeld;
}

/** Prompts while Android still will, and opens the app's system settings once it will not. */
export async function grantPermission(permission: TelecomPermission): Promise<void> {
  const { canAskAgain } = (await telecom.getAccess())[permission];
  await (canAskAgain ? telecom.requestPermission(permission) : telecom.openSystemSettings("app"));
  await refreshPhoneAccess();
}

/** After two refusals Android shows no prompt, which looks like a third. So a refusal offers its settings. */
export async function retryRole(): Promise<void> {
  if (await requestPhoneAccess()) return;
  showToast({
    message: "Choose Call Manager as the phone app in Android's settings.",
    action: { label: "Open", run: () => telecom.openSystemSettings("default-apps") },
  });
}
