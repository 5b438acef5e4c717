import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from './gridGeometry';
import {useGridColumns} from './useGridColumns';

const STEP_SCALE = 1.15;

/** Each pinch steps the column count once, as soon as its direction is clear. */
export function usePinchColumns(anchorAt: (point: Point) => void) {
  const {columnCounts, densityIndex, setDensityIndex} = useGridColumns();
  const [isPinching, setIsPinching] = useState(false);
  const hasStepped = useSharedValue(false);

  function stepDensity(step: 1 | -1, focalPoint: Point) {
    if (columnCounts[densityIndex + step] === undefined) return;
    anchorAt(focalPoint);
    setDensityIndex(densityIndex + step);
  }

  const gesture = Gesture.Pinch()
    .onTouchesDown(({numberOfTouches}) => {
      if (numberOfTouches > 1) scheduleOnRN(setIsPinching, true);
    })
    .onStart(() => hasStepped.set(false))
    .onUpdate(({scale, focalX, focalY}) => {
      if (hasStepped.get() || Math.max(scale, 1 / scale) < STEP_SCALE) return;
      hasStepped.set(true);
      scheduleOnRN(stepDensity, scale > 1 ? -1 : 1, {x: focalX, y: focalY});
    })
    .onFinalize(() => scheduleOnRN(setIsPinching, false));

  return {gesture, isPinching};
}
