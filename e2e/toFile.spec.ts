import {openApp, pressButtons} from './support/app';
import {readItemColumns} from './support/database';
import {expect, test} from './support/test';

test('To file steps through unfiled items and keeps a skipped one', async ({
  page,
}) => {
  await openApp(page, '/?sample=3');
  await pressButtons(page, 'Select', 'Select all', 'Tag', 'Graphic', 'Apply');
  await page.getByText('Tagged 3 references').waitFor();
  await openApp(page, '/to-file');

  await pressButtons(page, 'Building', 'Civic');
  await page.getByText('2 of 3').waitFor();
  await pressButtons(page, 'Skip');
  await page.getByText('3 of 3').waitFor();
  await pressButtons(page, 'Plan');

  await expect(page.getByText('1 reference will wait')).toBeVisible();
  expect(await readItemColumns(page, 'category')).toEqual([
    ['building.civic'],
    [null],
    ['graphic.plan'],
  ]);
});
