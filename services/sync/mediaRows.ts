/** Reads and updates `syncMedia`. Several items may name one file. */

import {inArray, sql, type SQL} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {selectContentHash} from '@/services/archive/items';
import type {Database} from '@/services/database/database';
import {
  receivedItems,
  syncMedia,
  type MediaState,
} from '@/services/database/schema/sync';
import {removeUnreferencedMedia} from '@/services/media/mediaCleanup';
import type {MediaDirectory, MediaFile} from '@/services/media/mediaFiles';
import {getMediaShard, isMediaFile} from '@/services/media/mediaTracking';

/** Smallest first, which is also the order in which screens need them. */
export const TRANSFER_ORDER: MediaDirectory[] = [
  'thumbnails',
  'developed',
  'originals',
];

export const IS_FULL_SIZE = inArray(
  syncMedia.directory,
  TRANSFER_ORDER.slice(1),
);

export const IS_RECEIVED = sql`itemId IN (SELECT itemId FROM ${receivedItems})`;

/** Stands in for the size of a full-size file that no listing has given. */
export const TYPICAL_FILE_BYTES = 3 * 1024 * 1024;

export type MediaRow = Awaited<ReturnType<typeof selectMediaRows>>[number];

export function selectMediaRows(db: Database, condition: SQL | undefined) {
  const {id, itemId, directory, name, state, size} = syncMedia;
  // Only an original needs it, and the look-up is most of the query's cost.
  const contentHash = sql<
    string | null
  >`iif(directory = 'originals', ${selectContentHash(itemId)}, NULL)`;
  return db
    .select({id, itemId, directory, name, state, size, contentHash})
    .from(syncMedia)
    .where(condition);
}

/** The size of the store's copy of `file`, where a listing has given one. */
export async function getStoredSize(
  db: Database,
  file: MediaFile,
): Promise<number | null> {
  const [row] = await db
    .select({size: syncMedia.size})
    .from(syncMedia)
    .where(isMediaFile(file))
    .limit(1);
  return row?.size ?? null;
}

/** Sets `state` on every row that names one of `files`. Returns those rows' names. */
export async function setMediaState(
  db: Database,
  files: MediaFile[],
  state: MediaState,
): Promise<string[]> {
  if (files.length === 0) return [];
  const keys = files.map(file => [getMediaShard(file), file.name]);
  const rows = await db.values<[string]>(sql`
    UPDATE ${syncMedia} SET state = ${state}
    WHERE state <> 'remove' AND (shard, name) IN (
      SELECT value->>0, value->>1 FROM json_each(${JSON.stringify(keys)}))
    RETURNING name`);
  return rows.flat();
}

export async function recordArrivals(
  archive: Archive,
  files: MediaFile[],
): Promise<void> {
  const names = new Set(await setMediaState(archive.db, files, 'synced'));
  // An item may have been purged or adjusted while its file was on its way.
  await removeUnreferencedMedia(
    archive,
    files.filter(({name}) => !names.has(name)),
  );
}
