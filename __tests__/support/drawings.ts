/** Generated plans and pages, as SVG shapes on a 600 × 800 sheet. */

import range from 'lodash/range';
import times from 'lodash/times';

import type {Random} from '@/dev/sample/random';

export const SHEET_SIZE = [600, 800] as const;

/** Dims the sheet towards one corner, as in a photo of a book. */
export const UNEVEN_LIGHT =
  '<linearGradient id="light" y2="1"><stop stop-color="#543" stop-opacity="0.15"/><stop offset="1" stop-color="#543" stop-opacity="0.5"/></linearGradient>' +
  '<rect width="600" height="800" fill="url(#light)"/>';

export function drawPlan(random: Random) {
  return times(
    random.nextInteger(6, 20),
    () =>
      `<rect x="${random.nextInteger(60, 300)}" y="${random.nextInteger(80, 450)}" width="${random.nextInteger(40, 240)}" height="${random.nextInteger(40, 270)}" fill="none" stroke="#222" stroke-width="${random.pickOne([1, 1, 2, 6])}"/>`,
  ).join('');
}

/** Dashes stand for letters, so that no font is needed. */
export function drawPage(random: Random) {
  const leading = random.nextInteger(14, 26);
  return range(80, 720, leading)
    .map(y => {
      const dashes = times(24, () => `1.2 ${random.pickOne([1, 2, 2, 3, 7])}`);
      return `<path d="M60 ${y}h${random.pickOne([480, 480, 480, 250])}" stroke="#222" stroke-width="${leading * 0.4}" stroke-dasharray="${dashes.join(' ')}"/>`;
    })
    .join('');
}
