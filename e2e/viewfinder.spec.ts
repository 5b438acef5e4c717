import {
  getButton,
  getCells,
  openApp,
  pressButtons,
  setDevControl,
} from './support/app';
import {openCamera} from './support/camera';
import {readItemColumns} from './support/database';
import {startDrag} from './support/drag';
import {getCentre, pinchAt} from './support/gridGestures';
import {waitUntilStable} from './support/rendering';
import {expect, test} from './support/test';

test('choices are remembered after a restart', async ({page}) => {
  await openApp(page, '/capture');
  await pressButtons(page, 'Grid', '4:3', 'Faded', '1×');
  await page.reload();
  await expect(getButton(page, '3:2')).toBeVisible();
  await expect(getButton(page, '2×')).toBeVisible();
  await expect(getButton(page, 'Grid')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
  await expect(getButton(page, 'Faded')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});

test('a pinched zoom is remembered when the camera reopens', async ({page}) => {
  await openApp(page, '/capture');
  await expect(getButton(page, 'Shutter')).toBeEnabled();
  await pressButtons(page, '1×', '2×');
  await waitUntilStable(page);

  await pinchAt(
    page,
    await getCentre(page.getByRole('img', {name: 'Viewfinder'})),
    40,
    360,
  );
  await expect(getButton(page, '8×')).toBeVisible();
  await pressButtons(page, 'Close', /^Capture/);

  await expect(getButton(page, '8×')).toBeVisible();
});

test('a tap focuses, and a drag exposes up to +2 EV', async ({page}) => {
  await openApp(page, '/capture');
  await expect(getButton(page, 'Shutter')).toBeEnabled();
  const viewfinder = page.getByRole('img', {name: 'Viewfinder'});
  await viewfinder.click();
  await expect(page.getByRole('img', {name: 'Focus point'})).toBeVisible();

  await startDrag(viewfinder, {x: 0, y: -280});
  await expect(getButton(page, 'Exposure +2.0 EV')).toBeVisible();
});

test('a shot is developed, adjusted and reverted', async ({page}) => {
  const pollPicture = () =>
    expect.poll(() =>
      readItemColumns(page, "otherFields->>'look', width, height"),
    );
  await openCamera(page);
  await pressButtons(page, 'Faded', '4:3', '3:2', 'Shutter', 'Later');
  await pollPicture().toEqual([['faded', 300, 300]]);

  await pressButtons(
    page,
    'Last shot',
    'Adjust',
    'Mono Grain',
    'Full',
    'Rotate',
    'Straighten more',
    'Save',
  );
  await pollPicture().toEqual([['mono-grain', 393, 301]]);

  await pressButtons(page, 'Adjust', 'Revert');
  await pollPicture().toEqual([[null, 300, 400]]);
});

test('without the microphone a video is silent, says so, and plays', async ({
  page,
}) => {
  await openCamera(page);
  await setDevControl(page, 'Microphone permission', 'denied');
  await pressButtons(page, 'Video');
  await expect(getButton(page, /^No sound/)).toBeVisible();
  await expect(getButton(page, /^(Faded|4:3)$/)).toHaveCount(0);

  await pressButtons(page, 'Shutter');
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await pressButtons(page, 'Shutter', 'Later', 'Close');
  await expect(getCells(page)).toContainText(/0:\d\d/);

  await getCells(page).click();
  await page.locator('video').evaluate(video => video.play());
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});
