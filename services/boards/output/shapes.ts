import {BOARD_COLORS} from '@/constants/boardFormats';
import {
  MARK_ARCH_PATH,
  MARK_KEYSTONE_PATH,
  MARK_VIEW_BOX,
} from '@/constants/mark';

import type {BoardPage} from '../layout/page';

/** The attributes of an SVG path, in the page's unit. */
type Shape = {d: string; fill: string; transform: string};

const MARK_SIZE = Number(MARK_VIEW_BOX.split(' ').at(-1));

/**
 * A page's rules and marks, for both painters. Rules are paths because a view
 * or a CSS box is rounded to whole pixels, which drops or thickens a hairline.
 */
export function listShapes({rules, marks}: BoardPage): Shape[] {
  return [
    ...rules.map(({frame: {x, y, width, height}, color}) => ({
      d: `M0 0H${width}V${height}H0Z`,
      fill: color,
      transform: `translate(${x} ${y})`,
    })),
    ...marks.map(({x, y, width}) => ({
      d: MARK_ARCH_PATH + MARK_KEYSTONE_PATH,
      fill: BOARD_COLORS.soft,
      transform: `translate(${x} ${y}) scale(${width / MARK_SIZE})`,
    })),
  ];
}
