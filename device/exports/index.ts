import CoordinatedFiles from '@/modules/coordinated-files';
import DocumentTree from '@/modules/document-tree';
import type {ExportCapabilities} from '@/services/capabilities/exports';

import {createAndroidExternalFiles} from './androidExternalFiles';
import {createIosExternalFiles} from './iosExternalFiles';
import {pickZipFile} from './pickZipFile';
import {streams} from './streams';

function createExternalFiles() {
  if (DocumentTree) return createAndroidExternalFiles(DocumentTree);
  if (CoordinatedFiles) return createIosExternalFiles(CoordinatedFiles);
  throw new Error('Neither DocumentTree nor CoordinatedFiles is linked');
}

export const exportCapabilities: ExportCapabilities = {
  streams,
  externalFiles: createExternalFiles(),
  pickZipFile,
};
