/** Progress and cancellation for long-running jobs. */

export type Progress = {completed: number; total: number};

export type JobOptions = {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
};

export class CancelledError extends Error {
  constructor() {
    super('The job was cancelled through its AbortSignal');
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishWaiting);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
