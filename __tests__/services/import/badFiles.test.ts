import {truncateSync} from 'node:fs';

import fc from 'fast-check';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {findRecords} from '@/services/database/recordRows';
import {REASONS} from '@/services/intake/import/outcomes';

import {expectConsistentArchive} from '../../support/faults';
import {
  createMarkerJpeg,
  createXmp,
  drawMarker,
  MONTEVIDEO_EXIF,
} from '../../support/importFixtures';
import {
  listAppFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {createMovieHeaders, encodeBox} from '../../support/movieHeaders';
import {openTestServices} from '../../support/testServices';

/** One directory, whose only entry is the DNG version. */
const DNG_HEADER = '49492a0008000000010012c601000400000001040000';

let services;
beforeEach(() => allowLoggedErrors(/malformed/));

beforeEach(async () => {
  services = await openTestServices();
});

async function importContent(content) {
  const paths = writeTestFiles({'a.jpg': content});
  return (await runTestImport(services, paths)).outcomes[0];
}

test.each([
  ['an empty file', '', REASONS.empty],
  ['a web page', '<!doctype html>', REASONS.unsupported],
  ['a raw file', Buffer.from(DNG_HEADER, 'hex'), REASONS.unsupported],
  [
    'a truncated video',
    createMovieHeaders().subarray(0, -9),
    REASONS.malformed,
  ],
  [
    'an image with no pixels',
    'GIF89a\x10\0\x10\0',
    'This device cannot open this GIF file',
  ],
])('%s is refused and leaves no file', async (_name, content, reason) => {
  const outcome = await importContent(content);
  expect(outcome).toEqual({name: 'a.jpg', status: 'failed', reason});
  expect(listAppFiles(services)).toEqual([]);
});

test('a truncated JPEG is refused as incomplete', async () => {
  const content = (await createMarkerJpeg()).subarray(0, -20);
  expect((await importContent(content)).reason).toBe(REASONS.malformed);
});

test('picked system files are ignored', async () => {
  const paths = writeTestFiles({
    '.DS_Store': 'x',
    '._a.jpg': 'x',
    'a.AAE': 'x',
  });
  expect((await runTestImport(services, paths)).outcomes).toEqual([]);
});

test('a bad file does not stop the next one', async () => {
  const paths = writeTestFiles({
    'a.jpg': '',
    'b.jpg': await createMarkerJpeg(),
  });
  const {outcomes} = await runTestImport(services, paths);
  expect(outcomes).toMatchObject([{status: 'failed'}, {status: 'added'}]);
});

test('more than 200 megapixels is refused before hashing', async () => {
  const png = await drawMarker().png().toBuffer();
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(10_001, 20);
  const computeHash = jest.spyOn(services.archive.files, 'computeHash');

  expect((await importContent(png)).reason).toBe(REASONS.tooManyPixels);
  expect(computeHash).not.toHaveBeenCalled();
});

test('more than 4 GB is refused before reading', async () => {
  const paths = writeTestFiles({'a.mp4': createMovieHeaders()});
  truncateSync(paths[0], 4 * 1024 ** 3 + 1);
  const readBytes = jest.spyOn(services.archive.files, 'readBytes');

  const {outcomes} = await runTestImport(services, paths);

  expect(outcomes[0].reason).toBe(REASONS.tooManyBytes);
  expect(readBytes).not.toHaveBeenCalled();
});

function createSample(format: string) {
  if (format === 'mp4') {
    const location = encodeBox('©xyz', 0, '+60.1+024.9/');
    return createMovieHeaders([encodeBox('udta', location)]);
  }
  return drawMarker()
    .withExif(MONTEVIDEO_EXIF)
    .withXmp(createXmp({'dc:subject': ['stair']}))
    .toFormat(format)
    .toBuffer();
}

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff', 'mp4'])(
  'a mutated or truncated %s is added whole or refused for a known reason',
  async format => {
    const sample = await createSample(format);
    const offset = fc.nat(sample.length - 1);
    const property = fc.asyncProperty(
      fc.array(fc.tuple(offset, fc.nat(255)), {maxLength: 12}),
      fc.oneof(offset, fc.constant(sample.length)),
      async (mutations, length) => {
        const content = Buffer.from(sample);
        for (const [index, byte] of mutations) content[index] = byte;
        const outcome = await importContent(content.subarray(0, length));
        expect(outcome.reason).not.toBe(REASONS.unexpected);
      },
    );
    await fc.assert(property, {seed: 5, numRuns: 40});

    const items = await findRecords(services.archive.db, 'item');
    expect(listAppFiles(services)).toHaveLength(items.length * 2);
    await expectConsistentArchive(services);
  },
);
