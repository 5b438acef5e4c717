/** Steps for making and exporting Boards. */

import {readFile} from 'node:fs/promises';

import {expect, type Locator, type Page} from '@playwright/test';

import {getButton, getCells, pressButtons} from './app';

export function getPlates(page: Page) {
  return getButton(page, /^Plate \d+,/);
}

export function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', {name, exact: true});
}

/** From Browse: selects the cells at `indexes`, or all, and presses Make Board. */
export async function startBoard(page: Page, indexes?: number[]) {
  await pressButtons(page, 'Select');
  if (!indexes) await pressButtons(page, 'Select all');
  for (const index of indexes ?? []) await getCells(page).nth(index).click();
  await pressButtons(page, 'Make Board');
}

/** Holds `plate` until it grows, which shows that its drag has started. */
async function holdPlate(page: Page, plate: Locator) {
  const getScale = () =>
    plate.evaluate(
      element => element.getBoundingClientRect().width / element.clientWidth,
    );
  // The grid starts no drag until it has positioned its cells absolutely.
  const getCellWidthRatio = () =>
    plate.evaluate((element: HTMLElement) => {
      const cell = element.closest('[style*="position: absolute"]');
      return cell && cell.clientWidth / element.clientWidth;
    });
  await expect.poll(getCellWidthRatio).toBe(1);
  await plate.hover();
  await page.mouse.down();
  await expect.poll(getScale).toBeGreaterThan(1.05);
}

/** Drops `plate` once `target`, a later plate in its row, has made room. */
export async function dragPlate(page: Page, plate: Locator, target: Locator) {
  await holdPlate(page, plate);
  const {x, y, width, height} = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, {steps: 20});
  await expect
    .poll(async () => (await target.boundingBox()).x)
    .toBeLessThan(x - width / 2);
  await page.mouse.up();
}

/** From the composer: presses Export and returns the shared file. */
export async function exportBoardFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 0}),
    pressButtons(page, 'Export'),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
