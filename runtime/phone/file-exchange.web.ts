import { checkBackupSize, type FileExchange } from "@/lib/backup/types";

let offeredUrl = "";

const withdraw = async () => URL.revokeObjectURL(offeredUrl);

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A download stands in for the share sheet. */
export const fileExchange: FileExchange = {
  async share(name, bytes) {
    await withdraw();
    offeredUrl = URL.createObjectURL(new Blob([bytes]));
    Object.assign(document.createElement("a"), { href: offeredUrl, download: name }).click();
  },
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    checkBackupSize(file.size);
    return new Uint8Array(await file.arrayBuffer());
  },
  erase: withdraw,
};
