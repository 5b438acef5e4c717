import {and, inArray, ne, type SQL} from 'drizzle-orm';

import {syncMedia} from '@/services/database/schema/sync';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {removeUnreferencedMedia} from '@/services/media/mediaCleanup';
import {createTemporaryUri, getMediaUri} from '@/services/media/mediaFiles';

import {
  hasExpectedHash,
  setMediaState,
  transferMedia,
  type MediaRow,
} from './mediaRows';
import {getMediaPath} from './storePaths';
import {deferFileError, mapConcurrently, type SyncRun} from './syncRun';

/** Left free by full-size downloads, so that the camera still has room. */
const CAPTURE_RESERVE_BYTES = 500 * 1024 * 1024;

/** Bounds what the cloud goes on downloading after Wi-Fi has gone. */
const MAX_STARTED_DOWNLOADS = 240;

async function downloadFile({archive, store}: SyncRun, row: MediaRow) {
  const {files} = archive;
  const temporaryUri = createTemporaryUri(archive);
  try {
    if (!(await store.getFile(getMediaPath(row), temporaryUri)))
      return 'started';
    if (!(await hasExpectedHash(archive, row, temporaryUri))) return 'torn';
    await files.move(temporaryUri, getMediaUri(files, row));
    return 'arrived';
  } finally {
    await files.remove(temporaryUri);
  }
}

async function recordArrivals(run: SyncRun, rows: MediaRow[]) {
  if (rows.length === 0) return;
  const {archive} = run;
  await setMediaState(archive.db, rows, 'synced');
  run.hasMediaArrived = true;
  run.onMediaArrived?.();
  // An item may have been purged or adjusted while its file was on its way.
  const ids = rows.map(row => row.id);
  const currentCount = await archive.db.$count(
    syncMedia,
    and(inArray(syncMedia.id, ids), ne(syncMedia.state, 'remove')),
  );
  if (currentCount < rows.length) await removeUnreferencedMedia(archive, rows);
}

/** `condition` selects among the rows of `syncMedia`. */
export async function downloadMedia(
  run: SyncRun,
  condition?: SQL,
): Promise<void> {
  const {db, files} = run.archive;
  let startedCount = 0;

  async function downloadBatch(rows: MediaRow[]) {
    const isFullSize = rows.some(row => row.directory !== 'thumbnails');
    await assertFreeSpace(files, isFullSize ? CAPTURE_RESERVE_BYTES : 0);
    const outcomes = await mapConcurrently(run, rows, row =>
      downloadFile(run, row).catch((error: unknown) =>
        deferFileError(run, error),
      ),
    );
    const filterRows = (outcome: (typeof outcomes)[number]) =>
      rows.filter((_, index) => outcomes[index] === outcome);

    await recordArrivals(run, filterRows('arrived'));
    // The next sync lists both kinds again before it retries them.
    await setMediaState(db, filterRows('torn'), 'missing');
    await setMediaState(db, filterRows('started'), 'unchecked');
    startedCount += filterRows('started').length;
    return startedCount < MAX_STARTED_DOWNLOADS;
  }

  await transferMedia(run, 'download', downloadBatch, condition);
  run.result.transferringCount += startedCount;
}
