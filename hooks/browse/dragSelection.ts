/** Selects the range from a finger's first cell to its current one. */

import {toggleRange, type Selection} from '@/services/browse/selection';
import type {GridLayout} from '@/services/browse/gridRows';

import {findCellAt, type GridListHandle, type Point} from './gridGeometry';

const AUTOSCROLL_MARGIN = 60;
const AUTOSCROLL_INTERVAL_MS = 32;
const AUTOSCROLL_RATE = 0.5;

/** The state of the grid at touch down. */
type DragOrigin = {
  list: GridListHandle;
  layout: GridLayout;
  selection: Selection;
  onChange: (selection: Selection) => void;
};

type Drag = DragOrigin & {
  point: Point;
  startIndex: number;
  endIndex?: number;
  resultIds?: string[];
};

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

function updateSelection(drag: Drag) {
  const {list, layout, point, selection, resultIds, startIndex} = drag;
  const endIndex = findCellAt(list, layout, point)?.itemIndex;
  if (!resultIds || endIndex === undefined || endIndex === drag.endIndex)
    return;
  drag.endIndex = endIndex;
  drag.onChange(toggleRange(selection, resultIds, startIndex, endIndex));
}

export function createDragSelector() {
  let currentDrag: Drag | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let isActive = false;

  return {
    isDragging: () => isActive,

    /** At touch down, so that a long press before the drag does not invert it. */
    prepareDrag(origin: DragOrigin, point: Point) {
      const cell = findCellAt(origin.list, origin.layout, point);
      currentDrag = cell && {...origin, point, startIndex: cell.itemIndex};
    },

    async startDrag(listResultIds: () => Promise<string[]>) {
      const drag = currentDrag;
      if (!drag) return;
      isActive = true;
      timer = setInterval(() => {
        autoscrollList(drag.list, drag.point.y);
        updateSelection(drag);
      }, AUTOSCROLL_INTERVAL_MS);
      drag.resultIds = await listResultIds();
      updateSelection(drag);
    },

    moveDrag(point: Point) {
      if (!currentDrag) return;
      currentDrag.point = point;
      updateSelection(currentDrag);
    },

    stopDrag() {
      clearInterval(timer);
      currentDrag = null;
      // A mouse drag ends with a click on its first cell, within this task.
      setTimeout(() => {
        isActive = false;
      });
    },
  };
}
