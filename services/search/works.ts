/** A work is a title that references share. Titles complete from these. */

import {
  and,
  count,
  desc,
  isNotNull,
  ne,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {itemIndex} from '@/services/database/schema/search';

import {toWordSearchText} from './termSearch';

export type Work = Awaited<ReturnType<typeof listWorks>>[number];

const selectAny = <Value>(column: SQLWrapper) => sql<Value>`max(${column})`;

/** Most photographed first. Two authors' works of one title stay apart. */
export async function listWorks({db}: Archive, excludedItemId = '') {
  const {itemId, titleKey, authorKey, type, category, typology} = itemIndex;
  const rows = await db
    .select({
      // The minimum is a spelling with capitals, if there is one.
      title: sql<string>`min(${itemIndex.title})`,
      author: sql<string | null>`min(${itemIndex.author})`,
      year: selectAny<number | null>(itemIndex.year),
      yearEnd: selectAny<number | null>(itemIndex.yearEnd),
      typology: selectAny<string | null>(
        sql`iif(${type} = 'building', ${category}, ${typology})`,
      ),
      thumbName: selectAny<string | null>(itemIndex.thumbName),
      lat: selectAny<number | null>(itemIndex.lat),
      lng: selectAny<number | null>(itemIndex.lng),
    })
    .from(itemIndex)
    .where(and(isNotNull(titleKey), ne(itemId, excludedItemId)))
    .groupBy(titleKey, authorKey)
    .orderBy(desc(count()), titleKey);
  return rows.map(row => ({...row, searchText: toWordSearchText(row.title)}));
}
