/** The one way out for photos and videos, whatever their destination. */

import chunk from 'lodash/chunk';

import {getItems} from '@/services/archive/items';
import {
  getDisplayFile,
  getMediaUri,
  getOriginalFile,
} from '@/services/archive/mediaFiles';
import type {Item} from '@/services/archive/records';
import {getSettings} from '@/services/archive/settingsRecord';
import type {FileStore} from '@/services/capabilities/storage';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';
import {logError} from '@/utils/errors';
import {createNameAllocator} from '@/utils/fileNames';

import {describeForExport} from './itemMetadata';
import {isContentError, planItem, type ItemPlan} from './planItem';
import {
  describeSkippedItem,
  type SkippedItem,
  type SkipReason,
} from './skippedItems';

export const ITEMS_PER_PAGE = 100;

export type Selection = {itemIds: string[]; shareLocation: boolean};
export type ExportSummary = {exportedCount: number; skipped: SkippedItem[]};

type Output = {
  existingNames?: string[];
  writeItem: (name: string, itemPlan: ItemPlan) => Promise<void>;
};

async function findUnavailableReason(files: FileStore, item: Item) {
  for (const file of [getDisplayFile(item), getOriginalFile(item)]) {
    if (!(await files.getInfo(getMediaUri(files, file)))) return 'waiting';
  }
  // Until then, the file still shows what the user has cropped away.
  const isDeveloping = item.thumbName === null && (item.edits ?? item.look);
  return isDeveloping ? 'developing' : null;
}

export async function writeItems(
  services: Services<'images'>,
  {itemIds, shareLocation}: Selection,
  {existingNames, writeItem}: Output,
  {signal, onProgress}: JobOptions,
): Promise<ExportSummary> {
  const {archive} = services;
  const {enabledFields} = await getSettings(archive.db);
  const policy = {shareLocation, enabledFields};
  const allocateName = createNameAllocator(existingNames);

  async function exportItem(item: Item): Promise<SkipReason | null> {
    const {metadata, fileStem} = describeForExport(item, policy);
    try {
      await planItem(services, item, metadata, itemPlan =>
        writeItem(allocateName(fileStem, itemPlan.extension), itemPlan),
      );
      return null;
    } catch (error) {
      if (!isContentError(error)) throw error;
      logError(`Refused to export item ${item.id}`, error);
      return 'uncleanable';
    }
  }

  const summary: ExportSummary = {exportedCount: 0, skipped: []};
  for (const ids of chunk(itemIds, ITEMS_PER_PAGE)) {
    for (const item of await getItems(archive, ids)) {
      const completed = summary.exportedCount + summary.skipped.length;
      onProgress?.({completed, total: itemIds.length});
      throwIfCancelled(signal);
      const reason =
        (await findUnavailableReason(archive.files, item)) ??
        (await exportItem(item));
      if (reason) summary.skipped.push(describeSkippedItem(item, reason));
      else summary.exportedCount += 1;
    }
  }
  return summary;
}
