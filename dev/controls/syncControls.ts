import type {SyncMode} from '@/dev/standIns/sync/syncModes';

import {createControlStore} from './createControlStore';

type SyncControls = {
  /** The directory that the folder picker answers with. Empty cancels it. */
  directoryName: string;
  mode: SyncMode;
  networkType: 'wifi' | 'mobile';
};

export const useSyncControls = createControlStore<SyncControls>('sync', {
  directoryName: 'Spolia',
  mode: 'normal',
  networkType: 'wifi',
});
