import {useEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {GridLayout} from '@/services/browse/gridRows';
import type {Selection} from '@/services/browse/selection';
import type {ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';

import {createDragSelector} from './dragSelection';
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
  const [selector] = useState(createDragSelector);

  useEffect(() => () => selector.stopDrag(), [selector]);

  function prepareDrag({x, y}: Point) {
    if (!list || !selectedIds || !onChangeSelection) return;
    selector.prepareDrag(
      {list, layout, selection: selectedIds, onChange: onChangeSelection},
      {x, y},
    );
  }

  function startDrag() {
    runAction('Those references could not be selected', () =>
      selector.startDrag(() => listItemIds(archive, query)),
    );
  }

  const gesture = Gesture.Pan()
    .enabled(selectedIds !== undefined && onChangeSelection !== undefined)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onBegin(prepareDrag)
    .onStart(startDrag)
    .onUpdate(({x, y}) => selector.moveDrag({x, y}))
    .onFinalize(() => selector.stopDrag());

  return {gesture, isDragging: selector.isDragging};
}
