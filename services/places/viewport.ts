/** What a map shows, in the Web Mercator projection that both maps use. */

import clamp from 'lodash/clamp';

import type {Size} from '@/services/capabilities/media';
import type {GeoPoint} from '@/services/capabilities/places';
import type {GeoBounds} from '@/services/search/itemQuery';

const RADIANS_PER_DEGREE = Math.PI / 180;
export const MAX_LATITUDE = 85;

// From the whole world down to a few streets.
const MIN_WORLD_SIZE = 200;
const MAX_WORLD_SIZE = 2 ** 25;

// A lone town is first shown in its region, where the coast tells where it is.
const MAX_FITTED_WORLD_SIZE = 2 ** 14;

// In points. The top clears the zoom buttons, and the bottom the scale bar.
const FIT_PADDING = {horizontal: 44, top: 76, bottom: 64};

/** How many points are loaded and drawn beyond each edge, ready for a pan. */
export const OVERSCAN = 200;

export type ScreenPoint = {x: number; y: number};

/** `centerX` and `centerY` are fractions of the world, `worldSize` points wide. */
export type Viewport = Size & {
  centerX: number;
  centerY: number;
  worldSize: number;
};

const toWorldX = (lng: number) => lng / 360 + 0.5;

function toWorldY(lat: number): number {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function toLatitude(worldY: number): number {
  const lat =
    Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  // Points beyond the projection's edge are drawn on that edge.
  return Math.abs(lat) >= MAX_LATITUDE ? Math.sign(lat) * 90 : lat;
}

export function projectPoint(
  viewport: Viewport,
  {lat, lng}: GeoPoint,
): ScreenPoint {
  const {centerX, centerY, worldSize, width, height} = viewport;
  return {
    x: (toWorldX(lng) - centerX) * worldSize + width / 2,
    y: (toWorldY(lat) - centerY) * worldSize + height / 2,
  };
}

export function isInViewport(
  {width, height}: Viewport,
  {x, y}: ScreenPoint,
  inset = 0,
): boolean {
  return x >= inset && x <= width - inset && y >= inset && y <= height - inset;
}

/** Longitudes pass ±180 where the viewport does. */
export function getViewportBounds(viewport: Viewport): GeoBounds {
  const {centerX, centerY, worldSize} = viewport;
  const halfWidth = viewport.width / worldSize / 2;
  const halfHeight = viewport.height / worldSize / 2;
  return {
    south: toLatitude(centerY + halfHeight),
    west: (centerX - halfWidth - 0.5) * 360,
    north: toLatitude(centerY - halfHeight),
    east: (centerX + halfWidth - 0.5) * 360,
  };
}

/** The viewport of `size` that is centred on `bounds` and exactly as wide. */
export function createViewport(
  bounds: GeoBounds,
  {width, height}: Size,
): Viewport {
  return {
    width,
    height,
    centerX: toWorldX((bounds.west + bounds.east) / 2),
    centerY: (toWorldY(bounds.south) + toWorldY(bounds.north)) / 2,
    worldSize: (360 * width) / (bounds.east - bounds.west),
  };
}

/** The closest viewport of `size` in which a pin anywhere in `bounds` shows. */
export function fitViewport(bounds: GeoBounds, size: Size): Viewport {
  const {horizontal, top, bottom} = FIT_PADDING;
  const viewport = createViewport(bounds, size);
  const fittedSize = Math.min(
    Math.max(1, size.width - 2 * horizontal) /
      (toWorldX(bounds.east) - toWorldX(bounds.west)),
    Math.max(1, size.height - top - bottom) /
      (toWorldY(bounds.south) - toWorldY(bounds.north)),
  );
  const worldSize = clamp(fittedSize, MIN_WORLD_SIZE, MAX_FITTED_WORLD_SIZE);
  const centerY = viewport.centerY + (bottom - top) / 2 / worldSize;
  return {...viewport, centerY, worldSize};
}

export function addOverscan(viewport: Viewport): Viewport {
  const {width, height} = viewport;
  return {
    ...viewport,
    width: width + 2 * OVERSCAN,
    height: height + 2 * OVERSCAN,
  };
}

/** Moves the map by `offset` points, keeping the viewport's centre on it. */
export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  'worklet';
  const {centerX, centerY, worldSize} = viewport;
  return {
    ...viewport,
    centerX: Math.min(1, Math.max(0, centerX - offset.x / worldSize)),
    centerY: Math.min(1, Math.max(0, centerY - offset.y / worldSize)),
  };
}

/** Scales the map about `focus`, by default the viewport's centre. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus?: ScreenPoint,
): Viewport {
  'worklet';
  const {width, height, worldSize} = viewport;
  const zoomedSize = Math.min(
    MAX_WORLD_SIZE,
    Math.max(MIN_WORLD_SIZE, worldSize * factor),
  );
  const zoomed = {...viewport, worldSize: zoomedSize};
  if (!focus) return zoomed;
  const drift = 1 - zoomedSize / worldSize;
  return panViewport(zoomed, {
    x: (focus.x - width / 2) * drift,
    y: (focus.y - height / 2) * drift,
  });
}

export function getViewportCenter({centerX, centerY}: Viewport): GeoPoint {
  // A system map can be panned past the antimeridian.
  const wrappedX = centerX - Math.floor(centerX);
  return {lat: toLatitude(centerY), lng: (wrappedX - 0.5) * 360};
}

/** Centred exactly on `point`, and at least as close as a fitted town. */
export function centerViewport(
  viewport: Viewport,
  {lat, lng}: GeoPoint,
): Viewport {
  const worldSize = Math.max(viewport.worldSize, MAX_FITTED_WORLD_SIZE);
  return {
    ...viewport,
    centerX: toWorldX(lng),
    centerY: toWorldY(lat),
    worldSize,
  };
}
