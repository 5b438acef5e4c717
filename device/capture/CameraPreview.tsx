import {CameraView} from 'expo-camera';
import {useImperativeHandle, useRef} from 'react';

import type {CameraPreviewProps} from '@/services/capabilities/capture';

export default function CameraPreview({
  ref,
  onReady,
  onError,
}: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('CameraView is not mounted');
      return viewRef.current.takePictureAsync({quality: 0.92});
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={{flex: 1}}
      ratio="4:3"
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({message}) => onError(new Error(message))}
    />
  );
}
