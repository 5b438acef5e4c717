import {getButton, getCells, pressButtons} from './support/app';
import {readItemColumns} from './support/database';
import {
  getField,
  getGroup,
  getPicture,
  openFirstSampleItem,
  swipeToNextItem,
} from './support/itemDetail';
import {expect, test} from './support/test';

const LONG_PASTE = 'béton brut'.repeat(1000);

test('check 4: Materials leaves detail when off, and returns with its values', async ({
  page,
}) => {
  async function toggleMaterials() {
    await pressButtons(page, 'Back', 'Settings');
    await page.getByRole('switch', {name: 'Materials'}).click();
    await pressButtons(page, 'Back');
    await getCells(page).click();
  }
  await openFirstSampleItem(page);
  await pressButtons(page, 'Add materials', 'Terrazzo');

  await toggleMaterials();
  await expect(getGroup(page, 'Concepts')).toBeVisible();
  await expect(getGroup(page, 'Materials')).toBeHidden();

  await toggleMaterials();
  await expect(getGroup(page, 'Materials')).toContainText('Terrazzo');
});

test('status follows the filing down and up', async ({page}) => {
  await openFirstSampleItem(page);

  await pressButtons(page, 'Change', 'Graphic');
  await expect(getPicture(page)).toHaveAccessibleName(/Partially tagged$/);
  await pressButtons(page, 'Graphic');
  await expect(getPicture(page)).toHaveAccessibleName(/Untagged$/);
  await pressButtons(page, 'Building', 'Civic');
  await expect(getPicture(page)).toHaveAccessibleName(/Civic/);
});

test('text typed just before a swipe or Back is saved to its own item', async ({
  page,
}) => {
  await openFirstSampleItem(page, 2);

  await getField(page, 'Keywords').fill('entasis');
  await getField(page, 'Title').fill('Parthenon');
  await swipeToNextItem(page);
  await expect(getField(page, 'Title')).not.toHaveValue('Parthenon');
  await getField(page, 'Year').fill('c. ４２１ BC');
  await pressButtons(page, 'Back');

  await expect
    .poll(() =>
      readItemColumns(
        page,
        "title IS 'Parthenon', tags LIKE '%entasis%', year IS -421",
      ),
    )
    .toEqual([
      [1, 1, 0],
      [0, 0, 1],
    ]);
});

test('an unclear year keeps its text and message, and the stored year', async ({
  page,
}) => {
  await openFirstSampleItem(page);
  const expectedYears = await readItemColumns(page, 'year');

  await getField(page, 'Year').fill('1858');
  await expect(getPicture(page)).toHaveAccessibleName(/1858/);
  await getField(page, 'Year').pressSequentially('-62');
  await pressButtons(page, 'Back');
  await getCells(page).click();

  await expect(getField(page, 'Year')).toHaveValue('1858-62');
  await expect(page.getByRole('alert')).toHaveText(/^Enter one year/);
  expect(await readItemColumns(page, 'year')).toEqual(expectedYears);
});

test('a 10,000-character paste is saved as a note and refused as a title', async ({
  page,
}) => {
  await openFirstSampleItem(page);
  const [[expectedTitle]] = await readItemColumns(page, 'title');

  await getField(page, 'Title').fill(LONG_PASTE);
  await getField(page, 'Note').fill(LONG_PASTE);

  await expect(page.getByRole('alert')).toHaveText(
    'Use up to 200 characters. This has 10,000.',
  );
  await expect
    .poll(() => readItemColumns(page, 'title, note'))
    .toEqual([[expectedTitle, LONG_PASTE]]);
});

test('a long title wraps, so all of it can be read', async ({page}) => {
  await openFirstSampleItem(page);
  const field = getField(page, 'Title');

  await field.fill(LONG_PASTE.slice(0, 200));

  const overflow = await field.evaluate(element => ({
    x: element.scrollWidth - element.clientWidth,
    y: element.scrollHeight - element.clientHeight,
  }));
  expect(overflow).toEqual({x: 0, y: 0});
});

test('an author completed from the archive relates the two items', async ({
  page,
}) => {
  await openFirstSampleItem(page, 2);
  await getField(page, 'Title').fill('Säynätsalo');
  await getField(page, 'Author').fill('Elissa Mäkiniemi');
  await pressButtons(page, 'Next');
  await expect(getField(page, 'Title')).not.toHaveValue('Säynätsalo');

  await getField(page, 'Author').fill('makin');
  await pressButtons(page, 'Elissa Mäkiniemi');
  await expect(getPicture(page)).toHaveAccessibleName(/Elissa Mäkiniemi/);
  await pressButtons(getGroup(page, 'Related'), /^Photo, Säynätsalo/);

  await expect(page.getByRole('heading', {name: 'Säynätsalo'})).toBeVisible();
});

test('Jump to tag scrolls to the button for an alias and lights it', async ({
  page,
}) => {
  await openFirstSampleItem(page);

  await getField(page, 'Jump to tag').fill('retrofit');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Reuse')).toBeInViewport({ratio: 1});
  await expect(page.getByTestId('term-highlight').locator('..')).toHaveText(
    'Reuse',
  );
});
