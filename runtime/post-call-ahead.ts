import { createStore } from "zustand/vanilla";

/** The live call whose post-call screen is being drawn ahead, out of sight. */
export const postCallAhead = createStore<{ callId: string | null }>(() => ({ callId: null }));
