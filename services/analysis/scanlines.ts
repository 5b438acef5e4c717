import type {RgbaImage} from '@/services/capabilities/media';

import {listSamplePositions} from './sampling';

const SCANLINES_PER_EDGE = 14;
/** Left out at each side, where a scan or a photo shows the table. */
const BORDER_SHARE = 0.06;

/** The outermost two are where a page has its margins. */
function listPositions(length: number): number[] {
  return [0, ...listSamplePositions(length, SCANLINES_PER_EDGE), length - 1];
}

/** The green channel, as lightness, along rows and columns inside the border. */
export function readScanlines({data, width, height}: RgbaImage) {
  const left = Math.floor(width * BORDER_SHARE);
  const top = Math.floor(height * BORDER_SHARE);
  const innerWidth = width - 2 * left;
  const innerHeight = height - 2 * top;

  function readScanline(x: number, y: number, length: number, stride: number) {
    const levels = new Uint8Array(length);
    const start = (y * width + x) * 4 + 1;
    for (let index = 0; index < length; index++) {
      levels[index] = data[start + index * stride] ?? 0;
    }
    return levels;
  }

  return {
    rows: listPositions(innerHeight).map(y =>
      readScanline(left, top + y, innerWidth, 4),
    ),
    columns: listPositions(innerWidth).map(x =>
      readScanline(left + x, top, innerHeight, width * 4),
    ),
  };
}
