/**
 * Visits every screen and checks it with axe. With SCREENSHOTS_DIR set, it
 * covers every size in both themes and saves a picture of each screen there.
 */

import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {
  getButton,
  getCells,
  openApp,
  pressButtons,
  TABLET_VIEWPORT,
} from './support/app';
import {getField} from './support/itemDetail';
import {waitUntilStable} from './support/rendering';
import {SCREEN_TOURS} from './support/screenTours';
import {expect, test} from './support/test';

const {SCREENSHOTS_DIR} = process.env;

const SMALL_VIEWPORT = {width: 320, height: 568};
const VIEWPORTS = [
  SMALL_VIEWPORT,
  {width: 390, height: 844},
  {width: 844, height: 390},
  {width: 820, height: 1180},
  TABLET_VIEWPORT,
];

const VARIANTS = SCREENSHOTS_DIR
  ? VIEWPORTS.flatMap(viewport =>
      ['light', 'dark'].map(colorScheme => ({viewport, colorScheme})),
    )
  : [{viewport: SMALL_VIEWPORT, colorScheme: 'dark'}];

const LONG_TEXT =
  'Donaudampfschifffahrtsgesellschaft headquarters and its later extensions';

async function enterLongText(page: Page) {
  await getCells(page).first().click();
  for (const name of ['Title', 'Author', 'Place']) {
    await getField(page, name).fill(LONG_TEXT);
  }
  await pressButtons(page, 'Back');
  await expect(getCells(page).first()).toHaveAccessibleName(/(Donau.*){3}/);
}

async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

for (const variant of VARIANTS) {
  const variantName = `${variant.viewport.width}-${variant.colorScheme}`;

  async function checkScreen(page: Page, screenName: string) {
    await waitUntilStable(page);
    expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
    if (SCREENSHOTS_DIR) {
      await page.screenshot({
        path: `${SCREENSHOTS_DIR}/${variantName}/${screenName}.png`,
      });
    }
  }

  test.describe(variantName, () => {
    test.use(variant);

    test('axe finds nothing serious on any screen', async ({page}) => {
      test.slow();
      await openApp(page);
      await checkScreen(page, 'first-launch');
      await openApp(page, `/?sample=20&pictures=${SCREENSHOTS_DIR ? 20 : 2}`);
      await enterLongText(page);

      for (const [path, steps] of Object.entries(SCREEN_TOURS)) {
        await openApp(page, path);
        for (const [screenName, ...buttonNames] of steps) {
          for (const name of buttonNames) {
            await getButton(page, name).first().click();
          }
          await checkScreen(page, screenName);
        }
      }
    });
  });
}
