/** Kept in the database, so they change atomically with what is known of the store. */

import type {Archive} from '@/services/archive/archive';
import type {SyncLocation} from '@/services/capabilities/sync';
import type {Database} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {
  pendingUploads,
  syncBuckets,
  syncFiles,
} from '@/services/database/schema/sync';

import {requestFullMediaCheck} from './checkMedia';
import {requeueRecords} from './recordQueries';

const SETTINGS_KEY = 'syncSettings';

export type SyncSettings = {
  /** Null while sync is not set up. */
  location: SyncLocation | null;
  allowsMobileData: boolean;
  isReminderDismissed: boolean;
};

export type SyncPreferences = Partial<Omit<SyncSettings, 'location'>>;

const DEFAULT_SETTINGS: SyncSettings = {
  location: null,
  allowsMobileData: false,
  isReminderDismissed: false,
};

export async function getSyncSettings(db: Database): Promise<SyncSettings> {
  const text = await getLocalValue(db, SETTINGS_KEY);
  return text === null ? DEFAULT_SETTINGS : (JSON.parse(text) as SyncSettings);
}

async function patchSettings(tx: Database, patch: Partial<SyncSettings>) {
  const settings = {...(await getSyncSettings(tx)), ...patch};
  await setLocalValue(tx, SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}

export function setSyncPreferences(
  archive: Archive,
  preferences: SyncPreferences,
): Promise<SyncSettings> {
  return archive.runTransaction(tx => patchSettings(tx, preferences));
}

/**
 * Forgets the previous store, so that the next sync merges the whole archive
 * with `location`. Null disconnects. Must not overlap a sync.
 */
export function setSyncLocation(
  archive: Archive,
  location: SyncLocation | null,
): Promise<SyncSettings> {
  return archive.runTransaction(async tx => {
    await tx.delete(syncFiles);
    await tx.delete(syncBuckets);
    await tx.delete(pendingUploads);
    await requestFullMediaCheck(tx);
    await requeueRecords(tx);
    return patchSettings(tx, {location, isReminderDismissed: true});
  });
}
