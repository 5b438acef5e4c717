/** Brings the archive up to date with the store's record files. */

import type {Archive} from '@/services/archive/archive';
import {mergeSameNamedProjects} from '@/services/archive/projectMerge';
import {markRestoredAsJoined} from '@/services/archive/restoredRecords';
import {insertRows} from '@/services/database/bulkSql';
import {setLocalValue} from '@/services/database/localValues';
import {syncBuckets} from '@/services/database/schema/sync';

import {
  listLostRecordIds,
  requestFullListing,
  requeueMissingFiles,
  requeueWronglyRemovedFiles,
} from './missingFiles';
import {readRecordFiles, type UnreadFile} from './readRecords';
import {scanBuckets, type BucketScan} from './scanBuckets';
import {isDeviceBucket} from './storePaths';
import type {SyncRun} from './syncRun';
import {filterRetriedFiles, reportUnreadFiles} from './unreadFiles';

/**
 * A version that this device lacked, in its own directory, means that it was
 * restored from a backup. A new id keeps its files apart from the other copy's.
 */
async function replaceSharedDeviceId(
  archive: Archive,
  changedBucketPaths: Set<string>,
) {
  const isIdShared = [...changedBucketPaths].some(path =>
    isDeviceBucket(path, archive.deviceId),
  );
  if (!isIdShared) return;
  const deviceId = archive.createId();
  await setLocalValue(archive.db, 'deviceId', deviceId);
  archive.deviceId = deviceId;
}

function markCompleteBuckets(
  run: SyncRun,
  scans: BucketScan[],
  retriedFiles: UnreadFile[],
) {
  const unreadPaths = new Set(retriedFiles.map(file => file.bucketPath));
  const rows = scans
    .filter(
      scan =>
        scan.usedNumberCount >= run.bucketSize && !unreadPaths.has(scan.path),
    )
    .map(({path}) => ({path, isComplete: true}));
  return insertRows(run.archive.db, syncBuckets, rows);
}

export async function pullRecords(run: SyncRun): Promise<void> {
  const {archive} = run;
  const scans = await scanBuckets(run);
  const missingFiles = scans.flatMap(scan => scan.missingFiles);
  await requeueMissingFiles(archive, missingFiles);

  const {unreadFiles, changedBucketPaths} = await readRecordFiles(
    run,
    scans.flatMap(scan => scan.newFiles),
  );
  await replaceSharedDeviceId(archive, changedBucketPaths);
  await requeueWronglyRemovedFiles(
    archive,
    scans.flatMap(scan => scan.removedFiles),
  );
  const retriedFiles = await filterRetriedFiles(run, unreadFiles);

  const lostIds = await listLostRecordIds(archive.db, missingFiles);
  if (lostIds.length > 0) {
    await requestFullListing(archive, lostIds);
    return pullRecords(run);
  }
  await markCompleteBuckets(run, scans, retriedFiles);
  await reportUnreadFiles(run, retriedFiles);
  if (run.downloadingHashes.size === 0) await markRestoredAsJoined(archive);
  // Also moves items that were filed here into a project merged meanwhile.
  await mergeSameNamedProjects(archive);
}
