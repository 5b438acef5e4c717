import {eq, like} from 'drizzle-orm';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {localValues} from './schema/records';

export async function getLocalValue(
  db: Database,
  key: string,
): Promise<string | null> {
  const [row] = await db
    .select()
    .from(localValues)
    .where(eq(localValues.key, key));
  return row?.value ?? null;
}

export function setLocalValue(
  db: Database,
  key: string,
  value: string,
): Promise<void> {
  return setLocalValues(db, [{key, value}]);
}

export function setLocalValues(
  db: Database,
  entries: {key: string; value: string}[],
): Promise<void> {
  return insertRows(db, localValues, entries);
}

export function listLocalValues(db: Database, keyPrefix: string) {
  return db
    .select()
    .from(localValues)
    .where(like(localValues.key, `${keyPrefix}%`));
}

export async function deleteLocalValues(
  db: Database,
  keys: string[],
): Promise<void> {
  await db.delete(localValues).where(isOneOf(localValues.key, keys));
}
