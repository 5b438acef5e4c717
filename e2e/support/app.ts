/** Steps that a person takes, by role and accessible name. */

import type {Locator, Page} from '@playwright/test';

export const TABLET_VIEWPORT = {width: 1180, height: 820};

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

/** Presses each named button in turn. */
export async function pressButtons(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
) {
  for (const name of names) await getButton(scope, name).click();
}

export function getCells(page: Page) {
  return getButton(page, /^(Photo|Video),/);
}

/** Loads `path` and waits until the archive is open. */
export async function openApp(page: Page, path = '/') {
  // Drawing a picture takes longer than most tests.
  await page.goto(path.replace(/sample=\d+$/, '$&&pictures=2'));
  await page.waitForFunction('window.spolia !== undefined', null, {timeout: 0});
}

export async function setDevControl(page: Page, label: string, option: string) {
  await pressButtons(page, 'Dev panel');
  await page
    .getByRole('combobox', {name: label, exact: true})
    .selectOption(option);
  await pressButtons(page, 'Dev panel');
}

/** From Browse: takes one shot, presses the Quick File buttons and returns. */
export async function captureAndFile(page: Page, ...buttonNames: string[]) {
  await pressButtons(page, /^Capture/, 'Shutter', ...buttonNames, 'Close');
}
