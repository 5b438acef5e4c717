import {purgeExpiredRecords} from '@/services/archive/trashExpiry';
import {removeScheduledMedia} from '@/services/media/mediaCleanup';
import type {SyncStatus} from '@/services/sync/syncStatus';

import type {BackgroundTask} from './taskRunner';

/** False while a restore made on another device may not have been read. */
function canPurge(status: SyncStatus): boolean {
  if (status.state !== 'syncing') return status.state !== 'paused';
  // The sync succeeded, and only items that are still developing are left.
  return status.progress?.phase === 'preparing';
}

/** Empties the trash of expired items when the sync status allows it. */
export const trashTask: BackgroundTask = {
  name: 'trash',
  startDelayMs: 500,
  retryDelayMs: 60_000,
  isTriggeredBySync: true,
  listPendingKeys: async ({getSyncStatus}) => [
    canPurge(getSyncStatus()) ? 'items' : 'files',
  ],
  async runStep({archive}, key) {
    await (key === 'items' ? purgeExpiredRecords : removeScheduledMedia)(
      archive,
    );
    return false;
  },
  reportFailure: async ({showError}, _key, error) =>
    showError('Recently deleted could not be emptied', error),
};
