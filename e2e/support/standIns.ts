import type {Page} from '@playwright/test';

import type {Contract} from '@/__tests__/contracts/contract';
import type {Device} from '@/services/capabilities/device';

import {openApp} from './app';
import {test} from './test';

const FUNCTION_MARKER = '[function]';

function callStandIn(page: Page, path: string[], args: unknown[]) {
  return page.evaluate(
    ([keys, values]) =>
      keys.reduce((owner, key) => owner[key], window.spolia.device)(...values),
    [path, args],
  );
}

function bindFunctions(page: Page, shape, path: string[] = []) {
  if (shape === FUNCTION_MARKER)
    return (...args) => callStandIn(page, path, args);
  if (typeof shape !== 'object' || shape === null) return shape;
  return Object.fromEntries(
    Object.entries(shape).map(([key, value]) => [
      key,
      bindFunctions(page, value, [...path, key]),
    ]),
  );
}

/** The page's `Device`. Every call is async, and takes and gives only data. */
export async function getBrowserDevice(page: Page): Promise<Device> {
  const shape = await page.evaluate(
    marker =>
      JSON.stringify(window.spolia.device, (_key, value) =>
        typeof value === 'function' ? marker : value,
      ),
    FUNCTION_MARKER,
  );
  return bindFunctions(page, JSON.parse(shape));
}

/** Runs a whole contract on the stand-ins, in one page load. */
export function testStandInContract<Subject>(
  name: string,
  contract: Contract<Subject>,
  createSubject = (device: Device, _page: Page) => device as Subject,
) {
  test(`the ${name} stand-in meets its contract`, async ({page}) => {
    await openApp(page);
    const subject = createSubject(await getBrowserDevice(page), page);
    for (const [stepName, runTest] of Object.entries(contract)) {
      await test.step(stepName, () => runTest(subject));
    }
  });
}
