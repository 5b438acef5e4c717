/** Full-size files that a device which downloads on demand leaves in the store. */

import {and, eq, sql} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {getItems} from '@/services/archive/items';
import {SyncPausedError, type SyncStore} from '@/services/capabilities/sync';
import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {receivedItems, syncMedia} from '@/services/database/schema/sync';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import {getMediaPath, getMediaUri} from '@/services/media/mediaFiles';
import {TRASH_GROUP} from '@/services/records/field';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import {downloadFile} from './downloadFile';
import {
  IS_FULL_SIZE,
  IS_RECEIVED,
  selectMediaRows,
  setMediaState,
  type MediaRow,
} from './mediaRows';
import {getMediaPath as getStorePath} from './storePaths';

export type DropSummary = {
  freedBytes: number;
  /** Files that stay, because no intact copy could be read from the store. */
  unverifiedCount: number;
  /** Files that stay, because their item has been in Recently deleted. */
  trashedCount: number;
};

/** The paths of the full-size files of `itemIds` that only the store holds. */
export async function listUndownloadedPaths(
  db: Database,
  itemIds: string[],
): Promise<Set<string>> {
  const rows = await selectMediaRows(
    db,
    and(isOneOf(syncMedia.itemId, itemIds), IS_RECEIVED),
  );
  return new Set(
    rows
      .filter(row => row.state === 'download' && row.directory !== 'thumbnails')
      .map(getMediaPath),
  );
}

/** The originals of `itemIds` are then never dropped. */
export async function markAsAddedHere(
  db: Database,
  itemIds: string[],
): Promise<void> {
  await db.delete(receivedItems).where(isOneOf(receivedItems.itemId, itemIds));
}

/** One row for each file that only items from other devices name. */
function listReceivedFiles(db: Database): Promise<MediaRow[]> {
  return selectMediaRows(db, and(eq(syncMedia.state, 'synced'), IS_FULL_SIZE))
    .groupBy(syncMedia.directory, syncMedia.name)
    .having(sql`min(${IS_RECEIVED})`);
}

/** A purge that has not seen the item's restore removes every other copy. */
async function hasBeenTrashed(archive: Archive, itemId: string) {
  const [item] = await getItems(archive, [itemId]);
  return !item || item.deletedAt !== null || TRASH_GROUP in item.stamps;
}

/** Reads the store's copy in full, and checks that its cloud has it too. */
async function isIntactInStore(
  archive: Archive,
  store: SyncStore,
  file: MediaRow,
) {
  const outcome = await runWithTemporaryUri(archive, uri =>
    downloadFile({archive, store}, file, uri),
  );
  const {pauseReason, pendingPaths} = await store.getStatus([
    getStorePath(file),
  ]);
  if (pauseReason !== null) throw new SyncPausedError(pauseReason);
  return outcome === 'arrived' && pendingPaths.length === 0;
}

/**
 * Removes the full-size files that this device downloaded, each straight after
 * verifying it in `store`. Must not overlap a sync.
 */
export async function dropOriginals(
  archive: Archive,
  store: SyncStore,
  {signal, onProgress}: JobOptions = {},
): Promise<DropSummary> {
  const {db, files} = archive;
  const candidates = await listReceivedFiles(db);
  const summary = {freedBytes: 0, unverifiedCount: 0, trashedCount: 0};
  for (const [index, file] of candidates.entries()) {
    onProgress?.({completed: index, total: candidates.length});
    throwIfCancelled(signal);
    if (await hasBeenTrashed(archive, file.itemId)) {
      summary.trashedCount += 1;
    } else if (await isIntactInStore(archive, store, file)) {
      const uri = getMediaUri(files, file);
      summary.freedBytes += (await files.getInfo(uri))?.size ?? 0;
      await files.remove(uri);
      await setMediaState(db, [file], 'download');
      await store.evictFile?.(getStorePath(file));
    } else {
      summary.unverifiedCount += 1;
    }
  }
  return summary;
}
