/** Verified files wait in a temporary directory until their records are ready. */

import type {Archive} from '@/services/archive/archive';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {
  removeScheduledMedia,
  removeUnreferencedMedia,
} from '@/services/media/mediaCleanup';
import {getMediaPath, getMediaUri} from '@/services/media/mediaFiles';
import {
  hasIntactFile,
  verifyMediaFile,
  type HashedFile,
} from '@/services/media/mediaIntegrity';
import {joinUri} from '@/utils/uri';

import type {ExtractFile} from './sources';

export type MediaStage = ReturnType<typeof createMediaStage>;

export function createMediaStage(
  archive: Archive,
  directoryUri: string,
  extractFile: ExtractFile,
) {
  const {files} = archive;
  const stagedFiles = new Map<string, HashedFile>();
  return {
    async addFile(file: HashedFile): Promise<'present' | 'staged' | 'damaged'> {
      const uri = joinUri(directoryUri, `${file.directory}-${file.name}`);
      if (stagedFiles.has(uri)) return 'staged';
      if (await hasIntactFile(files, file)) return 'present';
      await assertFreeSpace(files);
      const isIntact =
        (await extractFile(getMediaPath(file), uri)) &&
        (await verifyMediaFile(files, uri, file));
      if (!isIntact) return 'damaged';
      stagedFiles.set(uri, file);
      return 'staged';
    },

    /** Runs `writeRecords` after the files are in place, so no row lacks one. */
    async commitFiles<Result>(writeRecords: () => Promise<Result>) {
      // An interrupted purge must not remove the files that come back.
      await removeScheduledMedia(archive);
      try {
        for (const [uri, file] of stagedFiles) {
          await files.move(uri, getMediaUri(files, file));
        }
        return await writeRecords();
      } finally {
        await removeUnreferencedMedia(archive, [...stagedFiles.values()]);
      }
    },
  };
}
