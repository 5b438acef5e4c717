import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';

import type {Archive} from '@/services/archive/archive';
import {filterStoredValues} from '@/services/archive/importedItems';
import {
  removeScheduledMedia,
  removeUnreferencedMedia,
} from '@/services/media/mediaCleanup';
import {listMediaFiles, storeDerivedFile} from '@/services/media/mediaFiles';

import {addItems} from '../addItem';
import type {PreparedItem} from './prepareItem';

/** A share can arrive during an import, and both may hold the same content. */
const enqueueSave = pLimit(1);

/** Drops content that is stored already, or that comes earlier in the list. */
async function filterNewContent(
  archive: Archive,
  preparedItems: PreparedItem[],
) {
  const hashes = preparedItems.flatMap(({item}) => item.contentHash ?? []);
  const storedHashes = await filterStoredValues(archive, 'contentHash', hashes);
  return uniqBy(preparedItems, ({item}) => item.contentHash).filter(
    ({item}) => !storedHashes.has(item.contentHash),
  );
}

/** Adds all of `newItems`, or leaves none of their files in the archive. */
async function addWithThumbnails(archive: Archive, newItems: PreparedItem[]) {
  const {files} = archive;
  // A purge of the same content must not remove the files added below.
  await removeScheduledMedia(archive);
  try {
    for (const {item, thumbnailUri: uri} of newItems) {
      item.thumbName = await storeDerivedFile(
        files,
        'thumbnails',
        item.id,
        uri,
      );
    }
    return await addItems(archive, newItems);
  } catch (error) {
    const mediaFiles = newItems.flatMap(({item}) => listMediaFiles(item));
    await removeUnreferencedMedia(archive, mediaFiles);
    throw error;
  }
}

/** Returns those of `preparedItems` that were added. The rest are duplicates. */
export async function saveItems(
  archive: Archive,
  preparedItems: PreparedItem[],
): Promise<PreparedItem[]> {
  if (preparedItems.length === 0) return [];
  return enqueueSave(async () => {
    const newItems = await filterNewContent(archive, preparedItems);
    const addedIds = (await addWithThumbnails(archive, newItems)).map(
      ({id}) => id,
    );
    return newItems.filter(({item}) => addedIds.includes(item.id));
  });
}
