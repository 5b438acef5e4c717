import {getButton, getCells, openApp} from './support/app';
import {expect, test} from './support/test';

test('a fresh install offers Capture, Import and Restore, and no sign-in', async ({
  page,
}) => {
  await openApp(page);

  for (const name of [
    'Capture your first reference',
    'Import',
    'Restore my archive',
  ]) {
    await expect(getButton(page, name)).toBeInViewport();
  }
  await expect(getCells(page)).toHaveCount(0);
  await expect(page.getByText(/sign.?in|log.?in|account/i)).toHaveCount(0);
});
