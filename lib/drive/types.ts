import type { Bytes } from "@/lib/backup/types";
import { Refusal } from "@/lib/failure";

export const BACKUP_NAME = "call-manager.backup";

/** One encrypted file on the user's own drive. */
export interface DriveService {
  /** The earlier copy stands until the whole of this one has arrived. */
  upload(bytes: Bytes, signal?: AbortSignal): Promise<void>;
  /** Null when the drive holds no copy. */
  download(signal?: AbortSignal): Promise<Bytes | null>;
  lastModified(signal?: AbortSignal): Promise<Date | null>;
  /** Keeps a copy that cannot be read under another name, which makes room for a new one. */
  setAside(name: string, signal?: AbortSignal): Promise<void>;
}

export interface DriveAccount {
  isSignedIn(): Promise<boolean>;
  /** Does nothing if the user closes the sign-in page. */
  signIn(signal?: AbortSignal): Promise<void>;
  signOut(): Promise<void>;
}

/** The app's private document folder. */
export interface DocumentFolder {
  read(name: string): Promise<Bytes | null>;
  /** All of it or nothing. */
  write(name: string, bytes: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
  modifiedAt(name: string): Promise<Date | null>;
}

export const DRIVE_MODES = ["working", "unreachable", "refusing"] as const;
export type DriveMode = (typeof DRIVE_MODES)[number];

const FAULTS = {
  unreachable: "The drive could not be reached. Check your connection, then try again.",
  refused: "The drive refused the request. Try again later.",
  full: "The drive is full. Free some space on it, then try again.",
  signedOut: "Sign in to your drive, then try again.",
  signInFailed: "The drive did not accept the sign-in. Try again.",
  contended: "Another phone is syncing just now. Try again in a minute.",
};

export class DriveFault extends Refusal {
  constructor(readonly reason: keyof typeof FAULTS) {
    super(`${FAULTS[reason]} Your data on this phone is unchanged.`);
  }
}
