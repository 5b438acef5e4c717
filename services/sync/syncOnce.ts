/** One pass of the sync engine. Any step can be interrupted and repeated. */

import difference from 'lodash/difference';

import type {Archive} from '@/services/archive/archive';
import {SyncPausedError, type SyncStore} from '@/services/capabilities/sync';
import {isOneOf} from '@/services/database/bulkSql';
import {pendingUploads} from '@/services/database/schema/sync';

import {checkMedia} from './checkMedia';
import {downloadKeptMedia} from './downloadMedia';
import {handleMissingMedia} from './missingMedia';
import {completePendingUntrash, downloadPendingUntrash} from './pendingUntrash';
import {publishRecords} from './publishRecords';
import {pullRecords} from './pullRecords';
import {removeDeletedFiles} from './removeDeleted';
import {
  createSyncRun,
  runUntilFull,
  type SyncOptions,
  type SyncResult,
  type SyncRun,
} from './syncRun';
import {uploadRemainingMedia} from './uploadMedia';

const STATUS_BATCH_SIZE = 500;

/** A cloud can refuse a file long after the write to the store succeeded. */
async function checkStoreStatus(run: SyncRun): Promise<void> {
  const {db} = run.archive;
  const rows = await db
    .select({path: pendingUploads.path})
    .from(pendingUploads)
    .limit(STATUS_BATCH_SIZE);
  const paths = rows.map(row => row.path);
  const {pauseReason, pendingPaths} = await run.store.getStatus(paths);
  if (pauseReason === 'full') run.result.isStoreFull = true;
  else if (pauseReason !== null) throw new SyncPausedError(pauseReason);

  const confirmedPaths = difference(paths, pendingPaths);
  if (confirmedPaths.length === 0) return;
  await db
    .delete(pendingUploads)
    .where(isOneOf(pendingUploads.path, confirmedPaths));
  if (paths.length === STATUS_BATCH_SIZE) await checkStoreStatus(run);
}

/** Rejects with a `SyncPausedError` when the store cannot be reached. */
export async function syncOnce(
  archive: Archive,
  store: SyncStore,
  options: SyncOptions = {},
): Promise<SyncResult> {
  const run = createSyncRun(archive, store, options);
  await checkStoreStatus(run);
  await pullRecords(run);
  await completePendingUntrash(archive);
  await checkMedia(run);
  await runUntilFull(run, () => publishRecords(run));
  await removeDeletedFiles(run);
  // While records are queued, their own media have the connection.
  if (!run.result.hasMoreWork) await uploadRemainingMedia(run);
  await downloadPendingUntrash(run);
  await downloadKeptMedia(run);
  await handleMissingMedia(run);
  await checkStoreStatus(run);
  if (run.fileErrors.length > 0) throw run.fileErrors[0];
  run.result.transferringCount += await archive.db.$count(pendingUploads);
  return run.result;
}
