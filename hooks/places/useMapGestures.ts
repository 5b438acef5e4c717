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
  const pinchFocus = useSharedValue({x: 0, y: 0});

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
    // Touches are relative to the view on every platform. `focalX` is not.
    .onTouchesMove(({allTouches: [first, second]}) => {
      if (!first || !second) return;
      pinchFocus.set({
        x: (first.x + second.x) / 2,
        y: (first.y + second.y) / 2,
      });
    })
    .onChange(({scaleChange}) => {
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, pinchFocus.get()),
      );
    })
    .onEnd(reportViewport);

  return {gesture: Gesture.Simultaneous(pan, pinch), liveViewport};
}
