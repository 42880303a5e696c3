import { AuthRequest, exchangeCodeAsync, makeRedirectUri, refreshAsync, TokenError } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { fetch } from "expo/fetch";

import type { Secrets } from "@/lib/secrets/types";

import { createDriveAccount } from "./account.device";
import type { DriveConfig } from "./config";
import { createWebDavDrive } from "./webdav.device";

/** The router follows the redirect as it does any link, so it names the page that the user is already on. */
const RETURN_PATH = "settings/sync";

export function connectDrive(config: DriveConfig, secrets: Secrets, newId: () => string) {
  // In a browser the redirect loads the app in the sign-in window, which has to hand the code back.
  maybeCompleteAuthSession();
  const account = createDriveAccount({
    auth: { AuthRequest, exchangeCodeAsync, refreshAsync, TokenError },
    config,
    secrets,
    redirectUri: makeRedirectUri({ path: RETURN_PATH }),
  });
  return { account, service: createWebDavDrive({ fetch, folderUrl: config.folderUrl, tokens: account, newId }) };
}
