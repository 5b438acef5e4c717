import {useServices} from '@/hooks/useServices';
import type {SyncProvider} from '@/services/capabilities/sync';
import {getSyncProvider} from '@/services/sync/connectStore';
import {useSyncStore} from '@/store/syncStore';

/** The provider in use, or the device's first while sync is not set up. */
export function useSyncProvider(): SyncProvider {
  const {syncProviders} = useServices().device;
  const location = useSyncStore(state => state.settings?.location);
  return getSyncProvider(syncProviders, location);
}
