import {expect, type Page} from '@playwright/test';

const STABLE_FRAME_COUNT = 3;

async function checkPageIsStable(frameCount: number) {
  const initialHtml = document.body.innerHTML;
  for (let frame = 0; frame < frameCount; frame += 1) {
    // Queries run in order, so this one ends after all that are pending.
    await window.spolia.archive.db.values('SELECT 1');
    await new Promise(requestAnimationFrame);
  }
  const isAnimating = document
    .getAnimations()
    .some(animation => animation.playState === 'running');
  // A sheet stays below the window for some frames while it is measured.
  const isSheetPending = [...document.querySelectorAll('[role=dialog]')].some(
    dialog =>
      dialog.querySelector('button')?.getBoundingClientRect().top >=
      innerHeight,
  );
  return (
    !isAnimating && !isSheetPending && document.body.innerHTML === initialHtml
  );
}

/** Waits until no query, layout or animation is changing the page. */
export function waitUntilStable(page: Page) {
  return expect
    .poll(() => page.evaluate(checkPageIsStable, STABLE_FRAME_COUNT), {
      intervals: [0],
    })
    .toBe(true);
}
