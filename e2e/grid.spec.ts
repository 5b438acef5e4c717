import {getButton, getCells, openApp, pressButtons} from './support/app';
import {
  dragFingers,
  getCentre,
  holdScrubber,
  pinchAt,
} from './support/gridGestures';
import {expect, test} from './support/test';

const GRID_CENTRE = {x: 195, y: 460};

const getSelectedCells = page =>
  page.getByRole('button', {name: /^Photo,/, pressed: true});

async function getColumnCount(page) {
  const {width} = await getCells(page).first().boundingBox();
  return Math.round(page.viewportSize().width / width);
}

function getCellNameAt(page, point) {
  return page.evaluate(
    ({x, y}) =>
      document.elementFromPoint(x, y).closest('[role=button]')?.ariaLabel,
    point,
  );
}

test.describe('select mode', () => {
  test.beforeEach(async ({page}) => {
    await openApp(page, '/?sample=9');
    await pressButtons(page, 'Select');
  });

  test('a sideways drag selects the range that it crosses', async ({page}) => {
    const start = await getCentre(getCells(page).nth(0));
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + 130, start.y, {steps: 4});
    await page.mouse.move(start.x + 130, start.y + 130, {steps: 4});
    await page.mouse.up();

    await expect(getSelectedCells(page)).toHaveCount(5);
  });

  test('a vertical drag selects nothing', async ({page}) => {
    await dragFingers(page, [GRID_CENTRE, {x: 200, y: 260}]);
    await expect(page.getByText('0 selected')).toBeVisible();
  });

  test('a month, a tap and all results add up', async ({page}) => {
    await pressButtons(page, 'Select May 2026');
    await expect(getSelectedCells(page)).toHaveCount(8);
    await getCells(page).first().click();
    await expect(page.getByText('7 selected')).toBeVisible();
    await pressButtons(page, 'Select all');
    await expect(page.getByText('9 selected')).toBeVisible();
  });
});

// One test, because each page load draws the sample's pictures again.
test('a long grid keeps its position', async ({page}) => {
  await openApp(page, '/?sample=900');
  const getMonthHeading = name => page.getByRole('heading', {name}).last();

  await test.step('the scrubber stops at the month that it names', async () => {
    await getCells(page).first().waitFor();
    await holdScrubber(page, 200);
    const monthLabel = page.getByTestId('year-scrubber').getByText(/\d{4}/);
    const month = await monthLabel.innerText();
    await page.mouse.up();
    await expect(getMonthHeading(month)).toBeInViewport();
  });

  await test.step('the scrubber reaches the oldest month', async () => {
    await getCells(page).first().waitFor();
    await holdScrubber(page, 580);
    await page.mouse.up();
    await expect(getMonthHeading('March 2022')).toBeInViewport();
  });

  await test.step('Jump to year opens its newest month', async () => {
    await pressButtons(page, 'Jump to year', '2023');
    await expect(getMonthHeading('December 2023')).toBeInViewport();
  });

  await expect.poll(() => getCellNameAt(page, GRID_CENTRE)).toMatch(/^Photo/);
  const cellName = await getCellNameAt(page, GRID_CENTRE);

  await test.step('Back returns to the same cell', async () => {
    await page.mouse.click(GRID_CENTRE.x, GRID_CENTRE.y);
    await pressButtons(page, 'Back');
    await expect.poll(() => getCellNameAt(page, GRID_CENTRE)).toBe(cellName);
  });

  await test.step('a pinch keeps that cell at its height', async () => {
    const getCellTop = async () =>
      (await getButton(page, cellName).boundingBox()).y;
    const initialTop = await getCellTop();
    await pinchAt(page, GRID_CENTRE, 300, 60);
    await expect.poll(() => getColumnCount(page)).toBe(4);
    await expect.poll(getCellTop).toBeCloseTo(initialTop, -1);
  });

  await test.step('Time reopens at that cell after another tab', async () => {
    await page.getByRole('tab', {name: 'Reference'}).click();
    await getButton(page, 'Authors').waitFor();
    await page.getByRole('tab', {name: 'Time'}).click();
    await expect(getButton(page, cellName)).toBeInViewport();
  });

  await test.step('a search starts at the top, and can jump at once', async () => {
    await page.getByRole('textbox', {name: 'Search'}).fill('-zzz');
    await expect(getMonthHeading('May 2026')).toBeInViewport();
    await pressButtons(page, 'Jump to year', '2022');
    await expect(getMonthHeading('December 2022')).toBeInViewport();
  });

  await test.step('the column count survives a reload', async () => {
    await page.reload();
    await expect.poll(() => getColumnCount(page)).toBe(4);
  });
});
