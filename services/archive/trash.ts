/** Recently deleted. Retention counts from when this device saw a deletion. */

import {desc, lte, type SQL} from 'drizzle-orm';
import clamp from 'lodash/clamp';

import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {runInBatches} from '@/services/database/batches';
import {trashEntries} from '@/services/database/schema/records';
import {removeScheduledMedia} from '@/services/media/mediaCleanup';
import type {EditOrigin} from '@/services/merge/stampRecord';
import type {Item, RecordChange} from '@/services/records/records';
import type {JobOptions} from '@/utils/cancellation';

import type {Archive} from './archive';
import {getItems, purgeItems, updateItems} from './items';

const MS_PER_DAY = 86_400_000;
const RETENTION_MS = TRASH_RETENTION_DAYS * MS_PER_DAY;

export type TrashedItem = {item: Item; remainingDays: number};

export async function countTrashedItems({db}: Archive): Promise<number> {
  return db.$count(trashEntries);
}

export async function listTrashedIds(
  {db}: Archive,
  condition?: SQL,
): Promise<string[]> {
  const rows = await db
    .select({id: trashEntries.itemId})
    .from(trashEntries)
    .where(condition);
  return rows.map(row => row.id);
}

function getRemainingDays(archive: Archive, seenAt: string): number {
  const remainingMs = Date.parse(seenAt) + RETENTION_MS - archive.getTime();
  return clamp(Math.ceil(remainingMs / MS_PER_DAY), 0, TRASH_RETENTION_DAYS);
}

/** The most recently deleted first. */
export async function listTrashedItems(
  archive: Archive,
  {offset, limit}: {offset: number; limit: number},
): Promise<TrashedItem[]> {
  const entries = await archive.db
    .select()
    .from(trashEntries)
    .orderBy(desc(trashEntries.seenAt), trashEntries.itemId)
    .limit(limit)
    .offset(offset);
  const trashedItems = await getItems(
    archive,
    entries.map(entry => entry.itemId),
  );
  return entries.flatMap(({itemId, seenAt}) => {
    const item = trashedItems.find(({id}) => id === itemId);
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
  return runInBatches(ids, batch => purgeItems(archive, batch), options);
}

/** Also removes the files that an interrupted purge left behind. */
export async function purgeExpiredItems(archive: Archive): Promise<void> {
  const cutoff = new Date(archive.getTime() - RETENTION_MS).toISOString();
  const ids = await listTrashedIds(archive, lte(trashEntries.seenAt, cutoff));
  await runInBatches(ids, batch => purgeItems(archive, batch, 'background'));
  await removeScheduledMedia(archive);
}
