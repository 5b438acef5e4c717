import {useEffectEvent, useLayoutEffect, useRef} from 'react';

import {findRowIndex, type GridLayout} from '@/services/browse/gridRows';

import {
  findCellAt,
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
) {
  const anchorRef = useRef<CellPosition | null>(null);

  const scrollToAnchor = useEffectEvent(() => {
    if (!list || list.getAbsoluteLastScrollOffset() <= 0) return;
    const anchor = anchorRef.current;
    // Unlike `scrollToTop`, this pauses FlashList's own offset correction.
    void list.scrollToIndex({
      index: anchor ? findRowIndex(layout.rows, anchor.itemIndex) : 0,
      viewOffset: anchor ? -anchor.y : 0,
      animated: false,
    });
  });

  useLayoutEffect(() => {
    anchorRef.current = null;
  }, [queryHash]);

  useLayoutEffect(() => scrollToAnchor(), [queryHash, layout.columnCount]);

  return function anchorAt(point: Point) {
    const isScrolled = list !== null && list.getAbsoluteLastScrollOffset() > 0;
    anchorRef.current = isScrolled ? findCellAt(list, layout, point) : null;
  };
}
