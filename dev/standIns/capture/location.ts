import {usePositionControls} from '@/dev/controls/systemControls';
import {TOWNS} from '@/dev/sample/towns';
import type {LocationProvider} from '@/services/capabilities/capture';

export const location: LocationProvider = {
  async watchPosition(listener) {
    function emitFix() {
      const {townName} = usePositionControls.getState();
      const town = TOWNS.find(({name}) => name === townName);
      if (town)
        listener({lat: town.lat, lng: town.lng, timestampMs: Date.now()});
    }
    emitFix();
    return usePositionControls.subscribe(emitFix);
  },
};
