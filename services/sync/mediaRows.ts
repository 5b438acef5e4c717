/** Reads and updates `syncMedia`. Several items may name one file. */

import {and, eq, gt, inArray, ne, sql, type SQL} from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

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

import {runTimeSlice, type SyncRun} from './syncRun';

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

const BATCH_SIZES = {thumbnails: 240, developed: 24, originals: 24};

export type MediaRow = Awaited<ReturnType<typeof selectMediaRows>>[number];

export function selectMediaRows(db: Database, condition: SQL | undefined) {
  const {id, itemId, directory, name, state} = syncMedia;
  // Only an original needs it, and the look-up is most of the query's cost.
  const contentHash = sql<
    string | null
  >`iif(directory = 'originals', ${selectContentHash(itemId)}, NULL)`;
  return db
    .select({id, itemId, directory, name, state, contentHash})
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

/** Sets `state` on every row that names one of `files`. */
export async function setMediaState(
  db: Database,
  files: MediaFile[],
  state: MediaState,
): Promise<void> {
  if (files.length === 0) return;
  const keys = JSON.stringify(
    files.map(file => [getMediaShard(file), file.name]),
  );
  const isSameFile = sql`(shard, name) IN (SELECT value->>0, value->>1 FROM json_each(${keys}))`;
  await db
    .update(syncMedia)
    .set({state})
    .where(and(isSameFile, ne(syncMedia.state, 'remove')));
}

export async function recordArrivals(
  archive: Archive,
  files: MediaFile[],
): Promise<void> {
  await setMediaState(archive.db, files, 'synced');
  // An item may have been purged or adjusted while its file was on its way.
  await removeUnreferencedMedia(archive, files);
}

/** Passes the files in `state` to `transferBatch` until it returns false. */
export async function transferMedia(
  run: SyncRun,
  state: 'upload' | 'download',
  transferBatch: (rows: MediaRow[]) => Promise<boolean>,
  condition?: SQL,
): Promise<void> {
  const {db} = run.archive;
  const directories = run.canTransferFullSize
    ? [...TRANSFER_ORDER]
    : TRANSFER_ORDER.slice(0, 1);
  const isSelected = and(eq(syncMedia.state, state), condition);
  let remainingCount = await db.$count(syncMedia, isSelected);
  let lastId = 0;

  await runTimeSlice(run, async () => {
    const [directory] = directories;
    if (directory === undefined || remainingCount <= 0) return false;
    const isNext = and(
      isSelected,
      eq(syncMedia.directory, directory),
      gt(syncMedia.id, lastId),
    );
    const rows = await selectMediaRows(db, isNext)
      .orderBy(syncMedia.id)
      .limit(BATCH_SIZES[directory]);
    lastId = rows.at(-1)?.id ?? 0;
    if (rows.length === 0) {
      directories.shift();
      return true;
    }
    run.onProgress?.({phase: `${state}ing`, remainingCount});
    remainingCount -= rows.length;
    return transferBatch(uniqBy(rows, 'name'));
  });
}
