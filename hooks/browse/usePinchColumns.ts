import meanBy from 'lodash/meanBy';
import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import type {Point} from './gridGeometry';
import {useGridColumns} from './useGridColumns';

const MIN_STEP_SCALE = 1.15;

/** Each pinch steps the column count once, when it ends. */
export function usePinchColumns(anchorAt: (point: Point) => void) {
  const {columnCounts, densityIndex, setDensityIndex} = useGridColumns();
  const [isPinching, setIsPinching] = useState(false);

  function beginPinch(touches: Point[]) {
    if (touches.length < 2) return;
    setIsPinching(true);
    anchorAt({x: meanBy(touches, 'x'), y: meanBy(touches, 'y')});
  }

  function stepDensity(scale: number) {
    if (Math.max(scale, 1 / scale) < MIN_STEP_SCALE) return;
    const nextIndex = densityIndex + (scale > 1 ? -1 : 1);
    if (columnCounts[nextIndex] !== undefined) setDensityIndex(nextIndex);
  }

  const gesture = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(({allTouches}) => beginPinch(allTouches))
    .onEnd(({scale}) => stepDensity(scale))
    .onFinalize(() => setIsPinching(false));

  return {gesture, isPinching};
}
