import {getButton, getCells, openApp, pressButtons} from './support/app';
import {readItemColumns} from './support/database';
import {getField, openFirstSampleItem} from './support/itemDetail';
import {expect, test} from './support/test';

const CONTENT_COLUMNS =
  'type, category, value, room, tags, title, author, year, rating, projectId';

async function selectAllSamples(page, itemCount: number) {
  await openApp(page, `/?sample=${itemCount}`);
  await pressButtons(page, 'Select', 'Select all');
}

test('one Undo reverts filing, tags, author and year for a selection', async ({
  page,
}) => {
  await selectAllSamples(page, 3);
  const expectedRows = await readItemColumns(page, CONTENT_COLUMNS);

  await pressButtons(page, 'Tag', 'Graphic', 'Sketch', 'Terrazzo');
  await getField(page, 'Author').fill('Iktinos');
  await getField(page, 'Year').fill('447 BC');
  await getField(page, 'Keywords').fill('study trip');
  await pressButtons(page, 'Apply');
  await expect(getButton(page, /Sketch · Iktinos · 447 BC/)).toHaveCount(3);
  expect(
    await readItemColumns(page, "tags LIKE '%terrazzo%study trip%'"),
  ).toEqual([[1], [1], [1]]);

  await pressButtons(page, 'Undo');
  await expect(page.getByText('Undone')).toBeVisible();
  expect(await readItemColumns(page, CONTENT_COLUMNS)).toEqual(expectedRows);
});

test('an unclear year is neither applied nor discarded unasked', async ({
  page,
}) => {
  await selectAllSamples(page, 1);
  await pressButtons(page, 'Tag');
  await getField(page, 'Year').fill('1960s');

  await pressButtons(page, 'Apply', 'Close', 'Keep editing');

  await expect(getField(page, 'Year')).toHaveValue('1960s');
  await expect(page.getByRole('alert')).toHaveText(/^Enter one year/);
});

test('a selection moves into a new project', async ({page}) => {
  await selectAllSamples(page, 2);

  await pressButtons(page, 'Project', 'New project');
  await page.getByRole('dialog').getByRole('textbox').fill('Athens');
  await pressButtons(page, 'Create');

  await expect
    .poll(() =>
      readItemColumns(page, '(SELECT name FROM projects WHERE id = projectId)'),
    )
    .toEqual([['Athens'], ['Athens']]);
});

test('a selection is rated with one tap', async ({page}) => {
  await selectAllSamples(page, 2);

  await pressButtons(page, 'Rate', '4 stars');

  await expect.poll(() => readItemColumns(page, 'rating')).toEqual([[4], [4]]);
});

test('Recently deleted restores one item and deletes the rest for good', async ({
  page,
}) => {
  await selectAllSamples(page, 3);
  await pressButtons(page, 'Delete');
  await pressButtons(page.getByRole('dialog'), 'Delete');
  await pressButtons(page, 'Settings', 'Recently deleted');

  await getCells(page).first().click();
  await pressButtons(page, 'Restore', 'Delete all', 'Delete');

  await expect(page.getByRole('heading', {name: 'Nothing here'})).toBeVisible();
  expect(await readItemColumns(page, 'deletedAt')).toEqual([[null]]);
});

test('Delete in detail shows the next item, and Undo brings it back', async ({
  page,
}) => {
  await openFirstSampleItem(page, 2);

  await pressButtons(page, 'Delete');
  await pressButtons(page.getByRole('dialog'), 'Delete');
  await expect(getButton(page, 'Next')).toBeDisabled();
  await expect(getButton(page, 'Previous')).toBeDisabled();
  await pressButtons(page, 'Undo');

  await expect(getButton(page, 'Previous')).toBeEnabled();
});
