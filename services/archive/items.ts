import {
  and,
  desc,
  eq,
  isNull,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import {isOneOf} from '@/services/database/bulkSql';
import {getRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {listMediaFiles} from '@/services/media/mediaFiles';
import type {EditOrigin} from '@/services/merge/stampRecord';
import {type Item, type RecordChange} from '@/services/records/records';
import {createTombstone} from '@/services/records/tombstone';

import {getTimestamp, type Archive} from './archive';
import {commitChanges} from './commitChanges';
import {updateRecords, type Patch} from './recordEdits';

/** In the order of `ids`, with trashed items and without tombstones. */
export async function getItems(
  archive: Archive,
  ids: readonly string[],
): Promise<Item[]> {
  const records = await getRecords(archive.db, 'item', ids);
  return records.filter(item => !item.deleted);
}

export async function getItem(
  archive: Archive,
  id: string,
): Promise<Item | null> {
  const [item] = await getItems(archive, [id]);
  return item ?? null;
}

/** The items without a thumbnail, newest first. */
export async function listUndevelopedIds(
  {db}: Archive,
  excludedIds: string[],
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({id: items.id})
    .from(items)
    .where(
      and(
        isNull(items.thumbName),
        eq(items.deleted, false),
        not(isOneOf(items.id, excludedIds)),
      ),
    )
    .orderBy(desc(items.importedAt))
    .limit(limit);
  return rows.map(row => row.id);
}

/** A subquery for the hash of the item whose id is `itemId`. */
export function selectContentHash(itemId: SQLWrapper): SQL<string | null> {
  return sql`(SELECT contentHash FROM ${items} WHERE items.id = ${itemId})`;
}

export function updateItems(
  archive: Archive,
  ids: readonly string[],
  patch: Patch<Item>,
  origin?: EditOrigin,
): Promise<RecordChange<Item>[]> {
  return updateRecords(archive, 'item', ids, patch, origin);
}

/** Moves items to Recently deleted. */
export function trashItems(
  archive: Archive,
  ids: readonly string[],
): Promise<RecordChange<Item>[]> {
  return updateItems(archive, ids, item => ({
    deletedAt: item.deletedAt ?? getTimestamp(archive),
  }));
}

/** Replaces those of `ids` still in the trash with tombstones, files and all. */
export async function purgeItems(
  archive: Archive,
  ids: readonly string[],
  origin: EditOrigin = 'user',
): Promise<void> {
  await commitChanges(archive, origin, async tx => {
    const records = await getRecords(tx, 'item', ids);
    const trashedItems = records.filter(
      // An item that is waiting to be restored does not expire.
      item =>
        !item.deleted &&
        item.deletedAt !== null &&
        (origin === 'user' || !item.isRestorePending),
    );
    await scheduleMediaRemoval(tx, trashedItems.flatMap(listMediaFiles));
    return trashedItems.map(previous => ({
      previous,
      next: createTombstone(previous),
    }));
  });
  await removeScheduledMedia(archive);
}
