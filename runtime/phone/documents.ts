import { File, Paths } from "expo-file-system";

import type { DocumentFolder, DriveMode } from "@/lib/drive/types";

const fileAt = (name: string) => new File(Paths.document, name);
/** A file cannot be renamed over another, so the old one steps aside, and serves if the app dies in between. */
const versionsOf = (name: string) => [fileAt(name), fileAt(`${name}.previous`)].filter((file) => file.exists);

export const documents: DocumentFolder = {
  read: async (name) => versionsOf(name)[0]?.bytes() ?? null,
  async write(name, bytes) {
    const incoming = fileAt(`${name}.part`);
    incoming.create({ overwrite: true });
    incoming.write(bytes);
    const [current, stale] = versionsOf(name);
    stale?.delete();
    if (current?.name === name) current.rename(`${name}.previous`);
    incoming.rename(name);
    versionsOf(name)[1]?.delete();
  },
  remove: async (name) => versionsOf(name).forEach((file) => file.delete()),
  async modifiedAt(name) {
    const [file] = versionsOf(name);
    return file ? new Date(file.modificationTime ?? 0) : null;
  },
};

export const localDriveMode = (): DriveMode => "working";
