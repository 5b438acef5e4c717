/** The one way out for photos and videos, whatever their destination. */

import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import pLimit from 'p-limit';

import {getItems} from '@/services/archive/items';
import type {FileStore} from '@/services/capabilities/storage';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {
  getDisplayFile,
  getMediaUri,
  getOriginalFile,
} from '@/services/media/mediaFiles';
import {hasAdjustments} from '@/services/pictures/edits';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';
import {logError} from '@/utils/errors';
import {createNameAllocator, removeExtension} from '@/utils/fileNames';

import {describeForExport} from './itemMetadata';
import {getKnownPlaces} from './location/knownPlaces';
import {isContentError, planItem, type ItemPlan} from './planItem';
import {
  describeSkippedItem,
  type SkippedItem,
  type SkipReason,
} from './skippedItems';

export const ITEMS_PER_PAGE = 100;

// Each running task may hold a temporary copy, and a video's is large.
const CONCURRENCY_BY_KIND = {photo: 4, video: 1};

export type Selection = {itemIds: string[]; shareLocation: boolean};
export type ExportSummary = {exportedCount: number; skipped: SkippedItem[]};

type Output = {
  existingNames?: string[];
  writeItem: (name: string, itemPlan: ItemPlan) => Promise<void>;
};

type Task = {kind: Item['kind']; run: () => Promise<void>};

async function findUnavailableReason(files: FileStore, item: Item) {
  for (const file of [getDisplayFile(item), getOriginalFile(item)]) {
    if (!(await files.getInfo(getMediaUri(files, file)))) return 'waiting';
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

/**
 * Plans the next photos while the native side writes earlier ones. Rejects only
 * once nothing is running, so that the caller can remove a partial file.
 */
async function runTasks(tasks: Task[]) {
  const queues = mapValues(CONCURRENCY_BY_KIND, limit => pLimit(limit));
  let hasFailed = false;
  const outcomes = tasks.map(({kind, run}) =>
    queues[kind](() => (hasFailed ? undefined : run())),
  );
  try {
    await Promise.all(outcomes);
  } catch (error) {
    hasFailed = true;
    await Promise.allSettled(outcomes);
    throw error;
  }
}

export async function writeItems(
  services: Services<'images'>,
  {itemIds, shareLocation}: Selection,
  {existingNames = [], writeItem}: Output,
  {signal, onProgress}: JobOptions,
): Promise<ExportSummary> {
  const {archive} = services;
  const enabledFields = await listEnabledFields(archive.db);
  const policy = {shareLocation, enabledFields};
  const knownPlaces = await getKnownPlaces(archive.db);
  // Stems are unique, or Lightroom would pair a photo with an unrelated video.
  const allocateStem = createNameAllocator(existingNames.map(removeExtension));
  const summary: ExportSummary = {exportedCount: 0, skipped: []};

  function createTask(item: Item): Task {
    const {metadata, fileStem} = describeForExport(item, policy, knownPlaces);
    const stem = allocateStem(fileStem);
    const exportItem = () =>
      planItem(services, item, metadata, itemPlan =>
        writeItem(`${stem}.${itemPlan.extension}`, itemPlan),
      );

    async function run() {
      throwIfCancelled(signal);
      const reason =
        (await findUnavailableReason(archive.files, item)) ??
        (await exportItem().then(() => null, toSkipReason));
      if (reason) summary.skipped.push(describeSkippedItem(item, reason));
      else summary.exportedCount += 1;
      const completed = summary.exportedCount + summary.skipped.length;
      onProgress?.({completed, total: itemIds.length});
    }
    return {kind: item.kind, run};
  }

  for (const ids of chunk(itemIds, ITEMS_PER_PAGE)) {
    await runTasks((await getItems(archive, ids)).map(createTask));
  }
  return summary;
}
