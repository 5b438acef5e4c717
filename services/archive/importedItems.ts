/** The look-ups by which an import knows what the archive already has. */

import {and, eq, sql} from 'drizzle-orm';

import {isOneOf} from '@/services/database/bulkSql';
import {items} from '@/services/database/schema/records';
import {isActiveRecord, type Item} from '@/services/records/records';

import type {Archive} from './archive';
import {getItems} from './items';

const IMPORTED_ID_LENGTH = 32;

/** One file has one id, so importing it on two devices makes one record. */
export function toImportedId(contentHash: string): string {
  return contentHash.slice(0, IMPORTED_ID_LENGTH);
}

/** Prefers an item that is not in Recently deleted. */
export async function findItemByHash(
  archive: Archive,
  contentHash: string,
): Promise<Item | undefined> {
  // Ids first, because most files match nothing.
  const rows = await archive.db.values<[string]>(
    sql`SELECT id FROM ${items}
      WHERE contentHash = ${contentHash} OR id = ${toImportedId(contentHash)}`,
  );
  const matches = rows.length > 0 ? await getItems(archive, rows.flat()) : [];
  return matches.find(isActiveRecord) ?? matches[0];
}

/** Those of `values` that some item has in `column`. */
export async function filterStoredValues(
  {db}: Archive,
  column: 'contentHash' | 'importedName',
  values: string[],
): Promise<Set<string | null>> {
  const rows = await db
    .selectDistinct({value: items[column]})
    .from(items)
    .where(isOneOf(items[column], values));
  return new Set(rows.map(row => row.value));
}

/** The id here of each of `originIds` that the archive has, as original or copy. */
export async function mapOriginIds(
  {db}: Archive,
  originIds: string[],
): Promise<Map<string, string>> {
  const originId = sql<string>`coalesce(${items.otherFields} ->> 'originId', ${items.id})`;
  const rows = await db
    .select({id: items.id, originId})
    .from(items)
    .where(and(eq(items.deleted, false), isOneOf(originId, originIds)));
  return new Map(rows.map(row => [row.originId, row.id]));
}
