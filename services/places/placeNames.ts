/**
 * Names items from their coordinates. A null `placeName` has never been named.
 * An empty one was cleared by the user, on any device, and is left alone.
 */

import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import type {GeoPoint} from '@/services/capabilities/places';
import {geocodeResults} from '@/services/database/schema/places';
import {listUnnamedIds} from '@/services/database/unnamedItems';
import {isActiveRecord, type Item} from '@/services/records/records';
import type {Services} from '@/services/services';

// Small, so that a user's write never waits long behind one transaction.
const WRITE_BATCH_SIZE = 100;

export function needsPlaceName(item: Item): boolean {
  return isActiveRecord(item) && item.placeName === null && item.lat !== null;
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
  const ids = await listUnnamedIds(archive, point);
  for (const batch of chunk(ids, WRITE_BATCH_SIZE)) {
    if (signal.aborted) return;
    await updateItems(
      archive,
      batch,
      // The user may have typed a name or deleted the item since the query.
      item => (needsPlaceName(item) ? {placeName} : {}),
      'background',
    );
  }
}
