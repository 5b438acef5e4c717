/** Reconciles rebuilt records with the media files on this device. */

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {updateItems} from '@/services/archive/items';
import {getRecords} from '@/services/database/recordRows';
import {
  parseOriginalId,
  readOrphanedItem,
} from '@/services/intake/orphanedFiles';
import {filterUnreferencedMedia} from '@/services/media/mediaCleanup';
import {
  getMediaPath,
  getUndevelopedNames,
  listMediaFiles,
} from '@/services/media/mediaFiles';
import {MalformedFileError} from '@/services/metadata/containers/byteReader';
import {UnsupportedFormatError} from '@/services/metadata/formats';
import type {Item, RecordChange} from '@/services/records/records';
import {logError} from '@/utils/errors';

/** Null for a file that is no picture or video. */
async function readItem(archive: Archive, name: string) {
  const id = parseOriginalId(name);
  if (id === undefined) return null;
  return readOrphanedItem(archive, {id, name}).catch((error: unknown) => {
    const isUnreadable =
      error instanceof MalformedFileError ||
      error instanceof UnsupportedFormatError;
    if (!isUnreadable) throw error;
    logError(`Original ${name} is kept, but was not recovered`, error);
    return null;
  });
}

/**
 * Gives a record to each of the originals `names` that has none. One whose
 * record was deleted for good goes to Recently deleted.
 */
export async function recoverOriginals(
  archive: Archive,
  names: string[],
): Promise<RecordChange<Item>[]> {
  const orphanedFiles = await filterUnreferencedMedia(
    archive.db,
    names.map(name => ({directory: 'originals', name})),
  );
  const items: Item[] = [];
  for (const {name} of orphanedFiles) {
    const item = await readItem(archive, name);
    if (item) items.push(item);
  }
  // A background stamp loses to the real record, should a restore bring one.
  return commitChanges(archive, 'background', async tx => {
    const stored = await getRecords(
      tx,
      'item',
      items.map(({id}) => id),
    );
    return items.flatMap((item): RecordChange<Item>[] => {
      const previous = stored.find(({id}) => id === item.id);
      if (!previous) return [{previous: null, next: item}];
      const next = {...item, deletedAt: getTimestamp(archive)};
      return previous.deleted ? [{previous, next}] : [];
    });
  });
}

/** A snapshot's record can name derived files that have been replaced since. */
export async function queueMissingDerivedFiles(
  archive: Archive,
  itemIds: string[],
  localPaths: Set<string>,
): Promise<void> {
  const items = await getRecords(archive.db, 'item', itemIds);
  const incompleteIds = items
    .filter(item =>
      listMediaFiles(item).some(file => !localPaths.has(getMediaPath(file))),
    )
    .map(({id}) => id);
  if (incompleteIds.length > 0)
    await updateItems(
      archive,
      incompleteIds,
      getUndevelopedNames,
      'background',
    );
}
