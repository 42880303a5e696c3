import { createCallEngine } from "@/lib/calls/engine";
import { createCallPlacer, type CallRequest } from "@/lib/calls/placer";

import { context } from "./context";
import { clock } from "./phone/clock";
import { telecom } from "./phone/telecom";
import { settings } from "./settings";

export const callEngine = createCallEngine({ ...context, settings, telecom });

export const callPlacer = createCallPlacer({ now: clock.now, settings, telecom });

/** Asks for the SIM when set to ask, and resolves with whether the call went out. */
export async function placeCall(request: CallRequest): Promise<boolean> {
  await settings.loaded;
  return callPlacer.place(request);
}
