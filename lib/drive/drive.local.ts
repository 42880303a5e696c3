import { BACKUP_NAME, DriveFault, type DocumentFolder, type DriveMode, type DriveService } from "./types";

/** Serves when no drive is configured. The copy never leaves this phone. */
export function createLocalDrive(folder: DocumentFolder, mode: () => DriveMode): DriveService {
  async function reach(): Promise<DocumentFolder> {
    if (mode() !== "working") throw new DriveFault(mode() === "refusing" ? "refused" : "unreachable");
    return folder;
  }

  return {
    upload: async (bytes) => (await reach()).write(BACKUP_NAME, bytes),
    download: async () => (await reach()).read(BACKUP_NAME),
    lastModified: async () => (await reach()).modifiedAt(BACKUP_NAME),
    async setAside(name) {
      const bytes = await (await reach()).read(BACKUP_NAME);
      if (bytes) await folder.write(name, bytes);
      await folder.remove(BACKUP_NAME);
    },
  };
}
