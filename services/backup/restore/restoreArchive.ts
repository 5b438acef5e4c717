import type {Archive} from '@/services/archive/archive';
import {mergeSameNamedProjects} from '@/services/archive/projectMerge';
import {RECORDS_FILE_NAME} from '@/services/export/archiveLayout';
import {
  describeSkippedItem,
  type SkippedItem,
} from '@/services/export/skippedItems';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import type {ArchiveRecord} from '@/services/records/records';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';

import {forEachRecordBatch} from './recordLines';
import {restoreBatch} from './restoreBatch';
import {openDirectorySource, openZipSource, type ExtractFile} from './sources';

export type RestoreSummary = {
  /** Items that were added, or replaced by a later version. */
  restoredCount: number;
  /** Records of any type that changed, tombstones included. */
  changeCount: number;
  skipped: SkippedItem[];
};

function countItems(records: ArchiveRecord[]) {
  return records.filter(({record, deleted}) => record === 'item' && !deleted)
    .length;
}

/** Checks every line before anything changes, and counts the items. */
async function validateRecords(
  archive: Archive,
  uri: string,
  signal?: AbortSignal,
) {
  let recordCount = 0;
  let itemCount = 0;
  await forEachRecordBatch(archive.files, uri, async records => {
    recordCount += records.length;
    itemCount += countItems(records);
    // Reading a range is synchronous on a phone, so touches would have to wait.
    await new Promise(resolve => setTimeout(resolve));
    throwIfCancelled(signal);
  });
  if (recordCount === 0) {
    throw new UserFacingError(
      `${RECORDS_FILE_NAME} is empty, so there is nothing to restore.`,
    );
  }
  return itemCount;
}

function restoreArchive(
  archive: Archive,
  extractFile: ExtractFile,
  {signal, onProgress}: JobOptions,
): Promise<RestoreSummary> {
  return runWithTemporaryUri(archive, async recordsUri => {
    if (!(await extractFile(RECORDS_FILE_NAME, recordsUri))) {
      throw new UserFacingError(
        `${RECORDS_FILE_NAME} is damaged. Choose another copy of the archive.`,
      );
    }
    const total = await validateRecords(archive, recordsUri, signal);
    const summary: RestoreSummary = {
      restoredCount: 0,
      changeCount: 0,
      skipped: [],
    };
    let completed = 0;

    await forEachRecordBatch(archive.files, recordsUri, async records => {
      const changes = await restoreBatch(archive, records, {
        extractFile,
        signal,
        onItem(item, isDamaged) {
          if (isDamaged) {
            summary.skipped.push(describeSkippedItem(item, 'damagedInBackup'));
          }
          completed += 1;
          onProgress?.({completed, total});
        },
      });
      summary.restoredCount += countItems(changes.map(({next}) => next));
      summary.changeCount += changes.length;
    });
    await mergeSameNamedProjects(archive);
    return summary;
  });
}

export async function restoreFromZip(
  services: Services<'streams'>,
  zipUri: string,
  options: JobOptions = {},
): Promise<RestoreSummary> {
  const source = await openZipSource(services, zipUri, options.signal);
  return restoreArchive(services.archive, source, options);
}

export async function restoreFromDirectory(
  {archive, device}: Services<'externalFiles'>,
  rootUri: string,
  options: JobOptions = {},
): Promise<RestoreSummary> {
  const source = await openDirectorySource(device.externalFiles, rootUri);
  return restoreArchive(archive, source, options);
}
