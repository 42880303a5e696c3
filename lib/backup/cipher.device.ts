import type * as Crypto from "expo-crypto";

import type { Bytes, Cipher } from "./types";

type CryptoApi = Pick<typeof Crypto, "AESEncryptionKey" | "AESSealedData" | "aesEncryptAsync" | "aesDecryptAsync">;

/** Short enough to copy by hand, and far beyond guessing. */
const KEY_BITS = 128;

export function createCipher(crypto: CryptoApi): Cipher {
  const importKey = (key: string) => crypto.AESEncryptionKey.import(key, "hex");
  return {
    newKey: async () => (await crypto.AESEncryptionKey.generate(KEY_BITS)).encoded("hex"),
    async seal(plain, key, additionalData) {
      const sealed = await crypto.aesEncryptAsync(plain, await importKey(key), { additionalData });
      return (await sealed.combined()) as Bytes;
    },
    async open(sealed, key, additionalData) {
      // The browser's version reads a view's whole buffer, so it is handed a copy.
      const data = crypto.AESSealedData.fromCombined(new Uint8Array(sealed));
      const opening = crypto.aesDecryptAsync(data, await importKey(key), { additionalData });
      return (await opening.catch(() => null)) as Bytes | null;
    },
  };
}
