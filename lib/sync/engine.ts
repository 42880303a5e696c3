import { formatISO } from "date-fns/formatISO";
import { createStore } from "zustand/vanilla";

import type { Backup } from "@/lib/backup/body";
import { exportRecords, replaceRecords } from "@/lib/backup/engine";
import { fingerprintOf } from "@/lib/backup/envelope";
import { applyMerge, createMergePlan, planMerge } from "@/lib/backup/merge";
import type { Bytes, Cipher, FileExchange } from "@/lib/backup/types";
import type { EngineContext } from "@/lib/context";
import type { Queries } from "@/lib/database/types";
import { DriveFault, type DriveAccount, type DriveService } from "@/lib/drive/types";
import { Refusal } from "@/lib/failure";
import type { Secrets } from "@/lib/secrets/types";
import type { SettingsStore } from "@/lib/settings/store";

import { createJobRunner, Stopped, type Job } from "./jobs";
import { createKeyring } from "./keyring";
import { isSyncDue } from "./schedule";

const MAX_ROUNDS = 3;

export interface FoundBackup {
  file: Bytes;
  source: "drive" | "file";
}

export interface OpenedBackup extends Pick<FoundBackup, "source"> {
  backup: Backup;
  key: string;
}

interface SyncOptions extends Pick<EngineContext, "db" | "now"> {
  settings: SettingsStore;
  secrets: Secrets;
  cipher: Cipher;
  files: FileExchange;
  drive: () => DriveService;
  isInCall: () => boolean;
  /** Mends what holds on this phone only, in the transaction that brought records in. */
  relink: (tx: Queries) => Promise<unknown>;
}

export function createSyncEngine({ db, now, settings, secrets, cipher, files, drive, isInCall, relink }: SyncOptions) {
  const jobs = createJobRunner();
  const keyring = createKeyring(cipher, secrets);
  const lastTry = createStore<{ at: number | null; failure: unknown }>(() => ({ at: null, failure: null }));

  const datedName = () => `call-manager-${formatISO(now(), { format: "basic" }).slice(0, 15)}.backup`;

  async function outsideCall<Result>(work: (job: Job) => Promise<Result>): Promise<Result> {
    if (isInCall()) throw new Refusal("This cannot start during a call. Try again when the call has ended.");
    return jobs.run(work);
  }

  /** Uploads the merged records, and only then changes this phone. False if another phone got in first. */
  async function syncRound(job: Job, typedCode: string | undefined): Promise<boolean> {
    const modifiedAt = (signal: AbortSignal) => drive().lastModified(signal);
    const seen = await job.wait("downloading", modifiedAt);
    const theirs = await job.wait("downloading", (signal) => drive().download(signal));
    // Even our own last upload is opened, so that nothing unreadable is ever overwritten.
    const opened = theirs && (await keyring.open(theirs, typedCode));
    const hasNews = opened && fingerprintOf(theirs) !== settings.get().lastUpload;
    const plan = hasNews ? await planMerge(db, opened.backup, job.begin("merging")) : createMergePlan();
    const merged = await keyring.seal(await exportRecords(db, now(), job.begin("packing"), plan), opened?.key);

    if ((await job.wait("uploading", modifiedAt))?.getTime() !== seen?.getTime()) return false;
    await job.wait("uploading", (signal) => drive().upload(merged, signal));

    const checkpoint = job.begin("saving");
    if (!plan.changesNothing()) await db.atomically((tx) => applyMerge(tx, plan, checkpoint).then(() => relink(tx)));
    if (opened) await keyring.adopt(opened.key);
    await settings.update({ lastSyncAt: now().getTime(), lastUpload: fingerprintOf(merged) });
    return true;
  }

  /** `code` opens another phone's copy and becomes this phone's code. `afresh` sets the drive's copy aside first. */
  async function sync({ code, afresh }: { code?: string; afresh?: boolean } = {}): Promise<void> {
    if (!settings.get().premium) throw new Refusal("Sync is part of Premium.");
    return outsideCall(async (job) => {
      lastTry.setState({ at: now().getTime(), failure: null });
      try {
        if (afresh) await job.wait("uploading", (signal) => drive().setAside(datedName(), signal));
        for (let round = 0; round < MAX_ROUNDS; round++) if (await syncRound(job, code)) return;
        throw new DriveFault("contended");
      } catch (failure) {
        // A mistyped code is answered beside its field.
        if (!(failure instanceof Stopped) && code === undefined) lastTry.setState({ failure });
        throw failure;
      }
    });
  }

  return {
    progress: jobs.progress,
    lastTry,
    sync,
    stop: jobs.stop,
    recoveryCode: keyring.recoveryCode,
    signIn: (account: DriveAccount) => jobs.run((job) => job.wait("waiting", account.signIn)),

    /** The daily run. Its failure waits in `lastTry`, and interrupts nobody. */
    async syncIfDue(): Promise<void> {
      if (!isSyncDue(settings.get(), lastTry.getState().at, now()) || jobs.isBusy()) return;
      await sync().catch(() => {});
    },

    saveToFile: () =>
      jobs.run(async (job) => {
        const file = await keyring.seal(await exportRecords(db, now(), job.begin("packing")));
        await job.wait("waiting", () => files.share(datedName(), file));
      }),

    /** Null when the user picks no file. */
    find: (source: FoundBackup["source"]): Promise<FoundBackup | null> =>
      outsideCall(async (job) => {
        const file = await (source === "file"
          ? job.wait("waiting", files.pick)
          : job.wait("downloading", (signal) => drive().download(signal)));
        if (!file && source === "drive") throw new Refusal("There is no copy to restore yet.");
        return file && { file, source };
      }),

    open: async ({ file, source }: FoundBackup, typedCode?: string): Promise<OpenedBackup> => ({
      ...(await keyring.open(file, typedCode)),
      source,
    }),

    restore: ({ backup, key, source }: OpenedBackup) =>
      outsideCall(async (job) => {
        const checkpoint = job.begin("restoring");
        await db.atomically((tx) => replaceRecords(tx, backup, checkpoint).then(() => relink(tx)));
        // A stray file's code must not take the place of the one that opens the drive's copy.
        if (source === "drive" || !(await keyring.hasKey())) await keyring.adopt(key);
        lastTry.setState({ failure: null });
      }),

    async erase(): Promise<void> {
      await jobs.stop();
      lastTry.setState({ at: null, failure: null });
      await files.erase();
    },
  };
}
