import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { handset } from "@/preview/phone";
import type { CallSnapshot } from "@/modules/telecom/types";
import { telecom } from "@/runtime/phone/telecom";

type Reading = string | number | boolean | null;

/** A reading of the simulated phone, taken again on each tick of its clock. */
export function usePhoneReading<Value extends Reading>(read: () => Value): Value {
  return useSyncExternalStore(handset.onTick, read);
}

function onSnapshot(listener: () => void) {
  const subscription = telecom.addListener("onSnapshot", listener);
  return () => subscription.remove();
}

export function useCallReading<Value extends Reading>(read: (snapshot: CallSnapshot) => Value): Value {
  return useSyncExternalStore(onSnapshot, () => read(telecom.getSnapshot()));
}

export const useLocked = () => useStore(handset.store, (state) => state.locked);
export const useShade = () => useStore(handset.shade.store, (state) => state.entries);
