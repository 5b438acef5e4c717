/** Removes media files once no item names them. */

import {like, or} from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';

import type {Archive} from '@/services/archive/archive';
import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {items, localValues} from '@/services/database/schema/records';

import {
  getMediaPath,
  getMediaUri,
  listMediaFiles,
  type MediaFile,
} from './mediaFiles';

const REMOVAL_KEY_PREFIX = 'mediaRemoval:';

/** Those of `candidates` that no item names. Scans the table, so batch calls. */
export async function filterUnreferencedMedia(
  db: Database,
  candidates: MediaFile[],
): Promise<MediaFile[]> {
  if (candidates.length === 0) return [];
  const {fileName, originalName, thumbName} = items;
  const names = candidates.map(file => file.name);
  const referencingItems = await db
    .selectDistinct({fileName, originalName, thumbName})
    .from(items)
    .where(
      or(
        isOneOf(fileName, names),
        isOneOf(originalName, names),
        isOneOf(thumbName, names),
      ),
    );
  return differenceBy(
    candidates,
    referencingItems.flatMap(listMediaFiles),
    getMediaPath,
  );
}

/** Call after the write that dropped the files, so no row lacks its file. */
export async function removeUnreferencedMedia(
  {db, files}: Archive,
  candidates: MediaFile[],
): Promise<void> {
  for (const file of await filterUnreferencedMedia(db, candidates)) {
    await files.remove(getMediaUri(files, file));
  }
}

/**
 * Call in the transaction that drops `mediaFiles`, so that they are still
 * known to `removeScheduledMedia` after a crash.
 */
export function scheduleMediaRemoval(
  tx: Database,
  mediaFiles: MediaFile[],
): Promise<void> {
  const entries = mediaFiles.map(file => ({
    key: `${REMOVAL_KEY_PREFIX}${getMediaPath(file)}`,
    value: JSON.stringify(file),
  }));
  return insertRows(tx, localValues, entries);
}

/** Keeps a scheduled file that an item names again. Safe to repeat. */
export async function removeScheduledMedia(archive: Archive): Promise<void> {
  const entries = await archive.db
    .select()
    .from(localValues)
    .where(like(localValues.key, `${REMOVAL_KEY_PREFIX}%`));
  if (entries.length === 0) return;
  await removeUnreferencedMedia(
    archive,
    entries.map(({value}) => JSON.parse(value) as MediaFile),
  );
  const keys = entries.map(({key}) => key);
  await archive.db.delete(localValues).where(isOneOf(localValues.key, keys));
}
