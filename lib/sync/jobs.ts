import { createStore } from "zustand/vanilla";

import { untilAborted } from "@/lib/abort";
import type { Checkpoint } from "@/lib/backup/merge";
import { Refusal } from "@/lib/failure";

export type Stage = "downloading" | "merging" | "packing" | "uploading" | "saving" | "restoring" | "waiting";

export interface Progress {
  stage: Stage;
  percent: number;
}

export interface Job {
  signal: AbortSignal;
  /** Starts a stage. This and the checkpoint that it returns throw once the job has been stopped. */
  begin(stage: Stage): Checkpoint;
  /** A stage spent waiting for the drive or the user, which a stop does not sit out. */
  wait<Result>(stage: Stage, work: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
}

export class Stopped extends Refusal {
  constructor() {
    super("Stopped. Your data on this phone is unchanged.");
  }
}

/** Runs one long job at a time, shows its progress, and can stop it. */
export function createJobRunner() {
  const progress = createStore<{ current: Progress | null }>(() => ({ current: null }));
  let running: { controller: AbortController; ended: Promise<unknown> } | undefined;

  function createJob(signal: AbortSignal): Job {
    function begin(stage: Stage): Checkpoint {
      const checkpoint = (done: number) => {
        if (signal.aborted) throw new Stopped();
        const percent = Math.floor(done * 100);
        const { current } = progress.getState();
        if (current?.stage !== stage || current.percent !== percent) progress.setState({ current: { stage, percent } });
      };
      checkpoint(0);
      return checkpoint;
    }
    function wait<Result>(stage: Stage, work: (signal: AbortSignal) => Promise<Result>) {
      begin(stage);
      return untilAborted(work(signal), signal, new Stopped());
    }
    return { signal, begin, wait };
  }

  return {
    progress,
    isBusy: () => running !== undefined,
    async run<Result>(work: (job: Job) => Promise<Result>): Promise<Result> {
      if (running) throw new Refusal("A sync or restore is already running. Wait for it to finish.");
      const controller = new AbortController();
      const result = work(createJob(controller.signal)).finally(() => {
        running = undefined;
        progress.setState({ current: null });
      });
      running = { controller, ended: result.catch(() => {}) };
      return result;
    },
    /** Once this resolves, the job that was running writes nothing more. */
    async stop(): Promise<void> {
      running?.controller.abort();
      await running?.ended;
    },
  };
}
