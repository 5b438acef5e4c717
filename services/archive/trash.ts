/** The items in Recently deleted. */

import {desc, eq, sql} from 'drizzle-orm';

import {runInBatches} from '@/services/database/batches';
import {items, trashEntries} from '@/services/database/schema/records';
import type {EditOrigin} from '@/services/merge/stampRecord';
import type {Item, RecordChange} from '@/services/records/records';
import type {JobOptions} from '@/utils/cancellation';

import type {Archive} from './archive';
import {getItems, purgeItems, updateItems} from './items';
import {getRemainingDays} from './trashExpiry';

// Each commit rewrites many pages of the index of hashes, however few its rows.
const PURGE_BATCH_SIZE = 1000;

const IS_ITEM = eq(trashEntries.recordType, 'item');

export type TrashedItem = {item: Item; remainingDays: number};

export async function countTrashedItems({db}: Archive): Promise<number> {
  return db.$count(trashEntries, IS_ITEM);
}

export async function listTrashedIds({db}: Archive): Promise<string[]> {
  const rows = await db
    .select({id: trashEntries.recordId})
    .from(trashEntries)
    .where(IS_ITEM)
    .orderBy(trashEntries.recordId);
  return rows.map(row => row.id);
}

/** The items that leave the trash once their original arrives. */
export async function listPendingIds({db}: Archive): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT id FROM ${trashEntries} CROSS JOIN ${items} ON id = recordId
    WHERE otherFields->>'isRestorePending'`);
  return rows.flat();
}

/** The most recently deleted first. */
export async function listTrashedItems(
  archive: Archive,
  {offset, limit}: {offset: number; limit: number},
): Promise<TrashedItem[]> {
  const entries = await archive.db
    .select()
    .from(trashEntries)
    .where(IS_ITEM)
    .orderBy(desc(trashEntries.seenAt), trashEntries.recordId)
    .limit(limit)
    .offset(offset);
  const trashedItems = await getItems(
    archive,
    entries.map(entry => entry.recordId),
  );
  return entries.flatMap(({recordId, seenAt}) => {
    const item = trashedItems.find(({id}) => id === recordId);
    return item ? {item, remainingDays: getRemainingDays(archive, seenAt)} : [];
  });
}

/** At once, as for Undo. Recently deleted goes through `requestUntrash`. */
export function untrashItems(
  archive: Archive,
  ids: readonly string[],
  origin?: EditOrigin,
): Promise<RecordChange<Item>[]> {
  return updateItems(
    archive,
    ids,
    {deletedAt: null, isRestorePending: false},
    origin,
  );
}

/** Purges `ids` before they expire. */
export function deleteItemsNow(
  archive: Archive,
  ids: readonly string[],
  options?: JobOptions,
): Promise<void> {
  return runInBatches(ids, batch => purgeItems(archive, batch), {
    ...options,
    batchSize: PURGE_BATCH_SIZE,
  });
}
