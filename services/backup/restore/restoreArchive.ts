import type {Archive} from '@/services/archive/archive';
import {mergeSameNamedProjects} from '@/services/archive/projectMerge';
import {addToCounts, type RecordCounts} from '@/services/archive/recordCounts';
import {RECORDS_FILE_NAME} from '@/services/export/archiveLayout';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import {isActiveRecord, type ArchiveRecord} from '@/services/records/records';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';

import {compareRecords} from './compareVersions';
import {createMediaStage} from './mediaStage';
import {forEachRecordBatch} from './recordLines';
import {restoreBatch, type RestoreChoices} from './restoreBatch';
import {createRestoreSummary, type RestoreSummary} from './restoreSummary';
import {openDirectorySource, openZipSource, type ExtractFile} from './sources';

/** What this device has deleted and changed since the backup was made. */
export type BackupDifferences = {deleted: RecordCounts; changed: RecordCounts};

export type RestoreOptions = JobOptions & {
  /** Called before anything changes. Without it, this device's state holds. */
  getChoices?: (differences: BackupDifferences) => Promise<RestoreChoices>;
};

const DEFAULT_CHOICES = {bringsBackDeleted: false, usesBackupVersion: false};

const isBrowsedItem = (record: ArchiveRecord) =>
  record.record === 'item' && isActiveRecord(record);

/** Checks and compares every line before anything changes. */
async function surveyRecords(
  {db, files}: Archive,
  uri: string,
  signal?: AbortSignal,
) {
  const differences: BackupDifferences = {deleted: {}, changed: {}};
  let recordCount = 0;
  let itemCount = 0;
  await forEachRecordBatch(files, uri, async records => {
    throwIfCancelled(signal);
    recordCount += records.length;
    for (const comparison of await compareRecords(db, records)) {
      const {backup, isDeletedSince, reversals} = comparison;
      if (isBrowsedItem(backup)) itemCount += 1;
      if (isDeletedSince) addToCounts(differences.deleted, backup);
      if (reversals.length > 0) addToCounts(differences.changed, backup);
    }
  });
  if (recordCount === 0) {
    throw new UserFacingError(
      `${RECORDS_FILE_NAME} is empty, so there is nothing to restore.`,
    );
  }
  return {differences, itemCount};
}

function restoreArchive(
  archive: Archive,
  extractFile: ExtractFile,
  {signal, onProgress, getChoices}: RestoreOptions,
): Promise<RestoreSummary> {
  return runWithTemporaryUri(archive, async recordsUri => {
    if (!(await extractFile(RECORDS_FILE_NAME, recordsUri))) {
      throw new UserFacingError(
        `${RECORDS_FILE_NAME} is damaged. Choose another copy of the archive.`,
      );
    }
    const {differences, itemCount} = await surveyRecords(
      archive,
      recordsUri,
      signal,
    );
    const choices = (await getChoices?.(differences)) ?? DEFAULT_CHOICES;
    const summary = createRestoreSummary();
    if (!choices.bringsBackDeleted) summary.leftDeleted = differences.deleted;
    if (!choices.usesBackupVersion) summary.leftChanged = differences.changed;

    let completed = 0;
    function onRecordRead(record: ArchiveRecord) {
      if (!isBrowsedItem(record)) return;
      completed += 1;
      onProgress?.({completed, total: itemCount});
    }
    await forEachRecordBatch(archive.files, recordsUri, records =>
      runWithTemporaryUri(archive, async directoryUri => {
        await archive.files.createDirectory(directoryUri);
        const stage = createMediaStage(archive, directoryUri, extractFile);
        const context = {stage, choices, summary, signal, onRecordRead};
        await restoreBatch(archive, records, context);
      }),
    );
    await mergeSameNamedProjects(archive);
    return summary;
  });
}

export async function restoreFromZip(
  services: Services<'streams'>,
  zipUri: string,
  options: RestoreOptions = {},
): Promise<RestoreSummary> {
  const source = await openZipSource(services, zipUri, options.signal);
  return restoreArchive(services.archive, source, options);
}

export async function restoreFromDirectory(
  {archive, device}: Services<'externalFiles'>,
  rootUri: string,
  options: RestoreOptions = {},
): Promise<RestoreSummary> {
  const source = await openDirectorySource(device.externalFiles, rootUri);
  return restoreArchive(archive, source, options);
}
