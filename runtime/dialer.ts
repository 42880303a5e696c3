import { createStore } from "zustand/vanilla";

import { toDialString } from "@/lib/numbers/engine";

import { requestScreen } from "./navigation";
import { telecom } from "./phone/telecom";

/** What the Dialer's keypad holds. It is kept outside React, so that a key redraws only what shows it. */
export const keypadEntry = createStore(() => ({ digits: "" }));

/** Fills in what another app asked to dial, and says whether one did. Only the user's own tap places the call. */
export function takeDialIntent(): boolean {
  const asked = telecom.takeDialIntent();
  if (asked === null) return false;
  keypadEntry.setState({ digits: toDialString(asked) });
  requestScreen("/");
  return true;
}
