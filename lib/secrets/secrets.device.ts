import type * as SecureStore from "expo-secure-store";

import { SECRET_NAMES, type Secrets } from "./types";

export type SecureStoreApi = Pick<typeof SecureStore, "getItemAsync" | "setItemAsync" | "deleteItemAsync">;

export function createSecrets(store: SecureStoreApi): Secrets {
  return {
    get: (name) => store.getItemAsync(name),
    set: (name, value) => store.setItemAsync(name, value),
    remove: (name) => store.deleteItemAsync(name),
    async removeAll() {
      for (const name of SECRET_NAMES) await store.deleteItemAsync(name);
    },
  };
}
