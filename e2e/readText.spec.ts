import type {Page} from '@playwright/test';

import {recognizerContract} from '@/__tests__/contracts/ocr';
import {
  renderPageJpeg,
  TITLE_PAGE,
  WALL_LABEL,
  type PageRow,
} from '@/__tests__/support/pages';

import {getButton, getCells, openApp, pressButtons} from './support/app';
import {readItemColumns} from './support/database';
import {importFiles} from './support/importFiles';
import {getField, getGroup} from './support/itemDetail';
import {testStandInContract} from './support/standIns';
import {expect, test} from './support/test';

async function createPageFile(rows: PageRow[]) {
  return {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderPageJpeg(rows),
  };
}

/** Recognition is CPU-bound, so only the test's own timeout limits it. */
function waitForSuggestions(page: Page) {
  return getButton(page, 'Use all').waitFor({timeout: 0});
}

async function readImportedPage(page: Page, rows: PageRow[]) {
  await openApp(page);
  await importFiles(page, await createPageFile(rows));
  await pressButtons(page, /^Photo,/, 'Read text');
  await waitForSuggestions(page);
}

const readFields = (page: Page) => readItemColumns(page, 'title, author, year');

testStandInContract('text recogniser', recognizerContract);

test('a suggested year is saved with one tap, and nothing else is', async ({
  page,
}) => {
  await readImportedPage(page, TITLE_PAGE);

  await pressButtons(page, '1962', 'Done');

  await expect(getField(page, 'Year')).toHaveValue('1962');
  expect(await readFields(page)).toEqual([[null, null, 1962]]);
});

test('"Use all" keeps a line that was picked as the title', async ({page}) => {
  await readImportedPage(page, WALL_LABEL);

  await pressButtons(getGroup(page, 'Title'), 'Pick a line');
  await pressButtons(
    page.getByRole('dialog', {name: 'Pick the title'}),
    'Brick, timber and copper',
  );
  await pressButtons(page, 'Use all');

  await expect
    .poll(() => readFields(page))
    .toEqual([['Brick, timber and copper', 'Alvar Aalto', 1952]]);
});

test('a label fills in the previous shot, and its text finds that shot', async ({
  page,
}) => {
  await openApp(page);
  await pressButtons(
    page,
    /^Capture/,
    'Shutter',
    'Building',
    'Civic',
    'Dev panel',
  );
  await page
    .getByLabel('Camera scene')
    .setInputFiles(await createPageFile(WALL_LABEL));

  await pressButtons(page, 'Dev panel', 'Shutter', /^Label for previous/);
  await waitForSuggestions(page);
  await expect(
    page.getByText('Fills in Town Hall · Alvar Aalto · 1952'),
  ).toBeVisible();
  await expect(getButton(page, /^\d{4}$/).first()).toHaveAccessibleName('1898');
  await pressButtons(page, 'Use all', 'Close');
  await getField(page, 'Search').fill('copper civic');

  await expect(getCells(page)).toHaveCount(1);
  await expect(getCells(page)).toHaveAccessibleName(/Town Hall/);
});
