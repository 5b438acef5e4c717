import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import path from 'node:path';

import type {Page} from '@playwright/test';

import {SYNC_ROOT_DIRECTORY} from '@/dev/server/syncHandler';

import {getButton, pressButtons} from './app';
import {collectViolations, expect, test as base} from './test';

export function removeSyncDirectory(directoryName: string) {
  rmSync(path.join(SYNC_ROOT_DIRECTORY, directoryName), {
    recursive: true,
    force: true,
  });
}

export const test = base.extend<{directoryName: string; secondPage: Page}>({
  directoryName: async ({browserName}, runTest) => {
    const directoryName = `${browserName}-${randomUUID()}`;
    await runTest(directoryName);
    removeSyncDirectory(directoryName);
  },
  /** Another browser profile, and so another device. */
  secondPage: async ({browser}, runTest) => {
    const context = await browser.newContext();
    const violations = collectViolations(context);
    await runTest(await context.newPage());
    await context.close();
    expect(violations).toEqual([]);
  },
});

/** Sets the directory that the folder picker answers with. */
export async function selectSyncDirectory(page: Page, directoryName: string) {
  await pressButtons(page, 'Dev panel');
  await page.getByRole('textbox', {name: 'Sync folder'}).fill(directoryName);
  await pressButtons(page, 'Dev panel');
}

/** From Browse to Settings, with sync set up. */
export async function setUpSync(page: Page, directoryName: string) {
  await selectSyncDirectory(page, directoryName);
  await pressButtons(page, 'Settings', 'Set up sync', 'Choose folder');
  await getButton(page, 'Sync now').waitFor();
  await pressButtons(page, 'Back');
}

/** The card at the top of Settings. */
export function getSyncStatus(page: Page) {
  return getButton(page, /^(Not set up|Syncing|Waiting for Wi-Fi|Up to date)/);
}

/** From Browse and back to it. */
export async function syncNow(page: Page) {
  await pressButtons(page, 'Settings', /^Up to date/, 'Sync now', 'Back');
  await expect(getSyncStatus(page)).toContainText('Up to date');
  await pressButtons(page, 'Back');
}
