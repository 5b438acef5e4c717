import {openApp, pressButtons, setDevControl} from './support/app';
import {openCamera} from './support/camera';
import {readItemColumns} from './support/database';
import {dragElement} from './support/drag';
import {expect, test} from './support/test';

const pollItems = (page, columns) =>
  expect.poll(() => readItemColumns(page, columns));

test('leaving Quick File gives untagged at step 1 and partial at step 2', async ({
  page,
}) => {
  await openCamera(page);
  await pressButtons(page, 'Shutter');
  await dragElement(page.getByRole('heading', {name: 'File as'}), {
    x: 0,
    y: 160,
  });
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButtons(page, 'Shutter', 'Element', 'Later');

  await pollItems(page, 'status').toEqual([['partial'], ['untagged']]);
});

test('a full device says so and saves nothing', async ({page}) => {
  await openApp(page, '/capture');
  await setDevControl(page, 'Free space (MB)', '0');
  await pressButtons(page, 'Shutter');
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  expect(await readItemColumns(page, 'id')).toEqual([]);
});
