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
    const anchor = anchorRef.current;
    if (!anchor) return list?.scrollToTop({animated: false});
    const index = findRowIndex(layout.rows, anchor.itemIndex);
    void list?.scrollToIndex({index, viewOffset: -anchor.y, animated: false});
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
