import type {GeoPoint} from '@/services/capabilities/places';
import type {Database} from '@/services/database/database';
import {geocodeResults} from '@/services/database/schema/places';

export type PlaceNameLookup = (point: GeoPoint) => string | null | undefined;

/** Rounds to two decimals, as the geocoder's cache does. */
function toPointKey({lat, lng}: GeoPoint): string {
  return `${Math.round(lat * 100)},${Math.round(lng * 100)}`;
}

/** Looks up the geocoder's cached answers, and never asks it. */
export async function loadGeocodeCache(db: Database): Promise<PlaceNameLookup> {
  const rows = await db.select().from(geocodeResults);
  const names = new Map(rows.map(row => [toPointKey(row), row.placeName]));
  return point => names.get(toPointKey(point));
}
