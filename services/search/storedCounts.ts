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

function listDeltas(
  name: ColumnName,
  oldRows: IndexRow[],
  newRows: IndexRow[],
) {
  const deltas = new Map<SqlValue, number>();
  const addDelta = (row: IndexRow, delta: number) =>
    deltas.set(row[name], (deltas.get(row[name]) ?? 0) + delta);
  for (const row of oldRows) addDelta(row, -1);
  for (const row of newRows) addDelta(row, 1);

  return [...deltas].flatMap(([value, delta]) => {
    if (value === null || delta === 0) return [];
    const keys =
      INDEX_COLUMNS[name].type === 'LIST'
        ? (JSON.parse(String(value)) as string[])
        : [String(value)];
    return keys.map(key => [name, key, delta]);
  });
}

export async function updateStoredCounts(
  tx: Database,
  oldRows: IndexRow[],
  newRows: IndexRow[],
): Promise<void> {
  const deltas = COUNTED_COLUMNS.flatMap(name =>
    listDeltas(name, oldRows, newRows),
  );
  if (deltas.length === 0) return;
  // Without a WHERE, SQLite parses ON CONFLICT as a join constraint.
  await tx.run(sql`
    INSERT INTO ${groupCounts} SELECT value->>0, value->>1, value->>2
    FROM json_each(${JSON.stringify(deltas)}) WHERE TRUE
    ON CONFLICT DO UPDATE SET itemCount = itemCount + excluded.itemCount`);
  await tx.run(sql`DELETE FROM ${groupCounts} WHERE itemCount = 0`);
}
