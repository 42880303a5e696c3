import Constants from "expo-constants";
import * as Crypto from "expo-crypto";

import { createCipher } from "@/lib/backup/cipher.device";
import { relinkContacts } from "@/lib/contacts/relink";
import { readDriveConfig } from "@/lib/drive/config";
import { connectDrive } from "@/lib/drive/connect.device";
import { createLocalDrive } from "@/lib/drive/drive.local";
import type { DriveAccount, DriveService } from "@/lib/drive/types";
import { createSyncEngine } from "@/lib/sync/engine";

import { context } from "./context";
import { liveCalls } from "./live-calls";
import { documents, localDriveMode } from "./phone/documents";
import { fileExchange } from "./phone/file-exchange";
import { secrets } from "./phone/secrets";
import { settings } from "./settings";

/** The local version has no host and no account. */
export function chooseDrive(): { service: DriveService; host?: string; account?: DriveAccount } {
  const config = readDriveConfig(Constants.expoConfig?.extra?.drive);
  if (!config) return { service: createLocalDrive(documents, localDriveMode) };
  return { ...connectDrive(config, secrets, context.newId), host: new URL(config.folderUrl).host };
}

export const syncEngine = createSyncEngine({
  ...context,
  settings,
  secrets,
  cipher: createCipher(Crypto),
  files: fileExchange,
  drive: () => chooseDrive().service,
  isInCall: () => liveCalls.getState().calls.length > 0,
  relink: relinkContacts,
});
