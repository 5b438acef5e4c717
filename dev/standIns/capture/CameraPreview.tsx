import {useEffect, useRef, useState} from 'react';

import {useCameraControls} from '@/dev/controls/cameraControls';
import type {
  Camera,
  CameraLimits,
  CameraPreviewProps,
} from '@/services/capabilities/capture';

import {getExposureFilter, type Scene} from './frames';
import {takePhoto} from './photos';
import {createRecorder} from './recorder';
import StillScene from './StillScene';
import WebcamScene from './WebcamScene';

const TORCH_EV = 0.3;

const LIMITS: CameraLimits = {
  maxZoom: 8,
  minExposureBias: -2,
  maxExposureBias: 2,
  canFocus: true,
  hasTorch: true,
};

export default function CameraPreview({
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps) {
  const sceneUrl = useCameraControls(state => state.sceneUrl);
  const [userBias, setUserBias] = useState(0);
  const [meteringBias, setMeteringBias] = useState(0);
  const exposureBias = userBias + meteringBias + (isTorchOn ? TORCH_EV : 0);
  const opticsRef = useRef({zoom, exposureBias});

  useEffect(() => {
    opticsRef.current = {zoom, exposureBias};
  }, [zoom, exposureBias]);

  function connectCamera(scene: Scene) {
    const camera: Camera = {
      ...createRecorder(scene, () => opticsRef.current),
      limits: LIMITS,
      takePhoto: () => takePhoto(scene, opticsRef.current),
      // Metering on the sky darkens the picture, and on the ground lightens it.
      focusAt: async ({y}) => setMeteringBias(y - 0.5),
      resetFocus: async () => setMeteringBias(0),
      setExposureBias: async bias => setUserBias(bias),
    };
    // Contract tests and benchmarks reach the camera through this global.
    Object.assign(window, {spoliaCamera: camera});
    onReady(camera);
  }

  const stillScene = (
    <StillScene url={sceneUrl} onLoad={connectCamera} onError={onError} />
  );
  const filter = getExposureFilter(exposureBias);
  return (
    <div style={{position: 'absolute', inset: 0, scale: zoom, filter}}>
      {sceneUrl === null ? (
        <WebcamScene onLoad={connectCamera} fallback={stillScene} />
      ) : (
        stillScene
      )}
    </div>
  );
}
