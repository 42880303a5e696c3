/** Everything that the app keeps in secure storage. It cannot be listed, so an erase goes by these names. */
export const SECRET_NAMES = ["summaryApiKey", "driveTokens", "recoveryCode"] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

export interface Secrets {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
  removeAll(): Promise<void>;
}
