/** Damages the database after a reload, because SQLite locks it while open. */

import {DATABASE_NAME} from '@/services/archive/openArchive';

import {damageDatabase} from './standIns/storage/database';

const DAMAGE_KEY = 'dev.damage';

export function requestDamage(): void {
  sessionStorage.setItem(DAMAGE_KEY, 'true');
  location.replace('/');
}

export async function runRequestedDamage(): Promise<void> {
  if (sessionStorage.getItem(DAMAGE_KEY) === null) return;
  sessionStorage.removeItem(DAMAGE_KEY);
  await damageDatabase(DATABASE_NAME);
}
