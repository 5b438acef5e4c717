import type {SyncMode} from '@/dev/standIns/sync/syncModes';

import {createControlStore} from './createControlStore';

type SyncControls = {
  /** The directory that the folder picker answers with. Empty cancels it. */
  directoryName: string;
  /** iOS offers iCloud Drive beside a folder. */
  platform: 'Android' | 'iOS';
  mode: SyncMode;
  networkType: 'wifi' | 'mobile';
};

export const useSyncControls = createControlStore<SyncControls>('sync', {
  directoryName: 'Spolia',
  platform: 'Android',
  mode: 'normal',
  networkType: 'wifi',
});
