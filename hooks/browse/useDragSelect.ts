import {useCallback, useEffect, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {ItemQuery} from '@/services/archive/itemQuery';
import {listItemIds} from '@/services/archive/timeline';
import type {GridLayout} from '@/services/browse/gridRows';
import type {Selection} from '@/services/browse/selection';

import {
  startDragSelection,
  type DragOrigin,
  type DragSelection,
} from './dragSelection';
import type {GridListHandle, Point} from './gridGeometry';

const ACTIVATION_RANGE: [number, number] = [-10, 10];

type Options = {
  list: GridListHandle | null;
  layout: GridLayout;
  query: ItemQuery;
  selectedIds?: Selection;
  onChangeSelection?: (selection: Selection) => void;
};

/** A drag that starts sideways selects; one that starts up or down scrolls. */
export function useDragSelect(options: Options) {
  const {list, layout, query, selectedIds, onChangeSelection} = options;
  const {archive} = useServices();
  const originRef = useRef<DragOrigin | null>(null);
  const dragRef = useRef<DragSelection | null>(null);

  useEffect(() => () => dragRef.current?.stop(), []);

  // At touch down, so that a long press before the drag does not invert it.
  function recordOrigin({x, y}: Point) {
    originRef.current = {point: {x, y}, selection: selectedIds ?? new Set()};
  }

  function startDrag() {
    const origin = originRef.current;
    if (!list || !origin || !onChangeSelection) return;
    const drag = startDragSelection(list, layout, origin, onChangeSelection);
    dragRef.current = drag;
    runAction('Those references could not be selected', async () =>
      drag.setResultIds(await listItemIds(archive, query)),
    );
  }

  const moveDrag = ({x, y}: Point) => dragRef.current?.moveTo({x, y});

  function stopDrag() {
    dragRef.current?.stop();
    // A mouse drag ends with a click on its first cell, within this task.
    setTimeout(() => {
      dragRef.current = null;
    });
  }

  const isDragging = useCallback(() => dragRef.current !== null, []);

  const gesture = Gesture.Pan()
    .enabled(selectedIds !== undefined && onChangeSelection !== undefined)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onBegin(recordOrigin)
    .onStart(startDrag)
    .onUpdate(moveDrag)
    .onFinalize(stopDrag);

  return {gesture, isDragging};
}
