import {
  usePermissionControls,
  usePositionControls,
} from '@/dev/controls/systemControls';
import {TOWNS} from '@/dev/sample/towns';
import type {LocationProvider} from '@/services/capabilities/capture';

const FIX_INTERVAL_MS = 5000;

export const location: LocationProvider = {
  async watchPosition(listener) {
    if (usePermissionControls.getState().location !== 'granted') {
      throw new Error('watchPosition requires the location permission');
    }

    function emitFix() {
      const {townName} = usePositionControls.getState();
      const town = TOWNS.find(({name}) => name === townName);
      if (!town) return;
      const {lat, lng} = town;
      listener({lat, lng, accuracyMeters: 10, timestampMs: Date.now()});
    }

    emitFix();
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = usePositionControls.subscribe(emitFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
