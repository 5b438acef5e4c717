/** Restoring and deleting a choice of what is in Recently deleted. */

import countBy from 'lodash/countBy';

import type {Archive} from '@/services/archive/archive';
import {purgeTrashedRecords} from '@/services/archive/purge';
import {
  describeCounts,
  type RecordCounts,
} from '@/services/archive/recordCounts';
import {deleteItemsNow} from '@/services/archive/trash';
import {
  untrashCollections,
  type TrashedCollection,
} from '@/services/archive/trashedCollections';
import {runInBatches} from '@/services/database/batches';
import {requestUntrash} from '@/services/sync/pendingUntrash';
import type {JobOptions} from '@/utils/cancellation';
import {formatCount} from '@/utils/format';

export type TrashTargets = {
  itemIds: string[];
  collections: TrashedCollection[];
};

export function countTargets({
  itemIds,
  collections,
}: TrashTargets): RecordCounts {
  return {...countBy(collections, 'type'), item: itemIds.length};
}

function describeUntrash(restored: RecordCounts, pendingCount: number) {
  const subject = describeCounts(restored);
  if (pendingCount === 0) return `Restored ${subject}`;
  const pendingText =
    pendingCount === 1
      ? '1 reference will be restored when its original arrives'
      : `${formatCount(pendingCount, 'reference')} will be restored when their originals arrive`;
  return subject ? `Restored ${subject}. ${pendingText}.` : pendingText;
}

/** Resolves to the sentence that says what happened. */
export async function untrashTargets(
  archive: Archive,
  targets: TrashTargets,
  options: JobOptions,
): Promise<string> {
  await untrashCollections(archive, targets.collections);
  let pendingCount = 0;
  async function untrashBatch(ids: string[]) {
    pendingCount += await requestUntrash(archive, ids);
  }
  await runInBatches(targets.itemIds, untrashBatch, options);
  const item = targets.itemIds.length - pendingCount;
  return describeUntrash({...countTargets(targets), item}, pendingCount);
}

export async function purgeTargets(
  archive: Archive,
  {itemIds, collections}: TrashTargets,
  options: JobOptions,
): Promise<void> {
  await deleteItemsNow(archive, itemIds, options);
  for (const {type, ids} of collections) {
    await purgeTrashedRecords(archive, type, ids);
  }
}
