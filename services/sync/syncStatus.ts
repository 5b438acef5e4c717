/** Runs the engine once and turns the outcome into a status. */

import type {Archive} from '@/services/archive/archive';
import {
  SyncPausedError,
  type StorePauseReason,
  type SyncLocation,
} from '@/services/capabilities/sync';
import type {Services} from '@/services/services';
import {CancelledError} from '@/utils/cancellation';
import {isDiskFullError, logError} from '@/utils/errors';

import {getSyncBacklog, type SyncBacklog} from './backlog';
import {syncOnce, type SyncOptions} from './syncOnce';
import type {SyncProgress, SyncResult} from './syncRun';
import {getSyncSettings} from './syncSettings';

export type SyncServices = Services<'syncProvider' | 'network'>;
export type PauseReason = StorePauseReason | 'deviceFull' | 'error';

export type SyncStatus =
  | {state: 'notSetUp'}
  | {state: 'syncing'; progress?: SyncProgress; hasMoreWork?: boolean}
  | {state: 'waitingForWifi'; backlog: SyncBacklog}
  | {state: 'paused'; reason: PauseReason; backlog?: SyncBacklog}
  | {
      state: 'upToDate';
      syncedAtMs: number;
      backlog: SyncBacklog;
      tornRecordCount: number;
    };

export function getPauseReason(error: unknown): PauseReason {
  if (error instanceof SyncPausedError) return error.reason;
  if (isDiskFullError(error)) return 'deviceFull';
  logError('Sync failed', error);
  return 'error';
}

async function describeResult(
  archive: Archive,
  result: SyncResult,
  canTransferFullSize: boolean,
): Promise<SyncStatus> {
  const {hasMoreWork, transferringCount, tornRecordCount} = result;
  if (hasMoreWork) return {state: 'syncing', hasMoreWork};
  const backlog = await getSyncBacklog(archive.db);
  if (result.isStoreFull) return {state: 'paused', reason: 'full', backlog};
  if (transferringCount > 0) {
    return {
      state: 'syncing',
      progress: {phase: 'transferring', remainingCount: transferringCount},
    };
  }
  if (!canTransferFullSize && backlog.uploadCount + backlog.downloadCount > 0) {
    return {state: 'waitingForWifi', backlog};
  }
  if (backlog.unsentCount > 0) {
    return {
      state: 'syncing',
      progress: {phase: 'preparing', remainingCount: backlog.unsentCount},
    };
  }
  return {
    state: 'upToDate',
    syncedAtMs: archive.getTime(),
    backlog,
    tornRecordCount,
  };
}

async function syncWithLocation(
  {archive, device}: SyncServices,
  location: SyncLocation,
  allowsMobileData: boolean,
  options: SyncOptions,
) {
  const networkType = await device.network.getType();
  if (networkType === 'none') throw new SyncPausedError('offline');
  const canTransferFullSize = networkType === 'wifi' || allowsMobileData;
  const store = device.syncProvider.openStore(location);
  const result = await syncOnce(archive, store, {
    ...options,
    canTransferFullSize,
  });
  return describeResult(archive, result, canTransferFullSize);
}

/** Rejects only when it is cancelled or the database fails. */
export async function attemptSync(
  services: SyncServices,
  options: SyncOptions = {},
): Promise<SyncStatus> {
  const {db} = services.archive;
  const {location, allowsMobileData} = await getSyncSettings(db);
  if (location === null) return {state: 'notSetUp'};
  try {
    return await syncWithLocation(
      services,
      location,
      allowsMobileData,
      options,
    );
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    return {
      state: 'paused',
      reason: getPauseReason(error),
      backlog: await getSyncBacklog(db),
    };
  }
}
