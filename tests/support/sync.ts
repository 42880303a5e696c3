import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

import { notes } from "@/drizzle/schema";
import { createCipher } from "@/lib/backup/cipher.device";
import { relinkContacts } from "@/lib/contacts/relink";
import { deleteWithMarker } from "@/lib/database/deletions";
import { createLocalDrive } from "@/lib/drive/drive.local";
import { createSecrets } from "@/lib/secrets/secrets.device";
import { createSettings } from "@/lib/settings/store";
import { createSyncEngine } from "@/lib/sync/engine";
import { createSimulatedSecureStore } from "@/preview/secure-store";

import { testContext, testDatabase } from "./database";
import { memoryStorage, testHandset } from "./handset";

/** expo-crypto's AES calls over Node's. The browser tests open its files with expo-crypto itself. */
export const aes = {
  AESEncryptionKey: {
    generate: async (bits) => ({ encoded: async (encoding) => randomBytes(bits / 8).toString(encoding) }),
    import: async (key, encoding) => Buffer.from(key, encoding),
  },
  AESSealedData: { fromCombined: (bytes) => bytes },
  async aesEncryptAsync(plain, key, { additionalData }) {
    const nonce = randomBytes(12);
    const gcm = createCipheriv("aes-128-gcm", key, nonce).setAAD(additionalData);
    const sealed = Buffer.concat([nonce, gcm.update(plain), gcm.final(), gcm.getAuthTag()]);
    return { combined: async () => new Uint8Array(sealed) };
  },
  async aesDecryptAsync(sealed, key, { additionalData }) {
    const gcm = createDecipheriv("aes-128-gcm", key, sealed.subarray(0, 12)).setAAD(additionalData);
    gcm.setAuthTag(sealed.subarray(-16));
    return new Uint8Array(Buffer.concat([gcm.update(sealed.subarray(12, -16)), gcm.final()]));
  },
};

export const cipher = createCipher(aes);

export function memoryDrive() {
  const files = new Map();
  const folder = {
    read: async (name) => files.get(name)?.bytes ?? null,
    write: async (name, bytes) => void files.set(name, { bytes, at: new Date() }),
    remove: async (name) => void files.delete(name),
    modifiedAt: async (name) => files.get(name)?.at ?? null,
  };
  const drive = { files, mode: "working", ...createLocalDrive(folder, () => drive.mode) };
  return drive;
}

/** A phone with Premium, its own database and the real sync engine. */
export async function syncingPhone(drive = memoryDrive(), db = testDatabase(), crypto = aes) {
  const handset = testHandset();
  const context = testContext(handset, db);
  const storage = memoryStorage();
  const settings = createSettings(storage);
  const secrets = createSecrets(createSimulatedSecureStore(handset));
  await settings.update({ premium: true });
  const phone = { ...context, handset, storage, settings, secrets, drive, inCall: false, file: null };
  const files = {
    share: async (_name, bytes) => void (phone.file = bytes),
    pick: async () => phone.file,
    erase: async () => void (phone.file = null),
  };
  const wiring = { files, drive: () => phone.drive, isInCall: () => phone.inCall, relink: relinkContacts };
  const engine = createSyncEngine({ ...context, settings, secrets, cipher: createCipher(crypto), ...wiring });

  return Object.assign(phone, {
    engine,
    write(id, text, at, more = {}) {
      const row = { id, text, createdAt: new Date(1), updatedAt: new Date(at), ...more };
      return db.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row });
    },
    remove: (id, at) => db.atomically((tx) => deleteWithMarker(tx, notes, id, new Date(at))),
    texts: async () => (await db.select().from(notes)).map(({ text }) => text).sort(),
    async restoreFile(file, code) {
      await engine.restore(await engine.open({ file, source: "file" }, code));
    },
  });
}
