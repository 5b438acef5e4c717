/** When sync runs: after a change, on a network event, on request and on a timer. */

import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';

import {subscribeToChanges, type Archive} from '@/services/archive/archive';
import type {NetworkType} from '@/services/capabilities/sync';
import type {SyncServices} from '@/services/sync/connectStore';
import {
  setSyncLocation,
  type StoredLocation,
  type SyncSettings,
} from '@/services/sync/syncSettings';
import {
  attemptSync,
  getPauseReason,
  type SyncStatus,
} from '@/services/sync/syncStatus';
import {CancelledError} from '@/utils/cancellation';
import {createSerialRunner} from '@/utils/serialRunner';

import {getSyncQueue} from './syncQueue';

const CHANGE_DEBOUNCE_MS = 1500;
const MAX_CHANGE_DELAY_MS = 15_000;
const TRANSFER_POLL_INTERVAL_MS = 3000;
const POLL_INTERVAL_MS = 30_000;

type SyncListeners = {
  onStatus: (status: SyncStatus) => void;
  onMediaArrived: () => void;
};

export type SyncTask = {requestSync: () => void; stopTask: () => void};

function getPollDelayMs(status: SyncStatus, previous: SyncStatus | undefined) {
  if (status.state !== 'syncing') return POLL_INTERVAL_MS;
  if (status.hasMoreWork) return 0;
  return isEqual(status, previous)
    ? POLL_INTERVAL_MS
    : TRANSFER_POLL_INTERVAL_MS;
}

/** For as long as the sync settings stay the same. */
export function startSyncTask(
  services: SyncServices,
  {onStatus, onMediaArrived}: SyncListeners,
): SyncTask {
  const {archive, device} = services;
  const {runExclusively, cancelJobs} = getSyncQueue(archive);
  let lastStatus: SyncStatus | undefined;
  let networkType: NetworkType | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasNewChange = false;
  let isStopped = false;

  function finishAttempt(status: SyncStatus) {
    if (isStopped) return;
    timer = setTimeout(requestSync, getPollDelayMs(status, lastStatus));
    lastStatus = status;
    // Between time slices the last count stays on screen.
    if (status.state === 'syncing' && status.hasMoreWork) return;
    onStatus(
      hasNewChange && status.state === 'upToDate' ? {state: 'syncing'} : status,
    );
  }

  async function runAttempt(signal: AbortSignal) {
    clearTimeout(timer);
    if (isStopped) return;
    hasNewChange = false;
    networkType = await device.network.getType();
    const status = await attemptSync(services, {
      signal,
      onMediaArrived,
      onProgress(progress) {
        if (!signal.aborted) onStatus({state: 'syncing', progress});
      },
    });
    finishAttempt(status);
  }

  const requestSync = createSerialRunner(
    () => runExclusively(runAttempt),
    error => {
      if (error instanceof CancelledError) requestSync();
      else finishAttempt({state: 'paused', reason: getPauseReason(error)});
    },
  );
  const requestDebouncedSync = debounce(requestSync, CHANGE_DEBOUNCE_MS, {
    maxWait: MAX_CHANGE_DELAY_MS,
  });

  const unsubscribeFromChanges = subscribeToChanges(
    archive,
    (changes, origin) => {
      if (origin === 'sync' || changes.length === 0) return;
      if (!hasNewChange && lastStatus?.state === 'upToDate')
        onStatus({state: 'syncing'});
      hasNewChange = true;
      requestDebouncedSync();
    },
  );
  const unsubscribeFromNetwork = device.network.subscribeToType(type => {
    if (type === networkType) return;
    networkType = type;
    // The running attempt may be transferring originals over what was Wi-Fi.
    cancelJobs();
    requestSync();
  });

  requestSync();
  return {
    requestSync,
    stopTask() {
      isStopped = true;
      unsubscribeFromChanges();
      unsubscribeFromNetwork();
      requestDebouncedSync.cancel();
      clearTimeout(timer);
      cancelJobs();
    },
  };
}

/** Stops any running sync first. Null disconnects. */
export function changeSyncLocation(
  archive: Archive,
  location: StoredLocation | null,
): Promise<SyncSettings> {
  const {runExclusively, cancelJobs} = getSyncQueue(archive);
  cancelJobs();
  return runExclusively(() => setSyncLocation(archive, location));
}
