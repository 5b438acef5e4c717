/** Fills an empty database from everything else that this device can reach. */

import {mergeRecords} from '@/services/archive/mergeRecords';
import {DATABASE_NAME} from '@/services/archive/openArchive';
import {mergeSameNamedProjects} from '@/services/archive/projectMerge';
import {
  countActiveRecords,
  type RecordCounts,
} from '@/services/archive/recordCounts';
import {runInBatches} from '@/services/database/batches';
import {requeueRecords} from '@/services/database/changeQueue';
import {parseOriginalId} from '@/services/intake/orphanedFiles';
import {
  getMediaPath,
  listLocalMedia,
  listMediaFiles,
} from '@/services/media/mediaFiles';
import {isActiveRecord, type ArchiveRecord} from '@/services/records/records';
import type {Services} from '@/services/services';
import {connectStore, type SyncServices} from '@/services/sync/connectStore';
import {markAsAddedHere} from '@/services/sync/offloadedMedia';
import {pullRecords} from '@/services/sync/pullRecords';
import {createSyncRun} from '@/services/sync/syncRun';
import {recoverSyncSettings} from '@/services/sync/syncSettings';
import {getPauseReason} from '@/services/sync/syncStatus';
import type {Progress} from '@/utils/cancellation';

import {recoverOriginals, queueMissingDerivedFiles} from './recoverOriginals';
import {forEachSalvagedPage} from './salvageRecords';
import {SNAPSHOT_NAME} from './snapshot';

export type RecoveryServices = Services<
  'openDatabase' | 'databaseFiles' | 'syncProviders' | 'network'
>;

export type RecoverySummary = {
  /** What Browse shows now. */
  counts: RecordCounts;
  /** Those references that have only what their original says of itself. */
  orphanCount: number;
  /** Sync is set up, and its folder could not be read. */
  isSyncPaused: boolean;
};

/** Resolves to the reason why the store could not be read, or to null. */
async function pullFromStore(services: SyncServices) {
  try {
    const connection = await connectStore(services);
    if (connection)
      await pullRecords(createSyncRun(services.archive, connection.store));
    return null;
  } catch (error) {
    return getPauseReason(error);
  }
}

export async function rebuildArchive(
  services: RecoveryServices,
  onProgress?: (progress: Progress) => void,
): Promise<RecoverySummary> {
  const {archive, device} = services;
  // An unfinished database is discarded, so it needs no journal on disk.
  await archive.db.run('PRAGMA journal_mode = MEMORY');
  const localFiles = await listLocalMedia(archive.files);
  const localPaths = new Set(localFiles.map(getMediaPath));
  const originalNames = localFiles
    .filter(({directory}) => directory === 'originals')
    .map(({name}) => name)
    .sort();

  // Each item is met in two databases and once as a file.
  const total = 3 * originalNames.length;
  let completed = 0;
  function reportProgress(count: number) {
    completed = Math.min(total, completed + count);
    onProgress?.({completed, total});
  }

  async function salvageDatabase(
    name: string,
    isKept: (record: ArchiveRecord) => boolean,
  ) {
    if ((await device.databaseFiles.getSize(name)) === null) return;
    await forEachSalvagedPage(
      await device.openDatabase(name),
      async records => {
        await mergeRecords(archive, records.filter(isKept), 'sync');
        reportProgress(records.length);
      },
    );
  }
  await salvageDatabase(DATABASE_NAME, () => true);
  // An item with no file left was deleted for good after the snapshot.
  await salvageDatabase(
    SNAPSHOT_NAME,
    record =>
      record.record !== 'item' ||
      record.deleted ||
      listMediaFiles(record).some(file => localPaths.has(getMediaPath(file))),
  );
  await requeueRecords(archive.db);
  await recoverSyncSettings(archive);
  const pauseReason = await pullFromStore(services);

  let orphanCount = 0;
  await runInBatches(originalNames, async names => {
    const ids = names.flatMap(name => parseOriginalId(name) ?? []);
    await queueMissingDerivedFiles(archive, ids, localPaths);
    await markAsAddedHere(archive.db, ids);
    const changes = await recoverOriginals(archive, names);
    orphanCount += changes.filter(({next}) => isActiveRecord(next)).length;
    reportProgress(names.length);
  });
  await mergeSameNamedProjects(archive);
  return {
    counts: await countActiveRecords(archive.db),
    orphanCount,
    isSyncPaused: pauseReason !== null,
  };
}
