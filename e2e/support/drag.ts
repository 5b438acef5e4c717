import {expect, type Locator} from '@playwright/test';

import {getCentre} from './gridGestures';
import {waitUntilStable} from './rendering';

type Offset = {x: number; y: number};

/** Presses `target` and moves by `offset`. Returns the point that was pressed. */
export async function startDrag(target: Locator, offset: Offset) {
  const page = target.page();
  await target.hover();
  await waitUntilStable(page);
  const start = await getCentre(target);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, {steps: 10});
  return start;
}

/** Releases once `target` has followed the pointer for half of `offset`. */
export async function dragElement(target: Locator, offset: Offset) {
  const start = await startDrag(target, offset);
  await expect
    .poll(async () => {
      const {x, y} = await getCentre(target);
      return Math.hypot(x - start.x, y - start.y);
    })
    .toBeGreaterThan(Math.hypot(offset.x, offset.y) / 2);
  await target.page().mouse.up();
}
