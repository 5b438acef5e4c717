/** Lets background work wait until the user is not waiting for the app. */

import {waitUnlessAborted} from '@/utils/cancellation';

/** So that constant use cannot starve a task. A running job has no such limit. */
const MAX_WAIT_MS = 60_000;

export function createActivityMonitor(isJobRunning: () => boolean) {
  let lastActivityMs = performance.now();

  function recordActivity() {
    lastActivityMs = performance.now();
  }

  /** Resolves once there has been no activity for `idleMs`, and no job runs. */
  async function waitUntilIdle(idleMs: number, signal: AbortSignal) {
    const deadlineMs = performance.now() + MAX_WAIT_MS;
    while (!signal.aborted) {
      const startMs = Math.min(lastActivityMs + idleMs, deadlineMs);
      const delayMs = isJobRunning() ? idleMs : startMs - performance.now();
      if (delayMs <= 0) return;
      await waitUnlessAborted(delayMs, signal);
    }
  }

  return {recordActivity, waitUntilIdle};
}
