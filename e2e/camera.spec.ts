import times from 'lodash/times';

import {
  getButton,
  getCells,
  openApp,
  pressButtons,
  setDevControl,
} from './support/app';
import {openCamera} from './support/camera';
import {readItemColumns} from './support/database';
import {dragElement} from './support/drag';
import {expect, test} from './support/test';

const pollItems = (page, columns) =>
  expect.poll(() => readItemColumns(page, columns));

test('check 2: shutter, Building and Civic file a shot without a keyboard', async ({
  page,
}) => {
  await openApp(page, '/capture');
  await pressButtons(page, 'Shutter', 'Building');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await pressButtons(page, 'Civic', 'Close');

  await expect(getCells(page)).toHaveAccessibleName(/^Photo, Civic/);
  await pollItems(page, 'status, category').toEqual([
    ['filed', 'building.civic'],
  ]);
});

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

test('"Add more" tags the shot with buttons only', async ({page}) => {
  await openCamera(page);
  await pressButtons(page, 'Shutter', 'Building', 'Civic', 'Add more', 'Brick');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await pollItems(page, 'tags').toEqual([[expect.stringContaining('brick')]]);
});

test('thirty shots of one building take 33 taps', async ({page}) => {
  const taps = [
    'Shutter',
    'Building',
    'Civic',
    'Keep',
    ...times(29, () => 'Shutter'),
  ];
  await openCamera(page);
  await pressButtons(page, ...taps);

  expect(taps).toHaveLength(33);
  await pollItems(page, 'category').toEqual(
    times(30, () => ['building.civic']),
  );
});

test('tapping its chip ends a run, and "Same as last" remains', async ({
  page,
}) => {
  await openCamera(page);
  await pressButtons(page, 'Shutter', 'Building', 'Civic', 'Keep');
  await pressButtons(page, /^Keeping/, 'Shutter', 'Same as last');
  await pollItems(page, 'category').toEqual(times(2, () => ['building.civic']));
});

test('moving away ends a run', async ({page}) => {
  await openCamera(page);
  await pressButtons(page, 'Shutter', 'Building', 'Civic', 'Keep');
  await expect(getButton(page, /^Keeping/)).toBeVisible();
  await setDevControl(page, 'Position', 'Oslo');
  await expect(getButton(page, /^Keeping/)).toBeHidden();
});

test('a fix that arrives after the shutter is attached', async ({page}) => {
  await openApp(page);
  await setDevControl(page, 'Position', 'No fix');
  await pressButtons(page, /^Capture/, 'Shutter', 'Later');
  await pollItems(page, 'lat').toEqual([[null]]);
  await setDevControl(page, 'Position', 'Helsinki');
  await pollItems(page, 'round(lat)').toEqual([[60]]);
});

test('a full device says so and saves nothing', async ({page}) => {
  await openApp(page, '/capture');
  await setDevControl(page, 'Free space (MB)', '0');
  await pressButtons(page, 'Shutter');
  await expect(page.getByRole('alert')).toContainText('Not enough space');
  expect(await readItemColumns(page, 'id')).toEqual([]);
});

test('a link creates its project once, then matches it loosely', async ({
  page,
}) => {
  await openApp(page, '/capture?project=Malm%C3%B6%20trip');
  await pressButtons(page, 'Create', 'Malmö trip', 'No project');
  await openCamera(page, '/capture?project=%20MALMO%20TRIP');
  await pressButtons(page, 'Shutter');
  await pollItems(
    page,
    '(SELECT name FROM projects WHERE id = projectId)',
  ).toEqual([['Malmö trip']]);
});

test('a declined or invalid project still opens the camera', async ({page}) => {
  await openApp(page, '/capture?project=Unknown');
  await pressButtons(page, 'Cancel');
  await expect(getButton(page, 'Shutter')).toBeEnabled();

  await openApp(page, `/capture?project=${'a'.repeat(61)}`);
  await expect(page.getByRole('alert')).toContainText('up to 60 characters');
  await expect(getButton(page, 'Shutter')).toBeEnabled();
});
