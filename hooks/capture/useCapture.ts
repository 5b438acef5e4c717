import {useEffect, useEffectEvent, useRef} from 'react';

import {navigateBack} from '@/hooks/navigation';
import {useBackButton} from '@/hooks/useBackButton';
import {useQuickFileStore} from '@/store/quickFileStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

import {useIsScreenActive} from './useIsScreenActive';
import {usePermission} from './usePermission';
import {useShutter} from './useShutter';

function resetScreenState() {
  useViewfinderStore.getState().updateViewfinder({mode: 'photo'});
  useQuickFileStore.getState().setStage(null);
}

export function useCapture() {
  const isScreenActive = useIsScreenActive();
  const permission = usePermission('camera', isScreenActive);
  const isActive = isScreenActive && permission === 'granted';
  const shutter = useShutter(isActive);
  const isClosingRef = useRef(false);

  // iOS discards a photo or a recording whose preview is unmounted.
  function closeCamera() {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    void shutter.finishShots().then(navigateBack);
  }

  useBackButton(closeCamera, shutter.isBusy);
  // A shot that is still being saved would open Quick File on the next visit.
  const handleUnmount = useEffectEvent(
    () => void shutter.finishShots().then(resetScreenState),
  );
  useEffect(() => () => handleUnmount(), []);

  return {
    isRefused: permission !== null && permission !== 'granted',
    isRunning: isActive || shutter.isBusy,
    shutter,
    closeCamera,
  };
}
