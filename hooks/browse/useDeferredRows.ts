import {useDeferredValue, useState} from 'react';

import type {GridLayout, GridRow} from '@/services/browse/gridRows';

import {listVisibleRows, type GridListHandle} from './gridGeometry';
import {useSettledValue} from './useSettledValue';

const DEFER_MS = 600;

/** A new object for each change of either value. */
export type GridContent = {columnCount: number; queryHash: string};

/**
 * After the query or the column count changes, only the rows in view get
 * cells. The rest follow after a pause, or as soon as the grid is scrolled.
 */
export function useDeferredRows(
  list: GridListHandle | null,
  {rows, columnCount}: GridLayout,
  content: GridContent,
) {
  // A deferred render, so that a tap or keystroke can interrupt it.
  const settledContent = useDeferredValue(useSettledValue(content, DEFER_MS));
  const [scrolledContent, setScrolledContent] = useState<typeof content>();
  const isDeferring = content !== settledContent && content !== scrolledContent;
  const [filled, setFilled] = useState({
    columnCount,
    kindIndexes: [] as number[],
  });

  const isRowDeferred = (row: GridRow) =>
    isDeferring &&
    (filled.columnCount !== columnCount ||
      !filled.kindIndexes.includes(row.kindIndex));

  /** Returns whether any of them was deferred. */
  function fillVisibleRows(): boolean {
    if (!list || !isDeferring) return false;
    const visibleRows = listVisibleRows(list, rows).filter(
      row => row.kind === 'cells',
    );
    if (!visibleRows.some(isRowDeferred)) return false;
    setFilled({
      columnCount,
      kindIndexes: visibleRows.map(row => row.kindIndex),
    });
    return true;
  }

  const fillAllRows = () => setScrolledContent(content);

  function fillScrolledRows() {
    // The first scroll after a pinch only returns to its anchor.
    const isAnchorScroll = filled.columnCount !== columnCount;
    if (fillVisibleRows() && !isAnchorScroll) fillAllRows();
  }

  return {isRowDeferred, fillVisibleRows, fillScrolledRows, fillAllRows};
}
