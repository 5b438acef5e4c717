import type {GeoPoint} from '@/services/capabilities/places';
import type {GeoBounds} from '@/services/search/itemQuery';

export const WORLD_BOUNDS: GeoBounds = {
  south: -90,
  west: -180,
  north: 90,
  east: 180,
};

export function getBoundsCenter({
  south,
  west,
  north,
  east,
}: GeoBounds): GeoPoint {
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

export function mergeBounds(a: GeoBounds, b: GeoBounds): GeoBounds {
  return {
    south: Math.min(a.south, b.south),
    west: Math.min(a.west, b.west),
    north: Math.max(a.north, b.north),
    east: Math.max(a.east, b.east),
  };
}

export function hasOverlap(a: GeoBounds, b: GeoBounds): boolean {
  return (
    a.west <= b.east &&
    b.west <= a.east &&
    a.south <= b.north &&
    b.south <= a.north
  );
}

/** `bounds`, plus its copy on the other side if it crosses the antimeridian. */
export function wrapBounds(bounds: GeoBounds): GeoBounds[] {
  return [-360, 0, 360]
    .map(shift => ({
      ...bounds,
      west: bounds.west + shift,
      east: bounds.east + shift,
    }))
    .filter(({west, east}) => west <= 180 && east >= -180);
}
