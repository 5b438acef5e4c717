import {readFileSync} from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';

import {
  addItemWithContent,
  openExportServices,
  readSharedMetadata,
  shareContent,
  shareTestItem,
} from '../../support/exportServices';
import {
  createJpeg,
  createJpegWithSegment,
  createPngWithChunk,
  joinBytes,
  SECRET,
  STILL_HIDING_PLACES,
} from '../../support/hidingPlaces';
import {createVideo, FRAMES, VIDEO_HIDING_PLACES} from './testVideos';

let services;
beforeAll(async () => {
  services = await openExportServices();
});

async function shareWithoutSecret(input) {
  expect(input.includes(SECRET)).toBe(true);
  const output = await shareContent(services, input);
  expect(output.includes(SECRET)).toBe(false);
  expect((await readSharedMetadata(services)).position).toBeUndefined();
  return output;
}

beforeEach(() => allowLoggedErrors(/Refused to export/));

describe('with location off', () => {
  test.each(Object.keys(STILL_HIDING_PLACES))(
    'a location in %s is left out, and the pixels stay',
    async name => {
      const input = await STILL_HIDING_PLACES[name]();
      const output = await shareWithoutSecret(input);
      const pixels = await sharp(output).raw().toBuffer();
      expect(pixels.equals(await sharp(input).raw().toBuffer())).toBe(true);
    },
  );

  test.each(Object.keys(VIDEO_HIDING_PLACES))(
    'a location in %s is left out, and the frames stay',
    async name => {
      const output = await shareWithoutSecret(VIDEO_HIDING_PLACES[name]);
      expect(output.includes(FRAMES.join(''))).toBe(true);
    },
  );

  test('the place name leaves the caption and the keywords', async () => {
    const tags = ['PORTO', 'Porto, Portugal', 'portico'].map(value => ({
      facet: 'keyword',
      value,
    }));
    await shareContent(services, await createJpeg(), {tags});
    expect(await readSharedMetadata(services)).toMatchObject({
      description: 'Public · Siza · 1999',
      keywords: ['Building', 'Public', 'portico'],
      keywordPaths: ['Building|Public', 'Keywords|portico'],
    });
  });

  test('the place name leaves the file name', async () => {
    await shareContent(services, await createJpeg(), {title: null});
    expect(path.basename(services.sharedPaths.at(-1))).toBe(
      '2026-05-14-siza-public.jpg',
    );
  });

  test.each(
    Object.entries({
      'a JPEG with no end': async () =>
        joinBytes((await createJpeg()).subarray(0, -2), SECRET),
      'a JPEG with an unknown marker': () =>
        createJpegWithSegment(0xf1, SECRET),
      'a PNG with an unknown critical chunk': () =>
        createPngWithChunk('GEOx', SECRET),
      'a video of an unknown codec': () => createVideo({codec: 'abcd'}),
      'a video of JPEG frames': () =>
        createVideo({frames: ['\xff\xd8\xff\xe1', SECRET]}),
      'a video with GPS in its frames': () =>
        createVideo({frames: ['MDPM\x01\xb2\0\x30\0\x01', '']}),
      'a video whose samples lie outside its media data': () =>
        createVideo({samples: [[24, 200]]}),
      'a file of an unknown format': () => joinBytes('\x1aE\xdf\xa3', SECRET),
    }),
  )('%s is refused, not sent', async (_name, createInput) => {
    const shareCount = services.sharedPaths.length;
    await expect(shareContent(services, await createInput())).rejects.toThrow(
      /hidden location/,
    );
    expect(services.sharedPaths).toHaveLength(shareCount);
  });
});

describe('with location on', () => {
  test.each([
    [41.1596, 8.6597],
    [41.1596, -8.6597],
    [-33.8568, 151.2153],
    [-0.5, -179.99999999],
  ])('the position %d, %d is written', async (lat, lng) => {
    const item = await addItemWithContent(services, await createJpeg(), {
      lat,
      lng,
    });
    await shareTestItem(services, item, true);
    expect((await readSharedMetadata(services)).position).toEqual({
      lat: expect.closeTo(lat, 6),
      lng: expect.closeTo(lng, 6),
    });
  });

  test('the caption ends in the place name', async () => {
    await shareTestItem(
      services,
      await addItemWithContent(services, await createJpeg()),
      true,
    );
    expect((await readSharedMetadata(services)).description).toBe(
      'Public · Siza · 1999 · Porto, Portugal',
    );
  });

  test('a place that the user removed does not return from the file', async () => {
    const input = await STILL_HIDING_PLACES['EXIF GPS']();
    const item = await addItemWithContent(services, input, {
      lat: null,
      lng: null,
    });
    const output = readFileSync(await shareTestItem(services, item, true));
    expect(output.includes(SECRET)).toBe(false);
    expect((await readSharedMetadata(services)).position).toBeUndefined();
  });
});
