import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import AppText from '@/components/common/AppText';
import {useMapGestures} from '@/hooks/places/useMapGestures';
import type {MapCell} from '@/services/capabilities/places';
import {computeScaleBar} from '@/services/places/mapLabels';
import type {Place} from '@/services/places/placeCounts';
import type {Viewport} from '@/services/places/viewport';

import OutlineLayer from './OutlineLayer';

type Props = {
  /** Must follow `onViewportChange`. Remount the map to move it elsewhere. */
  viewport: Viewport;
  cells: MapCell[];
  places: Place[];
  onViewportChange: (viewport: Viewport) => void;
  onPressPin: (cells: MapCell[]) => void;
};

export default function OutlineMap({onViewportChange, ...layerProps}: Props) {
  const {viewport} = layerProps;
  const {gesture, liveViewport} = useMapGestures(viewport, onViewportChange);
  const scaleBar = computeScaleBar(viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <OutlineLayer
          {...layerProps}
          // A new layer gets its drawing and its transform in the same frame.
          key={JSON.stringify(viewport)}
          liveViewport={liveViewport}
        />
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-3 right-3 items-end"
        >
          <AppText variant="badge" tone="soft" allowFontScaling={false}>
            {scaleBar.label}
          </AppText>
          <View
            className="h-1 border-x border-b border-soft"
            style={{width: scaleBar.width}}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
