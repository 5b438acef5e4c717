import {FREE_SPACE_MARGIN_BYTES} from '@/constants/limits';
import type {Archive} from '@/services/archive/archive';
import type {IncomingFile} from '@/services/capabilities/imports';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {NotEnoughSpaceError} from '@/utils/errors';

/** Holds the files of one batch until it is committed. */
export type StagingArea = {
  /** Removed when the batch ends. */
  temporaryUris: Set<string>;
  /** An unused URI for a file of `size` bytes. Rejects if that will not fit. */
  reserveUri(size: number): Promise<string>;
  /** Moves a temporary file in, or copies any other. Returns its new URI. */
  stageFile(file: IncomingFile, suffix?: string): Promise<string>;
};

export async function getAvailableBytes({files}: Archive): Promise<number> {
  return (await files.getFreeBytes()) - FREE_SPACE_MARGIN_BYTES;
}

export function createStagingArea(
  archive: Archive,
  temporaryUris: Set<string>,
): StagingArea {
  // Queried once for the batch, and then counted down.
  let availableBytes: number | undefined;

  async function reserveUri(size = 0, suffix?: string) {
    availableBytes ??= await getAvailableBytes(archive);
    if (size > Math.max(0, availableBytes)) throw new NotEnoughSpaceError();
    availableBytes -= size;
    const uri = createTemporaryUri(archive, suffix);
    temporaryUris.add(uri);
    return uri;
  }

  return {
    temporaryUris,
    reserveUri,
    async stageFile(file, suffix) {
      const uri = await reserveUri(file.isTemporary ? 0 : file.size, suffix);
      if (file.isTemporary) {
        await archive.files.move(file.uri, uri);
        temporaryUris.delete(file.uri);
      } else {
        await archive.files.copy(file.uri, uri);
      }
      return uri;
    },
  };
}
