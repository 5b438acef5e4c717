import {REASONS} from '@/services/intake/import/outcomes';
import {parseTakeoutSidecar} from '@/services/metadata/read/takeout';

import {drawMarker} from '../../support/importFixtures';
import {
  importTestFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {openTestServices} from '../../support/testServices';

const SIDECAR = JSON.stringify({
  title: 'a.jpg',
  description: 'Cloister at dusk',
  photoTakenTime: {timestamp: '1258375918'},
  geoData: {latitude: 0, longitude: 0},
  geoDataExif: {latitude: 43.46, longitude: 6.26},
  favorited: true,
});
const LONG_STEM = 'a'.repeat(30);

async function importPair(name, sidecarName, exif = {}) {
  const paths = writeTestFiles({
    [name]: await drawMarker().withExif({IFD2: exif}).jpeg().toBuffer(),
    [sidecarName]: SIDECAR,
  });
  return (await importTestFiles(await openTestServices(), paths))[0];
}

test('the sidecar gives the position, note and favourite, and no title', async () => {
  expect(await importPair('a.jpg', 'a.jpg.json')).toMatchObject({
    lat: 43.46,
    lng: 6.26,
    note: 'Cloister at dusk',
    favourite: true,
    title: null,
  });
});

test.each([
  ['a.JPG', 'a.JPG.supplemental-metadata.json'],
  ['a.jpg', 'a.json'],
  ['a(1).jpg', 'a.jpg(1).json'],
  ['a(2).jpg', 'a.jpg.supplemental-metadata(2).json'],
  ['a-edited.jpg', 'a.jpg.supplemental-metadata.json'],
  [`${LONG_STEM}.jpg`, `${LONG_STEM}.jpg.supplementa.json`],
  [`${'b'.repeat(47)}.jpg`, `${'b'.repeat(46)}.json`],
  ['a.jpg', 'a.jpg.suppl.json'],
  ['a(1).jpg', 'a.jpg.supplemental-me(1).json'],
  [`${'c'.repeat(43)}-edi.jpg`, `${'c'.repeat(43)}.jp.json`],
])('%s takes its time from %s', async (name, sidecarName) => {
  const {capturedAt} = await importPair(name, sidecarName);
  expect(new Date(capturedAt)).toEqual(new Date('2009-11-16T12:51:58Z'));
});

test('a long numbered name does not take the first copy’s sidecar', async () => {
  const stem = 'b'.repeat(46);
  const paths = writeTestFiles({
    [`${stem}b(1).jpg`]: await drawMarker().jpeg().toBuffer(),
    [`${stem}.json`]: JSON.stringify({description: 'First copy'}),
    [`${stem}(1).json`]: SIDECAR,
  });
  const [item] = await importTestFiles(await openTestServices(), paths);
  expect(item.note).toBe('Cloister at dusk');
});

test('a camera time of the same instant keeps its wall clock', async () => {
  const item = await importPair('a.jpg', 'a.jpg.json', {
    DateTimeOriginal: '2009:11:16 21:51:58',
  });
  expect(item.capturedAt).toBe('2009-11-16T21:51:58+09:00');
});

test('a null latitude gives no position', () => {
  const text = JSON.stringify({geoData: {latitude: null, longitude: 6.26}});
  expect(parseTakeoutSidecar(text).position).toBeUndefined();
});

test('a truncated sidecar fails its photo by name', async () => {
  const paths = writeTestFiles({
    'a.jpg': await drawMarker().jpeg().toBuffer(),
    'a.jpg.json': SIDECAR.slice(0, -9),
  });
  const {outcomes} = await runTestImport(await openTestServices(), paths);
  expect(outcomes).toEqual([
    {name: 'a.jpg', status: 'failed', reason: REASONS.malformedJsonSidecar},
  ]);
});
