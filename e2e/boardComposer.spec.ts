import {getCells, openApp, pressButtons, TABLET_VIEWPORT} from './support/app';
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

  await page
    .getByRole('textbox', {name: 'Title', exact: true})
    .pressSequentially('Stairs');
  await pressButtons(page, 'Options');
  await getSwitch(page, 'Captions').click();
  await pressButtons(
    page,
    /^Plate 1,/,
    'Move later',
    'Done',
    /^Plate 3,/,
    'Remove',
  );
  await pressButtons(page, 'Back', 'Boards', 'Stairs, Poster B1 · 2 photos');
  await page.reload();

  await expectPlates(page, [first, third]);
  await pressButtons(page, 'Options');
  await expect(getSwitch(page, 'Captions')).not.toBeChecked();
});

test.describe('on a tablet', () => {
  test.use({viewport: TABLET_VIEWPORT});

  test('dragging reorders the plates', async ({page}) => {
    const [first, second, third] = await openThreeItems(page);
    await startBoard(page, [0, 1, 2]);

    await dragPlate(page, getPlates(page).first(), getPlates(page).last());

    await expectPlates(page, [second, third, first]);
  });

  test('a tap on the zoomed preview opens the plate under it', async ({
    page,
  }) => {
    await openApp(page, '/?sample=1');
    await startBoard(page);

    await pressButtons(page, 'Zoom in');
    await page.getByRole('img', {name: 'Poster B1 preview'}).click();

    await expect(page.getByRole('heading', {name: 'Plate 1'})).toBeVisible();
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
