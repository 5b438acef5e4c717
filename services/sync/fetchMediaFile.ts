/** Gets one file from the store now, outside the order of a sync. */

import type {Archive} from '@/services/archive/archive';
import {
  SyncPausedError,
  type StorePauseReason,
  type SyncStore,
} from '@/services/capabilities/sync';
import {assertFreeSpace} from '@/services/media/freeSpace';
import type {HashedFile} from '@/services/media/mediaIntegrity';
import {getMediaShard} from '@/services/media/mediaTracking';
import {throwIfCancelled, waitUnlessAborted} from '@/utils/cancellation';

import {connectStore, type SyncServices} from './connectStore';
import {downloadFile} from './downloadFile';
import {recordArrivals} from './mediaRows';
import {getShardPath} from './storePaths';

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 240;

export type FetchFailure =
  StorePauseReason | 'notSetUp' | 'needsWifi' | 'notInStore' | 'timeout';

export type FetchOptions = {
  signal?: AbortSignal;
  /** Overrides the setting, for a file that the user has asked for by name. */
  allowsMobileData?: boolean;
  /** Puts the file there, and leaves the archive as it is. */
  destinationUri?: string;
};

/** iCloud only starts a download, so a listed file is asked for until it comes. */
async function pollForFile(
  source: {archive: Archive; store: SyncStore},
  file: HashedFile,
  {signal = new AbortController().signal, destinationUri}: FetchOptions,
): Promise<FetchFailure | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    throwIfCancelled(signal);
    const outcome = await downloadFile(source, file, destinationUri);
    if (outcome === 'arrived') return null;
    if (outcome === 'torn') return 'notInStore';
    const entries = await source.store.listDirectory(
      getShardPath(getMediaShard(file)),
    );
    if (!entries.some(({name}) => name === file.name)) return 'notInStore';
    await waitUnlessAborted(POLL_INTERVAL_MS, signal);
  }
  return 'timeout';
}

/** Resolves to null once `file` has arrived intact. It replaces a local copy. */
export async function fetchMediaFile(
  services: SyncServices,
  file: HashedFile,
  options: FetchOptions = {},
): Promise<FetchFailure | null> {
  const {archive} = services;
  try {
    const connection = await connectStore(services);
    if (connection === null) return 'notSetUp';
    const {store, canTransferFullSize} = connection;
    if (!canTransferFullSize && !options.allowsMobileData) return 'needsWifi';
    await assertFreeSpace(archive.files);
    const failure = await pollForFile({archive, store}, file, options);
    if (failure === null && options.destinationUri === undefined)
      await recordArrivals(archive, [file]);
    return failure;
  } catch (error) {
    if (error instanceof SyncPausedError) return error.reason;
    throw error;
  }
}
