/** One drag across the grid, from the finger's first cell to its current one. */

import {toggleRange, type Selection} from '@/services/browse/selection';
import type {GridLayout} from '@/services/browse/gridRows';

import {findCellAt, type GridListHandle, type Point} from './gridGeometry';

const AUTOSCROLL_MARGIN = 60;
const AUTOSCROLL_INTERVAL_MS = 32;
const AUTOSCROLL_RATE = 0.5;

export type DragOrigin = {point: Point; selection: Selection};
export type DragSelection = ReturnType<typeof startDragSelection>;

/** Scrolls faster the deeper `y` is into the top or bottom margin. */
function autoscrollList(list: GridListHandle, y: number) {
  const bottomLimit = list.getWindowSize().height - AUTOSCROLL_MARGIN;
  const overshoot =
    Math.min(0, y - AUTOSCROLL_MARGIN) + Math.max(0, y - bottomLimit);
  if (overshoot === 0) return;
  const offset =
    list.getAbsoluteLastScrollOffset() + overshoot * AUTOSCROLL_RATE;
  list.scrollToOffset({offset: Math.max(0, offset), animated: false});
}

export function startDragSelection(
  list: GridListHandle,
  layout: GridLayout,
  origin: DragOrigin,
  onChange: (selection: Selection) => void,
) {
  const startCell = findCellAt(list, layout, origin.point);
  let point = origin.point;
  let resultIds: string[] | null = null;
  let endIndex: number | null = null;

  function updateSelection() {
    const endCell = findCellAt(list, layout, point);
    if (!resultIds || !startCell || !endCell) return;
    if (endCell.itemIndex === endIndex) return;
    endIndex = endCell.itemIndex;
    onChange(
      toggleRange(origin.selection, resultIds, startCell.itemIndex, endIndex),
    );
  }

  const timer = setInterval(() => {
    autoscrollList(list, point.y);
    updateSelection();
  }, AUTOSCROLL_INTERVAL_MS);

  return {
    setResultIds(itemIds: string[]) {
      resultIds = itemIds;
      updateSelection();
    },
    moveTo(nextPoint: Point) {
      point = nextPoint;
      updateSelection();
    },
    stop: () => clearInterval(timer),
  };
}
