/** The panoramas and long screenshots whose thumbnail's size is unchecked. */

import {and, eq, isNotNull, notExists, sql} from 'drizzle-orm';

import type {Database} from './database';
import {setLocalValue} from './localValues';
import {items, localValues} from './schema/records';

const KEY_PREFIX = 'thumbnailChecked.';

/** The items that are over twice as long as they are wide, or the reverse. */
export async function listUncheckedElongatedIds(
  db: Database,
): Promise<string[]> {
  const {id, thumbName, width, height} = items;
  const {key, value} = localValues;
  const check = db
    .select({key})
    .from(localValues)
    .where(and(eq(key, sql`${KEY_PREFIX} || ${id}`), eq(value, thumbName)));
  const isElongated = sql`max(${width}, ${height}) > 2 * min(${width}, ${height})`;
  const rows = await db
    .select({id})
    .from(items)
    .where(and(isNotNull(thumbName), isElongated, notExists(check)));
  return rows.map(row => row.id);
}

export function markThumbnailChecked(
  db: Database,
  itemId: string,
  thumbName: string,
): Promise<void> {
  return setLocalValue(db, KEY_PREFIX + itemId, thumbName);
}
