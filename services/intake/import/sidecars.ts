import {textDecode} from '@borewit/text-codec';

import type {FileStore} from '@/services/capabilities/storage';
import {hasSignature} from '@/services/metadata/containers/bytes';
import type {MetadataFields} from '@/services/metadata/read/fields';
import {coalesceFields} from '@/services/metadata/read/mergeFields';
import {parseTakeoutSidecar} from '@/services/metadata/read/takeout';
import {parseXmp} from '@/services/metadata/read/xmp';
import {UserFacingError} from '@/utils/errors';

import {REASONS} from './outcomes';
import {getFileKind} from './sources/fileKinds';
import type {SourceFile} from './sources/sourceFile';
import type {StagingArea} from './stagingArea';

// Lightroom's masks and brush strokes make sidecars of several megabytes.
const MAX_SIDECAR_BYTES = 8 * 1024 * 1024;

const FORMATS = {
  xmp: {parse: parseXmp, reason: REASONS.malformedSidecar},
  json: {parse: parseTakeoutSidecar, reason: REASONS.malformedJsonSidecar},
};

function assertSidecarSize(size = 0) {
  if (size > MAX_SIDECAR_BYTES)
    throw new UserFacingError(REASONS.sidecarTooLarge);
}

/** UTF-8, unless a byte order mark declares the UTF-16 that Windows saves. */
function decodeSidecar(bytes: Uint8Array): string {
  return hasSignature(bytes, '\xff\xfe')
    ? textDecode(bytes.subarray(2), 'utf-16le')
    : new TextDecoder('utf-8', {fatal: true}).decode(bytes);
}

async function readSidecar(
  files: FileStore,
  sidecar: SourceFile,
  staging: StagingArea,
) {
  const {parse, reason} =
    FORMATS[getFileKind(sidecar.name) === 'json' ? 'json' : 'xmp'];
  assertSidecarSize(sidecar.copySize);
  const {uri} = await sidecar.open(staging);
  assertSidecarSize((await files.getInfo(uri))?.size);
  const bytes = await files.readBytes(uri);
  try {
    return parse(decodeSidecar(bytes));
  } catch (cause) {
    throw new UserFacingError(reason, {cause});
  }
}

/**
 * A bad sidecar fails its photo. A later import only fills empty fields, so it
 * could not put the sidecar's values in place of the photo's own.
 */
export async function readSidecars(
  files: FileStore,
  sidecars: SourceFile[],
  staging: StagingArea,
): Promise<MetadataFields> {
  const sources: MetadataFields[] = [];
  for (const sidecar of sidecars)
    sources.push(await readSidecar(files, sidecar, staging));
  return coalesceFields(sources);
}
