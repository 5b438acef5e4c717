import {useEffect, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {ItemQuery} from '@/services/archive/itemQuery';
import {listItemIds} from '@/services/archive/timeline';
import type {GridLayout} from '@/services/browse/gridRows';
import type {Selection} from '@/services/browse/selection';

import {startDragSelection, type DragSelection} from './dragSelection';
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
  const startPointRef = useRef<Point>({x: 0, y: 0});
  const dragRef = useRef<DragSelection | null>(null);

  useEffect(() => () => dragRef.current?.stop(), []);

  function recordStartPoint({x, y}: Point) {
    startPointRef.current = {x, y};
  }

  function startDrag() {
    if (!list || !selectedIds || !onChangeSelection) return;
    const drag = startDragSelection({
      list,
      layout,
      startPoint: startPointRef.current,
      initialSelection: selectedIds,
      onChange: onChangeSelection,
    });
    dragRef.current = drag;
    runAction('Those references could not be selected', async () =>
      drag.setResultIds(await listItemIds(archive, query)),
    );
  }

  const moveDrag = ({x, y}: Point) => dragRef.current?.moveTo({x, y});
  const stopDrag = () => dragRef.current?.stop();

  return Gesture.Pan()
    .enabled(selectedIds !== undefined && onChangeSelection !== undefined)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onBegin(recordStartPoint)
    .onStart(startDrag)
    .onUpdate(moveDrag)
    .onFinalize(stopDrag);
}
