import type {GeoPoint} from '@/services/capabilities/places';
import {getDistanceMeters} from '@/services/intake/capture/runs';
import type {Item} from '@/services/records/records';

const SAME_PLACE_METERS = 1000;

export function getPosition({
  lat,
  lng,
}: Pick<Item, 'lat' | 'lng'>): GeoPoint | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** "60.1699° N, 24.9384° E" */
export function formatPosition({lat, lng}: GeoPoint): string {
  const formatDegrees = (degrees: number) => `${Math.abs(degrees).toFixed(4)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lng)} ${lng < 0 ? 'W' : 'E'}`;
}

/**
 * The fields that move `item` to `position`. The name of a place that it leaves
 * is dropped. It then takes `placeName`, or null for the geocoder to fill.
 */
export function setPosition(
  item: Item,
  position: GeoPoint | null,
  placeName: string | null = null,
): Partial<Item> {
  const current = getPosition(item);
  const leavesPlace =
    current !== null &&
    (!position || getDistanceMeters(current, position) > SAME_PLACE_METERS);
  return {
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    placeName: leavesPlace ? placeName : (item.placeName ?? placeName),
  };
}
