import {createHash} from 'node:crypto';
import {existsSync, readFileSync, utimesSync} from 'node:fs';

import {getItem} from '@/services/archive/items';
import {importFiles} from '@/services/intake/import/importFiles';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';

import {
  createMarkerJpeg,
  createXmp,
  drawMarker,
  MONTEVIDEO_EXIF,
} from '../../support/importFixtures';
import {
  importTestFiles,
  listAppFiles,
  toImportServices,
  toIncomingFile,
  writeTestFiles,
} from '../../support/importTestFiles';
import {createMovieHeaders} from '../../support/movieHeaders';
import {toPath, toUri} from '../../support/nodeFiles';
import {openTestServices} from '../../support/testServices';

const DATE = new Date('2019-03-21T11:04:22Z');

let services;
beforeEach(async () => {
  services = await openTestServices();
});

const writePhoto = async (xmp?: string) =>
  writeTestFiles({'a.jpg': await createMarkerJpeg(0, xmp)});

async function importSource(source, origin = 'import') {
  const {outcomes} = await importFiles(toImportServices(services), [source], {
    origin,
  });
  return getItem(services.archive, outcomes[0].itemId);
}

test('the original is copied unchanged, with its hash', async () => {
  const paths = await writePhoto();
  const [item] = await importTestFiles(services, paths);

  const content = readFileSync(paths[0]);
  const uri = getMediaUri(services.archive.files, getOriginalFile(item));
  expect(readFileSync(toPath(uri))).toEqual(content);
  expect(item.contentHash).toBe(
    createHash('sha256').update(content).digest('hex'),
  );
});

test('metadata fills the item, and the photographer is not its author', async () => {
  const xmp = createXmp({
    'dc:title': 'Serralves',
    'dc:description': 'Look at the handrail',
    'dc:creator': ['Studio photographer'],
    'dc:subject': ['stair'],
    'xmp:Rating': '4',
  });
  const [item] = await importTestFiles(services, await writePhoto(xmp));

  expect(item).toMatchObject({
    source: 'import',
    importedName: 'a.jpg',
    title: 'Serralves',
    note: 'Look at the handrail',
    author: null,
    rating: 4,
    status: 'filed',
    value: 'element.circulation.stair',
  });
});

test('the item has the file’s capture date and position', async () => {
  const content = await drawMarker()
    .withExif(MONTEVIDEO_EXIF)
    .jpeg()
    .toBuffer();
  const paths = writeTestFiles({'a.jpg': content});
  expect(await importTestFiles(services, paths)).toMatchObject([
    {capturedAt: '2024-01-31T23:30:00-03:00', lat: -34.75, lng: -56.25},
  ]);
});

test('the type comes from the bytes, not the name', async () => {
  const paths = writeTestFiles({'a.mov': await drawMarker().png().toBuffer()});
  const [item] = await importTestFiles(services, paths);
  expect(item).toMatchObject({kind: 'photo', fileName: `${item.id}.png`});
});

test('a video leaves only its original and its thumbnail', async () => {
  const paths = writeTestFiles({'a.mp4': createMovieHeaders()});
  const [item] = await importTestFiles(services, paths);

  expect(item).toMatchObject({kind: 'video', width: 720, durationSec: 2});
  expect(listAppFiles(services).sort()).toEqual(
    [item.fileName, item.thumbName].sort(),
  );
});

test('a file with no capture date takes its modification time', async () => {
  const paths = await writePhoto();
  utimesSync(paths[0], DATE, DATE);
  const [item] = await importTestFiles(services, paths);
  expect(new Date(item.capturedAt)).toEqual(DATE);
});

test('a library asset with no capture date takes the library’s', async () => {
  const [filePath] = await writePhoto();
  services.device.photoLibrary = {
    getFile: async () => toIncomingFile(filePath),
  };
  const asset = {assetId: '1', name: 'a.jpg', createdAtMs: DATE.getTime()};
  expect(new Date((await importSource(asset)).capturedAt)).toEqual(DATE);
});

test('a content URI is only ever copied', async () => {
  const [filePath] = await writePhoto();
  const {files} = services.archive;
  const {copy} = files;
  files.copy = (_uri, destinationUri) => copy(toUri(filePath), destinationUri);
  const item = await importSource({name: 'a.jpg', uri: 'content://files/1'});
  expect(item).toMatchObject({width: 64, height: 48});
});

test('a temporary copy is removed even when it is a duplicate', async () => {
  const paths = await writePhoto();
  await importTestFiles(services, paths);
  await importSource({...toIncomingFile(paths[0]), isTemporary: true});
  expect(existsSync(paths[0])).toBe(false);
});

test('a share arrives untagged, with its filing words as keywords', async () => {
  const [filePath] = await writePhoto(createXmp({'dc:subject': ['plan']}));
  const item = await importSource(toIncomingFile(filePath), 'share');

  expect(item).toMatchObject({source: 'share', status: 'untagged'});
  expect(item.tags).toContainEqual({facet: 'keyword', value: 'Plan'});
});
