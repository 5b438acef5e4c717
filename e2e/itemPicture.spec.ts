import {
  getButton,
  getCells,
  openApp,
  pressButtons,
  TABLET_VIEWPORT,
} from './support/app';
import {readItemColumns} from './support/database';
import {getField, getPicture, openFirstSampleItem} from './support/itemDetail';
import {expect, test} from './support/test';

test('a tap opens the picture full screen, where Zoom in doubles it', async ({
  page,
}) => {
  await openFirstSampleItem(page);

  await getPicture(page).click();
  await pressButtons(page, 'Zoom in');

  const image = page.getByRole('dialog', {name: 'Zoom'}).locator('img').last();
  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeCloseTo(2 * page.viewportSize().width, 0);
});

test('Next stays within the search results', async ({page}) => {
  await openFirstSampleItem(page, 2);
  await expect(getButton(page, 'Next')).toBeEnabled();
  await getField(page, 'Title').fill('Parthenon');
  await pressButtons(page, 'Back');

  await getField(page, 'Search').fill('parthenon');
  await expect(getCells(page)).toHaveCount(1);
  await getCells(page).click();

  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a missing file is reported over its thumbnail', async ({page}) => {
  await openApp(page, '/?sample=1');
  const [[fileName]] = await readItemColumns(page, 'fileName');
  await page.evaluate(name => {
    const {files} = window.spolia.archive;
    return files.remove(`${files.documentUri}/originals/${name}`);
  }, fileName);

  await getCells(page).click();

  await expect(
    page.getByText('The original is not on this device'),
  ).toBeVisible();
});

test('a tablet shows the fields beside the picture', async ({page}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openFirstSampleItem(page);

  const picture = await getPicture(page).boundingBox();
  const field = await getField(page, 'Jump to tag').boundingBox();
  expect(field.x).toBeGreaterThan(picture.x + picture.width);
});

test('Adjust reopens with the crop that Undo brought back', async ({page}) => {
  await openFirstSampleItem(page);
  await pressButtons(page, 'Adjust', '1:1', 'Save', 'Adjust', 'Revert', 'Undo');
  await expect
    .poll(() => readItemColumns(page, "otherFields->>'edits' IS NOT NULL"))
    .toEqual([[1]]);

  await pressButtons(page, 'Adjust');

  await expect(getButton(page, '1:1')).toHaveAttribute('aria-pressed', 'true');
});
