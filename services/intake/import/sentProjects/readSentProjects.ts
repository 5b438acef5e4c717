import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';

import type {Archive} from '@/services/archive/archive';
import {mapOriginIds} from '@/services/archive/importedItems';
import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  type ProjectManifest,
} from '@/services/export/projectManifest';
import {decodeUtf8} from '@/services/metadata/containers/bytes';
import {UserFacingError} from '@/utils/errors';

import {describeFailure, REASONS} from '../outcomes';
import type {Listing} from '../sources/listing';
import type {SourceFile} from '../sources/sourceFile';
import type {StagingArea} from '../stagingArea';

const MAX_MANIFEST_BYTES = 16 * 1024 * 1024;

async function readManifest(
  {files}: Archive,
  file: SourceFile,
  staging: StagingArea,
) {
  const {uri} = await file.open(staging);
  const length = Math.min(
    (await files.getInfo(uri))?.size ?? 0,
    MAX_MANIFEST_BYTES,
  );
  const bytes = await files.readBytes(uri, {offset: 0, length});
  try {
    return manifestSchema.parse(JSON.parse(decodeUtf8(bytes)));
  } catch (cause) {
    throw new UserFacingError(REASONS.malformedManifest, {cause});
  }
}

/** Exporting changes a file's bytes, so only the manifest tells which item it is. */
async function identifyFiles(
  archive: Archive,
  files: SourceFile[],
  {references}: ProjectManifest,
  directoryPath?: string,
) {
  const referencesByName = keyBy(references, ({fileName}) =>
    fileName.normalize(),
  );
  const existingIds = await mapOriginIds(
    archive,
    references.map(({id}) => id),
  );
  return files.map((file): SourceFile => {
    const reference = referencesByName[file.name.normalize()];
    if (!reference || file.directoryPath !== directoryPath) return file;
    const {id, isDateEstimated} = reference;
    return {
      ...file,
      existingId: existingIds.get(id),
      fields: {originId: id, isDateEstimated},
    };
  });
}

/** Takes the manifests of sent projects out of `listing`. */
export async function readSentProjects(
  archive: Archive,
  listing: Listing,
  staging: StagingArea,
): Promise<Listing & {manifests: ProjectManifest[]}> {
  const [manifestFiles, otherFiles] = partition(listing.files, {
    name: MANIFEST_FILE_NAME,
  });
  let files = otherFiles;
  const refusals = [...listing.refusals];
  const manifests: ProjectManifest[] = [];
  for (const file of manifestFiles) {
    try {
      const manifest = await readManifest(archive, file, staging);
      files = await identifyFiles(archive, files, manifest, file.directoryPath);
      manifests.push(manifest);
    } catch (error) {
      refusals.push({
        name: file.name,
        status: 'failed',
        reason: describeFailure(error),
      });
    }
  }
  return {files, refusals, manifests};
}
