/** A reset runs after a reload, because SQLite locks its files while open. */

import {removeAllDatabases} from './standIns/storage/database';
import {files} from './standIns/storage/files';

const RESET_KEY = 'dev.reset';

export function requestReset(nextPath: string): void {
  sessionStorage.setItem(RESET_KEY, 'true');
  localStorage.clear();
  location.replace(nextPath);
}

export async function runRequestedReset(): Promise<void> {
  if (sessionStorage.getItem(RESET_KEY) === null) return;
  await removeAllDatabases();
  await files.remove(files.documentUri);
  await files.remove(files.cacheUri);
  sessionStorage.removeItem(RESET_KEY);
}
