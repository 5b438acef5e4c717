/** Kept in the database, so they change atomically with what is known of the store. */

import type {Archive} from '@/services/archive/archive';
import type {SyncLocation, SyncProvider} from '@/services/capabilities/sync';
import {requeueRecords} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {
  pendingUploads,
  syncBuckets,
  syncFiles,
} from '@/services/database/schema/sync';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {requestMediaCheck} from '@/services/media/mediaTracking';
import {joinUri} from '@/utils/uri';

const SETTINGS_KEY = 'syncSettings';

/** Release 1.0.0 stored no `kind`. */
export type StoredLocation = SyncLocation & {kind?: SyncProvider['kind']};

export type SyncSettings = {
  /** Null while sync is not set up. */
  location: StoredLocation | null;
  allowsMobileData: boolean;
  /** Full-size files stay in the store until something needs them. */
  downloadsOnDemand: boolean;
  isReminderDismissed: boolean;
};

export type SyncPreferences = Partial<Omit<SyncSettings, 'location'>>;

const DEFAULT_SETTINGS: SyncSettings = {
  location: null,
  allowsMobileData: false,
  downloadsOnDemand: false,
  isReminderDismissed: false,
};

function parseSettings(text: string | null): SyncSettings {
  return {...DEFAULT_SETTINGS, ...(JSON.parse(text ?? '{}') as object)};
}

export async function getSyncSettings(db: Database): Promise<SyncSettings> {
  return parseSettings(await getLocalValue(db, SETTINGS_KEY));
}

/** A copy outside the database lets recovery find the store without it. */
function getCopyUri({files}: Archive): string {
  return joinUri(files.documentUri, 'sync-settings.json');
}

async function patchSettings(
  archive: Archive,
  tx: Database,
  patch: Partial<SyncSettings>,
) {
  const settings = {...(await getSyncSettings(tx)), ...patch};
  const text = JSON.stringify(settings);
  await setLocalValue(tx, SETTINGS_KEY, text);
  const temporaryUri = createTemporaryUri(archive);
  await archive.files.write(temporaryUri, text);
  await archive.files.move(temporaryUri, getCopyUri(archive));
  return settings;
}

/** Gives a rebuilt database the settings that its predecessor had. */
export async function recoverSyncSettings(archive: Archive): Promise<void> {
  const {db, files} = archive;
  if (!(await files.getInfo(getCopyUri(archive)))) return;
  const bytes = await files.readBytes(getCopyUri(archive));
  await setLocalValue(db, SETTINGS_KEY, new TextDecoder().decode(bytes));
}

export function setSyncPreferences(
  archive: Archive,
  preferences: SyncPreferences,
): Promise<SyncSettings> {
  return archive.runTransaction(tx => patchSettings(archive, tx, preferences));
}

/**
 * Forgets the previous store, so that the next sync merges the whole archive
 * with `location`. Null disconnects. Must not overlap a sync.
 */
export function setSyncLocation(
  archive: Archive,
  location: StoredLocation | null,
): Promise<SyncSettings> {
  return archive.runTransaction(async tx => {
    await tx.delete(syncFiles);
    await tx.delete(syncBuckets);
    await tx.delete(pendingUploads);
    await requestMediaCheck(tx);
    await requeueRecords(tx);
    return patchSettings(archive, tx, {location, isReminderDismissed: true});
  });
}
