import {expect} from 'expect';
import sharp from 'sharp';

import type {Device} from '@/services/capabilities/device';
import {joinUri} from '@/utils/uri';

import {drawDisplayP3Red, expectSrgbRed} from '../support/displayP3';
import {drawMarker, MONTEVIDEO_EXIF} from '../support/importFixtures';
import type {Contract} from './contract';

type Subject = Pick<Device, 'images' | 'files' | 'createId'>;

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

/** Where the stored top-left corner is shown, for orientations 1 to 8. */
const CORNER_INDICES = [0, 1, 3, 2, 0, 1, 3, 2];

export async function writeContent({files, createId}, content: Uint8Array) {
  const uri = joinUri(files.cacheUri, await createId());
  await files.write(uri, new Uint8Array(content));
  return uri;
}

export async function openResult({files}, result) {
  const bytes = Buffer.from(await files.readBase64(result.uri), 'base64');
  return {...result, bytes, jpeg: sharp(bytes)};
}

export async function renderContent(
  subject: Subject,
  content: Buffer,
  options = {},
) {
  const uri = await writeContent(subject, content);
  return openResult(
    subject,
    await subject.images.renderJpeg(uri, {quality: 0.9, ...options}),
  );
}

async function renderMarker(subject: Subject, options = {}) {
  return renderContent(subject, await drawMarker().png().toBuffer(), options);
}

/** The corners that are not white. */
export async function listMarkedCorners(jpeg) {
  const greenValues = await jpeg
    .resize(2, 2, {fit: 'fill', kernel: 'linear'})
    .extractChannel('green')
    .raw()
    .toBuffer();
  return CORNERS.filter((_corner, index) => greenValues[index] < 128);
}

export const imagesContract: Contract<Subject> = {
  async 'transparency becomes white'(subject) {
    const {jpeg} = await renderMarker(subject);
    expect(await listMarkedCorners(jpeg)).toEqual(['top left']);
  },

  async 'all eight orientations come out upright'(subject) {
    for (const [index, cornerIndex] of CORNER_INDICES.entries()) {
      const source = drawMarker()
        .flatten({background: 'white'})
        .withMetadata({orientation: index + 1})
        .jpeg();
      const {jpeg, width} = await renderContent(
        subject,
        await source.toBuffer(),
      );
      expect(await listMarkedCorners(jpeg)).toEqual([CORNERS[cornerIndex]]);
      expect(width).toBe(index < 4 ? 64 : 48);
    }
  },

  async 'orientation also applies to PNG, AVIF and WebP'(subject) {
    for (const format of ['png', 'avif', 'webp']) {
      const source = drawMarker()
        .withMetadata({orientation: 6})
        .toFormat(format);
      const {jpeg} = await renderContent(subject, await source.toBuffer());
      expect([format, ...(await listMarkedCorners(jpeg))]).toEqual([
        format,
        'top right',
      ]);
    }
  },

  async 'the result is a JPEG without the source’s EXIF'(subject) {
    const source = drawMarker().withExif(MONTEVIDEO_EXIF).jpeg();
    const {jpeg} = await renderContent(subject, await source.toBuffer());
    const {format, exif} = await jpeg.metadata();
    expect({format, exif}).toEqual({format: 'jpeg', exif: undefined});
  },

  async 'Display P3 is converted to sRGB'(subject) {
    const source = await drawDisplayP3Red().jpeg().toBuffer();
    await expectSrgbRed((await renderContent(subject, source)).bytes);
  },

  async 'maxEdge limits the longer edge'(subject) {
    const result = await renderMarker(subject, {maxEdge: 32});
    expect(result).toMatchObject({width: 32, height: 24});
  },

  async 'maxEdge never enlarges'(subject) {
    const result = await renderMarker(subject, {maxEdge: 500});
    expect(result).toMatchObject({width: 64, height: 48});
  },

  async 'rotation applies first, then crop, then maxEdge'(subject) {
    const crop = {x: 24, y: 0, width: 24, height: 64};
    const result = await renderMarker(subject, {
      rotation: 90,
      crop,
      maxEdge: 32,
    });
    expect(result).toMatchObject({width: 12, height: 32});
    expect(await listMarkedCorners(result.jpeg)).toEqual(CORNERS.slice(0, 2));
  },

  async 'a crop at the far edge keeps its size when it is reduced'(subject) {
    const crop = {x: 25, y: 21, width: 39, height: 27};
    const result = await renderMarker(subject, {crop, maxEdge: 20});
    expect(result).toMatchObject({width: 20, height: 14});
  },

  async 'readPixels gives reduced, upright RGBA on white'(subject) {
    const source = drawMarker().withMetadata({orientation: 6}).png();
    const uri = await writeContent(subject, await source.toBuffer());
    const {width, height, data} = await subject.images.readPixels(uri, 32);
    expect([width, height, data.length]).toEqual([24, 32, 24 * 32 * 4]);
    expect([...data.slice(0, 4)]).toEqual([255, 255, 255, 255]);
    expect([...data.slice(23 * 4, 24 * 4)]).toEqual([255, 0, 0, 255]);
  },

  async 'a file that is not an image is rejected'(subject) {
    await expect(renderContent(subject, Buffer.from('text'))).rejects.toThrow();
  },
};
