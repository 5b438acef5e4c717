import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {ASPECT_RATIOS, SENSOR_ASPECT, VIDEO_ASPECT} from '@/constants/aspects';
import {useFittedSize} from '@/hooks/capture/useFittedSize';
import {usePermission} from '@/hooks/capture/usePermission';
import {useViewfinderStore} from '@/store/viewfinderStore';
import {logError} from '@/utils/errors';

import LiveFrame from './LiveFrame';
import ViewfinderChrome from './ViewfinderChrome';

type Props = {isRunning: boolean; isTakingPhoto: boolean};

/** The camera's whole frame, as large as the controls leave room for. */
export default function Viewfinder({isRunning, isTakingPhoto}: Props) {
  const {width, height} = useWindowDimensions();
  const mode = useViewfinderStore(state => state.mode);
  const isVideo = mode === 'video';
  const ratio = ASPECT_RATIOS[isVideo ? VIDEO_ASPECT : SENSOR_ASPECT];
  const {size, onLayout} = useFittedSize(width > height ? ratio : 1 / ratio);
  const microphone = usePermission('microphone', isRunning && isVideo);
  const [hasFailed, setHasFailed] = useState(false);
  const isLive = isRunning && !hasFailed && (!isVideo || microphone !== null);
  const isMuted = !isVideo || microphone !== 'granted';

  function handleError(error: unknown) {
    logError('CameraPreview failed to start', error);
    setHasFailed(true);
  }

  return (
    <View
      onLayout={onLayout}
      className="shrink justify-center overflow-hidden"
      style={{
        flexBasis: Math.min(width, height) * ASPECT_RATIOS[SENSOR_ASPECT],
      }}
    >
      <View className="absolute inset-0 items-center justify-center">
        {isLive && (
          <LiveFrame
            key={mode}
            size={size}
            isMuted={isMuted}
            onError={handleError}
          />
        )}
      </View>
      {isTakingPhoto && (
        <View className="pointer-events-none absolute inset-0 bg-black/40" />
      )}
      {hasFailed ? (
        <EmptyState
          icon="camera-outline"
          title="The camera did not start"
          message="Another app may be using it. Close that app, then try again."
        >
          <Button label="Retry" onPress={() => setHasFailed(false)} />
        </EmptyState>
      ) : (
        <ViewfinderChrome
          frameHeight={size.height}
          isTakingPhoto={isTakingPhoto}
          isSilent={isLive && isVideo && isMuted}
        />
      )}
    </View>
  );
}
