import CoordinatedFiles from '@/modules/coordinated-files';
import ICloudDrive from '@/modules/icloud-drive';
import type {SyncCapabilities} from '@/services/capabilities/sync';

import {chosenTrees} from '../storage/chosenTrees';
import {setBackgroundSyncEnabled} from './backgroundSync';
import {createDirectoryProvider} from './directoryProvider';
import {createICloudProvider} from './icloudProvider';
import {network} from './network';

const directoryProvider = createDirectoryProvider(chosenTrees);

const syncProviders: SyncCapabilities['syncProviders'] =
  ICloudDrive && CoordinatedFiles
    ? [createICloudProvider(ICloudDrive, CoordinatedFiles), directoryProvider]
    : [directoryProvider];

export const syncCapabilities: SyncCapabilities = {
  syncProviders,
  network,
  setBackgroundSyncEnabled,
};
