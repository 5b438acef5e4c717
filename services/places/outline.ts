/** The bundled outline map: Natural Earth's countries as SVG path data. */

import noop from 'lodash/noop';
import {geoClipRectangle, geoGraticule, geoMercator, geoPath} from 'd3-geo';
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
  type ScreenPoint,
  type Viewport,
} from './viewport';

// The fine atlas has ten times the points, so it is drawn only in close views.
const MAX_FINE_SPAN_DEGREES = 55;

const MIN_GRATICULE_SPACING = 48;

const MIN_SQUARED_STEP = 1;

const UNIT_VIEWPORT = {
  centerX: 0.5,
  centerY: 0.5,
  worldSize: 1,
  width: 1,
  height: 1,
};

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

/** Rings in fractions of the world, cut at the antimeridian. A redraw only scales them. */
const projectPolygon = memoize(({rings}: LandPolygon): ScreenPoint[][] => {
  const projectedRings: ScreenPoint[][] = [];
  const context = {
    moveTo: (x: number, y: number) => projectedRings.push([{x, y}]),
    lineTo: (x: number, y: number) => projectedRings.at(-1)?.push({x, y}),
    arc: noop,
    beginPath: noop,
    closePath: noop,
  };
  geoPath(
    createProjection(UNIT_VIEWPORT),
    context,
  )({type: 'Polygon', coordinates: rings});
  return projectedRings;
});

function createProjection(viewport: Viewport) {
  const origin = projectPoint(viewport, {lat: 0, lng: 0});
  return geoMercator()
    .scale(viewport.worldSize / (2 * Math.PI))
    .translate([origin.x, origin.y])
    .precision(0)
    .clipExtent([
      [0, 0],
      [viewport.width, viewport.height],
    ]);
}

/** Omits points that are too close to the last, or amid a run beyond one edge. */
function scaleRing(ring: ScreenPoint[], viewport: Viewport): ScreenPoint[] {
  const {centerX, centerY, worldSize, width, height} = viewport;
  const points: ScreenPoint[] = [];
  let last = {x: Infinity, y: Infinity, outcode: 0};
  let sharedOutcode = 0;
  for (const point of ring) {
    const x = (point.x - centerX) * worldSize + width / 2;
    const y = (point.y - centerY) * worldSize + height / 2;
    const deltaX = x - last.x;
    const deltaY = y - last.y;
    if (deltaX * deltaX + deltaY * deltaY < MIN_SQUARED_STEP) continue;
    // One bit for each edge of the viewport that the point is beyond.
    const outcode =
      (x < 0 ? 1 : 0) |
      (x > width ? 2 : 0) |
      (y < 0 ? 4 : 0) |
      (y > height ? 8 : 0);
    sharedOutcode &= outcode;
    if (sharedOutcode) points.pop();
    else sharedOutcode = last.outcode & outcode;
    last = {x, y, outcode};
    points.push(last);
  }
  return points.length < 3 ? [] : points;
}

export function buildLandPath(viewport: Viewport): string {
  const bounds = getViewportBounds(viewport);
  const isClose = bounds.east - bounds.west < MAX_FINE_SPAN_DEGREES;
  const polygons = decodeAtlas(isClose ? fineAtlas : coarseAtlas).filter(
    polygon => hasOverlap(polygon.bounds, bounds),
  );

  // `geoPath` takes several times as long to format the same points without a JIT.
  let path = '';
  let command = 'M';
  const stream = geoClipRectangle(
    0,
    0,
    viewport.width,
    viewport.height,
  )({
    point: (x, y) => {
      path += `${command}${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
      command = 'L';
    },
    lineStart: () => (command = 'M'),
    lineEnd: () => (path += 'Z'),
    polygonStart: noop,
    polygonEnd: noop,
  });
  for (const polygon of polygons) {
    stream.polygonStart();
    for (const ring of projectPolygon(polygon)) {
      const points = scaleRing(ring, viewport);
      if (points.length === 0) continue;
      stream.lineStart();
      for (const {x, y} of points) stream.point(x, y);
      stream.lineEnd();
    }
    stream.polygonEnd();
  }
  return path;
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
  return geoPath(createProjection(viewport)).digits(1)(graticule()) ?? '';
}
