/** Steps for making and exporting Boards. */

import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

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
