import clamp from 'lodash/clamp';

import {useViewfinderStore} from '@/store/viewfinderStore';

// iOS allows over 100×, all of it digital.
const MAX_USEFUL_ZOOM = 10;
const ZOOM_STEPS = [2, 4];

export function useZoom() {
  const updateViewfinder = useViewfinderStore(state => state.updateViewfinder);
  const maxZoom = useViewfinderStore(({camera}) =>
    Math.min(MAX_USEFUL_ZOOM, camera?.limits.maxZoom ?? 1),
  );
  const getZoom = () => useViewfinderStore.getState().zoom;

  return {
    scaleZoom: (scale: number) =>
      updateViewfinder({zoom: clamp(getZoom() * scale, 1, maxZoom)}),
    cycleZoom: () =>
      updateViewfinder({
        zoom: ZOOM_STEPS.find(step => step > getZoom() && step <= maxZoom) ?? 1,
      }),
  };
}
