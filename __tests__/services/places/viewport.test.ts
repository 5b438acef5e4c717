import fc from 'fast-check';

import {computeScaleBar} from '@/services/places/mapLabels';
import {buildLandPath} from '@/services/places/outline';
import {
  createViewport,
  fitViewport,
  isInViewport,
  panViewport,
  projectPoint,
  zoomViewport,
} from '@/services/places/viewport';

const MAP_SIZE = {width: 360, height: 300};
const OSLO = {lat: 59.91, lng: 10.75};
const EUROPE = createViewport(
  {south: 40, west: -10, north: 65, east: 40},
  MAP_SIZE,
);

function createDegreeViewport(lat: number, lng: number) {
  return createViewport(
    {south: lat, north: lat, west: lng, east: lng + 1},
    MAP_SIZE,
  );
}

test('zooming keeps the point under the fingers in place', () => {
  const focus = projectPoint(EUROPE, OSLO);
  fc.assert(
    fc.property(fc.double({min: 0.5, max: 1e6, noNaN: true}), factor => {
      expect(projectPoint(zoomViewport(EUROPE, factor, focus), OSLO)).toEqual({
        x: expect.closeTo(focus.x),
        y: expect.closeTo(focus.y),
      });
    }),
    {seed: 3},
  );
});

test('panning stops at the edge of the world', () => {
  expect(panViewport(EUROPE, {x: 1e6, y: -1e6})).toMatchObject({
    centerX: 0,
    centerY: 1,
  });
});

test('a single point is fitted on screen', () => {
  const {lat, lng} = OSLO;
  const viewport = fitViewport(
    {south: lat, west: lng, north: lat, east: lng},
    MAP_SIZE,
  );
  expect(isInViewport(viewport, projectPoint(viewport, OSLO), 100)).toBe(true);
});

test('the scale bar allows for the latitude', () => {
  // A degree of longitude is 55.66 km at 60° north.
  expect(computeScaleBar(createDegreeViewport(60, 10))).toEqual({
    label: '10 km',
    width: expect.closeTo((10 / 55.66) * MAP_SIZE.width, 1),
  });
});

test('the outline is empty in the open sea', () => {
  expect(buildLandPath(createDegreeViewport(30, -40))).toBe('');
});

test('the outline is clipped to the viewport inland', () => {
  expect(buildLandPath(createDegreeViewport(40, -100))).toBe(
    'M0,0L360,0L360,300L0,300Z',
  );
});
