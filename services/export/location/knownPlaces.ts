/** The place names that the whole archive holds, as keys to compare text with. */

import {isNotNull} from 'drizzle-orm';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type {Database} from '@/services/database/database';
import {geocodeResults} from '@/services/database/schema/places';
import {items} from '@/services/database/schema/records';
import {itemIndex} from '@/services/database/schema/search';
import {splitWords} from '@/utils/fileNames';

const NAME_SEPARATOR = /[,;·、，|/()]| [-–—] /;
// House numbers and postcodes, before or after a name.
const OUTER_NUMBERS = /^(?:\d+[a-z]?(?: |$))+|(?: \d+[a-z]?)+$/g;

export type KnownPlaces = {
  keys: Set<string>;
  /** The geocoder's cached answers, by `toPointKey`. */
  namesByPoint: Map<string, string | null>;
};

export const NO_KNOWN_PLACES: KnownPlaces = {
  keys: new Set(),
  namesByPoint: new Map(),
};

/** "14 Elm Close, Évora" gives "elm close" and "evora". */
export function toPlaceKeys(name: string): string[] {
  const parts = name.split(NAME_SEPARATOR);
  return compact(
    parts.map(part => splitWords(part).join(' ').replace(OUTER_NUMBERS, '')),
  );
}

/** Rounds to two decimals, as the geocoder's cache does. */
export function toPointKey(lat: number, lng: number): string {
  return `${Math.round(lat * 100)},${Math.round(lng * 100)}`;
}

export async function getKnownPlaces(db: Database): Promise<KnownPlaces> {
  const geocodedRows = await db.select().from(geocodeResults);
  const namedRows = await db
    .selectDistinct({placeName: itemIndex.placeName})
    .from(itemIndex);
  const importedRows = await db
    .selectDistinct({places: items.importedPlaces})
    .from(items)
    .where(isNotNull(items.importedPlaces));
  const names = [
    ...[...geocodedRows, ...namedRows].map(row => row.placeName),
    ...importedRows.flatMap(row => row.places?.names),
  ];
  return {
    keys: new Set(compact(uniq(names)).flatMap(toPlaceKeys)),
    namesByPoint: new Map(
      geocodedRows.map(row => [toPointKey(row.lat, row.lng), row.placeName]),
    ),
  };
}
