import {OPTIONAL_FIELDS} from '@/constants/fields';
import {
  createRecordHeader,
  SETTINGS_ID,
  type Settings,
} from '@/services/records/records';

import type {Database} from './database';
import {getRecords} from './recordRows';

// Stored only once edited, so a new device never overwrites synced settings.
const DEFAULT_SETTINGS: Settings = {
  ...createRecordHeader(SETTINGS_ID),
  record: 'settings',
  enabledFields: OPTIONAL_FIELDS,
};

export async function getSettings(db: Database): Promise<Settings> {
  const [settings] = await getRecords(db, 'settings', [SETTINGS_ID]);
  return settings ?? DEFAULT_SETTINGS;
}
