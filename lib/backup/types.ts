import { Refusal } from "@/lib/failure";

export const BACKUP_FORMAT = 1;
export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

export type Bytes = Uint8Array<ArrayBuffer>;

/** A row as SQLite holds it: times and flags are numbers, and lists are JSON text. */
export type Row = Record<string, string | number | null>;

/** AES-GCM, with the key in hexadecimal. What it seals is the nonce, the ciphertext and the tag, in that order. */
export interface Cipher {
  newKey(): Promise<string>;
  seal(plain: Bytes, key: string, additionalData: Bytes): Promise<Bytes>;
  /** Null when the key is wrong or a byte has changed. */
  open(sealed: Bytes, key: string, additionalData: Bytes): Promise<Bytes | null>;
}

/** The way out to the share sheet and in from the file picker. */
export interface FileExchange {
  share(name: string, bytes: Bytes): Promise<void>;
  /** Null when the user picks nothing. */
  pick(): Promise<Bytes | null>;
  /** Removes the files left for the share sheet. */
  erase(): Promise<void>;
}

const FAULTS = {
  foreign: "That file is not a Call Manager backup.",
  newer: "This backup was made by a newer version of Call Manager. Update the app to open it.",
  tooLarge: `This backup is over the limit of ${MAX_BACKUP_BYTES / 1024 / 1024} MB.`,
  cutOff: "This backup is cut off: part of the file is missing.",
  damaged: "This backup is damaged and cannot be read.",
  needsCode: "This backup was made with another recovery code. Enter that code to open it.",
  wrongCode: "That is not the recovery code of this backup.",
};

export class BackupFault extends Refusal {
  constructor(readonly reason: keyof typeof FAULTS) {
    super(`${FAULTS[reason]} Nothing was changed.`);
  }
}

export function checkBackupSize(byteLength: number): void {
  if (byteLength > MAX_BACKUP_BYTES) throw new BackupFault("tooLarge");
}
