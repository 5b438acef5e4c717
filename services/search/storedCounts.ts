/** Keeps the unfiltered counts current, so launch and the tree scan nothing. */

import {sql} from 'drizzle-orm';

import type {SqlValue} from '@/services/capabilities/storage';
import type {Database} from '@/services/database/database';
import {groupCounts} from '@/services/database/schema/search';

import {
  COLUMN_NAMES,
  INDEX_COLUMNS,
  type ColumnName,
  type IndexRow,
} from './indexColumns';

export const COUNTED_COLUMNS = COLUMN_NAMES.filter(
  name => INDEX_COLUMNS[name].isCounted,
);

function listKeys(name: ColumnName, value: SqlValue): string[] {
  if (value === null) return [];
  return INDEX_COLUMNS[name].type === 'LIST'
    ? (JSON.parse(String(value)) as string[])
    : [String(value)];
}

function listDeltas(
  name: ColumnName,
  oldRows: IndexRow[],
  newRows: IndexRow[],
) {
  const deltas = new Map<string, number>();
  function addDelta(row: IndexRow, delta: number) {
    for (const key of listKeys(name, row[name])) {
      deltas.set(key, (deltas.get(key) ?? 0) + delta);
    }
  }
  for (const row of oldRows) addDelta(row, -1);
  for (const row of newRows) addDelta(row, 1);
  return [...deltas]
    .filter(([, delta]) => delta !== 0)
    .map(([key, delta]) => [name, key, delta]);
}

/** `names` are the columns that the rows hold. */
export async function updateStoredCounts(
  tx: Database,
  names: ColumnName[],
  oldRows: IndexRow[],
  newRows: IndexRow[],
): Promise<void> {
  const deltas = names
    .filter(name => INDEX_COLUMNS[name].isCounted)
    .flatMap(name => listDeltas(name, oldRows, newRows));
  if (deltas.length === 0) return;
  // Without a WHERE, SQLite parses ON CONFLICT as a join constraint.
  await tx.run(sql`
    INSERT INTO ${groupCounts} SELECT value->>0, value->>1, value->>2
    FROM json_each(${JSON.stringify(deltas)}) WHERE TRUE
    ON CONFLICT DO UPDATE SET itemCount = itemCount + excluded.itemCount`);
  await tx.run(sql`DELETE FROM ${groupCounts} WHERE itemCount = 0`);
}
