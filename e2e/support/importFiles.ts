import type {FileChooser, Page} from '@playwright/test';

import {pressButtons} from './app';

/** Paths, or `{name, mimeType, buffer}` objects. */
type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Presses the named buttons and answers the chooser that the last one opens. */
export async function chooseFiles(
  page: Page,
  buttonNames: string[],
  files: ChosenFiles,
) {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, ...buttonNames);
  await (await chooser).setFiles(files);
}

export function getImportSummary(page: Page) {
  return page.getByRole('dialog', {name: 'Import finished'});
}

/** From Browse: Import, Files, and Done on the summary. */
export async function importFiles(page: Page, files: ChosenFiles) {
  await chooseFiles(page, ['Import', 'Files'], files);
  await getImportSummary(page).waitFor({timeout: 0});
  await pressButtons(getImportSummary(page), 'Done');
}

export function shareFilesIn(page: Page, files: ChosenFiles) {
  return chooseFiles(page, ['Dev panel', 'Share files in'], files);
}

export function toChosenFile(name: string, buffer: Buffer) {
  return {name, buffer, mimeType: 'application/octet-stream'};
}
