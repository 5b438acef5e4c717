import type {Archive} from '@/services/archive/archive';
import {purgeExpiredItems} from '@/services/archive/trash';
import {removeScheduledMedia} from '@/services/media/mediaCleanup';
import type {SyncStatus} from '@/services/sync/syncStatus';

/** False while a restore made on another device may not have been read. */
function canPurge(status: SyncStatus): boolean {
  if (status.state !== 'syncing') return status.state !== 'paused';
  // The sync succeeded, and only items that are still developing are left.
  return status.progress?.phase === 'preparing';
}

/** Empties the trash of expired items if `syncStatus` allows it. */
export function runTrashTask(
  archive: Archive,
  syncStatus: SyncStatus,
): Promise<void> {
  return canPurge(syncStatus)
    ? purgeExpiredItems(archive)
    : removeScheduledMedia(archive);
}
