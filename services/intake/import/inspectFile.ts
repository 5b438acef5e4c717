/** Everything that is known about a file before it is copied or decoded. */

import type {Archive} from '@/services/archive/archive';
import type {
  ImportSource,
  IncomingFile,
  PhotoLibrary,
} from '@/services/capabilities/imports';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {readMetadata, type Metadata} from '@/services/metadata/readMetadata';
import type {Services} from '@/services/services';
import {toLocalTimestamp} from '@/utils/dates';
import {UserFacingError} from '@/utils/errors';

import {REASONS} from './outcomes';
import {readSidecar, type ImportEntry} from './sidecars';
import type {StagingArea} from './stagingArea';

const MAX_FILE_BYTES = 4 * 1024 ** 3;
const MAX_PIXEL_COUNT = 200_000_000;

export type InspectedFile = IncomingFile & {
  size: number;
  metadata: Metadata;
  contentHash: string;
  capturedAt: string;
};

async function resolveSource(
  photoLibrary: PhotoLibrary,
  source: ImportSource,
): Promise<IncomingFile> {
  if ('uri' in source) return source;
  const {assetId, name, createdAtMs} = source;
  const uri = await photoLibrary.getFileUri(assetId).catch((cause: unknown) => {
    throw new UserFacingError(REASONS.unavailable, {cause});
  });
  return {name, uri, modifiedAtMs: createdAtMs, isTemporary: false};
}

function assertSizeLimit(size = 0): void {
  if (size > MAX_FILE_BYTES) throw new UserFacingError(REASONS.tooManyBytes);
}

/** Android's content providers may serve a pipe, so their files are copied. */
async function ensureSeekable(
  file: IncomingFile,
  staging: StagingArea,
): Promise<IncomingFile> {
  if (!file.uri.startsWith('content:')) return file;
  assertSizeLimit(file.size);
  return {...file, uri: await staging.stageFile(file), isTemporary: true};
}

async function getFileDate(archive: Archive, file: IncomingFile) {
  // Providers report an unknown date as 0.
  const modifiedAtMs =
    file.modifiedAtMs || (await archive.files.getInfo(file.uri))?.modifiedAtMs;
  return toLocalTimestamp(modifiedAtMs || archive.getTime());
}

export async function inspectFile(
  {archive, device}: Services<'photoLibrary'>,
  {source, sidecar}: ImportEntry,
  staging: StagingArea,
): Promise<InspectedFile> {
  const {files} = archive;
  const incomingFile = await resolveSource(device.photoLibrary, source);
  const file = await ensureSeekable(incomingFile, staging);
  const reader = await openByteReader(files, file.uri);
  if (reader.size === 0) throw new UserFacingError(REASONS.empty);
  assertSizeLimit(reader.size);

  const sidecarFields = sidecar && (await readSidecar(files, sidecar));
  const metadata = await readMetadata(reader, sidecarFields);
  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw new UserFacingError(REASONS.tooManyPixels);
  }

  return {
    ...file,
    size: reader.size,
    metadata,
    contentHash: await files.computeHash(file.uri),
    capturedAt: metadata.capturedAt ?? (await getFileDate(archive, file)),
  };
}
