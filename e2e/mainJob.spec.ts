import {captureAndFile, getCells, openApp} from './support/app';
import {expect, test} from './support/test';

test('a filed shot is found by search after a reload', async ({page}) => {
  await openApp(page);
  await captureAndFile(page, 'Building', 'Civic');
  await captureAndFile(page, 'Graphic', 'Plan');
  await expect(getCells(page).first()).toHaveAccessibleName(/^Photo, Plan/);

  await page.reload();
  await page.getByRole('textbox', {name: 'Search'}).fill('civ');

  await expect(getCells(page)).toHaveCount(1);
  await expect(getCells(page)).toHaveAccessibleName(/^Photo, Civic/);
});
