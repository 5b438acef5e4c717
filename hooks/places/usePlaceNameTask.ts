import {usePathname} from 'expo-router';
import {useEffect} from 'react';

import {useServices} from '@/hooks/useServices';
import {startPlaceNameTask} from '@/tasks/placeNameTask';
import {logError} from '@/utils/errors';

/** Stops for the camera: on Android a lookup blocks the thread it needs. */
export function usePlaceNameTask(): void {
  const services = useServices();
  const isCameraOpen = usePathname().startsWith('/capture');

  useEffect(() => {
    if (isCameraOpen) return;
    return startPlaceNameTask(services, error =>
      logError('Naming places failed and will be retried', error),
    );
  }, [services, isCameraOpen]);
}
