import sum from 'lodash/sum';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {XMP_BOX_UUID} from '@/services/metadata/containers/isoBoxes';

import {createXmp} from '../../support/importFixtures';
import {
  createMovieHeaders,
  encodeBox,
  MOVIE_CREATED_AT_MS,
} from '../../support/movieHeaders';
import {readTestMetadata} from '../../support/readTestMetadata';

const readMovie = (...boxes) => readTestMetadata(createMovieHeaders(boxes));
const readUserData = box => readMovie(encodeBox('udta', box));

function encodeAppleKey(name: string, value: string) {
  return encodeBox(
    'meta',
    encodeBox('hdlr', 0, 0, 'mdta'),
    encodeBox('keys', 0, 1, encodeBox('mdta', `com.apple.quicktime.${name}`)),
    encodeBox('ilst', encodeBox(1, encodeBox('data', 1, 0, value))),
  );
}

beforeEach(() => allowLoggedErrors(/malformed video/));

test('reports the size after the track’s rotation', async () => {
  expect(await readMovie()).toMatchObject({width: 720, height: 1280});
});

test('reads Apple’s creation date with its offset', async () => {
  const key = encodeAppleKey('creationdate', '2024-01-31T23:30:00-0800');
  expect((await readMovie(key)).capturedAt).toBe('2024-01-31T23:30:00-08:00');
});

test('falls back to the movie header’s time', async () => {
  expect(Date.parse((await readMovie()).capturedAt)).toBe(MOVIE_CREATED_AT_MS);
});

test('reads Apple’s location', async () => {
  const key = encodeAppleKey('location.ISO6709', '+32.0929+034.8620+052.1/');
  expect((await readMovie(key)).position).toEqual({lat: 32.0929, lng: 34.862});
});

test.each([
  ['-34.7500-056.2500/', {lat: -34.75, lng: -56.25}],
  ['+00.0000+000.0000/', undefined],
])('reads Android’s location %s as %j', async (text, expected) => {
  const {position} = await readUserData(encodeBox('©xyz', 0, text));
  expect(position).toEqual(expected);
});

test('reads a 3GPP location', async () => {
  const box = encodeBox('loci', 0, '\0\0Place\0\0', -0x18000, 0x338000);
  expect((await readUserData(box)).position).toEqual({lat: 51.5, lng: -1.5});
});

test('reads XMP from a uuid box', async () => {
  const box = encodeBox('uuid', XMP_BOX_UUID, createXmp({'xmp:Rating': '4'}));
  const content = Buffer.concat([createMovieHeaders(), box]);
  expect((await readTestMetadata(content)).rating).toBe(4);
});

test('reads a video whose user data is not boxes', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect((await readUserData('CAMERA MAKER DATA')).format).toBe('mp4');
});

test('skips the samples', async () => {
  const readLengths: number[] = [];
  const content = createMovieHeaders([], 20_000_000);
  await readTestMetadata(content, length => readLengths.push(length));
  expect(sum(readLengths)).toBeLessThan(200_000);
});
