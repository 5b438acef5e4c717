/** The one way out for photos and videos, whatever their destination. */

import chunk from 'lodash/chunk';

import {getItems} from '@/services/archive/items';
import type {Device} from '@/services/capabilities/device';
import type {FileStore} from '@/services/capabilities/storage';
import {
  getDisplayFile,
  getMediaUri,
  getOriginalFile,
} from '@/services/media/mediaFiles';
import {hasAdjustments} from '@/services/pictures/edits';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import type {FetchFailure} from '@/services/sync/fetchMediaFile';
import {FETCH_MESSAGES, fetchOriginals} from '@/services/sync/fetchOriginals';
import {
  CancelledError,
  throwIfCancelled,
  type JobOptions,
} from '@/utils/cancellation';
import {logError} from '@/utils/errors';
import {createNameAllocator} from '@/utils/fileNames';

import {getExportPolicy, type Selection} from './exportPolicy';
import {runTasks, type ExportTask} from './exportTasks';
import {describeForExport, type ExportDescription} from './itemMetadata';
import {createTextFilter} from './location/sharedItem';
import {isContentError, planItem, type ItemPlan} from './planItem';
import {
  describeSkippedItem,
  type SkippedItem,
  type SkipReason,
} from './skippedItems';

const ITEMS_PER_PAGE = 100;

export type ExportServices<Capability extends keyof Device = never> = Services<
  'images' | 'streams' | 'syncProviders' | 'network' | Capability
>;

export type ExportSummary = {
  exportedCount: number;
  skipped: SkippedItem[];
  /** Set when a permanent output was cancelled, or failed, part of the way. */
  interruption?: {error: unknown; total: number};
};

export type Output = {
  /** Its files stay when the export stops, so the summary must count them. */
  isPermanent?: boolean;
  /** Calls overlap. */
  writeItem: (
    name: string,
    itemPlan: ItemPlan,
    description: ExportDescription,
  ) => Promise<void>;
};

async function findUnavailableReason(files: FileStore, item: Item) {
  for (const file of [getDisplayFile(item), getOriginalFile(item)]) {
    const info = await files.getInfo(getMediaUri(files, file));
    if (!info?.size) return info ? 'damaged' : 'waiting';
  }
  // Until then, the file still shows what the user has cropped away.
  const isDeveloping = item.thumbName === null && hasAdjustments(item);
  return isDeveloping ? 'developing' : null;
}

function toSkipReason(error: unknown): SkipReason {
  if (!isContentError(error)) throw error;
  logError('Refused to export a file', error);
  return 'uncleanable';
}

function describeSkip(
  item: Item,
  reason: SkipReason,
  fetchFailure: FetchFailure | null,
): SkippedItem {
  const skippedItem = describeSkippedItem(item, reason);
  return reason === 'waiting' && fetchFailure
    ? {...skippedItem, reason: FETCH_MESSAGES[fetchFailure]}
    : skippedItem;
}

export async function writeItems(
  services: ExportServices,
  selection: Selection,
  {isPermanent, writeItem}: Output,
  {signal, onProgress}: JobOptions,
): Promise<ExportSummary> {
  const {archive} = services;
  const total = selection.itemIds.length;
  const policy = await getExportPolicy(archive, selection);
  // A file's own credits are never asked about, so only a refusal withholds them.
  const filterCredit = createTextFilter({
    ...policy,
    isApproved: text => policy.isApproved?.(text) ?? true,
  });
  // Stems are unique, or Lightroom would pair a photo with an unrelated video.
  const allocateStem = createNameAllocator([]);
  const summary: ExportSummary = {exportedCount: 0, skipped: []};

  function createTask(
    item: Item,
    fetchFailure: FetchFailure | null,
  ): ExportTask {
    const description = describeForExport(item, policy);
    const stem = allocateStem(description.fileStem);
    const exportItem = () =>
      planItem(services, item, {...description, filterCredit}, itemPlan =>
        writeItem(`${stem}.${itemPlan.extension}`, itemPlan, description),
      );

    async function run() {
      throwIfCancelled(signal);
      const reason =
        (await findUnavailableReason(archive.files, item)) ??
        (await exportItem().then(() => null, toSkipReason));
      if (reason)
        summary.skipped.push(describeSkip(item, reason, fetchFailure));
      else summary.exportedCount += 1;
      const completed = summary.exportedCount + summary.skipped.length;
      onProgress?.({completed, total});
    }
    return {kind: item.kind, run};
  }

  try {
    for (const ids of chunk(selection.itemIds, ITEMS_PER_PAGE)) {
      const fetchFailure = await fetchOriginals(services, ids, {signal});
      const items = await getItems(archive, ids);
      await runTasks(items.map(item => createTask(item, fetchFailure)));
    }
  } catch (error) {
    if (!isPermanent) throw error;
    if (!(error instanceof CancelledError))
      logError('An export stopped', error);
    summary.interruption = {error, total};
  }
  return summary;
}
