import {and, eq, gt, type SQL} from 'drizzle-orm';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';

import {syncMedia} from '@/services/database/schema/sync';

import {
  selectMediaRows,
  TRANSFER_ORDER,
  TYPICAL_FILE_BYTES,
  type MediaRow,
} from './mediaRows';
import {runTimeSlice, type SyncRun} from './syncRun';

// Free space and the time slice are checked only between batches.
const MAX_BATCH_SIZE = 240;
const MAX_BATCH_BYTES = 72 * 1024 * 1024;

function limitBytes(rows: MediaRow[]): MediaRow[] {
  let byteCount = 0;
  return takeWhile(rows, ({directory, size}, index) => {
    if (directory !== 'thumbnails') byteCount += size ?? TYPICAL_FILE_BYTES;
    return index === 0 || byteCount <= MAX_BATCH_BYTES;
  });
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
    const rows = limitBytes(
      await selectMediaRows(db, isNext)
        .orderBy(syncMedia.id)
        .limit(MAX_BATCH_SIZE),
    );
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
