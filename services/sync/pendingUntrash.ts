/**
 * Another device may be purging an item as it is restored. So an item leaves
 * the trash only through a device that has its original and can send it again.
 */

import difference from 'lodash/difference';

import type {Archive} from '@/services/archive/archive';
import {getItems, updateItems} from '@/services/archive/items';
import {
  listPendingIds,
  listTrashedIds,
  untrashItems,
} from '@/services/archive/trash';
import {runInBatches} from '@/services/database/batches';
import {isOneOf} from '@/services/database/bulkSql';
import {syncMedia} from '@/services/database/schema/sync';
import {getOriginalFile} from '@/services/media/mediaFiles';
import {hasMediaFile} from '@/services/media/mediaIntegrity';

import {downloadMedia} from './downloadMedia';
import type {SyncRun} from './syncRun';
import {getSyncSettings} from './syncSettings';

async function filterIdsWithOriginal(archive: Archive, ids: readonly string[]) {
  const {files} = archive;
  const matches = await Promise.all(
    (await getItems(archive, ids)).map(async item =>
      (await hasMediaFile(files, getOriginalFile(item))) ? item.id : [],
    ),
  );
  return matches.flat();
}

/** Returns how many of `ids` stay in the trash until their original arrives. */
export async function requestUntrash(
  archive: Archive,
  ids: readonly string[],
): Promise<number> {
  const {location} = await getSyncSettings(archive.db);
  const readyIds = location ? await filterIdsWithOriginal(archive, ids) : ids;
  await untrashItems(archive, readyIds);

  // A user edit, so the request beats a purge that had not seen it.
  const pendingIds = difference(ids, readyIds);
  await updateItems(archive, pendingIds, item =>
    item.deletedAt === null ? {} : {isRestorePending: true},
  );
  return pendingIds.length;
}

/** What Delete all deletes: pending restores only if nothing else is left. */
export async function listDeletableIds(archive: Archive): Promise<string[]> {
  const trashedIds = await listTrashedIds(archive);
  const discardedIds = difference(trashedIds, await listPendingIds(archive));
  return discardedIds.length > 0 ? discardedIds : trashedIds;
}

/** Includes the restores that other devices requested. */
export async function completePendingUntrash(archive: Archive): Promise<void> {
  await runInBatches(await listPendingIds(archive), async ids =>
    untrashItems(
      archive,
      await filterIdsWithOriginal(archive, ids),
      'background',
    ),
  );
}

/** Runs ahead of the other downloads, which can take days. */
export async function downloadPendingUntrash(run: SyncRun): Promise<void> {
  const ids = await listPendingIds(run.archive);
  if (ids.length === 0) return;
  await downloadMedia(run, isOneOf(syncMedia.itemId, ids));
  await completePendingUntrash(run.archive);
}
