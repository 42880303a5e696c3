import { unpackBody, type Backup } from "@/lib/backup/body";
import { checkEnvelope, openEnvelope, sealEnvelope } from "@/lib/backup/envelope";
import { formatRecoveryCode, parseRecoveryCode } from "@/lib/backup/recovery-code";
import { BackupFault, type Bytes, type Cipher } from "@/lib/backup/types";
import { createQueue } from "@/lib/queue";
import type { Secrets } from "@/lib/secrets/types";

/** This phone's one key, which the user knows as the recovery code. */
export function createKeyring(cipher: Cipher, secrets: Secrets) {
  const enqueue = createQueue();
  const storedKey = () => secrets.get("recoveryCode");
  const adopt = (key: string) => secrets.set("recoveryCode", key);

  /** Queued, since two first uses at once would make two keys. */
  const ownKey = () =>
    enqueue(async () => {
      const stored = await storedKey();
      if (stored) return stored;
      const made = await cipher.newKey();
      await adopt(made);
      return made;
    });

  return {
    adopt,
    hasKey: async () => (await storedKey()) !== null,
    recoveryCode: async () => formatRecoveryCode(await ownKey()),
    seal: async (body: Bytes, key?: string) => sealEnvelope(cipher, key ?? (await ownKey()), body),
    /** Opens a file with the code that the user typed, or else with this phone's. */
    async open(file: Bytes, typedCode?: string): Promise<{ backup: Backup; key: string }> {
      checkEnvelope(file);
      const key = typedCode === undefined ? await storedKey() : parseRecoveryCode(typedCode);
      const body = key ? await openEnvelope(cipher, key, file) : null;
      if (!key || !body) throw new BackupFault(typedCode === undefined ? "needsCode" : "wrongCode");
      return { backup: unpackBody(body), key };
    },
  };
}
