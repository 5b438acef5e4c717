import {eq} from 'drizzle-orm';

import {insertRows} from './bulkSql';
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
  return insertRows(db, localValues, [{key, value}]);
}
