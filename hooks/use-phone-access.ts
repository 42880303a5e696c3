import { useStore } from "zustand";

import { phoneAccess } from "@/runtime/phone-access";

/** By slot. Empty without the phone permission. */
export const useSims = () => useStore(phoneAccess, (state) => state.sims);

/** Null until it has been read. */
export const usePhoneAccess = () => useStore(phoneAccess, (state) => state.access);
