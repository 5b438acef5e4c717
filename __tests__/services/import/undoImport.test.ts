import {getItem, updateItems} from '@/services/archive/items';
import {canUndoImport, undoImport} from '@/services/intake/import/undoImport';

import {createMarkerJpeg, createXmp} from '../../support/importFixtures';
import {
  importTestFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {openTestServices} from '../../support/testServices';

const SIDECAR = createXmp({
  'exif:DateTimeOriginal': '2023-06-10T14:30:00',
  'exif:GPSLatitude': '41,30N',
  'exif:GPSLongitude': '8,30W',
  'dc:title': 'Serralves',
  'dc:subject': ['stair', 'dusk'],
});

let services;
let filePaths: string[];
let item;
let summary;
beforeEach(async () => {
  services = await openTestServices();
  filePaths = writeTestFiles({
    'a.jpg': await createMarkerJpeg(),
    'a.xmp': SIDECAR,
  });
  [item] = await importTestFiles(services, filePaths.slice(0, 1));
  summary = await runTestImport(services, filePaths);
});

async function undoAndRead() {
  await undoImport(services.archive, summary);
  return getItem(services.archive, item.id);
}

test('Undo reverts what an import filled in, and keeps the item', async () => {
  expect(await undoAndRead()).toMatchObject({
    capturedAt: item.capturedAt,
    isDateEstimated: true,
    lat: null,
    title: null,
    type: null,
    tags: [],
    deletedAt: null,
  });
});

test('Undo keeps a later edit', async () => {
  await updateItems(services.archive, [item.id], {title: 'Mine'});
  expect((await undoAndRead()).title).toBe('Mine');
});

test('Undo drops the geocoded name of an imported position', async () => {
  await updateItems(
    services.archive,
    [item.id],
    {placeName: 'Braga'},
    'background',
  );
  expect((await undoAndRead()).placeName).toBeNull();
});

test('an import after Undo fills the same fields again', async () => {
  await undoImport(services.archive, summary);
  await runTestImport(services, filePaths);
  expect(await getItem(services.archive, item.id)).toMatchObject({
    capturedAt: '2023-06-10T14:30:00',
    lat: 41.5,
    tags: [{facet: 'keyword', value: 'dusk'}],
  });
});

test('only an import that changed something can be undone', async () => {
  const repeatedSummary = await runTestImport(services, filePaths);
  expect([summary, repeatedSummary].map(canUndoImport)).toEqual([true, false]);
});
