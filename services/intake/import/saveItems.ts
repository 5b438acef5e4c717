import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';

import type {Archive} from '@/services/archive/archive';
import {isOneOf} from '@/services/archive/bulkSql';
import {removeUnreferencedMedia} from '@/services/archive/mediaCleanup';
import {listMediaFiles} from '@/services/archive/mediaFiles';
import {items} from '@/services/archive/schema/records';
import {logError} from '@/utils/errors';

import {addItems, type PendingItem} from '../addItem';

/** A share can arrive during an import, and both may hold the same content. */
const enqueueSave = pLimit(1);

/** Drops content that is stored already, or that comes earlier in the list. */
async function filterNewContent({db}: Archive, pendingItems: PendingItem[]) {
  const hashes = pendingItems.flatMap(({item}) => item.contentHash ?? []);
  const rows = await db
    .select({hash: items.contentHash})
    .from(items)
    .where(isOneOf(items.contentHash, hashes));
  const storedHashes = new Set(rows.map(row => row.hash));
  return uniqBy(pendingItems, ({item}) => item.contentHash).filter(
    ({item}) => !storedHashes.has(item.contentHash),
  );
}

/** Returns the items that were added, and removes the files of the others. */
export async function saveItems(
  archive: Archive,
  pendingItems: PendingItem[],
): Promise<PendingItem[]> {
  if (pendingItems.length === 0) return [];
  let savedItems: PendingItem[] = [];
  try {
    savedItems = await enqueueSave(async () => {
      const newItems = await filterNewContent(archive, pendingItems);
      await addItems(archive, newItems);
      return newItems;
    });
    return savedItems;
  } finally {
    const unsavedFiles = difference(pendingItems, savedItems).flatMap(
      ({item}) => listMediaFiles(item),
    );
    await removeUnreferencedMedia(archive, unsavedFiles).catch(
      (error: unknown) => logError('Removing unsaved media failed', error),
    );
  }
}
