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
import type {Database} from '@/services/database/database';
import {findRecords, getRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import type {EditOrigin} from '@/services/merge/stampRecord';
import {type Item, type RecordChange} from '@/services/records/records';

import {getTimestamp, type Archive} from './archive';
import {purgeTrashedRecords} from './purge';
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

/** The active items whose original's content is stored under several names. */
export function findSameContentItems(db: Database): Promise<Item[]> {
  return findRecords(
    db,
    'item',
    sql`deletedAt IS NULL AND contentHash IN (
      SELECT contentHash FROM ${items} WHERE deletedAt IS NULL GROUP BY contentHash
      HAVING count(DISTINCT coalesce(originalName, fileName)) > 1)`,
  );
}

/** The items that are the label of one of `ids`. */
export function findLabelItems(db: Database, ids: string[]): Promise<Item[]> {
  return findRecords(db, 'item', isOneOf(items.labelForId, ids));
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

export function purgeItems(
  archive: Archive,
  ids: readonly string[],
): Promise<void> {
  return purgeTrashedRecords(archive, 'item', ids);
}
