/** A few columns of many items, for work that does not need whole records. */

import {and, isNull} from 'drizzle-orm';

import {isOneOf} from '@/services/database/bulkSql';
import {selectFieldJson} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import type {Item} from '@/services/records/records';

import type {Archive} from './archive';

export type ItemPreview = Awaited<ReturnType<typeof listItemPreviews>>[number];

function isActiveAmong(ids: readonly string[]) {
  return and(isOneOf(items.id, ids), isNull(items.deletedAt));
}

/** In no particular order, without deleted items. */
export async function listCapturePoints({db}: Archive, ids: readonly string[]) {
  const {id, capturedAt, isDateEstimated, lat, lng} = items;
  return db
    .select({id, capturedAt, isDateEstimated, lat, lng})
    .from(items)
    .where(isActiveAmong(ids));
}

/** In capture order, without deleted items. */
export async function listItemPreviews({db}: Archive, ids: readonly string[]) {
  const {
    id,
    thumbName,
    capturedAt,
    title,
    placeName,
    lat,
    lng,
    type,
    category,
  } = items;
  return db
    .select({
      id,
      thumbName,
      capturedAt,
      title,
      placeName,
      lat,
      lng,
      type,
      category,
    })
    .from(items)
    .where(isActiveAmong(ids))
    .orderBy(capturedAt, id);
}

/** Null counts as a value. */
export async function listDistinctValues<Field extends keyof Item>(
  {db}: Archive,
  ids: readonly string[],
  field: Field,
): Promise<Item[Field][]> {
  const rows = await db
    .selectDistinct({json: selectFieldJson(field)})
    .from(items)
    .where(isOneOf(items.id, ids));
  return rows.map(row => JSON.parse(row.json) as Item[Field]);
}
