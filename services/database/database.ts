/** Drizzle over one SQLite connection, with one queue in front of it. */

import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type {
  SqlConnection,
  SqlParameter,
  SqlValue,
} from '@/services/capabilities/storage';
import {logError} from '@/utils/errors';

export type Database = SqliteRemoteDatabase;

export type QueuedDatabase = {
  /** Each statement waits its turn, so it never sees an open transaction. */
  db: Database;
  /** `work` must query through `tx`: `db` would wait for `work` forever. */
  runTransaction<Result>(
    work: (tx: Database) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
};

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this statement fails.
    await connection.execute('ROLLBACK').catch((rollbackError: unknown) => {
      logError('ROLLBACK failed', rollbackError);
    });
    throw error;
  }
}

function createDrizzle(query: SqlConnection['query']): Database {
  return drizzle(async (statement, parameters: SqlParameter[], method) => {
    const rows = await query(statement, parameters);
    return {rows: method === 'get' ? (rows[0] as SqlValue[]) : rows};
  });
}

export function createQueuedDatabase(
  connection: SqlConnection,
): QueuedDatabase {
  const enqueue = pLimit(1);
  const tx = createDrizzle((...args) => connection.query(...args));
  return {
    db: createDrizzle((...args) => enqueue(() => connection.query(...args))),
    runTransaction: work =>
      enqueue(() => runInTransaction(connection, () => work(tx))),
    close: () => enqueue(() => connection.close()),
  };
}
