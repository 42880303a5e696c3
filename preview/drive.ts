import type { DriveMode } from "@/lib/drive/types";

import type { Handset } from "./handset";

/** How the local drive answers. */
export function createSimulatedDrive({ keep }: Handset) {
  const store = keep<{ mode: DriveMode }>("drive", { mode: "working" });
  return { store, mode: () => store.getState().mode, setMode: (mode: DriveMode) => void store.setState({ mode }) };
}
