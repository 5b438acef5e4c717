import {countActiveRecords} from '@/services/archive/recordCounts';
import {forEachPage} from '@/services/database/recordRows';
import {RECORDS_FILE_NAME} from '@/services/export/archiveLayout';
import type {SkippedItem} from '@/services/export/skippedItems';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import type {ExportSummary} from '@/services/export/writeItems';
import {planBytes, writePlan} from '@/services/export/writePlan';
import {encodeUtf8} from '@/services/metadata/write/encoding';
import {
  isActiveRecord,
  RECORD_TYPES,
  type Item,
} from '@/services/records/records';
import {serializeRecord} from '@/services/records/recordText';
import type {Services} from '@/services/services';
import {
  CancelledError,
  throwIfCancelled,
  type JobOptions,
} from '@/utils/cancellation';

import {createMediaWriter, type ArchiveOutput} from './archiveMedia';

export type BackupCapability = 'streams' | 'syncProviders' | 'network';

export type BackupOptions = JobOptions & {
  /** Asked before a backup that lacks originals is finished. False cancels. */
  confirmSkipped?: (items: SkippedItem[]) => Promise<boolean>;
};

/**
 * Writes the records last, so that their file marks a finished export. Items in
 * Recently deleted are written, and not counted.
 */
export async function writeArchive(
  services: Services<BackupCapability>,
  output: ArchiveOutput,
  {signal, onProgress, confirmSkipped}: BackupOptions,
): Promise<ExportSummary> {
  const {archive, device} = services;
  const {item: total = 0} = await countActiveRecords(archive.db);
  const summary: ExportSummary = {exportedCount: 0, skipped: []};
  const writeMediaFiles = createMediaWriter(services, output, signal);
  let completed = 0;

  async function writeItem(item: Item) {
    onProgress?.({completed, total});
    throwIfCancelled(signal);
    const skippedItem = await writeMediaFiles(item);
    if (skippedItem) summary.skipped.push(skippedItem);
    if (!isActiveRecord(item)) return;
    completed += 1;
    if (!skippedItem) summary.exportedCount += 1;
  }

  await runWithTemporaryUri(archive, async recordsUri => {
    let position = 0;
    for (const type of RECORD_TYPES) {
      await forEachPage(archive.db, type, async records => {
        for (const record of records) {
          if (record.record === 'item' && !record.deleted)
            await writeItem(record);
        }
        const lines = records.map(record => `${serializeRecord(record)}\n`);
        const plan = planBytes(encodeUtf8(lines.join('')));
        position = await writePlan(device.streams, recordsUri, plan, {
          position,
        });
      });
    }
    const {skipped} = summary;
    if (skipped.length > 0 && (await confirmSkipped?.(skipped)) === false)
      throw new CancelledError();
    await output.destination.copyFile(RECORDS_FILE_NAME, recordsUri, position);
  });
  return summary;
}
