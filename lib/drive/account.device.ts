import type * as AuthSession from "expo-auth-session";

import type { Secrets } from "@/lib/secrets/types";

import type { DriveConfig } from "./config";
import { DriveFault, type DriveAccount } from "./types";

type AuthApi = Pick<typeof AuthSession, "AuthRequest" | "TokenError" | "exchangeCodeAsync" | "refreshAsync">;
type Tokens = Pick<AuthSession.TokenResponse, "accessToken" | "refreshToken">;

export interface TokenSource {
  accessToken(): Promise<string>;
  /** For when the drive turns the present token down. */
  renew(): Promise<void>;
}

interface AccountOptions {
  auth: AuthApi;
  config: DriveConfig;
  redirectUri: string;
  secrets: Secrets;
}

/** OAuth 2's code flow with PKCE. The tokens live in secure storage alone. */
export function createDriveAccount({ auth, config, redirectUri, secrets }: AccountOptions): DriveAccount & TokenSource {
  const { clientId } = config;
  const signOut = () => secrets.remove("driveTokens");

  async function stored(): Promise<Tokens> {
    const json = await secrets.get("driveTokens");
    if (!json) throw new DriveFault("signedOut");
    return JSON.parse(json);
  }

  async function store({ accessToken, refreshToken }: Tokens): Promise<void> {
    if (!accessToken) throw new DriveFault("refused");
    await secrets.set("driveTokens", JSON.stringify({ accessToken, refreshToken }));
  }

  async function refresh(refreshToken: string | undefined): Promise<Tokens | null> {
    if (!refreshToken) return null;
    try {
      const fresh = await auth.refreshAsync({ clientId, refreshToken }, config);
      return { accessToken: fresh.accessToken, refreshToken: fresh.refreshToken ?? refreshToken };
    } catch (error) {
      if (!(error instanceof auth.TokenError)) throw new DriveFault("unreachable");
      if (error.code !== "invalid_grant") throw new DriveFault("refused");
      return null;
    }
  }

  return {
    signOut,
    isSignedIn: async () => (await secrets.get("driveTokens")) !== null,
    accessToken: async () => (await stored()).accessToken,

    async signIn(signal) {
      const scopes = config.scope?.split(/[\s,]+/).filter(Boolean);
      const request = new auth.AuthRequest({ clientId, redirectUri, scopes, usePKCE: true });
      const result = await request.promptAsync(config);
      if (result.type === "error") throw new DriveFault("signInFailed");
      if (result.type !== "success") return;
      const extraParams = { code_verifier: request.codeVerifier ?? "" };
      const tokens = await auth
        .exchangeCodeAsync({ clientId, redirectUri, code: result.params.code ?? "", extraParams }, config)
        .catch((error: unknown) => {
          throw new DriveFault(error instanceof auth.TokenError ? "signInFailed" : "unreachable");
        });
      if (!signal?.aborted) await store(tokens);
    },

    async renew() {
      const fresh = await refresh((await stored()).refreshToken);
      if (!fresh) await signOut();
      // This throws if the tokens have gone, so a reply that follows an erase cannot put them back.
      await stored();
      if (fresh) await store(fresh);
    },
  };
}
