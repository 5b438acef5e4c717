import path from 'node:path';

import {zipSync} from 'fflate';
import mapValues from 'lodash/mapValues';

import {REASONS} from '@/services/intake/import/outcomes';
import {suggestProjects} from '@/services/intake/import/suggestedProjects';
import {listItemIds} from '@/services/search/timeline';

import {listCacheFiles, openExportServices} from '../../support/exportServices';
import {createMarkerJpeg, createXmp} from '../../support/importFixtures';
import {
  importTestFiles,
  listAppFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {createMovieHeaders, encodeBox} from '../../support/movieHeaders';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';

const LIVE_PHOTO_KEYS = encodeBox(
  'meta',
  encodeBox('hdlr', 0, 0, 'mdta'),
  encodeBox(
    'keys',
    0,
    1,
    encodeBox('mdta', 'com.apple.quicktime.content.identifier'),
  ),
  encodeBox('ilst', encodeBox(1, encodeBox('data', 1, 0, 'id'))),
);

let services;
beforeEach(async () => {
  services = await openExportServices();
});

const createZip = contents =>
  Buffer.from(
    zipSync(
      mapValues(contents, content => Uint8Array.from(Buffer.from(content))),
      {mtime: '2015-03-04T05:06:08'},
    ),
  );
const writeZip = contents => writeTestFiles({'Jobs.zip': createZip(contents)});

function writeDirectory(contents) {
  const directory = path.join(createTemporaryDirectory(), 'Jobs');
  writeTestFiles(contents, directory);
  return [directory];
}

const listOutcomes = async (paths, options?) =>
  (await runTestImport(services, paths, options)).outcomes;

async function createJobs() {
  return {
    'Kiln/Site/1.jpg': await createMarkerJpeg(1),
    'Kiln/Site/1.xmp': createXmp({'dc:title': 'First'}),
    'Évora/Site/1.jpg': await createMarkerJpeg(2),
    'Évora/Site/1.xmp': createXmp({'dc:title': 'Second'}),
  };
}

describe.each([
  ['a directory', writeDirectory],
  ['a ZIP', writeZip],
])('%s', (_name, writeContainer) => {
  test('pairs each sidecar within its own subdirectory', async () => {
    expect(
      await importTestFiles(services, writeContainer(await createJobs())),
    ).toMatchObject([
      {title: 'First', importedFolder: 'Jobs/Kiln/Site'},
      {title: 'Second', importedFolder: 'Jobs/Évora/Site'},
    ]);
  });

  test('leaves no temporary file', async () => {
    await runTestImport(services, writeContainer(await createJobs()));
    expect(listCacheFiles(services)).toEqual([]);
  });

  test('offers each directory as a project with a distinct name', async () => {
    const projects = suggestProjects(
      await listOutcomes(writeContainer(await createJobs())),
    );
    expect(projects.map(({name}) => name)).toEqual([
      'Jobs',
      'Kiln',
      'Kiln / Site',
      'Évora',
      'Évora / Site',
    ]);
  });

  test('has its system files ignored', async () => {
    const names = [
      '.DS_Store',
      '._a.jpg',
      'Thumbs.db',
      'desktop.ini',
      'a.AAE',
      '__MACOSX/a.jpg',
      'metadata.json',
    ];
    expect(
      await listOutcomes(
        writeContainer(Object.fromEntries(names.map(name => [name, 'x']))),
      ),
    ).toEqual([]);
  });

  test('is handed to Restore if it is a backup', async () => {
    const onBackup = jest.fn();
    const paths = writeContainer({
      'archive.jsonl': '{}',
      'originals/a.jpg': await createMarkerJpeg(),
    });
    expect(await listOutcomes(paths, {onBackup})).toEqual([]);
    expect(onBackup).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['a Live Photo’s motion part is left out', [LIVE_PHOTO_KEYS], 'skipped'],
  ['an ordinary video with a photo’s name is added', [], 'added'],
])('%s', async (_name, movieBoxes, status) => {
  const paths = writeDirectory({
    'a.JPG': await createMarkerJpeg(),
    'a.MOV': createMovieHeaders(movieBoxes),
  });
  expect(await listOutcomes(paths)).toMatchObject([
    {status: 'added'},
    {status},
  ]);
});

test('search finds a directory’s name', async () => {
  await runTestImport(services, writeDirectory(await createJobs()));
  expect(await listItemIds(services.archive, {text: 'evora'})).toHaveLength(1);
});

test('an undated ZIP entry takes its own date, as an estimate', async () => {
  const [item] = await importTestFiles(
    services,
    writeZip({'a.jpg': await createMarkerJpeg()}),
  );
  expect(item).toMatchObject({
    capturedAt: expect.stringContaining('2015-03-04T05:06:08'),
    isDateEstimated: true,
  });
});

test('a ZIP entry’s path is never written to', async () => {
  const [item] = await importTestFiles(
    services,
    writeZip({'../../a.jpg': await createMarkerJpeg()}),
  );
  expect(listAppFiles(services).sort()).toEqual(
    [item.fileName, item.thumbName].sort(),
  );
});

test('a ZIP name in a DOS code page keeps its accents', async () => {
  const zip = createZip({'S?yn/a.jpg': await createMarkerJpeg()})
    .toString('latin1')
    .replaceAll('S?yn', 'S\x84yn');
  const [item] = await importTestFiles(
    services,
    writeTestFiles({'a.zip': Buffer.from(zip, 'latin1')}),
  );
  expect(item.importedFolder).toBe('Säyn');
});

/** A ZIP whose central directory lists one entry `count` times. */
function createRepeatingZip({count = 1, size = 1, flags = 0}) {
  const zip = createZip({'a.jpg': 'x'});
  const start = zip.indexOf('PK\x01\x02');
  const [header, end] = [zip.subarray(start, -22), zip.subarray(-22)];
  header.writeUInt16LE(flags, 8);
  header.writeUInt32LE(size, 24);
  end.writeUInt32LE(header.length * count, 12);
  return Buffer.concat([
    zip.subarray(0, start),
    Buffer.alloc(header.length * count, header),
    end,
  ]);
}

test.each([
  [
    '100,001 entries',
    createRepeatingZip({count: 100_001}),
    REASONS.tooManyFiles,
  ],
  [
    '80 GB unpacked',
    createRepeatingZip({count: 20, size: 4e9}),
    REASONS.zipTooLarge,
  ],
  ['a password', createRepeatingZip({flags: 1}), REASONS.lockedZip],
  ['no end', createRepeatingZip({}).subarray(0, -30), REASONS.malformed],
])('a ZIP with %s is refused by name', async (_name, content, reason) => {
  expect(await listOutcomes(writeTestFiles({'a.zip': content}))).toEqual([
    {name: 'a.zip', status: 'failed', reason},
  ]);
});

test('a ZIP entry’s Unicode name replaces its code page name', async () => {
  const unicodePath = Uint8Array.from(Buffer.from('\x01\0\0\0\0Дача/1.jpg'));
  const photo = Uint8Array.from(await createMarkerJpeg());
  const zip = zipSync({'____/1.jpg': [photo, {extra: {0x7075: unicodePath}}]});
  const [item] = await importTestFiles(
    services,
    writeTestFiles({'a.zip': zip}),
  );
  expect(item.importedFolder).toBe('Дача');
});
