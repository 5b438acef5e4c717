import {readdirSync, readFileSync, truncateSync} from 'node:fs';
import path from 'node:path';

import {
  openExportServices,
  toExportServices,
} from '@/__tests__/support/exportServices';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {toPath, toUri} from '@/__tests__/support/nodeFiles';
import {openSampleServices} from '@/__tests__/support/testServices';
import {updateItems} from '@/services/archive/items';
import {
  exportArchiveToDirectory,
  shareArchiveAsZip,
} from '@/services/backup/exportEverything';
import {
  restoreFromDirectory,
  restoreFromZip,
} from '@/services/backup/restore/restoreArchive';
import {parseXmp} from '@/services/metadata/read/xmp';

import {
  createExportedDirectory,
  openFilledServices,
  takeSnapshot,
} from './testArchive';

/** Stops after the items "adjusted" and "plain". */
async function createInterruptedExport() {
  const source = await openFilledServices();
  const root = await source.device.externalFiles.pickDirectory('write');
  const controller = new AbortController();
  const onProgress = ({completed}) => completed === 2 && controller.abort();
  await expect(
    exportArchiveToDirectory(source, root, {
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toThrow(/cancelled/);
  const [name] = readdirSync(toPath(root.uri));
  return {source, root, directory: path.join(toPath(root.uri), name)};
}

function readSidecar(directory) {
  return parseXmp(
    readFileSync(path.join(directory, 'originals/plain.xmp'), 'utf8'),
  );
}

beforeEach(() => allowLoggedErrors(/ENOSPC/));

test('a ZIP restores to equal records and file hashes', async () => {
  const source = await openFilledServices();
  await shareArchiveAsZip(source);
  const target = await openExportServices();
  await restoreFromZip(target, toUri(source.sharedPaths[0]));
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('a directory restores to equal records and file hashes', async () => {
  const {source, root} = await createExportedDirectory();
  const target = await openExportServices();
  await restoreFromDirectory(target, root.uri);
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('an archive of several pages and batches restores whole', async () => {
  const source = toExportServices(await openSampleServices(300));
  await shareArchiveAsZip(source);
  const target = await openExportServices();
  await restoreFromZip(target, toUri(source.sharedPaths[0]));
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('a sidecar has the location and the fields that are switched off', async () => {
  const {directory} = await createExportedDirectory();
  expect(readSidecar(directory)).toMatchObject({
    artworkCreator: 'Siza',
    rating: 4,
    position: {lat: expect.closeTo(41.1596)},
  });
});

test('an interrupted export resumes with the files that are missing or short', async () => {
  const {source, root, directory} = await createInterruptedExport();
  truncateSync(path.join(directory, 'originals/plain.jpg'), 3);
  const writeSpy = jest.spyOn(source.device.externalFiles, 'writeFile');
  await exportArchiveToDirectory(source, root);
  const originals = writeSpy.mock.calls.flatMap(
    ([, filePath]) => /originals\/(.*)\.jpg/.exec(filePath)?.[1] ?? [],
  );
  expect(originals).toEqual(['plain', 'trashed']);
});

test('a resumed export rewrites the sidecar of an item edited meanwhile', async () => {
  const {source, root, directory} = await createInterruptedExport();
  await updateItems(source.archive, ['plain'], {rating: 5});
  await exportArchiveToDirectory(source, root);
  expect(readSidecar(directory).rating).toBe(5);
});

test('exporting an empty archive leaves an earlier export as it was', async () => {
  const {root, recordsPath} = await createExportedDirectory();
  const expected = readFileSync(recordsPath, 'utf8');
  const {directoryName} = await exportArchiveToDirectory(
    await openExportServices(),
    root,
  );
  expect(directoryName).toMatch(/^spolia-archive-.{10}-2$/);
  expect(readFileSync(recordsPath, 'utf8')).toBe(expected);
});

test('a directory that refuses a write gets a clear message', async () => {
  const {source, root} = await createInterruptedExport();
  jest
    .spyOn(source.device.externalFiles, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await expect(exportArchiveToDirectory(source, root)).rejects.toThrow(
    /could not write to that folder/,
  );
});
