import {
  getButton,
  getCells,
  openApp,
  pressButtons,
  TABLET_VIEWPORT,
} from './support/app';
import {dragPlate, getPlates, getSwitch, startBoard} from './support/boards';
import {expect, test} from './support/test';

const listNames = locator =>
  locator.evaluateAll(elements => elements.map(element => element.ariaLabel));

/** Opens an archive of three items and returns their names in grid order. */
async function openThreeItems(page) {
  await openApp(page, '/?sample=3');
  await expect(getCells(page)).toHaveCount(3);
  return listNames(getCells(page));
}

function expectPlates(page, itemNames: string[]) {
  return expect
    .poll(() => listNames(getPlates(page)))
    .toEqual(itemNames.map((name, index) => `Plate ${index + 1}, ${name}`));
}

test('plates start in the order tapped, and edits survive a reload', async ({
  page,
}) => {
  const [first, second, third] = await openThreeItems(page);
  await startBoard(page, [2, 0, 1]);
  await expectPlates(page, [third, first, second]);

  await page.getByRole('textbox', {name: 'Title'}).pressSequentially('Stairs');
  await getSwitch(page, 'Captions').click();
  await pressButtons(page, /^Plate 1,/, 'Move later', /^Plate 3,/, 'Remove');
  await pressButtons(page, 'Back', 'Boards', 'Stairs, Poster B1 · 2 photos');
  await page.reload();

  await expectPlates(page, [first, third]);
  await expect(getSwitch(page, 'Captions')).not.toBeChecked();
});

test('photos are added from the composer and from a selection', async ({
  page,
}) => {
  const [first, second, third] = await openThreeItems(page);
  await startBoard(page, [1]);

  await pressButtons(page, 'Add photos', third, 'Add 1', 'Back');
  await startBoard(page, [0, 1]);
  await pressButtons(page, /^References/);

  await expectPlates(page, [second, third, first]);
});

test('an emptied Board stays, with Export off', async ({page}) => {
  await openApp(page, '/?sample=1');
  await startBoard(page);

  await pressButtons(page, /^Plate 1,/, 'Remove');

  await expect(page.getByText('This Board is empty')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();
});

test('the list duplicates and deletes a Board', async ({page}) => {
  const cards = getButton(page, 'References, Poster B1 · 1 photo');
  await openApp(page, '/?sample=1');
  await pressButtons(page, 'Boards', 'New Board', /^Photo,/, 'Add 1');
  await expect(getPlates(page)).toHaveCount(1);

  await pressButtons(page, 'Back', 'Duplicate');
  await expect(cards).toHaveCount(2);

  await getButton(page, 'Delete').first().click();
  await pressButtons(page, 'Delete Board');
  await expect(cards).toHaveCount(1);
});

test('a selection of 49 can be spread over two Boards', async ({page}) => {
  await openApp(page, '/?sample=49');
  await startBoard(page);
  await expect(getButton(page, 'Use the first 48')).toBeVisible();

  await pressButtons(page, 'Make 2 Boards');

  await expect(getButton(page, /^References, .* (25|24) photos$/)).toHaveCount(
    2,
  );
});

test.describe('on a tablet', () => {
  test.use({viewport: TABLET_VIEWPORT});

  test('dragging reorders the plates', async ({page}) => {
    const [first, second, third] = await openThreeItems(page);
    await startBoard(page, [0, 1, 2]);

    await dragPlate(page, getPlates(page).first(), getPlates(page).last());

    await expectPlates(page, [second, third, first]);
  });

  test("the journal's preview is paged", async ({page}) => {
    await openApp(page, '/?sample=2');
    await startBoard(page);

    await pressButtons(page, 'Journal A4', 'Next page');

    await expect(page.getByText('Page 2 of 2')).toBeVisible();
    await expect(
      page.getByRole('img', {name: 'Journal A4 preview'}),
    ).toContainText(/^02/);
  });
});
