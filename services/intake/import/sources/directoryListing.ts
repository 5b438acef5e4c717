import sortBy from 'lodash/sortBy';

import type {
  ExternalDirectory,
  ExternalEntry,
  ExternalFiles,
} from '@/services/capabilities/exports';
import {
  ARCHIVE_NAME_PREFIX,
  RECORDS_FILE_NAME,
} from '@/services/export/archiveLayout';
import {throwIfCancelled} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';

import {REASONS} from '../outcomes';
import {getFileKind} from './fileKinds';
import {MAX_LISTED_FILE_COUNT, toDirectoryPath, type Listing} from './listing';
import type {SourceFile} from './sourceFile';

function toSourceFile(
  externalFiles: ExternalFiles,
  root: ExternalDirectory,
  segments: string[],
  {name, size, modifiedAtMs}: ExternalEntry,
): SourceFile {
  return {
    name,
    directoryPath: toDirectoryPath([root.name, ...segments]),
    copySize: size ?? undefined,
    async open(staging) {
      const uri = await staging.reserveUri(size ?? 0);
      const path = [...segments, name].join('/');
      if (!(await externalFiles.readFile(root.uri, path, uri))) {
        throw new UserFacingError(REASONS.missing);
      }
      return {
        name,
        uri,
        modifiedAtMs: modifiedAtMs ?? undefined,
        isTemporary: true,
      };
    },
  };
}

/** Lists `root` with its subdirectories. Null if it holds only a backup. */
export async function listDirectoryFiles(
  externalFiles: ExternalFiles,
  root: ExternalDirectory,
  signal: AbortSignal | undefined,
): Promise<Listing | null> {
  const files: SourceFile[] = [];
  const backupPaths: string[] = [];
  const pendingPaths: string[][] = [[]];

  for (const segments of pendingPaths) {
    throwIfCancelled(signal);
    const path = segments.join('/');
    const entries = await externalFiles.listDirectory(root.uri, path);
    if (entries.some(({name}) => name === RECORDS_FILE_NAME)) {
      backupPaths.push(path);
      continue;
    }
    for (const entry of sortBy(entries, 'name')) {
      if (getFileKind(entry.name) === 'system') continue;
      if (entry.isDirectory) pendingPaths.push([...segments, entry.name]);
      else files.push(toSourceFile(externalFiles, root, segments, entry));
    }
    if (files.length + pendingPaths.length > MAX_LISTED_FILE_COUNT) {
      throw new UserFacingError(REASONS.tooManyFiles);
    }
  }

  // Restore finds a backup at the top, or in a directory with its original name.
  const isRestorable = (path: string) =>
    path === '' || path.startsWith(ARCHIVE_NAME_PREFIX);
  if (files.length === 0 && backupPaths.some(isRestorable)) return null;
  return {
    files,
    refusals: backupPaths.map(name => ({
      name,
      status: 'skipped',
      reason: REASONS.nestedBackup,
    })),
  };
}
