import difference from 'lodash/difference';

import {OPTIONAL_FIELDS} from '@/constants/fields';
import {
  createBlankRecord,
  SETTINGS_ID,
  type Settings,
} from '@/services/records/records';

import type {Database} from './database';
import {getRecords} from './recordRows';

/** The record is stored only once it has been edited. */
export async function getSettings(db: Database): Promise<Settings> {
  const [settings] = await getRecords(db, 'settings', [SETTINGS_ID]);
  return settings ?? createBlankRecord('settings', SETTINGS_ID);
}

export async function listEnabledFields(db: Database): Promise<string[]> {
  return difference(OPTIONAL_FIELDS, (await getSettings(db)).disabledFields);
}
