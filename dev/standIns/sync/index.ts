import {useSyncControls} from '@/dev/controls/syncControls';
import type {
  NetworkType,
  SyncCapabilities,
  SyncProvider,
} from '@/services/capabilities/sync';

import {callSyncHandler, openLoopbackStore} from './loopbackStore';
import {applySyncMode} from './syncModes';

const getMode = () => useSyncControls.getState().mode;

// The events, not `navigator.onLine`: loopback works on a machine with no network.
addEventListener('offline', () => useSyncControls.setState({mode: 'offline'}));
addEventListener('online', () => useSyncControls.setState({mode: 'normal'}));

function getNetworkType(): NetworkType {
  return getMode() === 'offline'
    ? 'none'
    : useSyncControls.getState().networkType;
}

function createProvider(
  kind: SyncProvider['kind'],
  getDirectoryName: () => string,
): SyncProvider {
  return {
    kind,
    async chooseLocation() {
      const name = getDirectoryName();
      if (name === '') return null;
      await callSyncHandler('create', name);
      return {id: name, name};
    },
    openStore: ({id}) => applySyncMode(openLoopbackStore(id), getMode),
  };
}

const icloudProvider = createProvider('icloud', () => 'iCloud Drive');
const directoryProvider = createProvider(
  'directory',
  () => useSyncControls.getState().directoryName,
);

export const syncCapabilities: SyncCapabilities = {
  get syncProviders(): SyncCapabilities['syncProviders'] {
    return useSyncControls.getState().platform === 'iOS'
      ? [icloudProvider, directoryProvider]
      : [directoryProvider];
  },

  network: {
    getType: async () => getNetworkType(),
    subscribeToType: listener =>
      useSyncControls.subscribe(() => listener(getNetworkType())),
  },

  // A browser does not run a page that is closed.
  setBackgroundSyncEnabled: () => Promise.resolve(),
};
