import {drawMarker} from '@/__tests__/support/importFixtures';

import {getButton, getCells, openApp, pressButtons} from './support/app';
import {readItemColumns} from './support/database';
import {shareFilesIn, toChosenFile} from './support/importFiles';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

async function createScreenshot(seed: number) {
  return toChosenFile(
    'Screenshot.png',
    await drawMarker(seed).png().toBuffer(),
  );
}

test('a shared screenshot filed as Graphic is partial, with source share', async ({
  page,
}) => {
  await shareFilesIn(page, [await createScreenshot(1)]);

  await pressButtons(page, 'Graphic');

  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await expect(getCells(page)).toHaveCount(1);
  expect(await readItemColumns(page, 'type, status, source')).toEqual([
    ['graphic', 'partial', 'share'],
  ]);
});

test('shared images are saved as untagged before a type is chosen', async ({
  page,
}) => {
  await shareFilesIn(page, [
    await createScreenshot(1),
    await createScreenshot(2),
  ]);
  await expect(getButton(page, 'Graphic')).toBeVisible();

  await openApp(page);

  expect(await readItemColumns(page, 'status')).toEqual([
    ['untagged'],
    ['untagged'],
  ]);
});

test('a shared file that is not a picture is refused by name', async ({
  page,
}) => {
  await shareFilesIn(page, [toChosenFile('brief.pdf', Buffer.from('%PDF'))]);
  await expect(page.getByRole('dialog')).toContainText(/1 failed.*brief\.pdf/);
});
