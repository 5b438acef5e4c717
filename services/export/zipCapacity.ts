import type {FileStore} from '@/services/capabilities/storage';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {getMediaUri, type MediaFile} from '@/services/media/mediaFiles';

import {assertFitsInZip} from './zip/zipWriter';

/**
 * Returns a function that adds up the sizes of media files, and rejects as soon
 * as they exceed a ZIP file's limits or the free space.
 */
export function createZipCapacityCheck(files: FileStore) {
  const countedUris = new Set<string>();
  let byteCount = 0;

  return async (mediaFiles: MediaFile[]): Promise<void> => {
    for (const uri of mediaFiles.map(file => getMediaUri(files, file))) {
      if (countedUris.has(uri)) continue;
      countedUris.add(uri);
      byteCount += (await files.getInfo(uri))?.size ?? 0;
    }
    assertFitsInZip(byteCount, countedUris.size);
    await assertFreeSpace(files, byteCount);
  };
}
