/** The items that have coordinates and have never had a place name. */

import {and, desc, eq, isNotNull, isNull, lt, max, or, sql} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import type {GeoPoint} from '@/services/capabilities/places';

import {geocodeResults} from './schema/places';
import {items} from './schema/records';

// Android's geocoder also answers "nothing" when it has no backend to ask.
const EMPTY_RESULT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

// Two decimals are about 1 km. Nothing more precise leaves the device.
const ROUNDED_LAT = sql<number>`round(${items.lat}, 2)`;
const ROUNDED_LNG = sql<number>`round(${items.lng}, 2)`;

const NEEDS_PLACE_NAME = and(
  isNull(items.placeName),
  isNull(items.deletedAt),
  isNotNull(items.lat),
  isNotNull(items.lng),
);

/** Rounded points with unnamed items: cached ones first, then newest first. */
export async function listUnnamedPoints(archive: Archive) {
  const expiry = new Date(archive.getTime() - EMPTY_RESULT_LIFETIME_MS);
  return archive.db
    .select({
      lat: ROUNDED_LAT,
      lng: ROUNDED_LNG,
      cachedName: geocodeResults.placeName,
    })
    .from(items)
    .leftJoin(
      geocodeResults,
      and(
        eq(geocodeResults.lat, ROUNDED_LAT),
        eq(geocodeResults.lng, ROUNDED_LNG),
      ),
    )
    .where(
      and(
        NEEDS_PLACE_NAME,
        or(
          isNull(geocodeResults.fetchedAt),
          isNotNull(geocodeResults.placeName),
          lt(geocodeResults.fetchedAt, expiry.toISOString()),
        ),
      ),
    )
    .groupBy(ROUNDED_LAT, ROUNDED_LNG)
    .orderBy(isNull(geocodeResults.placeName), desc(max(items.importedAt)));
}

export async function listUnnamedIds(
  archive: Archive,
  point: GeoPoint,
): Promise<string[]> {
  const rows = await archive.db
    .select({id: items.id})
    .from(items)
    .where(
      and(
        NEEDS_PLACE_NAME,
        eq(ROUNDED_LAT, point.lat),
        eq(ROUNDED_LNG, point.lng),
      ),
    );
  return rows.map(row => row.id);
}
