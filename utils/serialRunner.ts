/**
 * Returns a function that requests a run of `job`. Runs never overlap, and any
 * number of requests made during a run cause one more run after it.
 */
export function createSerialRunner(
  job: () => Promise<void>,
  onError: (error: unknown) => void,
): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested() {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await job().catch(onError);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
