/** Removes media files once no item names them. */

import {sql} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import type {Database} from '@/services/database/database';
import {
  deleteLocalValues,
  listLocalValues,
  setLocalValues,
} from '@/services/database/localValues';
import {isFileOfUndevelopedItem} from '@/services/database/recordRows';
import {syncMedia} from '@/services/database/schema/sync';

import {getMediaPath, getMediaUri, type MediaFile} from './mediaFiles';
import {getMediaShard} from './mediaTracking';

const REMOVAL_KEY_PREFIX = 'mediaRemoval:';

/**
 * Those of `candidates` that no item names. `syncMedia` indexes the files of
 * developed items, and two partial indexes on `items` cover the rest.
 */
export async function filterUnreferencedMedia(
  db: Database,
  candidates: MediaFile[],
): Promise<MediaFile[]> {
  if (candidates.length === 0) return [];
  const keys = candidates.map(file => [getMediaShard(file), file.name]);
  const rows = await db.values<[number]>(sql`
    SELECT file.key FROM json_each(${JSON.stringify(keys)}) AS file
    WHERE NOT EXISTS (SELECT 1 FROM ${syncMedia}
      WHERE shard = file.value->>0 AND name = file.value->>1 AND state <> 'remove')
    AND NOT ${isFileOfUndevelopedItem(sql`file.value->>1`)}`);
  return rows.flatMap(([index]) => candidates[index] ?? []);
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
  return setLocalValues(tx, entries);
}

/** Keeps a scheduled file that an item names again. Safe to repeat. */
export async function removeScheduledMedia(archive: Archive): Promise<void> {
  const entries = await listLocalValues(archive.db, REMOVAL_KEY_PREFIX);
  if (entries.length === 0) return;
  await removeUnreferencedMedia(
    archive,
    entries.map(({value}) => JSON.parse(value) as MediaFile),
  );
  const keys = entries.map(({key}) => key);
  await deleteLocalValues(archive.db, keys);
}
