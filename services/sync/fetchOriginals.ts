/** Brings items' full-size files to this device when something needs them. */

import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {getItems} from '@/services/archive/items';
import {runInBatches} from '@/services/database/batches';
import {getMediaPath} from '@/services/media/mediaFiles';
import {
  hasMediaFile,
  listHashedFiles,
  type HashedFile,
} from '@/services/media/mediaIntegrity';
import type {JobOptions} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';

import type {SyncServices} from './connectStore';
import {
  fetchMediaFile,
  type FetchFailure,
  type FetchOptions,
} from './fetchMediaFile';
import {mapConcurrently} from './syncRun';

type Options = JobOptions & Pick<FetchOptions, 'allowsMobileData'>;

const PAUSED_MESSAGE =
  'The original cannot be downloaded while syncing is paused. See Settings.';

export const FETCH_MESSAGES: Record<FetchFailure, string> = {
  notSetUp:
    'The original is not on this device. Set up sync, restore a backup or import it again.',
  unresponsive:
    'The original is in your sync folder, whose app is not responding.',
  offline: 'The original is in your sync folder, which is offline.',
  needsWifi: 'The original is in your sync folder, and waits for Wi-Fi.',
  notInStore: 'The original has not reached your sync folder yet.',
  timeout: 'The original is still downloading. Try again in a moment.',
  full: PAUSED_MESSAGE,
  signedOut: PAUSED_MESSAGE,
  directoryGone: PAUSED_MESSAGE,
};

async function listAbsentFiles(
  archive: Archive,
  itemIds: readonly string[],
  signal?: AbortSignal,
) {
  const absentFiles: HashedFile[] = [];
  async function checkBatch(ids: string[]) {
    const files = (await getItems(archive, ids))
      .flatMap(listHashedFiles)
      .filter(({directory}) => directory !== 'thumbnails');
    const presence = await Promise.all(
      files.map(file => hasMediaFile(archive.files, file)),
    );
    absentFiles.push(...files.filter((_, index) => !presence[index]));
  }
  await runInBatches(itemIds, checkBatch, {signal});
  return uniqBy(absentFiles, getMediaPath);
}

/**
 * Fetches what it can of the originals and developed files of `itemIds`.
 * Resolves to null if all are on this device, or else to the first failure.
 */
export async function fetchOriginals(
  services: SyncServices,
  itemIds: readonly string[],
  options: Options = {},
): Promise<FetchFailure | null> {
  const {signal, onProgress} = options;
  const files = await listAbsentFiles(services.archive, itemIds, signal);
  let completed = 0;
  const failures = await mapConcurrently({signal}, files, async file => {
    onProgress?.({completed, total: files.length});
    const failure = await fetchMediaFile(services, file, options);
    completed += 1;
    return failure;
  });
  return failures.find(failure => failure !== null) ?? null;
}

/** As `fetchOriginals`, but rejects with a message that names the cause. */
export async function requireOriginals(
  services: SyncServices,
  itemIds: readonly string[],
  options?: Options,
): Promise<void> {
  const failure = await fetchOriginals(services, itemIds, options);
  if (failure !== null) throw new UserFacingError(FETCH_MESSAGES[failure]);
}
