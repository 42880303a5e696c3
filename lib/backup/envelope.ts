import { joinBytes, readUint32, uint32 } from "./bytes";
import { BACKUP_FORMAT, BackupFault, checkBackupSize, type Bytes, type Cipher } from "./types";

const MAGIC = Uint8Array.from("CMDB", (letter) => letter.charCodeAt(0));
const FORMAT_AT = 4;
const LENGTH_AT = 8;
const KEY_CHECK_AT = 12;
/** A nonce and a tag. */
const SEAL_BYTES = 28;
const BODY_AT = KEY_CHECK_AT + SEAL_BYTES + MAGIC.length;

/** Encrypts a backup's body under a plain header. docs/sync.md gives the layout. */
export async function sealEnvelope(cipher: Cipher, key: string, body: Bytes): Promise<Bytes> {
  const length = BODY_AT + SEAL_BYTES + body.length;
  checkBackupSize(length);
  const header = joinBytes([MAGIC, uint32(BACKUP_FORMAT), uint32(length)]);
  return joinBytes([header, await cipher.seal(MAGIC, key, header), await cipher.seal(body, key, header)]);
}

/** Refuses what no code could open, so that the user is not asked for one in vain. */
export function checkEnvelope(file: Bytes): void {
  checkBackupSize(file.length);
  if (file.subarray(0, MAGIC.length).some((byte, index) => byte !== MAGIC[index])) throw new BackupFault("foreign");
  if (file.length < BODY_AT + SEAL_BYTES) throw new BackupFault("cutOff");
  if (readUint32(file, FORMAT_AT) > BACKUP_FORMAT) throw new BackupFault("newer");
  const length = readUint32(file, LENGTH_AT);
  if (file.length !== length) throw new BackupFault(file.length < length ? "cutOff" : "damaged");
}

/** The body of a checked file, or null if it was made with another key. */
export async function openEnvelope(cipher: Cipher, key: string, file: Bytes): Promise<Bytes | null> {
  const header = file.slice(0, KEY_CHECK_AT);
  const body = await cipher.open(file.subarray(BODY_AT), key, header);
  if (body) return body;
  // The cipher cannot tell a wrong key from a changed byte, but the small key check can.
  if (await cipher.open(file.subarray(KEY_CHECK_AT, BODY_AT), key, header)) throw new BackupFault("damaged");
  return null;
}

/** Different for every file written, since it holds a random nonce. */
export function fingerprintOf(file: Bytes): string {
  return Array.from(file.subarray(KEY_CHECK_AT, BODY_AT), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
