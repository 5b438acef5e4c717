import {Gesture} from 'react-native-gesture-handler';

import type {Point} from '@/services/capabilities/capture';
import type {Size} from '@/services/capabilities/media';
import {useQuickFileStore} from '@/store/quickFileStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

import {changeExposureBias} from './useMetering';
import {savePinchZoom, updatePinchZoom} from './useZoom';

const POINTS_PER_EV = 100;
const DRAG_THRESHOLD = 12;

export function setFocusPoint(focusPoint: Point): void {
  const {camera, updateViewfinder} = useViewfinderStore.getState();
  if (camera?.limits.canFocus) updateViewfinder({focusPoint});
}

/** Tap to focus, drag up or down to expose, and pinch to zoom. */
export function useViewfinderGesture({width, height}: Size) {
  const setStage = useQuickFileStore(state => state.setStage);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x, y}) => {
      setFocusPoint({x: x / width, y: y / height});
      // The user is composing the next shot, so the banner makes way.
      setStage(null);
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({changeY}) => changeExposureBias(-changeY / POINTS_PER_EV));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange}) => updatePinchZoom(scaleChange))
    .onEnd(savePinchZoom);

  return Gesture.Race(pinch, drag, tap);
}
