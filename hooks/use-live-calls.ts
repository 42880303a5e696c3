import { useStore } from "zustand";

import { liveCalls } from "@/runtime/live-calls";

export const useLiveCalls = () => useStore(liveCalls);

export const usePhoneLocked = () => useStore(liveCalls, (snapshot) => snapshot.locked);
