import type { DocumentFolder } from "@/lib/drive/types";
import { simulatedDrive } from "@/preview/phone";

const folder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle("documents", { create: true });

/** A write that broke off leaves an empty file, which counts as none. */
async function fileAt(name: string): Promise<File | null> {
  const handle = await (await folder()).getFileHandle(name).catch(() => null);
  const file = await handle?.getFile();
  return file?.size ? file : null;
}

export const documents: DocumentFolder = {
  async read(name) {
    const file = await fileAt(name);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async write(name, bytes) {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  remove: async (name) => (await folder()).removeEntry(name),
  async modifiedAt(name) {
    const file = await fileAt(name);
    return file && new Date(file.lastModified);
  },
};

export const localDriveMode = simulatedDrive.mode;
