import {runAction} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {SyncLocation} from '@/services/capabilities/sync';
import {
  setSyncPreferences,
  type SyncPreferences,
} from '@/services/sync/syncSettings';
import {useSyncStore} from '@/store/syncStore';
import {changeSyncLocation} from '@/tasks/syncTask';

export function useSyncActions() {
  const {archive, device} = useServices();
  const setSettings = useSyncStore(state => state.setSettings);
  const {progress, startJob} = useJob();

  return {
    providerKind: device.syncProvider.kind,
    isBusy: progress !== null,

    connectSync: (onConnected?: (location: SyncLocation) => Promise<void>) =>
      startJob('Sync could not be set up', async () => {
        const location = await device.syncProvider.chooseLocation();
        if (location === null) return;
        setSettings(await changeSyncLocation(archive, location));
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
