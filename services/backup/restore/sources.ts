/** An exported archive, as a ZIP file or a directory, however it was kept. */

import type {ExternalFiles} from '@/services/capabilities/exports';
import {
  ARCHIVE_NAME_PREFIX,
  RECORDS_FILE_NAME,
} from '@/services/export/archiveLayout';
import {extractZipEntry} from '@/services/export/zip/extractZipEntry';
import {
  listZipEntries,
  ZipFormatError,
  type ZipEntry,
} from '@/services/export/zip/zipDirectory';
import {METHOD_DEFLATED, METHOD_STORED} from '@/services/export/zip/zipFormat';
import {assertFreeSpace} from '@/services/media/freeSpace';
import type {Services} from '@/services/services';
import {isDiskFullError, logError, UserFacingError} from '@/utils/errors';

const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
const MAX_SEARCH_DEPTH = 3;

/** Copies a file of the archive to a local URI. False if missing or damaged. */
export type ExtractFile = (
  path: string,
  destinationUri: string,
) => Promise<boolean>;

/** What was chosen is no export at all, so Import may know what to do with it. */
export class NotABackupError extends UserFacingError {}

/** True for a path in an export, whether or not that was finished. */
function isExportPath(path: string): boolean {
  return (
    path.includes(ARCHIVE_NAME_PREFIX) || /(^|\/)thumbnails(\/|$)/.test(path)
  );
}

/** `prefixes` are the directories that hold a records file. */
function requireOneArchive(
  [prefix, ...others]: string[],
  paths: string[],
): string {
  if (prefix === undefined) {
    const ErrorClass = paths.some(isExportPath)
      ? UserFacingError
      : NotABackupError;
    throw new ErrorClass(
      `There is no ${RECORDS_FILE_NAME} here. Choose a ZIP or folder that “Export everything” finished writing.`,
    );
  }
  // An archive at the top level is the one that was chosen.
  if (prefix === '' || others.includes('')) return '';
  if (others.length > 0) {
    throw new UserFacingError(
      'There are several archives here. Choose the folder of the one to restore.',
    );
  }
  return prefix;
}

function assertExtractable(path: string, {isEncrypted, method}: ZipEntry) {
  if (ESCAPING_PATH.test(path)) {
    throw new UserFacingError(
      'This ZIP names a file outside its own folder, so Spolia did not open it. Choose another copy.',
    );
  }
  if (isEncrypted || ![METHOD_STORED, METHOD_DEFLATED].includes(method)) {
    throw new UserFacingError(
      'This ZIP has a password or a compression that Spolia cannot read. Unzip it, then choose Folder.',
    );
  }
}

export async function openZipSource(
  services: Services<'streams'>,
  zipUri: string,
  signal: AbortSignal | undefined,
): Promise<ExtractFile> {
  const {files} = services.archive;
  const entries = await listZipEntries(files, zipUri).catch(
    async (cause: unknown) => {
      if (!(cause instanceof ZipFormatError)) throw cause;
      const start = await files.readBytes(zipUri, {offset: 0, length: 2});
      const ErrorClass = 'PK'.startsWith(String.fromCharCode(...start))
        ? UserFacingError
        : NotABackupError;
      throw new ErrorClass(
        'This file is damaged or is not a ZIP. Copy it again, or choose another copy.',
        {cause},
      );
    },
  );
  // Some Windows tools separate with backslashes.
  const entriesByPath = new Map(
    entries.map(entry => [entry.path.replaceAll('\\', '/'), entry]),
  );
  entriesByPath.forEach((entry, path) => assertExtractable(path, entry));
  const prefix = requireOneArchive(
    [...entriesByPath.keys()]
      .filter(path => `/${path}`.endsWith(`/${RECORDS_FILE_NAME}`))
      .map(path => path.slice(0, -RECORDS_FILE_NAME.length)),
    [...entriesByPath.keys()],
  );

  return async (path, destinationUri) => {
    const entry = entriesByPath.get(prefix + path);
    if (!entry) return false;
    await assertFreeSpace(files, entry.size);
    try {
      await extractZipEntry(services, {zipUri, entry, destinationUri, signal});
      return true;
    } catch (error) {
      if (!(error instanceof ZipFormatError)) throw error;
      logError('Skipped a damaged ZIP entry', error);
      return false;
    }
  };
}

/** Unzipping wraps an archive in a directory, and users choose its parent. */
async function findPrefixes(
  externalFiles: ExternalFiles,
  rootUri: string,
  segments: string[] = [],
): Promise<string[]> {
  const entries = await externalFiles.listDirectory(
    rootUri,
    segments.join('/'),
  );
  if (entries.some(({name}) => name === RECORDS_FILE_NAME)) {
    return [segments.map(segment => `${segment}/`).join('')];
  }
  if (segments.length === MAX_SEARCH_DEPTH) return [];
  const directories = entries.filter(
    ({name, isDirectory}) => isDirectory && name !== '__MACOSX',
  );
  const prefixes = await Promise.all(
    directories
      .filter(
        ({name}) =>
          directories.length === 1 || name.startsWith(ARCHIVE_NAME_PREFIX),
      )
      .map(({name}) =>
        findPrefixes(externalFiles, rootUri, [...segments, name]),
      ),
  );
  return prefixes.flat();
}

export async function openDirectorySource(
  externalFiles: ExternalFiles,
  rootUri: string,
): Promise<ExtractFile> {
  const entries = await externalFiles.listDirectory(rootUri, '');
  const prefix = requireOneArchive(
    await findPrefixes(externalFiles, rootUri),
    entries.map(({name}) => name),
  );
  return async (path, destinationUri) => {
    try {
      return await externalFiles.readFile(
        rootUri,
        prefix + path,
        destinationUri,
      );
    } catch (cause) {
      if (isDiskFullError(cause)) throw cause;
      throw new UserFacingError(
        'Spolia could not read from that folder. Check that it is still connected, then restore again to carry on.',
        {cause},
      );
    }
  };
}
