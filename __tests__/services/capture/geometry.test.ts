import fc from 'fast-check';
import range from 'lodash/range';
import sharp from 'sharp';

import {
  openCameraServices,
  readDisplayedPicture,
  shootAndDevelop,
} from '@/__tests__/support/cameraServices';
import {drawJpeg} from '@/__tests__/support/pixels';
import {FULL_CROP, moveCrop, resizeCrop} from '@/services/pictures/crop';
import {adjustItem} from '@/services/pictures/develop';
import {
  NO_EDITS,
  rotateClockwise,
  setCropAspect,
  setPerspective,
} from '@/services/pictures/edits';
import {getCorrectedSize, getOutputRect} from '@/services/pictures/geometry';
import {createBlankRecord, assertValidRecord} from '@/services/records/records';

const isDark = ([red]) => red < 128;

function listDarkColumns({width, getPixel}, y) {
  return range(width).filter(x => isDark(getPixel(x, y)));
}

function listDarkRows({height, getPixel}, x) {
  return range(height).filter(y => isDark(getPixel(x, y)));
}

async function adjustPicture(jpeg, edits, look = null) {
  const services = await openCameraServices();
  const item = await shootAndDevelop(services, {jpeg});
  await adjustItem(services, item, {look, edits: {...NO_EDITS, ...edits}});
  return readDisplayedPicture(services, item.id);
}

describe.each([null, 'faded'])('with look %s', look => {
  test.each([
    ['4:3', [384, 288], [384, 288]],
    ['3:2', [384, 288], [384, 256]],
    ['1:1', [384, 288], [288, 288]],
    ['16:9', [384, 288], [384, 216]],
    ['3:2', [288, 384], [256, 384]],
    ['1:1', [288, 384], [288, 288]],
    ['16:9', [288, 384], [216, 384]],
  ])('%s crops %j to its central %j', async (aspect, size, [width, height]) => {
    const square = `<rect x="${size[0] / 2 - 20}" y="${size[1] / 2 - 20}" width="40" height="40"/>`;
    const jpeg = await drawJpeg(...size, square);
    const services = await openCameraServices();

    const item = await shootAndDevelop(services, {
      jpeg,
      aspect,
      fields: {look},
    });

    const picture = await readDisplayedPicture(services, item.id);
    expect([item, picture]).toMatchObject([
      {width, height},
      {width, height},
    ]);
    expect(listDarkColumns(picture, height / 2)).toEqual(
      range(width / 2 - 20, width / 2 + 20),
    );
    expect(listDarkRows(picture, width / 2)).toEqual(
      range(height / 2 - 20, height / 2 + 20),
    );
  });

  test.each([
    [90, [85, 5]],
    [180, [115, 85]],
    [270, [5, 115]],
  ])(
    'rotating %i° moves the top left corner to %j',
    async (rotation, point) => {
      const jpeg = await drawJpeg(120, 90, '<rect width="20" height="20"/>');
      const picture = await adjustPicture(jpeg, {rotation}, look);
      expect(isDark(picture.getPixel(...point))).toBe(true);
    },
  );

  test('a crop follows the EXIF orientation', async () => {
    const sideways = await drawJpeg(120, 90, '<rect width="20" height="20"/>');
    const jpeg = await sharp(sideways)
      .withMetadata({orientation: 6})
      .toBuffer();
    const crop = {x: 0.5, y: 0, width: 0.5, height: 0.5};

    const picture = await adjustPicture(jpeg, {crop}, look);

    expect(picture).toMatchObject({width: 45, height: 60});
    expect(isDark(picture.getPixel(40, 5))).toBe(true);
  });
});

test.each([
  [0.5, '125,0 275,0 300,400 100,400'],
  [-0.5, '100,0 300,0 275,400 125,400'],
])(
  'straightening by %d makes converging walls vertical',
  async (perspective, points) => {
    const jpeg = await drawJpeg(400, 400, `<polygon points="${points}"/>`);

    const picture = await adjustPicture(jpeg, {perspective});

    for (const y of [2, 200, 397]) {
      const columns = listDarkColumns(picture, y);
      expect(Math.abs(columns[0] - picture.width * 0.25)).toBeLessThan(2);
      expect(Math.abs(columns.at(-1) - picture.width * 0.75)).toBeLessThan(2);
    }
  },
);

test('straightening keeps proportions at the centre', async () => {
  const jpeg = await drawJpeg(600, 600, '<circle cx="300" cy="200" r="30"/>');
  const picture = await adjustPicture(jpeg, {perspective: 1});
  const width = listDarkColumns(picture, picture.height / 2).length;
  const height = listDarkRows(picture, picture.width / 2).length;
  expect(width / height).toBeCloseTo(1, 1);
});

test('a square crop stays square when straightened', () => {
  const size = {width: 3000, height: 4000};
  const edits = setPerspective(size, setCropAspect(size, NO_EDITS, '1:1'), 0.6);
  expect(getOutputRect(size, edits)).toMatchObject({width: 2550, height: 2550});
});

test('any sequence of edits is a valid record with a crop inside the picture', () => {
  const size = {width: 4032, height: 3024};
  const fraction = fc.double({min: -1, max: 1, noNaN: true});
  const offset = fc.record({x: fraction, y: fraction});
  const corner = fc.record({isLeft: fc.boolean(), isTop: fc.boolean()});
  const changeCrop = change => args => edits => ({
    ...edits,
    crop: change(edits.crop ?? FULL_CROP, ...args),
  });
  const step = fc.oneof(
    fc.constant(edits => rotateClockwise(edits)),
    fraction.map(value => edits => setPerspective(size, edits, value)),
    fc.tuple(offset).map(changeCrop(moveCrop)),
    fc.tuple(corner, offset).map(changeCrop(resizeCrop)),
  );

  const property = fc.property(fc.array(step), steps => {
    const edits = steps.reduce((current, apply) => apply(current), NO_EDITS);
    const {x, y, width, height} = getOutputRect(size, edits);
    const bounds = getCorrectedSize(size, edits);
    expect(() =>
      assertValidRecord({...createBlankRecord('item', 'a'), edits}),
    ).not.toThrow();
    expect(x + width).toBeLessThanOrEqual(bounds.width);
    expect(y + height).toBeLessThanOrEqual(bounds.height);
  });
  fc.assert(property, {seed: 4, numRuns: 300});
});
