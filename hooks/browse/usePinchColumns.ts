import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from './gridGeometry';
import {useGridColumns} from './useGridColumns';

const STEP_SCALE = 1.15;
const MAX_PREVIEW_SCALE = 1.4;
const MIN_PREVIEW_SCALE = 0.85;

/** The grid scales with the fingers, and steps its column count on release. */
export function usePinchColumns(anchorAt: (point: Point) => void) {
  const {columnCounts, densityIndex, setDensityIndex} = useGridColumns();
  const [isPinching, setIsPinching] = useState(false);
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue<Point>({x: 0, y: 0});

  function stepDensity(finalScale: number, point: Point) {
    if (finalScale < STEP_SCALE && finalScale > 1 / STEP_SCALE) return;
    const nextIndex = densityIndex + (finalScale > 1 ? -1 : 1);
    if (columnCounts[nextIndex] === undefined) return;
    anchorAt(point);
    setDensityIndex(nextIndex);
  }

  const gesture = Gesture.Pinch()
    .onTouchesDown(({numberOfTouches}) => {
      if (numberOfTouches > 1) scheduleOnRN(setIsPinching, true);
    })
    .onStart(({focalX, focalY}) => focalPoint.set({x: focalX, y: focalY}))
    .onUpdate(event =>
      scale.set(clamp(event.scale, MIN_PREVIEW_SCALE, MAX_PREVIEW_SCALE)),
    )
    .onEnd(() => scheduleOnRN(stepDensity, scale.get(), focalPoint.get()))
    .onFinalize(() => {
      scale.set(withTiming(1, {duration: 150}));
      scheduleOnRN(setIsPinching, false);
    });

  const style = useAnimatedStyle(() => ({
    transformOrigin: [focalPoint.get().x, focalPoint.get().y, 0],
    transform: [{scale: scale.get()}],
  }));

  return {gesture, style, isPinching};
}
