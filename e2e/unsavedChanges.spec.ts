import {getButton, pressButtons} from './support/app';
import {openFirstSampleItem} from './support/itemDetail';
import {expect, test} from './support/test';

test('the back button asks before discarding adjustments', async ({page}) => {
  await openFirstSampleItem(page);
  await pressButtons(page, 'Adjust', 'Faded');

  await page.keyboard.press('Escape');
  await pressButtons(page, 'Keep editing');

  await expect(getButton(page, 'Faded')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});
