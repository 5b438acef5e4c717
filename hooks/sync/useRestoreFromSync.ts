import {router} from 'expo-router';

import {showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {SyncLocation} from '@/services/capabilities/sync';
import {RECORDS_PATH} from '@/services/sync/storePaths';
import {useSyncStore} from '@/store/syncStore';

import {useSyncActions} from './useSyncActions';

export function useRestoreFromSync() {
  const {syncProvider} = useServices().device;
  const isSetUp = useSyncStore(state => Boolean(state.settings?.location));
  const {providerKind, connectSync} = useSyncActions();

  async function showProgress(location: SyncLocation) {
    router.replace('/settings/sync');
    const entries = await syncProvider
      .openStore(location)
      .listDirectory(RECORDS_PATH);
    if (entries.length === 0)
      showToast(`There is no archive in “${location.name}” yet.`);
  }

  return {
    providerKind,
    startRestore: () =>
      isSetUp ? router.navigate('/settings/sync') : connectSync(showProgress),
  };
}
