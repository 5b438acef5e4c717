/** The bundled outline map: Natural Earth's countries as SVG path data. */

import {
  geoGraticule,
  geoMercator,
  geoPath,
  type GeoPermissibleObjects,
} from 'd3-geo';
import type {Geometry, Position} from 'geojson';
import memoize from 'lodash/memoize';
import {feature} from 'topojson-client';
import coarseAtlas from 'world-atlas/countries-110m.json';
import fineAtlas from 'world-atlas/countries-50m.json';

import type {GeoBounds} from '@/services/search/itemQuery';

import {hasOverlap} from './geoBounds';
import {
  getViewportBounds,
  MAX_LATITUDE,
  projectPoint,
  type Viewport,
} from './viewport';

// The fine atlas has ten times the points, so it is drawn only in close views.
const MAX_FINE_SPAN_DEGREES = 55;

const MIN_GRATICULE_SPACING = 48;

type LandPolygon = {rings: Position[][]; bounds: GeoBounds};

function measureRing(ring: Position[]): GeoBounds {
  const bounds = {south: 90, west: 180, north: -90, east: -180};
  for (const position of ring) {
    // Indexed, because destructuring 100,000 arrays is slow on Hermes.
    const lng = position[0] ?? 0;
    const lat = position[1] ?? 0;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

const decodeAtlas = memoize((atlas: typeof coarseAtlas): LandPolygon[] =>
  feature(atlas, atlas.objects.countries)
    .features.flatMap(country => listPolygons(country.geometry))
    .map(rings => ({rings, bounds: measureRing(rings[0] ?? [])})),
);

function buildPath(
  viewport: Viewport,
  geometry: GeoPermissibleObjects,
): string {
  const origin = projectPoint(viewport, {lat: 0, lng: 0});
  const projection = geoMercator()
    .scale(viewport.worldSize / (2 * Math.PI))
    .translate([origin.x, origin.y])
    .precision(0)
    .clipExtent([
      [0, 0],
      [viewport.width, viewport.height],
    ]);
  return geoPath(projection).digits(1)(geometry) ?? '';
}

export function buildLandPath(viewport: Viewport): string {
  const bounds = getViewportBounds(viewport);
  const isClose = bounds.east - bounds.west < MAX_FINE_SPAN_DEGREES;
  const coordinates = decodeAtlas(isClose ? fineAtlas : coarseAtlas)
    .filter(polygon => hasOverlap(polygon.bounds, bounds))
    .map(polygon => polygon.rings);
  return buildPath(viewport, {type: 'MultiPolygon', coordinates});
}

/** Meridians and parallels, which show movement where there is no coast. */
export function buildGraticulePath(viewport: Viewport): string {
  const {south, west, north, east} = getViewportBounds(viewport);
  const step =
    360 /
    2 ** Math.floor(Math.log2(viewport.worldSize / MIN_GRATICULE_SPACING));
  const graticule = geoGraticule()
    .extent([
      [Math.max(west, -180), Math.max(south, -MAX_LATITUDE)],
      [Math.min(east, 180), Math.min(north, MAX_LATITUDE)],
    ])
    .step([step, step]);
  return buildPath(viewport, graticule());
}
