import {lazy, Suspense} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type {MapCell} from '@/services/capabilities/places';
import {labelPins} from '@/services/places/mapLabels';
import {clusterCells} from '@/services/places/mapPins';
import type {Place} from '@/services/places/placeCounts';
import {
  addOverscan,
  isInViewport,
  OVERSCAN,
  type Viewport,
} from '@/services/places/viewport';

import OutlinePin from './OutlinePin';

// The atlases are 860 kB, and a device with a system map never needs them.
const OutlineLand = lazy(() => import('./OutlineLand'));

const LAYER_FRAME = {
  position: 'absolute',
  left: -OVERSCAN,
  top: -OVERSCAN,
} as const;

type Props = {
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  cells: MapCell[];
  places: Place[];
  onPressPin: (cells: MapCell[]) => void;
};

/** The map as drawn for `viewport`. A gesture transforms it and draws nothing. */
export default function OutlineLayer({
  viewport,
  liveViewport,
  cells,
  places,
  onPressPin,
}: Props) {
  const canvas = addOverscan(viewport);
  const pins = labelPins(clusterCells(cells, canvas), places, canvas);

  const layerScale = useDerivedValue(
    () => liveViewport.get().worldSize / viewport.worldSize,
  );
  const gestureTransform = useAnimatedStyle(() => {
    const {centerX, centerY, worldSize} = liveViewport.get();
    return {
      transform: [
        {translateX: (viewport.centerX - centerX) * worldSize},
        {translateY: (viewport.centerY - centerY) * worldSize},
        {scale: layerScale.get()},
      ],
    };
  });

  return (
    <Animated.View
      style={[
        LAYER_FRAME,
        {width: canvas.width, height: canvas.height},
        gestureTransform,
      ]}
    >
      <Suspense>
        <OutlineLand {...canvas} />
      </Suspense>
      {pins.map(pin => (
        <OutlinePin
          key={`${pin.x},${pin.y}`}
          pin={pin}
          layerScale={layerScale}
          isOnScreen={isInViewport(canvas, pin, OVERSCAN)}
          onPress={() => onPressPin(pin.cells)}
        />
      ))}
    </Animated.View>
  );
}
