import {useSyncControls} from '@/dev/controls/syncControls';
import type {NetworkType, SyncCapabilities} from '@/services/capabilities/sync';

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

export const syncCapabilities: SyncCapabilities = {
  syncProvider: {
    kind: 'directory',
    async chooseLocation() {
      const name = useSyncControls.getState().directoryName;
      if (name === '') return null;
      await callSyncHandler('create', name);
      return {id: name, name};
    },
    openStore: ({id}) => applySyncMode(openLoopbackStore(id), getMode),
  },

  network: {
    getType: async () => getNetworkType(),
    subscribeToType: listener =>
      useSyncControls.subscribe(() => listener(getNetworkType())),
  },

  // A browser does not run a page that is closed.
  setBackgroundSyncEnabled: () => Promise.resolve(),
};
