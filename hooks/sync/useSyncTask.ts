import throttle from 'lodash/throttle';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {Services} from '@/services/services';
import {getSyncSettings} from '@/services/sync/syncSettings';
import {useMediaStore} from '@/store/mediaStore';
import {useSyncStore} from '@/store/syncStore';
import {startSyncTask} from '@/tasks/syncTask';

const MEDIA_REVISION_INTERVAL_MS = 1000;

function connectSyncTask(services: Services) {
  const {requestSync, stopTask} = startSyncTask(services, {
    onStatus: useSyncStore.getState().setStatus,
    onMediaArrived: throttle(
      useMediaStore.getState().incrementRevision,
      MEDIA_REVISION_INTERVAL_MS,
    ),
  });
  const unsubscribeFromRequests = useSyncStore.subscribe((state, previous) => {
    if (state.requestCount !== previous.requestCount) requestSync();
  });
  // Freeing space and signing in happen in other apps, and raise no event.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') requestSync();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromRequests();
    stopTask();
  };
}

export function useSyncTask(): void {
  const services = useServices();
  const settings = useSyncStore(state => state.settings);

  useEffect(() => {
    runAction('Sync could not start', async () => {
      useSyncStore
        .getState()
        .setSettings(await getSyncSettings(services.archive.db));
    });
  }, [services]);

  useEffect(() => {
    if (settings === null) return;
    const isSetUp = settings.location !== null;
    runAction('Background sync could not be scheduled', () =>
      services.device.setBackgroundSyncEnabled(isSetUp),
    );
    if (isSetUp) return connectSyncTask(services);
  }, [services, settings]);
}
