import {getButton, getCells, pressButtons} from './support/app';
import {openCamera} from './support/camera';
import {readItemColumns} from './support/database';
import {doubleTap, tapQuickly} from './support/taps';
import {expect, test} from './support/test';

test.use({hasTouch: true});

const pollItems = (page, columns) =>
  expect.poll(() => readItemColumns(page, columns));

test('a double tap presses nothing that appears under the finger', async ({
  page,
}) => {
  await openCamera(page);
  await pressButtons(page, 'Shutter');
  await doubleTap(getButton(page, 'Graphic'));
  await pollItems(page, 'type, category').toEqual([['graphic', null]]);

  await pressButtons(page, 'Back', 'Building');
  await doubleTap(getButton(page, 'Civic'));
  await pressButtons(page, 'Close');
  await expect(getCells(page)).toHaveCount(1);
});

test('quick presses of the shutter in a run all count', async ({page}) => {
  await openCamera(page);
  await pressButtons(page, 'Shutter', 'Building', 'Civic', 'Keep');
  await doubleTap(getButton(page, 'Shutter'));
  await pollItems(page, 'id').toHaveLength(3);
});

test('quick taps on different controls all count', async ({page}) => {
  await openCamera(page);
  await tapQuickly([getButton(page, 'Grid'), getButton(page, 'Level')]);
  await expect(
    page.getByRole('button', {name: /^(Grid|Level)$/, pressed: false}),
  ).toHaveCount(2);
});
