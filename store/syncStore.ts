import {create} from 'zustand';

import type {SyncSettings} from '@/services/sync/syncSettings';
import type {SyncStatus} from '@/services/sync/syncStatus';

type SyncState = {
  /** Null until they have been read from the database. */
  settings: SyncSettings | null;
  status: SyncStatus;
  /** Increases with each Retry or Sync now; the sync task follows it. */
  requestCount: number;
  setSettings: (settings: SyncSettings) => void;
  setStatus: (status: SyncStatus) => void;
  requestSync: () => void;
};

export const useSyncStore = create<SyncState>(set => ({
  settings: null,
  status: {state: 'syncing'},
  requestCount: 0,
  setSettings: settings =>
    set({
      settings,
      status: {state: settings.location ? 'syncing' : 'notSetUp'},
    }),
  setStatus: status => set({status}),
  requestSync: () =>
    set(state => ({
      requestCount: state.requestCount + 1,
      status: {state: 'syncing'},
    })),
}));
