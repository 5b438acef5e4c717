import {insertRows} from '@/services/database/bulkSql';
import {pendingUploads} from '@/services/database/schema/sync';
import {getMediaUri} from '@/services/media/mediaFiles';

import {setMediaState, type MediaRow} from './mediaRows';
import {getMediaPath} from './storePaths';
import {
  deferFileError,
  mapConcurrently,
  runUntilFull,
  type SyncRun,
} from './syncRun';
import {transferMedia} from './transferMedia';

/** Stops early when the store is full. */
export async function uploadFiles(
  run: SyncRun,
  rows: MediaRow[],
): Promise<void> {
  const {archive, store} = run;
  if (rows.length === 0 || run.result.isStoreFull) return;
  const uploadedRows: MediaRow[] = [];
  const removedRows: MediaRow[] = [];

  async function uploadFile(row: MediaRow) {
    const uri = getMediaUri(archive.files, row);
    if (await archive.files.getInfo(uri)) {
      await store.putFile(getMediaPath(row), uri);
      uploadedRows.push(row);
    } else {
      removedRows.push(row);
    }
  }

  try {
    await runUntilFull(run, () =>
      mapConcurrently(run, rows, row =>
        uploadFile(row).catch((error: unknown) => deferFileError(run, error)),
      ),
    );
  } finally {
    await archive.runTransaction(async tx => {
      await setMediaState(tx, removedRows, 'unchecked');
      await setMediaState(tx, uploadedRows, 'synced');
      await insertRows(
        tx,
        pendingUploads,
        uploadedRows.map(row => ({
          path: getMediaPath(row),
          recordId: row.itemId,
          isMedia: true,
        })),
      );
    });
  }
}

/** Uploads what the store lacks of the items whose records it already has. */
export async function uploadRemainingMedia(run: SyncRun): Promise<void> {
  if (run.result.isStoreFull) return;
  await transferMedia(run, 'upload', async rows => {
    await uploadFiles(run, rows);
    return !run.result.isStoreFull;
  });
}
