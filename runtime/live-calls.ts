import { createStore } from "zustand/vanilla";

import type { CallSnapshot } from "@/modules/telecom/types";

import { telecom } from "./phone/telecom";

/** Telecom's last snapshot. It stands apart from the engines, so that a ringing call loads none of them. */
export const liveCalls = createStore<CallSnapshot>((set) => {
  telecom.addListener("onSnapshot", (snapshot) => set(snapshot, true));
  return telecom.getSnapshot();
});
