import {useMemo, useState} from 'react';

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
  isResizing: boolean,
) {
  const content = useMemo(
    () => ({columnCount, queryHash}),
    [columnCount, queryHash],
  );
  const settledContent = useSettledValue(content, DEFER_MS);
  const [draggedContent, setDraggedContent] = useState<typeof content>();
  const isDeferring = content !== settledContent && content !== draggedContent;
  const [firstKindIndex, setFirstKindIndex] = useState(0);
  const [lastKindIndex, setLastKindIndex] = useState(-1);

  const isRowDeferred = ({kindIndex}: GridRow) =>
    isDeferring && (kindIndex < firstKindIndex || kindIndex > lastKindIndex);

  function fillVisibleRows() {
    if (!list || !isDeferring || isResizing) return;
    const visibleRows = listVisibleRows(list, rows).filter(
      row => row.kind === 'cells',
    );
    if (!visibleRows.some(isRowDeferred)) return;
    const kindIndexes = visibleRows.map(row => row.kindIndex);
    setFirstKindIndex(Math.min(...kindIndexes));
    setLastKindIndex(Math.max(...kindIndexes));
  }

  return {
    isRowDeferred,
    fillVisibleRows,
    fillAllRows: () => setDraggedContent(content),
  };
}
