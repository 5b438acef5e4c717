import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import {
  openCameraServices,
  readDisplayedPicture,
  shootAndDevelop,
} from '@/__tests__/support/cameraServices';
import {drawJpeg} from '@/__tests__/support/pixels';
import {LOOKS} from '@/constants/looks';

const PATCH_SIZE = 32;
const PATCHES = {
  white: '#ffffff',
  grey: '#808080',
  shadow: '#404040',
  black: '#000000',
  brick: '#b4503c',
};
const PATCH_NAMES = Object.keys(PATCHES);

const getSpread = values => Math.max(...values) - Math.min(...values);

async function developChart(look) {
  const shapes = PATCH_NAMES.map(
    (name, index) =>
      `<rect x="${index * PATCH_SIZE}" width="${PATCH_SIZE}" height="100%" fill="${PATCHES[name]}"/>`,
  );
  const jpeg = await drawJpeg(
    PATCH_SIZE * shapes.length,
    PATCH_SIZE,
    shapes.join(''),
  );
  const services = await openCameraServices();
  const item = await shootAndDevelop(services, {jpeg, fields: {look}});
  const {getPixel} = await readDisplayedPicture(services, item.id);
  const getColumn = name =>
    range(PATCH_SIZE).map(y =>
      getPixel((PATCH_NAMES.indexOf(name) + 0.5) * PATCH_SIZE, y),
    );
  const patches = mapValues(PATCHES, (_, name) => getColumn(name)[16]);
  return {item, getColumn, ...patches};
}

test.each(LOOKS)('$label keeps white clean', async ({id}) => {
  const {getColumn} = await developChart(id);
  expect(Math.min(...getColumn('white').flat())).toBeGreaterThanOrEqual(254);
});

test('None shows the untouched file', async () => {
  const {item, grey} = await developChart(null);
  expect(item.originalName).toBeNull();
  expect(grey).toEqual([128, 128, 128]);
});

test('Warm Print warms grey by a restrained amount', async () => {
  const [red, , blue] = (await developChart('warm-print')).grey;
  expect(red - blue).toBeGreaterThan(10);
  expect(red - blue).toBeLessThan(26);
});

test('Cool Slide cools grey by a restrained amount', async () => {
  const [red, , blue] = (await developChart('cool-slide')).grey;
  expect(blue - red).toBeGreaterThan(10);
  expect(blue - red).toBeLessThan(26);
});

test('Cool Slide deepens shadows', async () => {
  const [, green] = (await developChart('cool-slide')).shadow;
  expect(green).toBeLessThan(0x40 - 5);
});

test('Mono Grain removes colour', async () => {
  const {brick} = await developChart('mono-grain');
  expect(getSpread(brick)).toBeLessThanOrEqual(1);
});

test('Mono Grain adds grain to a flat grey', async () => {
  const {getColumn} = await developChart('mono-grain');
  const spread = getSpread(getColumn('grey').flat());
  expect(spread).toBeGreaterThan(10);
  expect(spread).toBeLessThan(40);
});

test('Faded lifts black', async () => {
  const {black} = await developChart('faded');
  expect(Math.min(...black)).toBeGreaterThan(24);
  expect(Math.max(...black)).toBeLessThan(40);
});

test('Faded mutes colour without removing it', async () => {
  const originalSpread = 0xb4 - 0x3c;
  const {brick} = await developChart('faded');
  expect(getSpread(brick) / originalSpread).toBeCloseTo(0.63, 1);
});
