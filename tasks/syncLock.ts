/** One sync at a time for each archive, in the foreground or the background. */

import memoize from 'lodash/memoize';
import pLimit from 'p-limit';

import type {Archive} from '@/services/archive/archive';

function createSyncLock() {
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

/** The archive is the cache key, so its callers all get the same lock. */
export const getSyncLock = memoize((_archive: Archive) => createSyncLock());
