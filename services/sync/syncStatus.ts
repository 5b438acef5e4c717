/** Runs the engine once and turns the outcome into a status. */

import type {Archive} from '@/services/archive/archive';
import {
  SyncPausedError,
  type StorePauseReason,
} from '@/services/capabilities/sync';
import {CancelledError} from '@/utils/cancellation';
import {isDiskFullError, logError} from '@/utils/errors';

import {getSyncBacklog, type SyncBacklog} from './backlog';
import {connectStore, type SyncServices} from './connectStore';
import {syncOnce} from './syncOnce';
import type {SyncOptions, SyncProgress, SyncResult} from './syncRun';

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

/** Rejects only when it is cancelled or the database fails. */
export async function attemptSync(
  services: SyncServices,
  options: SyncOptions = {},
): Promise<SyncStatus> {
  const {archive} = services;
  try {
    const connection = await connectStore(services);
    if (connection === null) return {state: 'notSetUp'};
    const {store, canTransferFullSize} = connection;
    const result = await syncOnce(archive, store, {
      ...options,
      canTransferFullSize,
    });
    return await describeResult(archive, result, canTransferFullSize);
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    return {
      state: 'paused',
      reason: getPauseReason(error),
      backlog: await getSyncBacklog(archive.db),
    };
  }
}
