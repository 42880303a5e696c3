import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";

import { BackupFault } from "@/lib/backup/types";
import type { FoundBackup, OpenedBackup } from "@/lib/sync/engine";
import { eraseDrafts } from "@/runtime/notes";
import { summaryEngine } from "@/runtime/summary";
import { chooseDrive, syncEngine } from "@/runtime/sync";
import { showToast } from "@/runtime/toast";

import { useAction } from "./use-action";

export const needsCode = (error: unknown) => error instanceof BackupFault && error.reason === "needsCode";

export const useSyncProgress = () => useStore(syncEngine.progress, (state) => state.current);
export const useSyncFailure = () => useStore(syncEngine.lastTry, (state) => state.failure);
export const useIsSyncBusy = () => useStore(syncEngine.progress, (state) => state.current !== null);

export function useDrive() {
  // A sync can end the sign-in, so the answer is read again after each job.
  const busy = useIsSyncBusy();
  return useQuery({
    queryKey: ["drive", busy],
    placeholderData: keepPreviousData,
    gcTime: 0,
    async queryFn() {
      const { host, account } = chooseDrive();
      return { host, account, signedIn: (await account?.isSignedIn()) ?? true };
    },
  });
}

export type Drive = NonNullable<ReturnType<typeof useDrive>["data"]>;

export const useRecoveryCode = () =>
  useQuery({ queryKey: ["recovery-code"], queryFn: syncEngine.recoveryCode, gcTime: 0 });

/** A failure that the screen's banner already shows is not shown again as a toast. */
export function useSyncNow() {
  return useAction((afresh: boolean) =>
    syncEngine.sync({ afresh }).catch((error: unknown) => {
      if (error !== syncEngine.lastTry.getState().failure) throw error;
    }),
  );
}

/** Restore's steps: find the file, ask for its code if need be, show what it holds, then replace. */
export function useRestore() {
  const [step, setStep] = useState<{ locked?: FoundBackup; opened?: OpenedBackup }>({});

  async function open(found: FoundBackup, code?: string) {
    setStep({ opened: await syncEngine.open(found, code) });
  }

  const start = useAction(async (source: FoundBackup["source"]) => {
    const found = await syncEngine.find(source);
    if (!found) return;
    await open(found).catch((error: unknown) => {
      if (!needsCode(error)) throw error;
      setStep({ locked: found });
    });
  });

  const confirm = useAction(async () => {
    setStep({});
    const { opened } = step;
    if (!opened) return;
    await summaryEngine.pausedFor(() => syncEngine.restore(opened));
    await eraseDrafts();
    showToast({ message: "The backup was restored." });
  });

  return { ...step, start: start.run, open, confirm: confirm.run, cancel: () => setStep({}) };
}
