import type {FileStore} from '@/services/capabilities/storage';
import type {Unsubscribe} from '@/services/capabilities/system';
import type {QueuedDatabase} from '@/services/database/database';
import type {RecordChange} from '@/services/records/records';

/** Decides how a change is stamped and whether it is queued for sync. */
export type ChangeOrigin = 'user' | 'background' | 'sync' | 'restore';

type ChangeListener = (changes: RecordChange[], origin: ChangeOrigin) => void;

export type Archive = QueuedDatabase & {
  files: FileStore;
  deviceId: string;
  /** Stamps edits. New at each launch, so no copy of a database shares it. */
  editorId: string;
  createId: () => string;
  /** Milliseconds since the epoch. */
  getTime: () => number;
  changeListeners: Set<ChangeListener>;
};

/** `listener` runs after each committed write. */
export function subscribeToChanges(
  archive: Archive,
  listener: ChangeListener,
): Unsubscribe {
  archive.changeListeners.add(listener);
  return () => {
    archive.changeListeners.delete(listener);
  };
}

/** Tells listeners, with no record change, that data derived from pictures is new. */
export function notifyDerivedChange(archive: Archive): void {
  archive.changeListeners.forEach(listener => listener([], 'background'));
}

export function getTimestamp(archive: Archive): string {
  return new Date(archive.getTime()).toISOString();
}
