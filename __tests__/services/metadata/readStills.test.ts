import {deflateSync} from 'node:zlib';

import sum from 'lodash/sum';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';

import {createPngWithChunk, joinBytes} from '../../support/hidingPlaces';
import {
  createXmp,
  drawMarker,
  MONTEVIDEO_EXIF,
} from '../../support/importFixtures';
import {readTestMetadata} from '../../support/readTestMetadata';

const readImage = async image => readTestMetadata(await image.toBuffer());
const readJpeg = (exif, xmp = {}) =>
  readImage(drawMarker().withExif(exif).withXmp(createXmp(xmp)).jpeg());

beforeEach(() => allowLoggedErrors(/malformed metadata/));

test.each([
  ['jpeg', image => image.jpeg()],
  ['jpeg', image => image.jpeg({progressive: true})],
  ['png', image => image.png()],
  ['webp', image => image.webp()],
  ['webp', image => image.webp({lossless: true})],
  ['webp', image => image.flatten().webp()],
  ['avif', image => image.avif({effort: 0})],
  ['gif', image => image.gif()],
  ['tiff', image => image.tiff()],
])('reads the format and size of %s (variant %#)', async (format, encode) => {
  const metadata = await readImage(encode(drawMarker()));
  expect(metadata).toMatchObject({format, width: 64, height: 48});
});

test.each(['jpeg', 'png', 'webp', 'avif'])(
  'reads the date and position from EXIF in %s',
  async format => {
    const image = drawMarker().withExif(MONTEVIDEO_EXIF).toFormat(format);
    expect(await readImage(image)).toMatchObject({
      capturedAt: '2024-01-31T23:30:00-03:00',
      position: {lat: -34.75, lng: -56.25},
    });
  },
);

test.each(['jpeg', 'png', 'webp', 'avif', 'tiff'])(
  'reads XMP in %s',
  async format => {
    const xmp = createXmp({'dc:subject': ['Łódź', '安藤忠雄']});
    const metadata = await readImage(
      drawMarker().withXmp(xmp).toFormat(format),
    );
    expect(metadata.keywords).toEqual(['Łódź', '安藤忠雄']);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'reports the upright size for orientation %i',
  async orientation => {
    const image = drawMarker().withMetadata({orientation}).jpeg();
    const width = orientation >= 5 ? 48 : 64;
    expect(await readImage(image)).toMatchObject({orientation, width});
  },
);

test('applies a rotation that is in both container and EXIF only once', async () => {
  const image = drawMarker().withMetadata({orientation: 6}).avif({effort: 0});
  expect(await readImage(image)).toMatchObject({width: 48, height: 64});
});

test('prefers the EXIF date to the XMP date', async () => {
  const xmp = {'xmp:CreateDate': '2025-06-01T10:00:00'};
  const {capturedAt} = await readJpeg(MONTEVIDEO_EXIF, xmp);
  expect(capturedAt).toBe('2024-01-31T23:30:00-03:00');
});

test('uses the XMP date when the EXIF date is zeroed', async () => {
  const {capturedAt} = await readJpeg(
    {IFD2: {DateTimeOriginal: '0000:00:00 00:00:00'}},
    {'xmp:CreateDate': '2025-06-01T10:00:00'},
  );
  expect(capturedAt).toBe('2025-06-01T10:00:00');
});

test('treats GPS 0,0 as no position', async () => {
  const zero = '0/1 0/1 0/1';
  const exif = {IFD3: {GPSLatitude: zero, GPSLongitude: zero}};
  expect((await readJpeg(exif)).position).toBeUndefined();
});

test('ignores a camera’s default description', async () => {
  const exif = {IFD0: {ImageDescription: 'OLYMPUS DIGITAL CAMERA    '}};
  expect((await readJpeg(exif)).description).toBeUndefined();
});

test('reads EXIF when the XMP packet is malformed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const image = drawMarker().withExif(MONTEVIDEO_EXIF).withXmp('<a><b></a>');
  expect((await readImage(image.jpeg())).position).toBeDefined();
});

test('ignores a PNG text chunk that inflates past the XMP limit', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const xmp = createXmp({'dc:title': 'Padded'}).padEnd(5_000_000);
  const data = `XML:com.adobe.xmp\0\0${deflateSync(xmp).toString('latin1')}`;
  const {title} = await readTestMetadata(
    await createPngWithChunk('zTXt', data),
  );
  expect(title).toBeUndefined();
});

test('reads a JPEG with a stray byte after each segment in one pass', async () => {
  const jpeg = await drawMarker().jpeg().toBuffer();
  const comments = '\xff\xfe\0\x02\0'.repeat(5000);
  const content = joinBytes(
    '\xff\xd8',
    comments,
    jpeg.subarray(2),
    Buffer.alloc(1_000_000),
  );
  const readLengths: number[] = [];
  await readTestMetadata(content, length => readLengths.push(length));
  expect(sum(readLengths)).toBeLessThan(content.length);
});
