import {runAction} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {SyncLocation, SyncProvider} from '@/services/capabilities/sync';
import {
  setSyncPreferences,
  type SyncPreferences,
} from '@/services/sync/syncSettings';
import {useSyncStore} from '@/store/syncStore';
import {changeSyncLocation} from '@/tasks/syncTask';

import {useSyncProvider} from './useSyncProvider';

export function useSyncActions() {
  const {archive} = useServices();
  const provider = useSyncProvider();
  const setSettings = useSyncStore(state => state.setSettings);
  const {progress, startJob} = useJob();

  return {
    provider,
    isBusy: progress !== null,

    connectSync: (
      chosenProvider: SyncProvider,
      onConnected?: (location: SyncLocation) => Promise<void>,
    ) =>
      startJob('Sync could not be set up', async () => {
        const location = await chosenProvider.chooseLocation();
        if (location === null) return;
        const {kind} = chosenProvider;
        setSettings(await changeSyncLocation(archive, {...location, kind}));
        await onConnected?.(location);
      }),

    disconnectSync: () =>
      startJob('Sync could not be disconnected', async () => {
        setSettings(await changeSyncLocation(archive, null));
      }),

    savePreferences: (preferences: SyncPreferences) =>
      runAction('That setting was not saved', async () => {
        setSettings(await setSyncPreferences(archive, preferences));
      }),
  };
}
