import {
  SyncPausedError,
  type SyncCapabilities,
  type SyncProvider,
} from '@/services/capabilities/sync';
import type {Services} from '@/services/services';

import {getSyncSettings, type StoredLocation} from './syncSettings';

export type SyncServices = Services<'syncProviders' | 'network'>;

export function getSyncProvider(
  providers: SyncCapabilities['syncProviders'],
  location?: StoredLocation | null,
): SyncProvider {
  return providers.find(({kind}) => kind === location?.kind) ?? providers[0];
}

/** Null while sync is not set up. Rejects with a `SyncPausedError` when offline. */
export async function connectStore({archive, device}: SyncServices) {
  const {location, allowsMobileData} = await getSyncSettings(archive.db);
  if (location === null) return null;
  const networkType = await device.network.getType();
  if (networkType === 'none') throw new SyncPausedError('offline');
  return {
    store: getSyncProvider(device.syncProviders, location).openStore(location),
    canTransferFullSize: networkType === 'wifi' || allowsMobileData,
  };
}
