import {useEffect} from 'react';

import {useServices} from '@/hooks/useServices';
import {useCameraStore} from '@/store/cameraStore';

// Long enough to review a shot or take a call in the same dark room.
const TORCH_TIMEOUT_MS = 10 * 60_000;

export function useTorch() {
  const {archive} = useServices();
  const isTorchOn = useCameraStore(state => state.torchLitAtMs !== null);
  const updateOptions = useCameraStore(state => state.updateOptions);

  return {
    isTorchOn,
    switchTorch: (isOn: boolean) =>
      updateOptions({torchLitAtMs: isOn ? archive.getTime() : null}),
  };
}

/** For the preview. Switches the torch off if no preview has run for a while. */
export function useTorchTimeout(): void {
  const {archive} = useServices();

  useEffect(() => {
    const {torchLitAtMs, updateOptions} = useCameraStore.getState();
    if (
      torchLitAtMs !== null &&
      archive.getTime() - torchLitAtMs >= TORCH_TIMEOUT_MS
    ) {
      updateOptions({torchLitAtMs: null});
    }
    return () => {
      if (useCameraStore.getState().torchLitAtMs === null) return;
      updateOptions({torchLitAtMs: archive.getTime()});
    };
  }, [archive]);
}
