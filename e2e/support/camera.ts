import type {Page} from '@playwright/test';

import {drawJpeg} from '@/__tests__/support/pixels';

import {openApp, pressButtons} from './app';

/** Opens the camera on a small scene, which develops faster than 12 MP. */
export async function openCamera(page: Page, path = '/capture') {
  const buffer = await drawJpeg(
    300,
    400,
    '<rect width="150" height="400" fill="#b4503c"/>',
  );
  await openApp(page, path);
  await pressButtons(page, 'Dev panel');
  await page
    .getByLabel('Camera scene')
    .setInputFiles({name: 'scene.jpg', mimeType: 'image/jpeg', buffer});
  await pressButtons(page, 'Dev panel');
}
