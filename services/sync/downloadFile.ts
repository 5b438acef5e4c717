import type {Archive} from '@/services/archive/archive';
import type {SyncStore} from '@/services/capabilities/sync';
import {createTemporaryUri, getMediaUri} from '@/services/media/mediaFiles';
import {
  verifyMediaFile,
  type HashedFile,
} from '@/services/media/mediaIntegrity';

import {getMediaPath} from './storePaths';

/** `started` also stands for a file that the store lacks. */
export type DownloadOutcome = 'arrived' | 'started' | 'torn';

/** Only a file with the expected hash reaches `destinationUri`. */
export async function downloadFile(
  {archive, store}: {archive: Archive; store: SyncStore},
  file: HashedFile,
  destinationUri = getMediaUri(archive.files, file),
): Promise<DownloadOutcome> {
  const {files} = archive;
  const temporaryUri = createTemporaryUri(archive);
  let hasArrived = false;
  try {
    if (!(await store.getFile(getMediaPath(file), temporaryUri)))
      return 'started';
    if (!(await verifyMediaFile(files, temporaryUri, file))) return 'torn';
    await files.move(temporaryUri, destinationUri);
    hasArrived = true;
    return 'arrived';
  } finally {
    if (!hasArrived) await files.remove(temporaryUri);
  }
}
