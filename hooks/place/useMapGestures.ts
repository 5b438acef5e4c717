import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  panViewport,
  zoomViewport,
  type Viewport,
} from '@/services/places/viewport';

/** `liveViewport` follows the fingers on the UI thread, until `onSettle`. */
export function useMapGestures(
  initialViewport: Viewport,
  onSettle: (viewport: Viewport) => void,
) {
  const liveViewport = useSharedValue(initialViewport);

  const reportViewport = () => {
    'worklet';
    scheduleOnRN(onSettle, liveViewport.get());
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX: x, changeY: y}) => {
      liveViewport.set(panViewport(liveViewport.get(), {x, y}));
    })
    .onEnd(reportViewport);

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX: x, focalY: y}) => {
      liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, {x, y}));
    })
    .onEnd(reportViewport);

  return {gesture: Gesture.Simultaneous(pan, pinch), liveViewport};
}
