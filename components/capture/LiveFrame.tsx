import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {
  setFocusPoint,
  useViewfinderGesture,
} from '@/hooks/capture/useViewfinderGesture';
import type {Size} from '@/services/capabilities/media';
import {FULL_CROP, getAspectCrop} from '@/services/pictures/crop';
import {useCameraStore} from '@/store/cameraStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

import CameraFeed from './CameraFeed';
import CropMask from './CropMask';
import FocusRing from './FocusRing';
import LevelIndicator from './LevelIndicator';
import LookOverlay from './LookOverlay';
import ThirdsGrid from './ThirdsGrid';

const FRAME_CENTER = {x: 0.5, y: 0.5};
const ACCESSIBILITY_ACTIONS = [
  {name: 'activate', label: 'Focus on the centre'},
];

type Props = {size: Size; isMuted: boolean; onError: (error: unknown) => void};

/** The camera and its sensors run only while this is mounted. */
export default function LiveFrame({size, isMuted, onError}: Props) {
  const gesture = useViewfinderGesture(size);
  const isPhotoMode = useViewfinderStore(state => state.mode === 'photo');
  const aspect = useCameraStore(state => state.aspect);
  const isGridOn = useCameraStore(state => state.isGridOn);
  const isLevelOn = useCameraStore(state => state.isLevelOn);
  const crop = isPhotoMode ? getAspectCrop(size, aspect) : FULL_CROP;

  return (
    <View className="overflow-hidden" style={size}>
      <CameraFeed isMuted={isMuted} onError={onError} />
      {isPhotoMode && <LookOverlay />}
      <CropMask size={size} crop={crop}>
        {isGridOn && <ThirdsGrid />}
      </CropMask>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Viewfinder"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => setFocusPoint(FRAME_CENTER)}
          collapsable={false}
          className="absolute inset-0"
        />
      </GestureDetector>
      {isLevelOn && <LevelIndicator />}
      <FocusRing size={size} />
    </View>
  );
}
