/** Where exported files are written: a ZIP file or a chosen directory. */

import type {BytePlan} from '@/services/capabilities/exports';
import type {Services} from '@/services/services';
import {logError, UserFacingError} from '@/utils/errors';

import {runWithTemporaryUri} from './temporaryUri';
import {planCopy, writePlan} from './writePlan';
import {createZipWriter} from './zip/zipWriter';

export type Destination = {
  writeFile(path: string, plan: BytePlan): Promise<void>;
  copyFile(path: string, sourceUri: string, size: number): Promise<void>;
};

/** Writes a ZIP file at `uri` with the files that `fill` adds. */
export async function writeZipFile<Result>(
  {archive, device}: Services<'streams'>,
  uri: string,
  signal: AbortSignal | undefined,
  fill: (destination: Destination) => Promise<Result>,
): Promise<Result> {
  const modifiedAt = new Date(archive.getTime());
  const zip = createZipWriter(device.streams, uri, {modifiedAt, signal});
  const result = await fill({
    writeFile: (path, plan) => zip.addEntry(path, plan),
    copyFile: (path, sourceUri, size) =>
      zip.addEntry(path, planCopy(sourceUri, size)),
  });
  await zip.finish();
  return result;
}

/** `prefix` is empty, or a subdirectory's path with a trailing slash. */
export function createDirectoryDestination(
  {archive, device}: Services<'streams' | 'externalFiles'>,
  {rootUri, prefix}: {rootUri: string; prefix: string},
  signal: AbortSignal | undefined,
): Destination {
  async function copyFile(path: string, sourceUri: string) {
    try {
      await device.externalFiles.writeFile(rootUri, prefix + path, sourceUri);
    } catch (error) {
      logError(`Cannot write ${path}`, error);
      throw new UserFacingError(
        'Spolia could not write to that folder. Check that it has room and is still connected, then try again.',
      );
    }
  }

  return {
    copyFile,
    writeFile: (path, plan) =>
      runWithTemporaryUri(archive, async uri => {
        await writePlan(device.streams, uri, plan, {signal});
        await copyFile(path, uri);
      }),
  };
}
