import CoordinatedFiles from '@/modules/coordinated-files';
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
  if (ICloudDrive && CoordinatedFiles) {
    return createICloudProvider(ICloudDrive, CoordinatedFiles);
  }
  if (DocumentTree) return createDocumentTreeProvider(DocumentTree);
  throw new Error(
    'Neither ICloudDrive with CoordinatedFiles nor DocumentTree is linked',
  );
}

export const syncCapabilities: SyncCapabilities = {
  syncProvider: createSyncProvider(),
  network,
  setBackgroundSyncEnabled,
};
