import { z } from "zod/v3";

import { Refusal } from "@/lib/failure";
import { isPrivateChannel } from "@/lib/private-channel";

const address = z.string().trim().url().pipe(z.string().refine(isPrivateChannel));

const configSchema = z.object({
  folderUrl: address,
  authorizationEndpoint: address,
  tokenEndpoint: address,
  clientId: z.string().trim().min(1),
  scope: z.string().optional(),
});

export type DriveConfig = z.infer<typeof configSchema>;

/** Null when no drive is set. A drive that is half set is refused, never swapped for the local version. */
export function readDriveConfig(given: Partial<DriveConfig> = {}): DriveConfig | null {
  if (!Object.values(given).some(Boolean)) return null;
  const { data, error } = configSchema.safeParse(given);
  if (data) return { ...data, folderUrl: data.folderUrl.replace(/\/*$/, "/") };
  const fields = error.issues.map(({ path }) => path.join(".")).join(", ");
  throw new Refusal(
    `The drive is set up wrongly in this version of the app (${fields}). It needs a client id and HTTPS addresses.`,
  );
}
