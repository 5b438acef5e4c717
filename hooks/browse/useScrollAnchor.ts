import {useLayoutEffect, useRef} from 'react';

import {findRowIndex, type GridLayout} from '@/services/browse/gridRows';

import {
  findCellAt,
  isScrolled,
  type CellPosition,
  type GridListHandle,
  type Point,
} from './gridGeometry';

/**
 * Scrolls to the top for a new query, and keeps the anchor cell at its height
 * when the column count changes. Returns a function that sets the anchor.
 */
export function useScrollAnchor(
  list: GridListHandle | null,
  layout: GridLayout,
  queryHash: string,
  hasAllRows: boolean,
) {
  const anchorRef = useRef<CellPosition | null>(null);
  const previousRef = useRef({queryHash, columnCount: layout.columnCount});

  useLayoutEffect(() => {
    const {rows, columnCount} = layout;
    const previous = previousRef.current;
    if (!hasAllRows && queryHash === previous.queryHash) return;
    previousRef.current = {queryHash, columnCount};
    if (queryHash !== previous.queryHash) anchorRef.current = null;
    else if (columnCount === previous.columnCount) return;
    if (!list || !isScrolled(list)) return;

    const anchor = anchorRef.current;
    // Unlike `scrollToTop`, this pauses FlashList's own offset correction.
    void list.scrollToIndex({
      index: anchor ? findRowIndex(rows, anchor.itemIndex) : 0,
      viewOffset: anchor ? -anchor.y : 0,
      animated: false,
    });
  }, [list, layout, queryHash, hasAllRows]);

  return function anchorAt(point: Point) {
    anchorRef.current =
      list && isScrolled(list) ? findCellAt(list, layout, point) : null;
  };
}
