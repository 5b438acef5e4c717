import type {Unsubscribe} from './system';

export type StorePauseReason =
  'full' | 'offline' | 'unresponsive' | 'signedOut' | 'directoryGone';

/** How a store rejects a call that can succeed once `reason` has passed. */
export class SyncPausedError extends Error {
  readonly reason: StorePauseReason;

  constructor(reason: StorePauseReason, cause?: unknown) {
    super(`The sync store is unavailable: ${reason}`, {cause});
    this.reason = reason;
  }
}

export type StoreEntry = {
  name: string;
  isDirectory: boolean;
  /** Null where it is unknown, as for a file that has not been downloaded. */
  size: number | null;
};

export type StoreStatus = {
  pauseReason: StorePauseReason | null;
  /** Those of the given paths that the cloud has not received yet. */
  pendingPaths: string[];
};

/** The user's own directory. A path is relative, with "/" between segments. */
export type SyncStore = {
  getStatus(writtenPaths: string[]): Promise<StoreStatus>;
  /** Empty for a missing directory. */
  listDirectory(path: string): Promise<StoreEntry[]>;
  /** `putRecord` and `putFile` create parents and replace an existing file. */
  putRecord(path: string, text: string): Promise<void>;
  putFile(path: string, sourceUri: string): Promise<void>;
  /** Null when the file is missing or its download has only been started. */
  getRecord(path: string): Promise<string | null>;
  /** False in the same cases. No file may exist at `destinationUri`. */
  getFile(path: string, destinationUri: string): Promise<boolean>;
  /** Accepts a missing file. */
  removeFile(path: string): Promise<void>;
  /** iOS only: frees the cloud's own copy on this device. False if it is kept. */
  evictFile?(path: string): Promise<boolean>;
};

export type SyncLocation = {
  /** Meaningful only to the provider. */
  id: string;
  /** Shown to users. */
  name: string;
};

export type SyncProvider = {
  kind: 'icloud' | 'directory';
  /** Null when the user cancels. */
  chooseLocation(): Promise<SyncLocation | null>;
  openStore(location: SyncLocation): SyncStore;
};

export type NetworkType = 'wifi' | 'mobile' | 'none';

export type SyncCapabilities = {
  /**
   * At most one of each kind. A location that was stored without its
   * provider's kind belongs to the first.
   */
  syncProviders: [SyncProvider, ...SyncProvider[]];
  network: {
    getType(): Promise<NetworkType>;
    /** `listener` may also be called when the type has not changed. */
    subscribeToType(listener: (type: NetworkType) => void): Unsubscribe;
  };
  /** Starts or stops the system's periodic runs in the background. */
  setBackgroundSyncEnabled: (isEnabled: boolean) => Promise<void>;
};
