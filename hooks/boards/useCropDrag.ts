import clamp from 'lodash/clamp';
import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';

import type {PlacedPicture, Plate} from '@/services/boards/layout/page';
import type {Size} from '@/services/capabilities/media';

const MIN_VISIBLE_LOSS = 0.005;
const POSITION_STEP = 0.25;

/** Moves the crop of `picture`, shown whole at `size`, along its one free axis. */
export function useCropDrag(
  {plate: {cropPosition}, crop}: PlacedPicture,
  size: Size,
  onChange: (position: Plate['cropPosition']) => void,
) {
  const axis: 'x' | 'y' = crop.width < crop.height ? 'x' : 'y';
  const lostFraction = 1 - Math.min(crop.width, crop.height);
  const isCropped = lostFraction > MIN_VISIBLE_LOSS;
  const savedPosition = cropPosition[axis];
  // The dragged position shows until the saved one has caught up with it.
  const [drag, setDrag] = useState<{from: number; to: number} | null>(null);
  if (drag && drag.from !== savedPosition) setDrag(null);

  function savePosition(position: number) {
    onChange({...cropPosition, [axis]: position});
  }

  function getDraggedPosition(pan: {
    translationX: number;
    translationY: number;
  }) {
    const offset =
      axis === 'x'
        ? pan.translationX / size.width
        : pan.translationY / size.height;
    return clamp(savedPosition + offset / lostFraction, 0, 1);
  }

  return {
    axis,
    isCropped,
    lostFraction,
    position: drag?.to ?? savedPosition,
    gesture: Gesture.Pan()
      .enabled(isCropped)
      .runOnJS(true)
      .minDistance(1)
      .onUpdate(pan =>
        setDrag({from: savedPosition, to: getDraggedPosition(pan)}),
      )
      .onEnd(pan => savePosition(getDraggedPosition(pan))),
    stepPosition: (direction: number) =>
      savePosition(clamp(savedPosition + direction * POSITION_STEP, 0, 1)),
  };
}
