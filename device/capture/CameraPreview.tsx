import {CameraView} from 'expo-camera';
import {useRef, useState} from 'react';
import {findNodeHandle, Platform, View} from 'react-native';

import type {CameraPreviewProps} from '@/services/capabilities/capture';

import {createCamera} from './camera';

const FILL_PARENT = {flex: 1};

/** iOS raises `maxZoom` to the `zoom` prop, and Android multiplies by it. */
function toZoomProp(zoom: number, maxZoom: number): number {
  if (zoom <= 1 || maxZoom <= 1) return 0;
  const fraction =
    Platform.OS === 'ios' ? Math.log(zoom) / Math.log(maxZoom) : zoom / maxZoom;
  return Math.min(1, fraction);
}

export default function CameraPreview({
  mode,
  zoom,
  isTorchOn,
  isMuted,
  onReady,
  onError,
}: CameraPreviewProps) {
  const containerRef = useRef<View>(null);
  const viewRef = useRef<CameraView>(null);
  const hasStartedRef = useRef(false);
  const [maxZoom, setMaxZoom] = useState(1);

  async function connectCamera() {
    // Android reports readiness again whenever the camera reopens.
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    const viewTag = findNodeHandle(containerRef.current);
    if (!viewRef.current || viewTag === null) return;
    try {
      const camera = await createCamera(viewRef.current, viewTag);
      setMaxZoom(camera.limits.maxZoom);
      // The ref is null if the preview was unmounted in the meantime.
      if (viewRef.current) onReady(camera);
    } catch (error) {
      if (viewRef.current) onError(error);
    }
  }

  return (
    <View ref={containerRef} collapsable={false} style={FILL_PARENT}>
      <CameraView
        ref={viewRef}
        style={FILL_PARENT}
        mode={mode === 'video' ? 'video' : 'picture'}
        ratio={mode === 'video' ? '16:9' : '4:3'}
        zoom={toZoomProp(zoom, maxZoom)}
        enableTorch={isTorchOn}
        mute={isMuted}
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => void connectCamera()}
        onMountError={({message}) => onError(new Error(message))}
      />
    </View>
  );
}
