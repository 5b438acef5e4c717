import type {Locator, Page} from '@playwright/test';

type Point = {x: number; y: number};

const STEP_COUNT = 8;

export async function getCentre(locator: Locator): Promise<Point> {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Moves one finger along each `[from, to]` path, all at once. */
export async function dragFingers(page: Page, ...paths: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEP_COUNT,
        y: from.y + ((to.y - from.y) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Pinches about `{x, y}`, from one distance between the fingers to another. */
export function pinchAt(
  page: Page,
  {x, y}: Point,
  fromDistance: number,
  toDistance: number,
) {
  const createPath = (direction: number): [Point, Point] => [
    {x: x + (direction * fromDistance) / 2, y},
    {x: x + (direction * toDistance) / 2, y},
  ];
  return dragFingers(page, createPath(-1), createPath(1));
}

/** Scrolls to reveal the scrubber, then drags it down and keeps it pressed. */
export async function holdScrubber(page: Page, distance: number) {
  const thumb = page.getByTestId('year-scrubber');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 200);
  await thumb.hover();
  await page.mouse.down();
  const {x, y} = await getCentre(thumb);
  await page.mouse.move(x, y + distance, {steps: STEP_COUNT});
}
