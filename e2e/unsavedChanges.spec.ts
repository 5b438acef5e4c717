import {getButton, openApp, pressButtons} from './support/app';
import {getField, openFirstSampleItem} from './support/itemDetail';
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

test('the Tag form keeps its input when the edit fails', async ({page}) => {
  await openApp(page, '/?sample=1');
  await page.evaluate(() =>
    window.spolia.archive.db.run(
      `CREATE TRIGGER failWrite BEFORE INSERT ON items
       BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
    ),
  );
  await pressButtons(page, 'Select', 'Select all', 'Tag');
  await getField(page, 'Title').fill('Parthenon');

  await pressButtons(page, 'Apply');

  await expect(page.getByRole('alert')).toContainText('Nothing was changed');
  await expect(getField(page, 'Title')).toHaveValue('Parthenon');
});
