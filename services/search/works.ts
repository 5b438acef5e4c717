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
import sortBy from 'lodash/sortBy';

import type {Archive} from '@/services/archive/archive';
import type {GeoPoint} from '@/services/capabilities/places';
import {itemIndex} from '@/services/database/schema/search';
import {getDistanceMeters} from '@/services/intake/capture/runs';
import {getPosition} from '@/services/places/positionEdits';

import {toWordSearchText} from './termSearch';

const MAX_MATCH_COUNT = 3;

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

/** The works with a word that starts with `text`, nearest to `position` first. */
export function findWorks(
  works: Work[],
  text: string,
  position: GeoPoint | null,
) {
  const query = toWordSearchText(text);
  if (query === '') return [];
  const matches = works
    .filter(work => work.searchText.includes(query))
    .map(work => {
      const site = getPosition(work);
      return {
        work,
        distanceMeters: position && site && getDistanceMeters(position, site),
      };
    });
  return sortBy(matches, match => match.distanceMeters ?? Infinity).slice(
    0,
    MAX_MATCH_COUNT,
  );
}
