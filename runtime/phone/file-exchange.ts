import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { checkBackupSize, type FileExchange } from "@/lib/backup/types";

const outbox = () => new Directory(Paths.cache, "exports");

async function emptyOutbox() {
  if (outbox().exists) outbox().delete();
}

export const fileExchange: FileExchange = {
  /** The other app may read the file after the sheet has closed, so it stays until the next export. */
  async share(name, bytes) {
    await emptyOutbox();
    const file = new File(outbox(), name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: "application/octet-stream", dialogTitle: "Save your backup" });
  },
  async pick() {
    const [picked] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
    if (!picked) return null;
    checkBackupSize(picked.size ?? 0);
    return new File(picked.uri).bytes();
  },
  erase: emptyOutbox,
};
