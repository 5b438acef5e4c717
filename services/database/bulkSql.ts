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

/** Runs a statement over `json_each`, whose `value` is an array of a row's `keys`. */
async function runOverRows(
  db: Database,
  rows: Record<string, unknown>[],
  keys: string[],
  buildStatement: (source: SQL) => SQL,
) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    // `->>` turns true into 1, and a nested object or array into its JSON text.
    const json = JSON.stringify(batch.map(row => keys.map(key => row[key])));
    // Bytes are copied into SQLite, where a string would be transcoded.
    const bytes = new TextEncoder().encode(json);
    // Materialized, or each `->>` would make `json_each` render its row again.
    const source = sql`(
      WITH entries AS MATERIALIZED (
        SELECT jsonb(value) AS value FROM json_each(CAST(${bytes} AS TEXT)))
      SELECT value FROM entries) AS entry`;
    await db.run(buildStatement(source));
  }
}

/** Each column of `table` is named after its key. */
export function insertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  onConflict: 'REPLACE' | 'IGNORE' = 'REPLACE',
): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  const names = sql.raw(keys.map(key => `"${key}"`).join());
  const values = sql.raw(
    keys.map((_, index) => `entry.value->>${index}`).join(),
  );
  return runOverRows(
    db,
    rows,
    keys,
    source => sql`
    INSERT OR ${sql.raw(onConflict)} INTO ${table} (${names})
    SELECT ${values} FROM ${source}`,
  );
}

/** Sets only the columns `keys`, which spares the indexes on all others. */
export function updateRowsById<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  keys: string[],
  idKey = 'id',
): Promise<void> {
  const assignments = keys.map(
    (key, index) => `"${key}" = entry.value->>${index + 1}`,
  );
  return runOverRows(
    db,
    rows,
    [idKey, ...keys],
    source => sql`
    UPDATE ${table} SET ${sql.raw(assignments.join())}
    FROM ${source} WHERE ${table}.${sql.identifier(idKey)} = entry.value->>0`,
  );
}
