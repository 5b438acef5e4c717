import DocumentTree from '@/modules/document-tree';
import ICloudDrive from '@/modules/icloud-drive';
import type {
  SyncCapabilities,
  SyncProvider,
} from '@/services/capabilities/sync';

import {setBackgroundSyncEnabled} from './backgroundSync';
import {createDocumentTreeProvider} from './documentTreeProvider';
import {createICloudProvider} from './icloudProvider';
import {network} from './network';

function createSyncProvider(): SyncProvider {
  if (ICloudDrive) return createICloudProvider(ICloudDrive);
  if (DocumentTree) return createDocumentTreeProvider(DocumentTree);
  throw new Error(
    'Neither the ICloudDrive nor the DocumentTree module is linked',
  );
}

export const syncCapabilities: SyncCapabilities = {
  syncProvider: createSyncProvider(),
  network,
  setBackgroundSyncEnabled,
};
