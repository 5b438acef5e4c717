import {eq} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {buildItemCondition, type ItemQuery} from '@/services/archive/itemQuery';
import type {Item} from '@/services/archive/records';
import {itemIndex} from '@/services/archive/schema/browse';
import {items} from '@/services/archive/schema/records';
import {NEWEST_FIRST} from '@/services/archive/timeline';

/** The thumbnails of the newest `limit` matches. */
export async function listPreviews(
  {db}: Archive,
  query: ItemQuery,
  limit: number,
): Promise<Pick<Item, 'id' | 'thumbName'>[]> {
  return db
    .select({id: items.id, thumbName: items.thumbName})
    .from(itemIndex)
    .innerJoin(items, eq(items.id, itemIndex.itemId))
    .where(buildItemCondition(query))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}
