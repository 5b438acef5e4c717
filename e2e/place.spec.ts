import type {Page} from '@playwright/test';

import {geocoderContract} from '@/__tests__/contracts/places';

import {
  captureAndFile,
  getButton,
  getCells,
  openApp,
  pressButtons,
  setDevControl,
} from './support/app';
import {readItemColumns} from './support/database';
import {dragElement} from './support/drag';
import {getField} from './support/itemDetail';
import {waitUntilStable} from './support/rendering';
import {testStandInContract} from './support/standIns';
import {expect, test} from './support/test';

const getPins = (page: Page) => getButton(page, /^Pin,/);
const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

testStandInContract('geocoder', geocoderContract, (device, page) => ({
  reverseGeocode: device.reverseGeocode,
  goOffline: () => page.context().setOffline(true),
}));

test('a pin opens a grid of as many references as it counts', async ({
  page,
}) => {
  await openApp(page, '/place?sample=6');
  const pin = getPins(page).first();
  const itemCount = Number(await pin.textContent());
  expect(itemCount).toBeGreaterThan(1);

  await pin.click();

  await expect(getCells(page)).toHaveCount(itemCount);
});

test('dragging the map moves its pins and opens none', async ({page}) => {
  await openApp(page, '/place?sample=1');
  await pressButtons(page, 'Zoom in');
  await waitUntilStable(page);
  const {x} = await getPins(page).boundingBox();

  await dragElement(getPins(page), {x: -120, y: 0});
  await waitUntilStable(page);

  await expect
    .poll(async () => (await getPins(page).boundingBox())?.x)
    .toBeLessThan(x - 80);
  await expect(page).toHaveURL(/\/place/);
});

test('with location denied a shot has no place, and Place says why', async ({
  page,
}) => {
  await openApp(page);
  await setDevControl(page, 'Location permission', 'denied');
  await captureAndFile(page, 'Building', 'Civic');

  await openTab(page, 'Place');

  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(getButton(page, 'No location')).toContainText('1');
});

test('a shot is named once the camera closes, and a cleared name is marked as cleared', async ({
  page,
}) => {
  await openApp(page);
  await captureAndFile(page, 'Building', 'Civic');
  await openTab(page, 'Place');
  await pressButtons(page, 'Helsinki, Finland', /^Photo,/);

  await getField(page, 'Place').clear();
  await pressButtons(page, 'Back');

  await expect.poll(() => readItemColumns(page, 'placeName')).toEqual([['']]);
});
