import {
  SyncPausedError,
  type StorePauseReason,
} from '@/services/capabilities/sync';

const REASON_BY_CODE = new Map<unknown, StorePauseReason>([
  ['ERR_ICLOUD_UNAVAILABLE', 'signedOut'],
  ['ERR_LISTING_INCOMPLETE', 'offline'],
]);

/** Rethrows `error`, as a `SyncPausedError` if its code names a reason. */
export function rethrowNativeError(error: unknown): never {
  const reason =
    error instanceof Error && 'code' in error && REASON_BY_CODE.get(error.code);
  throw reason ? new SyncPausedError(reason, error) : error;
}
