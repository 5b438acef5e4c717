import {hashKey} from '@tanstack/react-query';
import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import type {GridResults} from '@/services/browse/gridItems';
import {buildGridLayout, type GridRow} from '@/services/browse/gridRows';
import type {Selection} from '@/services/browse/selection';

import {isScrolled, type GridListHandle} from './gridGeometry';
import {useDeferredRows} from './useDeferredRows';
import {useDragSelect} from './useDragSelect';
import {useGridColumns} from './useGridColumns';
import {TOP_ROW_COUNT, useListedRows} from './useListedRows';
import {usePinchColumns} from './usePinchColumns';
import {useSavedPosition} from './useSavedPosition';
import {useScrollAnchor} from './useScrollAnchor';
import type {ScrubberHandle} from './useScrubber';

// The first cell that is clear of the sticky month header.
const DEFAULT_ANCHOR_POINT = {x: 0, y: 100};

export type GridListOptions = {
  results: GridResults;
  restoresPosition?: boolean;
  selectedIds?: Selection;
  onChangeSelection?: (selection: Selection) => void;
  onPressItem: (itemId: string) => void;
};

/** The rows, gestures and scroll position of a grid. */
export function useGridList({
  results,
  restoresPosition = false,
  selectedIds,
  onChangeSelection,
  onPressItem,
}: GridListOptions) {
  const {query} = results;
  const [list, setList] = useState<GridListHandle | null>(null);
  const scrubberRef = useRef<ScrubberHandle>(null);
  const {columnCount} = useGridColumns();
  const layout = useMemo(
    () => buildGridLayout(results, columnCount),
    [results, columnCount],
  );
  // True until the renders that scroll back to the anchor are over.
  const isResizing = useDeferredValue(columnCount) !== columnCount;
  const queryHash = hashKey([query]);
  const {initialRowIndex, savePosition} = useSavedPosition(
    layout.rows,
    queryHash,
    restoresPosition,
  );
  const content = useMemo(
    () => ({columnCount, queryHash}),
    [columnCount, queryHash],
  );
  const {isRowDeferred, fillVisibleRows, fillScrolledRows, fillAllRows} =
    useDeferredRows(list, layout, content);
  const {rows, headerIndexes, hasAllRows, addRemainingRows} = useListedRows(
    layout,
    content,
    initialRowIndex === undefined,
  );
  const anchorAt = useScrollAnchor(list, layout, queryHash, hasAllRows);
  const pinch = usePinchColumns(anchorAt);
  const {gesture: dragGesture, isDragging} = useDragSelect({
    list,
    layout,
    query,
    selectedIds,
    onChangeSelection,
  });

  // FlashList holds the first visible key still, which must not apply across
  // queries or column counts. The top rows are keyed by index, so a new month
  // shows at once and they keep their views while a search is typed.
  const getRowKey = useCallback(
    ({kind, kindIndex, section, sectionOffset}: GridRow, rowIndex: number) =>
      rowIndex < TOP_ROW_COUNT
        ? `${kind} ${kindIndex}`
        : `${section} ${sectionOffset} ${kind} ${columnCount} ${queryHash}`,
    [columnCount, queryHash],
  );

  const pressItem = useCallback(
    (itemId: string) => {
      if (!isDragging()) onPressItem(itemId);
    },
    [isDragging, onPressItem],
  );

  const isLastTopRowVisible = () =>
    list?.computeVisibleIndices().endIndex === TOP_ROW_COUNT - 1;

  function handleLayoutCommit() {
    // After a pinch, the anchor can be in any row.
    if (!hasAllRows && (isResizing || isLastTopRowVisible()))
      addRemainingRows();
    else if (!isResizing) fillVisibleRows();
  }

  function handleScroll() {
    if (!hasAllRows && list && isScrolled(list)) addRemainingRows();
    fillScrolledRows();
    anchorAt(DEFAULT_ANCHOR_POINT);
    if (list) savePosition(list.getFirstVisibleIndex());
    scrubberRef.current?.reportScroll();
  }

  return {
    list,
    setList,
    scrubberRef,
    layout,
    initialRowIndex,
    rows,
    headerIndexes,
    /** Such a row loads and mounts no cells. Captions need measuring. */
    isRowBlank: (row: GridRow) => !row.shape && isRowDeferred(row),
    addRemainingRows,
    fillAllRows,
    handleLayoutCommit,
    getRowKey,
    pressItem,
    handleScroll,
    gesture: Gesture.Race(pinch.gesture, dragGesture),
    // Android's scroll view would otherwise take over and cancel the pinch.
    isScrollEnabled: !pinch.isPinching,
  };
}
