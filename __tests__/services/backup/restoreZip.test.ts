import {readFileSync} from 'node:fs';

import fc from 'fast-check';
import {unzipSync, Zip, ZipDeflate} from 'fflate';
import mapKeys from 'lodash/mapKeys';

import {openExportServices} from '@/__tests__/support/exportServices';
import {expectConsistentArchive} from '@/__tests__/support/faults';
import {writeTestFiles} from '@/__tests__/support/importTestFiles';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {toUri} from '@/__tests__/support/nodeFiles';
import {shareArchiveAsZip} from '@/services/backup/exportEverything';
import {restoreFromZip} from '@/services/backup/restore/restoreArchive';
import {UserFacingError} from '@/utils/errors';

import {openFilledServices, takeSnapshot} from './testArchive';

let zipBytes;
let expectedSnapshot;

beforeAll(async () => {
  const source = await openFilledServices();
  await shareArchiveAsZip(source);
  zipBytes = readFileSync(source.sharedPaths[0]);
  expectedSnapshot = await takeSnapshot(source);
});

const writeZip = bytes => toUri(writeTestFiles({'archive.zip': bytes})[0]);

/** Deflates with a data descriptor after each entry, as Finder does. */
function zipAgain(renamePath, extraEntries = {}) {
  const entries = {
    ...mapKeys(unzipSync(zipBytes), (_bytes, entryPath) =>
      renamePath(entryPath),
    ),
    ...extraEntries,
  };
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [entryPath, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(entryPath);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

beforeEach(() => allowLoggedErrors(/damaged ZIP entry/));

test.each([
  [
    'Finder',
    name => `My archive/${name}`,
    {'__MACOSX/My archive/._archive.jsonl': Uint8Array.of(0)},
  ],
  ['Windows', name => `My archive/${name}`.replaceAll('/', '\\'), {}],
])(
  'an archive zipped again by %s restores the same',
  async (_name, renamePath, extraEntries) => {
    const target = await openExportServices();
    await restoreFromZip(target, writeZip(zipAgain(renamePath, extraEntries)));
    expect(await takeSnapshot(target)).toEqual(expectedSnapshot);
  },
);

test.each([
  [
    'a truncated ZIP',
    () => zipBytes.subarray(0, -30),
    /damaged or is not a ZIP/,
  ],
  ['an empty file', () => '', /damaged or is not a ZIP/],
  [
    'an entry outside the archive',
    () => zipAgain(name => name, {'../spolia.db': Uint8Array.of(0)}),
    /outside its own folder/,
  ],
  [
    'a changed byte in archive.jsonl',
    () =>
      Buffer.from(
        zipBytes.toString('latin1').replace('"rating":4', '"rating":5'),
        'latin1',
      ),
    /archive.jsonl is damaged/,
  ],
])(
  '%s gets a message and changes nothing',
  async (_name, createBytes, expected) => {
    const target = await openExportServices();
    await expect(
      restoreFromZip(target, writeZip(createBytes())),
    ).rejects.toThrow(expected);
    expect(await takeSnapshot(target)).toEqual({records: [], hashes: {}});
  },
);

test('a mutated ZIP restores only intact files, or gets a message', async () => {
  const content = zipAgain(name => name);
  const mutations = fc.array(
    fc.tuple(fc.noBias(fc.nat(content.length - 1)), fc.nat(255)),
    {minLength: 1, maxLength: 4},
  );
  await fc.assert(
    fc.asyncProperty(mutations, async changes => {
      const bytes = Uint8Array.from(content);
      for (const [index, value] of changes) bytes[index] = value;
      const target = await openExportServices();
      await restoreFromZip(target, writeZip(bytes)).catch(error => {
        if (!(error instanceof UserFacingError)) throw error;
      });
      await expectConsistentArchive(target);
      expect(expectedSnapshot.hashes).toMatchObject(
        (await takeSnapshot(target)).hashes,
      );
      await target.archive.close();
    }),
    {seed: 7, numRuns: 20},
  );
});
