import type { SecureStoreApi } from "@/lib/secrets/secrets.device";

import type { Handset } from "./handset";

/** Stands in for expo-secure-store. A browser has no keystore, so nothing here is protected. */
export function createSimulatedSecureStore({ keep }: Handset): SecureStoreApi {
  const store = keep<Record<string, string | undefined>>("secure-store", {});
  return {
    getItemAsync: async (key) => store.getState()[key] ?? null,
    setItemAsync: async (key, value) => void store.setState({ [key]: value }),
    deleteItemAsync: async (key) => void store.setState({ [key]: undefined }),
  };
}
