import {
  getTimestamp,
  notifyDerivedChange,
  type Archive,
} from '@/services/archive/archive';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';

const LAST_BACKUP_KEY = 'lastBackupAt';

/** When Export everything last finished on this device, or null. */
export function getLastBackupTime({db}: Archive): Promise<string | null> {
  return getLocalValue(db, LAST_BACKUP_KEY);
}

export async function recordBackup(archive: Archive): Promise<void> {
  await setLocalValue(archive.db, LAST_BACKUP_KEY, getTimestamp(archive));
  notifyDerivedChange(archive);
}
