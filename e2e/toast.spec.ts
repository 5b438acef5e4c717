import {getButton, openApp, pressButtons, setDevControl} from './support/app';
import {expect, test} from './support/test';
import {listCoveredControls} from './support/toast';

test('a toast follows the user from screen to screen, and covers no control', async ({
  page,
}) => {
  // Without its 8 s timeout, the toast outlasts the steps on a slow machine.
  await page.addInitScript(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === 8000 ? 0 : startTimer(callback, delayMs, ...args);
  });
  const expectNothingCovered = async (buttonName: string) => {
    await getButton(page, buttonName).hover();
    await expect
      .poll(() => listCoveredControls(page.getByRole('alert')))
      .toEqual([]);
  };
  await openApp(page, '/reference?sample=20');
  await setDevControl(page, 'Free space (MB)', '0');

  await pressButtons(page, 'Capture', 'Shutter');
  await expectNothingCovered('Shutter');
  await pressButtons(page, 'Close');
  await expectNothingCovered('Capture');
  await pressButtons(page, 'Filter');
  await expectNothingCovered('Done');
  await pressButtons(page, 'Done', /^To file/);
  await expectNothingCovered('Graphic');
});
