/** Entries are extracted one at a time to URIs of our own, never to their paths. */

import sumBy from 'lodash/sumBy';

import type {IncomingFile} from '@/services/capabilities/imports';
import {RECORDS_FILE_NAME} from '@/services/export/archiveLayout';
import {extractZipEntry} from '@/services/export/zip/extractZipEntry';
import {
  listZipEntries,
  type ZipEntry,
} from '@/services/export/zip/zipDirectory';
import {METHOD_DEFLATED, METHOD_STORED} from '@/services/export/zip/zipFormat';
import type {Services} from '@/services/services';
import {UserFacingError} from '@/utils/errors';
import {removeExtension} from '@/utils/fileNames';

import {REASONS} from '../outcomes';
import {getFileKind} from './fileKinds';
import {MAX_LISTED_FILE_COUNT, toDirectoryPath, type Listing} from './listing';

const MAX_UNPACKED_BYTES = 64 * 1024 ** 3;

/** Some Windows tools separate with backslashes. */
function splitPath({path}: ZipEntry): string[] {
  return path
    .split(/[/\\]/)
    .filter(segment => !/^(\.{0,2}|[a-z]:)$/i.test(segment));
}

function isUserFile(entry: ZipEntry): boolean {
  return (
    !/[/\\]$/.test(entry.path) &&
    splitPath(entry).every(segment => getFileKind(segment) !== 'system')
  );
}

function assertImportable(entries: ZipEntry[]) {
  if (sumBy(entries, 'size') > MAX_UNPACKED_BYTES) {
    throw new UserFacingError(REASONS.zipTooLarge);
  }
  const isExtractable = ({isEncrypted, method}: ZipEntry) =>
    !isEncrypted && [METHOD_STORED, METHOD_DEFLATED].includes(method);
  if (!entries.every(isExtractable))
    throw new UserFacingError(REASONS.lockedZip);
}

/** `zip` is a local file. Null if it is a backup. */
export async function listZipFiles(
  services: Services<'streams'>,
  zip: IncomingFile,
  signal: AbortSignal | undefined,
): Promise<Listing | null> {
  const allEntries = await listZipEntries(
    services.archive.files,
    zip.uri,
    MAX_LISTED_FILE_COUNT + 1,
  );
  if (allEntries.length > MAX_LISTED_FILE_COUNT) {
    throw new UserFacingError(REASONS.tooManyFiles);
  }
  const entries = allEntries.filter(isUserFile);
  const paths = entries.map(splitPath);
  if (paths.some(path => path.at(-1) === RECORDS_FILE_NAME)) return null;
  assertImportable(entries);

  // As when it is unzipped: loose entries get a directory with the ZIP's name.
  const hasOneRoot = paths.every(
    path => path.length > 1 && path[0] === paths[0]?.[0],
  );
  const rootSegments = hasOneRoot ? [] : [removeExtension(zip.name)];

  return {
    refusals: [],
    files: entries.map(entry => {
      const segments = [...rootSegments, ...splitPath(entry)];
      const name = segments.pop() ?? '';
      return {
        name,
        directoryPath: toDirectoryPath(segments),
        copySize: entry.size,
        async open(staging) {
          const uri = await staging.reserveUri(entry.size);
          await extractZipEntry(services, {
            zipUri: zip.uri,
            entry,
            destinationUri: uri,
            signal,
          });
          return {
            name,
            uri,
            modifiedAtMs: entry.modifiedAtMs,
            isTemporary: true,
          };
        },
      };
    }),
  };
}
