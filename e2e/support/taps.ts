import {setTimeout} from 'node:timers/promises';

import type {Locator} from '@playwright/test';

const TAP_INTERVAL_MS = 150;

async function getCenter(control: Locator) {
  // Waits until the control is still and receives touches.
  await control.hover();
  const {x, y, width, height} = await control.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Taps where `controls` are now, on a schedule that does not wait for the app. */
export async function tapQuickly(controls: Locator[]) {
  const centers = [];
  for (const control of controls) centers.push(await getCenter(control));
  const {touchscreen} = controls[0].page();
  await Promise.all(
    centers.map(async ({x, y}, index) => {
      await setTimeout(index * TAP_INTERVAL_MS);
      await touchscreen.tap(x, y);
    }),
  );
}

export const doubleTap = (control: Locator) => tapQuickly([control, control]);
