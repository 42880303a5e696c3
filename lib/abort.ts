/** Settles as `work` does, or rejects with `reason` as soon as the signal fires, even if the work takes no notice. */
export function untilAborted<Result>(work: Promise<Result>, signal: AbortSignal, reason: Error): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = () => reject(reason);
    if (signal.aborted) abort();
    signal.addEventListener("abort", abort);
    void work.then(resolve, reject).finally(() => signal.removeEventListener("abort", abort));
  });
}
