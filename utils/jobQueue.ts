import pLimit from 'p-limit';

/** Runs cancellable jobs one at a time, in order. */
export function createJobQueue() {
  const enqueue = pLimit(1);
  let controller = new AbortController();

  return {
    runExclusively: <Result>(job: (signal: AbortSignal) => Promise<Result>) => {
      const {signal} = controller;
      return enqueue(() => job(signal));
    },
    /** Aborts the running job and those that are waiting. */
    cancelJobs: () => {
      controller.abort();
      controller = new AbortController();
    },
  };
}
