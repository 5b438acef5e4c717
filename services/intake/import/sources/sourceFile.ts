/** One form for a file to import, wherever it is kept. */

import type {
  IncomingFile,
  LibraryAsset,
  PhotoLibrary,
} from '@/services/capabilities/imports';
import type {Item} from '@/services/records/records';
import {UserFacingError} from '@/utils/errors';

import {REASONS} from '../outcomes';
import type {StagingArea} from '../stagingArea';

const MAX_FILE_BYTES = 4 * 1024 ** 3;

export type SourceFile = {
  name: string;
  /** Its album, or its directories from the one that was chosen. */
  directoryPath?: string;
  /** How many bytes its copy will take, where that is known. */
  copySize?: number;
  /** These override what the file itself says. */
  fields?: Partial<Item>;
  /** The item that this file is an exported copy of. */
  existingId?: string;
  /** Gives a local file that can be read at any offset. */
  open: (staging: StagingArea) => Promise<IncomingFile>;
};

export function assertSizeLimit(size = 0): void {
  if (size > MAX_FILE_BYTES) throw new UserFacingError(REASONS.tooManyBytes);
}

/** Android's content providers may serve a pipe, so their files are copied. */
async function ensureSeekable(file: IncomingFile, staging: StagingArea) {
  if (!file.uri.startsWith('content:')) return file;
  return {...file, uri: await staging.stageFile(file), isTemporary: true};
}

export function fromIncomingFile(file: IncomingFile): SourceFile {
  return {
    name: file.name,
    // A temporary file is moved.
    copySize: file.isTemporary ? 0 : file.size,
    open: staging => ensureSeekable(file, staging),
  };
}

export function fromLibraryAsset(
  photoLibrary: PhotoLibrary,
  asset: LibraryAsset,
): SourceFile {
  return {
    name: asset.name,
    async open(staging) {
      const file = await photoLibrary.getFile(asset).catch((cause: unknown) => {
        throw new UserFacingError(REASONS.unavailable, {cause});
      });
      if (file.isTemporary) staging.temporaryUris.add(file.uri);
      return ensureSeekable(
        {...file, modifiedAtMs: asset.createdAtMs},
        staging,
      );
    },
  };
}
