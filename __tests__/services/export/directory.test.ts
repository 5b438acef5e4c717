import {readdirSync, readFileSync, truncateSync} from 'node:fs';
import path from 'node:path';

import {exportSelectionToDirectory} from '@/services/export/exportSelection';
import {CancelledError} from '@/utils/cancellation';

import {
  addItemWithContent,
  openExportServices,
} from '../../support/exportServices';
import {createMarkerJpeg} from '../../support/importFixtures';
import {allowLoggedErrors} from '../../support/loggedErrors';
import {toUri} from '../../support/nodeFiles';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';

const ITEM_COUNT = 20;

let services;
let directory: string;
let itemIds: string[];
beforeEach(async () => {
  services = await openExportServices();
  directory = createTemporaryDirectory();
  itemIds = [];
  while (itemIds.length < ITEM_COUNT) {
    const content = await createMarkerJpeg(itemIds.length);
    itemIds.push((await addItemWithContent(services, content)).id);
  }
});

const exportItems = (ids = itemIds, options = {}) =>
  exportSelectionToDirectory(
    services,
    {itemIds: ids, shareLocation: false},
    toUri(directory),
    options,
  );

function exportAndCancel() {
  const controller = new AbortController();
  return exportItems(itemIds, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
}

test('a cancelled export counts the files that it left', async () => {
  expect(await exportAndCancel()).toMatchObject({
    exportedCount: readdirSync(directory).length,
    interruption: {error: expect.any(CancelledError), total: ITEM_COUNT},
  });
});

test('a failed export counts the files that it left', async () => {
  allowLoggedErrors(/Cannot write|export stopped/);
  jest
    .spyOn(services.device.externalFiles, 'writeFile')
    .mockRejectedValueOnce(new Error('EIO'));
  expect(await exportItems()).toMatchObject({
    exportedCount: readdirSync(directory).length,
    interruption: {total: ITEM_COUNT},
  });
});

test('repeating a cancelled export makes no duplicates', async () => {
  await exportAndCancel();
  await exportItems();
  expect(readdirSync(directory)).toHaveLength(ITEM_COUNT);
});

test('repeating an export in another order makes no duplicates', async () => {
  await exportItems(itemIds.slice(0, 4));
  await exportItems([...itemIds].reverse());
  expect(readdirSync(directory)).toHaveLength(ITEM_COUNT);
});

test('repeating an export completes a truncated file', async () => {
  await exportItems();
  const filePath = path.join(directory, readdirSync(directory)[0]);
  const expected = readFileSync(filePath);
  truncateSync(filePath, 500);
  await exportItems();
  expect(readFileSync(filePath)).toEqual(expected);
});
