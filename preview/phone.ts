import { createHandset } from "./handset";
import { createSimulatedTelecom } from "./telecom";

/** The browser's one simulated phone: the handset, then a stand-in for each native module. */
export const handset = createHandset({
  storage: localStorage,
  region: new Intl.Locale(navigator.language).maximize().region,
});

export const simulatedTelecom = createSimulatedTelecom(handset);
