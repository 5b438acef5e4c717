import {toImportedId} from '@/services/archive/importedItems';
import {getItem, updateItems} from '@/services/archive/items';
import {findRecords} from '@/services/database/recordRows';
import {
  runWithImportMarker,
  takeStaleImportMarker,
} from '@/services/intake/import/importMarker';
import {
  listOrphanedFiles,
  recoverOrphanedFiles,
} from '@/services/intake/orphanedFiles';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';

import {
  createMarkerJpeg,
  createXmp,
  drawMarker,
} from '../../support/importFixtures';
import {
  importTestFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {toUri} from '../../support/nodeFiles';
import {
  addTestItem,
  openTestServices,
  restartServices,
} from '../../support/testServices';

const SIDECAR = createXmp({
  'exif:DateTimeOriginal': '2023-06-10T14:30:00',
  'exif:GPSLatitude': '41,30N',
  'exif:GPSLongitude': '8,30W',
  'dc:title': 'Serralves',
  'dc:subject': ['stair', 'dusk'],
});
const SIDECAR_FIELDS = {
  capturedAt: '2023-06-10T14:30:00',
  isDateEstimated: false,
  lat: 41.5,
  lng: -8.5,
  title: 'Serralves',
  status: 'filed',
};

let services;
let photoPath: string;
let sidecarPath: string;
beforeEach(async () => {
  services = await openTestServices();
  [photoPath, sidecarPath] = writeTestFiles({
    'a.jpg': await createMarkerJpeg(),
    'a.xmp': SIDECAR,
  });
});

async function importAgain(paths = [photoPath, sidecarPath]) {
  const [{status, itemId}] = (await runTestImport(services, paths)).outcomes;
  return {status, item: await getItem(services.archive, itemId)};
}

test('a forgotten sidecar updates the item', async () => {
  await runTestImport(services, [photoPath]);
  expect(await importAgain()).toMatchObject({
    status: 'updated',
    item: SIDECAR_FIELDS,
  });
});

test('a forgotten sidecar corrects the camera’s clock', async () => {
  await drawMarker()
    .withExif({IFD2: {DateTimeOriginal: '2000:01:01 00:04:10'}})
    .toFile(photoPath);
  await runTestImport(services, [photoPath]);
  expect((await importAgain()).item).toMatchObject(SIDECAR_FIELDS);
});

test('the photo alone takes nothing away', async () => {
  await importAgain();
  expect(await importAgain([photoPath])).toMatchObject({
    status: 'skipped',
    item: SIDECAR_FIELDS,
  });
});

test('what the user set or removed is kept', async () => {
  const {item} = await importAgain();
  const edits = {
    title: 'Mine',
    type: 'graphic',
    capturedAt: '2020-01-01T09:00:00',
    lat: null,
    lng: null,
    tags: [],
  };
  await updateItems(services.archive, [item.id], edits);
  expect((await importAgain()).item).toMatchObject(edits);
});

test('the file date that 1.0.0 stored gives way to the date in the name', async () => {
  const {archive} = services;
  const paths = writeTestFiles({
    'Screenshot_20210309-181502.jpg': await createMarkerJpeg(),
  });
  await addTestItem(archive, {
    source: 'import',
    contentHash: await archive.files.computeHash(toUri(paths[0])),
  });
  expect((await importAgain(paths)).item.capturedAt).toBe(
    '2021-03-09T18:15:02',
  );
});

test('an empty original is repaired', async () => {
  const {files} = services.archive;
  const [item] = await importTestFiles(services, [photoPath]);
  const uri = getMediaUri(files, getOriginalFile(item));
  await files.write(uri, '');
  expect((await importAgain([photoPath])).status).toBe('repaired');
  expect(await files.computeHash(uri)).toBe(item.contentHash);
});

describe('after the app is killed before the commit', () => {
  beforeEach(async () => {
    const {archive} = services;
    const {files} = archive;
    const name = `${toImportedId(await files.computeHash(toUri(photoPath)))}.jpg`;
    await files.copy(
      toUri(photoPath),
      getMediaUri(files, {directory: 'originals', name}),
    );
    await new Promise(onStart =>
      runWithImportMarker(archive, () => new Promise(onStart)),
    );
    services = await restartServices(services);
    await recoverOrphanedFiles(
      services.archive,
      await listOrphanedFiles(services.archive),
      Infinity,
    );
  });

  test('repeating the import completes the recovered original', async () => {
    await importAgain();
    expect(await findRecords(services.archive.db, 'item')).toMatchObject([
      SIDECAR_FIELDS,
    ]);
  });

  test('the next launch is told once', async () => {
    expect(await takeStaleImportMarker(services.archive)).toBe(true);
    expect(await takeStaleImportMarker(services.archive)).toBe(false);
  });
});
