import {useEffect} from 'react';

import {useMetering} from '@/hooks/capture/useMetering';
import {useTorch, useTorchTimeout} from '@/hooks/capture/useTorch';
import {useZoom} from '@/hooks/capture/useZoom';
import {useServices} from '@/hooks/useServices';
import {useViewfinderStore} from '@/store/viewfinderStore';

type Props = {isMuted: boolean; onError: (error: unknown) => void};

/** Connects the device's preview to the viewfinder store. */
export default function CameraFeed({isMuted, onError}: Props) {
  const {CameraPreview} = useServices().device;
  const mode = useViewfinderStore(state => state.mode);
  const isReady = useViewfinderStore(state => state.camera !== null);
  const setCamera = useViewfinderStore(state => state.setCamera);

  const {zoom} = useZoom();
  const {isTorchOn} = useTorch();

  useTorchTimeout();
  useMetering();
  useEffect(() => () => setCamera(null), [setCamera]);

  return (
    <CameraPreview
      mode={mode}
      zoom={zoom}
      // Not on the first render, when a torch that has timed out would flash.
      isTorchOn={isReady && isTorchOn}
      isMuted={isMuted}
      onReady={setCamera}
      onError={onError}
    />
  );
}
