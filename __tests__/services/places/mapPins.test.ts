import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import type {Archive} from '@/services/archive/archive';
import {mergeBounds} from '@/services/places/geoBounds';
import {
  listDetailCells,
  listOverviewCells,
  mergeOverviewCells,
  needsDetailCells,
} from '@/services/places/mapCells';
import {clusterCells} from '@/services/places/mapPins';
import {countItemsByPlace, formatPinTitle} from '@/services/places/placeCounts';
import {
  createViewport,
  fitViewport,
  type Viewport,
} from '@/services/places/viewport';
import {itemQuerySchema, type ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';

import {
  addTestItem,
  openSampleServices,
  openTestServices,
} from '../../support/testServices';

const MAP_SIZE = {width: 350, height: 300};

// Cell edges, the antimeridian and a pole.
const EDGE_POINTS = [
  [60, 25],
  [60, 24.999999999],
  [0, 0],
  [-16.8, 180],
  [-16.8, -179.99],
  [90, 0],
];

let archive: Archive;

beforeAll(async () => {
  ({archive} = await openSampleServices(600));
  for (const [lat, lng] of EDGE_POINTS) await addTestItem(archive, {lat, lng});
});

async function listPins(query: ItemQuery, viewport: Viewport) {
  const cells = needsDetailCells(viewport)
    ? await listDetailCells(archive, query, viewport)
    : mergeOverviewCells(await listOverviewCells(archive, query), viewport);
  return clusterCells(cells, viewport);
}

function createViewportAt([lat, lng]: number[], span: number) {
  return createViewport(
    {south: lat, north: lat, west: lng - span / 2, east: lng + span / 2},
    MAP_SIZE,
  );
}

const countItems = async (query: ItemQuery) =>
  (await listItemIds(archive, query)).length;

test("at any zoom and filter, a pin's count equals its grid's", async () => {
  const queries = fc.constantFrom<ItemQuery>(
    {},
    {type: 'building'},
    {text: 'stair'},
    {minRating: 3},
  );
  const centers = fc.constantFrom(
    [60.17, 24.94],
    [51.5, -0.13],
    [-33.87, 151.2],
  );
  await fc.assert(
    fc.asyncProperty(
      queries,
      centers,
      fc.nat(11),
      async (query, center, zoom) => {
        const pins = await listPins(
          query,
          createViewportAt(center, 360 / 2 ** zoom),
        );
        expect(pins).not.toEqual([]);
        for (const {cells, itemCount} of pins) {
          const routeParameter = JSON.stringify({
            areas: cells.map(cell => cell.bounds),
          });
          const scope = itemQuerySchema.parse(JSON.parse(routeParameter));
          expect(await countItems({...query, ...scope})).toBe(itemCount);
        }
      },
    ),
    {seed: 3, numRuns: 60},
  );
});

test('the first view has every located item on a pin', async () => {
  const cells = await listOverviewCells(archive, {});
  const viewport = fitViewport(
    cells.map(cell => cell.bounds).reduce(mergeBounds),
    MAP_SIZE,
  );
  const expected =
    (await countItems({})) - (await countItems({withoutLocation: true}));
  expect(sumBy(await listPins({}, viewport), 'itemCount')).toBe(expected);
});

test('a view across the antimeridian loads both sides', async () => {
  const cells = await listDetailCells(
    archive,
    {},
    createViewportAt([-16.8, 179.9], 1),
  );
  expect(sumBy(cells, 'itemCount')).toBe(2);
});

test("each place's count equals its grid's", async () => {
  const query: ItemQuery = {type: 'element'};
  const {places} = await countItemsByPlace(archive, query);
  expect(places).toHaveLength(15);
  for (const {name, itemCount} of places) {
    expect(await countItems({...query, placeName: name})).toBe(itemCount);
  }
});

test('items without a location are counted apart from unnamed ones', async () => {
  expect(await countItemsByPlace(archive, {})).toMatchObject({
    unnamedCount: EDGE_POINTS.length,
    withoutLocationCount: await countItems({withoutLocation: true}),
  });
});

test.each([
  [{south: 59, west: 10, north: 61, east: 11}, /^Oslo, Norway$/],
  [
    {south: 59, west: 24, north: 61, east: 26},
    /^Helsinki, Finland and nearby$/,
  ],
  [{south: 45, west: 7, north: 49, east: 13}, / and 2 other places$/],
  [{south: 0, west: 0, north: 0, east: 0}, /^Unnamed place$/],
])('the grid of %j is titled %s', async (area, expected) => {
  expect(
    formatPinTitle(await countItemsByPlace(archive, {areas: [area]})),
  ).toMatch(expected);
});

test('a place typed in two cases without GPS is one row, counted once', async () => {
  const services = await openTestServices();
  await addTestItem(services.archive, {placeName: 'oslo'});
  await addTestItem(services.archive, {placeName: 'Oslo'});
  expect(await countItemsByPlace(services.archive, {})).toMatchObject({
    places: [{name: 'Oslo', itemCount: 2}],
    withoutLocationCount: 0,
  });
});
