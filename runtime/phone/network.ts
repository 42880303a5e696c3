import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { SummaryMode } from "@/lib/summary/types";

/** Any connection counts, since the user's own server may be on a network with no internet. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  void getNetworkStateAsync().then(({ isConnected }) => listener(isConnected ?? true));
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected ?? true));
  return () => subscription.remove();
}

export const summaryMode = (): SummaryMode => "working";
