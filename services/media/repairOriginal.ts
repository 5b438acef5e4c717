import {notifyDerivedChange, type Archive} from '@/services/archive/archive';
import type {Item} from '@/services/records/records';

import {assertFreeSpace} from './freeSpace';
import {createTemporaryUri, getMediaUri, getOriginalFile} from './mediaFiles';
import {hasIntactFile} from './mediaIntegrity';
import {requestMediaCheck} from './mediaTracking';

/**
 * Copies the file at `sourceUri`, which has the content of `item`, over a
 * missing or damaged original. Resolves to false if the original was intact.
 */
export async function repairOriginal(
  archive: Archive,
  item: Item,
  sourceUri: string,
): Promise<boolean> {
  const {db, files} = archive;
  const file = {...getOriginalFile(item), contentHash: item.contentHash};
  if (await hasIntactFile(files, file)) return false;
  await assertFreeSpace(files);
  const temporaryUri = createTemporaryUri(archive);
  try {
    await files.copy(sourceUri, temporaryUri);
    await files.move(temporaryUri, getMediaUri(files, file));
  } finally {
    await files.remove(temporaryUri);
  }
  await requestMediaCheck(db, [item.id]);
  notifyDerivedChange(archive);
  return true;
}
