import type {Locator, Page} from '@playwright/test';

import {getCells, openApp} from './app';
import {dragElement} from './drag';

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', {name, exact: true});
}

export function getGroup(page: Page, name: string) {
  return page.getByRole('group', {name, exact: true});
}

export function getPicture(page: Page) {
  return page.getByRole('img', {name: /^Photo,/});
}

export async function openFirstSampleItem(page: Page, itemCount = 1) {
  await openApp(page, `/?sample=${itemCount}`);
  await getCells(page).first().click();
}

export async function swipeToNextItem(page: Page) {
  await dragElement(getPicture(page), {x: -170, y: 0});
}
