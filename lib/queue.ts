/** Returns a function that runs the jobs given to it one at a time, in order. A failure reaches only its own caller. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
