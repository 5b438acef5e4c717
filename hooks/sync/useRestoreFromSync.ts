import {router} from 'expo-router';

import {showToast} from '@/hooks/feedback';
import type {SyncLocation, SyncProvider} from '@/services/capabilities/sync';
import {RECORDS_PATH} from '@/services/sync/storePaths';
import {useSyncStore} from '@/store/syncStore';

import {useSyncActions} from './useSyncActions';

export function useRestoreFromSync(provider: SyncProvider): () => void {
  const isSetUp = useSyncStore(state => Boolean(state.settings?.location));
  const {connectSync} = useSyncActions();

  async function showProgress(location: SyncLocation) {
    router.replace('/settings/sync');
    const entries = await provider
      .openStore(location)
      .listDirectory(RECORDS_PATH);
    if (entries.length === 0)
      showToast(`There is no archive in “${location.name}” yet.`);
  }

  return () =>
    isSetUp
      ? router.navigate('/settings/sync')
      : connectSync(provider, showProgress);
}
