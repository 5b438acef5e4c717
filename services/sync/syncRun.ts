/** What the steps of one sync share. */

import times from 'lodash/times';

import type {Archive} from '@/services/archive/archive';
import {SyncPausedError, type SyncStore} from '@/services/capabilities/sync';
import {throwIfCancelled} from '@/utils/cancellation';
import {isDiskFullError} from '@/utils/errors';

import {BUCKET_SIZE} from './storePaths';

const MAX_CONCURRENT_CALLS = 6;
const TIME_SLICE_MS = 30_000;

export type SyncProgress = {
  phase:
    | 'receiving'
    | 'preparing'
    | 'sending'
    | 'uploading'
    | 'downloading'
    | 'transferring';
  remainingCount: number;
};

export type SyncResult = {
  isStoreFull: boolean;
  /** A step stopped at the end of its time slice. */
  hasMoreWork: boolean;
  /** Files that the cloud is still uploading or downloading. */
  transferringCount: number;
  /** Record files that are torn and may hold a change that this device lacks. */
  tornRecordCount: number;
};

export type SyncRun = {
  archive: Archive;
  store: SyncStore;
  /** False while originals and developed files wait for Wi-Fi. */
  canTransferFullSize: boolean;
  bucketSize: number;
  signal?: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
  onMediaArrived?: () => void;
  /** Ids of the records that have a file which could not be read yet. */
  unreadRecordIds: Set<string>;
  /** Hashes of the record files that the cloud is still downloading. */
  downloadingHashes: Set<string>;
  hasMediaArrived: boolean;
  /** Failures of single files, reported once everything else has synced. */
  fileErrors: unknown[];
  result: SyncResult;
};

export type SyncOptions = Partial<
  Pick<
    SyncRun,
    | 'canTransferFullSize'
    | 'bucketSize'
    | 'signal'
    | 'onProgress'
    | 'onMediaArrived'
  >
>;

export function createSyncRun(
  archive: Archive,
  store: SyncStore,
  options: SyncOptions = {},
): SyncRun {
  return {
    archive,
    store,
    canTransferFullSize: true,
    bucketSize: BUCKET_SIZE,
    ...options,
    unreadRecordIds: new Set(),
    downloadingHashes: new Set(),
    hasMediaArrived: false,
    fileErrors: [],
    result: {
      isStoreFull: false,
      hasMoreWork: false,
      transferringCount: 0,
      tornRecordCount: 0,
    },
  };
}

/** After a failure it starts no more calls, and waits for those in flight. */
export async function mapConcurrently<Value, Result>(
  {signal}: Pick<SyncRun, 'signal'>,
  values: Value[],
  mapValue: (value: Value) => Promise<Result>,
): Promise<Result[]> {
  const entries = values.entries();
  const results: Result[] = [];
  const errors: unknown[] = [];
  // The workers share one iterator, so each value is taken once.
  async function runWorker() {
    for (const [index, value] of entries) {
      if (errors.length > 0) return;
      throwIfCancelled(signal);
      results[index] = await mapValue(value);
    }
  }
  await Promise.all(
    times(MAX_CONCURRENT_CALLS, () =>
      runWorker().catch((error: unknown) => errors.push(error)),
    ),
  );
  if (errors.length > 0) throw errors[0];
  return results;
}

/** Keeps one bad file from blocking the rest. Rethrows an error that affects all. */
export function deferFileError(run: SyncRun, error: unknown): void {
  if (error instanceof SyncPausedError || isDiskFullError(error)) throw error;
  run.fileErrors.push(error);
}

/** A full store ends `step` only: reading and removing files still work. */
export async function runUntilFull(
  run: SyncRun,
  step: () => Promise<unknown>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    const isFull = error instanceof SyncPausedError && error.reason === 'full';
    if (!isFull) throw error;
    run.result.isStoreFull = true;
  }
}

/**
 * Calls `processBatch` until it returns false or the time slice ends, so that
 * hours of transfer in one direction never hold up the other.
 */
export async function runTimeSlice(
  run: SyncRun,
  processBatch: () => Promise<boolean>,
): Promise<void> {
  const deadlineMs = run.archive.getTime() + TIME_SLICE_MS;
  while (await processBatch()) {
    throwIfCancelled(run.signal);
    if (run.archive.getTime() > deadlineMs) {
      run.result.hasMoreWork = true;
      return;
    }
  }
}
