import {
  SyncPausedError,
  type StorePauseReason,
  type SyncStore,
} from '@/services/capabilities/sync';

const PAUSE_REASON_BY_MODE = {
  normal: null,
  slow: null,
  full: 'full',
  offline: 'offline',
  'signed out': 'signedOut',
  'folder gone': 'directoryGone',
} satisfies Record<string, StorePauseReason | null>;

const SLOW_CALL_DELAY_MS = 300;

export type SyncMode = keyof typeof PAUSE_REASON_BY_MODE;
export const SYNC_MODES = Object.keys(PAUSE_REASON_BY_MODE) as SyncMode[];

/** Makes `store` slow, full or unreachable, as `getMode` says at each call. */
export function applySyncMode(
  store: SyncStore,
  getMode: () => SyncMode,
): SyncStore {
  async function runCall<Result>(
    access: 'read' | 'write',
    call: () => Promise<Result>,
  ) {
    if (getMode() === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_CALL_DELAY_MS));
    }
    const reason = PAUSE_REASON_BY_MODE[getMode()];
    if (reason === null || (reason === 'full' && access === 'read'))
      return call();
    throw new SyncPausedError(reason);
  }

  return {
    async getStatus(paths) {
      const pauseReason = PAUSE_REASON_BY_MODE[getMode()];
      return pauseReason
        ? {pauseReason, pendingPaths: []}
        : store.getStatus(paths);
    },
    listDirectory: path => runCall('read', () => store.listDirectory(path)),
    getRecord: path => runCall('read', () => store.getRecord(path)),
    getFile: (path, uri) => runCall('read', () => store.getFile(path, uri)),
    putRecord: (path, text) =>
      runCall('write', () => store.putRecord(path, text)),
    putFile: (path, uri) => runCall('write', () => store.putFile(path, uri)),
    // Like a read, a removal needs no free space.
    removeFile: path => runCall('read', () => store.removeFile(path)),
  };
}
