/**
 * Statements over many rows. Values travel as one JSON parameter, which avoids
 * SQLite's parameter limit and a native call for each value.
 */

import {getTableColumns, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {SQLiteTable} from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type {Database} from './database';

const ROWS_PER_STATEMENT = 1000;

export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export async function insertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  onConflict: 'REPLACE' | 'IGNORE' = 'REPLACE',
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`).join();
  const selectors = columns.map((_, index) => `value->>${index}`).join();
  const toValues = (row: Record<string, unknown>) =>
    columns.map(([key, column]) =>
      row[key] == null ? null : column.mapToDriverValue(row[key]),
    );

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await db.run(sql`
      INSERT OR ${sql.raw(onConflict)} INTO ${table} (${sql.raw(names)})
      SELECT ${sql.raw(selectors)}
      FROM json_each(${JSON.stringify(batch.map(toValues))})`);
  }
}
