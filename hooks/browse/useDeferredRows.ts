import {useDeferredValue, useMemo, useState} from 'react';

import type {GridLayout, GridRow} from '@/services/browse/gridRows';

import {listVisibleRows, type GridListHandle} from './gridGeometry';
import {useSettledValue} from './useSettledValue';

const DEFER_MS = 600;

/**
 * After the query or the column count changes, only the rows in view get
 * cells. The rest follow after a pause, or as soon as the grid is dragged.
 */
export function useDeferredRows(
  list: GridListHandle | null,
  {rows, columnCount}: GridLayout,
  queryHash: string,
) {
  const content = useMemo(
    () => ({columnCount, queryHash}),
    [columnCount, queryHash],
  );
  // A deferred render, so that a tap or keystroke can interrupt it.
  const settledContent = useDeferredValue(useSettledValue(content, DEFER_MS));
  const [draggedContent, setDraggedContent] = useState<typeof content>();
  const isDeferring = content !== settledContent && content !== draggedContent;
  const [filled, setFilled] = useState({
    columnCount,
    kindIndexes: [] as number[],
  });

  const isRowDeferred = (row: GridRow) =>
    isDeferring &&
    (filled.columnCount !== columnCount ||
      !filled.kindIndexes.includes(row.kindIndex));

  function fillVisibleRows() {
    if (!list || !isDeferring) return;
    const visibleRows = listVisibleRows(list, rows).filter(
      row => row.kind === 'cells',
    );
    if (!visibleRows.some(isRowDeferred)) return;
    setFilled({
      columnCount,
      kindIndexes: visibleRows.map(row => row.kindIndex),
    });
  }

  return {
    isRowDeferred,
    fillVisibleRows,
    fillAllRows: () => setDraggedContent(content),
  };
}
