import {readdirSync, readFileSync, truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {unzipSync} from 'fflate';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {
  exportSelectionToDirectory,
  shareSelectionAsZip,
} from '@/services/export/exportSelection';
import {planCopy, writePlan} from '@/services/export/writePlan';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {CancelledError} from '@/utils/cancellation';

import {
  addItemWithContent,
  listCacheFiles,
  openExportServices,
  shareTestItem,
} from '../../support/exportServices';
import {createJpeg, STILL_HIDING_PLACES} from '../../support/hidingPlaces';
import {toPath} from '../../support/nodeFiles';

const STEM = '2026-05-14-siza-serralves';

async function createSelection(options = {}) {
  const services = await openExportServices(options);
  const content = await STILL_HIDING_PLACES['EXIF GPS']();
  const items = [
    await addItemWithContent(services, content, {importedName: 'IMG_1.jpg'}),
    await addItemWithContent(services, content),
  ];
  const firstUri = getMediaUri(
    services.archive.files,
    getOriginalFile(items[0]),
  );
  const selection = {itemIds: items.map(item => item.id), shareLocation: false};
  return {services, items, selection, firstUri};
}

beforeEach(() => allowLoggedErrors(/Refused to export/));

test('a ZIP holds the same bytes as a single share, under unique names', async () => {
  const {services, items, selection} = await createSelection();
  await shareSelectionAsZip(services, selection);
  const expected = Uint8Array.from(
    readFileSync(await shareTestItem(services, items[0])),
  );
  expect(unzipSync(readFileSync(services.sharedPaths[0]))).toEqual({
    [`${STEM}.jpg`]: expected,
    [`${STEM}-2.jpg`]: expected,
  });
});

test('a directory gets the same bytes as a single share', async () => {
  const {services, items, selection} = await createSelection();
  const {uri} = await services.device.externalFiles.pickDirectory('write');
  await exportSelectionToDirectory(services, selection, uri);
  expect(readFileSync(path.join(toPath(uri), `${STEM}.jpg`))).toEqual(
    readFileSync(await shareTestItem(services, items[0])),
  );
});

test('a file that is already in the directory is not replaced', async () => {
  const {services, selection} = await createSelection();
  const {uri} = await services.device.externalFiles.pickDirectory('write');
  const existingPath = path.join(toPath(uri), `${STEM}.jpg`);
  writeFileSync(existingPath, 'earlier');
  await exportSelectionToDirectory(services, selection, uri);
  expect(readFileSync(existingPath, 'utf8')).toBe('earlier');
  expect(readdirSync(toPath(uri))).toHaveLength(3);
});

test('a damaged file is refused by name, and the rest are exported', async () => {
  const {services, selection, firstUri} = await createSelection();
  truncateSync(toPath(firstUri), 700);
  const {skipped} = await shareSelectionAsZip(services, selection);
  expect(skipped).toMatchObject([
    {name: 'Serralves · IMG_1.jpg · 14 May 2026 · 11:42'},
  ]);
  expect(Object.keys(unzipSync(readFileSync(services.sharedPaths[0])))).toEqual(
    [`${STEM}-2.jpg`],
  );
});

test('an item whose file has not arrived is left out', async () => {
  const {services, items, firstUri} = await createSelection();
  await services.archive.files.remove(firstUri);
  await expect(shareTestItem(services, items[0])).rejects.toThrow(
    /not on this device/,
  );
});

test('a photo is not shared before its crop has been applied', async () => {
  const services = await openExportServices();
  const edits = {
    rotation: 0,
    horizon: 0,
    perspective: 0,
    crop: {x: 0, y: 0, width: 0.5, height: 1},
  };
  const item = await addItemWithContent(services, await createJpeg(), {edits});
  await expect(shareTestItem(services, item)).rejects.toThrow(
    /still being developed/,
  );
});

test('a selection over 2 GB is refused before any file is written', async () => {
  const {services, selection, firstUri} = await createSelection();
  truncateSync(toPath(firstUri), 2_000_000_001);
  const writeSpy = jest.spyOn(services.device.streams, 'writePlan');
  await expect(shareSelectionAsZip(services, selection)).rejects.toThrow(
    /Choose Folder/,
  );
  expect(writeSpy).not.toHaveBeenCalled();
});

test('Cancel shares nothing and leaves no temporary file', async () => {
  const {services, selection} = await createSelection();
  const controller = new AbortController();
  const onProgress = ({completed}) => completed === 1 && controller.abort();
  await expect(
    shareSelectionAsZip(services, selection, {
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toThrow(CancelledError);
  expect([...services.sharedPaths, ...listCacheFiles(services)]).toEqual([]);
});

test('Cancel takes effect inside one large file', async () => {
  const controller = new AbortController();
  const streams = {writePlan: jest.fn(async () => controller.abort())};
  await expect(
    writePlan(streams, 'output', planCopy('video', 1e9), controller),
  ).rejects.toThrow(CancelledError);
  expect(streams.writePlan).toHaveBeenCalledTimes(1);
});

test('a shared file outlives the sheet, and a later share clears it', async () => {
  let timeMs = Date.now();
  const {services, items} = await createSelection({getTime: () => timeMs});
  await shareTestItem(services, items[0]);
  await shareTestItem(services, items[1]);
  expect(listCacheFiles(services)).toHaveLength(2);
  timeMs += 60 * 60 * 1000;
  await shareTestItem(services, items[0]);
  expect(listCacheFiles(services)).toHaveLength(1);
});
