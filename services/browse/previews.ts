import {eq} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {items} from '@/services/database/schema/records';
import {itemIndex} from '@/services/database/schema/search';
import type {Item} from '@/services/records/records';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';
import {NEWEST_FIRST} from '@/services/search/timeline';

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
