/** Reads and updates `syncMedia`. Several items may name one file. */

import {and, eq, gt, ne, sql, type SQL} from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import type {Database} from '@/services/database/database';
import {items} from '@/services/database/schema/records';
import {syncMedia, type MediaState} from '@/services/database/schema/sync';
import type {MediaDirectory} from '@/services/media/mediaFiles';
import {verifyMediaFile} from '@/services/media/mediaIntegrity';

import {runTimeSlice, type SyncRun} from './syncRun';

/** Smallest first, which is also the order in which screens need them. */
export const TRANSFER_ORDER: MediaDirectory[] = [
  'thumbnails',
  'developed',
  'originals',
];

const TRANSFER_BATCH_SIZE = 24;

export type MediaRow = typeof syncMedia.$inferSelect;

/** Sets `state` on every row that names the same file as one of `rows`. */
export async function setMediaState(
  db: Database,
  rows: MediaRow[],
  state: MediaState,
): Promise<void> {
  if (rows.length === 0) return;
  const keys = JSON.stringify(rows.map(({shard, name}) => [shard, name]));
  const isSameFile = sql`(shard, name) IN (SELECT value->>0, value->>1 FROM json_each(${keys}))`;
  await db
    .update(syncMedia)
    .set({state})
    .where(and(isSameFile, ne(syncMedia.state, 'remove')));
}

export async function hasExpectedHash(
  {db, files}: Archive,
  row: MediaRow,
  uri: string,
): Promise<boolean> {
  const [item] = await db
    .select({contentHash: items.contentHash})
    .from(items)
    .where(eq(items.id, row.itemId));
  return item !== undefined && verifyMediaFile(files, uri, row, item);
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
    const rows = await db
      .select()
      .from(syncMedia)
      .where(
        and(
          isSelected,
          eq(syncMedia.directory, directory),
          gt(syncMedia.id, lastId),
        ),
      )
      .orderBy(syncMedia.id)
      .limit(TRANSFER_BATCH_SIZE);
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
