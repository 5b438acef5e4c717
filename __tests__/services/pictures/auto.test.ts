import range from 'lodash/range';
import sharp from 'sharp';

import {
  openCameraServices,
  readDisplayedPicture,
  runDevelopQueue,
  shootAndDevelop,
  shootPhoto,
  toCameraServices,
} from '@/__tests__/support/cameraServices';
import {drawFacade} from '@/__tests__/support/facades';
import {drawJpeg} from '@/__tests__/support/pixels';
import {restartServices} from '@/__tests__/support/testServices';
import {
  measureLean,
  photographFacade,
  photographWall,
  pickCamera,
  TILTED_CAMERA,
} from '@/__tests__/support/tiltedPhotos';
import {createRandom} from '@/dev/sample/random';
import {getItem} from '@/services/archive/items';
import {adjustItem} from '@/services/pictures/develop';
import {NO_EDITS} from '@/services/pictures/edits';
import {MAX_PITCH} from '@/services/pictures/keystone';
import {findAutoEdits} from '@/services/straighten/autoEdits';

let services;

beforeEach(async () => {
  services = await openCameraServices();
});

const getTilt = edits => ({
  roll: edits.horizon,
  pitch: edits.perspective * MAX_PITCH,
});

async function runAuto(jpeg, edits = NO_EDITS) {
  return findAutoEdits(services, await shootPhoto(services, {jpeg}), edits);
}

test.each(range(100, 108))(
  'façade %i is upright to 0.5° after Auto',
  async seed => {
    const camera = pickCamera(createRandom(seed), {width: 800, height: 600});
    const {edits} = await runAuto(
      await photographWall(await drawFacade(seed, 1000), camera),
    );
    expect(measureLean(camera, getTilt(edits))).toBeLessThan(0.5);
  },
);

test.each([16, 26, 70])(
  'a square is an upright square again at %i mm',
  async focalLength => {
    const piers = range(25, 1000, 50).map(x => `M${x} 0V1000`);
    const wall = await drawJpeg(
      1000,
      1000,
      `<path d="${piers.join('')}" stroke="#bbb" stroke-width="12"/><rect x="420" y="420" width="160" height="160"/>`,
    );
    const jpeg = await photographWall(wall, {
      ...TILTED_CAMERA,
      pitch: 25,
      focalLength,
    });
    const item = await shootPhoto(services, {jpeg});

    const {edits} = await findAutoEdits(services, item, NO_EDITS);
    await adjustItem(services, item, {look: null, edits});

    const {width, height, getPixel} = await readDisplayedPicture(
      services,
      item.id,
    );
    const darkRows = range(height)
      .map(y => range(width).filter(x => getPixel(x, y)[0] < 100))
      .filter(row => row.length > 0);
    const [top, bottom] = [darkRows[2], darkRows.at(-3)];
    expect(Math.abs(top[0] - bottom[0])).toBeLessThanOrEqual(1);
    expect(Math.abs(top.length - darkRows.length)).toBeLessThanOrEqual(2);
    expect(Math.abs(bottom.length - darkRows.length)).toBeLessThanOrEqual(2);
  },
);

test('Auto looks at a sideways photo as it has been rotated', async () => {
  const sideways = await sharp(await photographFacade())
    .rotate(270)
    .toBuffer();
  const {edits} = await runAuto(sideways, {...NO_EDITS, rotation: 90});
  expect(measureLean(TILTED_CAMERA, getTilt(edits))).toBeLessThan(0.5);
});

test('an upright photo is already straight', async () => {
  const jpeg = await photographFacade({roll: 0, pitch: 0});
  expect(await runAuto(jpeg)).toMatchObject({
    outcome: 'alreadyStraight',
    edits: NO_EDITS,
  });
});

test('a view 52° upwards is too steep', async () => {
  const jpeg = await photographFacade({pitch: 52, focalLength: 35});
  expect(await runAuto(jpeg)).toEqual({outcome: 'tooSteep', edits: NO_EDITS});
});

test.each([
  ['a blank wall', []],
  [
    'a dome',
    range(30, 500, 30).map(
      radius => `<circle cx="400" cy="300" r="${radius}"/>`,
    ),
  ],
  [
    'a view straight up',
    range(0, 360, 7).map(
      angle => `<path d="M400 340V900" transform="rotate(${angle} 400 280)"/>`,
    ),
  ],
  ['one leaning pole', ['<path d="M300 0L340 600"/>']],
])('%s has no verticals, and keeps its edits', async (_name, shapes) => {
  const jpeg = await drawJpeg(
    800,
    600,
    `<g fill="none" stroke="black" stroke-width="5">${shapes.join('')}</g>`,
  );
  const edits = {...NO_EDITS, horizon: 2};
  expect(await runAuto(jpeg, edits)).toEqual({outcome: 'noVerticals', edits});
});

describe("the camera's switch", () => {
  const getShot = async () => ({
    jpeg: await photographFacade(),
    shouldStraighten: true,
  });

  test('decodes nothing at the shutter', async () => {
    const readPixels = jest.spyOn(services.device.images, 'readPixels');
    await shootPhoto(services, await getShot());
    expect(readPixels).not.toHaveBeenCalled();
  });

  test('straightens a shot after a restart', async () => {
    const {id} = await shootPhoto(services, await getShot());
    services = toCameraServices(await restartServices(services));
    await runDevelopQueue(services);
    const {edits} = await getItem(services.archive, id);
    expect(measureLean(TILTED_CAMERA, getTilt(edits))).toBeLessThan(0.5);
  });

  test('keeps the chosen aspect', async () => {
    const {width, height} = await shootAndDevelop(services, {
      ...(await getShot()),
      aspect: '1:1',
    });
    expect(width).toBe(height);
  });

  test('leaves a shot without verticals as it was taken', async () => {
    const jpeg = await drawJpeg(80, 60, '');
    const item = await shootAndDevelop(services, {
      jpeg,
      shouldStraighten: true,
    });
    expect(item).toMatchObject({edits: null, originalName: null});
  });
});
