/** The matching items by place name. */

import sumBy from 'lodash/sumBy';

import type {Archive} from '@/services/archive/archive';
import type {GeoBounds, ItemQuery} from '@/services/search/itemQuery';
import {countByPlaceName} from '@/services/search/placeGroups';
import {formatCount} from '@/utils/format';

export type Place = {
  name: string;
  itemCount: number;
  /** Null for a typed name whose items have no coordinates. */
  bounds: GeoBounds | null;
};

export type PlaceCounts = {
  /** Fullest first. */
  places: Place[];
  /** Items that have coordinates and no name. */
  unnamedCount: number;
  /** Items that have neither. */
  withoutLocationCount: number;
};

export async function countItemsByPlace(
  archive: Archive,
  query: ItemQuery,
): Promise<PlaceCounts> {
  const rows = await countByPlaceName(archive.db, query);
  return {
    places: rows.flatMap(({name, itemCount, locatedCount, bounds}) =>
      name ? {name, itemCount, bounds: locatedCount > 0 ? bounds : null} : [],
    ),
    unnamedCount: sumBy(rows, row => (row.name ? 0 : row.locatedCount)),
    withoutLocationCount: sumBy(rows, row =>
      row.name ? 0 : row.itemCount - row.locatedCount,
    ),
  };
}

/** "Oslo, Norway and 2 other places" */
export function formatPinTitle({places, unnamedCount}: PlaceCounts): string {
  const [mainPlace, ...otherPlaces] = places;
  if (!mainPlace) return 'Unnamed place';
  if (otherPlaces.length > 0) {
    return `${mainPlace.name} and ${formatCount(otherPlaces.length, 'other place')}`;
  }
  return unnamedCount > 0 ? `${mainPlace.name} and nearby` : mainPlace.name;
}
