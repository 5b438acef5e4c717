import {useEffect} from 'react';

import {useMetering} from '@/hooks/camera/useMetering';
import {useServices} from '@/hooks/useServices';
import {useViewfinderStore} from '@/store/viewfinderStore';

type Props = {isMuted: boolean; onError: (error: unknown) => void};

/** Connects the device's preview to the viewfinder store. */
export default function CameraFeed({isMuted, onError}: Props) {
  const {CameraPreview} = useServices().device;
  const mode = useViewfinderStore(state => state.mode);
  const zoom = useViewfinderStore(state => state.zoom);
  const isTorchOn = useViewfinderStore(state => state.isTorchOn);
  const setCamera = useViewfinderStore(state => state.setCamera);

  useMetering();
  useEffect(() => () => setCamera(null), [setCamera]);

  return (
    <CameraPreview
      mode={mode}
      zoom={zoom}
      isTorchOn={isTorchOn}
      isMuted={isMuted}
      onReady={setCamera}
      onError={onError}
    />
  );
}
