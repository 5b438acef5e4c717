import {getButton, pressButtons} from './support/app';
import {readItemColumns} from './support/database';
import {
  getField,
  openFirstSampleItem,
  swipeToNextItem,
} from './support/itemDetail';
import {expect, test} from './support/test';

const LONG_PASTE = 'béton brut'.repeat(1000);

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
        "title IS 'Parthenon', otherFields->>'tags' LIKE '%entasis%', year IS -421",
      ),
    )
    .toEqual([
      [1, 1, 0],
      [0, 0, 1],
    ]);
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
