import {and, eq, sql, type SQL} from 'drizzle-orm';
import once from 'lodash/once';

import type {Archive} from '@/services/archive/archive';
import {syncMedia} from '@/services/database/schema/sync';
import {assertFreeSpace} from '@/services/media/freeSpace';

import {downloadFile, type DownloadOutcome} from './downloadFile';
import {
  IS_FULL_SIZE,
  IS_RECEIVED,
  recordArrivals,
  setMediaState,
  TYPICAL_FILE_BYTES,
  type MediaRow,
} from './mediaRows';
import {deferFileError, mapConcurrently, type SyncRun} from './syncRun';
import {getSyncSettings} from './syncSettings';
import {transferMedia} from './transferMedia';

/** Left free by full-size downloads, so that the camera still has room. */
const CAPTURE_RESERVE_BYTES = 500 * 1024 * 1024;

/** Bounds what the cloud goes on downloading after Wi-Fi has gone. */
const MAX_STARTED_DOWNLOADS = 240;

/** Refuses an archive that is too large before it has filled the device. */
async function assertDownloadsFit({db, files}: Archive, condition?: SQL) {
  const isWaiting = and(eq(syncMedia.state, 'download'), IS_FULL_SIZE);
  const [row] = await db.values<[number]>(sql`
    SELECT total(coalesce(size, ${TYPICAL_FILE_BYTES})) FROM (
      SELECT DISTINCT name, size FROM ${syncMedia}
      WHERE ${and(isWaiting, condition)})`);
  await assertFreeSpace(files, CAPTURE_RESERVE_BYTES + (row?.[0] ?? 0));
}

/** `condition` selects among the rows of `syncMedia`. */
export async function downloadMedia(
  run: SyncRun,
  condition?: SQL,
): Promise<void> {
  const {archive} = run;
  const checkCapacity = once(() => assertDownloadsFit(archive, condition));
  let startedCount = 0;

  async function downloadBatch(rows: MediaRow[]) {
    const isFullSize = rows.some(row => row.directory !== 'thumbnails');
    if (isFullSize) await checkCapacity();
    await assertFreeSpace(
      archive.files,
      isFullSize ? CAPTURE_RESERVE_BYTES : 0,
    );
    const outcomes = await mapConcurrently(run, rows, row =>
      downloadFile(run, row).catch((error: unknown) =>
        deferFileError(run, error),
      ),
    );
    const filterRows = (outcome: DownloadOutcome) =>
      rows.filter((_, index) => outcomes[index] === outcome);

    await recordArrivals(archive, filterRows('arrived'));
    if (outcomes.includes('arrived')) {
      run.hasMediaArrived = true;
      run.onMediaArrived?.();
    }
    // The next sync lists both kinds again before it retries them.
    await setMediaState(archive.db, filterRows('torn'), 'missing');
    await setMediaState(archive.db, filterRows('started'), 'unchecked');
    startedCount += filterRows('started').length;
    return startedCount < MAX_STARTED_DOWNLOADS;
  }

  await transferMedia(run, 'download', downloadBatch, condition);
  run.result.transferringCount += startedCount;
}

/** A device that downloads on demand keeps thumbnails, and what it added. */
export async function downloadKeptMedia(run: SyncRun): Promise<void> {
  const {downloadsOnDemand} = await getSyncSettings(run.archive.db);
  await downloadMedia(
    run,
    downloadsOnDemand
      ? sql`NOT (${IS_FULL_SIZE} AND ${IS_RECEIVED})`
      : undefined,
  );
}
