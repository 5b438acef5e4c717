import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type {NetworkType, SyncCapabilities} from '@/services/capabilities/sync';

/** Any connection that might be metered counts as mobile data. */
function toNetworkType({type, isConnected}: NetworkState): NetworkType {
  if (!isConnected) return 'none';
  const isUnmetered =
    type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  return isUnmetered ? 'wifi' : 'mobile';
}

export const network: SyncCapabilities['network'] = {
  getType: async () => toNetworkType(await getNetworkStateAsync()),
  subscribeToType(listener) {
    const subscription = addNetworkStateListener(state =>
      listener(toNetworkType(state)),
    );
    return () => subscription.remove();
  },
};
