import clamp from 'lodash/clamp';

import type {Camera} from '@/services/capabilities/capture';
import {useCameraStore} from '@/store/cameraStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

// iOS allows over 100×, all of it digital.
const MAX_USEFUL_ZOOM = 10;
const ZOOM_STEPS = [2, 4];

function getMaxZoom(camera: Camera | null): number {
  return Math.min(MAX_USEFUL_ZOOM, camera?.limits.maxZoom ?? Infinity);
}

export function updatePinchZoom(scaleChange: number): void {
  const {camera, pinchZoom, updateViewfinder} = useViewfinderStore.getState();
  const zoom = pinchZoom ?? useCameraStore.getState().zoom;
  updateViewfinder({
    pinchZoom: clamp(zoom * scaleChange, 1, getMaxZoom(camera)),
  });
}

export function savePinchZoom(): void {
  const {pinchZoom, updateViewfinder} = useViewfinderStore.getState();
  if (pinchZoom === null) return;
  useCameraStore.getState().updateOptions({zoom: pinchZoom});
  updateViewfinder({pinchZoom: null});
}

export function useZoom() {
  const savedZoom = useCameraStore(state => state.zoom);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const pinchZoom = useViewfinderStore(state => state.pinchZoom);
  const maxZoom = useViewfinderStore(state => getMaxZoom(state.camera));
  const zoom = Math.min(pinchZoom ?? savedZoom, maxZoom);
  const nextZoom = ZOOM_STEPS.find(step => step > zoom && step <= maxZoom) ?? 1;

  return {zoom, cycleZoom: () => updateOptions({zoom: nextZoom})};
}
