/**
 * Names items from their coordinates. A null `placeName` has never been named.
 * An empty one was cleared by the user, on any device, and is left alone.
 */

import {and, desc, eq, isNotNull, isNull, lt, max, or, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import type {GeoPoint} from '@/services/capabilities/places';
import {geocodeResults} from '@/services/database/schema/places';
import {items} from '@/services/database/schema/records';
import {isActiveRecord, type Item} from '@/services/records/records';
import type {Services} from '@/services/services';

// Android's geocoder also answers "nothing" when it has no backend to ask.
const EMPTY_RESULT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

// Small, so that a user's write never waits long behind one transaction.
const WRITE_BATCH_SIZE = 100;

// Two decimals are about 1 km. Nothing more precise leaves the device.
const ROUNDED_LAT = sql<number>`round(${items.lat}, 2)`;
const ROUNDED_LNG = sql<number>`round(${items.lng}, 2)`;

const NEEDS_PLACE_NAME = and(
  isNull(items.placeName),
  isNull(items.deletedAt),
  isNotNull(items.lat),
  isNotNull(items.lng),
);

export function needsPlaceName(item: Item): boolean {
  return isActiveRecord(item) && item.placeName === null && item.lat !== null;
}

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

/** Asks the geocoder about a rounded point, and caches its answer. */
export async function fetchPlaceName(
  {archive, device}: Services<'reverseGeocode'>,
  point: GeoPoint,
): Promise<string | null> {
  const address = await device.reverseGeocode(point);
  const parts = uniq(compact([address?.locality, address?.country]));
  const result = {
    placeName: parts.join(', ') || null,
    fetchedAt: getTimestamp(archive),
  };
  await archive.db
    .insert(geocodeResults)
    .values({...point, ...result})
    .onConflictDoUpdate({
      target: [geocodeResults.lat, geocodeResults.lng],
      set: result,
    });
  return result.placeName;
}

/** Names the unnamed items at a rounded point. */
export async function applyPlaceName(
  archive: Archive,
  point: GeoPoint,
  placeName: string,
  signal: AbortSignal,
): Promise<void> {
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
  for (const batch of chunk(rows, WRITE_BATCH_SIZE)) {
    if (signal.aborted) return;
    await updateItems(
      archive,
      batch.map(row => row.id),
      // The user may have typed a name or deleted the item since the query.
      item => (needsPlaceName(item) ? {placeName} : {}),
      'background',
    );
  }
}
