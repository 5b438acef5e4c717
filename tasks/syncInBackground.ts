import type {SyncServices} from '@/services/sync/connectStore';
import {attemptSync} from '@/services/sync/syncStatus';
import {CancelledError} from '@/utils/cancellation';

import {getSyncQueue} from './syncQueue';

/** Syncs until no work is left or `expirySignal` aborts. */
export async function syncInBackground(
  services: SyncServices,
  expirySignal: AbortSignal,
): Promise<void> {
  const {runExclusively, cancelJobs} = getSyncQueue(services.archive);
  expirySignal.addEventListener('abort', cancelJobs);
  try {
    while (!expirySignal.aborted) {
      const status = await runExclusively(signal =>
        attemptSync(services, {signal}),
      );
      if (status.state !== 'syncing' || !status.hasMoreWork) return;
    }
  } catch (error) {
    if (!(error instanceof CancelledError)) throw error;
  }
}
