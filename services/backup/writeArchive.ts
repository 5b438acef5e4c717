import {eq} from 'drizzle-orm';

import {forEachPage} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {RECORDS_FILE_NAME} from '@/services/export/archiveLayout';
import {describeSkippedItem} from '@/services/export/skippedItems';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import type {ExportSummary} from '@/services/export/writeItems';
import {planBytes, writePlan} from '@/services/export/writePlan';
import {encodeUtf8} from '@/services/metadata/write/encoding';
import {RECORD_TYPES, type Item} from '@/services/records/records';
import {serializeRecord} from '@/services/records/recordText';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import {createMediaWriter, type ArchiveOutput} from './archiveMedia';

/** Writes the records last, so that their file marks a finished export. */
export async function writeArchive(
  {archive, device}: Services<'streams'>,
  output: ArchiveOutput,
  {signal, onProgress}: JobOptions,
): Promise<ExportSummary> {
  const total = await archive.db.$count(items, eq(items.deleted, false));
  const summary: ExportSummary = {exportedCount: 0, skipped: []};
  const writeMediaFiles = createMediaWriter(archive.files, output);

  async function writeItem(item: Item) {
    const completed = summary.exportedCount + summary.skipped.length;
    onProgress?.({completed, total});
    throwIfCancelled(signal);
    if (await writeMediaFiles(item)) summary.exportedCount += 1;
    else summary.skipped.push(describeSkippedItem(item, 'waiting'));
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
    await output.destination.copyFile(RECORDS_FILE_NAME, recordsUri, position);
  });
  return summary;
}
