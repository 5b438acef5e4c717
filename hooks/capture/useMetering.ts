import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {useEffect} from 'react';

import {showError} from '@/hooks/feedback';
import type {Camera} from '@/services/capabilities/capture';
import {useViewfinderStore} from '@/store/viewfinderStore';

const MAX_EXPOSURE_BIAS = 2;
// A point that outlived its subject would blur the next shots of a walk.
const FOCUS_TIMEOUT_MS = 10_000;

export function changeExposureBias(change: number): void {
  const {camera, exposureBias, updateViewfinder} =
    useViewfinderStore.getState();
  if (!camera) return;
  const minBias = Math.max(-MAX_EXPOSURE_BIAS, camera.limits.minExposureBias);
  const maxBias = Math.min(MAX_EXPOSURE_BIAS, camera.limits.maxExposureBias);
  updateViewfinder({
    exposureBias: clamp(exposureBias + change, minBias, maxBias),
  });
}

/** In steps of 0.1 EV. */
export function useExposureBias(): number {
  return useViewfinderStore(state => round(state.exposureBias, 1));
}

/** Withdraws the ring and the readout, which would otherwise mislead. */
function handleFailure(camera: Camera, error: unknown) {
  const viewfinder = useViewfinderStore.getState();
  // A call that was on its way when the preview closed is expected to fail.
  if (viewfinder.camera !== camera) return;
  viewfinder.setCamera(camera);
  showError('Focus and exposure could not be set', error);
}

/** Keeps the camera's focus point and exposure bias equal to the store's. */
export function useMetering(): void {
  const camera = useViewfinderStore(state => state.camera);
  const focusPoint = useViewfinderStore(state => state.focusPoint);
  const updateViewfinder = useViewfinderStore(state => state.updateViewfinder);
  const exposureBias = useExposureBias();

  // Both also run for a new camera, as iOS keeps the last session's values.
  useEffect(() => {
    if (!camera) return;
    const request = focusPoint
      ? camera.focusAt(focusPoint)
      : camera.resetFocus();
    request.catch((error: unknown) => handleFailure(camera, error));
  }, [camera, focusPoint]);

  useEffect(() => {
    camera
      ?.setExposureBias(exposureBias)
      .catch((error: unknown) => handleFailure(camera, error));
  }, [camera, exposureBias]);

  useEffect(() => {
    if (!focusPoint) return;
    const releaseFocus = () => updateViewfinder({focusPoint: null});
    const timer = setTimeout(releaseFocus, FOCUS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [focusPoint, exposureBias, updateViewfinder]);
}
